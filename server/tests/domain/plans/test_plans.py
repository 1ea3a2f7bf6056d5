import asyncio
from datetime import UTC, datetime
from uuid import uuid4

import pytest
from sqlalchemy import select

from pathloom.domain.connections.models import ConnectionStatus
from pathloom.domain.notifications.models import Notification
from pathloom.domain.plans.models import PlanStep
from pathloom.domain.plans.service import MAX_STEP_COUNT
from tests.support.results import create_mentor_of, create_occupation


@pytest.fixture
async def mentor(factory, candidate):
    return await create_mentor_of(factory, candidate)


@pytest.fixture
async def mentor_client(sign_in, mentor):
    return await sign_in(mentor)


@pytest.fixture
def add_step(candidate, candidate_client):
    async def send_step(client=candidate_client, **fields):
        return await client.post(
            f"/candidates/{candidate.id}/plan-steps", json={"title": "Visit a lab"} | fields
        )

    return send_step


@pytest.fixture
def list_step_values(candidate, candidate_client):
    async def fetch_values(field_name):
        response = await candidate_client.get(f"/candidates/{candidate.id}/plan")
        return [step[field_name] for step in response.json()["steps"]]

    return fetch_values


async def test_steps_sort_by_due_date_with_completed_ones_last(
    add_step, candidate_client, list_step_values
):
    completed_step = (await add_step(title="Completed", dueOn="2027-03-02")).json()
    await add_step(title="Undated")
    await add_step(title="Later", dueOn="2027-04-01")
    await add_step(title="Sooner", dueOn="2027-03-05")

    await candidate_client.put(
        f"/plan-steps/{completed_step['id']}/completion", json={"isCompleted": True}
    )

    assert await list_step_values("title") == ["Sooner", "Later", "Undated", "Completed"]


@pytest.mark.parametrize(("utc_hour", "expected"), [(7, False), (8, True)])
async def test_step_is_overdue_after_its_local_day(
    factory, institution, clock, add_step, list_step_values, utc_hour, expected
):
    institution.time_zone = "America/Los_Angeles"
    await factory.save_rows(institution)
    await add_step(dueOn="2027-03-01")

    clock.current_time = datetime(2027, 3, 2, utc_hour, tzinfo=UTC)

    assert await list_step_values("isOverdue") == [expected]


async def test_step_names_its_career(factory, add_step):
    occupation = await create_occupation(factory, "Chemist", [2, 7, 2, 1, 1, 3])

    step = (await add_step(occupationId=str(occupation.id))).json()

    assert step["occupation"]["title"] == "Chemist"


async def test_unknown_career_is_refused(add_step):
    assert (await add_step(occupationId=str(uuid4()))).status_code == 404


async def test_retried_step_is_added_once(add_step, list_step_values):
    await asyncio.gather(add_step(idempotencyKey="key"), add_step(idempotencyKey="key"))

    assert await list_step_values("title") == ["Visit a lab"]


async def test_retry_with_changed_input_updates_the_step(add_step, list_step_values):
    await add_step(idempotencyKey="key")

    await add_step(idempotencyKey="key", title="Visit a farm")

    assert await list_step_values("title") == ["Visit a farm"]


async def test_candidate_edits_a_step(add_step, candidate_client, list_step_values):
    step = (await add_step()).json()

    await candidate_client.put(f"/plan-steps/{step['id']}", json={"title": "Visit a farm"})

    assert await list_step_values("title") == ["Visit a farm"]


async def test_candidate_deletes_a_step_of_their_mentor(
    add_step, mentor_client, candidate_client, list_step_values
):
    step = (await add_step(mentor_client)).json()

    await candidate_client.delete(f"/plan-steps/{step['id']}")

    assert await list_step_values("title") == []


async def test_mentor_step_names_its_author(add_step, mentor, mentor_client, list_step_values):
    await add_step(mentor_client)

    assert await list_step_values("mentorName") == [mentor.full_name]


async def test_mentor_step_notifies_the_candidate(add_step, mentor_client, candidate, fetch_all):
    await add_step(mentor_client)

    assert await fetch_all(select(Notification.membership_id)) == [candidate.id]


async def test_mentor_cannot_delete_the_candidates_step(add_step, mentor_client):
    step = (await add_step()).json()

    assert (await mentor_client.delete(f"/plan-steps/{step['id']}")).status_code == 403


async def test_unconnected_mentor_cannot_add_a_step(factory, candidate, sign_in, add_step):
    mentor = await create_mentor_of(factory, candidate, ConnectionStatus.INACTIVE)

    assert (await add_step(await sign_in(mentor))).status_code == 404


async def test_another_candidate_cannot_delete_a_step(factory, institution, sign_in, add_step):
    step = (await add_step()).json()
    client = await sign_in(await factory.create_member(institution, "candidate"))

    assert (await client.delete(f"/plan-steps/{step['id']}")).status_code == 404


async def test_concurrent_additions_stop_at_the_limit(factory, candidate, clock, add_step):
    columns = {
        "institution_id": candidate.institution_id,
        "candidate_id": candidate.id,
        "author_id": candidate.id,
        "title": "Step",
        "note": "",
        "created_at": clock.current_time,
    }
    await factory.save_rows(*(PlanStep(**columns) for _ in range(MAX_STEP_COUNT - 1)))

    responses = await asyncio.gather(add_step(), add_step())

    assert sorted(response.status_code for response in responses) == [201, 409]
