from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import Select, exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from pathloom.core.events import ProgressEvent, queue_event
from pathloom.domain.access.roles import Role
from pathloom.domain.attempts.models import Attempt, AttemptState
from pathloom.domain.catalog.models import Assessment
from pathloom.domain.groups.models import GroupManager
from pathloom.domain.groups.scope import select_containing_group_ids
from pathloom.domain.memberships.models import Membership, MembershipStatus
from pathloom.domain.notifications.models import NotificationChannel, NotificationKind
from pathloom.domain.notifications.service import NotificationContent, notify_members


def queue_state_event(db_session: AsyncSession, attempt: Attempt) -> None:
    event = ProgressEvent(
        "attempt.state", attempt.institution_id, attempt.assignment_id, attempt.candidate_id
    )
    queue_event(db_session, event)


async def notify_of_results(
    db_session: AsyncSession,
    assessment: Assessment,
    attempts: Sequence[Attempt],
    current_time: datetime,
) -> None:
    content = NotificationContent(
        kind=NotificationKind.RESULT,
        title=f"Your {assessment.title} result is ready",
        body="Open the app to read your report and see what you can do next.",
        link_path=f"results/{attempts[0].id}" if len(attempts) == 1 else "results",
    )
    candidate_ids = [attempt.candidate_id for attempt in attempts]
    await notify_members(db_session, candidate_ids, content, current_time)


async def notify_of_restart(
    db_session: AsyncSession, assessment: Assessment, attempt: Attempt, current_time: datetime
) -> None:
    content = NotificationContent(
        kind=NotificationKind.INVITE,
        title=f"You can start {assessment.title} again",
        body="Staff restarted it for you, at no cost. Start when you are ready.",
        link_path=f"attempts/{attempt.id}",
    )
    await notify_members(db_session, [attempt.candidate_id], content, current_time)


async def notify_of_extra_time(
    db_session: AsyncSession, assessment: Assessment, attempt: Attempt, current_time: datetime
) -> None:
    """The notification's live event also makes an open player reload its deadline."""
    duration_min = assessment.duration_min + attempt.extra_time_min
    content = NotificationContent(
        kind=NotificationKind.INVITE,
        title=f"Your time limit for {assessment.title} has changed",
        body=f"You now have {duration_min} min in total.",
        link_path=f"attempts/{attempt.id}",
        channel=NotificationChannel.PUSH,
    )
    await notify_members(db_session, [attempt.candidate_id], content, current_time)


async def notify_of_late_submission(
    db_session: AsyncSession, assessment: Assessment, attempt: Attempt, current_time: datetime
) -> None:
    """Notify the candidate's staff. Only the first waiting submission of an assignment mails."""
    is_another_waiting = await db_session.scalar(
        select(
            exists().where(
                Attempt.assignment_id == attempt.assignment_id,
                Attempt.state == AttemptState.SUBMITTED,
                Attempt.id != attempt.id,
            )
        )
    )
    content = NotificationContent(
        kind=NotificationKind.LATE_SUBMISSION,
        title=f"A submission of {assessment.title} synced late",
        body="It arrived after the closing time. Every answer is stored. Accept it to score it.",
        link_path="late-submissions",
        channel=NotificationChannel.PUSH if is_another_waiting else NotificationChannel.EMAIL,
    )
    staff_ids = await db_session.scalars(_select_staff_ids(attempt))
    await notify_members(db_session, staff_ids.all(), content, current_time)


def _select_staff_ids(attempt: Attempt) -> Select[UUID]:
    """Select the admins, and the managers of the candidate's groups or of their ancestors."""
    group_ids = select_containing_group_ids(attempt.candidate_id)
    manager_ids = select(GroupManager.manager_id).where(GroupManager.group_id.in_(group_ids))
    return select(Membership.id).where(
        Membership.institution_id == attempt.institution_id,
        Membership.status == MembershipStatus.ACTIVE,
        (Membership.role == Role.ADMIN)
        | ((Membership.role == Role.GROUP_MANAGER) & Membership.id.in_(manager_ids)),
    )
