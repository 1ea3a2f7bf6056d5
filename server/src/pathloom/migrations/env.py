import asyncio

from alembic import context
from sqlalchemy import Connection

from pathloom.core.database import create_database_engine
from pathloom.core.settings import DatabaseSettings
from pathloom.migrations.metadata import load_metadata


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=load_metadata())
    with context.begin_transaction():
        context.run_migrations()


async def migrate_database() -> None:
    database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url
    engine = create_database_engine(database_url)
    async with engine.connect() as connection:
        await connection.run_sync(run_migrations)
    await engine.dispose()


asyncio.run(migrate_database())
