from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import (
    BigInteger,
    CheckConstraint,
    ForeignKey,
    Index,
    String,
    Text,
    column,
    func,
    text,
)
from sqlalchemy.orm import Mapped, mapped_column

from pathloom.core.models import Base, IdMixin, TenantMixin
from pathloom.core.text_search import create_folded_column


class PaymentPurpose(StrEnum):
    ATTEMPT = "attempt"
    SEATS = "seats"
    YEAR = "year"


class PaymentMethod(StrEnum):
    MOBILE_MONEY = "mobile_money"
    CARD = "card"
    BANK_TRANSFER = "bank_transfer"
    STORE = "store"
    """Set when a PaymentVerifier accepts a receipt. A payer cannot choose it."""


class PaymentStatus(StrEnum):
    PENDING = "pending"
    SUCCEEDED = "succeeded"
    FAILED = "failed"
    REFUNDED = "refunded"


class Payment(IdMixin, TenantMixin, Base):
    """A candidate's payment for an attempt, or an institution's for seats or a year."""

    __tablename__ = "payments"
    __table_args__ = (
        CheckConstraint("amount >= 0", name="amount_not_negative"),
        CheckConstraint(
            "(status IN ('succeeded', 'refunded')) = (paid_at IS NOT NULL)", name="paid_has_time"
        ),
        Index(
            "uq_payments_open_per_attempt",
            "attempt_id",
            unique=True,
            postgresql_where=text("status IN ('pending', 'succeeded')"),
        ),
        Index(
            "uq_payments_pending_purchase",
            "subscription_id",
            unique=True,
            postgresql_where=text("status = 'pending' AND purpose <> 'attempt'"),
        ),
        Index(None, "created_at", "id"),
        Index(None, "institution_id", "created_at", "id"),
        Index(None, "status", "created_at", "id"),
    )

    reference: Mapped[str] = mapped_column(unique=True)
    purpose: Mapped[PaymentPurpose]
    subscription_id: Mapped[UUID] = mapped_column(ForeignKey("subscriptions.id"))
    assessment_id: Mapped[UUID] = mapped_column(ForeignKey("assessments.id"))
    attempt_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("attempts.id", ondelete="SET NULL"), index=True
    )
    payer_id: Mapped[UUID | None] = mapped_column(ForeignKey("memberships.id"), index=True)
    """None once the payer has been anonymized."""
    amount: Mapped[int] = mapped_column(BigInteger)
    wholesale_amount: Mapped[int] = mapped_column(BigInteger)
    """The part of `amount` that pays for the assessment: all of an institution's own purchase."""
    platform_fee: Mapped[int] = mapped_column(BigInteger, default=0)
    currency: Mapped[str] = mapped_column(String(3))
    seat_count: Mapped[int] = mapped_column(default=0)
    period_start: Mapped[date | None]
    period_end: Mapped[date | None]
    """With `period_start`, the days that a year covers. Both are set when it succeeds."""
    method: Mapped[PaymentMethod]
    status: Mapped[PaymentStatus]
    external_ref: Mapped[str | None]
    created_at: Mapped[datetime]
    paid_at: Mapped[datetime | None] = mapped_column(index=True)
    refunded_at: Mapped[datetime | None]
    folded_references: Mapped[str] = create_folded_column(
        column("reference", Text) + " " + func.coalesce(column("external_ref", Text), "")
    )

    @property
    def institution_share(self) -> int:
        return self.amount - self.wholesale_amount - self.platform_fee


class TransferStatus(StrEnum):
    APPLIED = "applied"
    TO_RETURN = "to_return"
    RETURNED = "returned"
    DISMISSED = "dismissed"
    """Recorded by mistake, so nothing is owed."""


class ReturnReason(StrEnum):
    PAID_TWICE = "paid_twice"
    WRONG_AMOUNT = "wrong_amount"
    NOT_PAYABLE = "not_payable"


class IncomingTransfer(IdMixin, TenantMixin, Base):
    """Money that arrived with a payment's reference. It funds the payment or must be returned."""

    __tablename__ = "incoming_transfers"
    __table_args__ = (
        CheckConstraint("(status = 'applied') = (return_reason IS NULL)", name="return_has_reason"),
        Index(
            "uq_incoming_transfers_applied",
            "payment_id",
            unique=True,
            postgresql_where=text("status = 'applied'"),
        ),
        Index(
            "uq_incoming_transfers_transaction_key",
            "transaction_key",
            unique=True,
            postgresql_where=text("status <> 'dismissed'"),
        ),
        Index(None, "status", "created_at", "id"),
    )

    payment_id: Mapped[UUID] = mapped_column(ForeignKey("payments.id"), index=True)
    transaction_key: Mapped[str] = mapped_column(index=True)
    """The provider's transaction ID in upper case, without white space."""
    statement_key: Mapped[str | None]
    """The key of the statement row that shows this money. None until one is imported."""
    amount: Mapped[int] = mapped_column(BigInteger)
    currency: Mapped[str] = mapped_column(String(3))
    status: Mapped[TransferStatus]
    return_reason: Mapped[ReturnReason | None]
    return_reference: Mapped[str | None]
    created_at: Mapped[datetime]
    resolved_at: Mapped[datetime | None]
