from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from pathloom.core.errors import NotFoundError
from pathloom.core.queries import match_any
from pathloom.domain.access.principal import Principal
from pathloom.domain.connections.errors import ConnectionBlockedError
from pathloom.domain.connections.models import Connection, ConnectionStatus
from pathloom.domain.connections.scope import select_visible_connections
from pathloom.domain.memberships.models import Membership


async def lock_participants(db_session: AsyncSession, membership_ids: Collection[UUID]) -> None:
    """Serialize the mentoring writes of `membership_ids`. The fixed order prevents deadlocks."""
    await db_session.execute(
        select(Membership.id)
        .where(match_any(Membership.id, membership_ids))
        .order_by(Membership.id)
        .with_for_update(key_share=True)
    )


async def get_connection(
    db_session: AsyncSession, principal: Principal, connection_id: UUID
) -> Connection:
    connection: Connection | None = await db_session.scalar(
        select_visible_connections(principal).where(Connection.id == connection_id)
    )
    if connection is None:
        raise NotFoundError(f"connection {connection_id} does not exist")
    return connection


async def lock_connection(
    db_session: AsyncSession, principal: Principal, connection_id: UUID
) -> Connection:
    connection = await get_connection(db_session, principal, connection_id)
    await lock_participants(db_session, connection.participant_ids)
    await db_session.refresh(connection)
    return connection


async def get_or_create_connection(
    db_session: AsyncSession, candidate: Principal, mentor_id: UUID, current_time: datetime
) -> Connection:
    """Return the pair's row, which starts inactive. The caller holds the participants' locks."""
    pair = {"mentor_id": mentor_id, "candidate_id": candidate.membership_id}
    connection = await db_session.scalar(select(Connection).filter_by(**pair))
    if connection is None:
        connection = Connection(institution_id=candidate.institution_id, **pair)
        connection.set_status(ConnectionStatus.INACTIVE, current_time)
        db_session.add(connection)
        await db_session.flush()
    return connection


def require_unblocked_connection(connection: Connection) -> None:
    if connection.status is ConnectionStatus.BLOCKED:
        raise ConnectionBlockedError(f"connection {connection.id} is blocked by a report")
