import asyncio

import pytest
from sqlalchemy import select

from dev.fakes.mail_sender import get_mail_text
from pathloom.domain.attempts.models import AttemptState
from pathloom.domain.notifications.models import Notification


@pytest.mark.parametrize(("day", "expected_count"), [(7, 0), (8, 1), (9, 0), (10, 1), (11, 0)])
async def test_reminder_is_due_three_days_and_one_day_before_closing(
    set_june_time, run_reminder_job, deliver_mails, day, expected_count
):
    set_june_time(day, 9)

    await run_reminder_job()

    assert len(await deliver_mails()) == expected_count


async def test_two_runs_on_one_local_day_send_one_mail(
    set_june_time, run_reminder_job, deliver_mails
):
    for hour in (9, 18):
        set_june_time(8, hour)
        await run_reminder_job()

    assert len(await deliver_mails()) == 1


async def test_mail_names_the_local_deadline_and_zone(
    set_june_time, run_reminder_job, deliver_mails
):
    set_june_time(8, 9)
    await run_reminder_job()

    [message] = await deliver_mails()

    assert "11 June 2027 at 17:00 (Los Angeles time)" in get_mail_text(message)


async def test_concurrent_runs_record_one_row(set_june_time, run_reminder_job, fetch_all):
    set_june_time(8, 9)

    await asyncio.gather(run_reminder_job(), run_reminder_job())

    assert len(await fetch_all(select(Notification))) == 1


@pytest.mark.parametrize(("hour", "expected_count"), [(7, 0), (8, 1)])
async def test_delivery_waits_for_eight_in_the_morning(
    set_june_time, run_reminder_job, deliver_mails, hour, expected_count
):
    set_june_time(8, 1)
    await run_reminder_job()

    set_june_time(8, hour)

    assert len(await deliver_mails()) == expected_count


async def test_reminder_is_dropped_after_a_submission(
    set_june_time, run_reminder_job, deliver_mails, attempt, factory
):
    set_june_time(8, 9)
    await run_reminder_job()

    attempt.state = AttemptState.SCORED
    await factory.save_rows(attempt)

    assert await deliver_mails() == []


async def test_one_reminder_lists_every_due_assignment(
    set_june_time, run_reminder_job, deliver_mails, create_open_attempt, candidate
):
    await create_open_attempt(candidate, "Work Styles")
    set_june_time(8, 9)
    await run_reminder_job()

    [message] = await deliver_mails()

    assert all(title in get_mail_text(message) for title in ("Career Interests", "Work Styles"))


async def test_suspended_institution_sends_no_reminder(
    set_june_time, run_reminder_job, deliver_mails, institution, factory
):
    institution.status = "suspended"
    await factory.save_rows(institution)
    set_june_time(8, 9)

    await run_reminder_job()

    assert await deliver_mails() == []


@pytest.mark.parametrize(("hour", "expected_count"), [(9, 0), (10, 1)])
async def test_reminder_waits_for_the_opening_time(
    set_june_opening_time, set_june_time, run_reminder_job, deliver_mails, hour, expected_count
):
    await set_june_opening_time(8, 10)
    set_june_time(8, hour)

    await run_reminder_job()

    assert len(await deliver_mails()) == expected_count
