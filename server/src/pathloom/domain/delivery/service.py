import logging
from datetime import datetime, timedelta

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from pathloom.core.mail import MailDeliveryError, MailSender
from pathloom.core.pagination import AnyRow
from pathloom.core.settings import Settings
from pathloom.domain.access.roles import InstitutionStatus
from pathloom.domain.codes.models import CodePurpose
from pathloom.domain.codes.service import issue_code
from pathloom.domain.delivery.links import build_mail_link
from pathloom.domain.delivery.mail import build_mail_brand, render_mail
from pathloom.domain.institutions.models import Institution
from pathloom.domain.memberships.models import CURRENT_STATUSES, Membership, MembershipStatus
from pathloom.domain.notifications.models import DeliveryStatus, Notification, NotificationKind
from pathloom.domain.reminders.refresh import refresh_reminder
from pathloom.domain.users.models import User

FIRST_RETRY_DELAY = timedelta(seconds=15)
MAX_RETRY_DELAY = timedelta(minutes=30)
MAX_FAILURE_COUNT = 100

CODE_PURPOSES = {
    NotificationKind.EMAIL_CONFIRMATION: CodePurpose.EMAIL_CONFIRMATION,
    NotificationKind.PASSWORD_RESET: CodePurpose.PASSWORD_RESET,
}

logger = logging.getLogger(__name__)


async def deliver_next_mail_across_tenants(
    db_session: AsyncSession, settings: Settings, mail_sender: MailSender, current_time: datetime
) -> bool:
    """Claim one due notification and try to mail it. Return whether the run should continue.

    A temporary failure ends the run. During an outage, waiting for one timeout per queued mail
    would occupy every worker, and no other job would run.
    """
    row = await _claim_due_notification(db_session, current_time)
    if row is None:
        return False
    notification, membership, user, institution = row
    if membership and membership.status not in CURRENT_STATUSES:
        notification.status = DeliveryStatus.DROPPED
    elif notification.kind is NotificationKind.REMINDER:
        await refresh_reminder(db_session, notification, current_time)
    if notification.status is DeliveryStatus.DROPPED:
        return True
    try:
        # The savepoint discards the code of a mail that was not accepted.
        async with db_session.begin_nested():
            code = await _issue_mail_code(
                db_session, settings, notification, membership, current_time
            )
            message = render_mail(
                notification,
                recipient=membership or user,
                brand=build_mail_brand(settings, institution),
                sender_address=mail_sender.sender_address,
                code=code,
                link_url=build_mail_link(settings, notification, code),
                current_time=current_time,
            )
            await mail_sender.send_mail(message)
    except MailDeliveryError as error:
        _record_failure(notification, error, current_time)
        return error.is_permanent
    except ValueError as error:
        # A message that cannot be encoded must not block the queue behind it.
        logger.exception("failed to encode notification %s", notification.id)
        encoding_error = MailDeliveryError(type(error).__name__, is_permanent=True)
        _record_failure(notification, encoding_error, current_time)
    else:
        notification.status = DeliveryStatus.SENT
        notification.sent_at = current_time
    return True


async def _claim_due_notification(
    db_session: AsyncSession, current_time: datetime
) -> AnyRow | None:
    is_held = (Membership.status == MembershipStatus.INVITED) & (
        Institution.status != InstitutionStatus.ACTIVE
    )
    result = await db_session.execute(
        select(Notification, Membership, User, Institution)
        .outerjoin(Membership, Membership.id == Notification.membership_id)
        .outerjoin(User, User.id == Notification.user_id)
        .outerjoin(Institution, Institution.id == Notification.institution_id)
        .where(
            Notification.status == DeliveryStatus.PENDING,
            Notification.deliver_after <= current_time,
            is_held.is_not(True),
        )
        # Account codes go first: someone is waiting for each, however long a roster's queue is.
        .order_by(Notification.user_id.is_(None), Notification.deliver_after)
        .limit(1)
        .with_for_update(of=Notification, skip_locked=True)
    )
    return result.one_or_none()


async def _issue_mail_code(
    db_session: AsyncSession,
    settings: Settings,
    notification: Notification,
    membership: Membership | None,
    current_time: datetime,
) -> str | None:
    is_invited = membership is not None and membership.status is MembershipStatus.INVITED
    purpose = CodePurpose.INVITATION if is_invited else CODE_PURPOSES.get(notification.kind)
    if purpose is None:
        return None
    return await issue_code(
        db_session,
        settings,
        purpose,
        user_id=notification.user_id,
        membership_id=notification.membership_id,
        current_time=current_time,
    )


def _record_failure(
    notification: Notification, error: MailDeliveryError, current_time: datetime
) -> None:
    retry_delay = FIRST_RETRY_DELAY * (notification.failure_count + 1) ** 2
    notification.deliver_after = current_time + min(retry_delay, MAX_RETRY_DELAY)
    notification.failure_count += 1
    notification.failure_reason = str(error)
    if error.is_permanent or notification.failure_count >= MAX_FAILURE_COUNT:
        notification.status = DeliveryStatus.FAILED
