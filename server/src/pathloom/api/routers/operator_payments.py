from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query

from pathloom.api.dependencies import CurrentTime, DbSession, PageQuery
from pathloom.api.policies import Operator
from pathloom.core.pagination import Page
from pathloom.domain.payments import operations, queries, returns
from pathloom.domain.payments.models import TransferStatus
from pathloom.domain.payments.schemas import (
    PaymentConfirmation,
    PaymentFilter,
    PaymentView,
    ReturnCompletion,
    ReturnView,
    TransferInput,
)

router = APIRouter(prefix="/operator")


@router.get("/payments")
async def list_payments_across_tenants(
    db_session: DbSession,
    operator: Operator,
    payment_filter: Annotated[PaymentFilter, Depends()],
    page_request: PageQuery,
    current_time: CurrentTime,
) -> Page[PaymentView]:
    return await queries.list_payments(
        db_session, operator, payment_filter, page_request, current_time
    )


@router.get("/payments/{payment_id}")
async def get_payment_across_tenants(
    db_session: DbSession, operator: Operator, payment_id: UUID, current_time: CurrentTime
) -> PaymentView:
    return await queries.get_payment(db_session, operator, payment_id, current_time)


@router.post("/payments/{payment_id}/confirm")
async def confirm_payment(
    db_session: DbSession,
    operator: Operator,
    payment_id: UUID,
    body: TransferInput,
    current_time: CurrentTime,
) -> PaymentConfirmation:
    """Record money that arrived. `outcome` says whether it funded the payment."""
    outcome = await operations.confirm_payment(db_session, operator, payment_id, body, current_time)
    payment = await queries.get_payment(db_session, operator, payment_id, current_time)
    return PaymentConfirmation(**dict(payment), outcome=outcome)


@router.post("/payments/{payment_id}/refund", status_code=204)
async def refund_payment(
    db_session: DbSession, operator: Operator, payment_id: UUID, current_time: CurrentTime
) -> None:
    await operations.refund_payment(db_session, operator, payment_id, current_time)


@router.get("/returns")
async def list_returns(
    db_session: DbSession,
    _operator: Operator,
    page_request: PageQuery,
    is_resolved: Annotated[bool, Query(alias="isResolved")] = False,
) -> Page[ReturnView]:
    return await returns.list_returns_across_tenants(
        db_session, page_request, is_resolved=is_resolved
    )


@router.post("/returns/{transfer_id}/complete", status_code=204)
async def complete_return(
    db_session: DbSession,
    _operator: Operator,
    transfer_id: UUID,
    body: ReturnCompletion,
    current_time: CurrentTime,
) -> None:
    await returns.resolve_return(
        db_session,
        transfer_id,
        TransferStatus.RETURNED,
        return_reference=body.transfer_reference,
        current_time=current_time,
    )


@router.post("/returns/{transfer_id}/dismiss", status_code=204)
async def dismiss_return(
    db_session: DbSession, _operator: Operator, transfer_id: UUID, current_time: CurrentTime
) -> None:
    await returns.resolve_return(
        db_session, transfer_id, TransferStatus.DISMISSED, current_time=current_time
    )
