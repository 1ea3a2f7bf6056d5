"""Fixtures for tests that need every feature in use: a copy of the demo data per test."""

import pytest
from sqlalchemy import select

from dev.databases import create_scratch_database
from pathloom.core.clock import SystemClock
from pathloom.core.database import create_database_engine
from pathloom.domain.memberships.models import Membership
from tests.harness.template import create_demo_template


@pytest.fixture(scope="session")
async def demo_template_name():
    async with create_demo_template() as template_name:
        yield template_name


@pytest.fixture
async def demo_engine(demo_template_name):
    """Override the `engine` fixture with this one to run a module on the demo data."""
    async with create_scratch_database(demo_template_name) as database_url:
        engine = create_database_engine(database_url)
        yield engine
        await engine.dispose()


@pytest.fixture
def system_time(clock):
    """Moves the fake clock to now, for data or processes that follow the system clock."""
    clock.current_time = SystemClock().get_current_time()


@pytest.fixture
def find_member(fetch_all):
    async def find_by_email(email):
        [membership] = await fetch_all(select(Membership).where(Membership.email == email))
        return membership

    return find_by_email
