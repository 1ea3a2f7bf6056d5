from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query

from pathloom.api.dependencies import AppAdapters, CurrentTime, DbSession, PageQuery
from pathloom.api.policies import AccessPolicy, Admin, Candidate
from pathloom.core.pagination import Page
from pathloom.domain.access.principal import Principal
from pathloom.domain.access.roles import Role
from pathloom.domain.payments import checkout, queries, service
from pathloom.domain.payments.schemas import (
    MAX_SEAT_COUNT,
    AttemptCheckout,
    PaymentCreate,
    PaymentDetail,
    PaymentFilter,
    PaymentReceiptClaim,
    PaymentView,
    PurchaseCheckout,
)

router = APIRouter()

AdminOrCandidate = Annotated[Principal, Depends(AccessPolicy((Role.ADMIN, Role.CANDIDATE)))]


@router.get("/attempts/{attempt_id}/checkout")
async def get_attempt_checkout(
    db_session: DbSession, principal: Candidate, attempt_id: UUID, current_time: CurrentTime
) -> AttemptCheckout:
    return await checkout.get_attempt_checkout(db_session, principal, attempt_id, current_time)


@router.get("/subscriptions/{subscription_id}/checkout")
async def get_purchase_checkout(
    db_session: DbSession,
    principal: Admin,
    subscription_id: UUID,
    current_time: CurrentTime,
    seat_count: Annotated[int, Query(alias="seatCount", ge=1, le=MAX_SEAT_COUNT)] = 1,
) -> PurchaseCheckout:
    return await checkout.get_purchase_checkout(
        db_session, principal, subscription_id, seat_count, current_time
    )


@router.post("/payments", status_code=201)
async def create_payment(
    db_session: DbSession,
    principal: AdminOrCandidate,
    body: PaymentCreate,
    current_time: CurrentTime,
) -> PaymentView:
    payment = await service.create_payment(db_session, principal, body, current_time)
    return await queries.get_payment(db_session, principal, payment.id, current_time)


@router.get("/payments")
async def list_payments(
    db_session: DbSession,
    principal: AdminOrCandidate,
    payment_filter: Annotated[PaymentFilter, Depends()],
    page_request: PageQuery,
    current_time: CurrentTime,
) -> Page[PaymentView]:
    return await queries.list_payments(
        db_session, principal, payment_filter, page_request, current_time
    )


@router.get("/payments/{payment_id}")
async def get_payment(
    db_session: DbSession, principal: AdminOrCandidate, payment_id: UUID, current_time: CurrentTime
) -> PaymentDetail:
    return await checkout.get_payment_detail(db_session, principal, payment_id, current_time)


@router.post("/payments/{payment_id}/verify")
async def verify_payment(
    db_session: DbSession,
    adapters: AppAdapters,
    principal: AdminOrCandidate,
    payment_id: UUID,
    body: PaymentReceiptClaim,
    current_time: CurrentTime,
) -> PaymentView:
    """Have the server check the receipt that the app's billing service returned."""
    await service.verify_payment(
        db_session,
        adapters.payment_verifier,
        principal,
        payment_id,
        body.external_ref,
        current_time,
    )
    return await queries.get_payment(db_session, principal, payment_id, current_time)


@router.post("/payments/{payment_id}/cancel", status_code=204)
async def cancel_payment(
    db_session: DbSession, principal: AdminOrCandidate, payment_id: UUID
) -> None:
    await service.cancel_payment(db_session, principal, payment_id)
