from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from pathloom.core.models import Base, IdMixin


class CodePurpose(StrEnum):
    INVITATION = "invitation"
    EMAIL_CONFIRMATION = "email_confirmation"
    PASSWORD_RESET = "password_reset"


class MailedCode(IdMixin, Base):
    """An invitation code belongs to a membership, any other code to a user. Use deletes it."""

    __tablename__ = "mailed_codes"

    purpose: Mapped[CodePurpose]
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), index=True)
    membership_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("memberships.id", ondelete="CASCADE"), index=True
    )
    code_hash: Mapped[str] = mapped_column(index=True)
    failure_count: Mapped[int] = mapped_column(default=0)
    expires_at: Mapped[datetime]
