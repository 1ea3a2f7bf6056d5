import asyncio
import logging

import socketio
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession

from pathloom.core.clock import Clock
from pathloom.core.events import LiveEvent
from pathloom.domain.live_events.recipients import find_recipients

COALESCING_INTERVAL_SECONDS = 1.0

logger = logging.getLogger(__name__)


class SocketEventPublisher:
    """Emits an event at once, then coalesces further ones into one batch per interval."""

    def __init__(self, engine: AsyncEngine, clock: Clock, emitter: socketio.AsyncManager) -> None:
        self._engine = engine
        self._clock = clock
        self._emitter = emitter
        self._pending_events: set[LiveEvent] = set()
        self._drain_task: asyncio.Task[None] | None = None

    def publish_event(self, event: LiveEvent) -> None:
        self._pending_events.add(event)
        if self._drain_task is None or self._drain_task.done():
            self._drain_task = asyncio.create_task(self._drain_events())

    async def wait_until_drained(self) -> None:
        if self._drain_task:
            await self._drain_task

    async def _drain_events(self) -> None:
        while self._pending_events:
            events, self._pending_events = self._pending_events, set()
            try:
                await self._emit_events(events)
            except Exception:
                # The data is committed, and clients reload it on their next poll.
                logger.exception("failed to emit %d live events", len(events))
            await asyncio.sleep(COALESCING_INTERVAL_SECONDS)

    async def _emit_events(self, events: set[LiveEvent]) -> None:
        async with AsyncSession(self._engine) as db_session:
            recipients = await find_recipients(db_session, events, self._clock.get_current_time())
        for (name, assignment_id), login_session_ids in recipients.items():
            payload = {"assignmentId": str(assignment_id)} if assignment_id else {}
            rooms = [str(login_session_id) for login_session_id in login_session_ids]
            await self._emitter.emit(name, payload, namespace="/", room=rooms)
