from collections.abc import Iterable, Mapping
from uuid import UUID

from sqlalchemy import ColumnElement, exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from pathloom.core.query_plans import force_custom_plans
from pathloom.domain.access.principal import Principal
from pathloom.domain.groups.models import NATURAL_NAME_ORDER, Group, GroupCandidate
from pathloom.domain.groups.schemas import GroupList, GroupNode
from pathloom.domain.groups.scope import (
    build_scope_filter,
    select_visible_group_ids,
)
from pathloom.domain.memberships.models import CURRENT_STATUSES, Membership
from pathloom.domain.memberships.queries import build_candidate_filter

IS_UNGROUPED = ~exists().where(GroupCandidate.candidate_id == Membership.id)


def build_visible_candidate_filter(principal: Principal) -> ColumnElement[bool]:
    """Match the candidate memberships that `principal` may see, deactivated ones included."""
    is_in_scope = build_scope_filter(principal, Membership.id)
    return build_candidate_filter(principal.institution_id) & is_in_scope


async def list_groups(db_session: AsyncSession, principal: Principal) -> GroupList:
    await force_custom_plans(db_session)
    result = await db_session.execute(
        select(Group.id, Group.parent_id, Group.name, Group.kind, Group.depth)
        .where(Group.id.in_(select_visible_group_ids(principal)))
        .order_by(NATURAL_NAME_ORDER)
    )
    nodes = {row.id: GroupNode(**row._asdict(), candidate_count=0) for row in result.all()}
    for node in nodes.values():
        if node.parent_id not in nodes:
            node.parent_id = None
    counts = await _count_candidates_by_groups(db_session, principal)
    for group_ids, candidate_count in counts.items():
        for enclosing_id in _find_enclosing_ids(nodes, group_ids):
            nodes[enclosing_id].candidate_count += candidate_count
    return GroupList(
        items=list(nodes.values()),
        candidate_count=sum(counts.values()),
        ungrouped_count=counts.get((), 0),
    )


async def _count_candidates_by_groups(
    db_session: AsyncSession, principal: Principal
) -> dict[tuple[UUID, ...], int]:
    """Count each current candidate once, under the IDs of all groups that they are directly in."""
    is_grouped = GroupCandidate.group_id.is_not(None)
    candidates = (
        select(func.array_agg(GroupCandidate.group_id).filter(is_grouped).label("group_ids"))
        .outerjoin_from(Membership, GroupCandidate)
        .where(build_visible_candidate_filter(principal), Membership.status.in_(CURRENT_STATUSES))
        .group_by(Membership.id)
        .subquery()
    )
    result = await db_session.execute(
        select(candidates.c.group_ids, func.count()).group_by(candidates.c.group_ids)
    )
    return {tuple(group_ids or ()): candidate_count for group_ids, candidate_count in result.all()}


def _find_enclosing_ids(nodes: Mapping[UUID, GroupNode], group_ids: Iterable[UUID]) -> set[UUID]:
    """Return those of `group_ids` and of their ancestors that are in `nodes`."""
    enclosing_ids = set()
    for group_id in group_ids:
        node = nodes.get(group_id)
        while node:
            enclosing_ids.add(node.id)
            node = nodes[node.parent_id] if node.parent_id else None
    return enclosing_ids
