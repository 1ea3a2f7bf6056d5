from datetime import datetime

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from pathloom.domain.attempts.models import Attempt
from pathloom.domain.notifications.models import DeliveryStatus, Notification
from pathloom.domain.reminders.models import RemindedAttempt
from pathloom.domain.reminders.open_attempts import find_open_attempts_across_tenants
from pathloom.domain.reminders.rules import build_reminder_content


async def refresh_reminder(
    db_session: AsyncSession, reminder: Notification, current_time: datetime
) -> None:
    """Rewrite `reminder` to list only what is still open, or drop it if nothing is."""
    attempt_ids = select(RemindedAttempt.attempt_id).where(
        RemindedAttempt.notification_id == reminder.id
    )
    attempts = await find_open_attempts_across_tenants(
        db_session, current_time, Attempt.id.in_(attempt_ids)
    )
    if not attempts:
        reminder.status = DeliveryStatus.DROPPED
        # A reminder that was never sent does not count as the one of its day.
        reminder.reminder_date = None
        return
    content = build_reminder_content(attempts)
    reminder.title = content.title
    reminder.body = content.body
    reminder.link_path = content.link_path
