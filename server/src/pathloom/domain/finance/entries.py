"""Reading and exporting an institution's ledger."""

import asyncio
from collections.abc import Iterator, Sequence
from datetime import datetime, timedelta
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, case, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from pathloom.core.clock import get_day_start, get_local_date
from pathloom.core.csv_files import write_csv_rows
from pathloom.core.errors import InvalidInputError
from pathloom.core.money import convert_to_major_units
from pathloom.core.pagination import AnyRow, AnySelect, Page, PageRequest, fetch_page
from pathloom.domain.access.principal import Principal
from pathloom.domain.audit.models import AuditAction
from pathloom.domain.audit.service import record_member_action
from pathloom.domain.catalog.models import Assessment
from pathloom.domain.finance.schemas import LedgerEntryView, LedgerPeriod
from pathloom.domain.ledger.models import LedgerEntry, LedgerEntryType
from pathloom.domain.payments.models import Payment
from pathloom.domain.withdrawals.models import Withdrawal

EXPORT_HEADER = (
    "Entry",
    "Time",
    "Type",
    "Assessment",
    "Reference",
    "Currency",
    "Amount",
    "Balance",
    "Retail price",
    "Wholesale cost",
)


def build_period_filter(principal: Principal, period: LedgerPeriod) -> ColumnElement[bool]:
    if period.from_date and period.to_date and period.from_date > period.to_date:
        raise InvalidInputError(f"from_date {period.from_date} is after to_date {period.to_date}")
    condition = LedgerEntry.institution_id == principal.institution_id
    if period.from_date:
        condition &= LedgerEntry.created_at >= get_day_start(period.from_date, principal.time_zone)
    if period.to_date:
        next_date = period.to_date + timedelta(days=1)
        condition &= LedgerEntry.created_at < get_day_start(next_date, principal.time_zone)
    return condition


async def list_entries(
    db_session: AsyncSession, principal: Principal, period: LedgerPeriod, page_request: PageRequest
) -> Page[LedgerEntryView]:
    return await fetch_page(
        db_session,
        _select_entries(principal, period),
        page_request,
        sort_columns=[LedgerEntry.sequence_number],
        is_descending=True,
        build_item=lambda row: _build_entry_view(row, principal),
    )


async def export_entries(
    db_session: AsyncSession, principal: Principal, period: LedgerPeriod, current_time: datetime
) -> str:
    result = await db_session.execute(
        _select_entries(principal, period)
        .with_only_columns(
            LedgerEntry.sequence_number,
            LedgerEntry.created_at,
            LedgerEntry.type,
            Assessment.title,
            func.coalesce(Payment.reference, Withdrawal.transfer_reference),
            LedgerEntry.amount,
            LedgerEntry.balance_after,
            # Only the sale row carries the prices, so that their columns can be summed.
            case((LedgerEntry.type == LedgerEntryType.SALE, Payment.amount)),
            case((LedgerEntry.type == LedgerEntryType.SALE, Payment.wholesale_amount)),
        )
        .order_by(LedgerEntry.sequence_number)
    )
    rows = result.all()
    record_member_action(
        db_session,
        principal,
        AuditAction.LEDGER_EXPORTED,
        current_time,
        details={"row_count": len(rows)},
    )
    return await asyncio.to_thread(write_csv_rows, _generate_csv_rows(rows, principal))


def _select_entries(principal: Principal, period: LedgerPeriod) -> AnySelect:
    return (
        select(LedgerEntry, Payment, Withdrawal, Assessment.title)
        .outerjoin(Payment, Payment.id == LedgerEntry.payment_id)
        .outerjoin(Withdrawal, Withdrawal.id == LedgerEntry.withdrawal_id)
        .outerjoin(Assessment, Assessment.id == Payment.assessment_id)
        .where(build_period_filter(principal, period))
    )


def _build_entry_view(row: AnyRow, principal: Principal) -> LedgerEntryView:
    entry: LedgerEntry = row.LedgerEntry
    return LedgerEntryView(
        id=entry.id,
        sequence_number=entry.sequence_number,
        type=entry.type,
        amount=entry.amount,
        balance_after=entry.balance_after,
        created_at=entry.created_at,
        local_date=get_local_date(entry.created_at, principal.time_zone),
        assessment_title=row.title,
        payment=row.Payment,
        withdrawal=row.Withdrawal,
    )


def _generate_csv_rows(rows: Sequence[AnyRow], principal: Principal) -> Iterator[Sequence[object]]:
    yield EXPORT_HEADER
    for sequence_number, created_at, entry_type, title, reference, *amounts in rows:
        yield [
            sequence_number,
            created_at.astimezone(ZoneInfo(principal.time_zone)).isoformat(timespec="seconds"),
            entry_type,
            title,
            reference,
            principal.currency,
            *(
                None if amount is None else convert_to_major_units(amount, principal.currency)
                for amount in amounts
            ),
        ]
