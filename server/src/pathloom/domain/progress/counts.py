"""SQL expressions that classify assignments and count their attempts."""

from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    FromClause,
    Integer,
    Label,
    Select,
    SQLColumnExpression,
    case,
    func,
    select,
)

from pathloom.core.pagination import AnySelect
from pathloom.core.queries import TimeValue, match_selected
from pathloom.domain.access.principal import Principal
from pathloom.domain.assignments.models import Assignment
from pathloom.domain.attempts.models import COMPLETED_STATES, OPEN_STATES, Attempt, AttemptState
from pathloom.domain.enrollment.scope import build_visible_attempt_filter
from pathloom.domain.memberships.models import CURRENT_STATUSES, Membership
from pathloom.domain.progress.schemas import AssignmentStatus, ProgressCounts, ProgressStage

STATES_BY_STAGE: dict[ProgressStage, tuple[AttemptState, ...]] = {
    ProgressStage.INVITED: (AttemptState.INVITED, AttemptState.PAID),
    ProgressStage.STARTED: (AttemptState.STARTED,),
    ProgressStage.COMPLETED: COMPLETED_STATES,
    ProgressStage.EXPIRED: (AttemptState.EXPIRED,),
    ProgressStage.CANCELLED: (AttemptState.CANCELLED,),
}


def build_stage_column(state: SQLColumnExpression[AttemptState]) -> ColumnElement[str]:
    return case(*((state.in_(states), stage.value) for stage, states in STATES_BY_STAGE.items()))


def select_state_totals(*keys: SQLColumnExpression[UUID]) -> AnySelect:
    """Total the attempts by `keys` and stored state, so that only a few rows need classifying."""
    return select(
        *keys,
        Attempt.state,
        func.count().label("attempt_count"),
        func.sum(Attempt.answered_count).label("answered_count"),
    ).group_by(*keys, Attempt.state)


def build_count_columns(
    state_totals: FromClause, state: SQLColumnExpression[AttemptState]
) -> list[Label[int]]:
    """Add up `state_totals` by their `state`. The labels are the fields of ProgressCounts."""
    attempt_count, answered_count = state_totals.c.attempt_count, state_totals.c.answered_count
    is_counted = state != AttemptState.CANCELLED.value
    return [
        *(
            _build_sum(attempt_count, state.in_(states)).label(stage.value)
            for stage, states in STATES_BY_STAGE.items()
        ),
        _build_sum(attempt_count, is_counted).label("total"),
        _build_sum(answered_count, is_counted).label("answered_items"),
    ]


def select_former_member_attempt_count(principal: Principal) -> Select[int]:
    """Count the open attempts of former members in the caller's scope."""
    former_member_ids = select(Membership.id).where(
        Membership.institution_id == principal.institution_id,
        Membership.status.not_in(CURRENT_STATUSES),
    )
    return select(func.count()).where(
        build_visible_attempt_filter(principal),
        Attempt.state.in_(OPEN_STATES),
        match_selected(Attempt.candidate_id, former_member_ids),
    )


def count_unfinished_attempts(counts: ProgressCounts, *, former_member_attempt_count: int) -> int:
    # Between `closes_at` and the expiry job, `counts` has no open attempts but the table does.
    return max(counts.invited + counts.started - former_member_attempt_count, 0)


def build_status_column(current_time: TimeValue) -> ColumnElement[str]:
    return case(
        (Assignment.closes_at <= current_time, AssignmentStatus.CLOSED.value),
        (Assignment.opens_at <= current_time, AssignmentStatus.ACTIVE.value),
        else_=AssignmentStatus.SCHEDULED.value,
    )


def _build_sum(count: ColumnElement[int], condition: ColumnElement[bool]) -> ColumnElement[int]:
    return func.coalesce(func.sum(count).filter(condition), 0).cast(Integer)
