"""Names in mail, read back from the bytes that an SMTP server receives."""

from email import message_from_bytes, policy
from html import escape

import pytest

from dev.fakes.mail_sender import get_mail_text

pytestmark = pytest.mark.parametrize(
    "name", ["ليلى مثال", "李小明", "Ọlá Ŵyn", "A <b>& Co", "=1+1"]
)


@pytest.fixture
async def invitation(name, factory, institution, admin_client, deliver_mails):
    """The invitation of a candidate who has `name`, as does their institution."""
    institution.name = name
    await factory.save_rows(institution)
    await admin_client.post("/candidates", json={"fullName": name, "email": "ana@example.org"})
    [message] = await deliver_mails()
    return message_from_bytes(message.as_bytes(policy=policy.SMTP), policy=policy.default)


async def test_text_part_shows_the_name_as_typed(name, invitation):
    assert f"Hello {name}," in get_mail_text(invitation)


async def test_html_part_shows_the_name_as_typed(name, invitation):
    assert f"<bdi>{escape(name)}</bdi>" in invitation.get_body(("html",)).get_content()


async def test_sender_has_the_institution_name_as_typed(name, invitation):
    assert invitation["From"].addresses[0].display_name == name
