"""Erases what one membership left in its institution."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from pathloom.domain.assignments.models import AssignmentDraft
from pathloom.domain.attempts.models import Answer, Attempt
from pathloom.domain.careers.models import CareerChoice
from pathloom.domain.codes.models import MailedCode
from pathloom.domain.connections.models import Connection
from pathloom.domain.enrollment.cancellation import IS_CANCELLABLE, cancel_unsubmitted_attempt
from pathloom.domain.groups.models import GroupCandidate, GroupManager
from pathloom.domain.mentor_sessions.models import MentorSession
from pathloom.domain.mentors.models import MentorProfile
from pathloom.domain.mentorships.termination import end_member_connections
from pathloom.domain.messages.models import Message
from pathloom.domain.notifications.models import Notification
from pathloom.domain.payments.models import Payment
from pathloom.domain.plans.models import PlanStep
from pathloom.domain.thread_reports.models import ThreadReport

# A row is deleted when one of these columns names the membership.
OWNER_COLUMNS = (
    AssignmentDraft.author_id,
    CareerChoice.candidate_id,
    GroupCandidate.candidate_id,
    GroupManager.manager_id,
    MailedCode.membership_id,
    MentorProfile.mentor_id,
    Notification.membership_id,
    PlanStep.author_id,
    PlanStep.candidate_id,
)


async def erase_member_data(
    db_session: AsyncSession, membership_id: UUID, current_time: datetime
) -> None:
    await _erase_mentoring(db_session, membership_id, current_time)
    await _erase_attempts(db_session, membership_id)
    await db_session.execute(
        update(Payment).where(Payment.payer_id == membership_id).values(payer_id=None)
    )
    for column in OWNER_COLUMNS:
        await db_session.execute(delete(column.class_).where(column == membership_id))


async def _erase_attempts(db_session: AsyncSession, candidate_id: UUID) -> None:
    """The scores stay in the benchmark's counts, which name no person and no group."""
    attempt_ids = select(Attempt.id).where(Attempt.candidate_id == candidate_id)
    for unused_attempt_id in await db_session.scalars(attempt_ids.where(IS_CANCELLABLE)):
        # Cancelling returns the seat.
        await cancel_unsubmitted_attempt(db_session, unused_attempt_id)
    await db_session.execute(delete(Answer).where(Answer.attempt_id.in_(attempt_ids)))
    await db_session.execute(delete(Attempt).where(Attempt.candidate_id == candidate_id))


async def _erase_mentoring(
    db_session: AsyncSession, membership_id: UUID, current_time: datetime
) -> None:
    await end_member_connections(db_session, membership_id, current_time)
    is_own = (Connection.mentor_id == membership_id) | (Connection.candidate_id == membership_id)
    connection_ids = select(Connection.id).where(is_own)
    # The calendar files of a mentor's candidates hold the mentor's address or link.
    await db_session.execute(
        update(Notification)
        .where(
            MentorSession.mentor_id == membership_id,
            Notification.membership_id == MentorSession.candidate_id,
            Notification.link_path == func.concat("mentor-sessions/", MentorSession.id),
        )
        .values(calendar_file=None)
    )
    for column in (Message.connection_id, ThreadReport.connection_id, MentorSession.connection_id):
        await db_session.execute(delete(column.class_).where(column.in_(connection_ids)))
    await db_session.execute(delete(Connection).where(is_own))
