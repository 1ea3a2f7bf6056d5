from datetime import datetime
from uuid import UUID

from pathloom.core.schemas import Schema
from pathloom.domain.access.roles import Role


class UnreachableMember(Schema):
    """A member, with the latest mail to them, which failed."""

    membership_id: UUID
    role: Role
    full_name: str
    email: str
    title: str | None
    """None if the mail is private to the member."""
    created_at: datetime
