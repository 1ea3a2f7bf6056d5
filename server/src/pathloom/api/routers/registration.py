from fastapi import APIRouter

from pathloom.api.dependencies import AppSettings, CurrentTime, DbSession
from pathloom.api.ip_address import IpAddress
from pathloom.api.password_queue import PASSWORD_QUEUE
from pathloom.api.results import unwrap_result
from pathloom.domain.auth.schemas import LoginResult
from pathloom.domain.registration import service
from pathloom.domain.registration.schemas import RegistrationConfirmation, RegistrationRequest

public_router = APIRouter(prefix="/auth/register")


@public_router.post("", status_code=204)
async def start_registration(
    db_session: DbSession,
    settings: AppSettings,
    body: RegistrationRequest,
    ip_address: IpAddress,
    current_time: CurrentTime,
) -> None:
    """Mail a confirmation code. Repeat the request to resend it."""
    await service.start_registration(db_session, settings, body, ip_address, current_time)


@public_router.post("/confirm", dependencies=[PASSWORD_QUEUE])
async def confirm_registration(
    db_session: DbSession,
    settings: AppSettings,
    body: RegistrationConfirmation,
    ip_address: IpAddress,
    current_time: CurrentTime,
) -> LoginResult:
    result = await service.confirm_registration(
        db_session, settings, body, ip_address, current_time
    )
    return await unwrap_result(db_session, result)
