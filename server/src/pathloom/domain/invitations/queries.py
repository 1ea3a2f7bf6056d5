from datetime import datetime
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession

from pathloom.core.encryption import hash_code
from pathloom.core.pagination import Page, PageRequest, fetch_page
from pathloom.core.settings import Settings
from pathloom.domain.access.roles import InstitutionStatus
from pathloom.domain.codes.models import MailedCode
from pathloom.domain.codes.service import normalize_code
from pathloom.domain.institutions.models import Institution
from pathloom.domain.institutions.schemas import Branding
from pathloom.domain.invitations.schemas import OwnMembership
from pathloom.domain.memberships.models import Membership, MembershipStatus
from pathloom.domain.users.models import User

# The invitations of a pending or suspended institution are held.
IS_OPEN_INVITATION = (Membership.status == MembershipStatus.INVITED) & (
    Institution.status == InstitutionStatus.ACTIVE
)


def select_own_memberships(user: User) -> Select[Membership]:
    """Select the active memberships of `user` and the open invitations to their email."""
    is_active = (Membership.user_id == user.id) & (Membership.status == MembershipStatus.ACTIVE)
    is_invited = (Membership.email == user.email) & IS_OPEN_INVITATION
    return select(Membership).join(Institution).where(is_active | is_invited)


async def list_own_memberships_across_tenants(
    db_session: AsyncSession, user_id: UUID, page_request: PageRequest
) -> Page[OwnMembership]:
    user = await db_session.get_one(User, user_id)
    return await fetch_page(
        db_session,
        select_own_memberships(user).add_columns(Institution),
        page_request,
        sort_columns=[Institution.name, Membership.role, Membership.id],
        build_item=lambda row: OwnMembership(
            id=row.Membership.id,
            role=row.Membership.role,
            is_invitation=row.Membership.status is MembershipStatus.INVITED,
            institution=Branding.model_validate(row.Institution),
        ),
    )


async def find_invitation_by_code_across_tenants(
    db_session: AsyncSession, settings: Settings, code: str, current_time: datetime
) -> Membership | None:
    memberships = await db_session.scalars(
        select(Membership)
        .join(Institution)
        .join(MailedCode, MailedCode.membership_id == Membership.id)
        .where(
            MailedCode.code_hash == hash_code(settings, normalize_code(code)),
            MailedCode.expires_at > current_time,
            IS_OPEN_INVITATION,
        )
    )
    return memberships.first()
