from datetime import datetime
from uuid import UUID

import pyotp
from pyotp.exceptions import OTPVerificationError
from sqlalchemy.ext.asyncio import AsyncSession

from pathloom.core.encryption import decrypt_text, encrypt_text
from pathloom.core.errors import ConflictError, DomainError, UnauthenticatedError
from pathloom.core.settings import Settings
from pathloom.domain.auth.errors import CodeAlreadyUsedError, InvalidCodeError
from pathloom.domain.auth.lockout import record_mfa_failure, require_unlocked_account
from pathloom.domain.auth.login_sessions import complete_login, get_login_session
from pathloom.domain.auth.mfa_reset import remove_mfa
from pathloom.domain.auth.models import LoginSession
from pathloom.domain.auth.notices import RECOVERY_CODE_USED, send_security_notice
from pathloom.domain.auth.recovery_codes import is_recovery_code, issue_recovery_codes
from pathloom.domain.auth.revocation import end_login_sessions
from pathloom.domain.auth.schemas import MfaChallenge, MfaSetup, MfaVerification, VerifiedLogin
from pathloom.domain.auth.tokens import TokenKind, decode_token
from pathloom.domain.codes.service import normalize_code
from pathloom.domain.users.models import User
from pathloom.domain.users.service import lock_user

TOTP_ISSUER = "Pathloom"
# Accepts the previous and the next code too, for a phone whose clock is off.
TOTP_VALID_WINDOW = 1
VALID_TIMECODE_COUNT = 2 * TOTP_VALID_WINDOW + 1


async def start_mfa_setup(
    db_session: AsyncSession, settings: Settings, mfa_token: str, current_time: datetime
) -> MfaSetup:
    user, login_session = await _lock_challenge(db_session, settings, mfa_token, current_time)
    if user.mfa_enabled:
        raise ConflictError(f"user {user.id} has already set up MFA")
    if login_session.encrypted_setup_secret is None:
        login_session.encrypted_setup_secret = encrypt_text(settings, pyotp.random_base32())
    secret = decrypt_text(settings, login_session.encrypted_setup_secret)
    otpauth_uri = pyotp.TOTP(secret).provisioning_uri(user.email, issuer_name=TOTP_ISSUER)
    return MfaSetup(secret=secret, otpauth_uri=otpauth_uri)


async def verify_mfa(
    db_session: AsyncSession, settings: Settings, request: MfaVerification, current_time: datetime
) -> VerifiedLogin | DomainError:
    user, login_session = await _lock_challenge(
        db_session, settings, request.mfa_token, current_time
    )
    encrypted_secret = (
        user.encrypted_totp_secret if user.mfa_enabled else login_session.encrypted_setup_secret
    )
    if failure := await _consume_totp_code(
        db_session, settings, user, encrypted_secret, request.code, current_time
    ):
        return failure
    recovery_codes = []
    if not user.mfa_enabled:
        user.mfa_enabled = True
        user.encrypted_totp_secret = encrypted_secret
        recovery_codes = issue_recovery_codes(db_session, settings, user.id)
    login_session.is_awaiting_mfa = False
    login_session.is_mfa_verified = True
    login_session.encrypted_setup_secret = None
    login = await complete_login(db_session, settings, login_session, current_time)
    return VerifiedLogin(**dict(login), recovery_codes=recovery_codes)


async def recover_mfa(
    db_session: AsyncSession, settings: Settings, request: MfaVerification, current_time: datetime
) -> MfaChallenge | DomainError:
    """Exchange a recovery code for a challenge to set up a new authenticator."""
    user, login_session = await _lock_challenge(
        db_session, settings, request.mfa_token, current_time
    )
    if not await is_recovery_code(db_session, settings, user.id, request.code):
        return await record_mfa_failure(db_session, user, current_time)
    await remove_mfa(db_session, user, actor_user_id=user.id, current_time=current_time)
    await send_security_notice(db_session, user.id, RECOVERY_CODE_USED, current_time)
    await end_login_sessions(db_session, user_id=user.id, except_id=login_session.id)
    return MfaChallenge(status="mfa_setup_required", mfa_token=request.mfa_token)


async def check_totp_code(
    db_session: AsyncSession, settings: Settings, user_id: UUID, code: str, current_time: datetime
) -> DomainError | None:
    """Return None if `code` is valid. The caller must return a failure, not raise it."""
    user = await lock_user(db_session, user_id)
    require_unlocked_account(user, current_time)
    return await _consume_totp_code(
        db_session, settings, user, user.encrypted_totp_secret, code, current_time
    )


async def _lock_challenge(
    db_session: AsyncSession, settings: Settings, mfa_token: str, current_time: datetime
) -> tuple[User, LoginSession]:
    login_session_id = decode_token(settings, TokenKind.MFA, mfa_token, current_time)
    user_id = (await get_login_session(db_session, login_session_id)).user_id
    user = await lock_user(db_session, user_id)
    # Read again: the request that held the lock may have completed or ended the challenge.
    login_session = await get_login_session(db_session, login_session_id)
    if not login_session.is_awaiting_mfa or login_session.idle_expires_at <= current_time:
        raise UnauthenticatedError(f"MFA challenge of login session {login_session_id} has ended")
    require_unlocked_account(user, current_time)
    return user, login_session


async def _consume_totp_code(
    db_session: AsyncSession,
    settings: Settings,
    user: User,
    encrypted_secret: str | None,
    code: str,
    current_time: datetime,
) -> DomainError | None:
    if encrypted_secret is None:
        return InvalidCodeError(f"user {user.id} has no TOTP secret")
    try:
        timecode = pyotp.TOTP(decrypt_text(settings, encrypted_secret)).verify_and_get_timecode(
            normalize_code(code), for_time=current_time, valid_window=TOTP_VALID_WINDOW
        )
    except OTPVerificationError:
        return await record_mfa_failure(db_session, user, current_time)
    if timecode in user.used_totp_timecodes:
        return CodeAlreadyUsedError(f"code of timecode {timecode} was already accepted")
    user.used_totp_timecodes = sorted([*user.used_totp_timecodes, timecode])[-VALID_TIMECODE_COUNT:]
    user.mfa_failure_count = 0
    return None
