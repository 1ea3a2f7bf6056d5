"""Which candidates a group's report covers, and which attempt stands for each."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import CTE, ColumnElement, Select, SQLColumnExpression, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased
from sqlalchemy.sql.selectable import LateralFromClause

from pathloom.core.errors import NotFoundError
from pathloom.domain.access.principal import Principal
from pathloom.domain.attempts.models import COMPLETED_STATES, Attempt, AttemptState
from pathloom.domain.catalog.models import Assessment, AssessmentStatus
from pathloom.domain.groups.models import Group
from pathloom.domain.groups.scope import get_visible_group, select_candidate_ids, select_subtree_ids


@dataclass(frozen=True)
class ReportSubject:
    group: Group
    assessment: Assessment


async def get_report_subject(
    db_session: AsyncSession, principal: Principal, group_id: UUID, assessment_id: UUID
) -> ReportSubject:
    group = await get_visible_group(db_session, principal, group_id)
    assessment = await db_session.get(Assessment, assessment_id)
    if assessment is None or assessment.status is AssessmentStatus.DRAFT:
        raise NotFoundError(f"assessment {assessment_id} does not exist")
    return ReportSubject(group, assessment)


def select_member_ids(group: Group) -> Select[UUID]:
    return select_candidate_ids(select_subtree_ids([group.id]))


def select_subtrees(root_filter: ColumnElement[bool]) -> CTE:
    """Pair each `root_id` that `root_filter` admits with every `group_id` of its subtree."""
    roots = (
        select(Group.id.label("root_id"), Group.id.label("group_id"))
        .where(root_filter)
        .cte(recursive=True)
    )
    return roots.union_all(
        select(roots.c.root_id, Group.id).join(Group, Group.parent_id == roots.c.group_id)
    )


def select_counted_attempt(
    candidate_id: SQLColumnExpression[UUID], assessment_id: UUID
) -> LateralFromClause:
    """Select the one attempt that counts for a candidate: the latest scored one, if any is."""
    attempt = aliased(Attempt)
    is_scored = (attempt.state == AttemptState.SCORED).label("is_scored")
    is_completed = attempt.state.in_(COMPLETED_STATES).label("is_completed")
    return (
        select(attempt.id, attempt.has_identical_answers, is_scored, is_completed)
        .where(
            attempt.candidate_id == candidate_id,
            attempt.assessment_id == assessment_id,
            attempt.state != AttemptState.CANCELLED,
        )
        .order_by(is_scored.desc(), is_completed.desc(), attempt.submitted_at.desc(), attempt.id)
        .limit(1)
        .lateral()
    )
