from fastapi import APIRouter
from sqlalchemy import select

from pathloom.api.dependencies import DbSession

public_router = APIRouter(prefix="/health")


@public_router.get("/live", status_code=204)
async def check_liveness() -> None:
    """Succeed while the process serves requests. The app uses it to test its connection."""


@public_router.get("/ready", status_code=204)
async def check_readiness(db_session: DbSession) -> None:
    """Succeed while the database answers."""
    await db_session.execute(select(1))
