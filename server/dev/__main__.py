"""Prepares the development database, then serves the API and runs the job schedule."""

import asyncio
import contextlib
import logging
import os
import sys

import uvicorn
from asyncpg import PostgresError
from sqlalchemy import make_url
from sqlalchemy.exc import DBAPIError

from dev.application import create_dev_application
from dev.databases import create_database_if_missing
from dev.demo.accounts import load_accounts
from dev.demo.seed import seed_empty_database
from dev.fakes.mail_sender import PrintingMailSender
from dev.settings import DEFAULT_PORT, create_dev_settings, get_database_url
from pathloom.core.adapters import Adapters
from pathloom.core.clock import SystemClock
from pathloom.core.settings import Settings
from pathloom.jobs.job import Job, run_job
from pathloom.jobs.schedule import load_schedule
from pathloom.migrations.commands import upgrade_database

PREVIEW_URL = "http://localhost:8081/dev/preview/index.html"


async def run_job_periodically(job: Job, settings: Settings, adapters: Adapters) -> None:
    while True:
        try:
            await run_job(job, settings, adapters)
        except Exception:
            logging.exception("job %s failed", job.name)
        await asyncio.sleep(job.interval.total_seconds())


async def prepare_database(settings: Settings) -> None:
    try:
        await create_database_if_missing(settings.database_url)
    except (OSError, PostgresError, DBAPIError) as error:
        reason = str(error).splitlines()[0]
        address = make_url(settings.database_url)
        sys.exit(f"Cannot use PostgreSQL at {address} ({reason}). Start it or set DATABASE_URL.")
    await asyncio.to_thread(upgrade_database, settings.database_url)
    await seed_empty_database(settings)


def print_instructions() -> None:
    print(f"Browser preview, served by Metro: {PREVIEW_URL}")
    print("Test logins (the wrench at the left edge of the app signs in with one tap):")
    for account in load_accounts():
        print(f"  {account.role:<14} {account.email:<26} {account.password}", flush=True)


async def serve_api() -> None:
    port = int(os.environ.get("PORT", DEFAULT_PORT))
    settings = create_dev_settings(get_database_url(), port)
    await prepare_database(settings)
    print_instructions()
    app, adapters = create_dev_application(settings, SystemClock(), PrintingMailSender())
    host = os.environ.get("API_HOST", "127.0.0.1")
    async with asyncio.TaskGroup() as task_group:
        job_tasks = [
            task_group.create_task(run_job_periodically(job, settings, adapters))
            for job in load_schedule().values()
        ]
        await uvicorn.Server(uvicorn.Config(app, host, port, access_log=False)).serve()
        for job_task in job_tasks:
            job_task.cancel()


if __name__ == "__main__":
    with contextlib.suppress(KeyboardInterrupt):
        asyncio.run(serve_api())
