"""What the payer and the selling institution are told."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from pathloom.core.bulk_insert import build_bulk_insert
from pathloom.core.events import MemberEvent, queue_event
from pathloom.core.money import format_amount
from pathloom.core.queries import match_any
from pathloom.domain.catalog.models import Assessment
from pathloom.domain.memberships.models import CURRENT_STATUSES, Membership
from pathloom.domain.notifications.models import Notification, NotificationKind
from pathloom.domain.notifications.service import NotificationContent, build_notification_values
from pathloom.domain.payments.models import Payment


@dataclass(frozen=True)
class PayerNotice:
    title: str
    outcome_text: str

    def build_content(self, payment: Payment, assessment_title: str) -> NotificationContent:
        amount = format_amount(payment.amount, payment.currency)
        return NotificationContent(
            kind=NotificationKind.PAYMENT,
            title=self.title,
            body=(
                f"Your payment of {amount} for {assessment_title} {self.outcome_text}. "
                f"Its reference is {payment.reference}."
            ),
            link_path=f"payments/{payment.id}",
        )


RECEIVED_NOTICE = PayerNotice("Payment received", "has arrived")
REFUNDED_NOTICE = PayerNotice("Payment refunded", "was refunded")
WRONG_AMOUNT_NOTICE = PayerNotice(
    "The amount did not match",
    "is still due. A different amount arrived, and it will be returned to you",
)


def build_reversal_notice(payment: Payment) -> NotificationContent:
    amount = format_amount(payment.amount, payment.currency)
    return NotificationContent(
        kind=NotificationKind.PAYMENT,
        title="A sale was refunded",
        body=f"A sale of {amount} was refunded, and your balance no longer includes it.",
        link_path=f"payments/{payment.id}",
    )


async def notify_payers(
    db_session: AsyncSession,
    payments: Sequence[Payment],
    notice: PayerNotice,
    current_time: datetime,
) -> None:
    """Notify the payer of each of `payments`, unless they are deactivated or anonymized."""
    result = await db_session.execute(
        select(Payment, Membership.id, Assessment.title)
        .join(Membership, Membership.id == Payment.payer_id)
        .join(Assessment, Assessment.id == Payment.assessment_id)
        .where(
            match_any(Payment.id, (payment.id for payment in payments)),
            Membership.status.in_(CURRENT_STATUSES),
        )
    )
    rows = result.all()
    if not rows:
        return
    notification_rows = [
        build_notification_values(notice.build_content(payment, title), current_time)
        | {"institution_id": payment.institution_id, "membership_id": payer_id}
        for payment, payer_id, title in rows
    ]
    await db_session.execute(build_bulk_insert(Notification, notification_rows))
    payer_ids = tuple(payer_id for _, payer_id, _ in rows)
    queue_event(db_session, MemberEvent("notification.created", payer_ids))
    queue_event(db_session, MemberEvent("payment.updated", payer_ids))
