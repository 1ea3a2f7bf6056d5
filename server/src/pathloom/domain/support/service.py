from datetime import datetime
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from pathloom.core.errors import NotFoundError
from pathloom.domain.access.principal import Principal, UserPrincipal
from pathloom.domain.access.roles import Role
from pathloom.domain.images.encoding import encode_screenshot_jpeg
from pathloom.domain.support.errors import TicketClosedError, TicketFullError, TooManyTicketsError
from pathloom.domain.support.models import SupportTicket, TicketMessage, TicketStatus
from pathloom.domain.support.notifications import notify_author, notify_support_team
from pathloom.domain.support.queries import build_ticket_filter, get_ticket, list_ticket_messages
from pathloom.domain.support.schemas import TicketCreation, TicketDetail
from pathloom.domain.users.service import lock_user

MAX_OPEN_TICKET_COUNT = 10
MAX_MESSAGE_COUNT = 100


async def create_ticket(
    db_session: AsyncSession,
    principal: UserPrincipal,
    creation: TicketCreation,
    *,
    screenshot_upload: bytes | None,
    current_time: datetime,
) -> TicketDetail:
    """Open a ticket. A repeated `idempotency_key` returns the first one."""
    # The lock serializes one author's requests, for the retry lookup and the limit.
    await lock_user(db_session, principal.user_id)
    if ticket_id := await _find_retried_ticket_id(db_session, principal, creation):
        return await get_ticket(db_session, principal, ticket_id)
    await _check_open_ticket_count(db_session, principal)
    ticket = SupportTicket(
        user_id=principal.user_id,
        membership_id=principal.membership_id if isinstance(principal, Principal) else None,
        subject=creation.subject,
        status=TicketStatus.OPEN,
        idempotency_key=creation.idempotency_key,
        created_at=current_time,
        updated_at=current_time,
    )
    if screenshot_upload is not None:
        ticket.screenshot_jpeg = await encode_screenshot_jpeg(screenshot_upload)
    db_session.add(ticket)
    await db_session.flush()
    db_session.add(_build_message(ticket, creation.body, position=0, is_from_operator=False))
    await notify_support_team(db_session, ticket, "A new support ticket")
    return await get_ticket(db_session, principal, ticket.id)


async def reply_to_ticket(
    db_session: AsyncSession,
    principal: UserPrincipal,
    ticket_id: UUID,
    body: str,
    current_time: datetime,
) -> TicketDetail:
    """Add a reply. One that repeats the last message is a retry, and adds nothing."""
    ticket = await _lock_ticket(db_session, principal, ticket_id)
    if ticket.status is TicketStatus.CLOSED:
        raise TicketClosedError(f"ticket {ticket_id} is closed")
    messages = await list_ticket_messages(db_session, ticket_id)
    is_from_operator = principal.role is Role.OPERATOR
    if (messages[-1].body, messages[-1].is_from_operator) == (body, is_from_operator):
        return await get_ticket(db_session, principal, ticket_id)
    if len(messages) >= MAX_MESSAGE_COUNT:
        raise TicketFullError(f"ticket {ticket_id} has {MAX_MESSAGE_COUNT} messages")
    ticket.updated_at = current_time
    db_session.add(
        _build_message(ticket, body, position=len(messages), is_from_operator=is_from_operator)
    )
    if is_from_operator:
        ticket.status = TicketStatus.ANSWERED
        await notify_author(db_session, ticket, "Support has answered your ticket")
    elif ticket.status is TicketStatus.ANSWERED:
        ticket.status = TicketStatus.OPEN
        await notify_support_team(db_session, ticket, "A new reply to a support ticket")
    return await get_ticket(db_session, principal, ticket_id)


async def close_ticket(
    db_session: AsyncSession, principal: UserPrincipal, ticket_id: UUID, current_time: datetime
) -> TicketDetail:
    ticket = await _lock_ticket(db_session, principal, ticket_id)
    if ticket.status is not TicketStatus.CLOSED:
        ticket.status = TicketStatus.CLOSED
        ticket.updated_at = current_time
        if principal.user_id != ticket.user_id:
            await notify_author(db_session, ticket, "Support has closed your ticket")
    return await get_ticket(db_session, principal, ticket_id)


async def _find_retried_ticket_id(
    db_session: AsyncSession, principal: UserPrincipal, creation: TicketCreation
) -> UUID | None:
    if creation.idempotency_key is None:
        return None
    ticket_ids = await db_session.scalars(
        select(SupportTicket.id).filter_by(
            user_id=principal.user_id, idempotency_key=creation.idempotency_key
        )
    )
    return ticket_ids.one_or_none()


async def _check_open_ticket_count(db_session: AsyncSession, principal: UserPrincipal) -> None:
    open_counts = await db_session.scalars(
        select(func.count()).where(
            SupportTicket.user_id == principal.user_id, SupportTicket.status == TicketStatus.OPEN
        )
    )
    if open_counts.one() >= MAX_OPEN_TICKET_COUNT:
        raise TooManyTicketsError(
            f"user {principal.user_id} has {MAX_OPEN_TICKET_COUNT} open tickets"
        )


async def _lock_ticket(
    db_session: AsyncSession, principal: UserPrincipal, ticket_id: UUID
) -> SupportTicket:
    ticket = await db_session.scalar(
        select(SupportTicket)
        .where(SupportTicket.id == ticket_id, build_ticket_filter(principal))
        .with_for_update()
    )
    if ticket is None:
        raise NotFoundError(f"ticket {ticket_id} does not exist")
    return ticket


def _build_message(
    ticket: SupportTicket, body: str, *, position: int, is_from_operator: bool
) -> TicketMessage:
    return TicketMessage(
        ticket_id=ticket.id,
        position=position,
        is_from_operator=is_from_operator,
        body=body,
        created_at=ticket.updated_at,
    )
