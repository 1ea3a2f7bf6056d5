"""What a payer reads before paying."""

from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from pathloom.core.clock import get_local_date
from pathloom.core.money import Currency
from pathloom.domain.access.principal import Principal
from pathloom.domain.assignments.models import Assignment
from pathloom.domain.attempts.models import Attempt
from pathloom.domain.attempts.rules import get_shortened_duration_min
from pathloom.domain.catalog.models import Assessment
from pathloom.domain.currencies.models import CurrencySetting
from pathloom.domain.payments.entitlements import calculate_next_period
from pathloom.domain.payments.models import PaymentMethod, PaymentPurpose
from pathloom.domain.payments.orders import (
    build_attempt_order,
    build_purchase_order,
    find_open_payment,
    require_order_on_sale,
)
from pathloom.domain.payments.queries import get_payment
from pathloom.domain.payments.schemas import (
    AttemptCheckout,
    PaymentDetail,
    PaymentOption,
    PurchaseCheckout,
)
from pathloom.domain.subscriptions.models import Subscription
from pathloom.domain.subscriptions.offers import build_subscription_view, get_offer


async def list_payment_options(db_session: AsyncSession, currency: str) -> list[PaymentOption]:
    setting = await db_session.get(CurrencySetting, currency)
    if setting is None:
        return []
    details = (
        (PaymentMethod.MOBILE_MONEY, setting.mobile_money_instructions, None),
        (PaymentMethod.CARD, None, setting.card_payment_url),
        (PaymentMethod.BANK_TRANSFER, setting.bank_instructions, None),
    )
    return [
        PaymentOption(method=method, instructions=instructions, payment_url=payment_url)
        for method, instructions, payment_url in details
        if instructions or payment_url
    ]


async def get_payment_detail(
    db_session: AsyncSession, principal: Principal, payment_id: UUID, current_time: datetime
) -> PaymentDetail:
    payment = await get_payment(db_session, principal, payment_id, current_time)
    options = await list_payment_options(db_session, payment.currency.code)
    option = next((option for option in options if option.method is payment.method), None)
    return PaymentDetail(**dict(payment), option=option)


async def get_attempt_checkout(
    db_session: AsyncSession, principal: Principal, attempt_id: UUID, current_time: datetime
) -> AttemptCheckout:
    order = await build_attempt_order(db_session, principal, attempt_id, current_time)
    attempt = await db_session.get_one(Attempt, attempt_id)
    assignment = await db_session.get_one(Assignment, attempt.assignment_id)
    assessment = await db_session.get_one(Assessment, attempt.assessment_id)
    open_payment = await find_open_payment(db_session, order)
    if open_payment is None:
        await require_order_on_sale(db_session, order)
    return AttemptCheckout(
        options=await list_payment_options(db_session, principal.currency),
        open_payment_id=open_payment.id if open_payment else None,
        assessment_title=assessment.title,
        category=assessment.category,
        item_count=assessment.item_count,
        duration_min=assessment.duration_min,
        amount=order.amount,
        currency=Currency.model_validate(principal.currency),
        closes_at=assignment.closes_at,
        shortened_duration_min=get_shortened_duration_min(
            attempt, assignment, assessment, current_time
        ),
    )


async def get_purchase_checkout(
    db_session: AsyncSession,
    principal: Principal,
    subscription_id: UUID,
    seat_count: int,
    current_time: datetime,
) -> PurchaseCheckout:
    order = await build_purchase_order(
        db_session, principal, subscription_id, seat_count, current_time
    )
    subscription = await db_session.get_one(Subscription, subscription_id)
    open_payment = await find_open_payment(db_session, order)
    _, period_end = calculate_next_period(
        subscription.subscription_end, get_local_date(current_time, principal.time_zone)
    )
    return PurchaseCheckout(
        options=await list_payment_options(db_session, principal.currency),
        open_payment_id=open_payment.id if open_payment else None,
        offer=await get_offer(db_session, principal, order.assessment_id, current_time),
        subscription=build_subscription_view(subscription, principal, current_time),
        amount=order.amount,
        period_end=period_end if order.purpose is PaymentPurpose.YEAR else None,
    )
