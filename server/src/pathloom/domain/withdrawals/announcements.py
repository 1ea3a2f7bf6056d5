from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from pathloom.core.money import format_amount
from pathloom.domain.audit.models import AuditAction
from pathloom.domain.audit.service import record_audit_entry
from pathloom.domain.notifications.models import NotificationKind
from pathloom.domain.notifications.service import (
    NotificationContent,
    notify_admins,
    notify_operators,
)
from pathloom.domain.withdrawals.models import PayoutMethod, Withdrawal, WithdrawalStatus

AUDIT_ACTIONS = {
    WithdrawalStatus.REQUESTED: AuditAction.WITHDRAWAL_REQUESTED,
    WithdrawalStatus.APPROVED: AuditAction.WITHDRAWAL_APPROVED,
    WithdrawalStatus.PAID: AuditAction.WITHDRAWAL_PAID,
    WithdrawalStatus.REJECTED: AuditAction.WITHDRAWAL_REJECTED,
}
DESTINATION_NAMES = {
    PayoutMethod.MOBILE_MONEY: "mobile money number",
    PayoutMethod.BANK_TRANSFER: "bank account",
    PayoutMethod.CARD: "card",
}
OPERATOR_NOTICE = NotificationContent(
    kind=NotificationKind.PAYOUT,
    title="A payout is waiting",
    body="An institution has requested a withdrawal. Approve or reject it in the payout queue.",
    link_path="payouts",
)


async def announce_status(
    db_session: AsyncSession, withdrawal: Withdrawal, actor_user_id: UUID, current_time: datetime
) -> None:
    """Audit the status that `withdrawal` has just reached, and notify those it concerns."""
    record_audit_entry(
        db_session,
        AUDIT_ACTIONS[withdrawal.status],
        institution_id=withdrawal.institution_id,
        actor_user_id=actor_user_id,
        subject_id=withdrawal.id,
        details={"amount": withdrawal.amount, "currency": withdrawal.currency},
        current_time=current_time,
    )
    content = NotificationContent(
        kind=NotificationKind.PAYOUT,
        title=f"Withdrawal {withdrawal.status}",
        body=_describe_status(withdrawal),
        link_path="withdrawals",
    )
    await notify_admins(db_session, withdrawal.institution_id, content, current_time)
    if withdrawal.status is WithdrawalStatus.REQUESTED:
        await notify_operators(db_session, OPERATOR_NOTICE, current_time)


def _describe_status(withdrawal: Withdrawal) -> str:
    next_steps = {
        WithdrawalStatus.REQUESTED: "If you do not recognize it, contact support at once.",
        WithdrawalStatus.APPROVED: "We will tell you when the money is sent.",
        WithdrawalStatus.PAID: f"The transfer reference is {withdrawal.transfer_reference}.",
        WithdrawalStatus.REJECTED: f"It is back in your balance. Reason: {withdrawal.reason}",
    }
    return (
        f"A withdrawal of {format_amount(withdrawal.amount, withdrawal.currency)} to the "
        f"{DESTINATION_NAMES[withdrawal.method]} ending in {withdrawal.destination_last_four} "
        f"was {withdrawal.status}. {next_steps[withdrawal.status]}"
    )
