from typing import Literal
from uuid import UUID

from pathloom.core.schemas import OptionalLine, Schema
from pathloom.domain.access.roles import Role
from pathloom.domain.institutions.schemas import Branding


class CodeLookupRequest(Schema):
    code: OptionalLine


class InvitationCodeMatch(Schema):
    kind: Literal["invitation"]
    institution: Branding
    membership_id: UUID
    role: Role
    email: str
    full_name: str
    has_account: bool


class InstitutionCodeMatch(Schema):
    kind: Literal["institution"]
    institution: Branding
    allows_self_registration: bool


class AssignmentCodeMatch(Schema):
    kind: Literal["assignment"]
    institution: Branding
    join_code: str


CodeMatch = InvitationCodeMatch | InstitutionCodeMatch | AssignmentCodeMatch
