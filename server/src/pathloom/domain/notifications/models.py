from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, false, text
from sqlalchemy.orm import Mapped, mapped_column

from pathloom.core.models import Base, IdMixin


class NotificationKind(StrEnum):
    INVITE = "invite"
    REMINDER = "reminder"
    RESULT = "result"
    LATE_SUBMISSION = "late_submission"
    PAYMENT = "payment"
    PAYOUT = "payout"
    MENTORING = "mentoring"
    SUPPORT = "support"
    ACCOUNT = "account"
    EMAIL_CONFIRMATION = "email_confirmation"
    PASSWORD_RESET = "password_reset"


class NotificationChannel(StrEnum):
    EMAIL = "email"
    PUSH = "push"
    """Listed and raised locally by the app; never mailed."""


class DeliveryStatus(StrEnum):
    PENDING = "pending"
    SENT = "sent"
    FAILED = "failed"
    DROPPED = "dropped"


class Notification(IdMixin, Base):
    """Addressed to a membership, in its institution's brand, or to a user."""

    __tablename__ = "notifications"
    __table_args__ = (
        CheckConstraint("(membership_id IS NULL) <> (user_id IS NULL)", name="one_recipient"),
        Index(None, "membership_id", "created_at"),
        Index(None, "user_id", postgresql_where=text("user_id IS NOT NULL")),
        # In the order of delivery, so that claiming one mail does not sort the queue.
        Index(
            "ix_notifications_unsent",
            "status",
            text("(user_id IS NULL)"),
            "deliver_after",
            postgresql_where=text("status <> 'sent'"),
        ),
        Index(
            "uq_notifications_daily_reminder",
            "membership_id",
            "reminder_date",
            unique=True,
            postgresql_where=text("reminder_date IS NOT NULL"),
        ),
    )

    institution_id: Mapped[UUID | None] = mapped_column(ForeignKey("institutions.id"))
    """The brand of the mail. None means the platform's."""
    membership_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("memberships.id", ondelete="CASCADE")
    )
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    is_for_operator: Mapped[bool] = mapped_column(server_default=false())
    """It can concern any institution, so it is listed only in the operator's role."""
    kind: Mapped[NotificationKind]
    channel: Mapped[NotificationChannel]
    title: Mapped[str]
    body: Mapped[str]
    link_path: Mapped[str | None]
    calendar_file: Mapped[str | None]
    reminder_date: Mapped[date | None]
    status: Mapped[DeliveryStatus]
    deliver_after: Mapped[datetime]
    failure_count: Mapped[int] = mapped_column(default=0)
    failure_reason: Mapped[str | None]
    sent_at: Mapped[datetime | None]
    read_at: Mapped[datetime | None]
    created_at: Mapped[datetime]
