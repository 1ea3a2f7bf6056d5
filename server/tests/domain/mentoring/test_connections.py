import asyncio

import pytest

from tests.domain.mentoring.support import (
    get_state,
    list_items,
    post_action,
    post_assignment,
    post_request,
    read_error,
    read_json,
    save_profile,
)


async def test_mentor_reads_results_only_while_connected(
    mentor_client, candidate_client, create_result, requested_session
):
    result_path = f"/attempts/{(await create_result(social=5)).id}/result"
    assert (await mentor_client.get(result_path)).status_code == 404

    await post_action(mentor_client, requested_session, "accept")
    assert (await mentor_client.get(result_path)).status_code == 200

    await candidate_client.post(f"/connections/{requested_session['connectionId']}/end")
    assert (await mentor_client.get(result_path)).status_code == 404


@pytest.mark.parametrize("role", ["candidate", "mentor", "admin"])
async def test_ending_a_connection_cancels_its_requests_and_sessions(
    candidate_client, mentor_client, admin_client, mentor, accepted_session, role
):
    clients = {"candidate": candidate_client, "mentor": mentor_client, "admin": admin_client}
    await post_request(candidate_client, mentor, "11:00")

    await clients[role].post(f"/connections/{accepted_session['connectionId']}/end")

    sessions = await list_items(candidate_client, "/mentor-sessions")
    assert [session["state"] for session in sessions] == ["cancelled", "cancelled"]


async def test_ending_wins_a_race_with_acceptance(
    candidate_client, mentor_client, requested_session
):
    await asyncio.gather(
        post_action(mentor_client, requested_session, "accept"),
        candidate_client.post(f"/connections/{requested_session['connectionId']}/end"),
    )

    assert await list_items(mentor_client, "/connections") == []
    assert await get_state(mentor_client, requested_session) == "cancelled"


async def test_unrelated_members_cannot_end_a_connection(
    second_client, sign_in_to_other_tenant, connection_id
):
    for client in (second_client, await sign_in_to_other_tenant("admin")):
        assert (await client.post(f"/connections/{connection_id}/end")).status_code == 404


async def test_connection_shows_its_next_session(mentor_client, accepted_session):
    connection = read_json(
        await mentor_client.get(f"/connections/{accepted_session['connectionId']}")
    )

    assert connection["nextSessionAt"] == accepted_session["startsAt"]


@pytest.mark.usefixtures("connection_id")
async def test_assignment_skips_connected_candidates(
    admin_client, mentor, candidate, second_candidate
):
    response = await post_assignment(admin_client, mentor, candidate, second_candidate)

    assert read_json(response) == {"connectedCount": 1}


async def test_assignment_above_the_limit_connects_nobody(
    admin_client, mentor_client, mentor, candidate, second_candidate
):
    await save_profile(mentor_client, menteeLimit=1)

    response = await post_assignment(admin_client, mentor, candidate, second_candidate)

    assert read_error(response) == (409, "mentor_full")
    assert await list_items(admin_client, "/connections") == []


async def test_candidate_of_another_institution_cannot_be_assigned(admin_client, mentor, factory):
    other_tenant_candidate = await factory.create_member(
        await factory.create_institution(), "candidate"
    )

    assert (await post_assignment(admin_client, mentor, other_tenant_candidate)).status_code == 404


async def test_only_a_mentor_can_be_assigned(admin_client, candidate, second_candidate):
    assert (await post_assignment(admin_client, second_candidate, candidate)).status_code == 404


async def test_deactivating_a_mentor_cancels_their_sessions(
    admin_client, candidate_client, mentor, accepted_session
):
    await admin_client.post(f"/memberships/{mentor.id}/deactivate")

    assert await get_state(candidate_client, accepted_session) == "cancelled"


@pytest.mark.usefixtures("requested_session")
async def test_candidate_is_told_of_a_request_that_a_deactivation_cancels(
    admin_client, candidate_client, mentor
):
    await admin_client.post(f"/memberships/{mentor.id}/deactivate")

    [notification] = await list_items(candidate_client, "/notifications")
    assert notification["title"] == "Request cancelled"
