from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from pathloom.api.dependencies import AppSettings, CurrentTime, DbSession, PageQuery
from pathloom.api.policies import Admin, Operator
from pathloom.api.results import unwrap_result
from pathloom.core.pagination import Page
from pathloom.domain.withdrawals import payouts, service
from pathloom.domain.withdrawals.schemas import (
    PayoutCompletion,
    PayoutRejection,
    PayoutView,
    WithdrawalCreate,
    WithdrawalView,
)

router = APIRouter()


@router.post("/withdrawals", status_code=201)
async def request_withdrawal(
    db_session: DbSession,
    settings: AppSettings,
    principal: Admin,
    body: WithdrawalCreate,
    current_time: CurrentTime,
) -> WithdrawalView:
    result = await service.authorize_withdrawal(db_session, settings, principal, body, current_time)
    return WithdrawalView.model_validate(await unwrap_result(db_session, result))


@router.get("/withdrawals")
async def list_withdrawals(
    db_session: DbSession, principal: Admin, page_request: PageQuery
) -> Page[WithdrawalView]:
    return await service.list_withdrawals(db_session, principal, page_request)


@router.get("/operator/withdrawals")
async def list_payouts(
    db_session: DbSession,
    settings: AppSettings,
    _operator: Operator,
    page_request: PageQuery,
    is_resolved: Annotated[bool, Query(alias="isResolved")] = False,
) -> Page[PayoutView]:
    return await payouts.list_payouts_across_tenants(
        db_session, settings, page_request, is_resolved=is_resolved
    )


@router.post("/operator/withdrawals/{withdrawal_id}/approve", status_code=204)
async def approve_withdrawal(
    db_session: DbSession, operator: Operator, withdrawal_id: UUID, current_time: CurrentTime
) -> None:
    await payouts.approve_withdrawal(db_session, operator, withdrawal_id, current_time)


@router.post("/operator/withdrawals/{withdrawal_id}/mark-paid", status_code=204)
async def mark_withdrawal_paid(
    db_session: DbSession,
    operator: Operator,
    withdrawal_id: UUID,
    body: PayoutCompletion,
    current_time: CurrentTime,
) -> None:
    await payouts.mark_withdrawal_paid(
        db_session, operator, withdrawal_id, body.transfer_reference, current_time
    )


@router.post("/operator/withdrawals/{withdrawal_id}/reject", status_code=204)
async def reject_withdrawal(
    db_session: DbSession,
    operator: Operator,
    withdrawal_id: UUID,
    body: PayoutRejection,
    current_time: CurrentTime,
) -> None:
    await payouts.reject_withdrawal(db_session, operator, withdrawal_id, body.reason, current_time)
