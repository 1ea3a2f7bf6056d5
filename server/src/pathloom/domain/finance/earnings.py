from datetime import date, datetime, timedelta

from sqlalchemy import ColumnElement, Date, cast, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from pathloom.core.clock import get_local_date
from pathloom.core.money import Currency
from pathloom.core.query_plans import force_custom_plans
from pathloom.domain.access.principal import Principal
from pathloom.domain.catalog.models import Assessment
from pathloom.domain.finance.entries import build_period_filter
from pathloom.domain.finance.schemas import (
    AssessmentEarnings,
    Earnings,
    EarningsInterval,
    EarningsPoint,
    FinanceSummary,
    LedgerPeriod,
)
from pathloom.domain.ledger.models import LedgerEntry, LedgerEntryType
from pathloom.domain.ledger.service import get_balance
from pathloom.domain.payments.models import Payment, PaymentPurpose
from pathloom.domain.payments.queries import select_payable
from pathloom.domain.withdrawals.schemas import WithdrawalView
from pathloom.domain.withdrawals.service import find_pending_withdrawal, get_minimum_withdrawal

MAX_DAILY_POINT_COUNT = 31


async def get_finance_summary(
    db_session: AsyncSession, principal: Principal, current_time: datetime
) -> FinanceSummary:
    await force_custom_plans(db_session)
    local_date = get_local_date(current_time, principal.time_zone)
    this_month = LedgerPeriod(from_date=local_date.replace(day=1))
    earned_this_month = await db_session.scalar(
        select(func.sum(LedgerEntry.amount)).where(_build_earnings_filter(principal, this_month))
    )
    pending_payment_amount = await db_session.scalar(
        select_payable(func.sum(Payment.amount), current_time).where(
            Payment.institution_id == principal.institution_id,
            Payment.purpose == PaymentPurpose.ATTEMPT,
        )
    )
    withdrawal = await find_pending_withdrawal(db_session, principal.institution_id)
    return FinanceSummary(
        currency=Currency.model_validate(principal.currency),
        local_date=local_date,
        balance=await get_balance(db_session, principal.institution_id),
        earned_this_month=earned_this_month or 0,
        pending_payment_amount=pending_payment_amount or 0,
        minimum_withdrawal=get_minimum_withdrawal(principal.currency),
        pending_withdrawal=WithdrawalView.model_validate(withdrawal) if withdrawal else None,
    )


async def get_earnings(
    db_session: AsyncSession, principal: Principal, period: LedgerPeriod, current_time: datetime
) -> Earnings:
    await force_custom_plans(db_session)
    is_earning = _build_earnings_filter(principal, period)
    entry_date = cast(func.timezone(principal.time_zone, LedgerEntry.created_at), Date)
    rows = await db_session.execute(
        select(entry_date, func.sum(LedgerEntry.amount)).where(is_earning).group_by(entry_date)
    )
    daily_amounts = {local_date: int(amount) for local_date, amount in rows}
    to_date = period.to_date or get_local_date(current_time, principal.time_zone)
    from_date = period.from_date or min(daily_amounts, default=to_date)
    dates = [from_date + timedelta(days=index) for index in range((to_date - from_date).days + 1)]
    interval: EarningsInterval = "day" if len(dates) <= MAX_DAILY_POINT_COUNT else "month"
    return Earnings(
        total=sum(daily_amounts.values()),
        interval=interval,
        points=_build_points(dates, daily_amounts, interval),
        assessments=await _sum_by_assessment(db_session, is_earning),
    )


def _build_earnings_filter(principal: Principal, period: LedgerPeriod) -> ColumnElement[bool]:
    return build_period_filter(principal, period) & (LedgerEntry.type != LedgerEntryType.WITHDRAWAL)


def _build_points(
    dates: list[date], daily_amounts: dict[date, int], interval: EarningsInterval
) -> list[EarningsPoint]:
    amounts: dict[date, int] = {}
    for local_date in dates:
        start_date = local_date if interval == "day" else local_date.replace(day=1)
        amounts[start_date] = amounts.get(start_date, 0) + daily_amounts.get(local_date, 0)
    return [EarningsPoint(start_date=start, amount=amount) for start, amount in amounts.items()]


async def _sum_by_assessment(
    db_session: AsyncSession, is_earning: ColumnElement[bool]
) -> list[AssessmentEarnings]:
    amount = func.sum(LedgerEntry.amount).label("amount")
    rows = await db_session.execute(
        select(
            Assessment.id.label("assessment_id"),
            Assessment.title,
            Assessment.category,
            func.count().filter(LedgerEntry.type == LedgerEntryType.SALE).label("sale_count"),
            amount,
        )
        .join_from(LedgerEntry, Payment, Payment.id == LedgerEntry.payment_id)
        .join(Assessment, Assessment.id == Payment.assessment_id)
        .where(is_earning)
        .group_by(Assessment.id)
        .order_by(amount.desc(), Assessment.title)
    )
    return [AssessmentEarnings.model_validate(row) for row in rows]
