from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, literal_column, text
from sqlalchemy.dialects.postgresql import ExcludeConstraint
from sqlalchemy.orm import Mapped, mapped_column

from pathloom.core.models import Base, IdMixin, TenantMixin


class MentorSessionState(StrEnum):
    REQUESTED = "requested"
    ACCEPTED = "accepted"
    DECLINED = "declined"
    CANCELLED = "cancelled"
    DONE = "done"


OPEN_STATES = (MentorSessionState.REQUESTED, MentorSessionState.ACCEPTED)


class MentorSession(IdMixin, TenantMixin, Base):
    __tablename__ = "mentor_sessions"
    __table_args__ = (
        CheckConstraint("starts_at < ends_at", name="starts_before_end"),
        ExcludeConstraint(
            ("mentor_id", "="),
            (literal_column("tstzrange(starts_at, ends_at)"), "&&"),
            where=text("state = 'accepted'"),
            name="ex_mentor_sessions_accepted_overlap",
        ),
        Index(None, "mentor_id", "state", "starts_at"),
        Index(None, "starts_at", postgresql_where=text("state = 'requested'")),
    )

    connection_id: Mapped[UUID] = mapped_column(ForeignKey("connections.id"), index=True)
    mentor_id: Mapped[UUID] = mapped_column(ForeignKey("memberships.id"))
    candidate_id: Mapped[UUID] = mapped_column(ForeignKey("memberships.id"), index=True)
    state: Mapped[MentorSessionState]
    starts_at: Mapped[datetime]
    ends_at: Mapped[datetime]
    note: Mapped[str]
    """What the candidate wants to talk about."""
    mentor_note: Mapped[str] = mapped_column(default="")
    """Written on declining or completing. The candidate can read it."""
    location: Mapped[str | None]
    """Copied from the mentor's profile on acceptance."""
    mentor_time_zone: Mapped[str]
    candidate_time_zone: Mapped[str]
    """Each participant's notifications state the time in their own zone."""
    created_at: Mapped[datetime]
