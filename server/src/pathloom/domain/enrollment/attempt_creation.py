"""The one path that creates attempts, for staff and for self-registration."""

from collections.abc import Collection
from dataclasses import asdict
from datetime import datetime
from uuid import UUID

from sqlalchemy import ScalarSelect, exists, func, literal, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from pathloom.core.clock import get_local_date
from pathloom.core.queries import match_any
from pathloom.domain.assignments.models import Assignment
from pathloom.domain.attempts.models import Attempt, AttemptState
from pathloom.domain.catalog.models import Assessment
from pathloom.domain.enrollment.announcements import queue_state_events
from pathloom.domain.enrollment.cancellation import IS_UNUSED
from pathloom.domain.enrollment.errors import AssignmentFullError, EnrollmentClosedError
from pathloom.domain.enrollment.pricing import AttemptTerms, calculate_attempt_terms
from pathloom.domain.institutions.models import Institution
from pathloom.domain.memberships.models import Membership
from pathloom.domain.subscriptions.seats import (
    lock_subscription,
    require_unexpired_subscription,
    take_seats,
)

ENROLLED_COUNT: ScalarSelect[int] = (
    select(func.count())
    .where(Attempt.assignment_id == Assignment.id, Attempt.state != AttemptState.CANCELLED)
    .correlate(Assignment)
    .scalar_subquery()
)


def require_open_enrollment(assignment: Assignment, current_time: datetime) -> None:
    if assignment.closes_at <= current_time:
        raise EnrollmentClosedError(f"assignment {assignment.id} closed at {assignment.closes_at}")


async def enroll_candidates(
    db_session: AsyncSession,
    assignment: Assignment,
    candidate_ids: Collection[UUID],
    current_time: datetime,
) -> list[UUID]:
    """Give an attempt and its seat to each of `candidate_ids` that has none, and return those.

    The subscription's row lock serializes enrollments, which protects the seats and `seat_limit`.
    A refusal after the insert relies on the transaction's rollback.
    """
    require_open_enrollment(assignment, current_time)
    institution = await db_session.get_one(Institution, assignment.institution_id)
    assessment = await db_session.get_one(Assessment, assignment.assessment_id)
    subscription = await lock_subscription(db_session, institution.id, assignment.subscription_id)
    require_unexpired_subscription(
        subscription, get_local_date(current_time, institution.time_zone)
    )
    terms = await calculate_attempt_terms(
        db_session, subscription, assessment, payer=assignment.payer, currency=institution.currency
    )
    enrolled_ids = await _upsert_attempts(
        db_session, assignment, candidate_ids, terms, current_time
    )
    await _require_within_seat_limit(db_session, assignment)
    if terms.holds_seat:
        take_seats(subscription, len(enrolled_ids))
        await db_session.flush()
    queue_state_events(db_session, assignment, enrolled_ids)
    return enrolled_ids


async def _upsert_attempts(
    db_session: AsyncSession,
    assignment: Assignment,
    candidate_ids: Collection[UUID],
    terms: AttemptTerms,
    current_time: datetime,
) -> list[UUID]:
    """Insert attempts, and restore those that were cancelled before any use."""
    values = asdict(terms) | {
        "institution_id": assignment.institution_id,
        "assignment_id": assignment.id,
        "assessment_id": assignment.assessment_id,
        "state": AttemptState.INVITED,
        "created_at": current_time,
    }
    is_restorable = (Attempt.state == AttemptState.CANCELLED) & IS_UNUSED
    # ON CONFLICT would lock the other attempts too, and deadlock with their cancellation.
    is_enrolled = exists().where(
        Attempt.assignment_id == assignment.id,
        Attempt.candidate_id == Membership.id,
        ~is_restorable,
    )
    columns = Attempt.__table__.c
    rows = select(
        func.gen_random_uuid(),
        Membership.id,
        *(literal(value, columns[name].type) for name, value in values.items()),
    ).where(match_any(Membership.id, candidate_ids), ~is_enrolled)
    # A restored attempt keeps its retail_price, because a pending payment may name that amount.
    # Its wholesale_owed is therefore capped at that price, and at an earlier nonzero value.
    restored_values = {name: values[name] for name in ("state", "holds_seat", "created_at")}
    restored_values["wholesale_owed"] = func.least(
        terms.wholesale_owed,
        func.nullif(Attempt.wholesale_owed, 0),
        func.coalesce(Attempt.retail_price, 0),
    )
    enrolled_ids = await db_session.scalars(
        insert(Attempt)
        .from_select(["id", "candidate_id", *values], rows)
        .on_conflict_do_update(
            index_elements=[Attempt.assignment_id, Attempt.candidate_id],
            set_=restored_values,
            where=is_restorable,
        )
        .returning(columns.candidate_id)
    )
    return list(enrolled_ids)


async def _require_within_seat_limit(db_session: AsyncSession, assignment: Assignment) -> None:
    if assignment.seat_limit is None:
        return
    statement = select(ENROLLED_COUNT).where(Assignment.id == assignment.id)
    if (await db_session.scalars(statement)).one() > assignment.seat_limit:
        raise AssignmentFullError(f"assignment {assignment.id} has reached its seat_limit")
