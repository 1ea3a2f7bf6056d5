from email.message import EmailMessage

import pytest
from pydantic import AnyUrl

from dev.stack.mailbox import LoopbackMailbox
from pathloom.adapters.smtp import SmtpMailSender
from pathloom.core.mail import MailDeliveryError

RECIPIENT = "ama@example.org"
SENDER = "no-reply@example.org"


class RefusingMailbox(LoopbackMailbox):
    """Answers each recipient with the next of `refusals`, and accepts once they are used up."""

    def __init__(self):
        super().__init__()
        self.refusals = []
        # aiosmtpd finds a hook by this attribute name.
        self.handle_RCPT = self.check_recipient

    async def check_recipient(self, _server, _session, envelope, address, _options):
        if self.refusals:
            return self.refusals.pop(0)
        envelope.rcpt_tos.append(address)
        return "250 OK"


@pytest.fixture
def mailbox():
    mailbox = RefusingMailbox()
    mailbox.start()
    yield mailbox
    mailbox.stop()


@pytest.fixture
async def mail_sender(mailbox):
    sender = SmtpMailSender(AnyUrl(f"smtp://127.0.0.1:{mailbox.port}"), SENDER)
    yield sender
    sender.close_connection()


def build_message():
    message = EmailMessage()
    message["From"] = SENDER
    message["To"] = RECIPIENT
    message.set_content("Hello")
    return message


async def capture_delivery_error(mail_sender):
    with pytest.raises(MailDeliveryError) as error_info:
        await mail_sender.send_mail(build_message())
    return error_info.value


@pytest.mark.parametrize(
    ("reply", "is_permanent"),
    [
        ("550 No such user", True),
        ("450 Mailbox busy", False),
        ("421 Shutting down", False),
        ("530 Authentication required", False),
    ],
)
async def test_only_a_rejected_address_is_a_permanent_failure(
    mailbox, mail_sender, reply, is_permanent
):
    mailbox.refusals = [reply]

    assert (await capture_delivery_error(mail_sender)).is_permanent is is_permanent


async def test_failure_reason_omits_the_address(mailbox, mail_sender):
    mailbox.refusals = [f"550 <{RECIPIENT}> does not exist"]

    assert RECIPIENT not in str(await capture_delivery_error(mail_sender))


@pytest.mark.parametrize("reply", ["550 No such user", "421 Shutting down"])
async def test_mail_after_a_refusal_is_delivered(mailbox, mail_sender, reply):
    mailbox.refusals = [reply]
    await capture_delivery_error(mail_sender)

    await mail_sender.send_mail(build_message())

    assert [message["To"] for message in mailbox.messages] == [RECIPIENT]


async def test_server_without_tls_is_a_temporary_failure_when_there_is_a_password(mailbox):
    mail_sender = SmtpMailSender(AnyUrl(f"smtp://user:secret@127.0.0.1:{mailbox.port}"), SENDER)

    assert not (await capture_delivery_error(mail_sender)).is_permanent
