from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from pathloom.core.models import Base, IdMixin


class TicketStatus(StrEnum):
    OPEN = "open"
    ANSWERED = "answered"
    CLOSED = "closed"


class SupportTicket(IdMixin, Base):
    """Belongs to its author, not to an institution. Deleting it deletes its messages."""

    __tablename__ = "support_tickets"
    __table_args__ = (
        UniqueConstraint("user_id", "idempotency_key"),
        Index(None, "status", "updated_at", "id"),
    )

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    membership_id: Mapped[UUID | None] = mapped_column(ForeignKey("memberships.id"))
    """The membership that the author was signed in to, as context for the operator."""
    subject: Mapped[str]
    screenshot_jpeg: Mapped[bytes | None] = mapped_column(deferred=True)
    status: Mapped[TicketStatus]
    idempotency_key: Mapped[str | None]
    created_at: Mapped[datetime]
    updated_at: Mapped[datetime]


class TicketMessage(IdMixin, Base):
    """The message at position 0 is the body of the ticket."""

    __tablename__ = "ticket_messages"
    __table_args__ = (UniqueConstraint("ticket_id", "position"),)

    ticket_id: Mapped[UUID] = mapped_column(ForeignKey("support_tickets.id", ondelete="CASCADE"))
    position: Mapped[int]
    is_from_operator: Mapped[bool]
    body: Mapped[str]
    created_at: Mapped[datetime]
