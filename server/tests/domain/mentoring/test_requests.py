import asyncio

import pytest

from pathloom.domain.mentor_sessions.booking import MAX_REQUESTS_PER_DAY
from tests.domain.mentoring.support import (
    get_state,
    list_items,
    post_action,
    post_request,
    read_error,
    read_json,
    save_profile,
)


async def test_request_sent_twice_at_once_is_stored_once(candidate_client, mentor):
    responses = await asyncio.gather(*(post_request(candidate_client, mentor) for _ in range(2)))

    [session] = await list_items(candidate_client, "/mentor-sessions")
    assert [read_json(response) for response in responses] == [session, session]


async def test_request_does_not_reveal_the_meeting_link(requested_session):
    assert requested_session["location"] is None


@pytest.mark.parametrize(
    "starts_at",
    [
        "2027-03-02T11:45:00Z",
        "2027-03-03T10:00:00Z",
        "2027-02-23T10:00:00Z",
        "2027-06-01T10:00:00Z",
    ],
    ids=["ends after the window", "other weekday", "past", "beyond the horizon"],
)
async def test_request_outside_the_availability_is_refused(candidate_client, mentor, starts_at):
    response = await post_request(candidate_client, mentor, startsAt=starts_at)

    assert read_error(response) == (409, "slot_unavailable")


@pytest.mark.usefixtures("accepted_session")
async def test_request_that_overlaps_an_accepted_session_is_refused(second_client, mentor):
    assert read_error(await post_request(second_client, mentor, "10:15")) == (
        409,
        "slot_unavailable",
    )


async def test_candidate_cannot_request_two_mentors_for_one_time(
    candidate_client, mentor, create_mentor
):
    mentors = [mentor, await create_mentor("Abena Owusu")]

    responses = await asyncio.gather(
        *(post_request(candidate_client, member) for member in mentors)
    )

    assert sorted(response.status_code for response in responses) == [201, 409]


@pytest.mark.usefixtures("connection_id")
async def test_full_mentor_takes_requests_only_from_mentees(
    mentor, mentor_client, candidate_client, second_client
):
    await save_profile(mentor_client, menteeLimit=1)

    assert read_error(await post_request(second_client, mentor)) == (409, "mentor_full")
    assert (await post_request(candidate_client, mentor)).status_code == 201


async def test_mentor_of_another_institution_cannot_be_requested(sign_in_to_other_tenant, mentor):
    response = await post_request(await sign_in_to_other_tenant("candidate"), mentor)

    assert response.status_code == 404


async def test_session_is_hidden_from_other_candidates(second_client, requested_session):
    assert (await post_action(second_client, requested_session, "cancel")).status_code == 404
    assert await list_items(second_client, "/mentor-sessions") == []


async def test_requests_are_limited_per_day(candidate_client, mentor):
    for _ in range(MAX_REQUESTS_PER_DAY):
        session = read_json(await post_request(candidate_client, mentor))
        await post_action(candidate_client, session, "cancel")

    assert read_error(await post_request(candidate_client, mentor)) == (
        429,
        "session_request_limit",
    )


async def test_rescheduling_replaces_the_session_with_a_request(candidate_client, accepted_session):
    await post_action(
        candidate_client, accepted_session, "reschedule", startsAt="2027-03-09T10:00:00Z"
    )

    [session] = await list_items(candidate_client, "/mentor-sessions", view="upcoming")
    assert (session["state"], session["startsAt"]) == ("requested", "2027-03-09T10:00:00Z")


async def test_repeated_rescheduling_returns_the_same_request(candidate_client, accepted_session):
    first_response, second_response = [
        await post_action(
            candidate_client, accepted_session, "reschedule", startsAt="2027-03-09T10:00:00Z"
        )
        for _ in range(2)
    ]

    assert read_json(second_response) == read_json(first_response)


async def test_refused_rescheduling_keeps_the_session(candidate_client, accepted_session):
    response = await post_action(
        candidate_client, accepted_session, "reschedule", startsAt="2027-03-03T10:00:00Z"
    )

    assert read_error(response) == (409, "slot_unavailable")
    assert await get_state(candidate_client, accepted_session) == "accepted"


async def test_unknown_phone_time_zone_does_not_prevent_a_request(candidate_client, mentor):
    assert (await post_request(candidate_client, mentor, timeZone="GMT+01:00")).status_code == 201


@pytest.mark.usefixtures("requested_session")
async def test_same_time_with_another_note_is_refused(candidate_client, mentor):
    response = await post_request(candidate_client, mentor, note="Another topic")

    assert read_error(response) == (409, "session_overlap")
