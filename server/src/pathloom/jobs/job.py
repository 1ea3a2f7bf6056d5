from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from pathloom.core.adapters import Adapters
from pathloom.core.database import open_transaction
from pathloom.core.settings import Settings
from pathloom.domain.job_runs.intervals import JOB_INTERVALS
from pathloom.domain.job_runs.service import record_job_run

JobFunction = Callable[[Settings, Adapters], Awaitable[None]]


@dataclass(frozen=True)
class Job:
    """Periodic work. `function` must be safe to repeat and to run concurrently with itself."""

    name: str
    function: JobFunction

    @property
    def interval(self) -> timedelta:
        return JOB_INTERVALS[self.name]


def wrap_in_transaction(
    service: Callable[[AsyncSession, datetime], Awaitable[object]],
) -> JobFunction:
    async def run_service(_settings: Settings, adapters: Adapters) -> None:
        async with open_transaction(adapters.engine, adapters.event_publisher) as db_session:
            await service(db_session, adapters.clock.get_current_time())

    return run_service


async def drain_queue(
    adapters: Adapters, process_next_row: Callable[[AsyncSession, datetime], Awaitable[bool]]
) -> None:
    """Process one row per transaction until none is left, so a killed worker repeats only one."""
    has_more_rows = True
    while has_more_rows:
        async with open_transaction(adapters.engine, adapters.event_publisher) as db_session:
            has_more_rows = await process_next_row(db_session, adapters.clock.get_current_time())


async def run_job(job: Job, settings: Settings, adapters: Adapters) -> None:
    is_successful = False
    try:
        await job.function(settings, adapters)
        is_successful = True
    finally:
        async with open_transaction(adapters.engine, adapters.event_publisher) as db_session:
            await record_job_run(
                db_session,
                job.name,
                is_successful=is_successful,
                current_time=adapters.clock.get_current_time(),
            )
