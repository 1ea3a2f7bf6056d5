"""Loads the scores of a group and of its child groups in one query.

The query passes arrays of IDs from step to step, so each table is read with one index scan per
child group. Joining row by row takes more than twice as long for 2,000 attempts.
"""

from collections import defaultdict
from dataclasses import dataclass, field
from uuid import UUID

from sqlalchemy import Subquery, bindparam, func, select, union_all
from sqlalchemy.ext.asyncio import AsyncSession

from pathloom.core.database import execute_without_orm
from pathloom.core.pagination import AnyRow, AnySelect
from pathloom.core.queries import match_selected
from pathloom.domain.group_reports.population import ReportSubject, select_attempt_totals
from pathloom.domain.groups.models import NATURAL_NAME_ORDER, Group, GroupCandidate
from pathloom.domain.groups.scope import GROUP_ID, SELECT_SUBTREE_IDS, select_subtrees


@dataclass
class Sample:
    """The counted attempts of one group."""

    group_id: UUID
    group_name: str
    assigned_count: int = 0
    completed_count: int = 0
    result_count: int = 0
    flagged_count: int = 0
    scores: dict[int, list[float]] = field(default_factory=lambda: defaultdict(list))
    """By `Scale.position`."""

    def add_cohort(self, cohort: AnyRow) -> None:
        self.assigned_count += cohort.assigned_count
        self.completed_count += cohort.completed_count
        self.result_count += cohort.result_count
        self.flagged_count += cohort.flagged_count
        if cohort.result_count:
            for position, scores in enumerate(zip(*cohort.score_rows, strict=True)):
                self.scores[position] += scores


def _select_cohorts() -> Subquery:
    """Split the candidates by `root_id`: the child group above them, or the group itself.

    A candidate under several roots is in several cohorts, of which exactly one `is_primary`.
    """
    roots = union_all(
        select(select_subtrees(Group.parent_id == GROUP_ID)), select(GROUP_ID, GROUP_ID)
    ).subquery()
    is_primary = func.row_number().over(partition_by=GroupCandidate.candidate_id) == 1
    members = (
        select(GroupCandidate.candidate_id, roots.c.root_id, is_primary.label("is_primary"))
        .join(roots, roots.c.group_id == GroupCandidate.group_id)
        # Implied by the join, and stated so that other groups' rows are not read.
        .where(match_selected(GroupCandidate.group_id, SELECT_SUBTREE_IDS))
        .group_by(GroupCandidate.candidate_id, roots.c.root_id)
        .subquery()
    )
    candidate_ids = func.array_agg(members.c.candidate_id).label("candidate_ids")
    return (
        select(members.c.root_id, members.c.is_primary, candidate_ids)
        .group_by(members.c.root_id, members.c.is_primary)
        .subquery()
    )


def _select_cohort_results() -> AnySelect:
    cohorts = _select_cohorts()
    totals = select_attempt_totals(cohorts, bindparam("assessment_id"))
    return (
        select(
            cohorts.c.root_id,
            cohorts.c.is_primary,
            Group.name.label("root_name"),
            *totals.c,
        )
        .join_from(cohorts, Group, Group.id == cohorts.c.root_id)
        .join(totals, totals.c.assigned_count > 0)
        .order_by(NATURAL_NAME_ORDER)
    )


SELECT_COHORT_RESULTS = _select_cohort_results()


async def load_samples(
    db_session: AsyncSession, subject: ReportSubject
) -> tuple[Sample, list[Sample]]:
    """Return the group's sample, and those of its children that have an attempt, by name."""
    group_sample = Sample(subject.group.id, subject.group.name)
    child_samples: dict[UUID, Sample] = {}
    parameters = {"group_id": subject.group.id, "assessment_id": subject.assessment.id}
    for cohort in await execute_without_orm(db_session, SELECT_COHORT_RESULTS, parameters):
        if cohort.is_primary:
            group_sample.add_cohort(cohort)
        if cohort.root_id != subject.group.id:
            empty_sample = Sample(cohort.root_id, cohort.root_name)
            child_samples.setdefault(cohort.root_id, empty_sample).add_cohort(cohort)
    return group_sample, list(child_samples.values())
