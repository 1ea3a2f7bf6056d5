from fastapi import APIRouter

from pathloom.api.dependencies import CurrentTime, DbSession
from pathloom.api.policies import AdminOrManager
from pathloom.domain.dashboard import service
from pathloom.domain.dashboard.schemas import Dashboard

router = APIRouter()


@router.get("/dashboard")
async def get_dashboard(
    db_session: DbSession, principal: AdminOrManager, current_time: CurrentTime
) -> Dashboard:
    return await service.get_dashboard(db_session, principal, current_time)
