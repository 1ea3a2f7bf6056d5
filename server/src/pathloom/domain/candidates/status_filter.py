from collections.abc import Sequence
from datetime import datetime

from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession

from pathloom.core.database import execute_without_orm
from pathloom.core.queries import match_any
from pathloom.core.query_plans import force_custom_plans
from pathloom.domain.attempts.current_state import build_current_state_filter
from pathloom.domain.attempts.models import COMPLETED_STATES, Attempt, AttemptState
from pathloom.domain.candidates.schemas import CandidateStatus
from pathloom.domain.candidates.status import CANDIDATE_STATUS, MEMBERSHIP_STATUSES, OPENED_ATTEMPTS
from pathloom.domain.memberships.models import Membership

# A candidate can have a status only with an attempt in one of these current states.
REQUIRED_STATES = {
    CandidateStatus.NOT_STARTED: (AttemptState.INVITED, AttemptState.PAID),
    CandidateStatus.STARTED: (AttemptState.STARTED,),
    CandidateStatus.COMPLETED: COMPLETED_STATES,
    CandidateStatus.EXPIRED: (AttemptState.EXPIRED,),
}
MAX_PRESELECTED_COUNT = 500


async def build_status_filter(
    db_session: AsyncSession,
    member_filters: Sequence[ColumnElement[bool]],
    status: CandidateStatus,
    current_time: datetime,
) -> ColumnElement[bool]:
    """Narrow `member_filters` to `status`. The filter needs the parameter `current_time`.

    A status takes a subquery for each candidate, and a rare one would run it for all of them to
    fill a page. So where few attempts have a required state, only their candidates are checked.
    """
    if status in MEMBERSHIP_STATUSES:
        return Membership.status == MEMBERSHIP_STATUSES[status]
    has_status = CANDIDATE_STATUS.in_([status.value])
    if status not in REQUIRED_STATES:
        return has_status
    statement = (
        select(Attempt.candidate_id)
        .select_from(OPENED_ATTEMPTS)
        .join(Membership, Membership.id == Attempt.candidate_id)
        .where(
            *member_filters,
            Attempt.institution_id == Membership.institution_id,
            build_current_state_filter(REQUIRED_STATES[status], current_time),
        )
        .limit(MAX_PRESELECTED_COUNT + 1)
    )
    await force_custom_plans(db_session)
    result = await execute_without_orm(db_session, statement, {"current_time": current_time})
    candidate_ids = result.scalars().all()
    if len(candidate_ids) > MAX_PRESELECTED_COUNT:
        return has_status
    return match_any(Membership.id, candidate_ids) & has_status
