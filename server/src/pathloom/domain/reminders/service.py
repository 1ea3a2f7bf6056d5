from collections import defaultdict
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, Date, cast, exists, func
from sqlalchemy.ext.asyncio import AsyncSession

from pathloom.core.bulk_insert import build_bulk_insert
from pathloom.core.clock import get_local_date
from pathloom.core.events import MemberEvent, queue_event
from pathloom.core.queries import match_any
from pathloom.domain.access.principal import Principal, require_active_institution
from pathloom.domain.assignments.models import Assignment
from pathloom.domain.attempts.assignment_scope import get_visible_assignment
from pathloom.domain.attempts.models import Attempt
from pathloom.domain.enrollment.schemas import AssignmentTargets
from pathloom.domain.enrollment.scope import build_visible_attempt_filter
from pathloom.domain.enrollment.targets import resolve_targets
from pathloom.domain.institutions.models import Institution
from pathloom.domain.notifications.models import Notification
from pathloom.domain.notifications.service import build_notification_values
from pathloom.domain.reminders.models import RemindedAttempt
from pathloom.domain.reminders.open_attempts import find_open_attempts_across_tenants
from pathloom.domain.reminders.rules import (
    DAYS_BEFORE_CLOSING,
    OpenAttempt,
    build_reminder_content,
    get_delivery_time,
    get_reminder_dates,
)
from pathloom.domain.reminders.schemas import ReminderOutcome, ReminderRequest

# Wide enough for any time of day and a change of daylight saving time.
DUE_SEARCH_WINDOW = timedelta(days=max(DAYS_BEFORE_CLOSING) + 2)


async def record_due_reminders_across_tenants(
    db_session: AsyncSession, current_time: datetime
) -> None:
    local_date = cast(func.timezone(Institution.time_zone, current_time), Date)
    # The job runs many times a day, and only its first run has much to record.
    has_reminder = exists().where(
        Notification.membership_id == Attempt.candidate_id,
        Notification.reminder_date == local_date,
    )
    due_attempts = await _find_due_attempts(db_session, current_time, ~has_reminder)
    await _record_reminders(db_session, due_attempts, current_time, is_immediate=False)


async def send_reminders(
    db_session: AsyncSession, principal: Principal, request: ReminderRequest, current_time: datetime
) -> ReminderOutcome:
    require_active_institution(principal)
    filters = await _build_request_filters(db_session, principal, request)
    attempts = await _find_remindable_attempts(db_session, current_time, *filters)
    # It becomes the candidate's one reminder of the day, so it also lists whatever else is due.
    is_reminded = match_any(Attempt.candidate_id, {attempt.candidate_id for attempt in attempts})
    due_attempts = await _find_due_attempts(db_session, current_time, is_reminded)
    unique_attempts = list(dict.fromkeys(attempts + due_attempts))
    return await _record_reminders(db_session, unique_attempts, current_time, is_immediate=True)


async def _find_remindable_attempts(
    db_session: AsyncSession, current_time: datetime, *filters: ColumnElement[bool]
) -> list[OpenAttempt]:
    has_opened = Assignment.opens_at <= current_time
    return await find_open_attempts_across_tenants(db_session, current_time, has_opened, *filters)


async def _find_due_attempts(
    db_session: AsyncSession, current_time: datetime, *filters: ColumnElement[bool]
) -> list[OpenAttempt]:
    attempts = await _find_remindable_attempts(
        db_session, current_time, Assignment.closes_at < current_time + DUE_SEARCH_WINDOW, *filters
    )
    return [
        attempt
        for attempt in attempts
        if get_local_date(current_time, attempt.time_zone) in get_reminder_dates(attempt)
    ]


async def _build_request_filters(
    db_session: AsyncSession, principal: Principal, request: ReminderRequest
) -> list[ColumnElement[bool]]:
    filters = [build_visible_attempt_filter(principal)]
    if request.assignment_id:
        assignment = await get_visible_assignment(db_session, principal, request.assignment_id)
        filters.append(Attempt.assignment_id == assignment.id)
    if request.candidate_ids:
        targets = AssignmentTargets(candidate_ids=request.candidate_ids)
        candidate_ids = await resolve_targets(db_session, principal, targets)
        filters.append(match_any(Attempt.candidate_id, candidate_ids))
    return filters


async def _record_reminders(
    db_session: AsyncSession,
    attempts: list[OpenAttempt],
    current_time: datetime,
    *,
    is_immediate: bool,
) -> ReminderOutcome:
    """Record one reminder per candidate. The unique key skips those who have one for today."""
    if not attempts:
        return ReminderOutcome(sent_count=0, already_reminded_count=0)
    attempts_by_candidate: dict[UUID, list[OpenAttempt]] = defaultdict(list)
    for attempt in attempts:
        attempts_by_candidate[attempt.candidate_id].append(attempt)
    reminder_rows = [
        _build_reminder_row(attempts_by_candidate[candidate_id], current_time, is_immediate)
        # Sorted, so that concurrent runs take the unique keys in one order and cannot deadlock.
        for candidate_id in sorted(attempts_by_candidate)
    ]
    result = await db_session.execute(
        build_bulk_insert(Notification, reminder_rows)
        .on_conflict_do_nothing()
        .returning(Notification.id, Notification.membership_id)
    )
    notification_ids = {row.membership_id: row.id for row in result}
    if notification_ids:
        attempt_rows = [
            {
                "notification_id": notification_id,
                "attempt_id": attempt.id,
                "institution_id": attempt.institution_id,
            }
            for candidate_id, notification_id in notification_ids.items()
            for attempt in attempts_by_candidate[candidate_id]
        ]
        await db_session.execute(build_bulk_insert(RemindedAttempt, attempt_rows))
        queue_event(db_session, MemberEvent("notification.created", tuple(notification_ids)))
    return ReminderOutcome(
        sent_count=len(notification_ids),
        already_reminded_count=len(attempts_by_candidate) - len(notification_ids),
    )


def _build_reminder_row(
    attempts: list[OpenAttempt], current_time: datetime, is_immediate: bool
) -> dict[str, object]:
    time_zone = attempts[0].time_zone
    local_date = get_local_date(current_time, time_zone)
    return build_notification_values(build_reminder_content(attempts), current_time) | {
        "institution_id": attempts[0].institution_id,
        "membership_id": attempts[0].candidate_id,
        "reminder_date": local_date,
        "deliver_after": current_time if is_immediate else get_delivery_time(local_date, time_zone),
    }
