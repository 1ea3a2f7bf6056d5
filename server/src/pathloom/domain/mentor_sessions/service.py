"""State changes of a session. Repeating one returns the session and notifies nobody again."""

from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from pathloom.core.queries import match_any
from pathloom.domain.access.principal import Principal
from pathloom.domain.connections.models import ConnectionStatus
from pathloom.domain.mentor_sessions import notifications
from pathloom.domain.mentor_sessions.actions import MentorSessionAction, require_action
from pathloom.domain.mentor_sessions.errors import SessionOverlapError
from pathloom.domain.mentor_sessions.models import OPEN_STATES, MentorSession, MentorSessionState
from pathloom.domain.mentor_sessions.notifications import notify_participants
from pathloom.domain.mentor_sessions.queries import get_session_detail, lock_session
from pathloom.domain.mentor_sessions.schemas import MentorSessionDetail
from pathloom.domain.mentors.models import MentorProfile
from pathloom.domain.mentors.service import require_free_capacity
from pathloom.domain.notifications.models import NotificationKind
from pathloom.domain.notifications.service import NotificationContent, notify_members


async def accept_session(
    db_session: AsyncSession, principal: Principal, session_id: UUID, current_time: datetime
) -> MentorSessionDetail:
    """Confirm a request, which connects the pair."""
    session, connection = await lock_session(db_session, principal, session_id, current_time)
    detail = await get_session_detail(db_session, principal, session_id, current_time)
    if session.state is MentorSessionState.ACCEPTED:
        return detail
    require_action(session, principal.role, MentorSessionAction.ACCEPT, current_time)
    if detail.has_conflict:
        raise SessionOverlapError(f"session {session_id} overlaps an accepted session")
    profile = await db_session.get_one(MentorProfile, session.mentor_id)
    if connection.status is not ConnectionStatus.ACTIVE:
        await require_free_capacity(db_session, profile)
        connection.set_status(ConnectionStatus.ACTIVE, current_time)
    session.state = MentorSessionState.ACCEPTED
    session.location = profile.location
    await notify_participants(db_session, session, notifications.ACCEPTED, current_time)
    return await get_session_detail(db_session, principal, session_id, current_time)


async def decline_session(
    db_session: AsyncSession,
    principal: Principal,
    session_id: UUID,
    note: str,
    current_time: datetime,
) -> MentorSessionDetail:
    session, _ = await lock_session(db_session, principal, session_id, current_time)
    if session.state is not MentorSessionState.DECLINED:
        require_action(session, principal.role, MentorSessionAction.DECLINE, current_time)
        session.state, session.mentor_note = MentorSessionState.DECLINED, note
        await notify_participants(db_session, session, notifications.DECLINED, current_time)
    return await get_session_detail(db_session, principal, session_id, current_time)


async def complete_session(
    db_session: AsyncSession,
    principal: Principal,
    session_id: UUID,
    note: str,
    current_time: datetime,
) -> MentorSessionDetail:
    session, _ = await lock_session(db_session, principal, session_id, current_time)
    if session.state is not MentorSessionState.DONE:
        require_action(session, principal.role, MentorSessionAction.COMPLETE, current_time)
        session.state, session.mentor_note = MentorSessionState.DONE, note
        await notify_participants(db_session, session, notifications.COMPLETED, current_time)
    return await get_session_detail(db_session, principal, session_id, current_time)


async def cancel_session(
    db_session: AsyncSession, principal: Principal, session_id: UUID, current_time: datetime
) -> MentorSessionDetail:
    session, _ = await lock_session(db_session, principal, session_id, current_time)
    if session.state is not MentorSessionState.CANCELLED:
        require_action(session, principal.role, MentorSessionAction.CANCEL, current_time)
        await record_cancellation(db_session, session, current_time)
    return await get_session_detail(db_session, principal, session_id, current_time)


async def cancel_open_sessions(
    db_session: AsyncSession, connection_ids: Collection[UUID], current_time: datetime
) -> None:
    sessions = await db_session.scalars(
        select(MentorSession)
        .where(
            match_any(MentorSession.connection_id, connection_ids),
            MentorSession.state.in_(OPEN_STATES),
        )
        .order_by(MentorSession.id)
        .with_for_update()
    )
    for session in sessions.all():
        await record_cancellation(
            db_session, session, current_time, request_template=notifications.REQUEST_CANCELLED
        )


async def record_cancellation(
    db_session: AsyncSession,
    session: MentorSession,
    current_time: datetime,
    *,
    request_template: notifications.SessionTemplate = notifications.WITHDRAWN,
) -> None:
    """Cancel `session`. Nobody is notified about a time that has already passed."""
    was_accepted = session.state is MentorSessionState.ACCEPTED
    session.state = MentorSessionState.CANCELLED
    template = notifications.CANCELLED if was_accepted else request_template
    if session.ends_at > current_time:
        await notify_participants(db_session, session, template, current_time)


async def decline_expired_requests_across_tenants(
    db_session: AsyncSession, current_time: datetime
) -> None:
    expired_ids = (
        select(MentorSession.id)
        .where(
            MentorSession.state == MentorSessionState.REQUESTED,
            MentorSession.starts_at <= current_time,
        )
        .with_for_update(skip_locked=True)
    )
    candidate_ids = await db_session.scalars(
        update(MentorSession)
        .where(MentorSession.id.in_(expired_ids))
        .values(state=MentorSessionState.DECLINED)
        .returning(MentorSession.candidate_id)
    )
    content = NotificationContent(
        NotificationKind.MENTORING,
        "Request not answered in time",
        "The time you asked for passed before the mentor answered. You can ask for another time.",
        link_path="mentors",
    )
    await notify_members(db_session, candidate_ids.all(), content, current_time)
