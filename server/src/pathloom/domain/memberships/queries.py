from uuid import UUID

from sqlalchemy import ColumnElement, and_, select
from sqlalchemy.ext.asyncio import AsyncSession

from pathloom.domain.access.roles import Role
from pathloom.domain.memberships.models import Membership, MembershipStatus

IS_ACTIVE_ADMIN = (Membership.role == Role.ADMIN) & (Membership.status == MembershipStatus.ACTIVE)


def build_candidate_filter(institution_id: UUID) -> ColumnElement[bool]:
    """Match the institution's candidates, including deactivated but not anonymized ones."""
    return and_(
        Membership.institution_id == institution_id,
        Membership.role == Role.CANDIDATE,
        Membership.status != MembershipStatus.ANONYMIZED,
    )


async def list_active_admin_ids(db_session: AsyncSession, institution_id: UUID) -> list[UUID]:
    admin_ids = await db_session.scalars(
        select(Membership.id).where(Membership.institution_id == institution_id, IS_ACTIVE_ADMIN)
    )
    return list(admin_ids)
