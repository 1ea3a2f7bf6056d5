"""Staff reload this about once a second during a sitting, so it reads no answer rows."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from pathloom.domain.access.principal import Principal
from pathloom.domain.assignments.models import Assignment
from pathloom.domain.attempts.current_state import build_current_state_column
from pathloom.domain.attempts.models import OPEN_STATES, Attempt, AttemptState
from pathloom.domain.enrollment.scope import build_visible_attempt_filter
from pathloom.domain.groups.models import Group, GroupCandidate
from pathloom.domain.groups.scope import select_visible_group_ids
from pathloom.domain.memberships.models import CURRENT_STATUSES, Membership
from pathloom.domain.progress.counts import build_count_columns
from pathloom.domain.progress.participants import select_participants
from pathloom.domain.progress.schemas import (
    GroupProgress,
    LiveProgress,
    Participant,
    ProgressCounts,
)
from pathloom.domain.progress.summaries import get_assignment_summary

ANSWERING_WINDOW = timedelta(minutes=5)
ANSWERING_LIMIT = 5

ParentGroup = aliased(Group)


async def get_live_progress(
    db_session: AsyncSession, principal: Principal, assignment_id: UUID, current_time: datetime
) -> LiveProgress:
    return LiveProgress(
        assignment=await get_assignment_summary(db_session, principal, assignment_id, current_time),
        groups=await _count_by_group(db_session, principal, assignment_id, current_time),
        answering_now=await _list_answering(db_session, principal, assignment_id, current_time),
        remindable_count=await _count_remindable(db_session, principal, assignment_id),
    )


async def _count_by_group(
    db_session: AsyncSession, principal: Principal, assignment_id: UUID, current_time: datetime
) -> list[GroupProgress]:
    """Count each candidate in every visible group that holds them directly."""
    visible_ids = select_visible_group_ids(principal)
    state = build_current_state_column(current_time)
    counts = (
        select(GroupCandidate.group_id, *build_count_columns(state))
        .select_from(GroupCandidate)
        .join(Attempt, Attempt.candidate_id == GroupCandidate.candidate_id)
        .join(Assignment, Assignment.id == Attempt.assignment_id)
        .where(Attempt.assignment_id == assignment_id, GroupCandidate.group_id.in_(visible_ids))
        .group_by(GroupCandidate.group_id)
        .subquery()
    )
    is_visible_parent = (ParentGroup.id == Group.parent_id) & ParentGroup.id.in_(visible_ids)
    rows = await db_session.execute(
        select(Group.name, ParentGroup.name.label("parent_name"), counts)
        .join_from(Group, counts, counts.c.group_id == Group.id)
        .outerjoin(ParentGroup, is_visible_parent)
        .where(counts.c.total > 0)
        .order_by(ParentGroup.name.nulls_first(), Group.name, Group.id)
    )
    return [
        GroupProgress(
            id=row.group_id,
            name=row.name,
            parent_name=row.parent_name,
            counts=ProgressCounts.model_validate(row),
        )
        for row in rows
    ]


async def _list_answering(
    db_session: AsyncSession, principal: Principal, assignment_id: UUID, current_time: datetime
) -> list[Participant]:
    rows = await db_session.execute(
        select_participants(principal, assignment_id, current_time)
        .where(
            Attempt.state == AttemptState.STARTED,
            Attempt.last_answered_at > current_time - ANSWERING_WINDOW,
        )
        # Ordering by last_answered_at would reshuffle the rows on every reload.
        .order_by(Attempt.started_at.desc(), Attempt.id)
        .limit(ANSWERING_LIMIT)
    )
    return [Participant.model_validate(row) for row in rows]


async def _count_remindable(
    db_session: AsyncSession, principal: Principal, assignment_id: UUID
) -> int:
    counts = await db_session.scalars(
        select(func.count())
        .join_from(Attempt, Membership)
        .where(
            Attempt.assignment_id == assignment_id,
            Attempt.state.in_(OPEN_STATES),
            Membership.status.in_(CURRENT_STATUSES),
            build_visible_attempt_filter(principal),
        )
    )
    return counts.one()
