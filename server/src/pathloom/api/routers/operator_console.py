from uuid import UUID

from fastapi import APIRouter

from pathloom.api.dependencies import CurrentTime, DbSession, PageQuery
from pathloom.api.policies import Operator
from pathloom.core.pagination import Page
from pathloom.domain.operator_console import deliveries, overview
from pathloom.domain.operator_console.schemas import FailedDelivery, JobStatus, PlatformOverview

router = APIRouter(prefix="/operator")


@router.get("/overview")
async def get_platform_overview(
    db_session: DbSession, _operator: Operator, current_time: CurrentTime
) -> PlatformOverview:
    return await overview.get_overview_across_tenants(db_session, current_time)


@router.get("/jobs")
async def list_job_statuses(
    db_session: DbSession, _operator: Operator, current_time: CurrentTime
) -> list[JobStatus]:
    return await overview.list_job_statuses(db_session, current_time)


@router.get("/failed-deliveries")
async def list_platform_failed_deliveries(
    db_session: DbSession, _operator: Operator, page_request: PageQuery, current_time: CurrentTime
) -> Page[FailedDelivery]:
    return await deliveries.list_failed_deliveries_across_tenants(
        db_session, page_request, current_time
    )


@router.post("/failed-deliveries/{notification_id}/retry", status_code=204)
async def retry_failed_delivery(
    db_session: DbSession, _operator: Operator, notification_id: UUID, current_time: CurrentTime
) -> None:
    await deliveries.retry_delivery(db_session, notification_id, current_time)
