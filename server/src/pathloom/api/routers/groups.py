from uuid import UUID

from fastapi import APIRouter

from pathloom.api.dependencies import DbSession
from pathloom.api.policies import Admin, AdminOrManager
from pathloom.domain.groups import listing, service
from pathloom.domain.groups.schemas import GroupCreation, GroupList, GroupRecord, GroupUpdate

router = APIRouter(prefix="/groups")


@router.get("")
async def list_groups(db_session: DbSession, principal: AdminOrManager) -> GroupList:
    return await listing.list_groups(db_session, principal)


@router.post("", status_code=201)
async def create_group(db_session: DbSession, principal: Admin, body: GroupCreation) -> GroupRecord:
    return await service.create_group(db_session, principal, body)


@router.patch("/{group_id}")
async def update_group(
    db_session: DbSession, principal: Admin, group_id: UUID, body: GroupUpdate
) -> GroupRecord:
    return await service.update_group(db_session, principal, group_id, body)


@router.delete("/{group_id}", status_code=204)
async def delete_group(db_session: DbSession, principal: Admin, group_id: UUID) -> None:
    await service.delete_group(db_session, principal, group_id)
