from uuid import UUID

from fastapi import APIRouter

from pathloom.api.dependencies import CurrentTime, DbSession, PageQuery
from pathloom.api.policies import AnyUser
from pathloom.core.pagination import Page
from pathloom.domain.auth import devices
from pathloom.domain.auth.revocation import end_login_sessions
from pathloom.domain.auth.schemas import SignedInDevice

router = APIRouter(prefix="/me/devices")


@router.get("")
async def list_devices(
    db_session: DbSession, principal: AnyUser, page_request: PageQuery, current_time: CurrentTime
) -> Page[SignedInDevice]:
    return await devices.list_devices(db_session, principal, page_request, current_time)


@router.delete("", status_code=204)
async def sign_out_other_devices(db_session: DbSession, principal: AnyUser) -> None:
    await end_login_sessions(
        db_session, user_id=principal.user_id, except_id=principal.login_session_id
    )


@router.delete("/{device_id}", status_code=204)
async def sign_out_device(db_session: DbSession, principal: AnyUser, device_id: UUID) -> None:
    await devices.sign_out_device(db_session, principal, device_id)
