from uuid import UUID

from sqlalchemy import ColumnElement, exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from pathloom.core.queries import match_any
from pathloom.domain.access.principal import Principal
from pathloom.domain.access.roles import Role
from pathloom.domain.groups.models import NATURAL_NAME_ORDER, Group, GroupCandidate
from pathloom.domain.groups.schemas import GroupList, GroupNode
from pathloom.domain.groups.scope import (
    build_scope_filter,
    select_subtrees,
    select_visible_group_ids,
)
from pathloom.domain.memberships.models import CURRENT_STATUSES, Membership, MembershipStatus

IS_UNGROUPED = ~exists().where(GroupCandidate.candidate_id == Membership.id)


def build_visible_candidate_filter(principal: Principal) -> ColumnElement[bool]:
    """Match the candidate memberships that `principal` may see, deactivated ones included."""
    return (
        (Membership.institution_id == principal.institution_id)
        & (Membership.role == Role.CANDIDATE)
        & (Membership.status != MembershipStatus.ANONYMIZED)
        & build_scope_filter(principal, Membership.id)
    )


async def list_groups(db_session: AsyncSession, principal: Principal) -> GroupList:
    groups = await db_session.scalars(
        select(Group)
        .where(Group.id.in_(select_visible_group_ids(principal)))
        .order_by(NATURAL_NAME_ORDER)
    )
    groups_by_id = {group.id: group for group in groups}
    counts = await _count_subtree_candidates(db_session, list(groups_by_id))
    totals = await db_session.execute(
        select(func.count(Membership.id), func.count().filter(IS_UNGROUPED)).where(
            build_visible_candidate_filter(principal), Membership.status.in_(CURRENT_STATUSES)
        )
    )
    candidate_count, ungrouped_count = totals.one()
    items = [
        GroupNode(
            id=group.id,
            parent_id=group.parent_id if group.parent_id in groups_by_id else None,
            name=group.name,
            kind=group.kind,
            depth=group.depth,
            candidate_count=counts.get(group.id, 0),
        )
        for group in groups_by_id.values()
    ]
    return GroupList(items=items, candidate_count=candidate_count, ungrouped_count=ungrouped_count)


async def _count_subtree_candidates(
    db_session: AsyncSession, group_ids: list[UUID]
) -> dict[UUID, int]:
    subtrees = select_subtrees(match_any(Group.id, group_ids))
    rows = await db_session.execute(
        select(subtrees.c.root_id, func.count(Membership.id.distinct()).label("candidate_count"))
        .select_from(subtrees)
        .join(GroupCandidate, GroupCandidate.group_id == subtrees.c.group_id)
        .join(Membership, Membership.id == GroupCandidate.candidate_id)
        .where(Membership.status.in_(CURRENT_STATUSES))
        .group_by(subtrees.c.root_id)
    )
    return {row.root_id: row.candidate_count for row in rows}
