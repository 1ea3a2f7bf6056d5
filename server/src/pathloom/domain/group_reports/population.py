"""Which candidates a group's report covers, and which attempt stands for each."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ARRAY, Float, Subquery, any_, func, select
from sqlalchemy.dialects.postgresql import distinct_on
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.sql.selectable import LateralFromClause
from sqlalchemy.types import NullType

from pathloom.core.errors import NotFoundError
from pathloom.core.pagination import AnySelect
from pathloom.core.queries import IdValue
from pathloom.domain.access.principal import Principal
from pathloom.domain.attempts.models import COMPLETED_STATES, Attempt, AttemptState
from pathloom.domain.catalog.models import Assessment, AssessmentStatus
from pathloom.domain.groups.models import Group
from pathloom.domain.groups.scope import get_visible_group
from pathloom.domain.results.listing import find_most_reported_id


@dataclass(frozen=True)
class ReportSubject:
    group: Group
    assessment: Assessment


async def get_report_subject(
    db_session: AsyncSession, principal: Principal, group_id: UUID, assessment_id: UUID | None
) -> ReportSubject:
    """Without `assessment_id`, take the assessment with the most results in the group."""
    group = await get_visible_group(db_session, principal, group_id)
    assessment_id = assessment_id or await find_most_reported_id(db_session, principal, group_id)
    if assessment_id is None:
        raise NotFoundError(f"group {group_id} has no result")
    assessment = await db_session.get(Assessment, assessment_id)
    if assessment is None or assessment.status is AssessmentStatus.DRAFT:
        raise NotFoundError(f"assessment {assessment_id} does not exist")
    return ReportSubject(group, assessment)


def select_counted_attempts(assessment_id: IdValue) -> AnySelect:
    """Select one attempt per candidate: the latest scored one, if there is any."""
    is_scored = (Attempt.state == AttemptState.SCORED).label("is_scored")
    is_completed = Attempt.state.in_(COMPLETED_STATES).label("is_completed")
    return (
        select(
            Attempt.id, Attempt.has_identical_answers, Attempt.scale_scores, is_scored, is_completed
        )
        .ext(distinct_on(Attempt.candidate_id))
        .where(Attempt.assessment_id == assessment_id, Attempt.state != AttemptState.CANCELLED)
        .order_by(
            Attempt.candidate_id,
            is_scored.desc(),
            is_completed.desc(),
            Attempt.submitted_at.desc(),
            Attempt.id,
        )
    )


def select_attempt_totals(cohorts: Subquery, assessment_id: IdValue) -> LateralFromClause:
    """For each row of `cohorts`, total the counted attempts of its `candidate_ids` array."""
    attempts = (
        select_counted_attempts(assessment_id)
        .where(Attempt.candidate_id == any_(cohorts.c.candidate_ids))
        .correlate(cohorts)
        .subquery()
    )
    is_flagged = attempts.c.is_scored & attempts.c.has_identical_answers
    # NullType returns the driver's lists as they are, instead of converting every element.
    score_rows = func.array_agg(attempts.c.scale_scores.cast(ARRAY(Float)), type_=NullType())
    return select(
        func.count().label("assigned_count"),
        func.count().filter(attempts.c.is_completed).label("completed_count"),
        func.count().filter(attempts.c.is_scored).label("result_count"),
        func.count().filter(is_flagged).label("flagged_count"),
        score_rows.filter(attempts.c.is_scored).label("score_rows"),
    ).lateral()
