from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlalchemy.ext.asyncio import AsyncSession

from pathloom.core.errors import NotFoundError
from pathloom.core.pagination import AnyRow, AnySelect, Page, PageRequest, fetch_page
from pathloom.domain.access.principal import Principal
from pathloom.domain.access.roles import Role
from pathloom.domain.candidates.search import build_search_filter
from pathloom.domain.groups.models import Group, GroupManager
from pathloom.domain.memberships.models import Membership, MembershipStatus
from pathloom.domain.staff.schemas import StaffMember, StaffSummary


async def list_staff(
    db_session: AsyncSession, principal: Principal, search: str, page_request: PageRequest
) -> Page[StaffMember]:
    """List current staff by role and name, then the deactivated."""
    statement = _select_staff(principal).where(build_search_filter(search))
    is_deactivated = Membership.status == MembershipStatus.DEACTIVATED
    return await fetch_page(
        db_session,
        statement,
        page_request,
        sort_columns=[is_deactivated, Membership.role, Membership.full_name, Membership.id],
        build_item=_build_staff_member,
    )


async def get_staff_member(
    db_session: AsyncSession, principal: Principal, membership_id: UUID
) -> StaffMember:
    result = await db_session.execute(
        _select_staff(principal).where(Membership.id == membership_id)
    )
    row = result.one_or_none()
    if row is None:
        raise NotFoundError(f"staff membership {membership_id} does not exist")
    return _build_staff_member(row)


def _select_staff(principal: Principal) -> AnySelect:
    group_json = func.json_build_object("id", Group.id, "name", Group.name)
    groups = (
        select(func.json_agg(aggregate_order_by(group_json, Group.name)))
        .join_from(GroupManager, Group)
        .where(GroupManager.manager_id == Membership.id)
    )
    return select(Membership, groups.label("groups")).where(
        Membership.institution_id == principal.institution_id,
        Membership.role != Role.CANDIDATE,
        Membership.status != MembershipStatus.ANONYMIZED,
    )


def _build_staff_member(row: AnyRow) -> StaffMember:
    return StaffMember(**dict(StaffSummary.model_validate(row.Membership)), groups=row.groups or [])
