from datetime import datetime
from uuid import UUID

from sqlalchemy import case, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from pathloom.domain.access.principal import Principal
from pathloom.domain.attempts.access import lock_attempt
from pathloom.domain.attempts.models import OPEN_STATES, Attempt, AttemptState
from pathloom.domain.attempts.notifications import notify_of_extra_time
from pathloom.domain.enrollment.announcements import (
    CLOSING_TIME_TITLE,
    notify_candidates,
    queue_state_events,
)
from pathloom.domain.enrollment.errors import ClosingTimeError, ExtraTimeUnavailableError
from pathloom.domain.enrollment.scope import get_editable_assignment
from pathloom.domain.institutions.service import lock_institution

STATE_BEFORE_EXPIRY = case(
    (Attempt.started_at.is_not(None), AttemptState.STARTED.value),
    (Attempt.paid_at.is_not(None), AttemptState.PAID.value),
    else_=AttemptState.INVITED.value,
)


def validate_closing_time(closes_at: datetime, opens_at: datetime, current_time: datetime) -> None:
    if closes_at <= max(opens_at, current_time):
        raise ClosingTimeError(f"closesAt {closes_at} must be after opensAt and the current time")


async def change_closing_time(
    db_session: AsyncSession,
    principal: Principal,
    assignment_id: UUID,
    closes_at: datetime,
    current_time: datetime,
) -> None:
    """Move `closes_at`, reopen expired attempts, and notify everyone who has yet to submit."""
    # A statement import holds this lock while it locks many attempts, so the two cannot deadlock.
    await lock_institution(db_session, principal.institution_id)
    assignment = await get_editable_assignment(db_session, principal, assignment_id)
    validate_closing_time(closes_at, assignment.opens_at, current_time)
    if closes_at == assignment.closes_at:
        return
    assignment.closes_at = closes_at
    # The update waits for a running expiry job, so the next statement sees what the job expired.
    await db_session.flush()
    await db_session.execute(
        update(Attempt)
        .where(Attempt.assignment_id == assignment_id, Attempt.state == AttemptState.EXPIRED)
        .values(state=STATE_BEFORE_EXPIRY)
    )
    is_open = (Attempt.assignment_id == assignment_id) & Attempt.state.in_(OPEN_STATES)
    candidate_ids = list(await db_session.scalars(select(Attempt.candidate_id).where(is_open)))
    queue_state_events(db_session, assignment, candidate_ids)
    await notify_candidates(
        db_session,
        assignment,
        candidate_ids,
        CLOSING_TIME_TITLE,
        time_zone=principal.time_zone,
        current_time=current_time,
    )


async def set_extra_time(
    db_session: AsyncSession,
    principal: Principal,
    attempt_id: UUID,
    extra_time_min: int,
    current_time: datetime,
) -> None:
    attempt, assignment, assessment = await lock_attempt(db_session, principal, attempt_id)
    if not assessment.is_timed or attempt.state not in OPEN_STATES:
        raise ExtraTimeUnavailableError(f"attempt {attempt_id} is not an open, timed attempt")
    if extra_time_min == attempt.extra_time_min:
        return
    attempt.extra_time_min = extra_time_min
    await notify_of_extra_time(db_session, assessment, attempt, current_time)
    queue_state_events(db_session, assignment, [attempt.candidate_id])
