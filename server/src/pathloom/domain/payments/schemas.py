from datetime import date, datetime
from enum import StrEnum
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from pathloom.core.money import AmountMinor, Currency, CurrencyCode
from pathloom.core.schemas import Name, OptionalLine, Schema
from pathloom.domain.payments.models import (
    PaymentMethod,
    PaymentPurpose,
    PaymentStatus,
    ReturnReason,
    TransferStatus,
)
from pathloom.domain.subscriptions.schemas import Offer, SubscriptionView

MAX_SEAT_COUNT = 100_000


class PaymentCreate(Schema):
    """A candidate names `attempt_id`. An admin names `subscription_id`, and seats by count."""

    method: PaymentMethod
    attempt_id: UUID | None = None
    subscription_id: UUID | None = None
    seat_count: Annotated[int, Field(strict=True, ge=1, le=MAX_SEAT_COUNT)] | None = None


class PaymentReceiptClaim(Schema):
    external_ref: Name


class TransferInput(Schema):
    """What the operator saw arrive. `amount` and `currency` default to the payment's."""

    external_ref: Name
    amount: Annotated[AmountMinor, Field(gt=0)] | None = None
    currency: CurrencyCode | None = None


class PaymentFilter(Schema):
    status: PaymentStatus | None = None
    """`pending` leaves out payments whose attempt has expired or been cancelled."""
    payer: Literal["candidate", "institution"] | None = None
    search: OptionalLine = ""


class PaymentRecord(Schema):
    id: UUID
    reference: str
    purpose: PaymentPurpose
    attempt_id: UUID | None
    subscription_id: UUID
    amount: int
    currency: Currency
    seat_count: int
    period_start: date | None
    period_end: date | None
    method: PaymentMethod
    status: PaymentStatus
    external_ref: str | None
    created_at: datetime
    paid_at: datetime | None
    refunded_at: datetime | None


class PaymentView(PaymentRecord):
    assessment_title: str
    institution_name: str
    payer_name: str | None
    is_payable: bool
    """False unless it is pending and what it buys is still available."""


class PaymentOption(Schema):
    method: PaymentMethod
    instructions: str | None
    payment_url: str | None


class PaymentDetail(PaymentView):
    option: PaymentOption | None
    """How to pay with `method`. None if the operator no longer offers it."""


class Checkout(Schema):
    options: list[PaymentOption]
    open_payment_id: UUID | None
    """A payment to resume instead of creating another."""


class AttemptCheckout(Checkout):
    assessment_title: str
    category: str
    item_count: int
    duration_min: int
    amount: int
    currency: Currency
    closes_at: datetime
    shortened_duration_min: int | None
    """Set when `closes_at` leaves less than the full duration."""


class PurchaseCheckout(Checkout):
    offer: Offer
    subscription: SubscriptionView
    amount: int
    period_end: date | None
    """The new last day if a year is paid for today."""


class TransferOutcome(StrEnum):
    CONFIRMED = "confirmed"
    TO_RETURN = "to_return"
    ALREADY_RECORDED = "already_recorded"


class TransferRefusal(StrEnum):
    TRANSACTION_REUSED = "transaction_reused"
    AMOUNT_CONFLICT = "amount_conflict"
    INSTITUTION_SUSPENDED = "institution_suspended"


class PaymentConfirmation(PaymentView):
    outcome: TransferOutcome


class ReturnView(Schema):
    id: UUID
    amount: int
    currency: Currency
    transaction_key: str
    status: TransferStatus
    return_reason: ReturnReason
    return_reference: str | None
    created_at: datetime
    payment_id: UUID
    payment_reference: str
    payer_name: str | None


class ReturnCompletion(Schema):
    transfer_reference: Name
