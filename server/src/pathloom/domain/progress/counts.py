"""SQL expressions that classify assignments and count their attempts."""

from datetime import datetime

from sqlalchemy import ColumnElement, Label, case, func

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

STAGE = case(
    *((Attempt.state.in_(states), stage.value) for stage, states in STATES_BY_STAGE.items())
)

IS_COUNTED = Attempt.state != AttemptState.CANCELLED

# The labels are the fields of ProgressCounts.
COUNT_COLUMNS: list[Label[int]] = [
    *(
        func.count().filter(Attempt.state.in_(states)).label(stage.value)
        for stage, states in STATES_BY_STAGE.items()
    ),
    func.count().filter(IS_COUNTED).label("total"),
    func.coalesce(func.sum(Attempt.answered_count).filter(IS_COUNTED), 0).label("answered_items"),
]


def build_status_column(current_time: datetime) -> ColumnElement[str]:
    return case(
        (Assignment.closes_at <= current_time, AssignmentStatus.CLOSED.value),
        (Assignment.opens_at <= current_time, AssignmentStatus.ACTIVE.value),
        else_=AssignmentStatus.SCHEDULED.value,
    )
