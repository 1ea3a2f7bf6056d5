"""Queues the public routes that hash a password, before they take a database connection.

Without it, a burst of sign-ins would fill the request queue, and saving an answer would wait
behind all of them.
"""

import asyncio
from collections.abc import AsyncIterator

from fastapi import Depends

from pathloom.api.request_queue import SLOT_COUNT

PASSWORD_SEMAPHORE = asyncio.Semaphore(SLOT_COUNT // 2)


async def acquire_password_semaphore() -> AsyncIterator[None]:
    async with PASSWORD_SEMAPHORE:
        yield


PASSWORD_QUEUE = Depends(acquire_password_semaphore, scope="function")
