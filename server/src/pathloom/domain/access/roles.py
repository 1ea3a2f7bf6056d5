from enum import StrEnum


class Role(StrEnum):
    ADMIN = "admin"
    GROUP_MANAGER = "group_manager"
    MENTOR = "mentor"
    CANDIDATE = "candidate"
    OPERATOR = "operator"
    """Held through `User.is_operator`, never through a membership."""

    @property
    def is_staff(self) -> bool:
        return self is not Role.CANDIDATE


class InstitutionStatus(StrEnum):
    PENDING = "pending"
    ACTIVE = "active"
    SUSPENDED = "suspended"
