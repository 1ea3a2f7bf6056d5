import pytest

from dev.stack.production import open_production_stack
from pathloom.core.clock import SystemClock


@pytest.fixture(autouse=True)
def use_system_time(clock):
    """The production processes read the system clock, so the test's rows must follow it."""
    clock.current_time = SystemClock().get_current_time()


@pytest.fixture
async def stack(database_url):
    async with open_production_stack(database_url) as production_stack:
        yield production_stack
