from datetime import datetime
from uuid import UUID

from pathloom.core.schemas import Schema
from pathloom.domain.notifications.models import NotificationChannel, NotificationKind


class NotificationEntry(Schema):
    id: UUID
    kind: NotificationKind
    channel: NotificationChannel
    title: str
    body: str
    link_path: str | None
    read_at: datetime | None
    created_at: datetime


class UnreadNotifications(Schema):
    unread_count: int
    latest_push: NotificationEntry | None
