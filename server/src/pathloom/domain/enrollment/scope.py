"""Which assignments and attempts an admin or a group manager may change."""

from uuid import UUID

from sqlalchemy import ColumnElement, and_, func, select, true
from sqlalchemy.ext.asyncio import AsyncSession

from pathloom.domain.access.principal import Principal
from pathloom.domain.access.roles import Role
from pathloom.domain.assignments.models import Assignment, AssignmentGroup
from pathloom.domain.attempts.assignment_scope import (
    build_has_attempt_filter,
    build_has_target_filter,
    get_visible_assignment,
)
from pathloom.domain.attempts.models import Attempt, AttemptState
from pathloom.domain.enrollment.errors import AssignmentExceedsScopeError
from pathloom.domain.groups.scope import build_scope_filter, select_visible_group_ids


def build_editable_assignment_filter(principal: Principal) -> ColumnElement[bool]:
    """A group manager edits an assignment only if it reaches nobody outside their scope."""
    if principal.role is Role.ADMIN:
        return true()
    group_ids = select_visible_group_ids(principal)
    return and_(
        func.coalesce(Assignment.destination_group_id.in_(group_ids), True),
        ~build_has_target_filter(AssignmentGroup.group_id.not_in(group_ids)),
        ~build_has_attempt_filter(
            (Attempt.state != AttemptState.CANCELLED)
            & ~build_scope_filter(principal, Attempt.candidate_id)
        ),
    )


def build_visible_attempt_filter(principal: Principal) -> ColumnElement[bool]:
    return and_(
        Attempt.institution_id == principal.institution_id,
        build_scope_filter(principal, Attempt.candidate_id),
    )


async def is_assignment_editable(
    db_session: AsyncSession, principal: Principal, assignment: Assignment
) -> bool:
    statement = select(Assignment.id).where(
        Assignment.id == assignment.id, build_editable_assignment_filter(principal)
    )
    return await db_session.scalar(statement) is not None


async def get_editable_assignment(
    db_session: AsyncSession, principal: Principal, assignment_id: UUID
) -> Assignment:
    assignment = await get_visible_assignment(db_session, principal, assignment_id)
    if not await is_assignment_editable(db_session, principal, assignment):
        raise AssignmentExceedsScopeError(
            f"assignment {assignment_id} reaches candidates outside the caller's groups"
        )
    return assignment
