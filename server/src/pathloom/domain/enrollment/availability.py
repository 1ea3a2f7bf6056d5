"""The self-registration assignments that a candidate can join."""

from datetime import datetime
from functools import partial
from uuid import UUID

from sqlalchemy import ColumnElement, exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from pathloom.core.clock import get_local_date
from pathloom.core.money import Currency
from pathloom.core.pagination import AnyRow, AnySelect, Page, PageRequest, fetch_page
from pathloom.domain.access.principal import Principal
from pathloom.domain.assignments.models import Assignment, AssignmentGroup, EnrollmentMode
from pathloom.domain.attempts.models import Attempt
from pathloom.domain.catalog.models import Assessment
from pathloom.domain.currencies.exchange_rates import ExchangeRates, load_exchange_rates
from pathloom.domain.enrollment.attempt_creation import ENROLLED_COUNT
from pathloom.domain.enrollment.pricing import find_terms_error, get_candidate_price, needs_seat
from pathloom.domain.enrollment.schemas import AvailableAssignment
from pathloom.domain.groups.scope import select_containing_group_ids
from pathloom.domain.institutions.models import Institution
from pathloom.domain.subscriptions.models import Subscription
from pathloom.domain.subscriptions.seats import is_subscription_expired


def build_offer_filter(candidate_id: UUID) -> ColumnElement[bool]:
    """Match the self-registration assignments whose target groups contain `candidate_id`."""
    targeting_ids = select(AssignmentGroup.assignment_id).where(
        AssignmentGroup.group_id.in_(select_containing_group_ids(candidate_id))
    )
    return (Assignment.mode == EnrollmentMode.SELF_REGISTER) & Assignment.id.in_(targeting_ids)


async def list_available_assignments(
    db_session: AsyncSession,
    principal: Principal,
    page_request: PageRequest,
    current_time: datetime,
) -> Page[AvailableAssignment]:
    has_attempt = exists().where(
        Attempt.assignment_id == Assignment.id, Attempt.candidate_id == principal.membership_id
    )
    statement = _select_offers().where(
        Assignment.institution_id == principal.institution_id,
        Assignment.closes_at > current_time,
        build_offer_filter(principal.membership_id),
        ~has_attempt,
    )
    rates = await load_exchange_rates(db_session)
    return await fetch_page(
        db_session,
        statement,
        page_request,
        sort_columns=[Assignment.closes_at, Assignment.id],
        build_item=partial(_build_offer, rates=rates, current_time=current_time),
    )


async def describe_available_assignment(
    db_session: AsyncSession, assignment: Assignment, current_time: datetime
) -> AvailableAssignment:
    result = await db_session.execute(_select_offers().where(Assignment.id == assignment.id))
    return _build_offer(result.one(), await load_exchange_rates(db_session), current_time)


def _select_offers() -> AnySelect:
    return (
        select(
            Assignment,
            Assessment,
            Subscription,
            Institution.currency,
            Institution.time_zone,
            ENROLLED_COUNT.label("enrolled_count"),
        )
        .join(Assessment, Assessment.id == Assignment.assessment_id)
        .join(Subscription, Subscription.id == Assignment.subscription_id)
        .join(Institution, Institution.id == Assignment.institution_id)
    )


def _build_offer(row: AnyRow, rates: ExchangeRates, current_time: datetime) -> AvailableAssignment:
    assignment: Assignment = row.Assignment
    subscription: Subscription = row.Subscription
    assessment: Assessment = row.Assessment
    cost = rates.convert_amount(assessment.wholesale_cost, assessment.currency, row.currency)
    terms_error = find_terms_error(subscription, assessment, assignment.payer, cost)
    is_at_limit = assignment.seat_limit is not None and row.enrolled_count >= assignment.seat_limit
    lacks_seat = needs_seat(subscription, assignment.payer) and subscription.seats_remaining == 0
    is_expired = is_subscription_expired(subscription, get_local_date(current_time, row.time_zone))
    return AvailableAssignment(
        id=assignment.id,
        assessment=row.Assessment,
        opens_at=assignment.opens_at,
        closes_at=assignment.closes_at,
        price=get_candidate_price(subscription, assignment.payer),
        currency=Currency.model_validate(row.currency),
        is_full=is_at_limit or lacks_seat or is_expired or terms_error is not None,
    )
