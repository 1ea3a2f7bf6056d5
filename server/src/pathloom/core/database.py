from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from sqlalchemy import make_url
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession, create_async_engine

from pathloom.core.events import EventPublisher, pop_queued_events

POOL_SIZE = 10


def create_database_engine(database_url: str) -> AsyncEngine:
    return create_async_engine(
        make_url(database_url).set(drivername="postgresql+asyncpg"),
        pool_size=POOL_SIZE,
        max_overflow=0,
        # Bound parameters hold personal data, which must stay out of logged exceptions.
        hide_parameters=True,
    )


@asynccontextmanager
async def open_transaction(
    engine: AsyncEngine, event_publisher: EventPublisher
) -> AsyncIterator[AsyncSession]:
    """Commit on exit, then publish the queued events. An exception discards both."""
    async with AsyncSession(engine, expire_on_commit=False) as db_session:
        yield db_session
        await db_session.commit()
        for event in pop_queued_events(db_session):
            event_publisher.publish_event(event)
