import asyncio
from datetime import UTC, datetime
from decimal import Decimal
from uuid import UUID, uuid4

import pytest
from alembic import command
from sqlalchemy import MetaData, Table, insert, select
from sqlalchemy.schema import DropConstraint

from dev.databases import create_scratch_database
from pathloom.core.database import create_database_engine
from pathloom.domain.attempts.models import Attempt
from pathloom.migrations.commands import create_alembic_config

FILLER_FACTORIES = {UUID: uuid4, datetime: lambda: datetime.now(UTC), object: dict}


@pytest.fixture
async def database_url():
    async with create_scratch_database() as scratch_url:
        await upgrade_to_revision(scratch_url, "0003")
        yield scratch_url


@pytest.fixture
async def engine(database_url):
    engine = create_database_engine(database_url)
    yield engine
    await engine.dispose()


async def upgrade_to_revision(database_url, revision):
    await asyncio.to_thread(command.upgrade, create_alembic_config(database_url), revision)


def insert_orphan_rows(connection, table_name, rows):
    """Insert `rows` without their parent rows, and fill in the required columns that they omit."""
    table = Table(table_name, MetaData(), autoload_with=connection)
    for constraint in table.constraints - {table.primary_key}:
        connection.execute(DropConstraint(constraint))
    types = {column.name: column.type.python_type for column in table.c if not column.nullable}
    for row in rows:
        fillers = {name: FILLER_FACTORIES.get(type_, type_)() for name, type_ in types.items()}
        connection.execute(insert(table), fillers | row)


async def test_each_attempt_keeps_its_scores_in_the_order_of_its_scales(
    database_url, engine, fetch_all
):
    first_id, second_id, unscored_id = sorted(uuid4() for _ in range(3))
    interests_id, values_id = uuid4(), uuid4()
    rows_by_table = {
        "scales": [
            {"assessment_id": interests_id, "key": "artistic", "position": 1},
            {"assessment_id": interests_id, "key": "social", "position": 0},
            {"assessment_id": values_id, "key": "artistic", "position": 0},
        ],
        "attempts": [
            {"id": first_id, "assessment_id": interests_id},
            {"id": second_id, "assessment_id": values_id},
            {"id": unscored_id, "assessment_id": interests_id},
        ],
        "scale_scores": [
            {"attempt_id": first_id, "scale_key": "artistic", "score": Decimal("1.3333")},
            {"attempt_id": first_id, "scale_key": "social", "score": 4},
            {"attempt_id": second_id, "scale_key": "artistic", "score": 2},
        ],
    }
    async with engine.begin() as connection:
        for table_name, rows in rows_by_table.items():
            await connection.run_sync(insert_orphan_rows, table_name, rows)

    await upgrade_to_revision(database_url, "0004")

    scores = await fetch_all(select(Attempt.scale_scores).order_by(Attempt.id))
    assert scores == [[4, Decimal("1.3333")], [2], []]
