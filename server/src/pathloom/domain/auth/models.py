from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from pathloom.core.models import Base, IdMixin


class LoginSession(IdMixin, Base):
    """One signed-in device. Deleting the row signs it out."""

    __tablename__ = "login_sessions"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    membership_id: Mapped[UUID | None] = mapped_column(ForeignKey("memberships.id"), index=True)
    is_mfa_verified: Mapped[bool]
    refresh_generation: Mapped[int] = mapped_column(default=0)
    idle_expires_at: Mapped[datetime]
    """Moved forward only by reported touches and typing."""
    created_at: Mapped[datetime]
