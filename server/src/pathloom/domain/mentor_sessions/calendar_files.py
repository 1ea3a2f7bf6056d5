from datetime import UTC, datetime

from icalendar import STATUS, Calendar, Event

from pathloom.domain.mentor_sessions.models import MentorSession, MentorSessionState


def build_calendar_file(session: MentorSession, summary: str, current_time: datetime) -> str:
    """Build the iCalendar event. A cancellation has the same UID, so it replaces the acceptance."""
    is_cancelled = session.state is MentorSessionState.CANCELLED
    event = Event.new(
        uid=session.id,
        sequence=1 if is_cancelled else 0,
        status=STATUS.CANCELLED if is_cancelled else STATUS.CONFIRMED,
        stamp=current_time,
        start=session.starts_at.astimezone(UTC),
        end=session.ends_at.astimezone(UTC),
        summary=summary,
        location=session.location,
    )
    calendar = Calendar.new(method="CANCEL" if is_cancelled else "PUBLISH", subcomponents=[event])
    content: bytes = calendar.to_ical()
    return content.decode()
