"""Seat accounting: what an attempt uses up, and what is still owed for it."""

from datetime import date
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from pathloom.core.errors import NotFoundError
from pathloom.domain.subscriptions.errors import SeatsExhaustedError, SubscriptionExpiredError
from pathloom.domain.subscriptions.models import PricingModel, Subscription


async def lock_subscription(
    db_session: AsyncSession, institution_id: UUID, subscription_id: UUID
) -> Subscription:
    subscription = await db_session.scalar(
        select(Subscription)
        .where(Subscription.id == subscription_id, Subscription.institution_id == institution_id)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )
    if subscription is None:
        raise NotFoundError(f"subscription {subscription_id} does not exist")
    return subscription


def is_subscription_expired(subscription: Subscription, local_date: date) -> bool:
    """A yearly subscription that was never paid for counts as expired."""
    return subscription.pricing_model is PricingModel.SUBSCRIPTION and (
        subscription.subscription_end is None or subscription.subscription_end < local_date
    )


def require_unexpired_subscription(subscription: Subscription, local_date: date) -> None:
    if is_subscription_expired(subscription, local_date):
        raise SubscriptionExpiredError(
            f"subscription {subscription.id} does not cover {local_date}",
            subscription_id=subscription.id,
        )


def take_seats(subscription: Subscription, seat_count: int) -> None:
    """Take all of `seat_count` or none. `subscription` must come from `lock_subscription`."""
    if seat_count > subscription.seats_remaining:
        raise SeatsExhaustedError(
            f"seat_count {seat_count} exceeds seats_remaining {subscription.seats_remaining}",
            subscription_id=subscription.id,
            missing_seat_count=seat_count - subscription.seats_remaining,
        )
    subscription.seats_remaining -= seat_count


async def return_seats(db_session: AsyncSession, subscription_id: UUID, seat_count: int) -> None:
    await db_session.execute(
        update(Subscription)
        .where(Subscription.id == subscription_id)
        .values(seats_remaining=Subscription.seats_remaining + seat_count)
    )
