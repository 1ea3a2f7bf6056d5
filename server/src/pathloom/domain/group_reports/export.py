import asyncio
from collections.abc import Iterator, Sequence
from datetime import datetime
from decimal import Decimal
from functools import cache
from uuid import UUID

from sqlalchemy import ARRAY, Float, SQLColumnExpression, cast, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from pathloom.core.clock import get_local_date
from pathloom.core.csv_files import write_csv_rows
from pathloom.core.pagination import AnyRow
from pathloom.core.query_plans import force_custom_plans
from pathloom.domain.access.principal import Principal
from pathloom.domain.attempts.models import Attempt, AttemptState
from pathloom.domain.audit.models import AuditAction
from pathloom.domain.audit.service import record_member_action
from pathloom.domain.group_reports.population import (
    ReportSubject,
    get_report_subject,
    select_counted_attempts,
)
from pathloom.domain.groups.scope import build_subtree_filter
from pathloom.domain.memberships.models import Membership
from pathloom.domain.results.scales import load_scales
from pathloom.domain.scoring.benchmark import TOTAL_KEY, Benchmark
from pathloom.domain.scoring.scores import SCORE_PRECISION
from pathloom.domain.scoring.service import load_benchmark
from pathloom.domain.visibility.candidates import build_readable_filter

CANDIDATE_COLUMNS = {
    "Name": Membership.full_name,
    "Email": Membership.email,
    "Completed on": Attempt.submitted_at,
    "All answers the same": Attempt.has_identical_answers,
    "Synced late": Attempt.is_synced_late,
}


async def export_group_results(
    db_session: AsyncSession,
    principal: Principal,
    group_id: UUID,
    assessment_id: UUID,
    current_time: datetime,
) -> str:
    """Return CSV with one row per candidate, and record the export in the audit log."""
    subject = await get_report_subject(db_session, principal, group_id, assessment_id)
    names_by_key = {scale.key: scale.name for scale in await load_scales(db_session, assessment_id)}
    if subject.assessment.has_total_score:
        names_by_key[TOTAL_KEY] = "Overall"
    rows = await _load_rows(db_session, principal, subject)
    benchmark = await load_benchmark(db_session, assessment_id)
    record_member_action(
        db_session,
        principal,
        AuditAction.RESULTS_EXPORTED,
        current_time,
        subject_id=group_id,
        details={"assessment_id": str(assessment_id), "row_count": len(rows)},
    )
    csv_rows = _generate_csv_rows(rows, names_by_key, benchmark, principal.time_zone)
    return await asyncio.to_thread(write_csv_rows, csv_rows)


async def _load_rows(
    db_session: AsyncSession, principal: Principal, subject: ReportSubject
) -> Sequence[AnyRow]:
    """Return `CANDIDATE_COLUMNS` and the list of scores, which ends with any total."""
    scores: SQLColumnExpression[list[Decimal]] = Attempt.scale_scores
    if subject.assessment.has_total_score:
        scores = func.array_append(scores, Attempt.total_score)
    attempts = (
        select_counted_attempts(subject.assessment.id)
        .with_only_columns(
            Attempt.candidate_id, *CANDIDATE_COLUMNS.values(), cast(scores, ARRAY(Float))
        )
        .join_from(Attempt, Membership, Membership.id == Attempt.candidate_id)
        .where(
            Attempt.state == AttemptState.SCORED,
            build_readable_filter(principal),
            await build_subtree_filter(db_session, subject.group),
        )
        .subquery()
    )
    candidate_id, *columns = attempts.c
    await force_custom_plans(db_session)
    result = await db_session.execute(select(*columns).order_by(attempts.c.full_name, candidate_id))
    return result.all()


def _generate_csv_rows(
    rows: Sequence[AnyRow], names_by_key: dict[str, str], benchmark: Benchmark, time_zone: str
) -> Iterator[list[object]]:
    score_headers = [
        f"{name} {unit}" for name in names_by_key.values() for unit in ("score", "percentile")
    ]
    yield [*CANDIDATE_COLUMNS, *score_headers, "Benchmark size"]
    benchmark_size = benchmark.attempt_count

    @cache
    def build_score_cells(scale_key: str, score: float) -> tuple[float, int | None]:
        return score, benchmark.get_percentile(scale_key, Decimal(score).quantize(SCORE_PRECISION))

    for full_name, email, submitted_at, has_identical_answers, is_synced_late, scores in rows:
        cells = [full_name, email, get_local_date(submitted_at, time_zone)]
        cells += ["Yes" if flag else "No" for flag in (has_identical_answers, is_synced_late)]
        for scale_key, score in zip(names_by_key, scores, strict=True):
            cells += build_score_cells(scale_key, score)
        yield [*cells, benchmark_size]
