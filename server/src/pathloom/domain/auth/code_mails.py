"""Requesting and redeeming the 6-digit codes that prove an email address."""

from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from pathloom.core.settings import Settings
from pathloom.domain.auth.notices import find_brand_institution_id
from pathloom.domain.codes.errors import InvalidMailedCodeError
from pathloom.domain.codes.models import CodePurpose
from pathloom.domain.codes.service import consume_account_code
from pathloom.domain.institutions.service import find_active_institution_by_code
from pathloom.domain.notifications.service import NotificationContent, notify_user
from pathloom.domain.throttles import limits
from pathloom.domain.throttles.service import record_hit
from pathloom.domain.users.models import User
from pathloom.domain.users.service import find_user, lock_user


async def count_code_mail_request(
    db_session: AsyncSession,
    settings: Settings,
    email: str,
    ip_address: str,
    current_time: datetime,
) -> None:
    """Count the request whether or not `email` has an account, so that a 429 reveals nothing."""
    for limit, subject in (
        (limits.HOURLY_CODE_MAILS_PER_EMAIL, email),
        (limits.DAILY_CODE_MAILS_PER_EMAIL, email),
        (limits.CODE_MAILS_PER_IP_ADDRESS, ip_address),
    ):
        await record_hit(db_session, settings, limit, subject, current_time)


async def send_account_mail(
    db_session: AsyncSession,
    user_id: UUID,
    content: NotificationContent,
    institution_code: str | None,
    current_time: datetime,
) -> None:
    institution = await find_active_institution_by_code(db_session, institution_code or "")
    brand_institution_id = (
        institution.id if institution else await find_brand_institution_id(db_session, user_id)
    )
    await notify_user(
        db_session, user_id, content, current_time, brand_institution_id=brand_institution_id
    )


async def redeem_mailed_code(
    db_session: AsyncSession,
    settings: Settings,
    purpose: CodePurpose,
    *,
    email: str,
    code: str,
    ip_address: str,
    current_time: datetime,
) -> User | InvalidMailedCodeError:
    """Return the user, locked. The caller must return a failure, not raise it."""
    if user := await find_user(db_session, email):
        user = await lock_user(db_session, user.id)
        if await consume_account_code(db_session, settings, purpose, user.id, code, current_time):
            return user
    await record_hit(
        db_session, settings, limits.WRONG_GUESSES_PER_IP_ADDRESS, ip_address, current_time
    )
    return InvalidMailedCodeError(f"code is not a current {purpose} code of email")
