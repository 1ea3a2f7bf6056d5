from datetime import datetime

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from pathloom.core.errors import DomainError
from pathloom.core.settings import Settings
from pathloom.domain.access.roles import Role
from pathloom.domain.auth.errors import InvalidCredentialsError
from pathloom.domain.auth.login_sessions import calculate_idle_expiry, complete_login
from pathloom.domain.auth.models import LoginSession
from pathloom.domain.auth.schemas import CompletedLogin, LoginRequest, MfaChallenge
from pathloom.domain.auth.tokens import TokenKind, encode_token
from pathloom.domain.institutions.models import Institution
from pathloom.domain.memberships.models import Membership, MembershipStatus
from pathloom.domain.users.models import User
from pathloom.domain.users.passwords import verify_password


async def log_in(
    db_session: AsyncSession, settings: Settings, request: LoginRequest, current_time: datetime
) -> CompletedLogin | MfaChallenge | DomainError:
    user = await db_session.scalar(select(User).where(User.email == request.email))
    if not (
        user and user.password_hash and await verify_password(user.password_hash, request.password)
    ):
        return InvalidCredentialsError("email and password do not match an account")
    membership = await _find_login_membership(db_session, user, request.institution_code)
    return await start_login_session(db_session, settings, user, membership, current_time)


async def start_login_session(
    db_session: AsyncSession,
    settings: Settings,
    user: User,
    membership: Membership | None,
    current_time: datetime,
) -> CompletedLogin | MfaChallenge:
    role = membership.role if membership else None
    login_session = LoginSession(
        user_id=user.id,
        membership_id=membership.id if membership else None,
        is_mfa_verified=False,
        idle_expires_at=calculate_idle_expiry(role, current_time),
        created_at=current_time,
    )
    db_session.add(login_session)
    await db_session.flush()
    if role is Role.CANDIDATE:
        return await complete_login(db_session, settings, login_session, current_time)
    return MfaChallenge(
        status="mfa_required" if user.mfa_enabled else "mfa_setup_required",
        mfa_token=encode_token(settings, TokenKind.MFA, login_session.id, current_time),
    )


async def _find_login_membership(
    db_session: AsyncSession, user: User, institution_code: str | None
) -> Membership | None:
    """Prefer the institution of `institution_code`, then the oldest membership."""
    result = await db_session.scalars(
        select(Membership)
        .join(Institution)
        .where(Membership.user_id == user.id, Membership.status == MembershipStatus.ACTIVE)
        .order_by(
            (Institution.code == (institution_code or "").upper()).desc(), Membership.created_at
        )
    )
    return result.first()
