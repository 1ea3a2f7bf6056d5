import asyncio
from datetime import timedelta

import pytest
from sqlalchemy import select

from pathloom.domain.assignments.models import Assignment
from pathloom.domain.attempts.models import Attempt
from pathloom.domain.notifications.models import Notification


async def test_overlapping_targets_and_a_retry_use_one_seat_per_person(
    admin_client,
    factory,
    institution,
    campus,
    classroom,
    candidate,
    campus_candidate,
    build_body,
    fetch_all,
    fetch_seat_count,
    deliver_mails,
):
    for _ in range(2):
        await factory.create_member(institution, "candidate", groups=[classroom])
    body = build_body(
        groupIds=[str(campus.id), str(classroom.id)], candidateIds=[str(candidate.id)]
    )

    first_response = await admin_client.post("/assignments", json=body)
    retry_response = await admin_client.post("/assignments", json=body)

    assert retry_response.json()["id"] == first_response.json()["id"]
    assert len(await fetch_all(select(Attempt))) == 4
    assert len(await deliver_mails()) == 4
    assert await fetch_seat_count() == 6


async def test_target_group_includes_its_descendants(
    admin_client, campus, candidate, build_body, fetch_all
):
    await admin_client.post("/assignments", json=build_body(groupIds=[str(campus.id)]))

    assert await fetch_all(select(Attempt.candidate_id)) == [candidate.id]


async def test_deactivated_candidates_are_skipped(
    admin_client, factory, institution, classroom, candidate, build_body, fetch_all
):
    await factory.create_member(institution, "candidate", groups=[classroom], status="deactivated")

    await admin_client.post("/assignments", json=build_body())

    assert await fetch_all(select(Attempt.candidate_id)) == [candidate.id]


async def test_concurrent_retries_create_one_assignment(
    admin_client, candidate, build_body, fetch_seat_count
):
    body = build_body()

    responses = await asyncio.gather(
        *(admin_client.post("/assignments", json=body) for _ in range(5))
    )

    assert len({response.json()["id"] for response in responses}) == 1
    assert await fetch_seat_count() == 9


async def test_reused_key_with_another_body_is_refused(admin_client, candidate, build_body):
    body = build_body()
    await admin_client.post("/assignments", json=body)

    response = await admin_client.post("/assignments", json=body | {"payer": "candidate"})

    assert response.json()["code"] == "assignment_already_created"


async def test_missing_seats_assign_nobody(
    admin_client, factory, institution, campus, candidate, campus_candidate, build_body, fetch_all
):
    package = await factory.create_subscription(
        institution, pricing_model="bulk", seats_remaining=1
    )
    body = build_body(subscriptionId=str(package.id), groupIds=[str(campus.id)])

    response = await admin_client.post("/assignments", json=body)

    assert (response.status_code, response.json()["code"]) == (409, "seats_exhausted")
    assert response.json()["details"]["missingSeatCount"] == 1
    for model in (Assignment, Attempt, Notification):
        assert await fetch_all(select(model)) == []


async def test_concurrent_assignments_cannot_share_the_last_seat(
    admin_client, factory, institution, candidate, build_body
):
    subscription = await factory.create_subscription(institution, seats_remaining=1)
    bodies = [build_body(subscriptionId=str(subscription.id)) for _ in range(3)]

    responses = await asyncio.gather(
        *(admin_client.post("/assignments", json=body) for body in bodies)
    )

    assert sorted(response.status_code for response in responses) == [201, 409, 409]


async def test_empty_targets_are_refused(admin_client, build_body):
    response = await admin_client.post("/assignments", json=build_body())

    assert response.json()["code"] == "no_candidates"


@pytest.mark.parametrize(("opening_day", "closing_day"), [(2, 1), (1, 1), (-2, -1)])
async def test_closing_time_must_follow_the_opening_and_the_present(
    admin_client, candidate, build_body, clock, opening_day, closing_day
):
    body = build_body(
        opensAt=(clock.current_time + timedelta(days=opening_day)).isoformat(),
        closesAt=(clock.current_time + timedelta(days=closing_day)).isoformat(),
    )

    response = await admin_client.post("/assignments", json=body)

    assert response.json()["code"] == "closing_time_too_early"


@pytest.mark.parametrize("status", ["pending", "suspended"])
async def test_only_an_active_institution_assigns(
    admin_client, factory, institution, candidate, build_body, status
):
    institution.status = status
    await factory.save_rows(institution)

    response = await admin_client.post("/assignments", json=build_body())

    assert response.json()["code"] == f"institution_{status}"


async def test_invitation_names_the_closing_time_in_the_institution_zone(
    admin_client, factory, institution, candidate, build_body, fetch_all
):
    institution.time_zone = "America/Los_Angeles"
    await factory.save_rows(institution)

    await admin_client.post("/assignments", json=build_body(closesAt="2027-06-12T00:00:00Z"))

    [body] = await fetch_all(select(Notification.body))
    assert "11 June 2027 at 17:00 (Los Angeles time)" in body


async def test_query_count_does_not_grow_with_candidates(
    admin_client, factory, institution, classroom, candidate, build_body, executed_statements
):
    async def count_statements():
        executed_statements.clear()
        (await admin_client.post("/assignments", json=build_body())).raise_for_status()
        return len(executed_statements)

    single_candidate_count = await count_statements()
    for _ in range(8):
        await factory.create_member(institution, "candidate", groups=[classroom])

    assert await count_statements() == single_candidate_count


async def test_adding_candidates_skips_those_already_enrolled(
    admin_client,
    factory,
    assignment,
    campus,
    candidate,
    campus_candidate,
    fetch_all,
    fetch_seat_count,
):
    await factory.create_attempt(assignment, candidate)

    response = await admin_client.post(
        f"/assignments/{assignment.id}/candidates", json={"groupIds": [str(campus.id)]}
    )

    assert response.json() == {"attemptCount": 1}
    assert await fetch_all(select(Notification.membership_id)) == [campus_candidate.id]
    assert await fetch_seat_count() == 9


async def test_adding_candidates_to_a_closed_assignment_is_refused(
    admin_client, assignment, candidate, clock
):
    clock.advance_time(days=7)

    response = await admin_client.post(
        f"/assignments/{assignment.id}/candidates", json={"candidateIds": [str(candidate.id)]}
    )

    assert response.json()["code"] == "enrollment_closed"


async def test_adding_candidates_does_not_wait_for_a_locked_attempt(
    admin_client, factory, assignment, campus, candidate, campus_candidate, begin_transaction
):
    await factory.create_attempt(assignment, candidate)

    async with begin_transaction() as db_session, asyncio.timeout(20):
        await db_session.execute(select(Attempt).with_for_update())
        response = await admin_client.post(
            f"/assignments/{assignment.id}/candidates", json={"groupIds": [str(campus.id)]}
        )

    assert response.json() == {"attemptCount": 1}
