from datetime import datetime
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from pathloom.core.errors import NotFoundError
from pathloom.core.pagination import AnySelect, Page, PageRequest, fetch_page
from pathloom.core.text_search import match_folded_words
from pathloom.domain.access.principal import Principal
from pathloom.domain.access.roles import Role
from pathloom.domain.connections.models import Connection, ConnectionStatus
from pathloom.domain.connections.scope import CandidateMembership, select_visible_connections
from pathloom.domain.mentor_sessions.models import MentorSession, MentorSessionState
from pathloom.domain.mentors.service import require_active_mentor
from pathloom.domain.mentorships.schemas import ActiveConnection, ConnectionFilter


async def list_active_connections(
    db_session: AsyncSession,
    principal: Principal,
    filters: ConnectionFilter,
    page_request: PageRequest,
    current_time: datetime,
) -> Page[ActiveConnection]:
    statement = _select_active_connections(principal, current_time).where(
        match_folded_words(CandidateMembership.folded_name, filters.search),
        # Implied by the join, and stated so that the index on names provides the order.
        CandidateMembership.institution_id == principal.institution_id,
        CandidateMembership.role == Role.CANDIDATE,
    )
    if filters.mentor_id:
        await require_active_mentor(db_session, principal, filters.mentor_id)
        statement = statement.where(Connection.mentor_id == filters.mentor_id)
    return await fetch_page(
        db_session,
        statement,
        page_request,
        sort_columns=[CandidateMembership.full_name, Connection.id],
        build_item=ActiveConnection.model_validate,
    )


async def get_active_connection(
    db_session: AsyncSession, principal: Principal, connection_id: UUID, current_time: datetime
) -> ActiveConnection:
    result = await db_session.execute(
        _select_active_connections(principal, current_time).where(Connection.id == connection_id)
    )
    row = result.one_or_none()
    if row is None:
        raise NotFoundError(f"active connection {connection_id} does not exist")
    return ActiveConnection.model_validate(row)


def _select_active_connections(principal: Principal, current_time: datetime) -> AnySelect:
    is_own_session = MentorSession.connection_id == Connection.id
    held_session_count = select(func.count()).where(
        is_own_session, MentorSession.state == MentorSessionState.DONE
    )
    next_session_at = select(func.min(MentorSession.starts_at)).where(
        is_own_session,
        MentorSession.state == MentorSessionState.ACCEPTED,
        MentorSession.ends_at > current_time,
    )
    return (
        select_visible_connections(principal)
        .where(Connection.status == ConnectionStatus.ACTIVE)
        .add_columns(
            Connection.id,
            Connection.status_changed_at.label("connected_at"),
            held_session_count.label("held_session_count"),
            next_session_at.label("next_session_at"),
        )
    )
