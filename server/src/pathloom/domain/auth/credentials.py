"""Throttled password hashing."""

from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from pathloom.core.settings import Settings
from pathloom.domain.auth.errors import InvalidCredentialsError
from pathloom.domain.throttles.limits import WRONG_GUESSES_PER_IP_ADDRESS, WRONG_PASSWORDS_PER_EMAIL
from pathloom.domain.throttles.service import record_hit, require_below_limit, reset_hits
from pathloom.domain.users.models import User
from pathloom.domain.users.passwords import hash_password, verify_password
from pathloom.domain.users.service import find_user, lock_user


async def check_password(
    db_session: AsyncSession,
    settings: Settings,
    *,
    email: str,
    password: str,
    ip_address: str,
    current_time: datetime,
) -> User | InvalidCredentialsError:
    """Return the user, locked. The caller must return a failure, not raise it."""
    limits = {WRONG_PASSWORDS_PER_EMAIL: email, WRONG_GUESSES_PER_IP_ADDRESS: ip_address}
    for limit, subject in limits.items():
        await require_below_limit(db_session, settings, limit, subject, current_time)
    user = await _find_user_by_password(db_session, email, password)
    if user is None:
        for limit, subject in limits.items():
            await record_hit(db_session, settings, limit, subject, current_time)
        return InvalidCredentialsError("email and password do not match an account")
    # Parallel guesses all pass the first check, so the limit is checked again after the hash.
    await require_below_limit(db_session, settings, WRONG_PASSWORDS_PER_EMAIL, email, current_time)
    await reset_hits(db_session, settings, WRONG_PASSWORDS_PER_EMAIL, email)
    return user


async def hash_new_password(
    db_session: AsyncSession,
    settings: Settings,
    password: str,
    ip_address: str,
    current_time: datetime,
) -> str:
    await require_below_limit(
        db_session, settings, WRONG_GUESSES_PER_IP_ADDRESS, ip_address, current_time
    )
    return await hash_password(password)


async def _find_user_by_password(
    db_session: AsyncSession, email: str, password: str
) -> User | None:
    user = await find_user(db_session, email)
    password_hash = user.password_hash if user else None
    if not await verify_password(password_hash, password) or user is None:
        return None
    # The password may have been reset while the hash ran.
    locked_user = await lock_user(db_session, user.id)
    return locked_user if locked_user.password_hash == password_hash else None
