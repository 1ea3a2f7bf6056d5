from base64 import b64encode
from uuid import UUID

from sqlalchemy import ColumnElement, select, true
from sqlalchemy.ext.asyncio import AsyncSession

from pathloom.core.errors import NotFoundError
from pathloom.core.pagination import AnySelect, Page, PageRequest, fetch_page
from pathloom.domain.access.principal import UserPrincipal
from pathloom.domain.access.roles import Role
from pathloom.domain.institutions.models import Institution
from pathloom.domain.memberships.models import Membership
from pathloom.domain.support.models import SupportTicket, TicketMessage, TicketStatus
from pathloom.domain.support.schemas import (
    TicketDetail,
    TicketMessageView,
    TicketScreenshot,
    TicketSummary,
)
from pathloom.domain.users.models import User


def build_ticket_filter(principal: UserPrincipal) -> ColumnElement[bool]:
    """An operator reads every ticket, and anyone else only their own."""
    return true() if principal.role is Role.OPERATOR else SupportTicket.user_id == principal.user_id


async def list_tickets(
    db_session: AsyncSession,
    principal: UserPrincipal,
    status: TicketStatus | None,
    page_request: PageRequest,
) -> Page[TicketSummary]:
    """List the latest first. Open tickets are a queue, so there the longest wait is first."""
    statement = _select_tickets(principal)
    if status:
        statement = statement.where(SupportTicket.status == status)
    return await fetch_page(
        db_session,
        statement,
        page_request,
        sort_columns=[SupportTicket.updated_at, SupportTicket.id],
        is_descending=status is not TicketStatus.OPEN,
        build_item=TicketSummary.model_validate,
    )


async def get_ticket(
    db_session: AsyncSession, principal: UserPrincipal, ticket_id: UUID
) -> TicketDetail:
    result = await db_session.execute(
        _select_tickets(principal).where(SupportTicket.id == ticket_id)
    )
    row = result.one_or_none()
    if row is None:
        raise NotFoundError(f"ticket {ticket_id} does not exist")
    messages = await list_ticket_messages(db_session, ticket_id)
    return TicketDetail(
        **dict(TicketSummary.model_validate(row)),
        messages=[TicketMessageView.model_validate(message) for message in messages],
    )


async def list_ticket_messages(db_session: AsyncSession, ticket_id: UUID) -> list[TicketMessage]:
    messages = await db_session.scalars(
        select(TicketMessage).filter_by(ticket_id=ticket_id).order_by(TicketMessage.position)
    )
    return list(messages)


async def get_screenshot(
    db_session: AsyncSession, principal: UserPrincipal, ticket_id: UUID
) -> TicketScreenshot:
    screenshot_jpeg = await db_session.scalar(
        select(SupportTicket.screenshot_jpeg).where(
            SupportTicket.id == ticket_id, build_ticket_filter(principal)
        )
    )
    if screenshot_jpeg is None:
        raise NotFoundError(f"screenshot of ticket {ticket_id} does not exist")
    return TicketScreenshot(
        data_uri=f"data:image/jpeg;base64,{b64encode(screenshot_jpeg).decode()}"
    )


def _select_tickets(principal: UserPrincipal) -> AnySelect:
    return (
        select(
            SupportTicket.id,
            SupportTicket.subject,
            SupportTicket.status,
            SupportTicket.screenshot_jpeg.is_not(None).label("has_screenshot"),
            SupportTicket.created_at,
            SupportTicket.updated_at,
            User.full_name.label("author_name"),
            User.email.label("author_email"),
            Membership.role.label("author_role"),
            Membership.institution_id,
            Institution.name.label("institution_name"),
        )
        .join(User, User.id == SupportTicket.user_id)
        .outerjoin(Membership, Membership.id == SupportTicket.membership_id)
        .outerjoin(Institution, Institution.id == Membership.institution_id)
        .where(build_ticket_filter(principal))
    )
