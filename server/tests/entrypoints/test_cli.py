import pytest

from pathloom.entrypoints.cli import serve_api


def test_serve_names_a_missing_secret(monkeypatch):
    monkeypatch.delenv("SECRET_KEY", raising=False)

    with pytest.raises(SystemExit, match="SECRET_KEY: Field required"):
        serve_api()


def test_serve_does_not_print_an_invalid_secret(monkeypatch):
    monkeypatch.setenv("ENCRYPTION_KEY", "mistyped-secret")

    with pytest.raises(SystemExit, match="ENCRYPTION_KEY") as exit_info:
        serve_api()

    assert "mistyped-secret" not in str(exit_info.value)
