import pytest

from dev.databases import replace_database_name
from dev.settings import get_database_url
from pathloom.entrypoints.cli import migrate_database, serve_api


def test_serve_names_a_missing_secret(monkeypatch):
    monkeypatch.delenv("SECRET_KEY", raising=False)

    with pytest.raises(SystemExit, match="SECRET_KEY: Field required"):
        serve_api()


def test_serve_does_not_print_an_invalid_secret(monkeypatch):
    monkeypatch.setenv("ENCRYPTION_KEY", "mistyped-secret")

    with pytest.raises(SystemExit, match="ENCRYPTION_KEY") as exit_info:
        serve_api()

    assert "mistyped-secret" not in str(exit_info.value)


def test_migrate_names_a_missing_database(monkeypatch):
    monkeypatch.setenv("DATABASE_URL", replace_database_name(get_database_url(), "never_created"))

    with pytest.raises(SystemExit, match="never_created"):
        migrate_database()
