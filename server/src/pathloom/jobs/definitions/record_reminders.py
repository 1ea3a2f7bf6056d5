from pathloom.domain.reminders.service import record_due_reminders_across_tenants
from pathloom.jobs.job import Job, wrap_in_transaction

JOB = Job("record_reminders", wrap_in_transaction(record_due_reminders_across_tenants))
