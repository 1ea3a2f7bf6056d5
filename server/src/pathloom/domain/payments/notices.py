"""What the payer is told."""

from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from pathloom.core.events import MemberEvent, queue_event
from pathloom.core.money import format_amount
from pathloom.domain.catalog.models import Assessment
from pathloom.domain.notifications.models import NotificationKind
from pathloom.domain.notifications.service import NotificationContent, notify_members
from pathloom.domain.payments.models import Payment


async def notify_payment_received(
    db_session: AsyncSession, payment: Payment, current_time: datetime
) -> None:
    await _notify_payer(db_session, payment, "Payment received", "has arrived", current_time)


async def notify_payment_refunded(
    db_session: AsyncSession, payment: Payment, current_time: datetime
) -> None:
    await _notify_payer(db_session, payment, "Payment refunded", "was refunded", current_time)


async def notify_wrong_amount(
    db_session: AsyncSession, payment: Payment, current_time: datetime
) -> None:
    outcome = "is still due. A different amount arrived, and it will be returned to you"
    await _notify_payer(db_session, payment, "The amount did not match", outcome, current_time)


async def _notify_payer(
    db_session: AsyncSession, payment: Payment, title: str, outcome: str, current_time: datetime
) -> None:
    if payment.payer_id is None:
        return
    assessment = await db_session.get_one(Assessment, payment.assessment_id)
    amount = format_amount(payment.amount, payment.currency)
    content = NotificationContent(
        kind=NotificationKind.PAYMENT,
        title=title,
        body=(
            f"Your payment of {amount} for {assessment.title} {outcome}. "
            f"Its reference is {payment.reference}."
        ),
        link_path=f"payments/{payment.id}",
    )
    await notify_members(db_session, [payment.payer_id], content, current_time)
    queue_event(db_session, MemberEvent("payment.updated", (payment.payer_id,)))
