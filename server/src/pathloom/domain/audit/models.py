from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from pathloom.core.models import Base, IdMixin, TenantMixin

AuditDetails = dict[str, int | str]


class AuditAction(StrEnum):
    STAFF_INVITED = "staff_invited"
    INVITATION_REVOKED = "invitation_revoked"
    ROLE_CHANGED = "role_changed"
    SCOPE_CHANGED = "scope_changed"
    MEMBER_DEACTIVATED = "member_deactivated"
    MEMBER_REACTIVATED = "member_reactivated"
    MFA_RESET = "mfa_reset"
    PASSWORD_RESET = "password_reset"
    ATTEMPT_RESTARTED = "attempt_restarted"
    PRICE_CHANGED = "price_changed"
    PAYMENT_CONFIRMED = "payment_confirmed"
    PAYMENT_REFUNDED = "payment_refunded"
    WITHDRAWAL_REQUESTED = "withdrawal_requested"
    WITHDRAWAL_APPROVED = "withdrawal_approved"
    WITHDRAWAL_PAID = "withdrawal_paid"
    WITHDRAWAL_REJECTED = "withdrawal_rejected"
    RESULTS_EXPORTED = "results_exported"
    LEDGER_EXPORTED = "ledger_exported"
    SETTINGS_CHANGED = "settings_changed"
    BRANDING_CHANGED = "branding_changed"
    INSTITUTION_APPROVED = "institution_approved"
    INSTITUTION_SUSPENDED = "institution_suspended"
    INSTITUTION_REINSTATED = "institution_reinstated"


class AuditEntry(IdMixin, TenantMixin, Base):
    """Append-only, so it cannot be anonymized: it holds IDs, amounts and enum values only."""

    __tablename__ = "audit_entries"
    __table_args__ = (Index(None, "institution_id", "created_at", "id"),)

    actor_user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    action: Mapped[AuditAction]
    subject_id: Mapped[UUID | None]
    details: Mapped[AuditDetails] = mapped_column(JSONB)
    created_at: Mapped[datetime]
