from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from pathloom.domain.access.principal import Principal
from pathloom.domain.audit.models import AuditAction, AuditDetails, AuditEntry


def record_audit_entry(
    db_session: AsyncSession,
    action: AuditAction,
    *,
    institution_id: UUID,
    actor_user_id: UUID,
    subject_id: UUID | None = None,
    details: AuditDetails | None = None,
    current_time: datetime,
) -> None:
    db_session.add(
        AuditEntry(
            institution_id=institution_id,
            actor_user_id=actor_user_id,
            action=action,
            subject_id=subject_id,
            details=details or {},
            created_at=current_time,
        )
    )


def record_member_action(
    db_session: AsyncSession,
    principal: Principal,
    action: AuditAction,
    current_time: datetime,
    *,
    subject_id: UUID | None = None,
    details: AuditDetails | None = None,
) -> None:
    """Record an action of `principal` in their own institution."""
    record_audit_entry(
        db_session,
        action,
        institution_id=principal.institution_id,
        actor_user_id=principal.user_id,
        subject_id=subject_id,
        details=details,
        current_time=current_time,
    )
