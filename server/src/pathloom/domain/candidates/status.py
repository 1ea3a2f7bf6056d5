"""SQL expressions, correlated to Membership, for what a list shows beside a candidate."""

from collections.abc import Sequence
from datetime import datetime

from sqlalchemy import ColumnElement, Select, case, false, func, select

from pathloom.domain.assignments.models import Assignment
from pathloom.domain.attempts.models import COMPLETED_STATES, OPEN_STATES, Attempt, AttemptState
from pathloom.domain.candidates.schemas import CandidateStatus
from pathloom.domain.memberships.models import Membership, MembershipStatus
from pathloom.domain.notifications.models import (
    DeliveryStatus,
    Notification,
    NotificationChannel,
    NotificationKind,
)

# The statuses that do not depend on attempts.
MEMBERSHIP_STATUSES = {
    CandidateStatus.INVITED: MembershipStatus.INVITED,
    CandidateStatus.DEACTIVATED: MembershipStatus.DEACTIVATED,
}

# Mail about payments, mentoring and support is private to the candidate.
IS_STAFF_VISIBLE_MAIL = (Notification.channel == NotificationChannel.EMAIL) & Notification.kind.in_(
    [NotificationKind.INVITE, NotificationKind.REMINDER, NotificationKind.RESULT]
)

HAS_FAILED_DELIVERY = func.coalesce(
    select(Notification.status == DeliveryStatus.FAILED)
    .where(Notification.membership_id == Membership.id, IS_STAFF_VISIBLE_MAIL)
    .order_by(Notification.created_at.desc())
    .limit(1)
    .scalar_subquery(),
    false(),
)


def build_status_expression(current_time: datetime) -> ColumnElement[str]:
    attempt_status = _select_attempt_status(current_time).where(
        Attempt.candidate_id == Membership.id
    )
    return _combine_statuses(attempt_status.scalar_subquery())


def build_status_filter(status: CandidateStatus, current_time: datetime) -> ColumnElement[bool]:
    if status in MEMBERSHIP_STATUSES:
        return Membership.status == MEMBERSHIP_STATUSES[status]
    return build_status_expression(current_time) == status.value


def select_status_counts(
    conditions: Sequence[ColumnElement[bool]], current_time: datetime
) -> Select[str, int]:
    """Count the memberships in `conditions` per status, with one pass over their attempts."""
    attempt_statuses = (
        _select_attempt_status(current_time)
        .add_columns(Attempt.candidate_id)
        .join(Membership, Membership.id == Attempt.candidate_id)
        .where(*conditions)
        .group_by(Attempt.candidate_id)
        .subquery()
    )
    status = _combine_statuses(attempt_statuses.c.attempt_status).label("candidate_status")
    return (
        select(status, func.count())
        .outerjoin_from(
            Membership, attempt_statuses, attempt_statuses.c.candidate_id == Membership.id
        )
        .where(*conditions)
        .group_by(status.name)
    )


def _select_attempt_status(current_time: datetime) -> Select[str]:
    """Aggregate attempts to the status of a started one, an open one, or the latest to close."""
    is_open = Attempt.state.in_(OPEN_STATES) & (Assignment.closes_at > current_time)
    is_started = is_open & (Attempt.state == AttemptState.STARTED)
    latest_closing = func.max(Assignment.closes_at)
    latest_completed_closing = latest_closing.filter(Attempt.state.in_(COMPLETED_STATES))
    status = case(
        (func.bool_or(is_started), CandidateStatus.STARTED.value),
        (func.bool_or(is_open), CandidateStatus.NOT_STARTED.value),
        (latest_completed_closing == latest_closing, CandidateStatus.COMPLETED.value),
        (latest_closing.is_not(None), CandidateStatus.EXPIRED.value),
    )
    return (
        select(status.label("attempt_status"))
        .join_from(Attempt, Assignment, Assignment.id == Attempt.assignment_id)
        .where(Attempt.state != AttemptState.CANCELLED, Assignment.opens_at <= current_time)
    )


def _combine_statuses(attempt_status: ColumnElement[str]) -> ColumnElement[str]:
    return case(
        *(
            (Membership.status == membership_status, status.value)
            for status, membership_status in MEMBERSHIP_STATUSES.items()
        ),
        else_=func.coalesce(attempt_status, CandidateStatus.JOINED.value),
    )
