from datetime import datetime

from sqlalchemy import ARRAY, BigInteger, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from pathloom.core.models import Base, IdMixin


class User(IdMixin, Base):
    __tablename__ = "users"
    __table_args__ = (
        Index(
            "ix_users_pending_deletion",
            "deletion_requested_at",
            postgresql_where=text("deletion_requested_at IS NOT NULL AND anonymized_at IS NULL"),
        ),
    )

    email: Mapped[str] = mapped_column(unique=True)
    full_name: Mapped[str]
    phone: Mapped[str | None]
    password_hash: Mapped[str | None]
    """Set only by someone who has proved that they receive the mail of `email`."""
    is_operator: Mapped[bool] = mapped_column(default=False)
    is_founder: Mapped[bool] = mapped_column(default=False)
    """Registered to set up an institution, and so needs MFA before holding any role."""
    email_confirmed_at: Mapped[datetime | None]
    encrypted_totp_secret: Mapped[str | None]
    mfa_enabled: Mapped[bool] = mapped_column(default=False)
    used_totp_timecodes: Mapped[list[int]] = mapped_column(ARRAY(BigInteger), default=list)
    mfa_failure_count: Mapped[int] = mapped_column(default=0)
    locked_until: Mapped[datetime | None]
    deletion_requested_at: Mapped[datetime | None]
    anonymized_at: Mapped[datetime | None]
    created_at: Mapped[datetime]
