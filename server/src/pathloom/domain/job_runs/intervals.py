"""The scheduler runs each job at these intervals, and the operator console expects it to."""

from datetime import timedelta

JOB_INTERVALS = {
    # Beat counts an interval from its own start, so daily restarts would starve a daily job.
    "anonymize_users": timedelta(hours=1),
    "decline_expired_requests": timedelta(minutes=1),
    "deliver_mail": timedelta(seconds=2),
    "expire_attempts": timedelta(minutes=1),
    "purge_credentials": timedelta(hours=1),
    "record_reminders": timedelta(minutes=15),
}
