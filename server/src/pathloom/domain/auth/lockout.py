from datetime import datetime, timedelta
from math import ceil

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from pathloom.core.errors import DomainError
from pathloom.domain.auth.errors import AccountLockedError, InvalidCodeError
from pathloom.domain.auth.models import LoginSession
from pathloom.domain.users.models import User

MAX_MFA_FAILURE_COUNT = 5
LOCKOUT_DURATION = timedelta(minutes=15)


def require_unlocked_account(user: User, current_time: datetime) -> None:
    if user.locked_until and user.locked_until > current_time:
        raise _create_locked_error(user.locked_until - current_time)


async def record_mfa_failure(
    db_session: AsyncSession, user: User, current_time: datetime
) -> DomainError:
    """Count a wrong code of `user`, whose row the caller has locked, and return its error."""
    user.mfa_failure_count += 1
    remaining_try_count = MAX_MFA_FAILURE_COUNT - user.mfa_failure_count
    if remaining_try_count > 0:
        return InvalidCodeError("code is not valid", remaining_try_count=remaining_try_count)
    user.mfa_failure_count = 0
    user.locked_until = current_time + LOCKOUT_DURATION
    # Open challenges end with the lockout, so the next tries need the password again.
    await db_session.execute(
        update(LoginSession)
        .where(
            LoginSession.user_id == user.id,
            LoginSession.is_awaiting_mfa,
            LoginSession.idle_expires_at > current_time,
        )
        .values(idle_expires_at=user.locked_until)
    )
    return _create_locked_error(LOCKOUT_DURATION)


def _create_locked_error(remaining_time: timedelta) -> AccountLockedError:
    return AccountLockedError(
        f"account is locked after {MAX_MFA_FAILURE_COUNT} wrong codes",
        retry_after_seconds=ceil(remaining_time.total_seconds()),
    )
