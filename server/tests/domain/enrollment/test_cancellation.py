import asyncio

import pytest
from sqlalchemy import select

from pathloom.domain.attempts.models import Attempt
from pathloom.domain.enrollment.cancellation import cancel_unsubmitted_attempt


async def test_concurrent_cancellations_return_the_seat_once(
    admin_client, factory, assignment, candidate, fetch_seat_count
):
    attempt = await factory.create_attempt(assignment, candidate, holds_seat=True)

    responses = await asyncio.gather(
        *(admin_client.post(f"/attempts/{attempt.id}/cancel") for _ in range(4))
    )

    assert {response.status_code for response in responses} == {204}
    assert await fetch_seat_count() == 11


async def test_cancelling_an_attempt_without_a_seat_returns_none(
    admin_client, factory, assignment, candidate, fetch_all, fetch_seat_count
):
    attempt = await factory.create_attempt(assignment, candidate)

    await admin_client.post(f"/attempts/{attempt.id}/cancel")

    assert await fetch_all(select(Attempt.state)) == ["cancelled"]
    assert await fetch_seat_count() == 10


@pytest.mark.parametrize(
    ("state", "time_column"),
    [
        ("paid", "paid_at"),
        ("started", "started_at"),
        ("expired", "paid_at"),
        ("expired", "started_at"),
        ("expired", "restarted_at"),
    ],
)
async def test_started_or_paid_attempt_cannot_be_cancelled(
    admin_client, factory, assignment, candidate, clock, state, time_column
):
    attempt = await factory.create_attempt(
        assignment, candidate, state=state, **{time_column: clock.current_time}
    )

    response = await admin_client.post(f"/attempts/{attempt.id}/cancel")

    assert response.json()["code"] == "attempt_not_cancellable"


async def test_bulk_cancellation_returns_only_unused_seats(
    admin_client, factory, assignment, candidate, campus_candidate, clock, fetch_seat_count
):
    await factory.create_attempt(assignment, candidate, holds_seat=True, state="expired")
    await factory.create_attempt(
        assignment,
        campus_candidate,
        holds_seat=True,
        state="started",
        started_at=clock.current_time,
    )

    response = await admin_client.post(f"/assignments/{assignment.id}/cancel-unused")

    assert response.json() == {"attemptCount": 1}
    assert await fetch_seat_count() == 11


async def test_adding_a_cancelled_candidate_again_takes_a_seat(
    admin_client, factory, assignment, candidate, fetch_all, fetch_seat_count
):
    await factory.create_attempt(assignment, candidate, state="cancelled")

    await admin_client.post(
        f"/assignments/{assignment.id}/candidates", json={"candidateIds": [str(candidate.id)]}
    )

    assert await fetch_all(select(Attempt.state)) == ["invited"]
    assert await fetch_seat_count() == 9


async def test_refunded_attempt_is_not_restored(
    admin_client, factory, assignment, candidate, clock
):
    await factory.create_attempt(
        assignment, candidate, state="cancelled", paid_at=clock.current_time
    )

    response = await admin_client.post(
        f"/assignments/{assignment.id}/candidates", json={"candidateIds": [str(candidate.id)]}
    )

    assert response.json() == {"attemptCount": 0}


@pytest.mark.parametrize(
    ("state", "expected_state", "expected_seat_count"),
    [("started", "cancelled", 11), ("scored", "scored", 10)],
)
async def test_refund_cancels_only_an_unsubmitted_attempt(
    begin_transaction,
    factory,
    assignment,
    candidate,
    fetch_all,
    fetch_seat_count,
    state,
    expected_state,
    expected_seat_count,
):
    attempt = await factory.create_attempt(assignment, candidate, state=state, holds_seat=True)

    async with begin_transaction() as db_session:
        await cancel_unsubmitted_attempt(db_session, attempt.id)

    assert await fetch_all(select(Attempt.state)) == [expected_state]
    assert await fetch_seat_count() == expected_seat_count
