from collections.abc import Sequence
from datetime import datetime

from sqlalchemy import ColumnElement, SQLColumnExpression, case

from pathloom.core.queries import TimeValue
from pathloom.domain.assignments.models import Assignment
from pathloom.domain.attempts.models import OPEN_STATES, Attempt, AttemptState


def build_current_state_column(
    current_time: TimeValue, stored_state: SQLColumnExpression[AttemptState] = Attempt.state
) -> ColumnElement[AttemptState]:
    """Build `rules.get_current_state` in SQL, for a statement that joins Assignment."""
    has_expired = (Assignment.closes_at <= current_time) & stored_state.in_(OPEN_STATES)
    return case((has_expired, AttemptState.EXPIRED.value), else_=stored_state)


def build_current_state_filter(
    states: Sequence[AttemptState], current_time: datetime
) -> ColumnElement[bool]:
    """Match the current `states`. The condition on the stored state is there for its index."""
    stored_states = [*states, *OPEN_STATES] if AttemptState.EXPIRED in states else states
    return Attempt.state.in_(stored_states) & build_current_state_column(current_time).in_(states)
