from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from pathloom.core.errors import RateLimitedError
from pathloom.core.queries import match_any
from pathloom.domain.access.principal import Principal, require_active_institution
from pathloom.domain.access.roles import Role
from pathloom.domain.institutions.models import Institution
from pathloom.domain.member_access.errors import InvitationNotOpenError
from pathloom.domain.member_access.guards import lock_managed_membership
from pathloom.domain.memberships.models import Membership, MembershipStatus
from pathloom.domain.notifications.models import Notification, NotificationKind
from pathloom.domain.notifications.service import NotificationContent, notify_members

RESEND_WINDOW = timedelta(minutes=10)
MAX_INVITATIONS_PER_WINDOW = 3

ROLE_PHRASES = {
    Role.ADMIN: "an administrator",
    Role.GROUP_MANAGER: "a group manager",
    Role.MENTOR: "a mentor",
    Role.CANDIDATE: "a candidate",
}


def build_invitation_content(institution: Institution, role: Role) -> NotificationContent:
    return NotificationContent(
        NotificationKind.INVITE,
        title=f"You are invited to {institution.name}",
        body=f"{institution.name} invited you to its career center as {ROLE_PHRASES[role]}.",
    )


async def send_invitations(
    db_session: AsyncSession,
    principal: Principal,
    membership_ids: Sequence[UUID],
    current_time: datetime,
) -> None:
    institution = await db_session.get_one(Institution, principal.institution_id)
    await send_institution_invitations(db_session, institution, membership_ids, current_time)


async def send_institution_invitations(
    db_session: AsyncSession,
    institution: Institution,
    membership_ids: Sequence[UUID],
    current_time: datetime,
) -> None:
    """Queue a mail for each of `membership_ids` that is invited, with one insert per role."""
    ids_by_role = await db_session.execute(
        select(Membership.role, func.array_agg(Membership.id))
        .where(
            Membership.institution_id == institution.id,
            Membership.status == MembershipStatus.INVITED,
            match_any(Membership.id, membership_ids),
        )
        .group_by(Membership.role)
    )
    for role, invited_ids in ids_by_role:
        content = build_invitation_content(institution, role)
        await notify_members(db_session, invited_ids, content, current_time)


async def resend_invitation(
    db_session: AsyncSession, principal: Principal, membership_id: UUID, current_time: datetime
) -> None:
    membership = await lock_managed_membership(db_session, principal, membership_id)
    require_active_institution(principal)
    if membership.status is not MembershipStatus.INVITED:
        raise InvitationNotOpenError(f"membership {membership_id} is {membership.status}")
    recent_counts = await db_session.scalars(
        select(func.count()).where(
            Notification.membership_id == membership_id,
            Notification.kind == NotificationKind.INVITE,
            # Mail about an assignment has the same kind, and links to its screen.
            Notification.link_path.is_(None),
            Notification.created_at > current_time - RESEND_WINDOW,
        )
    )
    if recent_counts.one() >= MAX_INVITATIONS_PER_WINDOW:
        raise RateLimitedError(
            f"membership {membership_id} had {MAX_INVITATIONS_PER_WINDOW} invitations "
            f"within {RESEND_WINDOW}"
        )
    await send_invitations(db_session, principal, [membership_id], current_time)
