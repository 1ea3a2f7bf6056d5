from fastapi import APIRouter

from pathloom.api.dependencies import CurrentTime, DbSession
from pathloom.api.policies import Admin
from pathloom.core.schemas import Name
from pathloom.domain.enrollment import drafts
from pathloom.domain.enrollment.schemas import AssignmentCreation, DraftContent

router = APIRouter(prefix="/assignment-drafts")


@router.put("", status_code=204)
async def save_assignment_draft(
    db_session: DbSession, principal: Admin, body: AssignmentCreation, current_time: CurrentTime
) -> None:
    await drafts.save_draft(db_session, principal, body, current_time)


@router.get("/{idempotency_key}")
async def get_assignment_draft(
    db_session: DbSession, principal: Admin, idempotency_key: Name
) -> DraftContent:
    return await drafts.get_draft(db_session, principal, idempotency_key)


@router.delete("/{idempotency_key}", status_code=204)
async def delete_assignment_draft(
    db_session: DbSession, principal: Admin, idempotency_key: Name
) -> None:
    await drafts.delete_draft(db_session, principal, idempotency_key)
