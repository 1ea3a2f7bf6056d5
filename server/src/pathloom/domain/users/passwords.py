import asyncio
import os
from concurrent.futures import ThreadPoolExecutor
from typing import Annotated

from argon2 import PasswordHasher
from argon2.exceptions import VerifyMismatchError
from pydantic import Field

MIN_PASSWORD_LENGTH = 10
MAX_PASSWORD_LENGTH = 200

Password = Annotated[str, Field(max_length=MAX_PASSWORD_LENGTH)]
NewPassword = Annotated[Password, Field(min_length=MIN_PASSWORD_LENGTH)]

# OWASP's argon2id profile. The library's default is too slow for a school signing in at once.
PASSWORD_HASHER = PasswordHasher(memory_cost=19 * 1024, time_cost=2, parallelism=1)


def count_usable_cores() -> int:
    has_affinity = hasattr(os, "sched_getaffinity")
    return len(os.sched_getaffinity(0)) if has_affinity else os.cpu_count() or 1


# More threads than cores would hash no faster, and would starve the event loop.
HASHING_EXECUTOR = ThreadPoolExecutor(count_usable_cores(), thread_name_prefix="password-hashing")


async def hash_password(password: str) -> str:
    return await asyncio.wrap_future(HASHING_EXECUTOR.submit(PASSWORD_HASHER.hash, password))


async def verify_password(password_hash: str | None, password: str) -> bool:
    """Take as long when `password_hash` is None, so that timing reveals no account."""
    if password_hash is None:
        await hash_password(password)
        return False
    verification = HASHING_EXECUTOR.submit(PASSWORD_HASHER.verify, password_hash, password)
    try:
        return await asyncio.wrap_future(verification)
    except VerifyMismatchError:
        return False
