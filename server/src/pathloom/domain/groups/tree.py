"""The rules of one institution's group tree, applied to its rows in memory."""

from collections import defaultdict
from collections.abc import Iterable
from uuid import UUID, uuid4

from pathloom.core.errors import NotFoundError
from pathloom.domain.groups.errors import (
    DuplicateGroupNameError,
    GroupCycleError,
    GroupDepthError,
    GroupLimitError,
)
from pathloom.domain.groups.models import MAX_GROUP_DEPTH, Group, GroupKind

MAX_GROUP_COUNT = 1000


class GroupTree:
    def __init__(self, institution_id: UUID, groups: Iterable[Group]) -> None:
        self._institution_id = institution_id
        self._groups_by_id = {group.id: group for group in groups}
        self._children_by_parent_id: dict[UUID | None, list[Group]] = defaultdict(list)
        self._groups_by_parent_and_name: dict[tuple[UUID | None, str], Group] = {}
        for group in self._groups_by_id.values():
            self._attach_to_parent(group)

    def get_group(self, group_id: UUID) -> Group:
        if group_id not in self._groups_by_id:
            raise NotFoundError(f"group {group_id} does not exist")
        return self._groups_by_id[group_id]

    def get_children(self, parent_id: UUID | None) -> list[Group]:
        return self._children_by_parent_id[parent_id]

    def find_child(self, parent_id: UUID | None, name: str) -> Group | None:
        return self._groups_by_parent_and_name.get((parent_id, name.casefold()))

    def get_depth(self, group_id: UUID | None) -> int:
        return self.get_group(group_id).depth if group_id else 0

    def add_group(self, parent_id: UUID | None, name: str, kind: GroupKind) -> Group:
        """Return the new row. The caller adds it to the database session."""
        group = Group(
            id=uuid4(),
            institution_id=self._institution_id,
            parent_id=parent_id,
            name=name,
            kind=kind,
            depth=self.get_depth(parent_id) + 1,
        )
        _require_allowed_depth(group.depth)
        self._require_unique_name(group, parent_id, name)
        if len(self._groups_by_id) >= MAX_GROUP_COUNT:
            raise GroupLimitError(
                f"institution has {MAX_GROUP_COUNT} groups", max_group_count=MAX_GROUP_COUNT
            )
        self._groups_by_id[group.id] = group
        self._attach_to_parent(group)
        return group

    def update_group(self, group: Group, parent_id: UUID | None, name: str) -> None:
        depth_change = self.get_depth(parent_id) + 1 - group.depth
        subtree = self._list_subtree(group)
        if any(node.id == parent_id for node in subtree):
            raise GroupCycleError(f"parent_id {parent_id} is in the subtree of group {group.id}")
        _require_allowed_depth(max(node.depth for node in subtree) + depth_change)
        self._require_unique_name(group, parent_id, name)
        self._detach_from_parent(group)
        group.parent_id = parent_id
        group.name = name
        self._attach_to_parent(group)
        for node in subtree:
            node.depth += depth_change

    def _attach_to_parent(self, group: Group) -> None:
        self.get_children(group.parent_id).append(group)
        self._groups_by_parent_and_name[group.parent_id, group.name.casefold()] = group

    def _detach_from_parent(self, group: Group) -> None:
        self.get_children(group.parent_id).remove(group)
        del self._groups_by_parent_and_name[group.parent_id, group.name.casefold()]

    def _list_subtree(self, root: Group) -> list[Group]:
        children = self.get_children(root.id)
        return [root, *(node for child in children for node in self._list_subtree(child))]

    def _require_unique_name(self, group: Group, parent_id: UUID | None, name: str) -> None:
        if self.find_child(parent_id, name) not in (None, group):
            raise DuplicateGroupNameError(f"parent_id {parent_id} has a child named {name!r}")


def _require_allowed_depth(depth: int) -> None:
    if depth > MAX_GROUP_DEPTH:
        raise GroupDepthError(f"depth {depth} exceeds {MAX_GROUP_DEPTH}", max_depth=MAX_GROUP_DEPTH)
