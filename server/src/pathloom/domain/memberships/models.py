from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, column
from sqlalchemy.orm import Mapped, mapped_column

from pathloom.core.models import SORTABLE_TEXT, Base, IdMixin, TenantMixin
from pathloom.core.text_search import create_folded_column
from pathloom.domain.access.roles import Role


class MembershipStatus(StrEnum):
    INVITED = "invited"
    ACTIVE = "active"
    DEACTIVATED = "deactivated"
    ANONYMIZED = "anonymized"
    """Keeps foreign keys valid after a deletion. No list of people shows it."""


CURRENT_STATUSES = (MembershipStatus.INVITED, MembershipStatus.ACTIVE)


class Membership(IdMixin, TenantMixin, Base):
    """A person's role in an institution. It has its own contact details: an invitee has no user."""

    __tablename__ = "memberships"
    __table_args__ = (
        UniqueConstraint("institution_id", "email", "role"),
        CheckConstraint("role <> 'operator'", name="role_is_not_operator"),
        CheckConstraint("status <> 'active' OR user_id IS NOT NULL", name="active_has_user"),
        Index(None, "institution_id", "role", "full_name", "id"),
    )

    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), index=True)
    role: Mapped[Role]
    status: Mapped[MembershipStatus]
    full_name: Mapped[str] = mapped_column(SORTABLE_TEXT)
    email: Mapped[str] = mapped_column(index=True)
    phone: Mapped[str | None]
    created_at: Mapped[datetime]
    folded_name: Mapped[str] = create_folded_column(column("full_name"))
    folded_email: Mapped[str] = create_folded_column(column("email"))
