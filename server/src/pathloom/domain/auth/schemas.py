from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from pathloom.core.schemas import Email, OptionalLine, Schema
from pathloom.domain.access.roles import Role
from pathloom.domain.profiles.schemas import Identity
from pathloom.domain.users.passwords import NewPassword, Password

Token = Annotated[str, Field(max_length=1000)]


class LoginRequest(Schema):
    email: Email
    password: Password
    institution_code: OptionalLine | None = None
    device_name: OptionalLine | None = None


class MembershipSwitch(Schema):
    membership_id: UUID | None
    """None selects the operator's role."""


class MfaSetupRequest(Schema):
    mfa_token: Token


class MfaVerification(MfaSetupRequest):
    code: OptionalLine


class MfaResetRequest(Schema):
    email: Email


class RefreshRequest(Schema):
    refresh_token: Token


class CodeMailRequest(Schema):
    email: Email
    institution_code: OptionalLine | None = None
    """Brands the mail."""


class PasswordReset(Schema):
    email: Email
    code: OptionalLine
    new_password: NewPassword


class PasswordChange(Schema):
    current_password: Password
    new_password: NewPassword


class TokenPair(Schema):
    access_token: str
    refresh_token: str


class CompletedLogin(TokenPair):
    status: Literal["authenticated"]
    identity: Identity
    idle_timeout_seconds: int


class VerifiedLogin(CompletedLogin):
    recovery_codes: list[str]
    """Filled only by the verification that completes a setup."""


class MfaChallenge(Schema):
    status: Literal["mfa_required", "mfa_setup_required"]
    mfa_token: str


LoginResult = CompletedLogin | MfaChallenge


class MfaSetup(Schema):
    secret: str
    otpauth_uri: str


class SignedInDevice(Schema):
    id: UUID
    device_name: str | None
    role: Role | None
    institution_name: str | None
    last_active_at: datetime
    is_current: bool
