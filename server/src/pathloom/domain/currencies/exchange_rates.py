from dataclasses import dataclass
from decimal import Decimal

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from pathloom.core.money import convert_to_major_units, get_currency_exponent, round_half_up
from pathloom.domain.currencies.errors import CurrencyNotConfiguredError
from pathloom.domain.currencies.models import CurrencySetting


@dataclass(frozen=True)
class ExchangeRates:
    units_per_usd: dict[str, Decimal]

    def convert_amount(self, amount_minor: int, source_currency: str, target_currency: str) -> int:
        if source_currency == target_currency:
            return amount_minor
        source_amount = convert_to_major_units(amount_minor, source_currency)
        target_amount = (
            source_amount * self.get_rate(target_currency) / self.get_rate(source_currency)
        )
        return round_half_up(target_amount.scaleb(get_currency_exponent(target_currency)))

    def get_rate(self, currency: str) -> Decimal:
        if currency not in self.units_per_usd:
            raise CurrencyNotConfiguredError(
                f"currency {currency} has no exchange rate", currency=currency
            )
        return self.units_per_usd[currency]


async def load_exchange_rates(db_session: AsyncSession) -> ExchangeRates:
    rows = await db_session.execute(select(CurrencySetting.currency, CurrencySetting.units_per_usd))
    return ExchangeRates({"USD": Decimal(1)} | {row.currency: row.units_per_usd for row in rows})
