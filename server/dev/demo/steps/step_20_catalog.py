"""The starter assessments."""

from dev.demo.context import DemoContext
from pathloom.domain.catalog.starter_catalog import load_starter_catalog


async def seed_data(demo: DemoContext) -> None:
    await load_starter_catalog(demo.db_session, demo.get_time(days=-180))
