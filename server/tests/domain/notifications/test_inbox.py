import pytest

from pathloom.domain.notifications.models import NotificationChannel, NotificationKind
from pathloom.domain.notifications.service import (
    NotificationContent,
    notify_members,
    notify_operators,
)


@pytest.fixture
def notify_member(begin_transaction, clock):
    async def record_notification(member, title="Welcome", **fields):
        clock.advance_time(seconds=1)
        content = NotificationContent(NotificationKind.INVITE, title, "Body", **fields)
        async with begin_transaction() as db_session:
            await notify_members(db_session, [member.id], content, clock.current_time)

    return record_notification


async def get_unread_count(client):
    return (await client.get("/notifications/unread")).json()["unreadCount"]


async def test_list_starts_with_the_newest(notify_member, candidate, candidate_client):
    await notify_member(candidate, "First")
    await notify_member(candidate, "Second")

    items = (await candidate_client.get("/notifications")).json()["items"]

    assert [item["title"] for item in items] == ["Second", "First"]


async def test_cursor_continues_the_list(notify_member, candidate, candidate_client):
    await notify_member(candidate, "First")
    await notify_member(candidate, "Second")
    cursor = (await candidate_client.get("/notifications?limit=1")).json()["nextCursor"]

    page = (await candidate_client.get("/notifications", params={"cursor": cursor})).json()

    assert ([item["title"] for item in page["items"]], page["nextCursor"]) == (["First"], None)


async def test_malformed_cursor_is_refused(candidate_client):
    assert (await candidate_client.get("/notifications?cursor=abc")).status_code == 422


async def test_list_omits_the_same_users_other_institution(
    notify_member, factory, institution, sign_in
):
    user = await factory.create_user()
    client = await sign_in(await factory.create_member(institution, "candidate", user=user))
    await notify_member(
        await factory.create_member(await factory.create_institution(), "candidate", user=user)
    )

    assert (await client.get("/notifications")).json()["items"] == []


async def test_operators_notification_is_not_listed_in_their_memberships(
    begin_transaction, clock, factory, institution, sign_in
):
    operator = await factory.create_user(is_operator=True)
    client = await sign_in(await factory.create_member(institution, "admin", user=operator))
    content = NotificationContent(NotificationKind.ACCOUNT, "Another school registered", "Body")
    async with begin_transaction() as db_session:
        await notify_operators(db_session, content, clock.current_time)

    assert (await client.get("/notifications")).json()["items"] == []


async def test_reading_one_lowers_the_unread_count(notify_member, candidate, candidate_client):
    await notify_member(candidate)
    await notify_member(candidate)
    first_item = (await candidate_client.get("/notifications")).json()["items"][0]

    await candidate_client.post(f"/notifications/{first_item['id']}/read")

    assert await get_unread_count(candidate_client) == 1


async def test_reading_all_affects_only_the_caller(
    notify_member, candidate, candidate_client, admin, admin_client
):
    await notify_member(candidate)
    await notify_member(admin)

    await candidate_client.post("/notifications/read")

    assert [await get_unread_count(client) for client in (candidate_client, admin_client)] == [0, 1]


async def test_push_notification_is_not_mailed(notify_member, candidate, deliver_mails):
    await notify_member(candidate, channel=NotificationChannel.PUSH)

    assert await deliver_mails() == []
