"""An admin connects candidates to a mentor."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from pathloom.core.errors import NotFoundError
from pathloom.core.queries import match_any
from pathloom.domain.access.principal import Principal
from pathloom.domain.access.roles import Role
from pathloom.domain.connections.models import Connection, ConnectionStatus
from pathloom.domain.connections.service import lock_participants, require_unblocked_connection
from pathloom.domain.memberships.models import CURRENT_STATUSES, Membership
from pathloom.domain.mentors.models import MentorProfile
from pathloom.domain.mentors.service import require_active_mentor, require_free_capacity
from pathloom.domain.mentorships.schemas import MentorAssignment, MentorAssignmentResult
from pathloom.domain.notifications.models import NotificationChannel, NotificationKind
from pathloom.domain.notifications.service import NotificationContent, notify_members

MENTOR_NOTIFICATION = NotificationContent(
    NotificationKind.MENTORING,
    "You have new candidates",
    "An administrator assigned candidates to you. You can read their results and message them.",
    link_path="candidates",
)
CANDIDATE_NOTIFICATION = NotificationContent(
    NotificationKind.MENTORING,
    "You have a new mentor",
    "Your mentor can see your results, saved careers and plan. Say hello, or request a session.",
    link_path="mentors",
    channel=NotificationChannel.PUSH,
)


async def assign_mentor(
    db_session: AsyncSession,
    principal: Principal,
    assignment: MentorAssignment,
    current_time: datetime,
) -> MentorAssignmentResult:
    """Connect all of the candidates or none."""
    mentor_id = assignment.mentor_id
    await lock_participants(db_session, [mentor_id, *assignment.candidate_ids])
    await require_active_mentor(db_session, principal, mentor_id)
    await _require_current_candidates(db_session, principal, assignment.candidate_ids)
    connections = await _prepare_connections(db_session, principal, assignment)
    if profile := await db_session.get(MentorProfile, mentor_id):
        await require_free_capacity(db_session, profile, len(connections))
    for connection in connections:
        require_unblocked_connection(connection)
        connection.set_status(ConnectionStatus.ACTIVE, current_time)
    db_session.add_all(connections)
    if connections:
        candidate_ids = [connection.candidate_id for connection in connections]
        await notify_members(db_session, [mentor_id], MENTOR_NOTIFICATION, current_time)
        await notify_members(db_session, candidate_ids, CANDIDATE_NOTIFICATION, current_time)
    return MentorAssignmentResult(connected_count=len(connections))


async def _require_current_candidates(
    db_session: AsyncSession, principal: Principal, candidate_ids: set[UUID]
) -> None:
    found_ids = await db_session.scalars(
        select(Membership.id).where(
            match_any(Membership.id, candidate_ids),
            Membership.institution_id == principal.institution_id,
            Membership.role == Role.CANDIDATE,
            Membership.status.in_(CURRENT_STATUSES),
        )
    )
    if missing_ids := candidate_ids.difference(found_ids):
        raise NotFoundError(f"candidate {min(missing_ids)} does not exist")


async def _prepare_connections(
    db_session: AsyncSession, principal: Principal, assignment: MentorAssignment
) -> list[Connection]:
    """Return a stored or a new row for each candidate who is not connected yet."""
    stored_connections = await db_session.scalars(
        select(Connection).where(
            Connection.mentor_id == assignment.mentor_id,
            match_any(Connection.candidate_id, assignment.candidate_ids),
        )
    )
    connections = {connection.candidate_id: connection for connection in stored_connections}
    for candidate_id in assignment.candidate_ids.difference(connections):
        connections[candidate_id] = Connection(
            institution_id=principal.institution_id,
            mentor_id=assignment.mentor_id,
            candidate_id=candidate_id,
        )
    return [row for row in connections.values() if row.status is not ConnectionStatus.ACTIVE]
