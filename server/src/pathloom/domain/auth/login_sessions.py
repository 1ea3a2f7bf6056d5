from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, update
from sqlalchemy.ext.asyncio import AsyncSession

from pathloom.core.errors import UnauthenticatedError
from pathloom.core.settings import Settings
from pathloom.domain.access.principal import UserPrincipal
from pathloom.domain.access.roles import Role
from pathloom.domain.auth.models import LoginSession
from pathloom.domain.auth.principals import load_principal
from pathloom.domain.auth.schemas import CompletedLogin, TokenPair
from pathloom.domain.auth.tokens import (
    TokenKind,
    decode_refresh_token,
    encode_refresh_token,
    encode_token,
)
from pathloom.domain.profiles.service import get_identity

STAFF_IDLE_TIMEOUT = timedelta(minutes=15)
CANDIDATE_IDLE_TIMEOUT = timedelta(minutes=60)
# The app reports activity at most this often, so the last touch can be this much later.
ACTIVITY_REPORT_INTERVAL = timedelta(minutes=1)


def get_idle_timeout(role: Role | None) -> timedelta:
    return CANDIDATE_IDLE_TIMEOUT if role is Role.CANDIDATE else STAFF_IDLE_TIMEOUT


def calculate_idle_expiry(role: Role | None, current_time: datetime) -> datetime:
    return current_time + get_idle_timeout(role) + ACTIVITY_REPORT_INTERVAL


async def get_login_session(db_session: AsyncSession, login_session_id: UUID) -> LoginSession:
    login_session = await db_session.get(LoginSession, login_session_id, populate_existing=True)
    if login_session is None:
        raise UnauthenticatedError(f"login session {login_session_id} has ended")
    return login_session


async def complete_login(
    db_session: AsyncSession,
    settings: Settings,
    login_session: LoginSession,
    current_time: datetime,
) -> CompletedLogin:
    principal = await load_principal(db_session, login_session.id, current_time)
    await record_activity(db_session, principal, current_time)
    tokens = _issue_tokens(settings, login_session, current_time)
    return CompletedLogin(
        status="authenticated",
        access_token=tokens.access_token,
        refresh_token=tokens.refresh_token,
        identity=await get_identity(db_session, principal),
        idle_timeout_seconds=get_idle_timeout(principal.role).seconds,
    )


async def refresh_tokens(
    db_session: AsyncSession, settings: Settings, refresh_token: str, current_time: datetime
) -> TokenPair | UnauthenticatedError:
    """Rotate `refresh_token`.

    The previous generation stays valid until the current one is used, because a response can be
    lost. Anything older is a copy, and ends the login session.
    """
    login_session_id, generation = decode_refresh_token(settings, refresh_token)
    login_session = await db_session.get(LoginSession, login_session_id, with_for_update=True)
    if login_session is None:
        return UnauthenticatedError(f"login session {login_session_id} has ended")
    await load_principal(db_session, login_session_id, current_time)
    if generation < login_session.refresh_generation - 1:
        await db_session.delete(login_session)
        return UnauthenticatedError(f"refresh token generation {generation} was replayed")
    login_session.refresh_generation = generation + 1
    return _issue_tokens(settings, login_session, current_time)


async def record_activity(
    db_session: AsyncSession, principal: UserPrincipal, current_time: datetime
) -> None:
    await db_session.execute(
        update(LoginSession)
        .where(LoginSession.id == principal.login_session_id)
        .values(
            idle_expires_at=calculate_idle_expiry(principal.role, current_time),
            last_active_at=current_time,
        )
    )


async def log_out(db_session: AsyncSession, settings: Settings, refresh_token: str) -> None:
    login_session_id, _generation = decode_refresh_token(settings, refresh_token)
    await db_session.execute(delete(LoginSession).where(LoginSession.id == login_session_id))


def _issue_tokens(
    settings: Settings, login_session: LoginSession, current_time: datetime
) -> TokenPair:
    return TokenPair(
        access_token=encode_token(settings, TokenKind.ACCESS, login_session.id, current_time),
        refresh_token=encode_refresh_token(
            settings, login_session.id, login_session.refresh_generation
        ),
    )
