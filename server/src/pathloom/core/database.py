from collections.abc import AsyncIterator, Mapping
from contextlib import asynccontextmanager
from typing import TypeVarTuple

from sqlalchemy import Result, make_url
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession, create_async_engine
from sqlalchemy.orm import Session
from sqlalchemy.sql.selectable import TypedReturnsRows

from pathloom.core.events import EventPublisher, pop_queued_events

POOL_SIZE = 10
PLANNER_SETTINGS = {
    # Compiling one of our queries takes longer than running it.
    "jit": "off",
    # The default assumes a spinning disk, and scans a whole table to find one class.
    "random_page_cost": "1.1",
}

ColumnTs = TypeVarTuple("ColumnTs")


def create_database_engine(database_url: str, *, statement_timeout_ms: int = 0) -> AsyncEngine:
    """A `statement_timeout_ms` of 0 lets a statement run for any time."""
    server_settings = PLANNER_SETTINGS | {"statement_timeout": str(statement_timeout_ms)}
    return create_async_engine(
        make_url(database_url).set(drivername="postgresql+asyncpg"),
        pool_size=POOL_SIZE,
        max_overflow=0,
        # The last used connection has the prepared statements and warm caches.
        pool_use_lifo=True,
        # Bound parameters hold personal data, which must stay out of logged exceptions.
        hide_parameters=True,
        connect_args={"server_settings": server_settings},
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


async def execute_without_orm(
    db_session: AsyncSession,
    statement: TypedReturnsRows[*ColumnTs],
    parameters: Mapping[str, object],
) -> Result[*ColumnTs]:
    """Flush, then run a `statement` that loads no model. It halves the cost of a small query."""

    def execute_statement(session: Session) -> Result[*ColumnTs]:
        session.flush()
        return session.connection().execute(statement, parameters)

    return await db_session.run_sync(execute_statement)
