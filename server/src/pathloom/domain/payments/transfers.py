"""Records incoming money. The caller holds `lock_institution` for each payment's institution."""

from collections.abc import Sequence
from datetime import datetime

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from pathloom.core.bulk_insert import build_bulk_insert
from pathloom.core.queries import match_any
from pathloom.domain.access.errors import InstitutionSuspendedError
from pathloom.domain.attempts.models import Attempt
from pathloom.domain.payments.errors import (
    TransactionAlreadyUsedError,
    TransactionAmountConflictError,
)
from pathloom.domain.payments.matching import Transfer, TransferMatch, match_transfers
from pathloom.domain.payments.models import IncomingTransfer, ReturnReason, TransferStatus
from pathloom.domain.payments.notices import WRONG_AMOUNT_NOTICE, notify_payers
from pathloom.domain.payments.schemas import TransferOutcome, TransferRefusal
from pathloom.domain.payments.settlement import settle_payments


async def record_transfer(
    db_session: AsyncSession, transfer: Transfer, current_time: datetime
) -> TransferOutcome:
    """Record one transfer, and raise if it is refused."""
    [match] = await record_transfers(db_session, [transfer], current_time)
    if match.outcome is TransferRefusal.INSTITUTION_SUSPENDED:
        institution_id = transfer.payment.institution_id
        raise InstitutionSuspendedError(f"institution {institution_id} is suspended")
    if match.outcome is TransferRefusal.TRANSACTION_REUSED:
        raise TransactionAlreadyUsedError("external_ref is already recorded for another payment")
    if match.outcome is TransferRefusal.AMOUNT_CONFLICT:
        raise TransactionAmountConflictError(
            "external_ref is already recorded with another amount or currency"
        )
    return match.outcome


async def record_transfers(
    db_session: AsyncSession, transfers: Sequence[Transfer], current_time: datetime
) -> list[TransferMatch]:
    """Fund each payment with its transfer, or list the money for return. A repeat posts nothing."""
    await _lock_attempts(db_session, transfers)
    matches = await match_transfers(db_session, transfers, current_time)
    await _insert_records(db_session, matches, current_time)
    funded_payments, mismatched_payments = [], []
    for match in matches:
        transfer = match.transfer
        if match.manual_record:
            match.manual_record.statement_key = transfer.transaction_key
        elif match.outcome is TransferOutcome.CONFIRMED:
            transfer.payment.external_ref = transfer.external_ref
            funded_payments.append(transfer.payment)
        elif match.return_reason is ReturnReason.WRONG_AMOUNT:
            mismatched_payments.append(transfer.payment)
    await settle_payments(db_session, funded_payments, current_time)
    # A later transfer of the same statement may have funded a mismatched payment.
    due_payments = [payment for payment in mismatched_payments if payment.paid_at is None]
    await notify_payers(db_session, due_payments, WRONG_AMOUNT_NOTICE, current_time)
    return matches


async def _lock_attempts(db_session: AsyncSession, transfers: Sequence[Transfer]) -> None:
    """Keep the attempts from being cancelled between matching and settlement."""
    attempt_ids = filter(None, (transfer.payment.attempt_id for transfer in transfers))
    await db_session.execute(
        select(Attempt.id).where(match_any(Attempt.id, attempt_ids)).with_for_update(key_share=True)
    )


async def _insert_records(
    db_session: AsyncSession, matches: Sequence[TransferMatch], current_time: datetime
) -> None:
    rows = [
        _build_record_values(match)
        # Sorted, so that concurrent imports take the unique keys in one order and cannot deadlock.
        for match in sorted(matches, key=lambda match: match.transfer.transaction_key)
        if match.outcome in (TransferOutcome.CONFIRMED, TransferOutcome.TO_RETURN)
    ]
    if not rows:
        return
    inserted_ids = await db_session.scalars(
        build_bulk_insert(IncomingTransfer, rows, created_at=current_time)
        .on_conflict_do_nothing()
        .returning(IncomingTransfer.id)
    )
    if len(inserted_ids.all()) < len(rows):
        raise TransactionAlreadyUsedError("a concurrent request recorded the same external_ref")


def _build_record_values(match: TransferMatch) -> dict[str, object]:
    transfer = match.transfer
    return {
        "institution_id": transfer.payment.institution_id,
        "payment_id": transfer.payment.id,
        "transaction_key": transfer.transaction_key,
        "statement_key": transfer.transaction_key if transfer.is_from_statement else None,
        "amount": transfer.amount,
        "currency": transfer.currency,
        "status": TransferStatus.TO_RETURN if match.return_reason else TransferStatus.APPLIED,
        "return_reason": match.return_reason,
    }
