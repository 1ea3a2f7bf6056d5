import pytest
from sqlalchemy import select

from pathloom.domain.attempts.models import Attempt
from pathloom.domain.notifications.models import Notification

EXTENSION = {"closesAt": "2027-04-01T17:00:00Z"}


@pytest.mark.parametrize(
    ("time_columns", "expected_state"),
    [([], "invited"), (["paid_at"], "paid"), (["paid_at", "started_at"], "started")],
)
async def test_extension_returns_an_expired_attempt_to_its_earlier_state(
    admin_client, factory, assignment, candidate, clock, fetch_all, time_columns, expected_state
):
    times = dict.fromkeys(time_columns, clock.current_time)
    await factory.create_attempt(assignment, candidate, state="expired", **times)
    clock.advance_time(days=8)

    await admin_client.patch(f"/assignments/{assignment.id}", json=EXTENSION)

    assert await fetch_all(select(Attempt.state)) == [expected_state]


async def test_retried_extension_notifies_unsubmitted_candidates_once(
    admin_client, factory, assignment, candidate, campus_candidate, fetch_all
):
    await factory.create_attempt(assignment, candidate)
    await factory.create_attempt(assignment, campus_candidate, state="scored")

    for _ in range(2):
        await admin_client.patch(f"/assignments/{assignment.id}", json=EXTENSION)

    assert await fetch_all(select(Notification.membership_id)) == [candidate.id]


async def test_closing_time_cannot_move_into_the_past(admin_client, assignment):
    response = await admin_client.patch(
        f"/assignments/{assignment.id}", json={"closesAt": "2027-03-01T08:00:00Z"}
    )

    assert response.json()["code"] == "closing_time_too_early"


async def test_extra_time_applies_to_one_attempt(
    admin_client, factory, assignment, candidate, campus_candidate, fetch_all
):
    attempt = await factory.create_attempt(assignment, candidate)
    await factory.create_attempt(assignment, campus_candidate)

    await admin_client.put(f"/attempts/{attempt.id}/extra-time", json={"extraTimeMin": 10})

    assert await fetch_all(select(Attempt.id).filter_by(extra_time_min=10)) == [attempt.id]


async def test_extra_time_is_refused_after_submission(admin_client, factory, assignment, candidate):
    attempt = await factory.create_attempt(assignment, candidate, state="scored")

    response = await admin_client.put(
        f"/attempts/{attempt.id}/extra-time", json={"extraTimeMin": 10}
    )

    assert response.json()["code"] == "extra_time_unavailable"
