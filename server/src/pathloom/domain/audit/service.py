from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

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
