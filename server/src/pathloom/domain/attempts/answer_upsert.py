"""Saving answers is the busiest request, so all of it is one prebuilt statement.

The statement checks the attempt and the options, upserts by revision and counts the progress.
Its parameters are `own_attempt_id`, `owner_id`, `sent_answers` and `current_time`.
"""

from uuid import UUID

from sqlalchemy import (
    CTE,
    ColumnElement,
    Integer,
    Select,
    all_,
    bindparam,
    column,
    false,
    func,
    select,
    update,
)
from sqlalchemy.dialects.postgresql import JSONB, insert

from pathloom.domain.assignments.models import Assignment
from pathloom.domain.attempts.models import Answer, Attempt, AttemptState
from pathloom.domain.catalog.models import Item, ItemType

IS_ANSWERED = func.cardinality(Answer.option_indexes) > 0
SENT_ANSWERS = bindparam("sent_answers", type_=JSONB)


def _build_statement(*attempt_conditions: ColumnElement[bool]) -> Select[UUID, int]:
    """Select the assignment ID and the number of valid answers. Save all answers or none.

    There is no row when the attempt is someone else's or fails `attempt_conditions`.
    """
    attempt = (
        select(Attempt.id, Attempt.institution_id, Attempt.assignment_id, Attempt.assessment_id)
        .join(Assignment, Assignment.id == Attempt.assignment_id)
        .where(
            Attempt.id == bindparam("own_attempt_id"),
            Attempt.candidate_id == bindparam("owner_id"),
            *attempt_conditions,
        )
        # The lock waits for a running submission, after which the state is checked again.
        .with_for_update(key_share=True, of=Attempt)
        .cte("attempt")
    )
    valid_answers = _select_valid_answers(attempt)
    valid_count = select(func.count()).select_from(valid_answers).scalar_subquery()
    are_all_valid = valid_count == func.jsonb_array_length(SENT_ANSWERS)
    return select(attempt.c.assignment_id, valid_count).add_cte(
        _update_progress(_upsert_answers(valid_answers, are_all_valid))
    )


def _select_valid_answers(attempt: CTE) -> CTE:
    sent = (
        func.jsonb_to_recordset(SENT_ANSWERS)
        .table_valued(
            column("item_id", Answer.item_id.type),
            column("option_indexes", Answer.option_indexes.type),
            column("revision", Answer.revision.type),
        )
        .render_derived("sent", with_types=True)
    )
    return (
        select(attempt.c.institution_id, attempt.c.id.label("attempt_id"), sent)
        .join_from(attempt, Item, Item.assessment_id == attempt.c.assessment_id)
        .join(sent, sent.c.item_id == Item.id)
        .where(
            func.jsonb_array_length(Item.options) > all_(sent.c.option_indexes),
            (Item.type == ItemType.MULTI) | (func.cardinality(sent.c.option_indexes) <= 1),
        )
        .cte("valid_answers")
    )


def _upsert_answers(valid_answers: CTE, condition: ColumnElement[bool]) -> CTE:
    insertion = insert(Answer).from_select(
        [*valid_answers.c.keys(), "was_answered"], select(valid_answers, false()).where(condition)
    )
    count_change = IS_ANSWERED.cast(Integer) - Answer.was_answered.cast(Integer)
    return (
        insertion.on_conflict_do_update(
            index_elements=[Answer.attempt_id, Answer.item_id],
            set_={
                "option_indexes": insertion.excluded.option_indexes,
                "revision": insertion.excluded.revision,
                "was_answered": IS_ANSWERED,
            },
            where=Answer.revision < insertion.excluded.revision,
        )
        .returning(Answer.attempt_id, count_change.label("count_change"))
        .cte("saved_answers")
    )


def _update_progress(saved_answers: CTE) -> CTE:
    count_change = select(func.sum(saved_answers.c.count_change)).scalar_subquery()
    return (
        update(Attempt)
        .where(Attempt.id.in_(select(saved_answers.c.attempt_id)))
        .values(
            answered_count=Attempt.answered_count + count_change,
            last_answered_at=bindparam("current_time"),
        )
        .cte("progress")
    )


UPSERT_ANSWERS = _build_statement()
UPSERT_ANSWERS_IF_STARTED = _build_statement(
    Attempt.state == AttemptState.STARTED, Assignment.closes_at > bindparam("current_time")
)
