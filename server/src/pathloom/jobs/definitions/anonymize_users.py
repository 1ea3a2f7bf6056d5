from pathloom.core.adapters import Adapters
from pathloom.core.settings import Settings
from pathloom.domain.privacy.anonymization import anonymize_next_user_across_tenants
from pathloom.jobs.job import Job, drain_queue


async def anonymize_users(_settings: Settings, adapters: Adapters) -> None:
    await drain_queue(adapters, anonymize_next_user_across_tenants)


JOB = Job("anonymize_users", anonymize_users)
