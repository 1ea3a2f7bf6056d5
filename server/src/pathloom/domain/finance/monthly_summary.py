"""The operator's reconciliation.

Cash and income come from payments and withdrawals, and what institutions are owed comes from the
ledger. No figure is derived from the others, so a fault in either shows as a difference.
"""

from collections import Counter, defaultdict
from datetime import date, datetime

from sqlalchemy import (
    Date,
    SQLColumnExpression,
    Subquery,
    cast,
    func,
    literal,
    select,
    union_all,
)
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from pathloom.core.money import Currency
from pathloom.core.pagination import AnySelect
from pathloom.core.query_plans import force_custom_plans
from pathloom.domain.finance.schemas import MonthlySummary
from pathloom.domain.institutions.models import Institution
from pathloom.domain.ledger.models import LedgerEntry
from pathloom.domain.payments.models import IncomingTransfer, Payment, TransferStatus
from pathloom.domain.withdrawals.models import Withdrawal, WithdrawalStatus


async def summarize_month_across_tenants(
    db_session: AsyncSession, month_start: date
) -> list[MonthlySummary]:
    """Summarize each currency in one statement, so that all figures share one snapshot."""
    movements = _select_movements().c
    await force_custom_plans(db_session)
    rows = await db_session.execute(
        select(
            movements.currency,
            movements.kind,
            func.sum(movements.amount).filter(movements.month == month_start),
            func.sum(movements.amount),
        )
        .where(movements.month <= month_start)
        .group_by(movements.currency, movements.kind)
    )
    monthly: dict[str, Counter[str]] = defaultdict(Counter)
    cumulative: dict[str, Counter[str]] = defaultdict(Counter)
    for currency, kind, monthly_amount, cumulative_amount in rows:
        monthly[currency][kind] = int(monthly_amount or 0)
        cumulative[currency][kind] = int(cumulative_amount)
    return [_build_summary(code, monthly[code], cumulative[code]) for code in sorted(cumulative)]


def _build_summary(
    currency: str, monthly: Counter[str], cumulative: Counter[str]
) -> MonthlySummary:
    wholesale_income = monthly["wholesale"] - monthly["refunded_wholesale"]
    fee_income = monthly["fee"] - monthly["refunded_fee"]
    platform_income = wholesale_income + fee_income
    paid_out = monthly["refunded"] + monthly["withdrawal_paid"]
    owed_change = _calculate_owed(monthly)
    return MonthlySummary(
        currency=Currency.model_validate(currency),
        received=monthly["received"],
        refunded=monthly["refunded"],
        withdrawn=monthly["withdrawal_paid"],
        paid_out=paid_out,
        wholesale_income=wholesale_income,
        fee_income=fee_income,
        platform_income=platform_income,
        owed_change=owed_change,
        difference=monthly["received"] - paid_out - platform_income - owed_change,
        owed_at_month_end=_calculate_owed(cumulative),
        held_for_return=cumulative["unapplied"] - cumulative["returned"],
    )


def _calculate_owed(totals: Counter[str]) -> int:
    """A pending withdrawal has left the ledger, but is owed until it is paid or rejected."""
    return totals["ledger"] + totals["withdrawal_requested"] - totals["withdrawal_resolved"]


def _select_movements() -> Subquery:
    is_paid = Withdrawal.status == WithdrawalStatus.PAID
    is_returned = IncomingTransfer.status == TransferStatus.RETURNED
    is_unapplied = is_returned | (IncomingTransfer.status == TransferStatus.TO_RETURN)
    transfer_amount = IncomingTransfer.amount
    return union_all(
        _select_kind("received", Payment.amount, Payment.paid_at),
        _select_kind("wholesale", Payment.wholesale_amount, Payment.paid_at),
        _select_kind("fee", Payment.platform_fee, Payment.paid_at),
        _select_kind("refunded", Payment.amount, Payment.refunded_at),
        _select_kind("refunded_wholesale", Payment.wholesale_amount, Payment.refunded_at),
        _select_kind("refunded_fee", Payment.platform_fee, Payment.refunded_at),
        _select_kind("ledger", LedgerEntry.amount, LedgerEntry.created_at),
        _select_kind("withdrawal_requested", Withdrawal.amount, Withdrawal.created_at),
        _select_kind("withdrawal_resolved", Withdrawal.amount, Withdrawal.resolved_at),
        _select_kind("withdrawal_paid", Withdrawal.amount, Withdrawal.resolved_at).where(is_paid),
        _select_kind("unapplied", transfer_amount, IncomingTransfer.created_at).where(is_unapplied),
        _select_kind("returned", transfer_amount, IncomingTransfer.resolved_at).where(is_returned),
    ).subquery()


def _select_kind(
    kind: str, amount: InstrumentedAttribute[int], instant: SQLColumnExpression[datetime | None]
) -> AnySelect:
    """Select `amount` with the month in which `instant` falls in its institution's time zone."""
    model = amount.class_
    # Only a transfer can be in a currency other than its institution's.
    currency = IncomingTransfer.currency if model is IncomingTransfer else Institution.currency
    month = cast(func.date_trunc("month", func.timezone(Institution.time_zone, instant)), Date)
    return (
        select(
            literal(kind).label("kind"),
            currency.label("currency"),
            amount.label("amount"),
            month.label("month"),
        )
        .join_from(model, Institution)
        .where(instant.is_not(None))
    )
