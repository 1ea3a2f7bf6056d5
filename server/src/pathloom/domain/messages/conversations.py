"""A participant's threads. A connection has exactly one, so both share an ID."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, exists, func, select, true
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from pathloom.core.errors import NotFoundError
from pathloom.core.pagination import AnyRow, AnySelect, Page, PageRequest, fetch_page
from pathloom.domain.access.principal import Principal
from pathloom.domain.access.roles import Role
from pathloom.domain.connections.models import Connection, ConnectionStatus
from pathloom.domain.connections.scope import select_visible_connections
from pathloom.domain.memberships.models import Membership
from pathloom.domain.mentor_sessions.models import MentorSession
from pathloom.domain.mentor_sessions.queries import build_view_filter
from pathloom.domain.mentor_sessions.schemas import MentorSessionView
from pathloom.domain.mentors.models import MentorProfile
from pathloom.domain.mentors.service import build_active_mentor_filter
from pathloom.domain.messages.models import Message
from pathloom.domain.messages.schemas import Conversation, UnreadMessages

LastMessage = aliased(
    Message,
    select(Message)
    .where(Message.connection_id == Connection.id)
    .order_by(Message.position.desc())
    .limit(1)
    .lateral(),
    name="last_message",
)


def build_unread_filter(principal: Principal) -> ColumnElement[bool]:
    return Message.read_at.is_(None) & (Message.sender_id != principal.membership_id)


async def count_unread_messages(db_session: AsyncSession, principal: Principal) -> UnreadMessages:
    unread_counts = await db_session.scalars(
        select_visible_connections(principal)
        .join(Message, Message.connection_id == Connection.id)
        .where(build_unread_filter(principal))
        .with_only_columns(func.count())
    )
    return UnreadMessages(unread_count=unread_counts.one())


async def list_conversations(
    db_session: AsyncSession,
    principal: Principal,
    page_request: PageRequest,
    current_time: datetime,
) -> Page[Conversation]:
    """List the threads that are open or hold a message, most recently active first."""
    return await fetch_page(
        db_session,
        _select_conversations(principal, current_time).where(
            LastMessage.id.is_not(None) | _build_open_filter(current_time)
        ),
        page_request,
        sort_columns=[
            func.coalesce(LastMessage.sent_at, Connection.status_changed_at),
            Connection.id,
        ],
        is_descending=True,
        build_item=lambda row: _build_conversation(row, principal),
    )


async def get_conversation(
    db_session: AsyncSession, principal: Principal, connection_id: UUID, current_time: datetime
) -> Conversation:
    result = await db_session.execute(
        _select_conversations(principal, current_time).where(Connection.id == connection_id)
    )
    row = result.one_or_none()
    if row is None:
        raise NotFoundError(f"conversation {connection_id} does not exist")
    return _build_conversation(row, principal)


def _build_open_filter(current_time: datetime) -> ColumnElement[bool]:
    has_open_request = exists().where(
        MentorSession.connection_id == Connection.id,
        build_view_filter(MentorSessionView.REQUESTED, current_time),
    )
    return (Connection.status == ConnectionStatus.ACTIVE) | has_open_request


def _select_conversations(principal: Principal, current_time: datetime) -> AnySelect:
    unread_count = select(func.count()).where(
        Message.connection_id == Connection.id, build_unread_filter(principal)
    )
    is_mentor_bookable = (Connection.status != ConnectionStatus.BLOCKED) & exists().where(
        MentorProfile.mentor_id == Connection.mentor_id,
        Membership.id == MentorProfile.mentor_id,
        build_active_mentor_filter(principal),
    )
    return (
        select_visible_connections(principal)
        .outerjoin(LastMessage, true())
        .add_columns(
            LastMessage,
            unread_count.label("unread_count"),
            _build_open_filter(current_time).label("can_send"),
            is_mentor_bookable.label("is_mentor_bookable"),
        )
    )


def _build_conversation(row: AnyRow, principal: Principal) -> Conversation:
    is_candidate = principal.role is Role.CANDIDATE
    return Conversation(
        connection_id=row.Connection.id,
        connection_status=row.Connection.status,
        partner=row.mentor if is_candidate else row.candidate,
        can_send=row.can_send,
        can_request_session=is_candidate and row.is_mentor_bookable,
        unread_count=row.unread_count,
        last_message=row.last_message,
    )
