"""SQL expressions that classify assignments and count their attempts."""

from sqlalchemy import ColumnElement, Label, SQLColumnExpression, case, func

from pathloom.core.queries import TimeValue
from pathloom.domain.assignments.models import Assignment
from pathloom.domain.attempts.models import COMPLETED_STATES, Attempt, AttemptState
from pathloom.domain.progress.schemas import AssignmentStatus, ProgressStage

STATES_BY_STAGE: dict[ProgressStage, tuple[AttemptState, ...]] = {
    ProgressStage.INVITED: (AttemptState.INVITED, AttemptState.PAID),
    ProgressStage.STARTED: (AttemptState.STARTED,),
    ProgressStage.COMPLETED: COMPLETED_STATES,
    ProgressStage.EXPIRED: (AttemptState.EXPIRED,),
    ProgressStage.CANCELLED: (AttemptState.CANCELLED,),
}

IS_COUNTED = Attempt.state != AttemptState.CANCELLED


def build_stage_column(state: SQLColumnExpression[AttemptState]) -> ColumnElement[str]:
    return case(*((state.in_(states), stage.value) for stage, states in STATES_BY_STAGE.items()))


def build_count_columns(state: SQLColumnExpression[AttemptState]) -> list[Label[int]]:
    """Count attempts by `state`. The labels are the fields of ProgressCounts."""
    answered_count = func.coalesce(func.sum(Attempt.answered_count).filter(IS_COUNTED), 0)
    return [
        *(
            func.count().filter(state.in_(states)).label(stage.value)
            for stage, states in STATES_BY_STAGE.items()
        ),
        func.count().filter(IS_COUNTED).label("total"),
        answered_count.label("answered_items"),
    ]


def build_status_column(current_time: TimeValue) -> ColumnElement[str]:
    return case(
        (Assignment.closes_at <= current_time, AssignmentStatus.CLOSED.value),
        (Assignment.opens_at <= current_time, AssignmentStatus.ACTIVE.value),
        else_=AssignmentStatus.SCHEDULED.value,
    )
