from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import (
    BigInteger,
    ForeignKey,
    ForeignKeyConstraint,
    Index,
    Numeric,
    SmallInteger,
    UniqueConstraint,
    text,
)
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from pathloom.core.models import Base, IdMixin, TenantMixin


class AttemptState(StrEnum):
    INVITED = "invited"
    PAID = "paid"
    STARTED = "started"
    SUBMITTED = "submitted"
    """Arrived after `closes_at`, and is scored when staff accept it."""
    SCORED = "scored"
    EXPIRED = "expired"
    CANCELLED = "cancelled"


OPEN_STATES = (AttemptState.INVITED, AttemptState.PAID, AttemptState.STARTED)
COMPLETED_STATES = (AttemptState.SUBMITTED, AttemptState.SCORED)


class Attempt(IdMixin, TenantMixin, Base):
    __tablename__ = "attempts"
    __table_args__ = (
        # One key for the three columns keeps them consistent, and a bulk insert checks it once.
        ForeignKeyConstraint(
            ["assignment_id", "institution_id", "assessment_id"],
            ["assignments.id", "assignments.institution_id", "assignments.assessment_id"],
        ),
        UniqueConstraint("assignment_id", "candidate_id"),
        Index(None, "assignment_id", "created_at", "id"),
        Index(None, "candidate_id", "assessment_id"),
        Index(None, "state", "institution_id", "submitted_at", "id"),
        Index(
            "ix_attempts_flagged", "institution_id", postgresql_where=text("has_identical_answers")
        ),
    )

    institution_id: Mapped[UUID] = mapped_column(sort_order=-1)
    assignment_id: Mapped[UUID]
    assessment_id: Mapped[UUID]
    candidate_id: Mapped[UUID] = mapped_column(ForeignKey("memberships.id"))
    state: Mapped[AttemptState]
    retail_price: Mapped[int | None] = mapped_column(BigInteger)
    """What the candidate pays, fixed at creation. None when they owe nothing."""
    wholesale_owed: Mapped[int] = mapped_column(BigInteger, default=0)
    """Zero when a seat or a subscription has covered the wholesale cost."""
    holds_seat: Mapped[bool] = mapped_column(default=False)
    extra_time_min: Mapped[int] = mapped_column(default=0)
    answered_count: Mapped[int] = mapped_column(default=0)
    is_synced_late: Mapped[bool] = mapped_column(default=False)
    has_identical_answers: Mapped[bool] = mapped_column(default=False)
    scale_scores: Mapped[list[Decimal]] = mapped_column(
        ARRAY(Numeric(10, 4), dimensions=1, zero_indexes=True), server_default="{}"
    )
    """Indexed by `Scale.position`. Empty until the attempt is scored."""
    total_score: Mapped[Decimal | None] = mapped_column(Numeric(10, 4))
    """The mean of the scale scores."""
    created_at: Mapped[datetime]
    paid_at: Mapped[datetime | None]
    started_at: Mapped[datetime | None]
    restarted_at: Mapped[datetime | None]
    """When staff last cleared `started_at`. An offline phone may still hold earlier answers."""
    last_answered_at: Mapped[datetime | None]
    submitted_at: Mapped[datetime | None]


class Answer(TenantMixin, Base):
    __tablename__ = "answers"

    attempt_id: Mapped[UUID] = mapped_column(ForeignKey("attempts.id"), primary_key=True)
    item_id: Mapped[UUID] = mapped_column(ForeignKey("items.id"), primary_key=True)
    option_indexes: Mapped[list[int]] = mapped_column(ARRAY(SmallInteger))
    """Empty for a cleared answer, whose revision must still beat a replayed older write."""
    revision: Mapped[int] = mapped_column(BigInteger)
    was_answered: Mapped[bool] = mapped_column(default=False)
    """Whether the previous revision chose an option. It keeps `answered_count` exact in a race."""
