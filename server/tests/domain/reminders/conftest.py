from datetime import datetime
from zoneinfo import ZoneInfo

import pytest
from sqlalchemy import select

from pathloom.domain.assignments.models import Assignment
from pathloom.jobs.definitions.record_reminders import JOB
from pathloom.jobs.job import run_job

TIME_ZONE = "America/Los_Angeles"


@pytest.fixture
async def institution(factory):
    return await factory.create_institution(time_zone=TIME_ZONE)


@pytest.fixture
def set_june_time(clock):
    def set_clock(day, hour):
        clock.current_time = datetime(2027, 6, day, hour, tzinfo=ZoneInfo(TIME_ZONE))

    return set_clock


@pytest.fixture
def create_open_attempt(factory, institution):
    """Create an attempt at a new assessment that closes on 11 June at 17:00."""

    async def create_attempt(candidate, title="Career Interests"):
        assessment = await factory.create_assessment(title=title)
        assignment = await factory.create_assignment(
            await factory.create_subscription(institution, assessment),
            closes_at=datetime(2027, 6, 11, 17, tzinfo=ZoneInfo(TIME_ZONE)),
        )
        return await factory.create_attempt(assignment, candidate)

    return create_attempt


@pytest.fixture(autouse=True)
async def attempt(create_open_attempt, candidate):
    return await create_open_attempt(candidate)


@pytest.fixture
def run_reminder_job(settings, adapters):
    return lambda: run_job(JOB, settings, adapters)


@pytest.fixture
def set_june_opening_time(factory, fetch_all, attempt):
    async def set_opens_at(day, hour):
        [assignment] = await fetch_all(select(Assignment).filter_by(id=attempt.assignment_id))
        assignment.opens_at = datetime(2027, 6, day, hour, tzinfo=ZoneInfo(TIME_ZONE))
        await factory.save_rows(assignment)

    return set_opens_at
