"""What a payer can do. None of it makes a payment succeed on the payer's word."""

from dataclasses import asdict
from datetime import datetime
from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from pathloom.core.errors import InvalidInputError, NotFoundError
from pathloom.core.payment_verification import PaymentClaim, PaymentVerifier
from pathloom.domain.access.principal import Principal, require_active_institution
from pathloom.domain.access.roles import Role
from pathloom.domain.institutions.service import lock_institution
from pathloom.domain.payments.checkout import list_payment_options
from pathloom.domain.payments.errors import (
    PaymentMethodUnavailableError,
    PaymentNotPendingError,
    PurchasePendingError,
)
from pathloom.domain.payments.matching import Transfer
from pathloom.domain.payments.models import Payment, PaymentMethod, PaymentPurpose, PaymentStatus
from pathloom.domain.payments.orders import (
    Order,
    build_attempt_order,
    build_purchase_order,
    find_open_payment,
    require_order_on_sale,
)
from pathloom.domain.payments.queries import lock_payment
from pathloom.domain.payments.references import generate_reference
from pathloom.domain.payments.schemas import PaymentCreate, TransferOutcome
from pathloom.domain.payments.settlement import settle_payments
from pathloom.domain.payments.transfers import record_transfer


async def create_payment(
    db_session: AsyncSession, principal: Principal, request: PaymentCreate, current_time: datetime
) -> Payment:
    """Create a pending payment. A retry returns the open one, with the newly chosen method."""
    require_active_institution(principal)
    await lock_institution(db_session, principal.institution_id)
    order = await _build_order(db_session, principal, request, current_time)
    options = await list_payment_options(db_session, principal.currency)
    if request.method not in {option.method for option in options}:
        raise PaymentMethodUnavailableError(
            f"method {request.method} is not offered in {principal.currency}"
        )
    payment = await find_open_payment(db_session, order)
    if payment is None:
        return await _insert_payment(db_session, principal, order, request.method, current_time)
    if payment.seat_count != order.seat_count:
        raise PurchasePendingError(f"payment {payment.id} for another order is still pending")
    if payment.status is PaymentStatus.PENDING:
        payment.method = request.method
    return payment


async def verify_payment(
    db_session: AsyncSession,
    verifier: PaymentVerifier,
    principal: Principal,
    payment_id: UUID,
    external_ref: str,
    current_time: datetime,
) -> None:
    payment = await _lock_own_payment(db_session, principal, payment_id)
    claim = PaymentClaim(payment.reference, payment.amount, payment.currency, external_ref)
    status = await verifier.verify_payment(claim)
    if status == "succeeded":
        transfer = Transfer(payment, external_ref, payment.amount, payment.currency)
        outcome = await record_transfer(db_session, transfer, current_time)
        if outcome is TransferOutcome.CONFIRMED:
            payment.method = PaymentMethod.STORE
    elif status == "failed" and payment.status is PaymentStatus.PENDING:
        payment.status = PaymentStatus.FAILED


async def cancel_payment(db_session: AsyncSession, principal: Principal, payment_id: UUID) -> None:
    payment = await _lock_own_payment(db_session, principal, payment_id)
    if payment.paid_at is not None:
        raise PaymentNotPendingError(f"payment {payment_id} has status {payment.status}")
    payment.status = PaymentStatus.FAILED


async def _lock_own_payment(
    db_session: AsyncSession, principal: Principal, payment_id: UUID
) -> Payment:
    """An admin can read a candidate's payment, but act only on the institution's own."""
    payment = await lock_payment(db_session, principal, payment_id)
    if principal.role is Role.ADMIN and payment.purpose is PaymentPurpose.ATTEMPT:
        raise NotFoundError(f"payment {payment_id} is not a purchase of the institution")
    return payment


async def _build_order(
    db_session: AsyncSession, principal: Principal, request: PaymentCreate, current_time: datetime
) -> Order:
    if request.attempt_id and not request.subscription_id:
        return await build_attempt_order(db_session, principal, request.attempt_id, current_time)
    if request.subscription_id and not request.attempt_id:
        return await build_purchase_order(
            db_session, principal, request.subscription_id, request.seat_count, current_time
        )
    raise InvalidInputError("exactly one of attempt_id and subscription_id is required")


async def _insert_payment(
    db_session: AsyncSession,
    principal: Principal,
    order: Order,
    method: PaymentMethod,
    current_time: datetime,
) -> Payment:
    await require_order_on_sale(db_session, order)
    payment = Payment(
        **asdict(order),
        institution_id=principal.institution_id,
        payer_id=principal.membership_id,
        reference=await _generate_unused_reference(db_session),
        currency=principal.currency,
        method=method,
        status=PaymentStatus.PENDING,
        created_at=current_time,
    )
    db_session.add(payment)
    await db_session.flush()
    if payment.amount == 0:
        await settle_payments(db_session, [payment], current_time)
    return payment


async def _generate_unused_reference(db_session: AsyncSession) -> str:
    while True:
        reference = generate_reference()
        if not await db_session.scalar(select(exists().where(Payment.reference == reference))):
            return reference
