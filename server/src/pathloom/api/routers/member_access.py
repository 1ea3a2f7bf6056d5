from uuid import UUID

from fastapi import APIRouter

from pathloom.api.dependencies import CurrentTime, DbSession
from pathloom.api.policies import AdminOrManager
from pathloom.domain.member_access import invitations, service

router = APIRouter(prefix="/memberships/{membership_id}")


@router.post("/resend-invitation", status_code=204)
async def resend_invitation(
    db_session: DbSession, principal: AdminOrManager, membership_id: UUID, current_time: CurrentTime
) -> None:
    await invitations.resend_invitation(db_session, principal, membership_id, current_time)


@router.post("/deactivate", status_code=204)
async def deactivate_membership(
    db_session: DbSession, principal: AdminOrManager, membership_id: UUID, current_time: CurrentTime
) -> None:
    """End a membership, or revoke its invitation."""
    await service.deactivate_membership(db_session, principal, membership_id, current_time)


@router.post("/reactivate", status_code=204)
async def reactivate_membership(
    db_session: DbSession, principal: AdminOrManager, membership_id: UUID, current_time: CurrentTime
) -> None:
    await service.reactivate_membership(db_session, principal, membership_id, current_time)
