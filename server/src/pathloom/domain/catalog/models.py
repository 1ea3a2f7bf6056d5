from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, String, UniqueConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column
from typing_extensions import TypedDict

from pathloom.core.models import SORTABLE_TEXT, Base, IdMixin

DEFAULT_LIKERT_LABELS = ("Strongly disagree", "Disagree", "Not sure", "Agree", "Strongly agree")


class AssessmentStatus(StrEnum):
    DRAFT = "draft"
    ACTIVE = "active"
    INACTIVE = "inactive"


class ItemType(StrEnum):
    LIKERT5 = "likert5"
    SINGLE = "single"
    MULTI = "multi"


class ItemOption(TypedDict):
    label: str
    score: int


class Recommendations(TypedDict):
    low: str
    middle: str
    high: str


class Assessment(IdMixin, Base):
    __tablename__ = "assessments"

    title: Mapped[str] = mapped_column(SORTABLE_TEXT)
    description: Mapped[str]
    category: Mapped[str]
    item_prompt: Mapped[str] = mapped_column(default="")
    """Shown above every item, as in "How much would you enjoy this?"."""
    likert_labels: Mapped[list[str]] = mapped_column(JSONB, default=DEFAULT_LIKERT_LABELS)
    """The option labels of every `likert5` item that was defined without its own."""
    duration_min: Mapped[int]
    item_count: Mapped[int]
    is_timed: Mapped[bool]
    has_total_score: Mapped[bool]
    wholesale_cost: Mapped[int] = mapped_column(BigInteger)
    yearly_price: Mapped[int | None] = mapped_column(BigInteger)
    """None means that the `subscription` pricing model is not offered."""
    currency: Mapped[str] = mapped_column(String(3))
    status: Mapped[AssessmentStatus]
    revision: Mapped[int] = mapped_column(default=1)
    """Incremented by each edit, so that a stale editor cannot overwrite a newer draft."""
    starter_key: Mapped[str | None] = mapped_column(unique=True)
    """The name of the data file that `load_starter_catalog` created this row from."""
    created_at: Mapped[datetime]


class Scale(Base):
    __tablename__ = "scales"

    assessment_id: Mapped[UUID] = mapped_column(
        ForeignKey("assessments.id", ondelete="CASCADE"), primary_key=True
    )
    key: Mapped[str] = mapped_column(primary_key=True)
    position: Mapped[int]
    name: Mapped[str]
    description: Mapped[str]
    min_score: Mapped[int]
    max_score: Mapped[int]
    recommendations: Mapped[Recommendations] = mapped_column(JSONB)


class Item(IdMixin, Base):
    __tablename__ = "items"
    __table_args__ = (UniqueConstraint("assessment_id", "position"),)

    assessment_id: Mapped[UUID] = mapped_column(ForeignKey("assessments.id", ondelete="CASCADE"))
    position: Mapped[int]
    text: Mapped[str]
    type: Mapped[ItemType]
    scale_key: Mapped[str]
    is_reversed: Mapped[bool]
    options: Mapped[list[ItemOption]] = mapped_column(JSONB)
    """A published `likert5` item always has five, scored 1 to 5."""
