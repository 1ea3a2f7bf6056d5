"""These notifications quote nothing from a ticket, so deleting the ticket erases all its text."""

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from pathloom.domain.memberships.models import Membership, MembershipStatus
from pathloom.domain.notifications.models import NotificationKind
from pathloom.domain.notifications.service import (
    NotificationContent,
    notify_members,
    notify_operators,
    notify_user,
)
from pathloom.domain.support.models import SupportTicket


async def notify_support_team(db_session: AsyncSession, ticket: SupportTicket, title: str) -> None:
    await notify_operators(db_session, _build_content(ticket, title), ticket.updated_at)


async def notify_author(db_session: AsyncSession, ticket: SupportTicket, title: str) -> None:
    """Address the author's membership while it is active, so that the mail has its brand."""
    content = _build_content(ticket, title)
    membership_id = await db_session.scalar(
        select(Membership.id).filter_by(id=ticket.membership_id, status=MembershipStatus.ACTIVE)
    )
    if membership_id:
        await notify_members(db_session, [membership_id], content, ticket.updated_at)
    else:
        await notify_user(db_session, ticket.user_id, content, ticket.updated_at)


def _build_content(ticket: SupportTicket, title: str) -> NotificationContent:
    return NotificationContent(
        NotificationKind.SUPPORT,
        title=title,
        body="Open the ticket to read the conversation.",
        link_path=f"support/{ticket.id}",
    )
