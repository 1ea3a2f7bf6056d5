from datetime import datetime
from uuid import UUID

from pathloom.core.schemas import Schema
from pathloom.domain.audit.models import AuditAction, AuditDetails
from pathloom.domain.audit_log.categories import AuditCategory


class AuditLogEntry(Schema):
    id: UUID
    action: AuditAction
    category: AuditCategory
    is_by_operator: bool
    actor_name: str | None
    """None for the operator and for a person who has been anonymized."""
    subject_name: str | None
    """The member, group or assessment that the action concerns."""
    details: AuditDetails
    created_at: datetime
