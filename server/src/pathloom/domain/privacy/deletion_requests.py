from datetime import datetime, timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from pathloom.core.errors import DomainError
from pathloom.core.settings import Settings
from pathloom.domain.access.principal import Principal, UserPrincipal
from pathloom.domain.auth.credentials import check_password
from pathloom.domain.notifications.models import NotificationKind
from pathloom.domain.notifications.service import NotificationContent, notify_user
from pathloom.domain.privacy.schemas import DeletionStatus
from pathloom.domain.users.models import User
from pathloom.domain.users.service import lock_user

GRACE_PERIOD = timedelta(days=14)

REQUEST_NOTIFICATION = NotificationContent(
    NotificationKind.ACCOUNT,
    "Your account will be deleted",
    f"You asked us to delete your account and your data. This happens in {GRACE_PERIOD.days} days. "
    "To keep them, sign in and cancel the request before then.",
    link_path="privacy",
)


async def get_deletion_status(db_session: AsyncSession, principal: UserPrincipal) -> DeletionStatus:
    requested_at = (await db_session.get_one(User, principal.user_id)).deletion_requested_at
    return DeletionStatus(
        deletes_at=requested_at + GRACE_PERIOD if requested_at else None,
        grace_period_days=GRACE_PERIOD.days,
    )


async def request_deletion(
    db_session: AsyncSession,
    settings: Settings,
    principal: UserPrincipal,
    *,
    password: str,
    ip_address: str,
    current_time: datetime,
) -> DomainError | None:
    email = (await db_session.get_one(User, principal.user_id)).email
    user = await check_password(
        db_session,
        settings,
        email=email,
        password=password,
        ip_address=ip_address,
        current_time=current_time,
    )
    if isinstance(user, DomainError):
        return user
    if user.deletion_requested_at is None:
        user.deletion_requested_at = current_time
        institution_id = principal.institution_id if isinstance(principal, Principal) else None
        await notify_user(
            db_session,
            user.id,
            REQUEST_NOTIFICATION,
            current_time,
            brand_institution_id=institution_id,
        )
    return None


async def cancel_deletion(db_session: AsyncSession, principal: UserPrincipal) -> None:
    user = await lock_user(db_session, principal.user_id)
    user.deletion_requested_at = None
