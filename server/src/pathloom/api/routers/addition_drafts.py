from uuid import UUID

from fastapi import APIRouter

from pathloom.api.dependencies import CurrentTime, DbSession
from pathloom.api.policies import Admin
from pathloom.domain.enrollment import addition_drafts
from pathloom.domain.enrollment.schemas import AssignmentTargets, DraftTargets

router = APIRouter(prefix="/assignments/{assignment_id}/addition-draft")


@router.put("", status_code=204)
async def save_addition_draft(
    db_session: DbSession,
    principal: Admin,
    assignment_id: UUID,
    body: AssignmentTargets,
    current_time: CurrentTime,
) -> None:
    await addition_drafts.save_addition_draft(
        db_session, principal, assignment_id, body, current_time
    )


@router.get("")
async def get_addition_draft(
    db_session: DbSession, principal: Admin, assignment_id: UUID
) -> DraftTargets:
    return await addition_drafts.get_addition_draft(db_session, principal, assignment_id)


@router.delete("", status_code=204)
async def delete_addition_draft(
    db_session: DbSession, principal: Admin, assignment_id: UUID
) -> None:
    await addition_drafts.delete_addition_draft(db_session, principal, assignment_id)
