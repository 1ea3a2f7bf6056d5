from sqlalchemy import column, exists, select, table
from sqlalchemy.ext.asyncio import AsyncSession

from pathloom.core.errors import InvalidInputError

DATABASE_TIME_ZONES = table("pg_timezone_names", column("name"))


async def require_database_time_zone(db_session: AsyncSession, zone_id: str) -> None:
    """PostgreSQL has its own list of zones. One that it lacks would fail cross-tenant queries."""
    if not await db_session.scalar(select(exists().where(DATABASE_TIME_ZONES.c.name == zone_id))):
        raise InvalidInputError(f"time zone {zone_id} is unknown to the database server")
