from datetime import datetime, timedelta

import pytest
from sqlalchemy import select

from pathloom.domain.access.roles import InstitutionStatus
from pathloom.domain.attempts.models import AttemptState
from pathloom.domain.attempts.service import mark_attempts_paid
from pathloom.domain.audit.models import AuditAction, AuditEntry
from pathloom.domain.notifications.models import Notification


async def test_start_returns_the_items_in_order_without_scores_or_keys(
    create_driver, create_assignment
):
    options = [{"label": "Wrong", "score": 0}, {"label": "Right", "score": 1}]
    assignment = await create_assignment(items=[{"type": "single", "options": options}] * 2)
    driver = await create_driver(assignment)

    response = await driver.start_attempt()

    assert response.json()["items"] == [
        {
            "id": str(item_id),
            "text": f"Item {index + 1}",
            "type": "single",
            "options": [{"label": "Wrong"}, {"label": "Right"}],
        }
        for index, item_id in enumerate(driver.item_ids)
    ]


async def test_resume_returns_the_saved_answers(driver):
    await driver.save_answer(0, [3], revision=7)

    response = await driver.start_attempt()

    assert response.json()["answers"] == driver.build_answers([[3]], revision=7)


async def test_content_is_what_a_resume_returns(driver):
    await driver.save_answer(0, [3])

    response = await driver.client.get(f"{driver.url}/content")

    assert response.json() == (await driver.start_attempt()).json()


async def test_content_is_refused_before_the_start(create_driver):
    driver = await create_driver()

    response = await driver.client.get(f"{driver.url}/content")

    assert response.json()["code"] == "attempt_not_started"


async def test_resume_keeps_the_countdown_running(create_started_driver, create_assignment, clock):
    driver = await create_started_driver(await create_assignment(is_timed=True))
    clock.advance_time(minutes=8)

    body = (await driver.start_attempt()).json()

    deadline, server_time = map(datetime.fromisoformat, [body["deadline"], body["serverTime"]])
    assert deadline - server_time == timedelta(minutes=12)


@pytest.mark.parametrize(
    ("closes_in_min", "extra_time_min", "expected_min"), [(60, 0, 20), (60, 10, 30), (25, 10, 25)]
)
async def test_deadline_is_the_earlier_of_the_allowed_time_and_the_closing_time(
    create_driver, create_assignment, clock, closes_in_min, extra_time_min, expected_min
):
    closes_at = clock.current_time + timedelta(minutes=closes_in_min)
    assignment = await create_assignment(is_timed=True, closes_at=closes_at)
    driver = await create_driver(assignment, extra_time_min=extra_time_min)

    deadline = datetime.fromisoformat((await driver.start_attempt()).json()["deadline"])

    assert deadline == clock.current_time + timedelta(minutes=expected_min)


async def test_untimed_attempt_has_no_deadline(driver):
    assert (await driver.start_attempt()).json()["deadline"] is None


@pytest.mark.parametrize(
    ("elapsed_days", "overrides", "expected_code"),
    [
        (-2, {}, "attempt_not_open"),
        (7, {}, "attempt_expired"),
        (0, {"retail_price": 2000}, "attempt_unpaid"),
        (0, {"state": AttemptState.CANCELLED}, "attempt_cancelled"),
        (0, {"state": AttemptState.SCORED}, "attempt_submitted"),
    ],
)
async def test_start_names_why_it_is_refused(
    create_driver, clock, elapsed_days, overrides, expected_code
):
    driver = await create_driver(**overrides)
    clock.advance_time(days=elapsed_days)

    response = await driver.start_attempt()

    assert (response.status_code, response.json()["code"]) == (409, expected_code)


async def test_paid_attempt_can_start(create_driver, begin_transaction, clock):
    driver = await create_driver(retail_price=2000)
    async with begin_transaction() as db_session:
        assert await mark_attempts_paid(db_session, [driver.attempt.id], clock.current_time)

    assert (await driver.start_attempt()).json()["state"] == "started"


async def test_attempt_cannot_be_marked_paid_after_closing(create_driver, begin_transaction, clock):
    driver = await create_driver(retail_price=2000)
    clock.advance_time(days=7)

    async with begin_transaction() as db_session:
        assert not await mark_attempts_paid(db_session, [driver.attempt.id], clock.current_time)


async def test_suspension_blocks_a_new_start(create_driver, factory, institution):
    driver = await create_driver()
    institution.status = InstitutionStatus.SUSPENDED
    await factory.save_rows(institution)

    assert (await driver.start_attempt()).json()["code"] == "institution_suspended"


async def test_started_attempt_can_be_finished_during_a_suspension(driver, factory, institution):
    institution.status = InstitutionStatus.SUSPENDED
    await factory.save_rows(institution)

    assert (await driver.start_attempt()).is_success
    assert (await driver.save_answer(1, [2])).is_success
    assert (await driver.submit_attempt([4])).json()["state"] == "scored"


async def test_restart_keeps_the_payment_and_resets_the_clock(
    create_started_driver, admin_client, clock
):
    driver = await create_started_driver(
        state=AttemptState.PAID, retail_price=2000, paid_at=clock.current_time
    )
    clock.advance_time(hours=1)

    await admin_client.post(f"{driver.url}/restart")

    started_at = (await driver.start_attempt()).json()["startedAt"]
    assert datetime.fromisoformat(started_at) == clock.current_time


async def test_restart_notifies_the_candidate(driver, admin_client, candidate, fetch_all):
    await admin_client.post(f"{driver.url}/restart")

    assert await fetch_all(select(Notification.membership_id)) == [candidate.id]


async def test_repeated_extra_time_notifies_the_candidate_once(
    create_started_driver, create_assignment, admin_client, fetch_all
):
    driver = await create_started_driver(await create_assignment(is_timed=True))

    for _ in range(2):
        await admin_client.put(f"{driver.url}/extra-time", json={"extraTimeMin": 10})

    assert await fetch_all(select(Notification.body)) == ["You now have 30 min in total."]


async def test_restart_is_audited(driver, admin_client, fetch_all):
    await admin_client.post(f"{driver.url}/restart")

    assert await fetch_all(select(AuditEntry.action)) == [AuditAction.ATTEMPT_RESTARTED]


async def test_attempt_with_an_answer_cannot_be_restarted(driver, admin_client):
    await driver.save_answer(0, [1])

    response = await admin_client.post(f"{driver.url}/restart")

    assert response.json()["code"] == "attempt_has_answers"


async def test_candidate_cannot_restart_their_own_attempt(driver):
    assert (await driver.client.post(f"{driver.url}/restart")).status_code == 403
