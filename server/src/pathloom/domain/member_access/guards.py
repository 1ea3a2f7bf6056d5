from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from pathloom.core.errors import NotFoundError
from pathloom.domain.access.principal import Principal
from pathloom.domain.groups.scope import build_scope_filter
from pathloom.domain.institutions.service import lock_institution
from pathloom.domain.member_access.errors import LastAdminError
from pathloom.domain.memberships.models import Membership, MembershipStatus
from pathloom.domain.memberships.queries import list_active_admin_ids


async def lock_managed_membership(
    db_session: AsyncSession, principal: Principal, membership_id: UUID
) -> Membership:
    """Lock any membership for an admin, or a candidate in scope for a group manager.

    The institution is locked first, so that two admins cannot remove each other at once.
    """
    await lock_institution(db_session, principal.institution_id)
    membership = await db_session.scalar(
        select(Membership)
        .where(
            Membership.id == membership_id,
            Membership.institution_id == principal.institution_id,
            Membership.status != MembershipStatus.ANONYMIZED,
            build_scope_filter(principal, Membership.id),
        )
        .with_for_update(of=Membership, key_share=True)
    )
    if membership is None:
        raise NotFoundError(f"membership {membership_id} does not exist")
    return membership


async def refuse_last_admin_removal(db_session: AsyncSession, membership: Membership) -> None:
    if await list_active_admin_ids(db_session, membership.institution_id) == [membership.id]:
        raise LastAdminError(f"membership {membership.id} is the last active admin")
