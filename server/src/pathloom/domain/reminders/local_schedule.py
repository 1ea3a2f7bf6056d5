from collections import defaultdict
from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from pathloom.domain.access.principal import Principal
from pathloom.domain.attempts.models import Attempt
from pathloom.domain.reminders.open_attempts import find_open_attempts_across_tenants
from pathloom.domain.reminders.rules import (
    OpenAttempt,
    build_reminder_content,
    get_delivery_time,
    get_reminder_dates,
)
from pathloom.domain.reminders.schemas import LocalReminder

# Android keeps at most 50 scheduled notifications per app.
MAX_LOCAL_REMINDER_COUNT = 50


async def list_local_reminders(
    db_session: AsyncSession, principal: Principal, current_time: datetime
) -> list[LocalReminder]:
    """Return the reminders that the candidate's phone should raise, at most one a day."""
    is_own = Attempt.candidate_id == principal.membership_id
    attempts_by_time: dict[datetime, list[OpenAttempt]] = defaultdict(list)
    for attempt in await find_open_attempts_across_tenants(db_session, current_time, is_own):
        for reminder_date in get_reminder_dates(attempt):
            display_at = get_delivery_time(reminder_date, attempt.time_zone)
            if attempt.opens_at <= display_at:
                attempts_by_time[display_at].append(attempt)
    future_times = sorted(time for time in attempts_by_time if time > current_time)
    return [
        _build_local_reminder(attempts_by_time[time], time)
        for time in future_times[:MAX_LOCAL_REMINDER_COUNT]
    ]


def _build_local_reminder(attempts: list[OpenAttempt], display_at: datetime) -> LocalReminder:
    content = build_reminder_content(attempts)
    return LocalReminder(
        title=content.title, body=content.body, link_path=content.link_path, display_at=display_at
    )
