from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from pathloom.core.models import Base, IdMixin, TenantMixin


class Message(IdMixin, TenantMixin, Base):
    __tablename__ = "messages"
    __table_args__ = (
        UniqueConstraint("connection_id", "position"),
        UniqueConstraint("connection_id", "sender_id", "idempotency_key"),
        Index(None, "sender_id", "sent_at"),
        Index(None, "connection_id", postgresql_where=text("read_at IS NULL")),
    )

    connection_id: Mapped[UUID] = mapped_column(ForeignKey("connections.id"))
    position: Mapped[int]
    """The order of arrival within the thread, from 1."""
    sender_id: Mapped[UUID] = mapped_column(ForeignKey("memberships.id"))
    body: Mapped[str]
    idempotency_key: Mapped[str]
    sent_at: Mapped[datetime]
    read_at: Mapped[datetime | None]
