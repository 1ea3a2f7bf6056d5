from uuid import UUID

from fastapi import APIRouter

from pathloom.api.dependencies import CurrentTime, DbSession, PageQuery
from pathloom.api.policies import AdminOrManager
from pathloom.core.pagination import Page
from pathloom.domain.enrollment import cancellation, creation, deadlines, preview
from pathloom.domain.enrollment.schemas import (
    AssignableSubscription,
    AssignmentCreation,
    AssignmentPreview,
    AssignmentTargets,
    AssignmentTerms,
    ClosingTimeChange,
    EnrollmentChange,
    ExtraTimeChange,
)
from pathloom.domain.progress import summaries
from pathloom.domain.progress.schemas import AssignmentDetail, AssignmentStatus, AssignmentSummary

router = APIRouter()


@router.get("/assignable-subscriptions")
async def list_assignable_subscriptions(
    db_session: DbSession, principal: AdminOrManager, page: PageQuery, current_time: CurrentTime
) -> Page[AssignableSubscription]:
    return await preview.list_assignable_subscriptions(db_session, principal, page, current_time)


@router.post("/assignments/preview")
async def preview_assignment(
    db_session: DbSession,
    principal: AdminOrManager,
    body: AssignmentTerms,
    current_time: CurrentTime,
) -> AssignmentPreview:
    return await preview.preview_assignment(db_session, principal, body, current_time)


@router.post("/assignments", status_code=201)
async def create_assignment(
    db_session: DbSession,
    principal: AdminOrManager,
    body: AssignmentCreation,
    current_time: CurrentTime,
) -> AssignmentDetail:
    assignment = await creation.create_assignment(db_session, principal, body, current_time)
    return await summaries.get_assignment_detail(db_session, principal, assignment.id, current_time)


@router.get("/assignments")
async def list_assignments(
    db_session: DbSession,
    principal: AdminOrManager,
    page: PageQuery,
    current_time: CurrentTime,
    status: AssignmentStatus | None = None,
) -> Page[AssignmentSummary]:
    return await summaries.list_assignments(db_session, principal, status, page, current_time)


@router.get("/assignments/{assignment_id}")
async def get_assignment(
    db_session: DbSession, principal: AdminOrManager, assignment_id: UUID, current_time: CurrentTime
) -> AssignmentDetail:
    return await summaries.get_assignment_detail(db_session, principal, assignment_id, current_time)


@router.patch("/assignments/{assignment_id}")
async def change_closing_time(
    db_session: DbSession,
    principal: AdminOrManager,
    assignment_id: UUID,
    body: ClosingTimeChange,
    current_time: CurrentTime,
) -> AssignmentDetail:
    await deadlines.change_closing_time(
        db_session, principal, assignment_id, body.closes_at, current_time
    )
    return await summaries.get_assignment_detail(db_session, principal, assignment_id, current_time)


@router.post("/assignments/{assignment_id}/candidates")
async def add_assignment_candidates(
    db_session: DbSession,
    principal: AdminOrManager,
    assignment_id: UUID,
    body: AssignmentTargets,
    current_time: CurrentTime,
) -> EnrollmentChange:
    attempt_count = await creation.add_candidates(
        db_session, principal, assignment_id, body, current_time
    )
    return EnrollmentChange(attempt_count=attempt_count)


@router.post("/assignments/{assignment_id}/cancel-unused")
async def cancel_unused_attempts(
    db_session: DbSession, principal: AdminOrManager, assignment_id: UUID
) -> EnrollmentChange:
    attempt_count = await cancellation.cancel_unused_attempts(db_session, principal, assignment_id)
    return EnrollmentChange(attempt_count=attempt_count)


@router.post("/attempts/{attempt_id}/cancel", status_code=204)
async def cancel_attempt(
    db_session: DbSession, principal: AdminOrManager, attempt_id: UUID
) -> None:
    await cancellation.cancel_attempt(db_session, principal, attempt_id)


@router.put("/attempts/{attempt_id}/extra-time", status_code=204)
async def set_extra_time(
    db_session: DbSession,
    principal: AdminOrManager,
    current_time: CurrentTime,
    attempt_id: UUID,
    body: ExtraTimeChange,
) -> None:
    await deadlines.set_extra_time(
        db_session, principal, attempt_id, body.extra_time_min, current_time
    )
