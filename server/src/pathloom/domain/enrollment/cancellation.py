from uuid import UUID

from sqlalchemy import ColumnElement, update
from sqlalchemy.ext.asyncio import AsyncSession

from pathloom.domain.access.principal import Principal
from pathloom.domain.assignments.models import Assignment
from pathloom.domain.attempts.access import lock_attempt
from pathloom.domain.attempts.assignment_scope import get_visible_assignment
from pathloom.domain.attempts.models import COMPLETED_STATES, Attempt, AttemptState
from pathloom.domain.enrollment.announcements import queue_state_events
from pathloom.domain.enrollment.errors import AttemptNotCancellableError
from pathloom.domain.enrollment.scope import build_visible_attempt_filter
from pathloom.domain.institutions.service import lock_institution
from pathloom.domain.subscriptions.seats import return_seats

# A restarted attempt counts as started, because a phone can still hold answers to it.
IS_UNUSED = (
    Attempt.started_at.is_(None) & Attempt.restarted_at.is_(None) & Attempt.paid_at.is_(None)
)
IS_CANCELLABLE = Attempt.state.in_([AttemptState.INVITED, AttemptState.EXPIRED]) & IS_UNUSED


async def cancel_attempt(db_session: AsyncSession, principal: Principal, attempt_id: UUID) -> None:
    """Cancel an attempt that is neither started nor paid. A retry changes nothing."""
    attempt, assignment, _ = await lock_attempt(db_session, principal, attempt_id)
    if attempt.state is AttemptState.CANCELLED:
        return
    attempt_filter = (Attempt.id == attempt_id) & IS_CANCELLABLE
    if await _cancel_attempts(db_session, assignment, attempt_filter) == 0:
        raise AttemptNotCancellableError(f"attempt {attempt_id} is started or paid")


async def cancel_unused_attempts(
    db_session: AsyncSession, principal: Principal, assignment_id: UUID
) -> int:
    """Cancel every attempt in the caller's scope that is neither started nor paid."""
    # A statement import holds this lock while it locks many attempts, so the two cannot deadlock.
    await lock_institution(db_session, principal.institution_id)
    assignment = await get_visible_assignment(db_session, principal, assignment_id)
    attempt_filter = build_visible_attempt_filter(principal) & IS_CANCELLABLE
    return await _cancel_attempts(db_session, assignment, attempt_filter)


async def cancel_unsubmitted_attempt(db_session: AsyncSession, attempt_id: UUID) -> None:
    """Cancel a refunded attempt, also a started one. A submitted attempt stays as it is."""
    attempt = await db_session.get_one(Attempt, attempt_id)
    assignment = await db_session.get_one(Assignment, attempt.assignment_id)
    attempt_filter = (Attempt.id == attempt_id) & Attempt.state.not_in(COMPLETED_STATES)
    await _cancel_attempts(db_session, assignment, attempt_filter)


async def _cancel_attempts(
    db_session: AsyncSession, assignment: Assignment, attempt_filter: ColumnElement[bool]
) -> int:
    """Cancel the attempts that match `attempt_filter`, return their seats, and count them."""
    statement = (
        update(Attempt)
        .where(
            Attempt.assignment_id == assignment.id,
            Attempt.state != AttemptState.CANCELLED,
            attempt_filter,
        )
        .values(state=AttemptState.CANCELLED, holds_seat=False)
        .returning(Attempt.candidate_id)
    )
    ids_with_seat = list(await db_session.scalars(statement.where(Attempt.holds_seat)))
    ids_without_seat = list(await db_session.scalars(statement.where(~Attempt.holds_seat)))
    if ids_with_seat:
        await return_seats(db_session, assignment.subscription_id, len(ids_with_seat))
    candidate_ids = ids_with_seat + ids_without_seat
    queue_state_events(db_session, assignment, candidate_ids)
    return len(candidate_ids)
