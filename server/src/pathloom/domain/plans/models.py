from datetime import date, datetime
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from pathloom.core.models import Base, IdMixin, TenantMixin


class PlanStep(IdMixin, TenantMixin, Base):
    __tablename__ = "plan_steps"
    __table_args__ = (UniqueConstraint("author_id", "candidate_id", "idempotency_key"),)

    candidate_id: Mapped[UUID] = mapped_column(ForeignKey("memberships.id"), index=True)
    author_id: Mapped[UUID] = mapped_column(ForeignKey("memberships.id"))
    """The candidate, or the mentor who added the step."""
    occupation_id: Mapped[UUID | None] = mapped_column(ForeignKey("occupations.id"))
    title: Mapped[str]
    note: Mapped[str]
    due_on: Mapped[date | None]
    completed_at: Mapped[datetime | None]
    created_at: Mapped[datetime]
    idempotency_key: Mapped[str | None]
