"""Exchange rates and payment instructions. The rates and account numbers are made up."""

from dev.demo.context import DemoContext
from pathloom.domain.currencies.schemas import CurrencySettingInput
from pathloom.domain.currencies.service import save_currency_setting

UNITS_PER_USD = {"USD": "1", "GHS": "12", "UGX": "3700", "KWD": "0.307", "KES": "129"}


async def seed_data(demo: DemoContext) -> None:
    for currency, units_per_usd in UNITS_PER_USD.items():
        setting = CurrencySettingInput.model_validate(
            {
                "units_per_usd": units_per_usd,
                "mobile_money_instructions": (
                    "In your mobile money menu, choose Pay merchant and enter merchant 555014."
                ),
                "bank_instructions": (
                    f"Example Bank\nCareer Assessments Ltd ({currency})\nAccount 0012 3456 7890"
                ),
                "card_payment_url": f"https://pay.example.org/{currency.lower()}",
            }
        )
        await save_currency_setting(demo.db_session, currency, setting)
