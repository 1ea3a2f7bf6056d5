from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, UniqueConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from pathloom.core.models import Base, IdMixin, TenantMixin


class Payer(StrEnum):
    INSTITUTION = "institution"
    CANDIDATE = "candidate"


class EnrollmentMode(StrEnum):
    SELF_REGISTER = "self_register"
    MANUAL = "manual"


class Assignment(IdMixin, TenantMixin, Base):
    __tablename__ = "assignments"
    __table_args__ = (
        UniqueConstraint("institution_id", "idempotency_key"),
        UniqueConstraint("id", "institution_id", "assessment_id"),
        CheckConstraint("opens_at < closes_at", name="opens_before_closing"),
    )

    subscription_id: Mapped[UUID] = mapped_column(ForeignKey("subscriptions.id"))
    assessment_id: Mapped[UUID] = mapped_column(ForeignKey("assessments.id"))
    opens_at: Mapped[datetime]
    closes_at: Mapped[datetime] = mapped_column(index=True)
    payer: Mapped[Payer]
    mode: Mapped[EnrollmentMode]
    join_code: Mapped[str | None] = mapped_column(unique=True)
    """None when the mode is `manual` or the code is revoked."""
    destination_group_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("groups.id", ondelete="SET NULL"), index=True
    )
    """Receives the people who join by code from outside the target groups."""
    seat_limit: Mapped[int | None]
    idempotency_key: Mapped[str]
    request_digest: Mapped[str] = mapped_column(default="")
    """Distinguishes a retry from another request with the same `idempotency_key`."""
    created_at: Mapped[datetime]


class AssignmentGroup(TenantMixin, Base):
    __tablename__ = "assignment_groups"

    assignment_id: Mapped[UUID] = mapped_column(ForeignKey("assignments.id"), primary_key=True)
    group_id: Mapped[UUID] = mapped_column(
        ForeignKey("groups.id", ondelete="CASCADE"), primary_key=True, index=True
    )


class AssignmentDraft(TenantMixin, Base):
    """A new assignment, or an addition to one, that is put off until a purchase succeeds."""

    __tablename__ = "assignment_drafts"

    author_id: Mapped[UUID] = mapped_column(ForeignKey("memberships.id"), primary_key=True)
    idempotency_key: Mapped[str] = mapped_column(primary_key=True)
    assessment_id: Mapped[UUID] = mapped_column(ForeignKey("assessments.id"))
    content: Mapped[dict[str, object]] = mapped_column(JSONB)
    saved_at: Mapped[datetime]
