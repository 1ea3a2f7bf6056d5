import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from pathloom.core.database import POOL_SIZE
from pathloom.core.errors import RateLimitedError

# The live events and the two batchers each use one connection.
SLOT_COUNT = POOL_SIZE - 3
# Shorter than the app's request timeout, so that no work is done for a client that has given up.
MAX_WAIT_SECONDS = 20.0


class RequestQueue:
    """Admits requests to the connection pool in their order of arrival.

    The pool's own queue lets a new request overtake, so under load some wait until they time out.
    """

    def __init__(
        self, slot_count: int = SLOT_COUNT, max_wait_seconds: float = MAX_WAIT_SECONDS
    ) -> None:
        self._semaphore = asyncio.Semaphore(slot_count)
        self._max_wait_seconds = max_wait_seconds

    @asynccontextmanager
    async def acquire_slot(self) -> AsyncIterator[None]:
        try:
            async with asyncio.timeout(self._max_wait_seconds):
                await self._semaphore.acquire()
        except TimeoutError as error:
            raise RateLimitedError(
                f"no database connection was free within {self._max_wait_seconds} s"
            ) from error
        try:
            yield
        finally:
            self._semaphore.release()
