from pathloom.domain.attempts.service import expire_attempts_across_tenants
from pathloom.jobs.job import Job, wrap_in_transaction

JOB = Job("expire_attempts", wrap_in_transaction(expire_attempts_across_tenants))
