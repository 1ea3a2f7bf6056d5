from datetime import datetime
from uuid import UUID

from pathloom.core.schemas import Schema
from pathloom.domain.audit.categories import AuditCategory
from pathloom.domain.audit.models import AuditAction, AuditDetails


class AuditLogEntry(Schema):
    id: UUID
    action: AuditAction
    category: AuditCategory
    is_by_operator: bool
    actor_name: str | None
    """None for the operator and for a person who has been anonymized."""
    subject_name: str | None
    """Set when the subject is a member."""
    details: AuditDetails
    created_at: datetime
