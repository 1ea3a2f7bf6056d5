from typing import Annotated

from fastapi import APIRouter, Depends

from pathloom.api.dependencies import CurrentTime, DbSession, PageQuery
from pathloom.api.policies import Admin
from pathloom.api.responses import CsvResponse
from pathloom.core.pagination import Page
from pathloom.domain.finance import earnings, entries
from pathloom.domain.finance.schemas import Earnings, FinanceSummary, LedgerEntryView, LedgerPeriod

router = APIRouter()

PeriodQuery = Annotated[LedgerPeriod, Depends()]


@router.get("/finance/summary")
async def get_finance_summary(
    db_session: DbSession, principal: Admin, current_time: CurrentTime
) -> FinanceSummary:
    return await earnings.get_finance_summary(db_session, principal, current_time)


@router.get("/finance/earnings")
async def get_earnings(
    db_session: DbSession, principal: Admin, period: PeriodQuery, current_time: CurrentTime
) -> Earnings:
    return await earnings.get_earnings(db_session, principal, period, current_time)


@router.get("/ledger-entries")
async def list_ledger_entries(
    db_session: DbSession, principal: Admin, period: PeriodQuery, page_request: PageQuery
) -> Page[LedgerEntryView]:
    return await entries.list_entries(db_session, principal, period, page_request)


@router.get("/ledger-entries/export", response_class=CsvResponse)
async def export_ledger_entries(
    db_session: DbSession, principal: Admin, period: PeriodQuery, current_time: CurrentTime
) -> str:
    return await entries.export_entries(db_session, principal, period, current_time)
