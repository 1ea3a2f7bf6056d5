from datetime import datetime
from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from pathloom.domain.access.principal import UserPrincipal
from pathloom.domain.audit.models import AuditAction
from pathloom.domain.auth.errors import MfaAccountNotFoundError
from pathloom.domain.auth.models import RecoveryCode
from pathloom.domain.auth.notices import MFA_RESET, audit_credential_reset, send_security_notice
from pathloom.domain.auth.revocation import end_login_sessions
from pathloom.domain.users.models import User
from pathloom.domain.users.service import find_user, lock_user


async def reset_mfa_across_tenants(
    db_session: AsyncSession, operator: UserPrincipal, email: str, current_time: datetime
) -> None:
    user = await find_user(db_session, email)
    if user is None or not user.mfa_enabled:
        raise MfaAccountNotFoundError("email belongs to no account with MFA")
    user = await lock_user(db_session, user.id)
    await remove_mfa(db_session, user, actor_user_id=operator.user_id, current_time=current_time)
    await end_login_sessions(db_session, user_id=user.id)
    await send_security_notice(db_session, user.id, MFA_RESET, current_time)


async def remove_mfa(
    db_session: AsyncSession, user: User, *, actor_user_id: UUID, current_time: datetime
) -> None:
    user.mfa_enabled = False
    user.encrypted_totp_secret = None
    user.used_totp_timecodes = []
    user.mfa_failure_count = 0
    user.locked_until = None
    await db_session.execute(delete(RecoveryCode).where(RecoveryCode.user_id == user.id))
    await audit_credential_reset(
        db_session, AuditAction.MFA_RESET, user.id, actor_user_id, current_time
    )
