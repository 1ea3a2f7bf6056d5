"""Saving answers is the busiest request, so one prebuilt statement saves many writes.

The statement checks the attempts and the options, upserts by revision and counts the progress.
Its parameters are `attempt_ids`, `sent_answers` and `current_time`. A write is the rows of
`sent_answers` that share a `write_index`, and is saved whole or not at all.
"""

from uuid import UUID

from sqlalchemy import (
    ARRAY,
    CTE,
    ColumnElement,
    Integer,
    Select,
    Uuid,
    all_,
    and_,
    any_,
    bindparam,
    column,
    false,
    func,
    select,
    update,
)
from sqlalchemy.dialects.postgresql import JSONB, distinct_on, insert

from pathloom.core.queries import CURRENT_TIME
from pathloom.domain.assignments.models import Assignment
from pathloom.domain.attempts.models import Answer, Attempt, AttemptState
from pathloom.domain.catalog.models import Item, ItemType

IS_ANSWERED = func.cardinality(Answer.option_indexes) > 0
SENT_ANSWERS = (
    func.jsonb_to_recordset(bindparam("sent_answers", type_=JSONB))
    .table_valued(
        column("write_index", Integer),
        column("attempt_id", Uuid),
        column("candidate_id", Uuid),
        column("item_id", Uuid),
        column("option_indexes", Answer.option_indexes.type),
        column("revision", Answer.revision.type),
    )
    .render_derived("sent_answers", with_types=True)
)


def _build_statement(
    *attempt_conditions: ColumnElement[bool], skip_locked: bool
) -> Select[int, UUID]:
    """Select the index and the assignment ID of each write that is saved."""
    attempts = (
        select(
            Attempt.id,
            Attempt.institution_id,
            Attempt.candidate_id,
            Attempt.assignment_id,
            Attempt.assessment_id,
        )
        .join(Assignment, Assignment.id == Attempt.assignment_id)
        .where(Attempt.id == any_(bindparam("attempt_ids", type_=ARRAY(Uuid))), *attempt_conditions)
        .with_for_update(key_share=True, of=Attempt, skip_locked=skip_locked)
        .cte("locked_attempts")
    )
    answers = _select_valid_writes(attempts)
    return (
        select(answers.c.write_index, answers.c.assignment_id)
        .distinct()
        .add_cte(_update_progress(_upsert_answers(answers)))
    )


def _select_valid_writes(attempts: CTE) -> CTE:
    """Select the answers of the writes that come from the attempt's owner and are all valid."""
    sent = SENT_ANSWERS.c
    is_own_attempt = and_(
        attempts.c.id == sent.attempt_id, attempts.c.candidate_id == sent.candidate_id
    )
    is_valid_answer = and_(
        Item.id == sent.item_id,
        Item.assessment_id == attempts.c.assessment_id,
        func.jsonb_array_length(Item.options) > all_(sent.option_indexes),
        (Item.type == ItemType.MULTI) | (func.cardinality(sent.option_indexes) <= 1),
    )
    is_valid_write = func.bool_and(Item.id.is_not(None)).over(partition_by=sent.write_index)
    answers = (
        select(
            SENT_ANSWERS,
            attempts.c.institution_id,
            attempts.c.assignment_id,
            is_valid_write.label("is_valid_write"),
        )
        .join_from(SENT_ANSWERS, attempts, is_own_attempt)
        .outerjoin(Item, is_valid_answer)
        .subquery()
    )
    return select(answers).where(answers.c.is_valid_write).cte("valid_answers")


def _upsert_answers(answers: CTE) -> CTE:
    column_names = ("institution_id", "attempt_id", "item_id", "option_indexes", "revision")
    # One statement cannot update a row twice, so each item keeps only its highest revision.
    newest_answers = (
        select(*answers.c[column_names], false())
        .ext(distinct_on(answers.c.attempt_id, answers.c.item_id))
        .order_by(answers.c.attempt_id, answers.c.item_id, answers.c.revision.desc())
    )
    insertion = insert(Answer).from_select([*column_names, "was_answered"], newest_answers)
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
    totals = (
        select(
            saved_answers.c.attempt_id, func.sum(saved_answers.c.count_change).label("count_change")
        )
        .group_by(saved_answers.c.attempt_id)
        .subquery()
    )
    return (
        update(Attempt)
        .where(Attempt.id == totals.c.attempt_id)
        .values(
            answered_count=Attempt.answered_count + totals.c.count_change,
            last_answered_at=CURRENT_TIME,
        )
        .cte("progress")
    )


UPSERT_ANSWERS = _build_statement(skip_locked=False)
UPSERT_ANSWERS_IF_AVAILABLE = _build_statement(
    Attempt.state == AttemptState.STARTED, Assignment.closes_at > CURRENT_TIME, skip_locked=True
)
