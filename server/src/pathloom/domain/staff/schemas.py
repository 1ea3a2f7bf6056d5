from datetime import datetime
from typing import Literal, Self
from uuid import UUID

from pydantic import Field, model_validator

from pathloom.core.schemas import Email, Name, Schema
from pathloom.domain.access.roles import Role
from pathloom.domain.memberships.models import MembershipStatus

MAX_MANAGED_GROUP_COUNT = 200

StaffRole = Literal[Role.ADMIN, Role.GROUP_MANAGER, Role.MENTOR]


class StaffAccess(Schema):
    role: StaffRole
    group_ids: list[UUID] = Field(default=[], max_length=MAX_MANAGED_GROUP_COUNT)
    """The roots of a group manager's scope. An empty scope gives no access."""

    @model_validator(mode="after")
    def check_group_ids(self) -> Self:
        if self.group_ids and self.role is not Role.GROUP_MANAGER:
            raise ValueError(f"groupIds must be empty for role {self.role}")
        return self


class StaffContact(Schema):
    full_name: Name
    email: Email


class StaffInvitation(StaffAccess, StaffContact):
    pass


class ManagedGroup(Schema):
    id: UUID
    name: str


class StaffSummary(Schema):
    id: UUID
    full_name: str
    email: str
    role: StaffRole
    status: MembershipStatus
    created_at: datetime


class StaffMember(StaffSummary):
    groups: list[ManagedGroup]
