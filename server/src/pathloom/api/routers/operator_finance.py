from datetime import date
from typing import Annotated

from fastapi import APIRouter, Query

from pathloom.api.dependencies import CurrentTime, DbSession
from pathloom.api.policies import Operator
from pathloom.core.money import CurrencyCode
from pathloom.core.pagination import Page
from pathloom.domain.currencies.schemas import CurrencySettingInput, CurrencyUsage
from pathloom.domain.finance.currency_usage import list_currencies_across_tenants
from pathloom.domain.finance.monthly_summary import summarize_month_across_tenants
from pathloom.domain.finance.queues import count_queues_across_tenants
from pathloom.domain.finance.schemas import MonthlySummary, OperatorQueues
from pathloom.domain.subscriptions.wholesale_changes import change_currency_setting

router = APIRouter(prefix="/operator")


@router.get("/finance/queues")
async def get_operator_queues(
    db_session: DbSession, _operator: Operator, current_time: CurrentTime
) -> OperatorQueues:
    return await count_queues_across_tenants(db_session, current_time)


@router.get("/finance/monthly-summaries")
async def list_monthly_summaries(
    db_session: DbSession,
    _operator: Operator,
    month: Annotated[str, Query(pattern=r"^2[0-9]{3}-(0[1-9]|1[0-2])$", examples=["2027-03"])],
) -> Page[MonthlySummary]:
    summaries = await summarize_month_across_tenants(db_session, date.fromisoformat(f"{month}-01"))
    return Page(items=summaries, next_cursor=None)


@router.get("/currencies")
async def list_currency_settings(db_session: DbSession, _operator: Operator) -> Page[CurrencyUsage]:
    return Page(items=await list_currencies_across_tenants(db_session), next_cursor=None)


@router.put("/currencies/{currency}", status_code=204)
async def save_currency(
    db_session: DbSession,
    _operator: Operator,
    currency: CurrencyCode,
    body: CurrencySettingInput,
    current_time: CurrentTime,
) -> None:
    await change_currency_setting(db_session, currency, body, current_time)
