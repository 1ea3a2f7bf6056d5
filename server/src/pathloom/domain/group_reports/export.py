import asyncio
from collections.abc import Iterator, Sequence
from datetime import datetime
from functools import cache
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from pathloom.core.clock import get_local_date
from pathloom.core.csv_files import write_csv_rows
from pathloom.core.pagination import AnyRow
from pathloom.domain.access.principal import Principal
from pathloom.domain.attempts.models import Attempt
from pathloom.domain.audit.models import AuditAction
from pathloom.domain.audit.service import record_member_action
from pathloom.domain.group_reports.listing import select_group_results
from pathloom.domain.group_reports.population import get_report_subject
from pathloom.domain.memberships.models import Membership
from pathloom.domain.results.scales import load_scales
from pathloom.domain.scoring.benchmark import TOTAL_KEY, Benchmark
from pathloom.domain.scoring.service import load_benchmark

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
    result = await db_session.execute(
        select_group_results(principal, subject)
        .with_only_columns(*CANDIDATE_COLUMNS.values(), Attempt.scale_scores, Attempt.total_score)
        .order_by(Membership.full_name, Membership.id)
    )
    rows = result.all()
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


def _generate_csv_rows(
    rows: Sequence[AnyRow], names_by_key: dict[str, str], benchmark: Benchmark, time_zone: str
) -> Iterator[list[object]]:
    score_headers = [
        f"{name} {unit}" for name in names_by_key.values() for unit in ("score", "percentile")
    ]
    yield [*CANDIDATE_COLUMNS, *score_headers, "Benchmark size"]
    get_percentile, benchmark_size = cache(benchmark.get_percentile), benchmark.attempt_count
    for *candidate, scale_scores, total_score in rows:
        full_name, email, submitted_at, has_identical_answers, is_synced_late = candidate
        scores = [*scale_scores, total_score] if TOTAL_KEY in names_by_key else scale_scores
        cells = [full_name, email, get_local_date(submitted_at, time_zone)]
        cells += ["Yes" if flag else "No" for flag in (has_identical_answers, is_synced_late)]
        for scale_key, score in zip(names_by_key, scores, strict=True):
            cells += [float(score), get_percentile(scale_key, score)]
        yield [*cells, benchmark_size]
