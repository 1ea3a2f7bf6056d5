"""What a payer can buy, priced by the server."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from pathloom.core.errors import ForbiddenError, InvalidInputError, NotFoundError
from pathloom.core.money import MAX_AMOUNT_MINOR
from pathloom.domain.access.principal import Principal
from pathloom.domain.access.roles import Role
from pathloom.domain.assignments.models import Assignment
from pathloom.domain.attempts.models import Attempt, AttemptState
from pathloom.domain.payments.errors import PaymentNotDueError
from pathloom.domain.payments.models import Payment, PaymentPurpose, PaymentStatus
from pathloom.domain.subscriptions.errors import PricingModelUnavailableError
from pathloom.domain.subscriptions.models import PricingModel, Subscription
from pathloom.domain.subscriptions.offers import get_offer
from pathloom.domain.subscriptions.service import require_assessment_on_sale
from pathloom.domain.subscriptions.split import calculate_platform_fee


@dataclass(frozen=True)
class Order:
    """The columns of a Payment that say what it buys."""

    purpose: PaymentPurpose
    subscription_id: UUID
    assessment_id: UUID
    amount: int
    wholesale_amount: int
    platform_fee: int = 0
    seat_count: int = 0
    attempt_id: UUID | None = None


async def build_attempt_order(
    db_session: AsyncSession, principal: Principal, attempt_id: UUID, current_time: datetime
) -> Order:
    if principal.role is not Role.CANDIDATE:
        raise ForbiddenError(f"role {principal.role} may not pay for an attempt")
    attempt = await db_session.get(Attempt, attempt_id)
    if attempt is None or attempt.candidate_id != principal.membership_id:
        raise NotFoundError(f"attempt {attempt_id} does not exist")
    assignment = await db_session.get_one(Assignment, attempt.assignment_id)
    is_due = attempt.state is AttemptState.INVITED and current_time < assignment.closes_at
    # A paid attempt keeps its order, so that a retry finds the payment that succeeded.
    is_paid = exists().where(
        Payment.attempt_id == attempt_id, Payment.status == PaymentStatus.SUCCEEDED
    )
    if attempt.retail_price is None or not (is_due or await db_session.scalar(select(is_paid))):
        raise PaymentNotDueError(f"attempt {attempt_id} is closed or needs no payment")
    return Order(
        purpose=PaymentPurpose.ATTEMPT,
        subscription_id=assignment.subscription_id,
        assessment_id=attempt.assessment_id,
        amount=attempt.retail_price,
        wholesale_amount=attempt.wholesale_owed,
        platform_fee=calculate_platform_fee(attempt.retail_price),
        attempt_id=attempt.id,
    )


async def build_purchase_order(
    db_session: AsyncSession,
    principal: Principal,
    subscription_id: UUID,
    seat_count: int | None,
    current_time: datetime,
) -> Order:
    """Order a year under the `subscription` model, and `seat_count` seats under the others."""
    if principal.role is not Role.ADMIN:
        raise ForbiddenError(f"role {principal.role} may not buy for the institution")
    subscription = await db_session.get(Subscription, subscription_id)
    if subscription is None or subscription.institution_id != principal.institution_id:
        raise NotFoundError(f"subscription {subscription_id} does not exist")
    offer = await get_offer(db_session, principal, subscription.assessment_id, current_time)
    if subscription.pricing_model is PricingModel.SUBSCRIPTION:
        if offer.yearly_price is None:
            raise PricingModelUnavailableError(f"assessment {offer.id} has no yearly_price")
        purpose, seat_count, amount = PaymentPurpose.YEAR, 0, offer.yearly_price
    elif seat_count is None:
        raise InvalidInputError(f"seat_count is required for {subscription.pricing_model}")
    else:
        purpose, amount = PaymentPurpose.SEATS, seat_count * offer.wholesale_cost
    if amount > MAX_AMOUNT_MINOR:
        raise InvalidInputError(f"amount {amount} exceeds {MAX_AMOUNT_MINOR} minor units")
    return Order(
        purpose, subscription.id, offer.id, amount, wholesale_amount=amount, seat_count=seat_count
    )


async def require_order_on_sale(db_session: AsyncSession, order: Order) -> None:
    # A seat or a year that the institution paid for stays sellable after a deactivation.
    is_prepaid = order.purpose is PaymentPurpose.ATTEMPT and order.wholesale_amount == 0
    if not is_prepaid:
        await require_assessment_on_sale(db_session, order.assessment_id)


async def find_open_payment(db_session: AsyncSession, order: Order) -> Payment | None:
    """Find the attempt's pending or succeeded payment, or the subscription's pending purchase."""
    if order.attempt_id:
        conditions = [
            Payment.attempt_id == order.attempt_id,
            Payment.status.in_([PaymentStatus.PENDING, PaymentStatus.SUCCEEDED]),
        ]
    else:
        conditions = [
            Payment.subscription_id == order.subscription_id,
            Payment.purpose != PaymentPurpose.ATTEMPT,
            Payment.status == PaymentStatus.PENDING,
        ]
    return await db_session.scalar(select(Payment).where(*conditions))
