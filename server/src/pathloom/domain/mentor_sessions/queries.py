from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, exists
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from pathloom.core.errors import NotFoundError
from pathloom.core.pagination import AnyRow, AnySelect, Page, PageRequest, fetch_page
from pathloom.domain.access.principal import Principal
from pathloom.domain.connections.models import Connection, ConnectionStatus
from pathloom.domain.connections.scope import select_visible_connections
from pathloom.domain.connections.service import get_connection, lock_connection
from pathloom.domain.mentor_sessions.actions import get_current_state, list_actions
from pathloom.domain.mentor_sessions.models import MentorSession, MentorSessionState
from pathloom.domain.mentor_sessions.schemas import (
    MentorSessionDetail,
    MentorSessionFilter,
    MentorSessionView,
)


def build_view_filter(view: MentorSessionView, current_time: datetime) -> ColumnElement[bool]:
    is_accepted = MentorSession.state == MentorSessionState.ACCEPTED
    is_open_request = (MentorSession.state == MentorSessionState.REQUESTED) & (
        MentorSession.starts_at > current_time
    )
    is_over = MentorSession.ends_at <= current_time
    is_upcoming = is_open_request | (is_accepted & ~is_over)
    return {
        MentorSessionView.REQUESTED: is_open_request,
        MentorSessionView.CONFIRMED: is_accepted & ~is_over,
        MentorSessionView.OVERDUE: is_accepted & is_over,
        MentorSessionView.UPCOMING: is_upcoming,
        MentorSessionView.PAST: ~is_upcoming,
    }[view]


async def list_sessions(
    db_session: AsyncSession,
    principal: Principal,
    filters: MentorSessionFilter,
    page_request: PageRequest,
    current_time: datetime,
) -> Page[MentorSessionDetail]:
    """List the open views soonest first, and the history latest first."""
    statement = _select_sessions(principal)
    if filters.view:
        statement = statement.where(build_view_filter(filters.view, current_time))
    if filters.connection_id:
        await get_connection(db_session, principal, filters.connection_id)
        statement = statement.where(Connection.id == filters.connection_id)
    return await fetch_page(
        db_session,
        statement,
        page_request,
        sort_columns=[MentorSession.starts_at, MentorSession.id],
        is_descending=filters.view in (MentorSessionView.PAST, None),
        build_item=lambda row: _build_detail(row, principal, current_time),
    )


async def get_session_detail(
    db_session: AsyncSession, principal: Principal, session_id: UUID, current_time: datetime
) -> MentorSessionDetail:
    result = await db_session.execute(
        _select_sessions(principal).where(MentorSession.id == session_id)
    )
    row = result.one_or_none()
    if row is None:
        raise NotFoundError(f"mentor session {session_id} does not exist")
    return _build_detail(row, principal, current_time)


async def lock_session(
    db_session: AsyncSession, principal: Principal, session_id: UUID, current_time: datetime
) -> tuple[MentorSession, Connection]:
    detail = await get_session_detail(db_session, principal, session_id, current_time)
    connection = await lock_connection(db_session, principal, detail.connection_id)
    # The expiry job takes no participant locks, so the row needs its own.
    session = await db_session.get_one(
        MentorSession, session_id, with_for_update=True, populate_existing=True
    )
    return session, connection


def _select_sessions(principal: Principal) -> AnySelect:
    other = aliased(MentorSession)
    has_conflict = exists().where(
        other.mentor_id == MentorSession.mentor_id,
        other.state == MentorSessionState.ACCEPTED,
        other.starts_at < MentorSession.ends_at,
        other.ends_at > MentorSession.starts_at,
    )
    return (
        select_visible_connections(principal)
        .join(MentorSession, MentorSession.connection_id == Connection.id)
        .add_columns(MentorSession, has_conflict.label("has_conflict"))
    )


def _build_detail(row: AnyRow, principal: Principal, current_time: datetime) -> MentorSessionDetail:
    session: MentorSession = row.MentorSession
    state = get_current_state(session, current_time)
    return MentorSessionDetail(
        id=session.id,
        connection_id=session.connection_id,
        is_connected=row.Connection.status is ConnectionStatus.ACTIVE,
        mentor=row.mentor,
        candidate=row.candidate,
        state=state,
        starts_at=session.starts_at,
        ends_at=session.ends_at,
        note=session.note,
        mentor_note=session.mentor_note,
        location=session.location,
        has_conflict=state is MentorSessionState.REQUESTED and row.has_conflict,
        actions=list_actions(session, principal.role, current_time),
    )
