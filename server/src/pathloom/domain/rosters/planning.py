"""Decides which parsed rows are added, and to which group. A preview and an import share it."""

from dataclasses import dataclass, field
from uuid import UUID

from pathloom.domain.groups.models import MAX_GROUP_DEPTH, Group, GroupKind
from pathloom.domain.groups.tree import GroupTree
from pathloom.domain.rosters.schemas import RosterCandidate, RosterErrorCode, RosterRowError


@dataclass
class RosterPlan:
    tree: GroupTree
    target_group: Group
    existing_emails: set[str]
    can_create_groups: bool
    candidates_by_email: dict[str, RosterCandidate] = field(default_factory=dict)
    group_ids_by_email: dict[str, UUID] = field(default_factory=dict)
    new_groups: list[Group] = field(default_factory=list)
    errors: list[RosterRowError] = field(default_factory=list)

    def add_row(self, row: RosterCandidate | RosterRowError) -> None:
        if isinstance(row, RosterRowError):
            self.errors.append(row)
        elif row.email in self.candidates_by_email:
            self._skip_candidate(row, RosterErrorCode.DUPLICATE_IN_FILE)
        elif row.email in self.existing_emails:
            self._skip_candidate(row, RosterErrorCode.DUPLICATE_IN_INSTITUTION)
        elif isinstance(result := self._resolve_group(row.group_path), Group):
            self.candidates_by_email[row.email] = row
            self.group_ids_by_email[row.email] = result.id
        else:
            self._skip_candidate(row, result)

    def _skip_candidate(self, candidate: RosterCandidate, code: RosterErrorCode) -> None:
        first_candidate = self.candidates_by_email.get(candidate.email)
        self.errors.append(
            RosterRowError(
                row_number=candidate.row_number,
                code=code,
                email=candidate.email,
                first_row_number=first_candidate.row_number if first_candidate else None,
            )
        )

    def _resolve_group(self, group_path: list[str]) -> Group | RosterErrorCode:
        group = self.target_group
        names = self._get_relative_path(group_path)
        if group.depth + len(names) > MAX_GROUP_DEPTH:
            return RosterErrorCode.GROUP_TOO_DEEP
        for level, name in enumerate(names, start=1):
            if child := self.tree.find_child(group.id, name):
                group = child
            elif self.can_create_groups:
                kind = GroupKind.CLASS if level == len(names) else GroupKind.OTHER
                group = self.tree.add_group(group.id, name, kind)
                self.new_groups.append(group)
            else:
                return RosterErrorCode.UNKNOWN_GROUP
        return group

    def _get_relative_path(self, group_path: list[str]) -> list[str]:
        """Drop the target's own name from the start, as in a class list that names its class."""
        starts_with_target = (
            group_path
            and group_path[0].casefold() == self.target_group.name.casefold()
            and self.tree.find_child(self.target_group.id, group_path[0]) is None
        )
        return group_path[1:] if starts_with_target else group_path
