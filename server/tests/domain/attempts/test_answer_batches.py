"""Concurrent requests share one statement, in which no write may affect another."""

import asyncio

import pytest
from sqlalchemy import select, text

from dev.stack.processes import wait_until
from pathloom.domain.attempts.answers import AnswerWrite, save_answers_across_tenants
from pathloom.domain.attempts.models import Attempt
from pathloom.domain.attempts.schemas import ItemAnswer
from pathloom.domain.auth.principals import load_principals_across_tenants
from pathloom.domain.memberships.models import Membership

SELECT_LOCK_WAITERS = text(
    "SELECT pid FROM pg_stat_activity WHERE datname = current_database() "
    "AND wait_event_type = 'Lock'"
)


@pytest.fixture
async def other_driver(create_started_driver, factory):
    """A started attempt in another institution."""
    institution = await factory.create_institution()
    assessment = await factory.create_assessment(items=({}, {}))
    subscription = await factory.create_subscription(institution, assessment)
    owner = await factory.create_member(institution, "candidate")
    return await create_started_driver(await factory.create_assignment(subscription), owner=owner)


@pytest.fixture
def build_write(begin_transaction, clock):
    async def build_answer_write(driver, *selections, revision=1, sender_id=None):
        is_sender = Membership.id == (sender_id or driver.attempt.candidate_id)
        async with begin_transaction() as db_session:
            [sender] = await load_principals_across_tenants(
                db_session, is_sender, clock.current_time
            )
        answers = map(ItemAnswer.model_validate, driver.build_answers(selections, revision))
        return AnswerWrite(sender, driver.attempt.id, list(answers))

    return build_answer_write


@pytest.fixture
def save_batch(begin_transaction, clock):
    async def save_writes(*writes):
        async with begin_transaction() as db_session:
            return await save_answers_across_tenants(db_session, writes, clock.current_time)

    return save_writes


async def lock_attempt(db_session, driver):
    await db_session.execute(select(Attempt.id).filter_by(id=driver.attempt.id).with_for_update())


async def test_each_write_reaches_its_own_attempt(driver, other_driver, build_write, save_batch):
    await save_batch(await build_write(driver, [1], [2]), await build_write(other_driver, [3]))

    assert await driver.fetch_selections() == [[1], [2]]
    assert await other_driver.fetch_selections() == [[3]]


async def test_progress_is_counted_per_attempt(driver, other_driver, build_write, save_batch):
    await save_batch(await build_write(driver, [1], [2]), await build_write(other_driver, [3]))

    assert [(await each.fetch_row()).answered_count for each in (driver, other_driver)] == [2, 1]


async def test_invalid_write_does_not_stop_another_one(driver, build_write, save_batch):
    results = await save_batch(
        await build_write(driver, [4], [5], revision=2), await build_write(driver, [1])
    )

    assert results == [False, True]
    assert await driver.fetch_selections() == [[1]]


async def test_write_of_another_candidate_is_refused_beside_one_of_the_owner(
    driver, other_driver, build_write, save_batch
):
    other_id = other_driver.attempt.candidate_id

    results = await save_batch(
        await build_write(driver, [1]),
        await build_write(driver, [4], revision=2, sender_id=other_id),
    )

    assert results == [True, False]
    assert await driver.fetch_selections() == [[1]]


async def test_highest_revision_wins_between_two_writes(driver, build_write, save_batch):
    results = await save_batch(
        await build_write(driver, [4], revision=2), await build_write(driver, [1])
    )

    assert results == [True, True]
    assert await driver.fetch_selections() == [[4]]


async def test_locked_attempt_does_not_block_the_batch(
    driver, other_driver, build_write, save_batch, begin_transaction
):
    writes = [await build_write(driver, [1]), await build_write(other_driver, [1])]

    async with begin_transaction() as db_session:
        await lock_attempt(db_session, driver)
        results = await save_batch(*writes)

    assert results == [False, True]


async def test_request_for_a_locked_attempt_is_saved_after_the_lock(
    driver, begin_transaction, fetch_all
):
    async with begin_transaction() as db_session:
        await lock_attempt(db_session, driver)
        request = asyncio.create_task(driver.save_answer(0, [1]))
        await wait_until(lambda: fetch_all(SELECT_LOCK_WAITERS))
    await request

    assert await driver.fetch_selections() == [[1]]


async def test_batch_that_gets_no_reply_times_out(driver, begin_transaction, monkeypatch):
    monkeypatch.setattr("pathloom.api.batchers.BATCH_TIMEOUT_SECONDS", 0.1)

    async with begin_transaction() as db_session:
        await db_session.execute(text("LOCK TABLE answers"))
        with pytest.raises(TimeoutError):
            await driver.save_answer(0, [1])
