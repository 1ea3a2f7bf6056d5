"""What a candidate may do with an attempt, and until when."""

from datetime import datetime, timedelta
from enum import StrEnum

from pathloom.core.errors import ConflictError
from pathloom.domain.assignments.models import Assignment
from pathloom.domain.attempts import errors
from pathloom.domain.attempts.models import OPEN_STATES, Attempt, AttemptState
from pathloom.domain.catalog.models import Assessment

# The player submits at zero, so a punctual submission arrives just after the deadline.
TRANSIT_ALLOWANCE = timedelta(seconds=5)

STATE_ERRORS: dict[AttemptState, type[ConflictError]] = {
    AttemptState.INVITED: errors.AttemptNotStartedError,
    AttemptState.PAID: errors.AttemptNotStartedError,
    AttemptState.SUBMITTED: errors.AttemptSubmittedError,
    AttemptState.SCORED: errors.AttemptSubmittedError,
    AttemptState.EXPIRED: errors.AttemptExpiredError,
    AttemptState.CANCELLED: errors.AttemptCancelledError,
}


class AttemptStep(StrEnum):
    AWAIT_OPENING = "await_opening"
    PAY = "pay"
    START = "start"
    RESUME = "resume"
    AWAIT_ACCEPTANCE = "await_acceptance"
    READ_RESULT = "read_result"
    NONE = "none"


def get_current_state(
    attempt: Attempt, assignment: Assignment, current_time: datetime
) -> AttemptState:
    """Return the state of `attempt` as if the expiry job had just run."""
    has_expired = attempt.state in OPEN_STATES and assignment.closes_at <= current_time
    return AttemptState.EXPIRED if has_expired else attempt.state


def create_state_error(attempt: Attempt, state: AttemptState) -> ConflictError:
    return STATE_ERRORS.get(state, ConflictError)(f"attempt {attempt.id} is {state}")


def get_amount_due(attempt: Attempt) -> int | None:
    return attempt.retail_price if attempt.state is AttemptState.INVITED else None


def get_next_step(attempt: Attempt, assignment: Assignment, current_time: datetime) -> AttemptStep:
    match get_current_state(attempt, assignment, current_time):
        case AttemptState.INVITED | AttemptState.PAID if current_time < assignment.opens_at:
            return AttemptStep.AWAIT_OPENING
        case AttemptState.INVITED | AttemptState.PAID:
            return AttemptStep.PAY if get_amount_due(attempt) else AttemptStep.START
        case AttemptState.STARTED:
            return AttemptStep.RESUME
        case AttemptState.SUBMITTED:
            return AttemptStep.AWAIT_ACCEPTANCE
        case AttemptState.SCORED:
            return AttemptStep.READ_RESULT
        case _:
            return AttemptStep.NONE


def can_submit_late(
    attempt: Attempt, assignment: Assignment, assessment: Assessment, current_time: datetime
) -> bool:
    has_expired = get_current_state(attempt, assignment, current_time) is AttemptState.EXPIRED
    return has_expired and attempt.answered_count >= get_required_answer_count(assessment)


def get_required_answer_count(assessment: Assessment) -> int:
    return 1 if assessment.is_timed else assessment.item_count


def get_duration(attempt: Attempt, assessment: Assessment) -> timedelta:
    return timedelta(minutes=assessment.duration_min + attempt.extra_time_min)


def get_deadline(
    attempt: Attempt, assignment: Assignment, assessment: Assessment
) -> datetime | None:
    """Return when the countdown ends. Only a started, timed attempt has one."""
    if not assessment.is_timed or attempt.started_at is None:
        return None
    return min(attempt.started_at + get_duration(attempt, assessment), assignment.closes_at)


def is_late_arrival(
    attempt: Attempt, assignment: Assignment, assessment: Assessment, arrival_time: datetime
) -> bool:
    if deadline := get_deadline(attempt, assignment, assessment):
        return arrival_time > deadline + TRANSIT_ALLOWANCE
    return arrival_time >= assignment.closes_at


def get_shortened_duration_min(
    attempt: Attempt, assignment: Assignment, assessment: Assessment, current_time: datetime
) -> int | None:
    """Return the whole minutes that an unstarted attempt has, if `closes_at` cuts it short."""
    time_left = assignment.closes_at - max(current_time, assignment.opens_at)
    if attempt.started_at is None and timedelta(0) < time_left < get_duration(attempt, assessment):
        return time_left // timedelta(minutes=1)
    return None
