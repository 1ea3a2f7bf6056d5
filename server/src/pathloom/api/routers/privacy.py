from fastapi import APIRouter

from pathloom.api.dependencies import AppSettings, CurrentTime, DbSession
from pathloom.api.ip_address import IpAddress
from pathloom.api.policies import AnyUser
from pathloom.api.results import unwrap_result
from pathloom.domain.privacy import deletion_requests, export
from pathloom.domain.privacy.schemas import DeletionRequest, DeletionStatus, PersonalData

router = APIRouter(prefix="/me")


@router.get("/data")
async def export_personal_data(
    db_session: DbSession, principal: AnyUser, current_time: CurrentTime
) -> PersonalData:
    return await export.export_personal_data_across_tenants(db_session, principal, current_time)


@router.get("/deletion")
async def get_deletion_status(db_session: DbSession, principal: AnyUser) -> DeletionStatus:
    return await deletion_requests.get_deletion_status(db_session, principal)


@router.put("/deletion", status_code=204)
async def request_deletion(
    db_session: DbSession,
    settings: AppSettings,
    principal: AnyUser,
    body: DeletionRequest,
    ip_address: IpAddress,
    current_time: CurrentTime,
) -> None:
    result = await deletion_requests.request_deletion(
        db_session,
        settings,
        principal,
        password=body.password,
        ip_address=ip_address,
        current_time=current_time,
    )
    await unwrap_result(db_session, result)


@router.delete("/deletion", status_code=204)
async def cancel_deletion(db_session: DbSession, principal: AnyUser) -> None:
    await deletion_requests.cancel_deletion(db_session, principal)
