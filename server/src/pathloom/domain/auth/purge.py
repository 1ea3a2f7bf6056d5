from datetime import datetime, timedelta

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from pathloom.core.queries import match_any
from pathloom.domain.auth.models import LoginSession
from pathloom.domain.codes.models import MailedCode
from pathloom.domain.notifications.models import Notification
from pathloom.domain.throttles.models import Throttle
from pathloom.domain.users.models import User

UNCONFIRMED_USER_LIFETIME = timedelta(days=1)


async def purge_credentials_across_tenants(
    db_session: AsyncSession, current_time: datetime
) -> None:
    await db_session.execute(
        delete(LoginSession).where(LoginSession.idle_expires_at <= current_time)
    )
    await db_session.execute(delete(MailedCode).where(MailedCode.expires_at <= current_time))
    await db_session.execute(delete(Throttle).where(Throttle.expires_at <= current_time))
    await _purge_unconfirmed_users(db_session, current_time - UNCONFIRMED_USER_LIFETIME)


async def _purge_unconfirmed_users(db_session: AsyncSession, created_before: datetime) -> None:
    result = await db_session.scalars(
        select(User.id)
        .where(
            User.email_confirmed_at.is_(None),
            User.anonymized_at.is_(None),
            User.created_at < created_before,
        )
        .with_for_update(skip_locked=True)
    )
    user_ids = result.all()
    await db_session.execute(delete(Notification).where(match_any(Notification.user_id, user_ids)))
    await db_session.execute(delete(MailedCode).where(match_any(MailedCode.user_id, user_ids)))
    await db_session.execute(delete(User).where(match_any(User.id, user_ids)))
