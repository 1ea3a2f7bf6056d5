from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from pathloom.core.models import SORTABLE_TEXT, Base, IdMixin, TenantMixin
from pathloom.domain.careers.interests import Interest

MIN_RATING = 1
MAX_RATING = 7


class EducationLevel(StrEnum):
    SECONDARY = "secondary"
    VOCATIONAL = "vocational"
    BACHELOR = "bachelor"
    ADVANCED = "advanced"


class CareerChoiceKind(StrEnum):
    SAVED = "saved"
    DISMISSED = "dismissed"


class Occupation(IdMixin, Base):
    __tablename__ = "occupations"

    code: Mapped[str] = mapped_column(unique=True)
    title: Mapped[str] = mapped_column(SORTABLE_TEXT)
    description: Mapped[str]
    education_level: Mapped[EducationLevel]
    top_interests: Mapped[list[str]] = mapped_column(ARRAY(Text))
    credit: Mapped[str | None]
    """The attribution that must be shown wherever this occupation is."""
    is_listed: Mapped[bool]
    """False once an import has replaced it. It then opens only from saved careers and plans."""


class OccupationRating(Base):
    __tablename__ = "occupation_ratings"

    occupation_id: Mapped[UUID] = mapped_column(ForeignKey("occupations.id"), primary_key=True)
    interest: Mapped[Interest] = mapped_column(primary_key=True)
    rating: Mapped[float]


class CareerChoice(TenantMixin, Base):
    __tablename__ = "career_choices"

    candidate_id: Mapped[UUID] = mapped_column(ForeignKey("memberships.id"), primary_key=True)
    occupation_id: Mapped[UUID] = mapped_column(ForeignKey("occupations.id"), primary_key=True)
    kind: Mapped[CareerChoiceKind]
    chosen_at: Mapped[datetime]
