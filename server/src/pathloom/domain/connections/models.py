from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from pathloom.core.models import Base, IdMixin, TenantMixin


class ConnectionStatus(StrEnum):
    INACTIVE = "inactive"
    """The pair has only a session request so far, or their connection was ended."""
    ACTIVE = "active"
    BLOCKED = "blocked"
    """The pair's thread was reported. Only an admin's review changes this status."""


class Connection(IdMixin, TenantMixin, Base):
    """The one row of a mentor and a candidate. Their sessions and messages refer to it."""

    __tablename__ = "connections"
    __table_args__ = (UniqueConstraint("mentor_id", "candidate_id"),)

    mentor_id: Mapped[UUID] = mapped_column(ForeignKey("memberships.id"))
    candidate_id: Mapped[UUID] = mapped_column(ForeignKey("memberships.id"), index=True)
    status: Mapped[ConnectionStatus]
    status_changed_at: Mapped[datetime]

    @property
    def participant_ids(self) -> tuple[UUID, UUID]:
        return self.mentor_id, self.candidate_id

    def set_status(self, status: ConnectionStatus, current_time: datetime) -> None:
        self.status = status
        self.status_changed_at = current_time
