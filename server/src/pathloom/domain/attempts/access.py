"""Finds the attempts that a principal may use: a candidate's own, or those in a staff scope."""

from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession

from pathloom.core.errors import NotFoundError
from pathloom.domain.access.principal import Principal
from pathloom.domain.access.roles import Role
from pathloom.domain.assignments.models import Assignment
from pathloom.domain.attempts.assignment_scope import get_visible_assignment
from pathloom.domain.attempts.models import Attempt
from pathloom.domain.catalog.models import Assessment
from pathloom.domain.groups.scope import build_scope_filter
from pathloom.domain.memberships.models import Membership, MembershipStatus

AttemptSelect = Select[Attempt, Assignment, Assessment]


def select_visible_attempts(principal: Principal) -> AttemptSelect:
    return (
        select(Attempt, Assignment, Assessment)
        .join(Assignment, Assignment.id == Attempt.assignment_id)
        .join(Assessment, Assessment.id == Attempt.assessment_id)
        .join(Membership, Membership.id == Attempt.candidate_id)
        .where(
            Attempt.institution_id == principal.institution_id,
            Membership.status != MembershipStatus.ANONYMIZED,
            Attempt.candidate_id == principal.membership_id
            if principal.role is Role.CANDIDATE
            else build_scope_filter(principal, Attempt.candidate_id),
        )
    )


async def select_assignment_attempts(
    db_session: AsyncSession, principal: Principal, assignment_id: UUID | None
) -> AttemptSelect:
    """Select the visible attempts of `assignment_id`, or of every assignment when it is None."""
    statement = select_visible_attempts(principal)
    if assignment_id is None:
        return statement
    await get_visible_assignment(db_session, principal, assignment_id)
    return statement.where(Attempt.assignment_id == assignment_id)


async def lock_attempt(
    db_session: AsyncSession, principal: Principal, attempt_id: UUID
) -> tuple[Attempt, Assignment, Assessment]:
    result = await db_session.execute(
        select_visible_attempts(principal)
        .where(Attempt.id == attempt_id)
        .with_for_update(of=Attempt, key_share=True)
        .execution_options(populate_existing=True)
    )
    row = result.one_or_none()
    if row is None:
        raise NotFoundError(f"attempt {attempt_id} does not exist")
    return row
