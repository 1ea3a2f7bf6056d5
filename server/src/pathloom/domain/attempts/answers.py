from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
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
    UPSERT_ANSWERS_IF_AVAILABLE,
)
from pathloom.domain.attempts.errors import InvalidAnswerError
from pathloom.domain.attempts.models import Answer, AttemptState
from pathloom.domain.attempts.rules import create_state_error, get_current_state
from pathloom.domain.attempts.schemas import ItemAnswer

SELECT_SELECTIONS = select(Answer.attempt_id, Answer.item_id, Answer.option_indexes).where(
    Answer.attempt_id == any_(bindparam("attempt_ids", type_=ARRAY(Uuid))), IS_ANSWERED
)


@dataclass(frozen=True)
class AnswerWrite:
    """The answers of one request."""

    principal: Principal
    attempt_id: UUID
    answers: Sequence[ItemAnswer]


async def save_answers_across_tenants(
    db_session: AsyncSession, writes: Sequence[AnswerWrite], current_time: datetime
) -> list[bool]:
    """Run one statement that waits for no lock, and return whether it saved each of `writes`.

    Pass an unsaved write to `save_answers`, which waits for its attempt or raises the reason.
    """
    assignment_ids = await _run_upsert(
        db_session, UPSERT_ANSWERS_IF_AVAILABLE, writes, current_time
    )
    for write_index, assignment_id in assignment_ids.items():
        _queue_progress_event(db_session, writes[write_index].principal, assignment_id)
    return [write_index in assignment_ids for write_index in range(len(writes))]


async def save_answers(
    db_session: AsyncSession, write: AnswerWrite, current_time: datetime
) -> None:
    attempt, assignment, _ = await lock_attempt(db_session, write.principal, write.attempt_id)
    state = get_current_state(attempt, assignment, current_time)
    if state is not AttemptState.STARTED:
        raise create_state_error(attempt, state)
    await save_to_locked_attempt(db_session, write, current_time)
    _queue_progress_event(db_session, write.principal, assignment.id)


async def save_to_locked_attempt(
    db_session: AsyncSession, write: AnswerWrite, current_time: datetime
) -> None:
    """Save `write` even after `closes_at`. The caller has locked the attempt and checked it."""
    if write.answers and not await _run_upsert(db_session, UPSERT_ANSWERS, [write], current_time):
        raise InvalidAnswerError(
            f"attempt {write.attempt_id} got an itemId or optionIndexes that its assessment lacks"
        )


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
    statement: Select[int, UUID],
    writes: Sequence[AnswerWrite],
    current_time: datetime,
) -> dict[int, UUID]:
    """Return the assignment ID of each saved write, by its index in `writes`."""
    sent_answers = [
        {
            "write_index": write_index,
            "attempt_id": str(write.attempt_id),
            "candidate_id": str(write.principal.membership_id),
            **answer.model_dump(mode="json"),
        }
        for write_index, write in enumerate(writes)
        for answer in write.answers
    ]
    parameters = {
        "attempt_ids": [write.attempt_id for write in writes],
        "sent_answers": sent_answers,
        "current_time": current_time,
    }
    return dict((await execute_without_orm(db_session, statement, parameters)).all())


def _queue_progress_event(
    db_session: AsyncSession, principal: Principal, assignment_id: UUID
) -> None:
    event = ProgressEvent(
        "progress.updated", principal.institution_id, assignment_id, principal.membership_id
    )
    queue_event(db_session, event)
