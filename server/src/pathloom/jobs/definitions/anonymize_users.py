from datetime import timedelta

from pathloom.core.adapters import Adapters
from pathloom.core.settings import Settings
from pathloom.domain.privacy.anonymization import anonymize_next_user_across_tenants
from pathloom.jobs.job import Job, drain_queue


async def anonymize_users(_settings: Settings, adapters: Adapters) -> None:
    await drain_queue(adapters, anonymize_next_user_across_tenants)


# Beat counts an interval from its own start, so daily restarts would starve a daily job.
JOB = Job("anonymize_users", timedelta(hours=1), anonymize_users)
