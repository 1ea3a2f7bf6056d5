from pathloom.domain.auth.purge import purge_credentials_across_tenants
from pathloom.jobs.job import Job, wrap_in_transaction

JOB = Job("purge_credentials", wrap_in_transaction(purge_credentials_across_tenants))
