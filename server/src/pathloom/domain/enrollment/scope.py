"""Which assignments and attempts an admin or a group manager may read and change."""

from uuid import UUID

from sqlalchemy import ColumnElement, and_, exists, func, or_, select, true
from sqlalchemy.ext.asyncio import AsyncSession

from pathloom.core.errors import NotFoundError
from pathloom.domain.access.principal import Principal
from pathloom.domain.access.roles import Role
from pathloom.domain.assignments.models import Assignment, AssignmentGroup
from pathloom.domain.attempts.models import Attempt, AttemptState
from pathloom.domain.enrollment.errors import AssignmentExceedsScopeError
from pathloom.domain.groups.scope import build_scope_filter, select_visible_group_ids


def build_visible_assignment_filter(principal: Principal) -> ColumnElement[bool]:
    """A group manager sees an assignment that reaches any of their groups or candidates."""
    is_in_institution = Assignment.institution_id == principal.institution_id
    if principal.role is Role.ADMIN:
        return is_in_institution
    group_ids = select_visible_group_ids(principal)
    return is_in_institution & or_(
        Assignment.destination_group_id.in_(group_ids),
        _has_target_group(AssignmentGroup.group_id.in_(group_ids)),
        _has_attempt(build_scope_filter(principal, Attempt.candidate_id)),
    )


def build_editable_assignment_filter(principal: Principal) -> ColumnElement[bool]:
    """A group manager edits an assignment only if it reaches nobody outside their scope."""
    if principal.role is Role.ADMIN:
        return true()
    group_ids = select_visible_group_ids(principal)
    return and_(
        func.coalesce(Assignment.destination_group_id.in_(group_ids), True),
        ~_has_target_group(AssignmentGroup.group_id.not_in(group_ids)),
        ~_has_attempt(
            (Attempt.state != AttemptState.CANCELLED)
            & ~build_scope_filter(principal, Attempt.candidate_id)
        ),
    )


def build_visible_attempt_filter(principal: Principal) -> ColumnElement[bool]:
    return and_(
        Attempt.institution_id == principal.institution_id,
        build_scope_filter(principal, Attempt.candidate_id),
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


async def lock_visible_attempt(
    db_session: AsyncSession, principal: Principal, attempt_id: UUID
) -> Attempt:
    attempt = await db_session.scalar(
        select(Attempt)
        .where(Attempt.id == attempt_id, build_visible_attempt_filter(principal))
        .with_for_update(of=Attempt, key_share=True)
    )
    if attempt is None:
        raise NotFoundError(f"attempt {attempt_id} does not exist")
    return attempt


def _has_target_group(condition: ColumnElement[bool]) -> ColumnElement[bool]:
    is_target = AssignmentGroup.assignment_id == Assignment.id
    return exists().where(is_target, condition).correlate(Assignment)


def _has_attempt(condition: ColumnElement[bool]) -> ColumnElement[bool]:
    return exists().where(Attempt.assignment_id == Assignment.id, condition).correlate(Assignment)
