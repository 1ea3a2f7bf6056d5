"""Staff reload this about once a second during a sitting, so it reads no answer rows."""

from datetime import datetime, timedelta
from functools import lru_cache
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from pathloom.core.pagination import AnyRow, AnySelect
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
    select_state_totals,
    select_unfinished_count,
)
from pathloom.domain.progress.participants import select_participants
from pathloom.domain.progress.schemas import (
    GroupProgress,
    LiveProgress,
    Participant,
    ProgressCounts,
)
from pathloom.domain.progress.summaries import WATCHED_SCREEN_COUNT, get_assignment_summary

ANSWERING_WINDOW = timedelta(minutes=5)
ANSWERING_LIMIT = 5

ParentGroup = aliased(Group)


async def get_live_progress(
    db_session: AsyncSession, principal: Principal, assignment_id: UUID, current_time: datetime
) -> LiveProgress:
    parameters = {"current_time": current_time}
    summary = await get_assignment_summary(db_session, principal, assignment_id, current_time)
    groups = await db_session.execute(_select_group_counts(principal, assignment_id), parameters)
    answering = await db_session.execute(_select_answering(principal, assignment_id), parameters)
    remindable_counts = await db_session.scalars(_select_remindable_count(principal, assignment_id))
    return LiveProgress(
        assignment=summary,
        groups=[_build_group_progress(row) for row in groups],
        answering_now=[Participant.model_validate(row._asdict()) for row in answering],
        remindable_count=remindable_counts.one(),
    )


@lru_cache(WATCHED_SCREEN_COUNT)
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
        select(totals.c.group_id, *build_count_columns(totals, state))
        .join_from(totals, Assignment, Assignment.id == assignment_id)
        .group_by(totals.c.group_id)
        .subquery()
    )
    is_visible_parent = (ParentGroup.id == Group.parent_id) & ParentGroup.id.in_(visible_ids)
    return (
        select(Group.name, ParentGroup.name.label("parent_name"), counts)
        .join_from(Group, counts, counts.c.group_id == Group.id)
        .outerjoin(ParentGroup, is_visible_parent)
        .where(counts.c.total > 0)
        .order_by(ParentGroup.name.nulls_first(), Group.name, Group.id)
    )


@lru_cache(WATCHED_SCREEN_COUNT)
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


@lru_cache(WATCHED_SCREEN_COUNT)
def _select_remindable_count(principal: Principal, assignment_id: UUID) -> Select[int]:
    return select_unfinished_count(principal).where(Attempt.assignment_id == assignment_id)


def _build_group_progress(row: AnyRow) -> GroupProgress:
    return GroupProgress(
        id=row.group_id,
        name=row.name,
        parent_name=row.parent_name,
        counts=ProgressCounts.model_validate(row._asdict()),
    )
