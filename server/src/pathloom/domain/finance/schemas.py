from datetime import date, datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from pathloom.core.money import Currency
from pathloom.core.schemas import Schema
from pathloom.domain.ledger.models import LedgerEntryType
from pathloom.domain.withdrawals.schemas import WithdrawalView

LedgerDate = Annotated[date, Field(ge=date(2000, 1, 1), lt=date(2200, 1, 1))]
EarningsInterval = Literal["day", "month"]


class LedgerPeriod(Schema):
    """Days in the institution's time zone, both included."""

    from_date: LedgerDate | None = None
    to_date: LedgerDate | None = None


class FinanceSummary(Schema):
    currency: Currency
    local_date: date
    balance: int
    earned_this_month: int
    pending_payment_amount: int
    """What candidates have started to pay, before the split."""
    minimum_withdrawal: int
    pending_withdrawal: WithdrawalView | None


class EarningsPoint(Schema):
    start_date: date
    amount: int


class AssessmentEarnings(Schema):
    assessment_id: UUID
    title: str
    category: str
    sale_count: int
    amount: int


class Earnings(Schema):
    """Sales less fees and refunds."""

    total: int
    interval: EarningsInterval
    points: list[EarningsPoint]
    assessments: list[AssessmentEarnings]


class LedgerPayment(Schema):
    id: UUID
    reference: str
    amount: int
    wholesale_amount: int


class LedgerEntryView(Schema):
    id: UUID
    sequence_number: int
    type: LedgerEntryType
    amount: int
    balance_after: int
    created_at: datetime
    local_date: date
    assessment_title: str | None
    payment: LedgerPayment | None
    withdrawal: WithdrawalView | None


class OperatorQueues(Schema):
    pending_payment_count: int
    return_count: int
    payout_count: int


class MonthlySummary(Schema):
    """One currency in one month. received − paid_out = platform_income + owed_change."""

    currency: Currency
    received: int
    refunded: int
    withdrawn: int
    paid_out: int
    wholesale_income: int
    fee_income: int
    platform_income: int
    owed_change: int
    """The change in balances and pending withdrawals."""
    difference: int
    """By how much the two sides differ. Anything but 0 is a fault."""
    owed_at_month_end: int
    held_for_return: int
    """Money that funded no payment and was not yet sent back. It is in no other figure."""
