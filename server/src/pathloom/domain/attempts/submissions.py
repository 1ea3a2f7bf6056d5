from collections import defaultdict
from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from pathloom.domain.access.principal import Principal
from pathloom.domain.assignments.models import Assignment
from pathloom.domain.attempts import errors, rules
from pathloom.domain.attempts.access import lock_attempt, select_assignment_attempts
from pathloom.domain.attempts.answers import (
    AnswerWrite,
    load_answers,
    load_selections,
    save_to_locked_attempt,
)
from pathloom.domain.attempts.models import COMPLETED_STATES, Attempt, AttemptState
from pathloom.domain.attempts.notifications import notify_of_late_submission, queue_state_event
from pathloom.domain.attempts.results import load_submitted_scales, score_attempts
from pathloom.domain.attempts.schemas import AcceptedSubmissions, ItemAnswer, SubmissionReceipt
from pathloom.domain.catalog.models import Assessment


async def submit_attempt(
    db_session: AsyncSession,
    principal: Principal,
    attempt_id: UUID,
    answers: Sequence[ItemAnswer],
    current_time: datetime,
) -> SubmissionReceipt:
    """Save `answers` and complete the attempt. A repeated call changes nothing."""
    attempt, assignment, assessment = await lock_attempt(db_session, principal, attempt_id)
    state = rules.get_current_state(attempt, assignment, current_time)
    was_started = attempt.started_at is not None or attempt.restarted_at is not None
    ignored_answer_count = 0
    if state in COMPLETED_STATES:
        ignored_answer_count = await _count_unsaved_answers(db_session, attempt_id, answers)
    elif state is AttemptState.STARTED or (state is AttemptState.EXPIRED and was_started):
        write = AnswerWrite(principal, attempt_id, answers)
        await save_to_locked_attempt(db_session, write, current_time)
        await _complete_attempt(db_session, attempt, assignment, assessment, current_time)
    else:
        raise rules.create_state_error(attempt, state)
    return SubmissionReceipt(
        id=attempt.id,
        state=attempt.state,
        is_synced_late=attempt.is_synced_late,
        ignored_answer_count=ignored_answer_count,
        scales=await load_submitted_scales(db_session, attempt),
    )


async def accept_late_submission(
    db_session: AsyncSession, principal: Principal, attempt_id: UUID, current_time: datetime
) -> None:
    attempt, _, assessment = await lock_attempt(db_session, principal, attempt_id)
    if attempt.state not in COMPLETED_STATES:
        raise errors.AttemptNotSubmittedError(f"attempt {attempt_id} is {attempt.state}")
    if attempt.state is AttemptState.SUBMITTED:
        selections = await load_selections(db_session, [attempt_id])
        await score_attempts(db_session, assessment, [attempt], selections, current_time)


async def accept_all_late_submissions(
    db_session: AsyncSession,
    principal: Principal,
    assignment_id: UUID | None,
    current_time: datetime,
) -> AcceptedSubmissions:
    statement = await select_assignment_attempts(db_session, principal, assignment_id)
    rows = await db_session.execute(
        statement.where(Attempt.state == AttemptState.SUBMITTED)
        # A fixed order of row locks keeps concurrent calls from deadlocking.
        .order_by(Attempt.assessment_id, Attempt.id)
        .with_for_update(of=Attempt)
    )
    attempts_by_assessment: dict[Assessment, list[Attempt]] = defaultdict(list)
    for attempt, _, assessment in rows:
        attempts_by_assessment[assessment].append(attempt)
    for assessment, attempts in attempts_by_assessment.items():
        selections = await load_selections(db_session, [attempt.id for attempt in attempts])
        await score_attempts(db_session, assessment, attempts, selections, current_time)
    return AcceptedSubmissions(accepted_count=sum(map(len, attempts_by_assessment.values())))


async def _complete_attempt(
    db_session: AsyncSession,
    attempt: Attempt,
    assignment: Assignment,
    assessment: Assessment,
    current_time: datetime,
) -> None:
    selections = await load_selections(db_session, [attempt.id])
    _require_enough_answers(assessment, answered_count=len(selections[attempt.id]))
    attempt.submitted_at = current_time
    attempt.is_synced_late = rules.is_late_arrival(attempt, assignment, assessment, current_time)
    if attempt.is_synced_late and current_time >= assignment.closes_at:
        attempt.state = AttemptState.SUBMITTED
        queue_state_event(db_session, attempt)
        await notify_of_late_submission(db_session, assessment, attempt, current_time)
    else:
        await score_attempts(db_session, assessment, [attempt], selections, current_time)


def _require_enough_answers(assessment: Assessment, *, answered_count: int) -> None:
    if answered_count == 0:
        raise errors.AttemptEmptyError("an attempt with no answers cannot be submitted")
    if answered_count < rules.get_required_answer_count(assessment):
        blank_count = assessment.item_count - answered_count
        raise errors.AttemptIncompleteError(
            f"{blank_count} items of an untimed assessment are blank", blank_count=blank_count
        )


async def _count_unsaved_answers(
    db_session: AsyncSession, attempt_id: UUID, answers: Sequence[ItemAnswer]
) -> int:
    saved_answers = await load_answers(db_session, attempt_id)
    saved_revisions = {answer.item_id: answer.revision for answer in saved_answers}
    return sum(answer.revision > saved_revisions.get(answer.item_id, -1) for answer in answers)
