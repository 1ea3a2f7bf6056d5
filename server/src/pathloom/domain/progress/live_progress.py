"""Staff reload this about once a second during an exam, so it reads no answer rows."""

from datetime import datetime, timedelta
from functools import lru_cache
from uuid import UUID

from sqlalchemy import JSON, ColumnElement, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from pathloom.core.database import execute_without_orm
from pathloom.core.pagination import AnySelect
from pathloom.core.queries import CURRENT_TIME, match_selected
from pathloom.domain.access.principal import Principal
from pathloom.domain.assignments.models import Assignment
from pathloom.domain.attempts.current_state import build_current_state_column
from pathloom.domain.attempts.models import Attempt, AttemptState
from pathloom.domain.enrollment.scope import build_visible_attempt_filter
from pathloom.domain.groups.models import Group, GroupCandidate
from pathloom.domain.groups.scope import select_visible_group_ids
from pathloom.domain.progress.counts import (
    build_count_columns,
    count_unfinished_attempts,
    select_former_member_attempt_count,
    select_state_totals,
)
from pathloom.domain.progress.participants import select_participants
from pathloom.domain.progress.schemas import (
    GroupProgress,
    LiveProgress,
    Participant,
)
from pathloom.domain.progress.summaries import STATEMENT_CACHE_SIZE, get_assignment_summary

ANSWERING_WINDOW = timedelta(minutes=5)
ANSWERING_LIMIT = 5

ParentGroup = aliased(Group)


async def get_live_progress(
    db_session: AsyncSession, principal: Principal, assignment_id: UUID, current_time: datetime
) -> LiveProgress:
    summary = await get_assignment_summary(db_session, principal, assignment_id, current_time)
    result = await execute_without_orm(
        db_session, _select_details(principal, assignment_id), {"current_time": current_time}
    )
    groups, answering, former_member_attempt_count = result.one()
    return LiveProgress(
        assignment=summary,
        groups=[GroupProgress.model_validate(group | {"counts": group}) for group in groups],
        answering_now=[Participant.model_validate(participant) for participant in answering],
        remindable_count=count_unfinished_attempts(
            summary.counts, former_member_attempt_count=former_member_attempt_count
        ),
    )


@lru_cache(STATEMENT_CACHE_SIZE)
def _select_details(principal: Principal, assignment_id: UUID) -> AnySelect:
    former_member_attempt_count = select_former_member_attempt_count(principal).where(
        Attempt.assignment_id == assignment_id
    )
    return select(
        _aggregate_as_json(_select_group_counts(principal, assignment_id)),
        _aggregate_as_json(_select_answering(principal, assignment_id)),
        former_member_attempt_count.scalar_subquery(),
    )


def _aggregate_as_json(statement: AnySelect) -> ColumnElement[list[dict[str, object]]]:
    """Turn the rows of `statement` into one value, in their order."""
    rows = statement.subquery()
    return func.to_json(func.array(select(rows.table_valued()).scalar_subquery()), type_=JSON)


def _select_group_counts(principal: Principal, assignment_id: UUID) -> AnySelect:
    """Count each candidate in every visible group that holds them directly."""
    visible_ids = select_visible_group_ids(principal)
    totals = (
        select_state_totals(GroupCandidate.group_id)
        .join_from(GroupCandidate, Attempt, Attempt.candidate_id == GroupCandidate.candidate_id)
        .where(Attempt.assignment_id == assignment_id, GroupCandidate.group_id.in_(visible_ids))
        .subquery()
    )
    state = build_current_state_column(CURRENT_TIME, totals.c.state)
    counts = (
        select(totals.c.group_id.label("id"), *build_count_columns(totals, state))
        .join_from(totals, Assignment, Assignment.id == assignment_id)
        .group_by(totals.c.group_id)
        .subquery()
    )
    is_visible_parent = (ParentGroup.id == Group.parent_id) & ParentGroup.id.in_(visible_ids)
    return (
        select(Group.name, ParentGroup.name.label("parent_name"), counts)
        .join_from(Group, counts, counts.c.id == Group.id)
        .outerjoin(ParentGroup, is_visible_parent)
        .where(counts.c.total > 0)
        .order_by(ParentGroup.name.nulls_first(), Group.name, Group.id)
    )


def _select_answering(principal: Principal, assignment_id: UUID) -> AnySelect:
    # Ordering by last_answered_at would reshuffle the rows on every reload.
    order = (Attempt.started_at.desc(), Attempt.id)
    attempt_ids = (
        select(Attempt.id)
        .where(
            Attempt.assignment_id == assignment_id,
            Attempt.state == AttemptState.STARTED,
            Attempt.last_answered_at > CURRENT_TIME - ANSWERING_WINDOW,
            build_visible_attempt_filter(principal),
        )
        .order_by(*order)
        .limit(ANSWERING_LIMIT)
        .correlate(None)
    )
    participants = select_participants(principal, assignment_id, CURRENT_TIME)
    return participants.where(match_selected(Attempt.id, attempt_ids)).order_by(*order)
