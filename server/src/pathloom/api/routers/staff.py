from uuid import UUID

from fastapi import APIRouter

from pathloom.api.dependencies import CurrentTime, DbSession, PageQuery
from pathloom.api.policies import Admin
from pathloom.core.pagination import Page
from pathloom.core.schemas import OptionalLine
from pathloom.domain.staff import queries, service
from pathloom.domain.staff.schemas import StaffAccess, StaffInvitation, StaffMember

router = APIRouter(prefix="/staff")


@router.get("")
async def list_staff(
    db_session: DbSession, principal: Admin, page_request: PageQuery, search: OptionalLine = ""
) -> Page[StaffMember]:
    return await queries.list_staff(db_session, principal, search, page_request)


@router.post("", status_code=201)
async def invite_staff_member(
    db_session: DbSession, principal: Admin, body: StaffInvitation, current_time: CurrentTime
) -> StaffMember:
    return await service.invite_staff_member(db_session, principal, body, current_time)


@router.get("/{membership_id}")
async def get_staff_member(
    db_session: DbSession, principal: Admin, membership_id: UUID
) -> StaffMember:
    return await queries.get_staff_member(db_session, principal, membership_id)


@router.put("/{membership_id}/access")
async def change_staff_access(
    db_session: DbSession,
    principal: Admin,
    membership_id: UUID,
    body: StaffAccess,
    current_time: CurrentTime,
) -> StaffMember:
    return await service.change_staff_access(
        db_session, principal, membership_id, body, current_time
    )
