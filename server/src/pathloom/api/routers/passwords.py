from fastapi import APIRouter

from pathloom.api.dependencies import AppSettings, CurrentTime, DbSession
from pathloom.api.ip_address import IpAddress
from pathloom.api.password_queue import PASSWORD_QUEUE
from pathloom.api.policies import AnyUser
from pathloom.api.results import unwrap_result
from pathloom.domain.auth import password_changes
from pathloom.domain.auth.schemas import CodeMailRequest, PasswordChange, PasswordReset

router = APIRouter()
public_router = APIRouter(prefix="/auth/password")


@public_router.post("/forgot", status_code=204)
async def request_password_reset(
    db_session: DbSession,
    settings: AppSettings,
    body: CodeMailRequest,
    ip_address: IpAddress,
    current_time: CurrentTime,
) -> None:
    await password_changes.request_password_reset(
        db_session, settings, body, ip_address, current_time
    )


@public_router.post("/reset", dependencies=[PASSWORD_QUEUE], status_code=204)
async def reset_password(
    db_session: DbSession,
    settings: AppSettings,
    body: PasswordReset,
    ip_address: IpAddress,
    current_time: CurrentTime,
) -> None:
    result = await password_changes.reset_password(
        db_session, settings, body, ip_address, current_time
    )
    await unwrap_result(db_session, result)


@router.put("/me/password", status_code=204)
async def change_password(
    db_session: DbSession,
    settings: AppSettings,
    principal: AnyUser,
    body: PasswordChange,
    ip_address: IpAddress,
    current_time: CurrentTime,
) -> None:
    result = await password_changes.change_password(
        db_session, settings, principal, body, ip_address, current_time
    )
    await unwrap_result(db_session, result)
