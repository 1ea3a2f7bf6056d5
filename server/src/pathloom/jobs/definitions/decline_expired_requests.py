from pathloom.domain.mentor_sessions.service import decline_expired_requests_across_tenants
from pathloom.jobs.job import Job, wrap_in_transaction

JOB = Job("decline_expired_requests", wrap_in_transaction(decline_expired_requests_across_tenants))
