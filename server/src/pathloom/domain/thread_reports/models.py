from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from pathloom.core.models import Base, IdMixin, TenantMixin


class ThreadReportStatus(StrEnum):
    OPEN = "open"
    UPHELD = "upheld"
    """Reviewed. The pair stays blocked, and an admin can still restore it."""
    RESTORED = "restored"
    """The thread is private again."""


class ThreadReport(IdMixin, TenantMixin, Base):
    __tablename__ = "thread_reports"
    __table_args__ = (
        Index(
            "uq_thread_reports_unresolved",
            "connection_id",
            "reporter_id",
            unique=True,
            postgresql_where=text("status <> 'restored'"),
        ),
    )

    connection_id: Mapped[UUID] = mapped_column(ForeignKey("connections.id"))
    reporter_id: Mapped[UUID] = mapped_column(ForeignKey("memberships.id"))
    reason: Mapped[str]
    was_connected: Mapped[bool]
    """Restoring must not connect a pair that had only a request."""
    status: Mapped[ThreadReportStatus]
    created_at: Mapped[datetime]
