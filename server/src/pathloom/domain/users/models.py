from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from pathloom.core.models import Base, IdMixin


class User(IdMixin, Base):
    __tablename__ = "users"

    email: Mapped[str] = mapped_column(unique=True)
    full_name: Mapped[str]
    phone: Mapped[str | None]
    password_hash: Mapped[str | None]
    is_operator: Mapped[bool] = mapped_column(default=False)
    email_confirmed_at: Mapped[datetime | None]
    encrypted_totp_secret: Mapped[str | None]
    mfa_enabled: Mapped[bool] = mapped_column(default=False)
    deletion_requested_at: Mapped[datetime | None]
    anonymized_at: Mapped[datetime | None]
    created_at: Mapped[datetime]
