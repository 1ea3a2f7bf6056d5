from datetime import datetime
from uuid import UUID

from pathloom.core.phones import PhoneText
from pathloom.core.schemas import Name, Schema
from pathloom.domain.access.roles import Role
from pathloom.domain.institutions.schemas import InstitutionSummary


class ProfileUpdate(Schema):
    full_name: Name
    phone: PhoneText | None


class UserProfile(Schema):
    id: UUID
    email: str
    full_name: str
    phone: str | None
    mfa_enabled: bool
    is_operator: bool
    is_founder: bool
    deletion_requested_at: datetime | None


class Identity(Schema):
    user: UserProfile
    role: Role | None
    membership_id: UUID | None
    institution: InstitutionSummary | None
