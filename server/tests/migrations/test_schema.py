from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from pathloom.migrations.metadata import load_metadata


async def test_migrations_produce_the_schema_of_the_models(engine):
    async with engine.connect() as connection:
        differences = await connection.run_sync(
            lambda sync_connection: compare_metadata(
                MigrationContext.configure(sync_connection), load_metadata()
            )
        )

    assert differences == []
