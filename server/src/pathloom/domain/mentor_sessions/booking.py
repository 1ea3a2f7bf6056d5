"""A candidate's requests for a time."""

from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy import exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from pathloom.domain.access.principal import Principal
from pathloom.domain.connections.models import ConnectionStatus
from pathloom.domain.connections.service import (
    get_or_create_connection,
    lock_participants,
    require_unblocked_connection,
)
from pathloom.domain.mentor_sessions.actions import MentorSessionAction, require_action
from pathloom.domain.mentor_sessions.errors import (
    RequestLimitError,
    SessionOverlapError,
    SlotUnavailableError,
)
from pathloom.domain.mentor_sessions.models import OPEN_STATES, MentorSession, MentorSessionState
from pathloom.domain.mentor_sessions.notifications import REQUESTED, notify_participants
from pathloom.domain.mentor_sessions.queries import get_session_detail, lock_session
from pathloom.domain.mentor_sessions.schemas import MentorSessionDetail, MentorSessionProposal
from pathloom.domain.mentor_sessions.service import record_cancellation
from pathloom.domain.mentor_sessions.slots import get_bookable_profile, load_busy_intervals
from pathloom.domain.mentors.availability import Interval, is_bookable
from pathloom.domain.mentors.models import MentorProfile
from pathloom.domain.mentors.service import require_free_capacity

MAX_REQUESTS_PER_DAY = 20


async def request_session(
    db_session: AsyncSession,
    principal: Principal,
    mentor_id: UUID,
    proposal: MentorSessionProposal,
    current_time: datetime,
) -> MentorSessionDetail:
    """Create a request. Repeating it unchanged returns the stored session."""
    await lock_participants(db_session, [mentor_id, principal.membership_id])
    profile = await get_bookable_profile(db_session, principal, mentor_id)
    starts_at = proposal.starts_at.astimezone(UTC)
    interval = Interval(starts_at, starts_at + timedelta(minutes=profile.session_length_min))

    session = await _find_overlapping_session(db_session, principal.membership_id, interval)
    if session is None:
        await _require_free_slot(db_session, profile, interval, current_time)
        await _require_below_request_limit(db_session, principal.membership_id, current_time)
        session = await _create_request(
            db_session, principal, profile, interval, proposal, current_time
        )
    elif (session.mentor_id, session.starts_at, session.note) != (
        mentor_id,
        starts_at,
        proposal.note,
    ):
        raise SessionOverlapError(f"startsAt {starts_at} overlaps session {session.id}")
    return await get_session_detail(db_session, principal, session.id, current_time)


async def reschedule_session(
    db_session: AsyncSession,
    principal: Principal,
    session_id: UUID,
    proposal: MentorSessionProposal,
    current_time: datetime,
) -> MentorSessionDetail:
    """Replace a session with a new request. If that is refused, the session stays as it was."""
    session, _ = await lock_session(db_session, principal, session_id, current_time)
    if not await _is_already_rescheduled(db_session, session, proposal):
        require_action(session, principal.role, MentorSessionAction.RESCHEDULE, current_time)
        await record_cancellation(db_session, session, current_time)
    return await request_session(db_session, principal, session.mentor_id, proposal, current_time)


async def _is_already_rescheduled(
    db_session: AsyncSession, session: MentorSession, proposal: MentorSessionProposal
) -> bool:
    """Recognize the retry of a request whose response was lost."""
    has_replacement = exists().where(
        MentorSession.connection_id == session.connection_id,
        MentorSession.state.in_(OPEN_STATES),
        MentorSession.starts_at == proposal.starts_at,
    )
    is_cancelled = session.state is MentorSessionState.CANCELLED
    return is_cancelled and bool(await db_session.scalar(select(has_replacement)))


async def _create_request(
    db_session: AsyncSession,
    principal: Principal,
    profile: MentorProfile,
    interval: Interval,
    proposal: MentorSessionProposal,
    current_time: datetime,
) -> MentorSession:
    connection = await get_or_create_connection(
        db_session, principal, profile.mentor_id, current_time
    )
    require_unblocked_connection(connection)
    if connection.status is not ConnectionStatus.ACTIVE:
        await require_free_capacity(db_session, profile)
    session = MentorSession(
        institution_id=principal.institution_id,
        connection_id=connection.id,
        mentor_id=connection.mentor_id,
        candidate_id=connection.candidate_id,
        state=MentorSessionState.REQUESTED,
        starts_at=interval.starts_at,
        ends_at=interval.ends_at,
        note=proposal.note,
        mentor_time_zone=profile.time_zone,
        candidate_time_zone=proposal.time_zone or principal.time_zone,
        created_at=current_time,
    )
    db_session.add(session)
    await db_session.flush()
    await notify_participants(db_session, session, REQUESTED, current_time)
    return session


async def _find_overlapping_session(
    db_session: AsyncSession, candidate_id: UUID, interval: Interval
) -> MentorSession | None:
    sessions = await db_session.scalars(
        select(MentorSession).where(
            MentorSession.candidate_id == candidate_id,
            MentorSession.state.in_(OPEN_STATES),
            MentorSession.starts_at < interval.ends_at,
            MentorSession.ends_at > interval.starts_at,
        )
    )
    return sessions.first()


async def _require_free_slot(
    db_session: AsyncSession, profile: MentorProfile, interval: Interval, current_time: datetime
) -> None:
    busy_intervals = await load_busy_intervals(db_session, [profile.mentor_id], current_time)
    is_taken = any(map(interval.overlaps, busy_intervals[profile.mentor_id]))
    if is_taken or not is_bookable(profile, interval, current_time):
        raise SlotUnavailableError(
            f"mentor {profile.mentor_id} is not free at {interval.starts_at}"
        )


async def _require_below_request_limit(
    db_session: AsyncSession, candidate_id: UUID, current_time: datetime
) -> None:
    request_counts = await db_session.scalars(
        select(func.count()).where(
            MentorSession.candidate_id == candidate_id,
            MentorSession.created_at > current_time - timedelta(days=1),
        )
    )
    if request_counts.one() >= MAX_REQUESTS_PER_DAY:
        raise RequestLimitError(f"a candidate may send {MAX_REQUESTS_PER_DAY} requests in 24 hours")
