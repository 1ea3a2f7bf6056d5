import pytest

from dev.stack.production import open_production_stack


@pytest.fixture
async def stack(database_url, system_time):
    async with open_production_stack(database_url) as production_stack:
        yield production_stack
