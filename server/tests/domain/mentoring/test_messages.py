import asyncio

from sqlalchemy import func, select

from pathloom.core.events import MemberEvent
from pathloom.domain.messages.service import MAX_MESSAGES_PER_MINUTE, RECENT_ACTIVITY_WINDOW
from pathloom.domain.notifications.models import Notification
from tests.domain.mentoring.support import (
    list_items,
    post_action,
    post_message,
    read_error,
    read_json,
)


async def list_bodies(client, connection_id, **params):
    messages = await list_items(client, f"/conversations/{connection_id}/messages", **params)
    return [message["body"] for message in messages]


async def test_open_request_allows_messages(candidate_client, mentor_client, requested_session):
    await post_message(candidate_client, requested_session["connectionId"], "A <b>& Co")

    assert await list_bodies(mentor_client, requested_session["connectionId"]) == ["A <b>& Co"]


async def test_declining_the_only_request_closes_the_thread(
    candidate_client, mentor_client, requested_session
):
    await post_action(mentor_client, requested_session, "decline")

    response = await post_message(candidate_client, requested_session["connectionId"])

    assert read_error(response) == (409, "conversation_closed")


async def test_message_sent_twice_at_once_arrives_once(candidate_client, connection_id):
    responses = await asyncio.gather(
        *(post_message(candidate_client, connection_id) for _ in range(2))
    )

    assert read_json(responses[0]) == read_json(responses[1])
    assert await list_bodies(candidate_client, connection_id) == ["Hello"]


async def test_simultaneous_messages_get_distinct_positions(
    candidate_client, mentor_client, connection_id
):
    responses = await asyncio.gather(
        post_message(candidate_client, connection_id), post_message(mentor_client, connection_id)
    )

    assert sorted(read_json(response)["position"] for response in responses) == [1, 2]


async def test_retry_of_a_stored_message_succeeds_after_the_thread_closes(
    candidate_client, mentor_client, connection_id
):
    message = read_json(await post_message(candidate_client, connection_id))
    await mentor_client.post(f"/connections/{connection_id}/end")

    assert read_json(await post_message(candidate_client, connection_id)) == message


async def test_new_message_does_not_shift_the_next_page(candidate_client, connection_id):
    for body in "123":
        await post_message(candidate_client, connection_id, body)
    first_page = read_json(
        await candidate_client.get(f"/conversations/{connection_id}/messages?limit=2")
    )

    await post_message(candidate_client, connection_id, "4")

    assert await list_bodies(candidate_client, connection_id, cursor=first_page["nextCursor"]) == [
        "1"
    ]


async def test_messages_after_the_read_position_stay_unread(
    candidate_client, mentor_client, connection_id
):
    for body in "123":
        await post_message(candidate_client, connection_id, body)

    await mentor_client.post(f"/conversations/{connection_id}/read", json={"position": 2})

    [conversation] = await list_items(mentor_client, "/conversations")
    assert conversation["unreadCount"] == 1
    assert read_json(await mentor_client.get("/conversations/unread"))["unreadCount"] == 1


async def test_own_message_is_not_unread(candidate_client, connection_id):
    await post_message(candidate_client, connection_id)

    [conversation] = await list_items(candidate_client, "/conversations")

    assert (conversation["lastMessage"]["body"], conversation["unreadCount"]) == ("Hello", 0)


async def test_live_event_reaches_only_the_pair(
    candidate_client, connection_id, mentor, candidate, adapters
):
    await post_message(candidate_client, connection_id)

    assert adapters.event_publisher.events[-1] == MemberEvent(
        "message.created", (mentor.id, candidate.id)
    )


async def test_message_to_an_active_mentor_is_not_mailed(
    candidate_client, mentor_client, connection_id, deliver_mails
):
    await mentor_client.post("/auth/activity")

    await post_message(candidate_client, connection_id)

    assert "New message" not in [mail["Subject"] for mail in await deliver_mails()]


async def test_message_to_an_idle_mentor_is_mailed(
    candidate_client, mentor_client, connection_id, clock, deliver_mails
):
    await mentor_client.post("/auth/activity")
    clock.current_time += RECENT_ACTIVITY_WINDOW

    await post_message(candidate_client, connection_id)

    assert "New message" in [mail["Subject"] for mail in await deliver_mails()]


async def test_consecutive_messages_notify_once(candidate_client, connection_id, begin_transaction):
    for body in "123":
        await post_message(candidate_client, connection_id, body)

    async with begin_transaction() as db_session:
        statement = select(func.count()).where(Notification.title == "New message")
        assert await db_session.scalar(statement) == 1


async def test_rate_limit_lasts_a_minute(candidate_client, connection_id, clock):
    for index in range(MAX_MESSAGES_PER_MINUTE):
        await post_message(candidate_client, connection_id, str(index))
    assert read_error(await post_message(candidate_client, connection_id)) == (429, "rate_limited")

    clock.advance_time(minutes=1)

    assert (await post_message(candidate_client, connection_id)).status_code == 201


async def test_thread_is_hidden_from_other_candidates(second_client, connection_id):
    assert (await second_client.get(f"/conversations/{connection_id}/messages")).status_code == 404
    assert (await post_message(second_client, connection_id)).status_code == 404


async def test_admin_cannot_read_an_unreported_thread(admin_client, connection_id):
    assert (await admin_client.get(f"/conversations/{connection_id}/messages")).status_code == 403
