from dataclasses import dataclass
from uuid import UUID

from pathloom.domain.access.errors import InstitutionPendingError, InstitutionSuspendedError
from pathloom.domain.access.roles import InstitutionStatus, Role


@dataclass(frozen=True)
class UserPrincipal:
    """A signed-in user. `role` is None until they found or join an institution."""

    user_id: UUID
    login_session_id: UUID
    role: Role | None


@dataclass(frozen=True)
class Principal(UserPrincipal):
    """A user acting through a membership. The only source of a request's `institution_id`."""

    role: Role
    membership_id: UUID
    institution_id: UUID
    institution_status: InstitutionStatus
    currency: str
    time_zone: str


def require_active_institution(principal: Principal) -> None:
    if principal.institution_status is InstitutionStatus.PENDING:
        raise InstitutionPendingError(f"institution {principal.institution_id} is not approved")
    require_unsuspended_institution(principal)


def require_unsuspended_institution(principal: Principal) -> None:
    if principal.institution_status is InstitutionStatus.SUSPENDED:
        raise InstitutionSuspendedError(f"institution {principal.institution_id} is suspended")
