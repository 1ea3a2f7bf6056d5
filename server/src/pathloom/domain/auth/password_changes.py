from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from pathloom.core.errors import DomainError
from pathloom.core.settings import Settings
from pathloom.domain.access.principal import UserPrincipal
from pathloom.domain.audit.models import AuditAction
from pathloom.domain.auth import code_mails, notices
from pathloom.domain.auth.credentials import check_password, hash_new_password
from pathloom.domain.auth.revocation import end_login_sessions
from pathloom.domain.auth.schemas import CodeMailRequest, PasswordChange, PasswordReset
from pathloom.domain.codes.models import CodePurpose
from pathloom.domain.notifications.models import NotificationKind
from pathloom.domain.notifications.service import NotificationContent
from pathloom.domain.throttles.limits import WRONG_PASSWORDS_PER_EMAIL
from pathloom.domain.throttles.service import reset_hits
from pathloom.domain.users.models import User
from pathloom.domain.users.service import find_confirmed_user

RESET_MAIL = NotificationContent(
    NotificationKind.PASSWORD_RESET,
    "Reset your password",
    "Enter this code in the app within 30 minutes to choose a new password. If you did not ask "
    "for it, you can ignore this mail.",
)


async def request_password_reset(
    db_session: AsyncSession,
    settings: Settings,
    request: CodeMailRequest,
    ip_address: str,
    current_time: datetime,
) -> None:
    await code_mails.count_code_mail_request(
        db_session, settings, request.email, ip_address, current_time
    )
    if user := await find_confirmed_user(db_session, request.email):
        await code_mails.send_account_mail(
            db_session, user.id, RESET_MAIL, request.institution_code, current_time
        )


async def reset_password(
    db_session: AsyncSession,
    settings: Settings,
    request: PasswordReset,
    ip_address: str,
    current_time: datetime,
) -> DomainError | None:
    password_hash = await hash_new_password(
        db_session, settings, request.new_password, ip_address, current_time
    )
    user = await code_mails.redeem_mailed_code(
        db_session,
        settings,
        CodePurpose.PASSWORD_RESET,
        email=request.email,
        code=request.code,
        ip_address=ip_address,
        current_time=current_time,
    )
    if isinstance(user, DomainError):
        return user
    await _replace_password(db_session, user, password_hash, current_time)
    await reset_hits(db_session, settings, WRONG_PASSWORDS_PER_EMAIL, user.email)
    await notices.audit_credential_reset(
        db_session, AuditAction.PASSWORD_RESET, user.id, user.id, current_time
    )
    return None


async def change_password(
    db_session: AsyncSession,
    settings: Settings,
    principal: UserPrincipal,
    request: PasswordChange,
    ip_address: str,
    current_time: datetime,
) -> DomainError | None:
    password_hash = await hash_new_password(
        db_session, settings, request.new_password, ip_address, current_time
    )
    user = await check_password(
        db_session,
        settings,
        email=(await db_session.get_one(User, principal.user_id)).email,
        password=request.current_password,
        ip_address=ip_address,
        current_time=current_time,
    )
    if isinstance(user, DomainError):
        return user
    await _replace_password(
        db_session, user, password_hash, current_time, kept_session_id=principal.login_session_id
    )
    return None


async def _replace_password(
    db_session: AsyncSession,
    user: User,
    password_hash: str,
    current_time: datetime,
    *,
    kept_session_id: UUID | None = None,
) -> None:
    user.password_hash = password_hash
    await end_login_sessions(db_session, user_id=user.id, except_id=kept_session_id)
    await notices.send_security_notice(db_session, user.id, notices.PASSWORD_CHANGED, current_time)
