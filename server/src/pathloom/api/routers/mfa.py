from fastapi import APIRouter

from pathloom.api.dependencies import AppSettings, CurrentTime, DbSession
from pathloom.api.policies import Operator
from pathloom.api.results import unwrap_result
from pathloom.domain.auth import mfa, mfa_reset
from pathloom.domain.auth.schemas import (
    MfaChallenge,
    MfaResetRequest,
    MfaSetup,
    MfaSetupRequest,
    MfaVerification,
    VerifiedLogin,
)

router = APIRouter()
public_router = APIRouter(prefix="/auth/mfa")


@public_router.post("/setup")
async def start_mfa_setup(
    db_session: DbSession, settings: AppSettings, body: MfaSetupRequest, current_time: CurrentTime
) -> MfaSetup:
    return await mfa.start_mfa_setup(db_session, settings, body.mfa_token, current_time)


@public_router.post("/verify")
async def verify_mfa(
    db_session: DbSession, settings: AppSettings, body: MfaVerification, current_time: CurrentTime
) -> VerifiedLogin:
    result = await mfa.verify_mfa(db_session, settings, body, current_time)
    return await unwrap_result(db_session, result)


@public_router.post("/recover")
async def recover_mfa(
    db_session: DbSession, settings: AppSettings, body: MfaVerification, current_time: CurrentTime
) -> MfaChallenge:
    result = await mfa.recover_mfa(db_session, settings, body, current_time)
    return await unwrap_result(db_session, result)


@router.post("/operator/mfa-resets", status_code=204)
async def reset_mfa(
    db_session: DbSession, operator: Operator, body: MfaResetRequest, current_time: CurrentTime
) -> None:
    await mfa_reset.reset_mfa_across_tenants(db_session, operator, body.email, current_time)
