from fastapi import APIRouter

from pathloom.api.dependencies import DbSession, PageQuery
from pathloom.api.policies import AdminOrManager
from pathloom.core.pagination import Page
from pathloom.domain.delivery import failures
from pathloom.domain.delivery.schemas import UnreachableMember

router = APIRouter()


@router.get("/failed-deliveries")
async def list_unreachable_members(
    db_session: DbSession, principal: AdminOrManager, page_request: PageQuery
) -> Page[UnreachableMember]:
    return await failures.list_failed_deliveries(db_session, principal, page_request)
