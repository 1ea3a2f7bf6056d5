"""Creates and drops databases on the PostgreSQL server that a URL names."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from uuid import uuid4

from sqlalchemy import make_url, text
from sqlalchemy.ext.asyncio import AsyncConnection

from dev.settings import get_database_url
from pathloom.core.database import create_database_engine


def replace_database_name(database_url: str, database_name: str) -> str:
    return make_url(database_url).set(database=database_name).render_as_string(hide_password=False)


@asynccontextmanager
async def connect_to_server(database_url: str) -> AsyncIterator[AsyncConnection]:
    engine = create_database_engine(replace_database_name(database_url, "postgres"))
    try:
        async with engine.execution_options(isolation_level="AUTOCOMMIT").connect() as connection:
            yield connection
    finally:
        await engine.dispose()


async def create_database_if_missing(database_url: str) -> None:
    database_name = str(make_url(database_url).database)
    async with connect_to_server(database_url) as connection:
        query = text("SELECT 1 FROM pg_database WHERE datname = :name")
        if not await connection.scalar(query, {"name": database_name}):
            quoted_name = connection.dialect.identifier_preparer.quote(database_name)
            await connection.execute(text(f"CREATE DATABASE {quoted_name}"))


@asynccontextmanager
async def create_scratch_database(template_name: str = "template0") -> AsyncIterator[str]:
    """Yield the URL of a copy of `template_name`, and drop the copy on exit."""
    server_url = get_database_url()
    database_name = f"pathloom_scratch_{uuid4().hex}"
    async with connect_to_server(server_url) as connection:
        await connection.execute(
            text(f"CREATE DATABASE {database_name} TEMPLATE {template_name} ENCODING 'UTF8'")
        )
    try:
        yield replace_database_name(server_url, database_name)
    finally:
        async with connect_to_server(server_url) as connection:
            await connection.execute(text(f"DROP DATABASE {database_name} WITH (FORCE)"))
