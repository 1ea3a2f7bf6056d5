"""What the operator does to payments."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from pathloom.domain.access.principal import UserPrincipal
from pathloom.domain.audit.models import AuditAction
from pathloom.domain.audit.service import record_audit_entry
from pathloom.domain.ledger.models import LedgerEntryType
from pathloom.domain.ledger.service import Posting, post_entries
from pathloom.domain.notifications.service import notify_admins
from pathloom.domain.payments.entitlements import revoke_entitlement
from pathloom.domain.payments.errors import PaymentNotRefundableError
from pathloom.domain.payments.matching import Transfer, TransferMatch
from pathloom.domain.payments.models import Payment, PaymentPurpose, PaymentStatus
from pathloom.domain.payments.notices import REFUNDED_NOTICE, build_reversal_notice, notify_payers
from pathloom.domain.payments.queries import lock_payment
from pathloom.domain.payments.schemas import TransferInput, TransferOutcome
from pathloom.domain.payments.transfers import record_transfer, record_transfers


async def confirm_payment(
    db_session: AsyncSession,
    operator: UserPrincipal,
    payment_id: UUID,
    request: TransferInput,
    current_time: datetime,
) -> TransferOutcome:
    payment = await lock_payment(db_session, operator, payment_id)
    transfer = Transfer(
        payment,
        request.external_ref,
        request.amount or payment.amount,
        request.currency or payment.currency,
    )
    outcome = await record_transfer(db_session, transfer, current_time)
    if outcome is TransferOutcome.CONFIRMED:
        _audit_payment(db_session, operator, AuditAction.PAYMENT_CONFIRMED, payment, current_time)
    return outcome


async def confirm_payments(
    db_session: AsyncSession,
    operator: UserPrincipal,
    transfers: Sequence[Transfer],
    current_time: datetime,
) -> list[TransferMatch]:
    """Record `transfers`. The caller holds `lock_institution` for each payment's institution."""
    matches = await record_transfers(db_session, transfers, current_time)
    for match in matches:
        if match.outcome is TransferOutcome.CONFIRMED:
            _audit_payment(
                db_session,
                operator,
                AuditAction.PAYMENT_CONFIRMED,
                match.transfer.payment,
                current_time,
            )
    return matches


async def refund_payment(
    db_session: AsyncSession, operator: UserPrincipal, payment_id: UUID, current_time: datetime
) -> None:
    payment = await lock_payment(db_session, operator, payment_id)
    if payment.status is not PaymentStatus.SUCCEEDED:
        raise PaymentNotRefundableError(f"payment {payment_id} has status {payment.status}")
    await revoke_entitlement(db_session, payment)
    payment.status = PaymentStatus.REFUNDED
    payment.refunded_at = current_time
    if payment.purpose is PaymentPurpose.ATTEMPT:
        reversal = Posting(
            payment.institution_id,
            LedgerEntryType.REFUND,
            -payment.institution_share,
            payment_id=payment.id,
        )
        await post_entries(db_session, [reversal], current_time)
        await notify_admins(
            db_session, payment.institution_id, build_reversal_notice(payment), current_time
        )
    _audit_payment(db_session, operator, AuditAction.PAYMENT_REFUNDED, payment, current_time)
    await notify_payers(db_session, [payment], REFUNDED_NOTICE, current_time)


def _audit_payment(
    db_session: AsyncSession,
    operator: UserPrincipal,
    action: AuditAction,
    payment: Payment,
    current_time: datetime,
) -> None:
    record_audit_entry(
        db_session,
        action,
        institution_id=payment.institution_id,
        actor_user_id=operator.user_id,
        subject_id=payment.id,
        details={"amount": payment.amount, "currency": payment.currency},
        current_time=current_time,
    )
