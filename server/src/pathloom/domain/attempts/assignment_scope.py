"""Which assignments a principal may name. A group manager's depend on their attempts."""

from uuid import UUID

from sqlalchemy import ColumnElement, exists, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from pathloom.core.errors import NotFoundError
from pathloom.domain.access.principal import Principal
from pathloom.domain.access.roles import Role
from pathloom.domain.assignments.models import Assignment, AssignmentGroup
from pathloom.domain.attempts.models import Attempt
from pathloom.domain.groups.scope import build_scope_filter, select_visible_group_ids


def build_visible_assignment_filter(principal: Principal) -> ColumnElement[bool]:
    """A group manager sees an assignment that reaches any of their groups or candidates."""
    is_in_institution = Assignment.institution_id == principal.institution_id
    if principal.role is not Role.GROUP_MANAGER:
        return is_in_institution
    group_ids = select_visible_group_ids(principal)
    return is_in_institution & or_(
        Assignment.destination_group_id.in_(group_ids),
        build_has_target_filter(AssignmentGroup.group_id.in_(group_ids)),
        build_has_attempt_filter(build_scope_filter(principal, Attempt.candidate_id)),
    )


async def get_visible_assignment(
    db_session: AsyncSession, principal: Principal, assignment_id: UUID
) -> Assignment:
    assignment = await db_session.scalar(
        select(Assignment).where(
            Assignment.id == assignment_id, build_visible_assignment_filter(principal)
        )
    )
    if assignment is None:
        raise NotFoundError(f"assignment {assignment_id} does not exist")
    return assignment


def build_has_target_filter(condition: ColumnElement[bool]) -> ColumnElement[bool]:
    is_target = AssignmentGroup.assignment_id == Assignment.id
    return exists().where(is_target, condition).correlate(Assignment)


def build_has_attempt_filter(condition: ColumnElement[bool]) -> ColumnElement[bool]:
    return exists().where(Attempt.assignment_id == Assignment.id, condition).correlate(Assignment)
