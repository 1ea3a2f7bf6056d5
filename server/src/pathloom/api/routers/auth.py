from fastapi import APIRouter

from pathloom.api.autocommit import use_autocommit
from pathloom.api.dependencies import AppSettings, CurrentTime, DbSession
from pathloom.api.ip_address import IpAddress
from pathloom.api.password_queue import PASSWORD_QUEUE
from pathloom.api.policies import AnyUser
from pathloom.api.results import unwrap_result
from pathloom.domain.auth import login, login_sessions
from pathloom.domain.auth.schemas import (
    LoginRequest,
    LoginResult,
    MembershipSwitch,
    RefreshRequest,
    TokenPair,
)

router = APIRouter(prefix="/auth")
public_router = APIRouter(prefix="/auth")


@public_router.post("/login", dependencies=[PASSWORD_QUEUE])
async def log_in(
    db_session: DbSession,
    settings: AppSettings,
    body: LoginRequest,
    ip_address: IpAddress,
    current_time: CurrentTime,
) -> LoginResult:
    result = await login.log_in(db_session, settings, body, ip_address, current_time)
    return await unwrap_result(db_session, result)


@public_router.post("/refresh")
async def refresh_tokens(
    db_session: DbSession, settings: AppSettings, body: RefreshRequest, current_time: CurrentTime
) -> TokenPair:
    result = await login_sessions.refresh_tokens(
        db_session, settings, body.refresh_token, current_time
    )
    return await unwrap_result(db_session, result)


@public_router.post("/logout", status_code=204)
async def log_out(db_session: DbSession, settings: AppSettings, body: RefreshRequest) -> None:
    await login_sessions.log_out(db_session, settings, body.refresh_token)


@router.post("/activity", status_code=204)
@use_autocommit
async def record_activity(
    db_session: DbSession, principal: AnyUser, current_time: CurrentTime
) -> None:
    """Report a touch or typing. No other request postpones the idle timeout."""
    await login_sessions.record_activity(db_session, principal, current_time)


@router.post("/switch")
async def switch_membership(
    db_session: DbSession,
    settings: AppSettings,
    principal: AnyUser,
    body: MembershipSwitch,
    current_time: CurrentTime,
) -> LoginResult:
    return await login.switch_membership(
        db_session, settings, principal, body.membership_id, current_time
    )
