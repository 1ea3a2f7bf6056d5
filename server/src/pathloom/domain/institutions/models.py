from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, String, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from pathloom.core.models import SORTABLE_TEXT, Base, IdMixin
from pathloom.domain.access.roles import InstitutionStatus


class InstitutionType(StrEnum):
    SCHOOL = "school"
    CORPORATE = "corporate"
    GOVERNMENT = "government"
    TRAINING = "training"
    CONSULTING = "consulting"
    INDIVIDUAL = "individual"


class Institution(IdMixin, Base):
    __tablename__ = "institutions"
    __table_args__ = (UniqueConstraint("founder_user_id", "idempotency_key"),)

    name: Mapped[str] = mapped_column(SORTABLE_TEXT)
    type: Mapped[InstitutionType]
    country: Mapped[str] = mapped_column(String(2))
    currency: Mapped[str] = mapped_column(String(3))
    time_zone: Mapped[str]
    primary_color: Mapped[str] = mapped_column(String(7))
    secondary_color: Mapped[str] = mapped_column(String(7))
    logo_png: Mapped[bytes | None] = mapped_column(deferred=True)
    logo_digest: Mapped[str | None]
    code: Mapped[str] = mapped_column(unique=True)
    allows_self_registration: Mapped[bool] = mapped_column(default=False)
    status: Mapped[InstitutionStatus]
    suspension_reason: Mapped[str | None]
    founder_user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    idempotency_key: Mapped[str | None]
    created_at: Mapped[datetime]

    @property
    def logo_url(self) -> str | None:
        """The logo's path on the API. It changes with the image, so clients can cache it."""
        return f"/logos/{self.id}/{self.logo_digest}" if self.logo_digest else None
