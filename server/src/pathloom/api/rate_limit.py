from uuid import UUID

from limits import RateLimitItemPerMinute
from limits.aio.storage import MemoryStorage
from limits.aio.strategies import FixedWindowRateLimiter

from pathloom.core.errors import RateLimitedError

# MemoryStorage scans all of its keys on every hit, so each one must hold few.
SHARD_COUNT = 1024


class SessionRateLimiter:
    """Limits each login session. It counts in process memory, so it works while Redis is down."""

    def __init__(self, requests_per_minute: int) -> None:
        self._limit = RateLimitItemPerMinute(requests_per_minute)
        self._shards = [FixedWindowRateLimiter(MemoryStorage()) for _ in range(SHARD_COUNT)]

    async def count_request(self, login_session_id: UUID) -> None:
        limiter = self._shards[login_session_id.int % SHARD_COUNT]
        if not await limiter.hit(self._limit, str(login_session_id)):
            raise RateLimitedError(f"login session exceeded {self._limit} requests")
