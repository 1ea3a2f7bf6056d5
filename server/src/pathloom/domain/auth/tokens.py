"""Signed tokens. Each names a login session, whose row decides whether the token still counts."""

from datetime import datetime, timedelta
from enum import StrEnum
from functools import cache
from typing import Any
from uuid import UUID

import jwt
from pydantic import SecretStr

from pathloom.core.errors import UnauthenticatedError
from pathloom.core.settings import Settings

ALGORITHM = "HS256"
REFRESH_AUDIENCE = "refresh"


class TokenKind(StrEnum):
    ACCESS = "access"
    MFA = "mfa"


# An MFA token outlasts a challenge followed by a lockout. Its login session expires sooner.
TOKEN_LIFETIMES = {TokenKind.ACCESS: timedelta(minutes=15), TokenKind.MFA: timedelta(hours=1)}


def encode_token(
    settings: Settings, kind: TokenKind, login_session_id: UUID, current_time: datetime
) -> str:
    expires_at = current_time + TOKEN_LIFETIMES[kind]
    claims = {"sub": str(login_session_id), "aud": kind, "exp": expires_at}
    return jwt.encode(claims, _load_key(settings.secret_key), ALGORITHM)


def decode_token(settings: Settings, kind: TokenKind, token: str, current_time: datetime) -> UUID:
    """Return the ID of the login session that `token` was issued to."""
    claims = _decode_claims(settings, token, audience=kind)
    if claims["exp"] <= current_time.timestamp():
        raise UnauthenticatedError(f"{kind} token has expired")
    return UUID(claims["sub"])


def encode_refresh_token(settings: Settings, login_session_id: UUID, generation: int) -> str:
    claims = {"sub": str(login_session_id), "aud": REFRESH_AUDIENCE, "generation": generation}
    return jwt.encode(claims, _load_key(settings.secret_key), ALGORITHM)


def decode_refresh_token(settings: Settings, token: str) -> tuple[UUID, int]:
    """Return the login session ID and the generation of `token`."""
    claims = _decode_claims(settings, token, audience=REFRESH_AUDIENCE)
    return UUID(claims["sub"]), claims["generation"]


def _decode_claims(settings: Settings, token: str, *, audience: str) -> dict[str, Any]:
    try:
        return jwt.decode(
            token,
            _load_key(settings.secret_key),
            [ALGORITHM],
            audience=audience,
            # PyJWT would compare `exp` with the system clock instead of the handed-in one.
            options={"verify_exp": False},
        )
    except jwt.InvalidTokenError as error:
        raise UnauthenticatedError(f"{audience} token is invalid") from error


@cache
def _load_key(secret_key: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret_key.get_secret_value(), ALGORITHM)
