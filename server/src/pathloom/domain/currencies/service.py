from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from pathloom.core.errors import InvalidInputError
from pathloom.domain.currencies.models import CurrencySetting
from pathloom.domain.currencies.schemas import CurrencySettingInput


async def save_currency_setting(
    db_session: AsyncSession, currency: str, setting: CurrencySettingInput
) -> None:
    if currency == "USD" and setting.units_per_usd != 1:
        raise InvalidInputError(f"units_per_usd of USD must be 1, not {setting.units_per_usd}")
    values = setting.model_dump(mode="json") | {"units_per_usd": setting.units_per_usd}
    await db_session.execute(
        insert(CurrencySetting)
        .values(currency=currency, **values)
        .on_conflict_do_update(index_elements=[CurrencySetting.currency], set_=values)
    )
