from fastapi import APIRouter

from pathloom.api.dependencies import DbSession
from pathloom.api.policies import AnyUser
from pathloom.domain.profiles import service
from pathloom.domain.profiles.schemas import Identity, ProfileUpdate

router = APIRouter()


@router.get("/me")
async def get_identity(db_session: DbSession, principal: AnyUser) -> Identity:
    return await service.get_identity(db_session, principal)


@router.put("/me")
async def update_profile(
    db_session: DbSession, principal: AnyUser, body: ProfileUpdate
) -> Identity:
    return await service.update_profile(db_session, principal, body)
