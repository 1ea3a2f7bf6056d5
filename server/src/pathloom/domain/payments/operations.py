"""What the operator does to one payment."""

from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from pathloom.domain.access.principal import UserPrincipal
from pathloom.domain.audit.models import AuditAction
from pathloom.domain.audit.service import record_audit_entry
from pathloom.domain.ledger.models import LedgerEntryType
from pathloom.domain.ledger.service import post_entry
from pathloom.domain.payments.entitlements import revoke_entitlement
from pathloom.domain.payments.errors import PaymentNotRefundableError
from pathloom.domain.payments.models import Payment, PaymentPurpose, PaymentStatus
from pathloom.domain.payments.notices import notify_payment_refunded
from pathloom.domain.payments.queries import lock_payment
from pathloom.domain.payments.schemas import TransferInput, TransferOutcome
from pathloom.domain.payments.transfers import Transfer, record_transfer


async def confirm_payment(
    db_session: AsyncSession,
    operator: UserPrincipal,
    payment_id: UUID,
    request: TransferInput,
    current_time: datetime,
) -> TransferOutcome:
    payment = await lock_payment(db_session, operator, payment_id)
    transfer = Transfer(
        request.external_ref, request.amount or payment.amount, request.currency or payment.currency
    )
    outcome = await record_transfer(db_session, payment, transfer, current_time)
    if outcome is TransferOutcome.CONFIRMED:
        _audit_payment(db_session, operator, AuditAction.PAYMENT_CONFIRMED, payment, current_time)
    return outcome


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
        await post_entry(
            db_session,
            payment.institution_id,
            LedgerEntryType.REFUND,
            -payment.institution_share,
            payment_id=payment.id,
            current_time=current_time,
        )
    _audit_payment(db_session, operator, AuditAction.PAYMENT_REFUNDED, payment, current_time)
    await notify_payment_refunded(db_session, payment, current_time)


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
