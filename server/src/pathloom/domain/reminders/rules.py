from collections.abc import Sequence
from datetime import date, datetime, time, timedelta
from functools import lru_cache
from typing import NamedTuple
from uuid import UUID
from zoneinfo import ZoneInfo

from pathloom.core.clock import format_local_time, get_local_date
from pathloom.domain.notifications.models import NotificationKind
from pathloom.domain.notifications.service import NotificationContent

DAYS_BEFORE_CLOSING = (3, 1)
DELIVERY_TIME = time(8)


class OpenAttempt(NamedTuple):
    id: UUID
    institution_id: UUID
    candidate_id: UUID
    assessment_title: str
    opens_at: datetime
    closes_at: datetime
    time_zone: str


def get_reminder_dates(attempt: OpenAttempt) -> list[date]:
    closing_date = get_local_date(attempt.closes_at, attempt.time_zone)
    return [closing_date - timedelta(days=day_count) for day_count in DAYS_BEFORE_CLOSING]


def get_delivery_time(reminder_date: date, time_zone: str) -> datetime:
    return datetime.combine(reminder_date, DELIVERY_TIME, ZoneInfo(time_zone))


def build_reminder_content(attempts: Sequence[OpenAttempt]) -> NotificationContent:
    first_attempt, *other_attempts = attempts
    subject = f"{len(attempts)} assessments" if other_attempts else first_attempt.assessment_title
    return NotificationContent(
        NotificationKind.REMINDER,
        title=f"Reminder: finish {subject}",
        body="\n".join(
            _describe_deadline(attempt.assessment_title, attempt.closes_at, attempt.time_zone)
            for attempt in attempts
        ),
        link_path="assessments" if other_attempts else f"attempts/{first_attempt.id}",
    )


# Formatting a time is slow, and the reminders of a whole school name the same few deadlines.
@lru_cache
def _describe_deadline(assessment_title: str, closes_at: datetime, time_zone: str) -> str:
    return f"{assessment_title} closes on {format_local_time(closes_at, time_zone)}."
