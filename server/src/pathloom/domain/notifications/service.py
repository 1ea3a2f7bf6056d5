"""Records notifications in the transaction of their cause. The delivery job mails them."""

from collections.abc import Sequence
from dataclasses import dataclass, fields
from datetime import datetime
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, any_, bindparam, func, insert, select
from sqlalchemy.ext.asyncio import AsyncSession

from pathloom.core.database import execute_without_orm
from pathloom.core.events import MemberEvent, UserEvent, queue_event
from pathloom.domain.memberships.models import CURRENT_STATUSES, Membership
from pathloom.domain.memberships.queries import list_active_admin_ids
from pathloom.domain.notifications.models import (
    DeliveryStatus,
    Notification,
    NotificationChannel,
    NotificationKind,
)
from pathloom.domain.users.models import User

# These answer a request that the user has just made, so they never count as unread.
CODE_KINDS = (NotificationKind.EMAIL_CONFIRMATION, NotificationKind.PASSWORD_RESET)


@dataclass(frozen=True)
class NotificationContent:
    """Plain text in the recipient's words. It must never contain a score.

    The delivery job adds a fresh code to the mail of EMAIL_CONFIRMATION and PASSWORD_RESET, and
    an invitation code to any mail for a membership that is still invited.
    """

    kind: NotificationKind
    title: str
    body: str
    link_path: str | None = None
    """The deep link of the screen to open, without the scheme: "results/<attempt ID>"."""
    channel: NotificationChannel = NotificationChannel.EMAIL
    calendar_file: str | None = None


# The keys of `build_notification_values`.
VALUE_NAMES = [
    *(field.name for field in fields(NotificationContent)),
    *("status", "deliver_after", "read_at", "created_at"),
]
# Every submission runs this, and building it would take longer than running it.
INSERT_FOR_MEMBERS = (
    insert(Notification)
    .from_select(
        ["id", "institution_id", "membership_id", *VALUE_NAMES],
        select(
            func.gen_random_uuid(),
            Membership.institution_id,
            Membership.id,
            *(
                bindparam(f"new_{name}", type_=Notification.__table__.c[name].type)
                for name in VALUE_NAMES
            ),
        ).where(
            Membership.id == any_(bindparam("membership_ids", type_=ARRAY(Uuid))),
            Membership.status.in_(CURRENT_STATUSES),
        ),
    )
    .returning(Notification.__table__.c.membership_id)
)


async def notify_members(
    db_session: AsyncSession,
    membership_ids: Sequence[UUID],
    content: NotificationContent,
    current_time: datetime,
) -> None:
    values = build_notification_values(content, current_time)
    parameters = {f"new_{name}": value for name, value in values.items()}
    result = await execute_without_orm(
        db_session, INSERT_FOR_MEMBERS, parameters | {"membership_ids": membership_ids}
    )
    queue_event(db_session, MemberEvent("notification.created", tuple(result.scalars())))


async def notify_admins(
    db_session: AsyncSession,
    institution_id: UUID,
    content: NotificationContent,
    current_time: datetime,
) -> None:
    admin_ids = await list_active_admin_ids(db_session, institution_id)
    await notify_members(db_session, admin_ids, content, current_time)


async def notify_user(
    db_session: AsyncSession,
    user_id: UUID,
    content: NotificationContent,
    current_time: datetime,
    *,
    brand_institution_id: UUID | None = None,
    is_for_operator: bool = False,
) -> None:
    values = build_notification_values(content, current_time)
    db_session.add(
        Notification(
            user_id=user_id,
            institution_id=brand_institution_id,
            is_for_operator=is_for_operator,
            **values,
        )
    )
    await db_session.flush()
    queue_event(db_session, UserEvent("notification.created", user_id))


async def notify_operators(
    db_session: AsyncSession, content: NotificationContent, current_time: datetime
) -> None:
    for user_id in await db_session.scalars(select(User.id).where(User.is_operator)):
        await notify_user(db_session, user_id, content, current_time, is_for_operator=True)


def build_notification_values(
    content: NotificationContent, current_time: datetime
) -> dict[str, object]:
    is_mailed = content.channel is NotificationChannel.EMAIL
    return vars(content) | {
        "status": DeliveryStatus.PENDING if is_mailed else DeliveryStatus.SENT,
        "deliver_after": current_time,
        "read_at": current_time if content.kind in CODE_KINDS else None,
        "created_at": current_time,
    }
