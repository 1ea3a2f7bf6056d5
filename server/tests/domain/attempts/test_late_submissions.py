import asyncio

import pytest
from sqlalchemy import select

from pathloom.domain.attempts.models import AttemptState
from pathloom.domain.notifications.models import Notification, NotificationKind
from pathloom.domain.scoring.models import ScoreCount


@pytest.fixture
def submit_late(clock, run_expiry_job):
    async def submit(*drivers):
        clock.advance_time(days=7, minutes=20)
        await run_expiry_job()
        return [(await driver.submit_attempt([4], [3])).json() for driver in drivers]

    return submit


def select_recipient_ids(kind):
    return select(Notification.membership_id).where(Notification.kind == kind)


@pytest.mark.parametrize(
    ("state", "elapsed_days", "expected"),
    [
        (AttemptState.INVITED, 7, AttemptState.EXPIRED),
        (AttemptState.STARTED, 7, AttemptState.EXPIRED),
        (AttemptState.STARTED, 6, AttemptState.STARTED),
        (AttemptState.SCORED, 7, AttemptState.SCORED),
    ],
)
async def test_expiry_job_expires_only_open_attempts_of_closed_assignments(
    create_driver, clock, run_expiry_job, state, elapsed_days, expected
):
    driver = await create_driver(state=state)
    clock.advance_time(days=elapsed_days)

    await run_expiry_job()

    assert (await driver.fetch_row()).state is expected


async def test_late_submission_is_stored_whole_and_not_scored(driver, submit_late):
    [receipt] = await submit_late(driver)

    assert (receipt["state"], receipt["isSyncedLate"], receipt["scales"]) == ("submitted", True, [])
    assert await driver.fetch_selections() == [[4], [3]]


@pytest.mark.parametrize("is_timed", [True, False])
async def test_closed_attempt_with_a_blank_can_be_submitted_late_only_if_timed(
    create_started_driver, create_assignment, clock, is_timed
):
    driver = await create_started_driver(await create_assignment(is_timed=is_timed))
    await driver.save_answer(0, [1])
    clock.advance_time(days=7)

    assert (await driver.get_summary())["canSubmitLate"] is is_timed


async def test_expired_attempt_that_never_started_cannot_be_submitted(create_driver, submit_late):
    [error] = await submit_late(await create_driver())

    assert error["code"] == "attempt_expired"


async def test_offline_submission_is_stored_after_a_restart_and_the_closing_time(
    driver, admin_client, submit_late
):
    await admin_client.post(f"{driver.url}/restart")

    await submit_late(driver)

    assert await driver.fetch_selections() == [[4], [3]]


async def test_concurrent_acceptances_score_a_late_submission_once(
    driver, submit_late, admin_client, candidate, fetch_all
):
    await submit_late(driver)

    await asyncio.gather(
        admin_client.post(f"{driver.url}/accept"),
        admin_client.post("/late-submissions/accept", json={}),
    )

    assert (await driver.fetch_row()).scale_scores == [4.5]
    assert set(await fetch_all(select(ScoreCount.attempt_count))) == {1}
    assert await fetch_all(select_recipient_ids(NotificationKind.RESULT)) == [candidate.id]


async def test_unsubmitted_attempt_cannot_be_accepted(driver, admin_client):
    response = await admin_client.post(f"{driver.url}/accept")

    assert response.json()["code"] == "attempt_not_submitted"


async def test_candidate_cannot_accept_their_own_submission(driver, submit_late):
    await submit_late(driver)

    assert (await driver.client.post(f"{driver.url}/accept")).status_code == 403


async def test_late_submission_notifies_admins_and_the_managers_above_the_candidate(
    create_started_driver, submit_late, factory, institution, admin, fetch_all
):
    campus, other_campus = [await factory.create_group(institution) for _ in range(2)]
    group = await factory.create_group(institution, parent=campus)
    manager = await factory.create_member(institution, "group_manager", groups=[campus])
    await factory.create_member(institution, "group_manager", groups=[other_campus])
    owner = await factory.create_member(institution, "candidate", groups=[group])

    await submit_late(await create_started_driver(owner=owner))

    recipient_ids = await fetch_all(select_recipient_ids(NotificationKind.LATE_SUBMISSION))
    assert set(recipient_ids) == {admin.id, manager.id}


async def test_class_that_syncs_late_causes_one_mail(
    create_started_driver,
    create_assignment,
    submit_late,
    factory,
    institution,
    admin,
    deliver_mails,
):
    assignment = await create_assignment()
    owners = [await factory.create_member(institution, "candidate") for _ in range(3)]

    await submit_late(*[await create_started_driver(assignment, owner=owner) for owner in owners])

    [mail] = await deliver_mails()
    assert admin.email in mail["To"]


async def test_accept_all_can_be_limited_to_one_assignment(
    create_started_driver, submit_late, admin_client
):
    drivers = [await create_started_driver() for _ in range(2)]
    await submit_late(*drivers)

    await admin_client.post(
        "/late-submissions/accept", json={"assignmentId": str(drivers[0].attempt.assignment_id)}
    )

    assert [(await driver.fetch_row()).state for driver in drivers] == ["scored", "submitted"]


async def test_accept_all_stays_within_the_scope_of_a_manager(
    driver, create_started_driver, submit_late, factory, institution, sign_in
):
    group = await factory.create_group(institution)
    manager = await factory.create_member(institution, "group_manager", groups=[group])
    owner = await factory.create_member(institution, "candidate", groups=[group])
    await submit_late(driver, *[await create_started_driver(owner=owner) for _ in range(2)])

    response = await (await sign_in(manager)).post("/late-submissions/accept", json={})

    assert response.json() == {"acceptedCount": 2}
    assert (await driver.fetch_row()).state is AttemptState.SUBMITTED
