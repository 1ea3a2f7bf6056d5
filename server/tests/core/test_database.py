import pytest
from sqlalchemy import func, select
from sqlalchemy.exc import DBAPIError

from pathloom.core.database import create_database_engine


async def test_statement_is_cancelled_at_the_timeout(database_url):
    engine = create_database_engine(database_url, statement_timeout_ms=1000)

    async with engine.connect() as connection:
        with pytest.raises(DBAPIError, match="statement timeout"):
            await connection.execute(select(func.pg_sleep(60)))

    await engine.dispose()
