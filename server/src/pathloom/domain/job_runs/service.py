from datetime import datetime

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from pathloom.domain.job_runs.models import JobRun


async def record_job_run(
    db_session: AsyncSession, job_name: str, *, is_successful: bool, current_time: datetime
) -> None:
    values = {"finished_at": current_time, "is_successful": is_successful}
    await db_session.execute(
        insert(JobRun)
        .values(job_name=job_name, **values)
        .on_conflict_do_update(index_elements=[JobRun.job_name], set_=values)
    )
