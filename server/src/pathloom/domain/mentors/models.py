from datetime import date
from uuid import UUID

from sqlalchemy import Date, ForeignKey, Text
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column
from typing_extensions import TypedDict

from pathloom.core.models import Base, TenantMixin


class StoredWindow(TypedDict):
    weekday: int
    """Monday is 0."""
    start_minute: int
    end_minute: int


class MentorProfile(TenantMixin, Base):
    __tablename__ = "mentor_profiles"

    mentor_id: Mapped[UUID] = mapped_column(ForeignKey("memberships.id"), primary_key=True)
    headline: Mapped[str]
    about: Mapped[str]
    languages: Mapped[list[str]] = mapped_column(ARRAY(Text))
    interest_areas: Mapped[list[str]] = mapped_column(ARRAY(Text))
    mentee_limit: Mapped[int]
    session_length_min: Mapped[int]
    location: Mapped[str]
    """An address or a link. A candidate receives it only with an accepted session."""
    time_zone: Mapped[str]
    windows: Mapped[list[StoredWindow]] = mapped_column(JSONB, default=list)
    """Sorted and disjoint, in minutes after midnight in `time_zone`."""
    blocked_dates: Mapped[list[date]] = mapped_column(ARRAY(Date), default=list)
