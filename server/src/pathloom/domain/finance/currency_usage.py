from babel.numbers import get_currency_name
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from pathloom.domain.currencies.models import CurrencySetting
from pathloom.domain.currencies.schemas import CurrencySettingView, CurrencyUsage
from pathloom.domain.institutions.models import Institution


async def list_currencies_across_tenants(db_session: AsyncSession) -> list[CurrencyUsage]:
    """List the currencies that are configured or in use, those that lack a setting first."""
    settings = {
        setting.currency: CurrencySettingView.model_validate(setting)
        for setting in await db_session.scalars(select(CurrencySetting))
    }
    rows = await db_session.execute(
        select(Institution.currency, func.count().label("total")).group_by(Institution.currency)
    )
    institution_counts = {row.currency: row.total for row in rows}
    codes = sorted({*settings, *institution_counts}, key=lambda code: (code in settings, code))
    return [
        CurrencyUsage(
            code=code,
            name=get_currency_name(code, locale="en"),
            institution_count=institution_counts.get(code, 0),
            setting=settings.get(code),
        )
        for code in codes
    ]
