from decimal import Decimal

from sqlalchemy import CheckConstraint, Numeric, String
from sqlalchemy.orm import Mapped, mapped_column

from pathloom.core.models import Base


class CurrencySetting(Base):
    """The operator's exchange rate and payment instructions. A row always has both."""

    __tablename__ = "currency_settings"
    __table_args__ = (
        CheckConstraint("units_per_usd > 0", name="rate_is_positive"),
        CheckConstraint(
            "num_nonnulls(mobile_money_instructions, bank_instructions, card_payment_url) > 0",
            name="has_instructions",
        ),
    )

    currency: Mapped[str] = mapped_column(String(3), primary_key=True)
    units_per_usd: Mapped[Decimal] = mapped_column(Numeric(18, 8))
    mobile_money_instructions: Mapped[str | None]
    bank_instructions: Mapped[str | None]
    card_payment_url: Mapped[str | None]
