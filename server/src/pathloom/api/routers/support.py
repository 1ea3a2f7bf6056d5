from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, File, UploadFile

from pathloom.api.dependencies import CurrentTime, DbSession, PageQuery
from pathloom.api.image_uploads import read_screenshot_upload
from pathloom.api.policies import AnyUser
from pathloom.core.pagination import Page
from pathloom.domain.support import queries, service
from pathloom.domain.support.models import TicketStatus
from pathloom.domain.support.schemas import (
    TicketCreation,
    TicketDetail,
    TicketReply,
    TicketScreenshot,
    TicketSummary,
)

router = APIRouter(prefix="/tickets")


class TicketForm(TicketCreation):
    screenshot: UploadFile | None = None


@router.get("")
async def list_tickets(
    db_session: DbSession,
    principal: AnyUser,
    page_request: PageQuery,
    status: TicketStatus | None = None,
) -> Page[TicketSummary]:
    """List the caller's own tickets, or every ticket for an operator."""
    return await queries.list_tickets(db_session, principal, status, page_request)


@router.post("", status_code=201)
async def create_ticket(
    db_session: DbSession,
    principal: AnyUser,
    form: Annotated[TicketForm, File()],
    current_time: CurrentTime,
) -> TicketDetail:
    screenshot_upload = await read_screenshot_upload(form.screenshot)
    return await service.create_ticket(
        db_session, principal, form, screenshot_upload=screenshot_upload, current_time=current_time
    )


@router.get("/{ticket_id}")
async def get_ticket(db_session: DbSession, principal: AnyUser, ticket_id: UUID) -> TicketDetail:
    return await queries.get_ticket(db_session, principal, ticket_id)


@router.get("/{ticket_id}/screenshot")
async def get_ticket_screenshot(
    db_session: DbSession, principal: AnyUser, ticket_id: UUID
) -> TicketScreenshot:
    return await queries.get_screenshot(db_session, principal, ticket_id)


@router.post("/{ticket_id}/replies", status_code=201)
async def reply_to_ticket(
    db_session: DbSession,
    principal: AnyUser,
    ticket_id: UUID,
    reply: TicketReply,
    current_time: CurrentTime,
) -> TicketDetail:
    return await service.reply_to_ticket(db_session, principal, ticket_id, reply.body, current_time)


@router.post("/{ticket_id}/close")
async def close_ticket(
    db_session: DbSession, principal: AnyUser, ticket_id: UUID, current_time: CurrentTime
) -> TicketDetail:
    return await service.close_ticket(db_session, principal, ticket_id, current_time)
