import email.policy
import re
from email.message import EmailMessage

from aiosmtpd.controller import Controller
from aiosmtpd.handlers import Message

from dev.fakes.mail_sender import get_mail_text
from dev.stack.processes import find_free_port, wait_until


class LoopbackMailbox(Message):
    """An SMTP server on a loopback port that keeps what it accepts."""

    def __init__(self) -> None:
        super().__init__()
        self.port = find_free_port()
        self.messages: list[EmailMessage] = []
        self.recipients: list[str] = []

    def start(self) -> None:
        self._controller = Controller(
            self, hostname="127.0.0.1", port=self.port, server_hostname="localhost"
        )
        self._controller.start()

    def stop(self) -> None:
        self._controller.stop()

    def handle_message(self, message: email.message.Message) -> None:
        self.recipients.append(str(message["X-RcptTo"]))
        self.messages.append(
            email.message_from_bytes(message.as_bytes(), policy=email.policy.default)
        )

    async def wait_for_match(self, recipient: str, pattern: str) -> str:
        """Return the latest match of `pattern` in a mail to `recipient`, once there is one."""

        async def find_matches() -> list[str]:
            texts = [get_mail_text(mail) for mail in self.messages if mail["X-RcptTo"] == recipient]
            return re.findall(pattern, "\n".join(texts))

        await wait_until(find_matches)
        return (await find_matches())[-1]

    async def wait_for_code(self, recipient: str) -> str:
        return await self.wait_for_match(recipient, r"Your code: (\S+)")
