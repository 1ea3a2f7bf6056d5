from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from pathloom.core.models import Base, TenantMixin


class RemindedAttempt(TenantMixin, Base):
    """An attempt that a reminder lists, so that delivery can leave out what was submitted since."""

    __tablename__ = "reminded_attempts"

    notification_id: Mapped[UUID] = mapped_column(
        ForeignKey("notifications.id", ondelete="CASCADE"), primary_key=True
    )
    attempt_id: Mapped[UUID] = mapped_column(
        ForeignKey("attempts.id", ondelete="CASCADE"), primary_key=True, index=True
    )
