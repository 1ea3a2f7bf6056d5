from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from pathloom.core.bulk_insert import build_bulk_insert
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
    postings_by_institution: dict[UUID, list[Posting]] = defaultdict(list)
    for posting in postings:
        postings_by_institution[posting.institution_id].append(posting)
    for institution_id, own_postings in postings_by_institution.items():
        rows = _build_entry_rows(await _find_last_entry(db_session, institution_id), own_postings)
        await db_session.execute(build_bulk_insert(LedgerEntry, rows, created_at=current_time))


def _build_entry_rows(
    last_entry: LedgerEntry | None, postings: Sequence[Posting]
) -> list[dict[str, object]]:
    first_number = last_entry.sequence_number + 1 if last_entry else 1
    balance = last_entry.balance_after if last_entry else 0
    rows = []
    for sequence_number, posting in enumerate(postings, start=first_number):
        balance += posting.amount
        rows.append(vars(posting) | {"sequence_number": sequence_number, "balance_after": balance})
    return rows


async def _find_last_entry(db_session: AsyncSession, institution_id: UUID) -> LedgerEntry | None:
    return await db_session.scalar(
        select(LedgerEntry)
        .where(LedgerEntry.institution_id == institution_id)
        .order_by(LedgerEntry.sequence_number.desc())
        .limit(1)
    )
