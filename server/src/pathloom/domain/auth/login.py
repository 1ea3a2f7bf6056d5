from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from pathloom.core.errors import DomainError, NotFoundError
from pathloom.core.settings import Settings
from pathloom.domain.access.principal import UserPrincipal
from pathloom.domain.access.roles import Role
from pathloom.domain.auth.credentials import check_password
from pathloom.domain.auth.lockout import require_unlocked_account
from pathloom.domain.auth.login_sessions import (
    calculate_idle_expiry,
    complete_login,
    get_login_session,
)
from pathloom.domain.auth.models import LoginSession
from pathloom.domain.auth.schemas import LoginRequest, LoginResult, MfaChallenge
from pathloom.domain.auth.tokens import TokenKind, encode_token
from pathloom.domain.institutions.models import Institution
from pathloom.domain.memberships.models import Membership, MembershipStatus
from pathloom.domain.users.models import User
from pathloom.domain.users.service import lock_user


async def log_in(
    db_session: AsyncSession,
    settings: Settings,
    request: LoginRequest,
    ip_address: str,
    current_time: datetime,
) -> LoginResult | DomainError:
    user = await check_password(
        db_session,
        settings,
        email=request.email,
        password=request.password,
        ip_address=ip_address,
        current_time=current_time,
    )
    if isinstance(user, DomainError):
        return user
    membership = await _find_login_membership(db_session, user, request.institution_code)
    return await start_login_session(
        db_session, settings, user, membership, current_time, device_name=request.device_name
    )


async def switch_membership(
    db_session: AsyncSession,
    settings: Settings,
    principal: UserPrincipal,
    membership_id: UUID | None,
    current_time: datetime,
) -> LoginResult:
    """Start a second login session. The app ends the first once it holds the new tokens."""
    user = await lock_user(db_session, principal.user_id)
    login_session = await get_login_session(db_session, principal.login_session_id)
    membership = await db_session.scalar(
        select(Membership).where(
            Membership.id == membership_id,
            Membership.user_id == user.id,
            Membership.status == MembershipStatus.ACTIVE,
        )
    )
    is_operator_role = membership_id is None and user.is_operator
    if membership is None and not is_operator_role:
        raise NotFoundError(f"membership {membership_id} does not exist")
    return await start_login_session(
        db_session,
        settings,
        user,
        membership,
        current_time,
        device_name=login_session.device_name,
        is_mfa_verified=login_session.is_mfa_verified,
    )


async def start_login_session(
    db_session: AsyncSession,
    settings: Settings,
    user: User,
    membership: Membership | None,
    current_time: datetime,
    *,
    device_name: str | None,
    is_mfa_verified: bool = False,
) -> LoginResult:
    require_unlocked_account(user, current_time)
    login_session = LoginSession(
        user_id=user.id,
        membership_id=membership.id if membership else None,
        device_name=device_name,
        is_awaiting_mfa=_requires_mfa(user, membership) and not is_mfa_verified,
        is_mfa_verified=is_mfa_verified,
        idle_expires_at=calculate_idle_expiry(
            membership.role if membership else None, current_time
        ),
        created_at=current_time,
    )
    db_session.add(login_session)
    await db_session.flush()
    if not login_session.is_awaiting_mfa:
        return await complete_login(db_session, settings, login_session, current_time)
    return MfaChallenge(
        status="mfa_required" if user.mfa_enabled else "mfa_setup_required",
        mfa_token=encode_token(settings, TokenKind.MFA, login_session.id, current_time),
    )


def _requires_mfa(user: User, membership: Membership | None) -> bool:
    # Every role can rename, export and delete the whole account, so a candidate's is no exception.
    if user.mfa_enabled:
        return True
    if membership:
        return membership.role.is_staff
    return user.is_operator or user.is_founder


async def _find_login_membership(
    db_session: AsyncSession, user: User, institution_code: str | None
) -> Membership | None:
    """Prefer the institution of `institution_code`, then the operator's role, then the oldest."""
    is_named = Institution.code == (institution_code or "").upper()
    statement = (
        select(Membership)
        .join(Institution)
        .where(Membership.user_id == user.id, Membership.status == MembershipStatus.ACTIVE)
        .order_by(is_named.desc(), Membership.created_at, Membership.role != Role.ADMIN)
    )
    if user.is_operator:
        statement = statement.where(is_named)
    return (await db_session.scalars(statement)).first()
