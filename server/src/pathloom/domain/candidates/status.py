"""SQL expressions, correlated to Membership, for what a list shows beside a candidate.

A status needs the parameter `current_time`.
"""

from sqlalchemy import ColumnElement, case, false, func, join, select

from pathloom.core.queries import CURRENT_TIME
from pathloom.domain.assignments.models import Assignment
from pathloom.domain.attempts.models import COMPLETED_STATES, OPEN_STATES, Attempt, AttemptState
from pathloom.domain.candidates.schemas import CandidateStatus
from pathloom.domain.memberships.models import Membership, MembershipStatus
from pathloom.domain.notifications.models import (
    DeliveryStatus,
    Notification,
)
from pathloom.domain.notifications.staff_visibility import IS_STAFF_VISIBLE_MAIL

# The statuses that do not depend on attempts.
MEMBERSHIP_STATUSES = {
    CandidateStatus.INVITED: MembershipStatus.INVITED,
    CandidateStatus.DEACTIVATED: MembershipStatus.DEACTIVATED,
}

OPENED_ATTEMPTS = join(
    Attempt,
    Assignment,
    (Assignment.id == Attempt.assignment_id)
    & (Assignment.opens_at <= CURRENT_TIME)
    & (Attempt.state != AttemptState.CANCELLED),
)

HAS_FAILED_DELIVERY = func.coalesce(
    select(Notification.status == DeliveryStatus.FAILED)
    .where(Notification.membership_id == Membership.id, IS_STAFF_VISIBLE_MAIL)
    .order_by(Notification.created_at.desc())
    .limit(1)
    .scalar_subquery(),
    false(),
)


def _build_status(attempt_status: ColumnElement[str]) -> ColumnElement[str]:
    return case(
        *(
            (Membership.status == membership_status, status.value)
            for status, membership_status in MEMBERSHIP_STATUSES.items()
        ),
        else_=attempt_status,
    )


def _build_attempt_status() -> ColumnElement[str]:
    """Aggregate attempts to the status of a started one, an open one, or the latest to close."""
    is_open = Attempt.state.in_(OPEN_STATES) & (Assignment.closes_at > CURRENT_TIME)
    is_started = (Attempt.state == AttemptState.STARTED) & is_open
    latest_closing = func.max(Assignment.closes_at)
    latest_completed_closing = latest_closing.filter(Attempt.state.in_(COMPLETED_STATES))
    return case(
        (func.bool_or(is_started), CandidateStatus.STARTED.value),
        (func.bool_or(is_open), CandidateStatus.NOT_STARTED.value),
        (latest_completed_closing == latest_closing, CandidateStatus.COMPLETED.value),
        (latest_closing.is_not(None), CandidateStatus.EXPIRED.value),
        else_=CandidateStatus.JOINED.value,
    )


ATTEMPT_STATUS = _build_attempt_status()
CANDIDATE_STATUS = _build_status(
    select(ATTEMPT_STATUS)
    .select_from(OPENED_ATTEMPTS)
    .where(Attempt.candidate_id == Membership.id)
    .correlate(Membership)
    .scalar_subquery()
)
# One pass over the attempts, where counting by CANDIDATE_STATUS would run a subquery for each row.
SELECT_STATUSES = (
    select(_build_status(ATTEMPT_STATUS).label("status"))
    .outerjoin_from(Membership, OPENED_ATTEMPTS, Attempt.candidate_id == Membership.id)
    .group_by(Membership.id)
)
