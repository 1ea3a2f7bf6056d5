from datetime import datetime
from hashlib import sha256
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from pathloom.domain.access.principal import Principal, require_active_institution
from pathloom.domain.assignments.join_codes import generate_join_code
from pathloom.domain.assignments.models import Assignment, AssignmentGroup, EnrollmentMode
from pathloom.domain.attempts.assignment_scope import get_visible_assignment
from pathloom.domain.enrollment.addition_drafts import delete_addition_draft
from pathloom.domain.enrollment.announcements import (
    AVAILABILITY_TITLE,
    INVITATION_TITLE,
    notify_candidates,
)
from pathloom.domain.enrollment.attempt_creation import enroll_candidates
from pathloom.domain.enrollment.deadlines import validate_closing_time
from pathloom.domain.enrollment.drafts import delete_draft
from pathloom.domain.enrollment.errors import AssignmentAlreadyCreatedError, NoCandidatesError
from pathloom.domain.enrollment.schemas import AssignmentCreation, AssignmentTargets
from pathloom.domain.enrollment.targets import (
    filter_initial_enrollees,
    resolve_creation_targets,
    resolve_targets,
)
from pathloom.domain.institutions.service import lock_institution
from pathloom.domain.subscriptions.seats import lock_subscription


async def create_assignment(
    db_session: AsyncSession,
    principal: Principal,
    creation: AssignmentCreation,
    current_time: datetime,
) -> Assignment:
    """Create the assignment with its attempts and invitations. A retry returns the first one."""
    require_active_institution(principal)
    # Deleting a group takes this lock too, so the groups that are checked below stay.
    await lock_institution(db_session, principal.institution_id)
    target_ids = await resolve_creation_targets(db_session, principal, creation)
    await delete_draft(db_session, principal, creation.idempotency_key)
    assignment = await _insert_assignment(db_session, principal, creation, current_time)
    if assignment is None:
        return await _get_retried_assignment(db_session, principal, creation)
    if creation.mode is EnrollmentMode.MANUAL and not target_ids:
        raise NoCandidatesError("groupIds and candidateIds hold no current candidate")
    db_session.add_all(
        AssignmentGroup(
            institution_id=principal.institution_id, assignment_id=assignment.id, group_id=group_id
        )
        for group_id in set(creation.group_ids)
    )
    enrollee_ids = filter_initial_enrollees(creation, target_ids)
    await enroll_candidates(db_session, assignment, enrollee_ids, current_time)
    recipients = {INVITATION_TITLE: enrollee_ids, AVAILABILITY_TITLE: target_ids - enrollee_ids}
    for title_template, candidate_ids in recipients.items():
        await notify_candidates(
            db_session,
            assignment,
            candidate_ids,
            title_template,
            time_zone=principal.time_zone,
            current_time=current_time,
        )
    return assignment


async def add_candidates(
    db_session: AsyncSession,
    principal: Principal,
    assignment_id: UUID,
    targets: AssignmentTargets,
    current_time: datetime,
) -> int:
    """Enroll and invite those of `targets` who are not enrolled, and return their number."""
    assignment = await get_visible_assignment(db_session, principal, assignment_id)
    target_ids = await resolve_targets(db_session, principal, targets)
    await delete_addition_draft(db_session, principal, assignment_id)
    enrolled_ids = await enroll_candidates(db_session, assignment, target_ids, current_time)
    await notify_candidates(
        db_session,
        assignment,
        enrolled_ids,
        INVITATION_TITLE,
        time_zone=principal.time_zone,
        current_time=current_time,
    )
    return len(enrolled_ids)


async def _insert_assignment(
    db_session: AsyncSession,
    principal: Principal,
    creation: AssignmentCreation,
    current_time: datetime,
) -> Assignment | None:
    """Return None if the institution has already used `creation.idempotency_key`."""
    subscription = await lock_subscription(
        db_session, principal.institution_id, creation.subscription_id
    )
    validate_closing_time(creation.closes_at, creation.opens_at, current_time)
    is_self_registered = creation.mode is EnrollmentMode.SELF_REGISTER
    return await db_session.scalar(
        insert(Assignment)
        .values(
            **creation.model_dump(exclude={"group_ids", "candidate_ids"}),
            institution_id=principal.institution_id,
            assessment_id=subscription.assessment_id,
            join_code=generate_join_code() if is_self_registered else None,
            request_digest=_calculate_digest(creation),
            created_at=current_time,
        )
        .on_conflict_do_nothing(
            index_elements=[Assignment.institution_id, Assignment.idempotency_key]
        )
        .returning(Assignment)
    )


async def _get_retried_assignment(
    db_session: AsyncSession, principal: Principal, creation: AssignmentCreation
) -> Assignment:
    assignment = await db_session.scalar(
        select(Assignment).where(
            Assignment.institution_id == principal.institution_id,
            Assignment.idempotency_key == creation.idempotency_key,
            Assignment.request_digest == _calculate_digest(creation),
        )
    )
    if assignment is None:
        raise AssignmentAlreadyCreatedError("idempotencyKey was used with a different request")
    return assignment


def _calculate_digest(creation: AssignmentCreation) -> str:
    return sha256(creation.model_dump_json().encode()).hexdigest()
