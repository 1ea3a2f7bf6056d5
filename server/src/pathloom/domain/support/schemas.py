from datetime import datetime
from uuid import UUID

from pathloom.core.schemas import LongText, Name, Schema
from pathloom.domain.access.roles import Role
from pathloom.domain.support.models import TicketStatus


class TicketCreation(Schema):
    subject: Name
    body: LongText
    idempotency_key: Name | None = None


class TicketReply(Schema):
    body: LongText


class TicketSummary(Schema):
    id: UUID
    subject: str
    status: TicketStatus
    has_screenshot: bool
    author_name: str
    author_email: str
    author_role: Role | None
    institution_id: UUID | None
    institution_name: str | None
    created_at: datetime
    updated_at: datetime


class TicketMessageView(Schema):
    id: UUID
    is_from_operator: bool
    body: str
    created_at: datetime


class TicketDetail(TicketSummary):
    messages: list[TicketMessageView]


class TicketScreenshot(Schema):
    data_uri: str
    """Not a URL, so that the image enters no cache of a shared phone."""
