from email.message import EmailMessage
from typing import Protocol


class MailDeliveryError(Exception):
    """The mail server did not accept a message. `is_permanent` means that a retry cannot help."""

    def __init__(self, reason: str, *, is_permanent: bool) -> None:
        super().__init__(reason)
        self.is_permanent = is_permanent


class MailSender(Protocol):
    sender_address: str

    async def send_mail(self, message: EmailMessage) -> None:
        """Return once the mail server has accepted `message`, or raise MailDeliveryError."""
