"""SQL expressions, correlated to Membership, for what a list shows beside a candidate."""

from datetime import datetime

from sqlalchemy import ColumnElement, case, false, func, select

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
    """An active candidate's status is that of a started attempt, an open one, or the latest."""
    is_open = Attempt.state.in_(OPEN_STATES) & (Assignment.closes_at > current_time)
    is_started = is_open & (Attempt.state == AttemptState.STARTED)
    attempt_status = (
        select(
            case(
                (is_started, CandidateStatus.STARTED.value),
                (is_open, CandidateStatus.NOT_STARTED.value),
                (Attempt.state.in_(COMPLETED_STATES), CandidateStatus.COMPLETED.value),
                else_=CandidateStatus.EXPIRED.value,
            )
        )
        .select_from(Attempt)
        .join(Assignment, Assignment.id == Attempt.assignment_id)
        .where(
            Attempt.candidate_id == Membership.id,
            Attempt.state != AttemptState.CANCELLED,
            Assignment.opens_at <= current_time,
        )
        .order_by(is_started.desc(), is_open.desc(), Assignment.closes_at.desc())
        .limit(1)
        .scalar_subquery()
    )
    return case(
        (Membership.status == MembershipStatus.INVITED, CandidateStatus.INVITED.value),
        (Membership.status == MembershipStatus.DEACTIVATED, CandidateStatus.DEACTIVATED.value),
        else_=func.coalesce(attempt_status, CandidateStatus.JOINED.value),
    )
