"""Notifications about a session. They name no person, so a deletion leaves no name in them."""

from dataclasses import dataclass
from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from pathloom.core.clock import format_local_time
from pathloom.domain.access.roles import Role
from pathloom.domain.mentor_sessions.calendar_files import build_calendar_file
from pathloom.domain.mentor_sessions.models import MentorSession
from pathloom.domain.notifications.models import NotificationChannel, NotificationKind
from pathloom.domain.notifications.service import NotificationContent, notify_members


@dataclass(frozen=True)
class SessionTemplate:
    recipients: tuple[Role, ...]
    title: str
    body: str
    """May contain `{partner}` and `{time}`."""
    has_calendar_file: bool = False
    channel: NotificationChannel = NotificationChannel.EMAIL


REQUESTED = SessionTemplate(
    (Role.MENTOR,), "New session request", "A candidate asked to meet on {time}."
)
WITHDRAWN = SessionTemplate(
    (Role.MENTOR,),
    "Request withdrawn",
    "The request to meet on {time} no longer needs an answer.",
    channel=NotificationChannel.PUSH,
)
REQUEST_CANCELLED = SessionTemplate(
    (Role.MENTOR, Role.CANDIDATE),
    "Request cancelled",
    "The request to meet on {time} was cancelled.",
    channel=NotificationChannel.PUSH,
)
ACCEPTED = SessionTemplate(
    (Role.MENTOR, Role.CANDIDATE),
    "Session confirmed",
    "Your session with {partner} is confirmed for {time}.",
    has_calendar_file=True,
)
CANCELLED = SessionTemplate(
    (Role.MENTOR, Role.CANDIDATE),
    "Session cancelled",
    "Your session with {partner} on {time} was cancelled.",
    has_calendar_file=True,
)
DECLINED = SessionTemplate(
    (Role.CANDIDATE,),
    "Request declined",
    "Your mentor cannot meet on {time}. You can ask for another time.",
)
COMPLETED = SessionTemplate(
    (Role.CANDIDATE,),
    "Session done",
    "Your mentor marked the session of {time} as done.",
    channel=NotificationChannel.PUSH,
)


async def notify_participants(
    db_session: AsyncSession,
    session: MentorSession,
    template: SessionTemplate,
    current_time: datetime,
) -> None:
    participants = {
        Role.MENTOR: (session.mentor_id, session.mentor_time_zone, "a candidate"),
        Role.CANDIDATE: (session.candidate_id, session.candidate_time_zone, "your mentor"),
    }
    for role in template.recipients:
        membership_id, time_zone, partner = participants[role]
        calendar_file = None
        if template.has_calendar_file:
            calendar_file = build_calendar_file(session, f"Session with {partner}", current_time)
        local_time = format_local_time(session.starts_at, time_zone)
        content = NotificationContent(
            NotificationKind.MENTORING,
            template.title,
            template.body.format(partner=partner, time=local_time),
            link_path=f"mentor-sessions/{session.id}",
            channel=template.channel,
            calendar_file=calendar_file,
        )
        await notify_members(db_session, [membership_id], content, current_time)
