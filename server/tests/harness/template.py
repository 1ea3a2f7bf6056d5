"""A seeded database that tests copy."""

import asyncio
from contextlib import asynccontextmanager

from sqlalchemy import make_url

from dev.databases import create_scratch_database
from dev.demo.seed import seed_empty_database
from dev.settings import create_dev_settings
from pathloom.migrations.commands import upgrade_database


@asynccontextmanager
async def create_demo_template():
    async with create_scratch_database() as database_url:
        await asyncio.to_thread(upgrade_database, database_url)
        await seed_empty_database(create_dev_settings(database_url))
        yield make_url(database_url).database
