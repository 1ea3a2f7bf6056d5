from email.message import EmailMessage
from urllib.parse import unquote

import aiosmtplib
from pydantic import AnyUrl

from pathloom.core.mail import MailDeliveryError

SMTP_TIMEOUT_SECONDS = 20
AUTHENTICATION_REQUIRED_CODE = 530


class SmtpMailSender:
    """Sends over one reused connection. `smtps://` is implicit TLS, `smtp://` is STARTTLS."""

    def __init__(self, smtp_url: AnyUrl, sender_address: str) -> None:
        self.sender_address = sender_address
        uses_implicit_tls = smtp_url.scheme == "smtps"
        self._client = aiosmtplib.SMTP(
            hostname=smtp_url.host,
            port=smtp_url.port,
            username=smtp_url.username and unquote(smtp_url.username),
            password=smtp_url.password and unquote(smtp_url.password),
            use_tls=uses_implicit_tls,
            # A password never travels unencrypted. Without one, STARTTLS is used if offered.
            start_tls=True if smtp_url.password and not uses_implicit_tls else None,
            timeout=SMTP_TIMEOUT_SECONDS,
        )

    async def send_mail(self, message: EmailMessage) -> None:
        # The server's reply stays out of the reason, because it repeats the recipient's address.
        try:
            if not self._client.is_connected:
                await self._client.connect()
            await self._client.send_message(message)
        except aiosmtplib.SMTPRecipientsRefused as error:
            reply_code = error.recipients[0].code
            # A demand for authentication is a fault of SMTP_URL, not of the address.
            is_permanent = reply_code >= 500 and reply_code != AUTHENTICATION_REQUIRED_CODE
            raise MailDeliveryError(
                f"recipient refused with SMTP code {reply_code}", is_permanent=is_permanent
            ) from error
        except (aiosmtplib.SMTPException, OSError) as error:
            self.close_connection()
            raise MailDeliveryError(type(error).__name__, is_permanent=False) from error

    def close_connection(self) -> None:
        self._client.close()
