from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from pathloom.core.models import Base, IdMixin, TenantMixin


class LedgerEntryType(StrEnum):
    SALE = "sale"
    PLATFORM_FEE = "platform_fee"
    WITHDRAWAL = "withdrawal"
    """Negative when requested, and positive when a rejection returns the funds."""
    REFUND = "refund"


class LedgerEntry(IdMixin, TenantMixin, Base):
    """Append-only. Amounts are in the institution's currency."""

    __tablename__ = "ledger_entries"
    __table_args__ = (
        UniqueConstraint("institution_id", "sequence_number"),
        UniqueConstraint("payment_id", "type"),
        CheckConstraint("num_nonnulls(payment_id, withdrawal_id) = 1", name="has_one_cause"),
        Index(None, "institution_id", "created_at"),
    )

    sequence_number: Mapped[int]
    """Counts from 1 within the institution, without gaps."""
    type: Mapped[LedgerEntryType]
    amount: Mapped[int] = mapped_column(BigInteger)
    balance_after: Mapped[int] = mapped_column(BigInteger)
    payment_id: Mapped[UUID | None] = mapped_column(ForeignKey("payments.id"))
    withdrawal_id: Mapped[UUID | None] = mapped_column(ForeignKey("withdrawals.id"))
    created_at: Mapped[datetime]
