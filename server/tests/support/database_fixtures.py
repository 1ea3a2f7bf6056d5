import asyncio

import pytest
from sqlalchemy import event, text
from sqlalchemy.ext.asyncio import AsyncSession

from dev.databases import create_scratch_database
from pathloom.core.database import create_database_engine
from pathloom.migrations.commands import upgrade_database
from pathloom.migrations.metadata import load_metadata

APPEND_ONLY_TABLES = {"audit_entries", "ledger_entries"}


@pytest.fixture(scope="session")
async def database_url():
    async with create_scratch_database() as scratch_url:
        await asyncio.to_thread(upgrade_database, scratch_url)
        yield scratch_url


@pytest.fixture(scope="session")
async def session_engine(database_url):
    engine = create_database_engine(database_url)
    yield engine
    await engine.dispose()


@pytest.fixture(scope="session")
def clear_tables_statement():
    # DELETE is far faster than TRUNCATE on small tables, but append-only tables refuse it.
    statements = [
        f"{'TRUNCATE' if table.name in APPEND_ONLY_TABLES else 'DELETE FROM'} {table.name};"
        for table in reversed(load_metadata().sorted_tables)
    ]
    return text(f"DO $$ BEGIN {' '.join(statements)} END $$")


@pytest.fixture
async def engine(session_engine, clear_tables_statement):
    """An engine on empty tables. Tests commit for real, so they can race requests."""
    async with session_engine.begin() as connection:
        await connection.execute(clear_tables_statement)
    return session_engine


@pytest.fixture
def fetch_all(engine):
    """Return the first column of every committed row: `await fetch_all(select(Group))`."""

    async def fetch_scalars(statement):
        async with AsyncSession(engine) as db_session:
            return list(await db_session.scalars(statement))

    return fetch_scalars


@pytest.fixture
def executed_statements(engine):
    """The SQL sent during the test. Clear it before the request whose queries are counted."""
    statements = []

    def record_statement(_connection, _cursor, statement, *_arguments):
        statements.append(statement)

    event.listen(engine.sync_engine, "before_cursor_execute", record_statement)
    yield statements
    event.remove(engine.sync_engine, "before_cursor_execute", record_statement)
