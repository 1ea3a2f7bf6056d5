"""Holds a seeded database that the app's tests copy. Prints its name."""

import asyncio
from contextlib import asynccontextmanager

from sqlalchemy import make_url

from dev.databases import create_scratch_database
from dev.demo.seed import seed_empty_database
from dev.settings import create_dev_settings
from pathloom.migrations.commands import upgrade_database
from tests.harness.process import announce_and_wait


@asynccontextmanager
async def create_demo_template():
    async with create_scratch_database() as database_url:
        await asyncio.to_thread(upgrade_database, database_url)
        await seed_empty_database(create_dev_settings(database_url))
        yield make_url(database_url).database


async def hold_template():
    async with create_demo_template() as template_name:
        await announce_and_wait(template_name)


if __name__ == "__main__":
    asyncio.run(hold_template())
