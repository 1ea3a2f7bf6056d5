from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from pathloom.domain.access.principal import Principal
from pathloom.domain.groups.errors import GroupNotEmptyError
from pathloom.domain.groups.models import Group, GroupCandidate
from pathloom.domain.groups.schemas import GroupCreation, GroupRecord, GroupUpdate
from pathloom.domain.groups.tree import GroupTree
from pathloom.domain.institutions.service import lock_institution


async def load_group_tree(db_session: AsyncSession, institution_id: UUID) -> GroupTree:
    groups = await db_session.scalars(select(Group).where(Group.institution_id == institution_id))
    return GroupTree(institution_id, groups)


async def create_group(
    db_session: AsyncSession, principal: Principal, creation: GroupCreation
) -> GroupRecord:
    tree = await _lock_group_tree(db_session, principal)
    group = tree.add_group(creation.parent_id, creation.name, creation.kind)
    db_session.add(group)
    await db_session.flush()
    return GroupRecord.model_validate(group)


async def update_group(
    db_session: AsyncSession, principal: Principal, group_id: UUID, update: GroupUpdate
) -> GroupRecord:
    tree = await _lock_group_tree(db_session, principal)
    group = tree.get_group(group_id)
    parent_id = update.parent_id if "parent_id" in update.model_fields_set else group.parent_id
    tree.update_group(group, parent_id, update.name or group.name)
    group.kind = update.kind or group.kind
    await db_session.flush()
    return GroupRecord.model_validate(group)


async def delete_group(db_session: AsyncSession, principal: Principal, group_id: UUID) -> None:
    tree = await _lock_group_tree(db_session, principal)
    group = tree.get_group(group_id)
    child_count = len(tree.get_children(group_id))
    candidate_count = await db_session.scalar(
        select(func.count()).where(GroupCandidate.group_id == group_id)
    )
    if child_count or candidate_count:
        raise GroupNotEmptyError(
            f"group {group_id} has {child_count} children and {candidate_count} candidates",
            child_count=child_count,
            candidate_count=candidate_count,
        )
    await db_session.delete(group)


async def _lock_group_tree(db_session: AsyncSession, principal: Principal) -> GroupTree:
    """Serialize the institution's edits: two moves that are each valid can form a cycle."""
    await lock_institution(db_session, principal.institution_id)
    return await load_group_tree(db_session, principal.institution_id)
