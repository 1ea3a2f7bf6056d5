"""The in-app list: what is addressed to the current membership, or to the user."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from pathloom.core.errors import NotFoundError
from pathloom.core.pagination import Page, PageRequest, fetch_page
from pathloom.domain.access.principal import Principal, UserPrincipal
from pathloom.domain.access.roles import Role
from pathloom.domain.notifications.models import DeliveryStatus, Notification, NotificationChannel
from pathloom.domain.notifications.schemas import NotificationEntry, UnreadNotifications


async def list_notifications(
    db_session: AsyncSession, principal: UserPrincipal, page_request: PageRequest
) -> Page[NotificationEntry]:
    return await fetch_page(
        db_session,
        select(Notification).where(_build_inbox_filter(principal)),
        page_request,
        sort_columns=[Notification.created_at, Notification.id],
        is_descending=True,
        build_item=lambda row: NotificationEntry.model_validate(row.Notification),
    )


async def summarize_unread(
    db_session: AsyncSession, principal: UserPrincipal
) -> UnreadNotifications:
    is_unread = _build_inbox_filter(principal) & Notification.read_at.is_(None)
    unread_count = await db_session.scalar(select(func.count()).where(is_unread))
    latest_push = await db_session.scalar(
        select(Notification)
        .where(is_unread, Notification.channel == NotificationChannel.PUSH)
        .order_by(Notification.created_at.desc())
        .limit(1)
    )
    return UnreadNotifications(
        unread_count=unread_count or 0,
        latest_push=NotificationEntry.model_validate(latest_push) if latest_push else None,
    )


async def mark_notification_read(
    db_session: AsyncSession,
    principal: UserPrincipal,
    notification_id: UUID,
    current_time: datetime,
) -> None:
    updated_id = await db_session.scalar(
        update(Notification)
        .where(Notification.id == notification_id, _build_inbox_filter(principal))
        .values(read_at=current_time)
        .returning(Notification.id)
    )
    if updated_id is None:
        raise NotFoundError(f"notification {notification_id} does not exist")


async def mark_all_read(
    db_session: AsyncSession, principal: UserPrincipal, current_time: datetime
) -> None:
    await db_session.execute(
        update(Notification)
        .where(_build_inbox_filter(principal), Notification.read_at.is_(None))
        .values(read_at=current_time)
    )


def _build_inbox_filter(principal: UserPrincipal) -> ColumnElement[bool]:
    is_addressed = Notification.user_id == principal.user_id
    if principal.role is not Role.OPERATOR:
        is_addressed &= ~Notification.is_for_operator
    if isinstance(principal, Principal):
        is_addressed |= Notification.membership_id == principal.membership_id
    return is_addressed & (Notification.status != DeliveryStatus.DROPPED)
