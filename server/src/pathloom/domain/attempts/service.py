"""The state changes of an attempt before its submission."""

from collections.abc import Iterable
from datetime import datetime
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from pathloom.core.events import ProgressEvent, queue_event
from pathloom.core.queries import match_any
from pathloom.domain.access.principal import Principal, require_active_institution
from pathloom.domain.assignments.models import Assignment
from pathloom.domain.attempts import errors, rules
from pathloom.domain.attempts.access import lock_attempt
from pathloom.domain.attempts.content import load_content
from pathloom.domain.attempts.models import OPEN_STATES, Attempt, AttemptState
from pathloom.domain.attempts.notifications import notify_of_restart, queue_state_event
from pathloom.domain.attempts.rules import AttemptStep
from pathloom.domain.attempts.schemas import StartedAttempt
from pathloom.domain.audit.models import AuditAction
from pathloom.domain.audit.service import record_member_action


async def mark_attempts_paid(
    db_session: AsyncSession, attempt_ids: Iterable[UUID], current_time: datetime
) -> list[Attempt]:
    """Return the attempts that changed. One that is paid, expired or cancelled stays as it is."""
    result = await db_session.scalars(
        update(Attempt)
        .where(
            match_any(Attempt.id, attempt_ids),
            Attempt.state == AttemptState.INVITED,
            Attempt.assignment_id == Assignment.id,
            Assignment.closes_at > current_time,
        )
        .values(state=AttemptState.PAID, paid_at=current_time)
        .returning(Attempt)
    )
    attempts = list(result)
    for attempt in attempts:
        queue_state_event(db_session, attempt)
    return attempts


async def start_attempt(
    db_session: AsyncSession, principal: Principal, attempt_id: UUID, current_time: datetime
) -> StartedAttempt:
    """Start the attempt, or resume it with its original start time and its saved answers."""
    attempt, assignment, assessment = await lock_attempt(db_session, principal, attempt_id)
    match rules.get_next_step(attempt, assignment, current_time):
        case AttemptStep.START:
            require_active_institution(principal)
            attempt.state, attempt.started_at = AttemptState.STARTED, current_time
            queue_state_event(db_session, attempt)
        case AttemptStep.AWAIT_OPENING:
            raise errors.AttemptNotOpenError(f"assignment opens at {assignment.opens_at}")
        case AttemptStep.PAY:
            raise errors.AttemptUnpaidError(f"attempt {attempt_id} has no succeeded payment")
    return await load_content(db_session, attempt, assignment, assessment, current_time)


async def restart_attempt(
    db_session: AsyncSession, principal: Principal, attempt_id: UUID, current_time: datetime
) -> None:
    """Give an attempt with no answers its full time again, on the same seat and payment."""
    attempt, assignment, assessment = await lock_attempt(db_session, principal, attempt_id)
    state = rules.get_current_state(attempt, assignment, current_time)
    if state is not AttemptState.STARTED:
        raise rules.create_state_error(attempt, state)
    if attempt.answered_count:
        raise errors.AttemptHasAnswersError(f"attempt {attempt_id} has answers")
    attempt.state = AttemptState.PAID if attempt.paid_at else AttemptState.INVITED
    attempt.started_at = attempt.last_answered_at = None
    attempt.restarted_at = current_time
    queue_state_event(db_session, attempt)
    await notify_of_restart(db_session, assessment, attempt, current_time)
    record_member_action(
        db_session,
        principal,
        AuditAction.ATTEMPT_RESTARTED,
        current_time,
        subject_id=attempt.candidate_id,
        details={"attempt_id": str(attempt_id)},
    )


async def expire_attempts_across_tenants(db_session: AsyncSession, current_time: datetime) -> None:
    # Locking the assignments too skips one whose `closes_at` is being extended.
    due_ids = (
        select(Attempt.id)
        .join(Assignment, Assignment.id == Attempt.assignment_id)
        .where(Attempt.state.in_(OPEN_STATES), Assignment.closes_at <= current_time)
        .with_for_update(key_share=True, skip_locked=True)
    )
    rows = await db_session.execute(
        update(Attempt)
        .where(Attempt.id.in_(due_ids))
        .values(state=AttemptState.EXPIRED)
        .returning(Attempt.institution_id, Attempt.assignment_id, Attempt.candidate_id)
        .execution_options(synchronize_session=False)
    )
    for row in rows.all():
        queue_event(db_session, ProgressEvent("attempt.state", *row))
