"""Which groups and candidates a principal may see: an admin all, a manager their subtrees."""

from collections import defaultdict
from collections.abc import Collection
from uuid import UUID

from sqlalchemy import CTE, ColumnElement, Select, bindparam, select, true
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from pathloom.core.database import execute_without_orm
from pathloom.core.errors import NotFoundError
from pathloom.core.queries import IdValue, match_any, match_selected
from pathloom.domain.access.principal import Principal
from pathloom.domain.access.roles import Role
from pathloom.domain.groups.models import Group, GroupCandidate, GroupManager
from pathloom.domain.memberships.models import Membership

GroupIds = Collection[IdValue] | Select[UUID]

GROUP_ID = bindparam("group_id", type_=Group.id.type)


def select_subtree_ids(root_ids: GroupIds) -> Select[UUID]:
    """Select `root_ids` and the IDs of their descendants."""
    roots = select(Group.id).where(Group.id.in_(root_ids)).cte(recursive=True)
    subtree = roots.union(select(Group.id).join(roots, Group.parent_id == roots.c.id))
    return select(subtree.c.id)


def select_subtrees(root_filter: ColumnElement[bool]) -> CTE:
    """Pair each `root_id` that `root_filter` admits with every `group_id` of its subtree."""
    roots = (
        select(Group.id.label("root_id"), Group.id.label("group_id"))
        .where(root_filter)
        .cte(recursive=True)
    )
    return roots.union_all(
        select(roots.c.root_id, Group.id).join(Group, Group.parent_id == roots.c.group_id)
    )


def select_candidate_ids(group_ids: Collection[UUID] | Select[UUID]) -> Select[UUID]:
    """Select the candidates directly in `group_ids`, for use with `IN`. IDs may repeat."""
    is_in_groups = (
        match_selected(GroupCandidate.group_id, group_ids)
        if isinstance(group_ids, Select)
        else match_any(GroupCandidate.group_id, group_ids)
    )
    return select(GroupCandidate.candidate_id).where(is_in_groups).correlate(None)


def select_containing_group_ids(candidate_id: UUID) -> Select[UUID]:
    """Select the groups of `candidate_id` and their ancestors."""
    own_groups = (
        select(Group.id, Group.parent_id)
        .join(GroupCandidate, GroupCandidate.group_id == Group.id)
        .where(GroupCandidate.candidate_id == candidate_id)
        .cte(recursive=True)
    )
    groups = own_groups.union(
        select(Group.id, Group.parent_id).join(own_groups, Group.id == own_groups.c.parent_id)
    )
    return select(groups.c.id)


def select_visible_group_ids(principal: Principal) -> Select[UUID]:
    return _select_visible_ids(principal.role, principal.institution_id, principal.membership_id)


def _select_visible_ids(
    role: Role, institution_id: IdValue, membership_id: IdValue
) -> Select[UUID]:
    if role is Role.ADMIN:
        return select(Group.id).where(Group.institution_id == institution_id).correlate(None)
    return select_subtree_ids(
        select(GroupManager.group_id).where(GroupManager.manager_id == membership_id)
    )


SELECT_SUBTREE_IDS = select_subtree_ids([GROUP_ID])
SELECT_VISIBLE_GROUP_BY_ROLE = {
    role: select(Group).where(
        Group.id == GROUP_ID,
        Group.id.in_(
            _select_visible_ids(role, bindparam("institution_id"), bindparam("membership_id"))
        ),
    )
    for role in Role
}


def build_scope_filter(
    principal: Principal, candidate_id: InstrumentedAttribute[UUID]
) -> ColumnElement[bool]:
    """Limit `candidate_id` to a manager's scope. The caller still filters by institution."""
    if principal.role is Role.ADMIN:
        return true()
    return candidate_id.in_(select_candidate_ids(select_visible_group_ids(principal)))


async def load_managed_candidate_ids(
    db_session: AsyncSession, *, manager_ids: Collection[UUID], candidate_ids: Collection[UUID]
) -> dict[UUID, set[UUID]]:
    """Return which of `candidate_ids` are in the scope of each of `manager_ids`."""
    is_listed_manager = match_any(GroupManager.manager_id, manager_ids)
    subtrees = select_subtrees(Group.id.in_(select(GroupManager.group_id).where(is_listed_manager)))
    rows = await db_session.execute(
        select(GroupManager.manager_id, GroupCandidate.candidate_id)
        .join(subtrees, subtrees.c.root_id == GroupManager.group_id)
        .join(GroupCandidate, GroupCandidate.group_id == subtrees.c.group_id)
        .where(is_listed_manager, match_any(GroupCandidate.candidate_id, candidate_ids))
    )
    managed_ids: dict[UUID, set[UUID]] = defaultdict(set)
    for manager_id, candidate_id in rows:
        managed_ids[manager_id].add(candidate_id)
    return managed_ids


async def get_visible_group(
    db_session: AsyncSession, principal: Principal, group_id: UUID
) -> Group:
    parameters = {
        "group_id": group_id,
        "institution_id": principal.institution_id,
        "membership_id": principal.membership_id,
    }
    group = await db_session.scalar(SELECT_VISIBLE_GROUP_BY_ROLE[principal.role], parameters)
    if group is None:
        raise NotFoundError(f"group {group_id} does not exist")
    return group


async def build_subtree_filter(db_session: AsyncSession, group: Group) -> ColumnElement[bool]:
    """Limit `Membership` to the candidates of `group` and of its descendants.

    The filter holds the group IDs, so PostgreSQL plans one class and a whole campus differently.
    """
    result = await execute_without_orm(db_session, SELECT_SUBTREE_IDS, {"group_id": group.id})
    return Membership.id.in_(select_candidate_ids(result.scalars().all()))


async def require_visible_groups(
    db_session: AsyncSession, principal: Principal, group_ids: Collection[UUID]
) -> None:
    visible_ids = await db_session.scalars(select_visible_group_ids(principal))
    if missing_ids := set(group_ids).difference(visible_ids):
        raise NotFoundError(f"group {min(missing_ids)} does not exist")
