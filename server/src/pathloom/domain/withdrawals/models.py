from datetime import datetime
from enum import StrEnum

from sqlalchemy import BigInteger, CheckConstraint, Index, String, text
from sqlalchemy.orm import Mapped, mapped_column

from pathloom.core.models import Base, IdMixin, TenantMixin


class PayoutMethod(StrEnum):
    MOBILE_MONEY = "mobile_money"
    BANK_TRANSFER = "bank_transfer"
    CARD = "card"


class WithdrawalStatus(StrEnum):
    REQUESTED = "requested"
    APPROVED = "approved"
    PAID = "paid"
    REJECTED = "rejected"


PENDING_STATUSES = (WithdrawalStatus.REQUESTED, WithdrawalStatus.APPROVED)


class Withdrawal(IdMixin, TenantMixin, Base):
    __tablename__ = "withdrawals"
    __table_args__ = (
        CheckConstraint("amount > 0", name="amount_is_positive"),
        CheckConstraint(
            "(status = 'paid') = (transfer_reference IS NOT NULL)", name="paid_has_reference"
        ),
        CheckConstraint("(status = 'rejected') = (reason IS NOT NULL)", name="rejected_has_reason"),
        Index(
            "uq_withdrawals_pending",
            "institution_id",
            unique=True,
            postgresql_where=text("status IN ('requested', 'approved')"),
        ),
        Index(None, "institution_id", "created_at", "id"),
    )

    amount: Mapped[int] = mapped_column(BigInteger)
    currency: Mapped[str] = mapped_column(String(3))
    method: Mapped[PayoutMethod]
    encrypted_destination: Mapped[str | None]
    """Erased once it is paid or rejected, because it can hold a person's name and phone."""
    destination_last_four: Mapped[str] = mapped_column(String(4))
    status: Mapped[WithdrawalStatus]
    reason: Mapped[str | None]
    transfer_reference: Mapped[str | None]
    created_at: Mapped[datetime]
    resolved_at: Mapped[datetime | None]
    """When it was paid or rejected."""
