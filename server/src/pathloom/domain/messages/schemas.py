from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from pathloom.core.schemas import SINGLE_LINE_PATTERN, LongText, Schema, constrain_text
from pathloom.domain.connections.models import ConnectionStatus
from pathloom.domain.connections.schemas import MentoringParticipant


class NewMessage(Schema):
    body: LongText
    idempotency_key: Annotated[str, constrain_text(1, 100, SINGLE_LINE_PATTERN)]


class ReadReceipt(Schema):
    position: int = Field(ge=1, lt=2**31, description="The last message that was shown.")


class ThreadMessage(Schema):
    id: UUID
    position: int
    sender_id: UUID
    body: str
    idempotency_key: str
    sent_at: datetime
    read_at: datetime | None


class Conversation(Schema):
    connection_id: UUID
    connection_status: ConnectionStatus
    partner: MentoringParticipant
    can_send: bool
    can_request_session: bool
    unread_count: int
    last_message: ThreadMessage | None


class UnreadMessages(Schema):
    unread_count: int
