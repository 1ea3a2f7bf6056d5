from pathloom.core.adapters import Adapters
from pathloom.core.settings import Settings
from pathloom.domain.delivery.service import deliver_next_mail_across_tenants
from pathloom.jobs.job import Job, drain_queue


async def deliver_mail(settings: Settings, adapters: Adapters) -> None:
    await drain_queue(
        adapters,
        lambda db_session, current_time: deliver_next_mail_across_tenants(
            db_session, settings, adapters.mail_sender, current_time
        ),
    )


JOB = Job("deliver_mail", deliver_mail)
