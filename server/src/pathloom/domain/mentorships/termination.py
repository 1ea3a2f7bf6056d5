"""Ends connections, which also cancels their requests and sessions."""

from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from pathloom.domain.access.principal import Principal
from pathloom.domain.connections.models import Connection, ConnectionStatus
from pathloom.domain.connections.service import lock_connection, lock_participants
from pathloom.domain.mentor_sessions.service import cancel_open_sessions
from pathloom.domain.notifications.models import NotificationChannel, NotificationKind
from pathloom.domain.notifications.service import NotificationContent, notify_members

MENTOR_NOTIFICATION = NotificationContent(
    NotificationKind.MENTORING,
    "Connection ended",
    "Your connection with a candidate has ended.",
    link_path="candidates",
    channel=NotificationChannel.PUSH,
)
CANDIDATE_NOTIFICATION = NotificationContent(
    NotificationKind.MENTORING,
    "Connection ended",
    "Your connection with a mentor has ended. They can no longer see your results.",
    link_path="mentors",
    channel=NotificationChannel.PUSH,
)


async def end_connection(
    db_session: AsyncSession, principal: Principal, connection_id: UUID, current_time: datetime
) -> None:
    connection = await lock_connection(db_session, principal, connection_id)
    await end_locked_connections(db_session, [connection], current_time)


async def end_member_connections(
    db_session: AsyncSession, membership_id: UUID, current_time: datetime
) -> None:
    """End every connection of a member who is deactivated, changes role or is anonymized."""
    await lock_participants(db_session, [membership_id])
    connections = await db_session.scalars(
        select(Connection).where(
            (Connection.mentor_id == membership_id) | (Connection.candidate_id == membership_id)
        )
    )
    await end_locked_connections(db_session, connections.all(), current_time)


async def end_locked_connections(
    db_session: AsyncSession, connections: Collection[Connection], current_time: datetime
) -> None:
    """A blocked connection stays blocked."""
    await cancel_open_sessions(db_session, [row.id for row in connections], current_time)
    active_connections = [row for row in connections if row.status is ConnectionStatus.ACTIVE]
    for connection in active_connections:
        connection.set_status(ConnectionStatus.INACTIVE, current_time)
    mentor_ids = [connection.mentor_id for connection in active_connections]
    candidate_ids = [connection.candidate_id for connection in active_connections]
    await notify_members(db_session, mentor_ids, MENTOR_NOTIFICATION, current_time)
    await notify_members(db_session, candidate_ids, CANDIDATE_NOTIFICATION, current_time)
