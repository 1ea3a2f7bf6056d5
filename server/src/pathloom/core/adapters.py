from dataclasses import dataclass

from sqlalchemy.ext.asyncio import AsyncEngine

from pathloom.core.clock import Clock
from pathloom.core.events import EventPublisher
from pathloom.core.mail import MailSender
from pathloom.core.payment_verification import PaymentVerifier


@dataclass(frozen=True)
class Adapters:
    """Everything outside the process. An entry point constructs these and hands them in."""

    engine: AsyncEngine
    clock: Clock
    event_publisher: EventPublisher
    mail_sender: MailSender
    payment_verifier: PaymentVerifier
