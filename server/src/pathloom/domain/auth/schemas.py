from typing import Annotated, Literal

from pydantic import Field

from pathloom.core.schemas import Email, OptionalLine, Schema
from pathloom.domain.profiles.schemas import Identity

Token = Annotated[str, Field(max_length=1000)]


class LoginRequest(Schema):
    email: Email
    password: Annotated[str, Field(max_length=200)]
    institution_code: OptionalLine | None = None


class MfaVerification(Schema):
    mfa_token: Token
    code: OptionalLine


class RefreshRequest(Schema):
    refresh_token: Token


class TokenPair(Schema):
    access_token: str
    refresh_token: str


class CompletedLogin(TokenPair):
    status: Literal["authenticated"]
    identity: Identity
    idle_timeout_seconds: int


class MfaChallenge(Schema):
    status: Literal["mfa_required", "mfa_setup_required"]
    mfa_token: str
