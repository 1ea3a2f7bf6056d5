from collections import defaultdict
from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import ARRAY, Select, Uuid, any_, bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from pathloom.core.database import execute_without_orm
from pathloom.core.events import ProgressEvent, queue_event
from pathloom.domain.access.principal import Principal
from pathloom.domain.attempts.access import lock_attempt
from pathloom.domain.attempts.answer_upsert import (
    IS_ANSWERED,
    UPSERT_ANSWERS,
    UPSERT_ANSWERS_IF_STARTED,
)
from pathloom.domain.attempts.errors import InvalidAnswerError
from pathloom.domain.attempts.models import Answer
from pathloom.domain.attempts.rules import create_state_error, get_current_state
from pathloom.domain.attempts.schemas import ItemAnswer

SELECT_SELECTIONS = select(Answer.attempt_id, Answer.item_id, Answer.option_indexes).where(
    Answer.attempt_id == any_(bindparam("attempt_ids", type_=ARRAY(Uuid))), IS_ANSWERED
)


async def save_answers(
    db_session: AsyncSession,
    principal: Principal,
    attempt_id: UUID,
    answers: Sequence[ItemAnswer],
    current_time: datetime,
) -> None:
    assignment_id = await _run_upsert(
        db_session, UPSERT_ANSWERS_IF_STARTED, principal, attempt_id, answers, current_time
    )
    if assignment_id is None:
        attempt, assignment, _ = await lock_attempt(db_session, principal, attempt_id)
        raise create_state_error(attempt, get_current_state(attempt, assignment, current_time))
    event = ProgressEvent(
        "progress.updated", principal.institution_id, assignment_id, principal.membership_id
    )
    queue_event(db_session, event)


async def save_submitted_answers(
    db_session: AsyncSession,
    principal: Principal,
    attempt_id: UUID,
    answers: Sequence[ItemAnswer],
    current_time: datetime,
) -> None:
    """Save `answers` even after `closes_at`. The caller has locked the attempt and checked it."""
    if answers:
        await _run_upsert(db_session, UPSERT_ANSWERS, principal, attempt_id, answers, current_time)


async def load_answers(db_session: AsyncSession, attempt_id: UUID) -> list[ItemAnswer]:
    rows = await db_session.execute(
        select(Answer.item_id, Answer.option_indexes, Answer.revision).where(
            Answer.attempt_id == attempt_id
        )
    )
    return [ItemAnswer.model_validate(row._asdict()) for row in rows]


async def load_selections(
    db_session: AsyncSession, attempt_ids: Sequence[UUID]
) -> dict[UUID, dict[UUID, list[int]]]:
    """Return the option indexes of the answered items, by attempt ID and item ID."""
    rows = await execute_without_orm(db_session, SELECT_SELECTIONS, {"attempt_ids": attempt_ids})
    selections: dict[UUID, dict[UUID, list[int]]] = defaultdict(dict)
    for attempt_id, item_id, option_indexes in rows.all():
        selections[attempt_id][item_id] = option_indexes
    return selections


async def _run_upsert(
    db_session: AsyncSession,
    statement: Select[UUID, int],
    principal: Principal,
    attempt_id: UUID,
    answers: Sequence[ItemAnswer],
    current_time: datetime,
) -> UUID | None:
    """Return the ID of the assignment, or None if `statement` refused the attempt."""
    # One statement cannot update a row twice, so each item keeps only its highest revision.
    newest_answers = {
        answer.item_id: answer.model_dump(mode="json")
        for answer in sorted(answers, key=lambda answer: answer.revision)
    }
    parameters = {
        "own_attempt_id": attempt_id,
        "owner_id": principal.membership_id,
        "sent_answers": list(newest_answers.values()),
        "current_time": current_time,
    }
    row = (await execute_without_orm(db_session, statement, parameters)).one_or_none()
    if row is None:
        return None
    assignment_id, valid_count = row
    if invalid_count := len(newest_answers) - valid_count:
        raise InvalidAnswerError(
            f"{invalid_count} answers have an itemId or optionIndexes that the assessment lacks"
        )
    return assignment_id
