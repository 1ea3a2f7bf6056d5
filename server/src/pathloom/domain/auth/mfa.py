from datetime import datetime
from uuid import UUID

import pyotp
from sqlalchemy.ext.asyncio import AsyncSession

from pathloom.core.encryption import decrypt_text
from pathloom.core.errors import DomainError, UnauthenticatedError
from pathloom.core.settings import Settings
from pathloom.domain.auth.errors import InvalidCodeError
from pathloom.domain.auth.login_sessions import complete_login
from pathloom.domain.auth.models import LoginSession
from pathloom.domain.auth.schemas import CompletedLogin, MfaVerification
from pathloom.domain.auth.tokens import TokenKind, decode_token
from pathloom.domain.users.models import User


async def verify_mfa(
    db_session: AsyncSession, settings: Settings, request: MfaVerification, current_time: datetime
) -> CompletedLogin | DomainError:
    login_session_id = decode_token(settings, TokenKind.MFA, request.mfa_token, current_time)
    login_session = await db_session.get(LoginSession, login_session_id)
    if login_session is None:
        return UnauthenticatedError(f"login session {login_session_id} has ended")
    failure = await check_totp_code(
        db_session, settings, login_session.user_id, request.code, current_time
    )
    if failure:
        return failure
    login_session.is_mfa_verified = True
    return await complete_login(db_session, settings, login_session, current_time)


async def check_totp_code(
    db_session: AsyncSession, settings: Settings, user_id: UUID, code: str, current_time: datetime
) -> DomainError | None:
    """Return None if `code` is valid. The caller must return a failure, not raise it."""
    user = await db_session.get_one(User, user_id)
    secret = user.encrypted_totp_secret and decrypt_text(settings, user.encrypted_totp_secret)
    if secret and pyotp.TOTP(secret).verify(code, for_time=current_time, valid_window=1):
        return None
    return InvalidCodeError("code is not a current TOTP code")
