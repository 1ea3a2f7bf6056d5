"""What a payment buys: an attempt, seats or a year."""

from collections.abc import Sequence
from datetime import date, datetime, timedelta

from sqlalchemy import exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from pathloom.core.clock import get_day_start, get_local_date
from pathloom.domain.attempts.models import Attempt, AttemptState
from pathloom.domain.attempts.service import mark_attempts_paid
from pathloom.domain.enrollment.cancellation import cancel_unsubmitted_attempt
from pathloom.domain.institutions.models import Institution
from pathloom.domain.payments.errors import PurchaseAlreadyUsedError
from pathloom.domain.payments.models import Payment, PaymentPurpose, PaymentStatus
from pathloom.domain.subscriptions.models import Subscription
from pathloom.domain.subscriptions.seats import lock_subscription

ONE_DAY = timedelta(days=1)


def calculate_next_period(subscription_end: date | None, local_date: date) -> tuple[date, date]:
    """Return the first and last day of a year bought on `local_date`. No paid day is lost."""
    start = max(local_date, subscription_end + ONE_DAY) if subscription_end else local_date
    # Counting from the first of the month also works for a start on 29 February.
    anniversary = date(start.year + 1, start.month, 1) + (start.day - 1) * ONE_DAY
    return start, anniversary - ONE_DAY


async def grant_entitlements(
    db_session: AsyncSession, payments: Sequence[Payment], current_time: datetime
) -> None:
    sales_by_attempt_id = {
        payment.attempt_id: payment for payment in payments if payment.attempt_id
    }
    for attempt in await mark_attempts_paid(db_session, sales_by_attempt_id, current_time):
        # Cancelling and restoring an attempt can change its seat while its payment is pending.
        sales_by_attempt_id[attempt.id].wholesale_amount = attempt.wholesale_owed
    for payment in payments:
        if payment.purpose is not PaymentPurpose.ATTEMPT:
            await _grant_purchase(db_session, payment, current_time)


async def revoke_entitlement(db_session: AsyncSession, payment: Payment) -> None:
    if payment.attempt_id:
        await cancel_unsubmitted_attempt(db_session, payment.attempt_id)
    elif payment.purpose is PaymentPurpose.SEATS:
        await _revoke_seats(db_session, payment)
    elif payment.period_start:
        await _revoke_year(db_session, payment, payment.period_start)


async def _grant_purchase(
    db_session: AsyncSession, payment: Payment, current_time: datetime
) -> None:
    subscription = await _lock_subscription(db_session, payment)
    if payment.purpose is PaymentPurpose.SEATS:
        subscription.seats_remaining += payment.seat_count
    else:
        institution = await db_session.get_one(Institution, payment.institution_id)
        payment.period_start, payment.period_end = calculate_next_period(
            subscription.subscription_end, get_local_date(current_time, institution.time_zone)
        )
        subscription.subscription_end = payment.period_end


async def _revoke_seats(db_session: AsyncSession, payment: Payment) -> None:
    """Seats are used oldest first, so those of later purchases do not count as unused here."""
    subscription = await _lock_subscription(db_session, payment)
    later_seat_count = await db_session.scalar(
        select(func.sum(Payment.seat_count)).where(
            Payment.subscription_id == subscription.id,
            Payment.status == PaymentStatus.SUCCEEDED,
            Payment.paid_at > payment.paid_at,
        )
    )
    if subscription.seats_remaining - (later_seat_count or 0) < payment.seat_count:
        raise PurchaseAlreadyUsedError(f"seats of payment {payment.id} have been assigned")
    subscription.seats_remaining -= payment.seat_count


async def _revoke_year(db_session: AsyncSession, payment: Payment, period_start: date) -> None:
    subscription = await _lock_subscription(db_session, payment)
    institution = await db_session.get_one(Institution, payment.institution_id)
    has_covered_attempt = exists().where(
        Attempt.institution_id == payment.institution_id,
        Attempt.assessment_id == payment.assessment_id,
        Attempt.created_at >= get_day_start(period_start, institution.time_zone),
        Attempt.state != AttemptState.CANCELLED,
        Attempt.wholesale_owed == 0,
        ~Attempt.holds_seat,
    )
    is_renewed = subscription.subscription_end != payment.period_end
    if is_renewed or await db_session.scalar(select(has_covered_attempt)):
        raise PurchaseAlreadyUsedError(f"year of payment {payment.id} is used or renewed")
    subscription.subscription_end = await db_session.scalar(
        select(func.max(Payment.period_end)).where(
            Payment.subscription_id == subscription.id,
            Payment.status == PaymentStatus.SUCCEEDED,
            Payment.id != payment.id,
        )
    )


async def _lock_subscription(db_session: AsyncSession, payment: Payment) -> Subscription:
    return await lock_subscription(db_session, payment.institution_id, payment.subscription_id)
