from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from pathloom.domain.ledger.models import LedgerEntry, LedgerEntryType


async def get_balance(db_session: AsyncSession, institution_id: UUID) -> int:
    last_entry = await _find_last_entry(db_session, institution_id)
    return last_entry.balance_after if last_entry else 0


async def post_entry(
    db_session: AsyncSession,
    institution_id: UUID,
    entry_type: LedgerEntryType,
    amount_minor: int,
    *,
    payment_id: UUID | None = None,
    withdrawal_id: UUID | None = None,
    current_time: datetime,
) -> None:
    """Append an entry. The caller holds `lock_institution`, which orders the entries."""
    last_entry = await _find_last_entry(db_session, institution_id)
    db_session.add(
        LedgerEntry(
            institution_id=institution_id,
            sequence_number=last_entry.sequence_number + 1 if last_entry else 1,
            type=entry_type,
            amount=amount_minor,
            balance_after=(last_entry.balance_after if last_entry else 0) + amount_minor,
            payment_id=payment_id,
            withdrawal_id=withdrawal_id,
            created_at=current_time,
        )
    )
    await db_session.flush()


async def _find_last_entry(db_session: AsyncSession, institution_id: UUID) -> LedgerEntry | None:
    return await db_session.scalar(
        select(LedgerEntry)
        .where(LedgerEntry.institution_id == institution_id)
        .order_by(LedgerEntry.sequence_number.desc())
        .limit(1)
    )
