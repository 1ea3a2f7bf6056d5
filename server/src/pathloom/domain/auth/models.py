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
    device_name: Mapped[str | None]
    is_awaiting_mfa: Mapped[bool] = mapped_column(default=False)
    """While set, the MFA token is valid and no other token has been issued."""
    is_mfa_verified: Mapped[bool]
    encrypted_setup_secret: Mapped[str | None]
    """The TOTP secret being set up. Kept here so that no other login session can read it."""
    refresh_generation: Mapped[int] = mapped_column(default=0)
    idle_expires_at: Mapped[datetime]
    """Moved forward only by reported touches and typing."""
    last_active_at: Mapped[datetime | None]
    created_at: Mapped[datetime]


class RecoveryCode(Base):
    __tablename__ = "recovery_codes"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    code_hash: Mapped[str] = mapped_column(primary_key=True)
