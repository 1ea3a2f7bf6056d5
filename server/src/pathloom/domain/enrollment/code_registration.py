"""Self-registration by join code, which also admits people who are not members yet."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from pathloom.core.errors import ConflictError
from pathloom.core.settings import Settings
from pathloom.domain.access.principal import Principal, UserPrincipal
from pathloom.domain.assignments.join_codes import (
    find_assignment_by_join_code_across_tenants,
    generate_join_code,
)
from pathloom.domain.assignments.models import Assignment, EnrollmentMode
from pathloom.domain.attempts.models import Attempt, AttemptState
from pathloom.domain.candidates.grouping import add_to_groups
from pathloom.domain.codes.service import normalize_code
from pathloom.domain.enrollment.attempt_creation import require_open_enrollment
from pathloom.domain.enrollment.availability import (
    build_offer_filter,
    describe_available_assignment,
)
from pathloom.domain.enrollment.errors import JoinCodeNotFoundError
from pathloom.domain.enrollment.schemas import JoinCodePreview, JoinedAssignment
from pathloom.domain.enrollment.scope import get_editable_assignment
from pathloom.domain.enrollment.self_registration import register_candidate
from pathloom.domain.institutions.models import Institution
from pathloom.domain.institutions.schemas import Branding
from pathloom.domain.institutions.service import lock_institution
from pathloom.domain.invitations.admission import admit_candidate
from pathloom.domain.memberships.models import Membership
from pathloom.domain.throttles.limits import WRONG_GUESSES_PER_IP_ADDRESS
from pathloom.domain.throttles.service import record_hit, require_below_limit


async def check_join_code_across_tenants(
    db_session: AsyncSession,
    settings: Settings,
    join_code: str,
    ip_address: str,
    current_time: datetime,
) -> Assignment | JoinCodeNotFoundError:
    """Return the assignment of `join_code` if it is not closed and its institution is active."""
    limit = WRONG_GUESSES_PER_IP_ADDRESS
    await require_below_limit(db_session, settings, limit, ip_address, current_time)
    assignment = await find_assignment_by_join_code_across_tenants(
        db_session, normalize_code(join_code)
    )
    if assignment:
        require_open_enrollment(assignment, current_time)
        return assignment
    await record_hit(db_session, settings, limit, ip_address, current_time)
    return JoinCodeNotFoundError("joinCode matches no assignment of an active institution")


async def preview_join(
    db_session: AsyncSession,
    principal: UserPrincipal,
    assignment: Assignment,
    current_time: datetime,
) -> JoinCodePreview:
    institution = await db_session.get_one(Institution, assignment.institution_id)
    attempt_id = await db_session.scalar(
        select(Attempt.id)
        .join(Membership, Membership.id == Attempt.candidate_id)
        .where(
            Attempt.assignment_id == assignment.id,
            Attempt.state != AttemptState.CANCELLED,
            Membership.user_id == principal.user_id,
        )
    )
    return JoinCodePreview(
        assignment=await describe_available_assignment(db_session, assignment, current_time),
        branding=Branding.model_validate(institution),
        has_joined=attempt_id is not None,
    )


async def join_by_code(
    db_session: AsyncSession,
    principal: UserPrincipal,
    assignment: Assignment,
    current_time: datetime,
) -> JoinedAssignment:
    """Admit the user, take a seat and put them in a group. A refusal undoes all three."""
    # Deleting a group takes this lock too, so the destination that is read below stays.
    await lock_institution(db_session, assignment.institution_id)
    membership = await admit_candidate(
        db_session,
        user_id=principal.user_id,
        institution_id=assignment.institution_id,
        current_time=current_time,
    )
    joined = await register_candidate(db_session, assignment, membership.id, current_time)
    destination_id = await db_session.scalar(
        select(Assignment.destination_group_id).where(
            Assignment.id == assignment.id, ~build_offer_filter(membership.id)
        )
    )
    if destination_id:
        await add_to_groups(db_session, assignment.institution_id, {membership.id: destination_id})
    return joined


async def issue_join_code(
    db_session: AsyncSession, principal: Principal, assignment_id: UUID
) -> None:
    """Create a code after a revocation. A valid code stays, so a retry changes nothing."""
    assignment = await get_editable_assignment(db_session, principal, assignment_id)
    if assignment.mode is not EnrollmentMode.SELF_REGISTER:
        raise ConflictError(f"assignment {assignment_id} has mode {assignment.mode}")
    assignment.join_code = assignment.join_code or generate_join_code()


async def revoke_join_code(
    db_session: AsyncSession, principal: Principal, assignment_id: UUID
) -> None:
    assignment = await get_editable_assignment(db_session, principal, assignment_id)
    assignment.join_code = None
