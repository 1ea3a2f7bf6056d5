from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from pathloom.core.models import Base, IdMixin, TenantMixin


class PricingModel(StrEnum):
    PER_TEST = "per_test"
    BULK = "bulk"
    SUBSCRIPTION = "subscription"


class Subscription(IdMixin, TenantMixin, Base):
    """An institution's terms for one assessment."""

    __tablename__ = "subscriptions"
    __table_args__ = (
        UniqueConstraint("institution_id", "assessment_id"),
        CheckConstraint("seats_remaining >= 0", name="seats_not_negative"),
    )

    assessment_id: Mapped[UUID] = mapped_column(ForeignKey("assessments.id"))
    pricing_model: Mapped[PricingModel]
    retail_price: Mapped[int] = mapped_column(BigInteger)
    seats_remaining: Mapped[int] = mapped_column(default=0)
    subscription_end: Mapped[date | None]
    """The last day that a `subscription` covers, in the institution's time zone."""
    created_at: Mapped[datetime]
