import asyncio

import pytest
from sqlalchemy import update
from sqlalchemy.exc import IntegrityError

from pathloom.domain.mentor_sessions.models import MentorSession
from tests.domain.mentoring.support import (
    get_state,
    list_items,
    post_action,
    post_request,
    read_error,
    read_json,
    save_profile,
)


async def accept_concurrently(client, *sessions):
    responses = await asyncio.gather(
        *(post_action(client, session, "accept") for session in sessions)
    )
    return sorted(response.json().get("code", "accepted") for response in responses)


async def test_overlapping_request_cannot_be_accepted(
    mentor, mentor_client, second_client, requested_session
):
    overlapping_request = read_json(await post_request(second_client, mentor, "10:15"))
    await post_action(mentor_client, requested_session, "accept")

    response = await post_action(mentor_client, overlapping_request, "accept")

    assert read_error(response) == (409, "session_overlap")


@pytest.mark.usefixtures("accepted_session")
async def test_adjacent_request_can_be_accepted(mentor, mentor_client, second_client):
    adjacent_request = read_json(await post_request(second_client, mentor, "10:30"))

    assert (
        read_json(await post_action(mentor_client, adjacent_request, "accept"))["state"]
        == "accepted"
    )


async def test_one_of_two_racing_overlapping_acceptances_wins(
    mentor, mentor_client, second_client, requested_session
):
    overlapping_request = read_json(await post_request(second_client, mentor, "10:15"))

    outcomes = await accept_concurrently(mentor_client, requested_session, overlapping_request)

    assert outcomes == ["accepted", "session_overlap"]


async def test_racing_acceptances_respect_the_mentee_limit(
    mentor, mentor_client, second_client, requested_session
):
    await save_profile(mentor_client, menteeLimit=1)
    later_request = read_json(await post_request(second_client, mentor, "11:00"))

    outcomes = await accept_concurrently(mentor_client, requested_session, later_request)

    assert outcomes == ["accepted", "mentor_full"]


async def test_cancellation_wins_a_race_with_acceptance(
    mentor_client, candidate_client, requested_session
):
    await asyncio.gather(
        post_action(candidate_client, requested_session, "cancel"),
        post_action(mentor_client, requested_session, "accept"),
    )

    assert await get_state(mentor_client, requested_session) == "cancelled"


@pytest.mark.usefixtures("requested_session")
async def test_database_refuses_overlapping_accepted_sessions(
    mentor, second_client, begin_transaction
):
    await post_request(second_client, mentor, "10:15")

    with pytest.raises(IntegrityError, match="ex_mentor_sessions_accepted_overlap"):
        async with begin_transaction() as db_session:
            await db_session.execute(update(MentorSession).values(state="accepted"))


async def test_another_mentor_cannot_accept(create_mentor, sign_in, requested_session):
    client = await sign_in(await create_mentor("Abena Owusu"))

    assert (await post_action(client, requested_session, "accept")).status_code == 404


async def test_request_whose_time_has_passed_is_declined(mentor_client, requested_session, clock):
    clock.advance_time(hours=25)

    response = await post_action(mentor_client, requested_session, "accept")

    assert read_error(response) == (409, "session_state_changed")
    assert await get_state(mentor_client, requested_session) == "declined"


async def test_candidate_reads_why_a_request_was_declined(
    mentor_client, candidate_client, requested_session
):
    await post_action(mentor_client, requested_session, "decline", note="Try next week")

    [session] = await list_items(candidate_client, "/mentor-sessions", view="past")
    assert (session["state"], session["mentorNote"]) == ("declined", "Try next week")


async def test_session_cannot_be_done_before_it_starts(mentor_client, accepted_session):
    response = await post_action(mentor_client, accepted_session, "complete")

    assert read_error(response) == (409, "session_state_changed")


async def test_done_session_counts_in_the_load_of_the_mentor(
    mentor_client, admin_client, accepted_session, create_mentor, clock
):
    await create_mentor("Abena Owusu")
    clock.advance_time(days=2)

    await post_action(mentor_client, accepted_session, "complete", note="Take chemistry")

    loads = await list_items(admin_client, "/mentor-loads")
    assert [(load["menteeCount"], load["heldSessionCount"]) for load in loads] == [(0, 0), (1, 1)]


async def test_session_shows_the_connection_that_its_acceptance_made(
    requested_session, accepted_session
):
    assert (requested_session["isConnected"], accepted_session["isConnected"]) == (False, True)
