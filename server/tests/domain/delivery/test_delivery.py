import asyncio

import pytest
from sqlalchemy import select

from dev.fakes.mail_sender import get_mail_text
from pathloom.core.mail import MailDeliveryError
from pathloom.domain.codes.models import MailedCode
from pathloom.domain.notifications.models import Notification, NotificationKind
from pathloom.domain.notifications.service import NotificationContent, notify_members


@pytest.fixture
def notify_member(begin_transaction, clock):
    async def record_invitation(member):
        content = NotificationContent(NotificationKind.INVITE, "Welcome", "Join us.")
        async with begin_transaction() as db_session:
            await notify_members(db_session, [member.id], content, clock.current_time)

    return record_invitation


async def test_mail_is_sent_in_the_name_of_the_institution(
    notify_member, candidate, institution, deliver_mails
):
    await notify_member(candidate)

    [message] = await deliver_mails()

    assert message["From"].addresses[0].display_name == institution.name


async def test_delayed_mail_is_dated_when_it_is_sent(
    notify_member, candidate, clock, deliver_mails
):
    await notify_member(candidate)
    clock.advance_time(days=3)

    [message] = await deliver_mails()

    assert message["Date"].datetime == clock.current_time


async def test_mail_to_an_invited_member_carries_a_code(
    notify_member, factory, institution, deliver_mails
):
    await notify_member(await factory.create_member(institution, "candidate", status="invited"))

    [message] = await deliver_mails()

    assert "Your code: " in get_mail_text(message)


async def test_invitation_is_held_while_the_institution_is_pending(
    notify_member, factory, deliver_mails
):
    institution = await factory.create_institution(status="pending")
    await notify_member(await factory.create_member(institution, "candidate", status="invited"))

    assert await deliver_mails() == []


async def test_markup_in_a_name_stays_text_in_the_html_part(
    notify_member, factory, institution, deliver_mails
):
    await notify_member(
        await factory.create_member(institution, "candidate", full_name="A <b>& Co")
    )

    [message] = await deliver_mails()

    assert "A &lt;b&gt;&amp; Co" in message.get_body(("html",)).get_content()


async def test_concurrent_workers_send_a_mail_once(notify_member, candidate, deliver_mails):
    await notify_member(candidate)

    messages, _ = await asyncio.gather(deliver_mails(), deliver_mails())

    assert len(messages) == 1


async def test_temporary_failure_is_retried(
    notify_member, candidate, adapters, clock, deliver_mails
):
    await notify_member(candidate)
    adapters.mail_sender.error = MailDeliveryError("unreachable", is_permanent=False)
    await deliver_mails()
    adapters.mail_sender.error = None
    clock.advance_time(minutes=1)

    assert len(await deliver_mails()) == 1


@pytest.mark.parametrize(("is_permanent", "expected_counts"), [(False, [0, 1]), (True, [1, 1])])
async def test_only_a_temporary_failure_ends_the_run(
    notify_member,
    admin,
    candidate,
    adapters,
    deliver_mails,
    fetch_all,
    is_permanent,
    expected_counts,
):
    await notify_member(admin)
    await notify_member(candidate)
    adapters.mail_sender.error = MailDeliveryError("refused", is_permanent=is_permanent)

    await deliver_mails()

    assert sorted(await fetch_all(select(Notification.failure_count))) == expected_counts


async def test_permanent_failure_is_recorded(
    notify_member, candidate, adapters, deliver_mails, fetch_all
):
    await notify_member(candidate)
    adapters.mail_sender.error = MailDeliveryError("SMTP 550", is_permanent=True)

    await deliver_mails()

    assert await fetch_all(select(Notification.status)) == ["failed"]


async def test_refused_mail_leaves_no_code(
    notify_member, factory, institution, adapters, deliver_mails, fetch_all
):
    await notify_member(await factory.create_member(institution, "candidate", status="invited"))
    adapters.mail_sender.error = MailDeliveryError("unreachable", is_permanent=False)

    await deliver_mails()

    assert await fetch_all(select(MailedCode)) == []
