from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from pathloom.domain.ledger.models import LedgerEntry, LedgerEntryType


@dataclass(frozen=True)
class Posting:
    """A ledger entry before it has a sequence number and a balance."""

    institution_id: UUID
    type: LedgerEntryType
    amount: int
    payment_id: UUID | None = None
    withdrawal_id: UUID | None = None


async def get_balance(db_session: AsyncSession, institution_id: UUID) -> int:
    last_entry = await _find_last_entry(db_session, institution_id)
    return last_entry.balance_after if last_entry else 0


async def post_entries(
    db_session: AsyncSession, postings: Sequence[Posting], current_time: datetime
) -> None:
    """Append `postings` in order. The caller holds `lock_institution` for each institution."""
    last_entries = {
        institution_id: await _find_last_entry(db_session, institution_id)
        for institution_id in {posting.institution_id for posting in postings}
    }
    for posting in postings:
        last_entry = last_entries[posting.institution_id]
        entry = LedgerEntry(
            **vars(posting),
            sequence_number=last_entry.sequence_number + 1 if last_entry else 1,
            balance_after=(last_entry.balance_after if last_entry else 0) + posting.amount,
            created_at=current_time,
        )
        db_session.add(entry)
        last_entries[posting.institution_id] = entry
    await db_session.flush()


async def _find_last_entry(db_session: AsyncSession, institution_id: UUID) -> LedgerEntry | None:
    return await db_session.scalar(
        select(LedgerEntry)
        .where(LedgerEntry.institution_id == institution_id)
        .order_by(LedgerEntry.sequence_number.desc())
        .limit(1)
    )
