from datetime import datetime
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from pathloom.core.pagination import PageRequest
from pathloom.core.queries import match_any
from pathloom.core.query_plans import force_custom_plans
from pathloom.domain.access.principal import Principal
from pathloom.domain.access.roles import Role
from pathloom.domain.assignments.models import Assignment
from pathloom.domain.attempts.assignment_scope import build_visible_assignment_filter
from pathloom.domain.attempts.models import Attempt, AttemptState
from pathloom.domain.dashboard.schemas import Dashboard
from pathloom.domain.dashboard.setup_steps import list_setup_steps
from pathloom.domain.delivery.failures import count_failed_deliveries
from pathloom.domain.enrollment.drafts import list_drafts
from pathloom.domain.enrollment.scope import build_visible_attempt_filter
from pathloom.domain.progress.counts import (
    build_count_columns,
    build_status_column,
    count_unfinished_attempts,
    select_former_member_attempt_count,
    select_state_totals,
)
from pathloom.domain.progress.schemas import AssignmentStatus, ProgressCounts
from pathloom.domain.progress.summaries import list_assignments

LISTED_ASSIGNMENTS = PageRequest(limit=5)


async def get_dashboard(
    db_session: AsyncSession, principal: Principal, current_time: datetime
) -> Dashboard:
    await force_custom_plans(db_session)
    active_ids = await _list_active_assignment_ids(db_session, principal, current_time)
    is_visible = build_visible_attempt_filter(principal)
    is_active = match_any(Attempt.assignment_id, active_ids)
    totals = select_state_totals().where(is_visible, is_active).subquery()
    result = await db_session.execute(select(*build_count_columns(totals, totals.c.state)))
    counts = ProgressCounts.model_validate(result.one())
    former_member_attempt_counts = await db_session.scalars(
        select_former_member_attempt_count(principal).where(is_active)
    )
    late_submission_counts = await db_session.scalars(
        select(func.count()).where(is_visible, Attempt.state == AttemptState.SUBMITTED)
    )
    assignments = await list_assignments(
        db_session, principal, AssignmentStatus.ACTIVE, LISTED_ASSIGNMENTS, current_time
    )
    setup_steps, drafts = [], []
    if principal.role is Role.ADMIN:
        setup_steps = await list_setup_steps(db_session, principal.institution_id)
        drafts = await list_drafts(db_session, principal)
    return Dashboard(
        counts=counts,
        unfinished_count=count_unfinished_attempts(
            counts, former_member_attempt_count=former_member_attempt_counts.one()
        ),
        active_assignment_count=len(active_ids),
        active_assignments=assignments.items,
        late_submission_count=late_submission_counts.one(),
        failed_delivery_count=await count_failed_deliveries(db_session, principal),
        setup_steps=setup_steps,
        drafts=drafts,
    )


async def _list_active_assignment_ids(
    db_session: AsyncSession, principal: Principal, current_time: datetime
) -> list[UUID]:
    statement = select(Assignment.id).where(
        build_visible_assignment_filter(principal),
        build_status_column(current_time) == AssignmentStatus.ACTIVE.value,
    )
    return list(await db_session.scalars(statement))
