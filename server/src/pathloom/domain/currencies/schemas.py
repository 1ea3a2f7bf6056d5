from decimal import Decimal
from typing import Annotated, Self

from pydantic import AnyUrl, Field, UrlConstraints, model_validator

from pathloom.core.schemas import MULTILINE_PATTERN, Schema, constrain_text

Instructions = Annotated[str, constrain_text(1, 1000, MULTILINE_PATTERN)]
PaymentUrl = Annotated[AnyUrl, UrlConstraints(max_length=500, allowed_schemes=["https"])]


class CurrencySettingInput(Schema):
    units_per_usd: Annotated[Decimal, Field(gt=0, lt=10**10, decimal_places=8)]
    mobile_money_instructions: Instructions | None = None
    bank_instructions: Instructions | None = None
    card_payment_url: PaymentUrl | None = None

    @model_validator(mode="after")
    def require_payment_method(self) -> Self:
        if not (self.mobile_money_instructions or self.bank_instructions or self.card_payment_url):
            raise ValueError("at least one payment method needs instructions")
        return self


class CurrencySettingView(Schema):
    currency: str
    units_per_usd: float
    mobile_money_instructions: str | None
    bank_instructions: str | None
    card_payment_url: str | None


class CurrencyUsage(Schema):
    code: str
    name: str
    institution_count: int
    setting: CurrencySettingView | None
    """None when an institution uses the currency and the operator has not configured it."""
