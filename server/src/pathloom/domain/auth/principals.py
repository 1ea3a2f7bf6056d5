"""Resolves a login session on every request, so a revocation takes effect on the next one."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import ARRAY, ColumnElement, Uuid, any_, bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from pathloom.core.database import execute_without_orm
from pathloom.core.errors import DomainError, UnauthenticatedError
from pathloom.core.pagination import AnyRow
from pathloom.domain.access.errors import MfaRequiredError
from pathloom.domain.access.principal import Principal, UserPrincipal
from pathloom.domain.access.roles import Role
from pathloom.domain.auth.models import LoginSession
from pathloom.domain.institutions.models import Institution
from pathloom.domain.memberships.models import Membership, MembershipStatus
from pathloom.domain.users.models import User

SELECT_LIVE_SESSIONS = (
    select(
        LoginSession.id,
        LoginSession.user_id,
        LoginSession.membership_id,
        LoginSession.is_mfa_verified,
        User.is_operator,
        Membership.role,
        Membership.institution_id,
        Institution.status,
        Institution.currency,
        Institution.time_zone,
    )
    .join(User, User.id == LoginSession.user_id)
    .outerjoin(Membership, Membership.id == LoginSession.membership_id)
    .outerjoin(Institution, Institution.id == Membership.institution_id)
    .where(
        LoginSession.idle_expires_at > bindparam("current_time"),
        LoginSession.membership_id.is_(None) | (Membership.status == MembershipStatus.ACTIVE),
    )
)
SELECT_LIVE_SESSIONS_BY_ID = SELECT_LIVE_SESSIONS.where(
    LoginSession.id == any_(bindparam("login_session_ids", type_=ARRAY(Uuid)))
)


async def load_principal(
    db_session: AsyncSession, login_session_id: UUID, current_time: datetime
) -> UserPrincipal:
    [result] = await resolve_login_sessions(db_session, [login_session_id], current_time)
    if isinstance(result, DomainError):
        raise result
    return result


async def resolve_login_sessions(
    db_session: AsyncSession, login_session_ids: Sequence[UUID], current_time: datetime
) -> list[UserPrincipal | DomainError]:
    """Return the principal of each of `login_session_ids`, or the reason that it has none."""
    parameters = {"login_session_ids": login_session_ids, "current_time": current_time}
    rows = await execute_without_orm(db_session, SELECT_LIVE_SESSIONS_BY_ID, parameters)
    results = {row.id: _resolve_row(row) for row in rows}
    return [
        results.get(login_session_id)
        or UnauthenticatedError(f"login session {login_session_id} has ended")
        for login_session_id in login_session_ids
    ]


async def load_principals_across_tenants(
    db_session: AsyncSession, member_filter: ColumnElement[bool], current_time: datetime
) -> list[Principal]:
    """Return a principal for each usable login session of the members in `member_filter`."""
    has_passed_mfa = LoginSession.is_mfa_verified | (Membership.role == Role.CANDIDATE)
    rows = await db_session.execute(
        SELECT_LIVE_SESSIONS.where(member_filter, has_passed_mfa), {"current_time": current_time}
    )
    return [_build_member_principal(row) for row in rows]


def _resolve_row(row: AnyRow) -> UserPrincipal | MfaRequiredError:
    principal = (
        _build_member_principal(row)
        if row.membership_id
        else UserPrincipal(row.user_id, row.id, Role.OPERATOR if row.is_operator else None)
    )
    if principal.role and principal.role.is_staff and not row.is_mfa_verified:
        return MfaRequiredError(f"role {principal.role} needs MFA in this login session")
    return principal


def _build_member_principal(row: AnyRow) -> Principal:
    return Principal(
        user_id=row.user_id,
        login_session_id=row.id,
        role=row.role,
        membership_id=row.membership_id,
        institution_id=row.institution_id,
        institution_status=row.status,
        currency=row.currency,
        time_zone=row.time_zone,
    )
