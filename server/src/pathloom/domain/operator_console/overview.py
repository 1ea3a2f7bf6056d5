from datetime import datetime, timedelta

from sqlalchemy import func, select, true
from sqlalchemy.ext.asyncio import AsyncSession

from pathloom.domain.catalog.models import Assessment, AssessmentStatus
from pathloom.domain.currencies.models import CurrencySetting
from pathloom.domain.institutions.models import Institution
from pathloom.domain.job_runs.intervals import JOB_INTERVALS
from pathloom.domain.job_runs.models import JobRun
from pathloom.domain.memberships.models import Membership
from pathloom.domain.notifications.models import Notification
from pathloom.domain.operator_console.deliveries import build_recent_failure_filter
from pathloom.domain.operator_console.institution_queries import (
    FILTER_CONDITIONS,
    IS_CURRENT_CANDIDATE,
)
from pathloom.domain.operator_console.schemas import (
    InstitutionFilter,
    JobHealth,
    JobStatus,
    PlatformOverview,
)
from pathloom.domain.support.models import SupportTicket, TicketStatus

OVERDUE_MARGIN = timedelta(minutes=15)


async def get_overview_across_tenants(
    db_session: AsyncSession, current_time: datetime
) -> PlatformOverview:
    counted_rows = {
        "active_institution_count": (Institution, FILTER_CONDITIONS[InstitutionFilter.ACTIVE]),
        "pending_institution_count": (Institution, FILTER_CONDITIONS[InstitutionFilter.PENDING]),
        "without_admin_count": (Institution, FILTER_CONDITIONS[InstitutionFilter.WITHOUT_ADMIN]),
        "candidate_count": (Membership, IS_CURRENT_CANDIDATE),
        "open_ticket_count": (SupportTicket, SupportTicket.status == TicketStatus.OPEN),
        "failed_delivery_count": (Notification, build_recent_failure_filter(current_time)),
        "currency_count": (CurrencySetting, true()),
        "published_assessment_count": (Assessment, Assessment.status == AssessmentStatus.ACTIVE),
    }
    counts = [
        select(func.count()).select_from(model).where(condition).label(field_name)
        for field_name, (model, condition) in counted_rows.items()
    ]
    return PlatformOverview.model_validate((await db_session.execute(select(*counts))).one())


async def list_job_statuses(db_session: AsyncSession, current_time: datetime) -> list[JobStatus]:
    last_runs = {job_run.job_name: job_run for job_run in await db_session.scalars(select(JobRun))}
    return [
        _build_job_status(job_name, last_runs.get(job_name), current_time)
        for job_name in JOB_INTERVALS
    ]


def _build_job_status(job_name: str, last_run: JobRun | None, current_time: datetime) -> JobStatus:
    return JobStatus(
        job_name=job_name,
        interval_seconds=int(JOB_INTERVALS[job_name].total_seconds()),
        finished_at=last_run.finished_at if last_run else None,
        health=_assess_job_health(last_run, current_time),
    )


def _assess_job_health(last_run: JobRun | None, current_time: datetime) -> JobHealth:
    if last_run is None:
        return JobHealth.NEVER_RUN
    if not last_run.is_successful:
        return JobHealth.FAILED
    next_run_time = last_run.finished_at + JOB_INTERVALS[last_run.job_name]
    return JobHealth.OVERDUE if current_time > next_run_time + OVERDUE_MARGIN else JobHealth.HEALTHY
