"""Live events. They carry IDs only: a client that receives one reloads over HTTP."""

from dataclasses import dataclass
from typing import Literal, Protocol
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession


@dataclass(frozen=True)
class ProgressEvent:
    """Reaches the admins, and the group managers whose scope holds `candidate_id`."""

    name: Literal["progress.updated", "attempt.state"]
    institution_id: UUID
    assignment_id: UUID
    candidate_id: UUID


@dataclass(frozen=True)
class MemberEvent:
    """Reaches the login sessions of `membership_ids`."""

    name: Literal["notification.created", "message.created", "payment.updated"]
    membership_ids: tuple[UUID, ...]


@dataclass(frozen=True)
class UserEvent:
    """Reaches the login sessions of `user_id`, in any role."""

    name: Literal["notification.created"]
    user_id: UUID


LiveEvent = ProgressEvent | MemberEvent | UserEvent


class EventPublisher(Protocol):
    def publish_event(self, event: LiveEvent) -> None:
        """Accept `event` for delivery without blocking or raising."""

    async def wait_until_drained(self) -> None:
        """Return once every accepted event has been handled."""


def queue_event(db_session: AsyncSession, event: LiveEvent) -> None:
    """Publish `event` once the transaction of `db_session` has committed."""
    db_session.info.setdefault("events", []).append(event)


def pop_queued_events(db_session: AsyncSession) -> list[LiveEvent]:
    return list(db_session.info.pop("events", []))
