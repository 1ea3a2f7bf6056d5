import importlib
import pkgutil
from datetime import timedelta
from random import Random

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from dev.demo import steps
from dev.demo.context import DemoContext
from pathloom.core.clock import SystemClock
from pathloom.core.database import create_database_engine
from pathloom.core.settings import Settings
from pathloom.domain.notifications.models import DeliveryStatus, Notification
from pathloom.domain.users.models import User

MAX_UNREAD_AGE = timedelta(days=2)


async def seed_empty_database(settings: Settings) -> None:
    """Run every module of `steps` in name order, in one transaction, unless a user exists."""
    engine = create_database_engine(settings.database_url)
    async with AsyncSession(engine, expire_on_commit=False) as db_session, db_session.begin():
        if await db_session.scalar(select(User.id).limit(1)) is None:
            await _run_steps(db_session, settings)
    await engine.dispose()


async def _run_steps(db_session: AsyncSession, settings: Settings) -> None:
    current_time = SystemClock().get_current_time()
    for module_info in pkgutil.iter_modules(steps.__path__):
        step = importlib.import_module(f"{steps.__name__}.{module_info.name}")
        await step.seed_data(
            DemoContext(db_session, settings, current_time, Random(module_info.name))
        )
    # The demo's history counts as delivered, so the console shows only new mail.
    await db_session.execute(
        update(Notification)
        .where(Notification.status == DeliveryStatus.PENDING)
        .values(status=DeliveryStatus.SENT, sent_at=Notification.created_at)
    )
    await db_session.execute(
        update(Notification)
        .where(Notification.created_at < current_time - MAX_UNREAD_AGE)
        .values(read_at=Notification.created_at)
    )
