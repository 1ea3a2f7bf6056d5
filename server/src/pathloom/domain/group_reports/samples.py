"""Loads the scores of a group and of its child groups in one query."""

from collections import defaultdict
from dataclasses import dataclass, field
from uuid import UUID

from sqlalchemy import Float, Subquery, func, select, true
from sqlalchemy.ext.asyncio import AsyncSession

from pathloom.core.pagination import AnyRow
from pathloom.domain.attempts.models import ScaleScore
from pathloom.domain.group_reports.population import (
    ReportSubject,
    select_counted_attempt,
    select_subtrees,
)
from pathloom.domain.groups.models import Group, GroupCandidate
from pathloom.domain.groups.scope import select_subtree_ids


@dataclass
class Sample:
    """The counted attempts of one group."""

    assigned_count: int = 0
    completed_count: int = 0
    result_count: int = 0
    flagged_count: int = 0
    scores: dict[str, list[float]] = field(default_factory=lambda: defaultdict(list))

    def add_scores(self, row: AnyRow) -> None:
        if row.is_scored:
            self.scores[row.scale_key] += row.scores

    def add_counts(self, row: AnyRow) -> None:
        self.assigned_count += row.attempt_count
        if row.is_completed:
            self.completed_count += row.attempt_count
        if row.is_scored:
            self.result_count += row.attempt_count
            self.flagged_count += row.flagged_count


async def load_samples(db_session: AsyncSession, subject: ReportSubject) -> dict[UUID, Sample]:
    """Return a sample by group ID, for the subject's group and for each of its children."""
    members = _select_members(subject.group)
    attempt = select_counted_attempt(members.c.candidate_id, subject.assessment.id)
    grouping = [
        members.c.child_ids,
        attempt.c.is_scored,
        attempt.c.is_completed,
        ScaleScore.scale_key,
    ]
    result = await db_session.execute(
        select(
            *grouping,
            func.count().label("attempt_count"),
            func.count().filter(attempt.c.has_identical_answers).label("flagged_count"),
            func.array_agg(ScaleScore.score.cast(Float)).label("scores"),
        )
        .join_from(members, attempt, true())
        .outerjoin(ScaleScore, ScaleScore.attempt_id == attempt.c.id)
        .group_by(*grouping)
    )
    rows = result.all()

    # A scored attempt occurs in one row per scale, so only the rows of one scale are counted.
    counted_key = next((row.scale_key for row in rows if row.scale_key), None)
    samples: dict[UUID, Sample] = defaultdict(Sample)
    for row in rows:
        for group_id in {subject.group.id, *row.child_ids} - {None}:
            samples[group_id].add_scores(row)
            if row.scale_key in (counted_key, None):
                samples[group_id].add_counts(row)
    return samples


def _select_members(group: Group) -> Subquery:
    """Select each candidate under `group` once, with the children whose subtrees hold them."""
    subtrees = select_subtrees(Group.parent_id == group.id)
    return (
        select(GroupCandidate.candidate_id, func.array_agg(subtrees.c.root_id).label("child_ids"))
        .outerjoin(subtrees, subtrees.c.group_id == GroupCandidate.group_id)
        .where(GroupCandidate.group_id.in_(select_subtree_ids([group.id])))
        .group_by(GroupCandidate.candidate_id)
        .subquery()
    )
