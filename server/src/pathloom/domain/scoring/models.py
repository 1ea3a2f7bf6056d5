from decimal import Decimal
from uuid import UUID

from sqlalchemy import ForeignKey, Numeric
from sqlalchemy.orm import Mapped, mapped_column

from pathloom.core.models import Base


class ScoreCount(Base):
    """How many attempts on the whole platform have one score. It names no institution or person."""

    __tablename__ = "score_counts"

    assessment_id: Mapped[UUID] = mapped_column(ForeignKey("assessments.id"), primary_key=True)
    scale_key: Mapped[str] = mapped_column(primary_key=True)
    score: Mapped[Decimal] = mapped_column(Numeric(10, 4), primary_key=True)
    attempt_count: Mapped[int]
