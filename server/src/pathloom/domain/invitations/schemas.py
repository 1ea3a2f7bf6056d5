from uuid import UUID

from pathloom.core.schemas import Name, OptionalLine, Schema
from pathloom.domain.access.roles import Role
from pathloom.domain.institutions.schemas import Branding
from pathloom.domain.users.passwords import Password


class InvitationRedemption(Schema):
    code: OptionalLine
    password: Password
    """The password of the invited address's account, or the one to create it with."""
    full_name: Name | None = None
    device_name: OptionalLine | None = None


class SelfRegistration(Schema):
    institution_code: OptionalLine


class Admission(Schema):
    membership_id: UUID


class OwnMembership(Schema):
    id: UUID
    role: Role
    is_invitation: bool
    institution: Branding
