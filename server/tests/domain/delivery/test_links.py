import re

import pytest

from dev.fakes.mail_sender import get_mail_text
from pathloom.domain.delivery.link_page import render_link_page
from pathloom.domain.notifications.models import NotificationKind
from pathloom.domain.notifications.service import NotificationContent, notify_members


@pytest.fixture
def send_mail(begin_transaction, clock, deliver_mails):
    async def deliver_mail_text(member):
        content = NotificationContent(NotificationKind.INVITE, "Hello", "Hello", "assessments")
        async with begin_transaction() as db_session:
            await notify_members(db_session, [member.id], content, clock.current_time)
        [message] = await deliver_mails()
        return get_mail_text(message)

    return deliver_mail_text


async def test_invitation_link_holds_its_code_in_the_fragment(
    send_mail, factory, institution, settings
):
    text = await send_mail(await factory.create_member(institution, "candidate", status="invited"))

    code = re.search(r"Your code: (\w+)", text)[1]
    assert f"{settings.public_url}/open?institution={institution.id}#invite/{code}\n" in text


async def test_link_to_a_member_names_their_membership(send_mail, candidate):
    assert f"#memberships/{candidate.id}/assessments\n" in await send_mail(candidate)


@pytest.mark.parametrize(
    ("status", "expected_title"), [("active", "A &lt;b&gt;&amp; Co"), ("pending", "Pathloom")]
)
async def test_link_page_names_only_an_active_institution(
    anonymous_client, factory, status, expected_title
):
    institution = await factory.create_institution(name="A <b>& Co", status=status)

    response = await anonymous_client.get(f"/open?institution={institution.id}")

    assert f"<title>{expected_title}</title>" in response.text


async def test_link_page_offers_only_the_configured_stores(begin_transaction, settings):
    store_settings = settings.model_copy(update={"ios_app_url": "https://store.example/ios"})

    async with begin_transaction() as db_session:
        page = await render_link_page(db_session, store_settings, None)

    assert re.findall(r'href="(.*?)"', page) == ["pathloom://", "https://store.example/ios"]
