from datetime import datetime
from math import ceil

from sqlalchemy import case, delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from pathloom.core.encryption import hash_code
from pathloom.core.errors import RateLimitedError
from pathloom.core.settings import Settings
from pathloom.domain.throttles.limits import RateLimit
from pathloom.domain.throttles.models import Throttle


async def require_below_limit(
    db_session: AsyncSession,
    settings: Settings,
    limit: RateLimit,
    subject: str,
    current_time: datetime,
) -> None:
    expires_at = await db_session.scalar(
        select(Throttle.expires_at).where(
            Throttle.key_hash == _hash_key(settings, limit, subject),
            Throttle.hit_count >= limit.max_hit_count,
            Throttle.expires_at > current_time,
        )
    )
    if expires_at:
        raise _create_limit_error(limit, expires_at, current_time)


async def record_hit(
    db_session: AsyncSession,
    settings: Settings,
    limit: RateLimit,
    subject: str,
    current_time: datetime,
) -> None:
    """Count one hit of `subject`, or raise RateLimitedError if `limit` is used up."""
    new_expiry = current_time + limit.window
    has_expired = Throttle.expires_at <= current_time
    result = await db_session.execute(
        insert(Throttle)
        .values(key_hash=_hash_key(settings, limit, subject), hit_count=1, expires_at=new_expiry)
        .on_conflict_do_update(
            index_elements=[Throttle.key_hash],
            set_={
                "hit_count": case((has_expired, 1), else_=Throttle.hit_count + 1),
                "expires_at": case((has_expired, new_expiry), else_=Throttle.expires_at),
            },
        )
        .returning(Throttle.hit_count, Throttle.expires_at)
    )
    hit_count, expires_at = result.one()
    if hit_count > limit.max_hit_count:
        raise _create_limit_error(limit, expires_at, current_time)


async def reset_hits(
    db_session: AsyncSession, settings: Settings, limit: RateLimit, subject: str
) -> None:
    key_hash = _hash_key(settings, limit, subject)
    await db_session.execute(delete(Throttle).where(Throttle.key_hash == key_hash))


def _hash_key(settings: Settings, limit: RateLimit, subject: str) -> str:
    return hash_code(settings, f"{limit.name}:{subject}")


def _create_limit_error(
    limit: RateLimit, expires_at: datetime, current_time: datetime
) -> RateLimitedError:
    return RateLimitedError(
        f"limit {limit.name} allows {limit.max_hit_count} hits per {limit.window}",
        retry_after_seconds=ceil((expires_at - current_time).total_seconds()),
    )
