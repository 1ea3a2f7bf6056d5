"""Money that arrives. Every function here needs `lock_institution` to be held."""

from dataclasses import dataclass
from datetime import datetime

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from pathloom.domain.access.errors import InstitutionSuspendedError
from pathloom.domain.access.roles import InstitutionStatus
from pathloom.domain.attempts.models import Attempt
from pathloom.domain.institutions.models import Institution
from pathloom.domain.payments.errors import TransactionAlreadyUsedError
from pathloom.domain.payments.models import (
    IncomingTransfer,
    Payment,
    ReturnReason,
    TransferStatus,
)
from pathloom.domain.payments.notices import notify_wrong_amount
from pathloom.domain.payments.queries import build_payable_filter
from pathloom.domain.payments.schemas import TransferOutcome
from pathloom.domain.payments.settlement import settle_payment


@dataclass(frozen=True)
class Transfer:
    external_ref: str
    amount: int
    currency: str


def build_transaction_key(external_ref: str) -> str:
    return "".join(external_ref.upper().split())


def find_return_reason(
    transfer: Transfer, payment: Payment, *, is_paid: bool, is_payable: bool
) -> ReturnReason | None:
    """Return None if `transfer` can fund `payment`."""
    if is_paid:
        return ReturnReason.PAID_TWICE
    if not is_payable:
        return ReturnReason.NOT_PAYABLE
    if (transfer.amount, transfer.currency) != (payment.amount, payment.currency):
        return ReturnReason.WRONG_AMOUNT
    return None


async def record_transfer(
    db_session: AsyncSession, payment: Payment, transfer: Transfer, current_time: datetime
) -> TransferOutcome:
    """Fund `payment` with `transfer`, or list the money for return. A repeat changes nothing."""
    is_payable = await _lock_and_check_payable(db_session, payment, current_time)
    return_reason = find_return_reason(
        transfer, payment, is_paid=payment.paid_at is not None, is_payable=is_payable
    )
    if not await _insert_transfer(db_session, payment, transfer, return_reason, current_time):
        return TransferOutcome.ALREADY_RECORDED
    if return_reason is ReturnReason.WRONG_AMOUNT:
        await notify_wrong_amount(db_session, payment, current_time)
    if return_reason:
        return TransferOutcome.TO_RETURN
    payment.external_ref = transfer.external_ref
    await settle_payment(db_session, payment, current_time)
    return TransferOutcome.CONFIRMED


async def _lock_and_check_payable(
    db_session: AsyncSession, payment: Payment, current_time: datetime
) -> bool:
    """Lock the attempt first, so that it cannot be cancelled between this check and settlement."""
    await db_session.execute(
        select(Attempt.id).where(Attempt.id == payment.attempt_id).with_for_update()
    )
    result = await db_session.execute(
        select(build_payable_filter(current_time), Institution.status)
        .join_from(Payment, Institution)
        .where(Payment.id == payment.id)
    )
    is_payable, institution_status = result.one()
    if institution_status is InstitutionStatus.SUSPENDED:
        raise InstitutionSuspendedError(f"institution {payment.institution_id} is suspended")
    return is_payable


async def _insert_transfer(
    db_session: AsyncSession,
    payment: Payment,
    transfer: Transfer,
    return_reason: ReturnReason | None,
    current_time: datetime,
) -> bool:
    """Return False if `transfer` is already recorded for `payment`."""
    transaction_key = build_transaction_key(transfer.external_ref)
    inserted_id = await db_session.scalar(
        insert(IncomingTransfer)
        .values(
            institution_id=payment.institution_id,
            payment_id=payment.id,
            transaction_key=transaction_key,
            amount=transfer.amount,
            currency=transfer.currency,
            status=TransferStatus.TO_RETURN if return_reason else TransferStatus.APPLIED,
            return_reason=return_reason,
            created_at=current_time,
        )
        .on_conflict_do_nothing(index_elements=[IncomingTransfer.transaction_key])
        .returning(IncomingTransfer.id)
    )
    if inserted_id:
        return True
    recorded_payment_id = await db_session.scalar(
        select(IncomingTransfer.payment_id).where(
            IncomingTransfer.transaction_key == transaction_key
        )
    )
    if recorded_payment_id != payment.id:
        raise TransactionAlreadyUsedError(
            f"external_ref is already recorded for payment {recorded_payment_id}"
        )
    return False
