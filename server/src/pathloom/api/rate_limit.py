from uuid import UUID

from limits import RateLimitItemPerMinute
from limits.aio.storage import MemoryStorage
from limits.aio.strategies import FixedWindowRateLimiter

from pathloom.core.errors import RateLimitedError


class SessionRateLimiter:
    """Limits each login session. It counts in process memory, so it works while Redis is down."""

    def __init__(self, requests_per_minute: int) -> None:
        self._limit = RateLimitItemPerMinute(requests_per_minute)
        self._limiter = FixedWindowRateLimiter(MemoryStorage())

    async def count_request(self, login_session_id: UUID) -> None:
        if not await self._limiter.hit(self._limit, str(login_session_id)):
            raise RateLimitedError(f"login session exceeded {self._limit} requests")
