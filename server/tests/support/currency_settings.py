from pathloom.domain.currencies.models import CurrencySetting


async def configure_currency(factory, currency):
    columns = {"currency": currency, "units_per_usd": 1, "bank_instructions": "Account 1234"}
    await factory.create_row(CurrencySetting, columns)
