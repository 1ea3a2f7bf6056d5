from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from pathloom.core.errors import NotFoundError
from pathloom.core.pagination import AnyRow, Page, PageRequest, fetch_page
from pathloom.domain.access.principal import Principal
from pathloom.domain.access.roles import Role
from pathloom.domain.attempts import rules
from pathloom.domain.attempts.access import select_assignment_attempts, select_visible_attempts
from pathloom.domain.attempts.current_state import build_current_state_filter
from pathloom.domain.attempts.models import Attempt, AttemptState
from pathloom.domain.attempts.schemas import AttemptSummary
from pathloom.domain.memberships.models import Membership


async def list_attempts(
    db_session: AsyncSession,
    principal: Principal,
    page_request: PageRequest,
    *,
    assignment_id: UUID | None,
    states: Sequence[AttemptState] | None,
    is_synced_late: bool | None,
    current_time: datetime,
) -> Page[AttemptSummary]:
    statement = await select_assignment_attempts(db_session, principal, assignment_id)
    if states:
        statement = statement.where(build_current_state_filter(states, current_time))
    if is_synced_late is not None:
        statement = statement.where(Attempt.is_synced_late == is_synced_late)
    return await fetch_page(
        db_session,
        statement.add_columns(Membership.full_name),
        page_request,
        sort_columns=[Attempt.created_at, Attempt.id],
        is_descending=True,
        build_item=lambda row: _build_summary(row, principal, current_time),
    )


async def get_attempt(
    db_session: AsyncSession, principal: Principal, attempt_id: UUID, current_time: datetime
) -> AttemptSummary:
    statement = select_visible_attempts(principal).where(Attempt.id == attempt_id)
    row = (await db_session.execute(statement.add_columns(Membership.full_name))).one_or_none()
    if row is None:
        raise NotFoundError(f"attempt {attempt_id} does not exist")
    return _build_summary(row, principal, current_time)


def _build_summary(row: AnyRow, principal: Principal, current_time: datetime) -> AttemptSummary:
    attempt, assignment, assessment = row.Attempt, row.Assignment, row.Assessment
    return AttemptSummary(
        id=attempt.id,
        assignment_id=assignment.id,
        assessment_id=assessment.id,
        candidate_id=attempt.candidate_id,
        candidate_name=row.full_name,
        state=rules.get_current_state(attempt, assignment, current_time),
        next_step=rules.get_next_step(attempt, assignment, current_time),
        can_submit_late=rules.can_submit_late(attempt, assignment, assessment, current_time),
        title=assessment.title,
        description=assessment.description,
        category=assessment.category,
        is_timed=assessment.is_timed,
        duration_min=assessment.duration_min,
        extra_time_min=attempt.extra_time_min,
        shortened_duration_min=rules.get_shortened_duration_min(
            attempt, assignment, assessment, current_time
        ),
        item_count=assessment.item_count,
        answered_count=attempt.answered_count,
        amount_due=None if principal.role is Role.GROUP_MANAGER else rules.get_amount_due(attempt),
        opens_at=assignment.opens_at,
        closes_at=assignment.closes_at,
        deadline=rules.get_deadline(attempt, assignment, assessment),
        restarted_at=attempt.restarted_at,
        submitted_at=attempt.submitted_at,
        is_synced_late=attempt.is_synced_late,
    )
