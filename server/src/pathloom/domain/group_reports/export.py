from datetime import datetime
from functools import cache
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from pathloom.core.clock import get_local_date
from pathloom.core.csv_files import write_csv_rows
from pathloom.core.pagination import AnyRow
from pathloom.domain.access.principal import Principal
from pathloom.domain.audit.models import AuditAction
from pathloom.domain.audit.service import record_member_action
from pathloom.domain.group_reports.listing import select_group_results
from pathloom.domain.group_reports.population import get_report_subject
from pathloom.domain.memberships.models import Membership
from pathloom.domain.results.scales import load_scales, load_scores_by_attempt
from pathloom.domain.scoring.benchmark import TOTAL_KEY
from pathloom.domain.scoring.service import load_benchmark

CANDIDATE_HEADERS = ("Name", "Email", "Completed on", "All answers the same", "Synced late")


async def export_group_results(
    db_session: AsyncSession,
    principal: Principal,
    group_id: UUID,
    assessment_id: UUID,
    current_time: datetime,
) -> str:
    """Return CSV with one row per candidate, and record the export in the audit log."""
    subject = await get_report_subject(db_session, principal, group_id, assessment_id)
    result = await db_session.execute(
        select_group_results(principal, subject).order_by(Membership.full_name, Membership.id)
    )
    rows = result.all()
    scores = await load_scores_by_attempt(db_session, [row.Attempt.id for row in rows])
    benchmark = await load_benchmark(db_session, assessment_id)
    names_by_key = {scale.key: scale.name for scale in await load_scales(db_session, assessment_id)}
    if subject.assessment.has_total_score:
        names_by_key[TOTAL_KEY] = "Overall"

    score_headers = [
        f"{name} {unit}" for name in names_by_key.values() for unit in ("score", "percentile")
    ]
    csv_rows: list[list[object]] = [[*CANDIDATE_HEADERS, *score_headers, "Benchmark size"]]
    get_percentile = cache(benchmark.get_percentile)
    for row in rows:
        attempt_scores = scores[row.Attempt.id] | {TOTAL_KEY: row.Attempt.total_score}
        cells = _build_candidate_cells(row, principal.time_zone)
        for key in names_by_key:
            cells += [float(attempt_scores[key]), get_percentile(key, attempt_scores[key])]
        csv_rows.append([*cells, benchmark.attempt_count])

    record_member_action(
        db_session,
        principal,
        AuditAction.RESULTS_EXPORTED,
        current_time,
        subject_id=group_id,
        details={"assessment_id": str(assessment_id), "row_count": len(rows)},
    )
    return write_csv_rows(csv_rows)


def _build_candidate_cells(row: AnyRow, time_zone: str) -> list[object]:
    flags = (row.Attempt.has_identical_answers, row.Attempt.is_synced_late)
    return [
        row.Membership.full_name,
        row.Membership.email,
        get_local_date(row.Attempt.submitted_at, time_zone),
        *("Yes" if flag else "No" for flag in flags),
    ]
