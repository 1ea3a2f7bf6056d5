from datetime import datetime
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession

from pathloom.core.errors import NotFoundError
from pathloom.domain.access.principal import Principal, require_active_institution
from pathloom.domain.assignments.models import Assignment
from pathloom.domain.attempts.models import Attempt, AttemptState
from pathloom.domain.enrollment.attempt_creation import enroll_candidates
from pathloom.domain.enrollment.availability import build_offer_filter
from pathloom.domain.enrollment.errors import AssignmentFullError, EnrollmentCancelledError
from pathloom.domain.enrollment.schemas import JoinedAssignment
from pathloom.domain.subscriptions.errors import SeatsExhaustedError, SubscriptionExpiredError


async def join_available_assignment(
    db_session: AsyncSession, principal: Principal, assignment_id: UUID, current_time: datetime
) -> JoinedAssignment:
    require_active_institution(principal)
    assignment = await db_session.scalar(
        select(Assignment).where(
            Assignment.id == assignment_id,
            Assignment.institution_id == principal.institution_id,
            build_offer_filter(principal.membership_id),
        )
    )
    if assignment is None:
        raise NotFoundError(f"assignment {assignment_id} does not exist")
    return await register_candidate(db_session, assignment, principal.membership_id, current_time)


async def register_candidate(
    db_session: AsyncSession, assignment: Assignment, candidate_id: UUID, current_time: datetime
) -> JoinedAssignment:
    """Return the candidate's attempt, creating it and taking its seat on the first call."""
    statement: Select[Attempt] = select(Attempt).where(
        Attempt.assignment_id == assignment.id, Attempt.candidate_id == candidate_id
    )
    attempt = await db_session.scalar(statement)
    if attempt is None:
        try:
            await enroll_candidates(db_session, assignment, [candidate_id], current_time)
        except (SeatsExhaustedError, SubscriptionExpiredError) as error:
            # Those two codes prompt a purchase, which a candidate cannot make.
            raise AssignmentFullError(f"assignment {assignment.id} has no seat left") from error
        attempt = (await db_session.scalars(statement)).one()
    if attempt.state is AttemptState.CANCELLED:
        raise EnrollmentCancelledError(f"attempt {attempt.id} is cancelled")
    return JoinedAssignment(membership_id=candidate_id, attempt_id=attempt.id)
