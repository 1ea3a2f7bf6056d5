from collections.abc import Callable

from celery import Celery

from pathloom.jobs.job import Job
from pathloom.jobs.schedule import load_schedule

RUN_JOB_TASK = "pathloom.run_job"


def create_celery_app(redis_url: str, execute_job: Callable[[Job], None]) -> Celery:
    """Build an app whose beat sends one tick per job and interval. Ticks carry no data."""
    schedule = load_schedule()
    app = Celery("pathloom", broker=redis_url)
    app.conf.update(
        beat_schedule={
            job.name: {
                "task": RUN_JOB_TASK,
                "args": [job.name],
                "schedule": job.interval,
                # The next tick supersedes this one, so a backlog cannot build up.
                "options": {"expires": job.interval.total_seconds()},
            }
            for job in schedule.values()
        },
        broker_connection_max_retries=None,
        task_ignore_result=True,
        worker_prefetch_multiplier=1,
    )

    def run_named_job(job_name: str) -> None:
        execute_job(schedule[job_name])

    app.task(run_named_job, name=RUN_JOB_TASK)
    return app
