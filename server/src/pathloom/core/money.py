"""Amounts are integers in the minor unit of their currency."""

from decimal import ROUND_HALF_UP, Decimal
from functools import lru_cache
from typing import Annotated

from babel.numbers import format_currency, get_currency_precision, is_currency
from pydantic import AfterValidator, Field, model_validator

from pathloom.core.schemas import Schema

MAX_AMOUNT_MINOR = 10**12


def validate_currency(currency: str) -> str:
    if not is_currency(currency):
        raise ValueError(f"currency {currency!r} is not an ISO 4217 code")
    return currency


AmountMinor = Annotated[int, Field(strict=True, ge=0, le=MAX_AMOUNT_MINOR)]
CurrencyCode = Annotated[str, AfterValidator(validate_currency)]


@lru_cache
def get_currency_exponent(currency: str) -> int:
    return get_currency_precision(currency)


class Currency(Schema):
    """A currency in a response. The app takes the exponent from here, not from the phone."""

    code: str
    exponent: int

    @model_validator(mode="before")
    @classmethod
    def expand_code(cls, value: object) -> object:
        """Accept a bare code, so that a row's `currency` column validates."""
        if isinstance(value, str):
            return {"code": value, "exponent": get_currency_exponent(value)}
        return value


def round_half_up(value: Decimal) -> int:
    return int(value.to_integral_value(ROUND_HALF_UP))


def convert_to_major_units(amount_minor: int, currency: str) -> Decimal:
    return Decimal(amount_minor).scaleb(-get_currency_exponent(currency))


# Babel is slow, and the thousands of payments of a statement have the same few amounts.
@lru_cache
def format_amount(amount_minor: int, currency: str) -> str:
    return format_currency(convert_to_major_units(amount_minor, currency), currency, locale="en")
