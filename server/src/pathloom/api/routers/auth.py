from fastapi import APIRouter

from pathloom.api.dependencies import AppSettings, CurrentTime, DbSession
from pathloom.api.policies import AnyUser
from pathloom.api.results import unwrap_result
from pathloom.domain.auth import login, login_sessions, mfa
from pathloom.domain.auth.schemas import (
    CompletedLogin,
    LoginRequest,
    MfaChallenge,
    MfaVerification,
    RefreshRequest,
    TokenPair,
)

router = APIRouter(prefix="/auth")
public_router = APIRouter(prefix="/auth")


@public_router.post("/login")
async def log_in(
    db_session: DbSession, settings: AppSettings, body: LoginRequest, current_time: CurrentTime
) -> CompletedLogin | MfaChallenge:
    result = await login.log_in(db_session, settings, body, current_time)
    return await unwrap_result(db_session, result)


@public_router.post("/mfa/verify")
async def verify_mfa(
    db_session: DbSession, settings: AppSettings, body: MfaVerification, current_time: CurrentTime
) -> CompletedLogin:
    result = await mfa.verify_mfa(db_session, settings, body, current_time)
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
    await login_sessions.end_login_session(db_session, settings, body.refresh_token)


@router.post("/activity", status_code=204)
async def record_activity(
    db_session: DbSession, principal: AnyUser, current_time: CurrentTime
) -> None:
    """Report a touch or typing. No other request postpones the idle timeout."""
    await login_sessions.record_activity(db_session, principal, current_time)
