"""What the assignment builder shows before anything is created."""

from datetime import datetime

from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession

from pathloom.core.clock import get_local_date
from pathloom.core.errors import NotFoundError
from pathloom.core.pagination import AnyRow, Page, PageRequest, fetch_page
from pathloom.domain.access.principal import Principal
from pathloom.domain.access.roles import Role
from pathloom.domain.catalog.models import Assessment
from pathloom.domain.enrollment.pricing import (
    convert_wholesale_cost,
    get_candidate_price,
    needs_seat,
)
from pathloom.domain.enrollment.schemas import (
    AssignableSubscription,
    AssignmentPreview,
    AssignmentTerms,
)
from pathloom.domain.enrollment.targets import filter_initial_enrollees, resolve_targets
from pathloom.domain.subscriptions.models import Subscription
from pathloom.domain.subscriptions.seats import is_subscription_expired


async def list_assignable_subscriptions(
    db_session: AsyncSession,
    principal: Principal,
    page_request: PageRequest,
    current_time: datetime,
) -> Page[AssignableSubscription]:
    local_date = get_local_date(current_time, principal.time_zone)

    def build_item(row: AnyRow) -> AssignableSubscription:
        subscription: Subscription = row.Subscription
        return AssignableSubscription(
            id=subscription.id,
            assessment=row.Assessment,
            pricing_model=subscription.pricing_model,
            seats_remaining=subscription.seats_remaining,
            subscription_end=subscription.subscription_end,
            is_expired=is_subscription_expired(subscription, local_date),
        )

    return await fetch_page(
        db_session,
        _select_subscriptions(principal),
        page_request,
        sort_columns=[Assessment.title, Subscription.id],
        build_item=build_item,
    )


async def preview_assignment(
    db_session: AsyncSession, principal: Principal, terms: AssignmentTerms, current_time: datetime
) -> AssignmentPreview:
    statement = _select_subscriptions(principal).where(Subscription.id == terms.subscription_id)
    row = (await db_session.execute(statement)).one_or_none()
    if row is None:
        raise NotFoundError(f"subscription {terms.subscription_id} does not exist")
    subscription, assessment = row
    target_ids = await resolve_targets(db_session, principal, terms)
    needs_seats = needs_seat(subscription, terms.payer)
    seat_count = len(filter_initial_enrollees(terms, target_ids)) if needs_seats else 0
    wholesale_cost = await convert_wholesale_cost(db_session, assessment, principal.currency)
    local_date = get_local_date(current_time, principal.time_zone)
    is_admin = principal.role is Role.ADMIN
    return AssignmentPreview(
        candidate_count=len(target_ids),
        needs_seats=needs_seats,
        seat_count=seat_count,
        seats_remaining=subscription.seats_remaining,
        missing_seat_count=max(seat_count - subscription.seats_remaining, 0),
        is_subscription_expired=is_subscription_expired(subscription, local_date),
        retail_price=get_candidate_price(subscription, terms.payer) if is_admin else None,
        seat_cost=seat_count * wholesale_cost if is_admin else None,
    )


def _select_subscriptions(principal: Principal) -> Select[Subscription, Assessment]:
    return (
        select(Subscription, Assessment)
        .join(Assessment, Assessment.id == Subscription.assessment_id)
        .where(Subscription.institution_id == principal.institution_id)
    )
