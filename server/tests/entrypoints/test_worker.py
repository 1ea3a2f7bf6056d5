from datetime import timedelta

from pathloom.jobs.celery_app import RUN_JOB_TASK, create_celery_app
from pathloom.jobs.definitions.record_reminders import JOB


async def test_reminder_reaches_smtp_through_redis_and_a_worker(stack, factory, clock):
    # In this zone it is now noon, so delivery does not wait for the morning.
    time_zone = f"Etc/GMT{clock.current_time.hour - 12:+d}"
    institution = await factory.create_institution(time_zone=time_zone)
    candidate = await factory.create_member(institution, "candidate")
    assessment = await factory.create_assessment(title="Work Values")
    assignment = await factory.create_assignment(
        await factory.create_subscription(institution, assessment),
        closes_at=clock.current_time + timedelta(days=3),
    )
    await factory.create_attempt(assignment, candidate)
    await stack.start_command("worker", "--concurrency=1")
    await stack.start_command("beat")

    with create_celery_app(stack.environment["REDIS_URL"], execute_job=None) as producer:
        producer.send_task(RUN_JOB_TASK, [JOB.name])

    assert await stack.mailbox.wait_for_match(candidate.email, r"(.+) closes on") == "Work Values"
