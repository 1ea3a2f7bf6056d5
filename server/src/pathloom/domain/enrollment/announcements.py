"""The notifications and live events that enrollment changes cause."""

from collections.abc import Iterable
from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from pathloom.core.clock import format_local_time
from pathloom.core.events import ProgressEvent, queue_event
from pathloom.domain.assignments.models import Assignment, Payer
from pathloom.domain.catalog.models import Assessment
from pathloom.domain.notifications.models import NotificationKind
from pathloom.domain.notifications.service import NotificationContent, notify_members

INVITATION_TITLE = "You are invited to take {title}"
AVAILABILITY_TITLE = "You can now join {title}"
CLOSING_TIME_TITLE = "{title} has a new closing date"


async def notify_candidates(
    db_session: AsyncSession,
    assignment: Assignment,
    candidate_ids: Iterable[UUID],
    title_template: str,
    *,
    time_zone: str,
    current_time: datetime,
) -> None:
    assessment = await db_session.get_one(Assessment, assignment.assessment_id)
    sentences = [f"{assessment.title} takes about {assessment.duration_min} min."]
    if assignment.opens_at > current_time:
        sentences.append(f"It opens on {format_local_time(assignment.opens_at, time_zone)}.")
    sentences.append(f"Finish it by {format_local_time(assignment.closes_at, time_zone)}.")
    if assignment.payer is Payer.CANDIDATE:
        sentences.append("This is a paid assessment. The app shows anything you still owe.")
    content = NotificationContent(
        kind=NotificationKind.INVITE,
        title=title_template.format(title=assessment.title),
        body=" ".join(sentences),
        link_path="assessments",
    )
    await notify_members(db_session, list(candidate_ids), content, current_time)


def queue_state_events(
    db_session: AsyncSession, assignment: Assignment, candidate_ids: Iterable[UUID]
) -> None:
    institution_id, assignment_id = assignment.institution_id, assignment.id
    for candidate_id in candidate_ids:
        event = ProgressEvent("attempt.state", institution_id, assignment_id, candidate_id)
        queue_event(db_session, event)
