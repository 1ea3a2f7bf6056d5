import pytest

from pathloom.core.mail import MailDeliveryError
from pathloom.domain.notifications.models import NotificationKind
from pathloom.domain.notifications.service import NotificationContent, notify_members


@pytest.fixture
def send_mail(begin_transaction, adapters, clock, deliver_mails):
    async def notify_and_deliver(member, *, is_refused, kind=NotificationKind.INVITE):
        clock.advance_time(minutes=1)
        content = NotificationContent(kind, "Welcome", "Join us.")
        async with begin_transaction() as db_session:
            await notify_members(db_session, [member.id], content, clock.current_time)
        adapters.mail_sender.error = (
            MailDeliveryError("refused", is_permanent=True) if is_refused else None
        )
        await deliver_mails()

    return notify_and_deliver


async def list_failed_addresses(client):
    return [item["email"] for item in (await client.get("/failed-deliveries")).json()["items"]]


async def test_admin_sees_a_failed_delivery(send_mail, candidate, admin_client):
    await send_mail(candidate, is_refused=True)

    assert await list_failed_addresses(admin_client) == [candidate.email]


async def test_later_delivery_clears_the_failure(send_mail, candidate, admin_client):
    await send_mail(candidate, is_refused=True)
    await send_mail(candidate, is_refused=False)

    assert await list_failed_addresses(admin_client) == []


async def test_manager_sees_no_failure_outside_their_scope(
    send_mail, candidate, sign_in, factory, institution
):
    await send_mail(candidate, is_refused=True)
    manager_client = await sign_in(await factory.create_member(institution, "group_manager"))

    assert await list_failed_addresses(manager_client) == []


async def test_subject_of_private_mail_is_withheld(send_mail, candidate, admin_client):
    await send_mail(candidate, is_refused=True, kind=NotificationKind.SUPPORT)

    [failure] = (await admin_client.get("/failed-deliveries")).json()["items"]

    assert failure["title"] is None
