"""Request-scoped values. A dependency is async, because FastAPI runs a plain one in a thread."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import datetime
from typing import Annotated

from fastapi import Depends, Query, Request
from sqlalchemy.ext.asyncio import AsyncSession

from pathloom.api.autocommit import get_request_engine
from pathloom.api.batchers import Batchers
from pathloom.core.adapters import Adapters
from pathloom.core.database import open_transaction
from pathloom.core.pagination import DEFAULT_PAGE_SIZE, MAX_PAGE_SIZE, PageRequest
from pathloom.core.settings import Settings


async def get_settings(request: Request) -> Settings:
    settings: Settings = request.app.state.settings
    return settings


async def get_adapters(request: Request) -> Adapters:
    adapters: Adapters = request.app.state.adapters
    return adapters


async def get_current_time(request: Request) -> datetime:
    return (await get_adapters(request)).clock.get_current_time()


def get_arrival_time(request: Request) -> datetime:
    """Return when an authenticated request was received, before any wait for the database."""
    arrival_time: datetime = request.state.arrival_time
    return arrival_time


def get_batchers(request: Request) -> Batchers:
    batchers: Batchers = request.app.state.batchers
    return batchers


@asynccontextmanager
async def open_request_transaction(request: Request) -> AsyncIterator[AsyncSession]:
    adapters = await get_adapters(request)
    engine = get_request_engine(request, adapters.engine)
    async with (
        request.app.state.request_queue.acquire_slot(),
        open_transaction(engine, adapters.event_publisher) as db_session,
    ):
        yield db_session


async def provide_db_session(request: Request) -> AsyncIterator[AsyncSession]:
    async with open_request_transaction(request) as db_session:
        yield db_session


async def parse_page_request(
    cursor: Annotated[str | None, Query(max_length=1000)] = None,
    limit: Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)] = DEFAULT_PAGE_SIZE,
) -> PageRequest:
    return PageRequest(cursor, limit)


AppSettings = Annotated[Settings, Depends(get_settings)]
AppAdapters = Annotated[Adapters, Depends(get_adapters)]
CurrentTime = Annotated[datetime, Depends(get_current_time)]
PageQuery = Annotated[PageRequest, Depends(parse_page_request)]
# The function scope commits before the response is sent, so a 2xx means that the write is durable.
DbSession = Annotated[AsyncSession, Depends(provide_db_session, scope="function")]
