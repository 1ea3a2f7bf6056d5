from datetime import timedelta

from pathloom.core.adapters import Adapters
from pathloom.core.database import open_transaction
from pathloom.core.settings import Settings
from pathloom.domain.delivery.service import deliver_next_mail_across_tenants
from pathloom.jobs.job import Job


async def deliver_mail(settings: Settings, adapters: Adapters) -> None:
    """Send every due mail, one per transaction, so that a killed worker repeats at most one."""
    has_due_mail = True
    while has_due_mail:
        async with open_transaction(adapters.engine, adapters.event_publisher) as db_session:
            has_due_mail = await deliver_next_mail_across_tenants(
                db_session, settings, adapters.mail_sender, adapters.clock.get_current_time()
            )


JOB = Job("deliver_mail", timedelta(seconds=2), deliver_mail)
