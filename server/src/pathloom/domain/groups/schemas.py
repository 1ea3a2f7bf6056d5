from uuid import UUID

from pathloom.core.schemas import Name, Schema
from pathloom.domain.groups.models import GroupKind


class GroupCreation(Schema):
    name: Name
    kind: GroupKind
    parent_id: UUID | None = None


class GroupUpdate(Schema):
    """An omitted field keeps its value. A null `parent_id` moves the group to the top level."""

    name: Name | None = None
    kind: GroupKind | None = None
    parent_id: UUID | None = None


class GroupRecord(Schema):
    id: UUID
    parent_id: UUID | None
    name: str
    kind: GroupKind
    depth: int


class GroupNode(GroupRecord):
    candidate_count: int
    """Distinct invited and active candidates, descendant groups included."""


class GroupList(Schema):
    """Every visible group, by name. A root of a manager's scope has no `parent_id`."""

    items: list[GroupNode]
    candidate_count: int
    ungrouped_count: int
