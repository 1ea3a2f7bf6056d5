"""Concurrent requests share the two statements that an exam runs most often."""

import asyncio
from collections.abc import Awaitable, Callable, Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from pathloom.api.autocommit import get_autocommit_engine
from pathloom.core.adapters import Adapters
from pathloom.core.batcher import Batcher, ItemT, ResultT
from pathloom.core.database import open_transaction
from pathloom.core.errors import DomainError
from pathloom.domain.access.principal import UserPrincipal
from pathloom.domain.attempts.answers import AnswerWrite, save_answers_across_tenants
from pathloom.domain.auth.principals import resolve_login_sessions

BATCH_TIMEOUT_SECONDS = 10


@dataclass(frozen=True)
class Batchers:
    principals: Batcher[UUID, UserPrincipal | DomainError]
    answer_writes: Batcher[AnswerWrite, bool]

    async def load_principal(self, login_session_id: UUID) -> UserPrincipal:
        result = await self.principals.process_item(login_session_id)
        if isinstance(result, DomainError):
            raise result
        return result


def create_batchers(adapters: Adapters) -> Batchers:
    return Batchers(
        principals=_create_batcher(adapters, resolve_login_sessions),
        answer_writes=_create_batcher(adapters, save_answers_across_tenants),
    )


def _create_batcher(
    adapters: Adapters,
    run_statement: Callable[
        [AsyncSession, Sequence[ItemT], datetime], Awaitable[Sequence[ResultT]]
    ],
) -> Batcher[ItemT, ResultT]:
    engine = get_autocommit_engine(adapters.engine)

    async def process_batch(items: Sequence[ItemT]) -> Sequence[ResultT]:
        # A connection that never answers would otherwise block every later batch.
        async with (
            asyncio.timeout(BATCH_TIMEOUT_SECONDS),
            open_transaction(engine, adapters.event_publisher) as db_session,
        ):
            return await run_statement(db_session, items, adapters.clock.get_current_time())

    return Batcher(process_batch)
