"""Assignments with their counts, limited to the caller's scope."""

from datetime import datetime
from functools import lru_cache
from uuid import UUID

from sqlalchemy import func, select, true
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlalchemy.ext.asyncio import AsyncSession

from pathloom.core.errors import NotFoundError
from pathloom.core.pagination import AnyRow, AnySelect, Page, PageRequest, fetch_page
from pathloom.core.queries import CURRENT_TIME, TimeValue
from pathloom.domain.access.principal import Principal
from pathloom.domain.assignments.models import Assignment, AssignmentGroup, EnrollmentMode
from pathloom.domain.attempts.assignment_scope import build_visible_assignment_filter
from pathloom.domain.attempts.current_state import build_current_state_column
from pathloom.domain.attempts.models import Attempt, AttemptState
from pathloom.domain.catalog.models import Assessment
from pathloom.domain.enrollment.cancellation import IS_CANCELLABLE
from pathloom.domain.enrollment.scope import build_visible_attempt_filter, is_assignment_editable
from pathloom.domain.groups.models import Group
from pathloom.domain.groups.scope import select_visible_group_ids
from pathloom.domain.progress.counts import (
    build_count_columns,
    build_status_column,
    select_state_totals,
)
from pathloom.domain.progress.schemas import (
    AssignmentDetail,
    AssignmentStatus,
    AssignmentSummary,
    ProgressCounts,
    SelfRegistrationSettings,
)

# Building a statement costs as much as running it, so those of a watched screen are built once.
# They hold no data: the scope and the counts are read on every request.
STATEMENT_CACHE_SIZE = 64


async def list_assignments(
    db_session: AsyncSession,
    principal: Principal,
    status: AssignmentStatus | None,
    page_request: PageRequest,
    current_time: datetime,
) -> Page[AssignmentSummary]:
    """List by `closes_at`: the next to close first, or for closed assignments the latest."""
    statement = _select_summaries(principal, current_time)
    if status:
        statement = statement.where(build_status_column(current_time) == status.value)
    return await fetch_page(
        db_session,
        statement,
        page_request,
        sort_columns=[Assignment.closes_at, Assignment.id],
        is_descending=status in (None, AssignmentStatus.CLOSED),
        build_item=_build_summary,
    )


async def get_assignment_summary(
    db_session: AsyncSession, principal: Principal, assignment_id: UUID, current_time: datetime
) -> AssignmentSummary:
    statement = _select_summary(principal, assignment_id)
    row = (await db_session.execute(statement, {"current_time": current_time})).one_or_none()
    if row is None:
        raise NotFoundError(f"assignment {assignment_id} does not exist")
    return _build_summary(row)


async def get_assignment_detail(
    db_session: AsyncSession, principal: Principal, assignment_id: UUID, current_time: datetime
) -> AssignmentDetail:
    summary = await get_assignment_summary(db_session, principal, assignment_id, current_time)
    assignment = await db_session.get_one(Assignment, assignment_id)
    is_editable = await is_assignment_editable(db_session, principal, assignment)
    result = await db_session.execute(
        select(
            func.count().filter(IS_CANCELLABLE),
            func.count().filter(Attempt.state == AttemptState.SUBMITTED),
        ).where(Attempt.assignment_id == assignment_id, build_visible_attempt_filter(principal))
    )
    cancellable_count, late_submission_count = result.one()
    settings = None
    if is_editable and assignment.mode is EnrollmentMode.SELF_REGISTER:
        settings = SelfRegistrationSettings(
            join_code=assignment.join_code,
            destination_group_name=await db_session.scalar(
                select(Group.name).where(Group.id == assignment.destination_group_id)
            ),
            seat_limit=assignment.seat_limit,
        )
    return AssignmentDetail(
        **dict(summary),
        is_editable=is_editable,
        self_registration=settings,
        cancellable_count=cancellable_count,
        late_submission_count=late_submission_count,
    )


@lru_cache(STATEMENT_CACHE_SIZE)
def _select_summary(principal: Principal, assignment_id: UUID) -> AnySelect:
    return _select_summaries(principal, CURRENT_TIME).where(Assignment.id == assignment_id)


def _select_summaries(principal: Principal, current_time: TimeValue) -> AnySelect:
    totals = (
        select_state_totals()
        .where(Attempt.assignment_id == Assignment.id, build_visible_attempt_filter(principal))
        .correlate(Assignment)
        .subquery()
    )
    state = build_current_state_column(current_time, totals.c.state)
    counts = select(*build_count_columns(totals, state)).correlate(Assignment).lateral()
    group_names = (
        select(func.array_agg(aggregate_order_by(Group.name, Group.name)))
        .join(AssignmentGroup, AssignmentGroup.group_id == Group.id)
        .where(
            AssignmentGroup.assignment_id == Assignment.id,
            Group.id.in_(select_visible_group_ids(principal)),
        )
        .scalar_subquery()
    )
    return (
        select(
            Assignment,
            Assessment,
            counts,
            group_names.label("group_names"),
            build_status_column(current_time).label("assignment_status"),
        )
        .select_from(Assignment)
        .join(Assessment, Assessment.id == Assignment.assessment_id)
        .join(counts, true())
        .where(build_visible_assignment_filter(principal))
    )


def _build_summary(row: AnyRow) -> AssignmentSummary:
    assignment: Assignment = row.Assignment
    return AssignmentSummary(
        id=assignment.id,
        assessment=row.Assessment,
        status=row.assignment_status,
        opens_at=assignment.opens_at,
        closes_at=assignment.closes_at,
        payer=assignment.payer,
        mode=assignment.mode,
        group_names=row.group_names or [],
        counts=ProgressCounts.model_validate(row),
    )
