"""Who may call a route. Every route that is not public takes exactly one of these principals."""

from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from pathloom.api.dependencies import get_batchers, get_current_time, get_settings
from pathloom.core.errors import ForbiddenError, UnauthenticatedError
from pathloom.domain.access.principal import (
    Principal,
    UserPrincipal,
    require_unsuspended_institution,
)
from pathloom.domain.access.roles import Role
from pathloom.domain.auth.tokens import TokenKind, decode_token

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


async def authenticate_request(request: Request, credentials: BearerCredentials) -> None:
    if credentials is None:
        raise UnauthenticatedError("Authorization header has no bearer token")
    settings, current_time = await get_settings(request), await get_current_time(request)
    login_session_id = decode_token(
        settings, TokenKind.ACCESS, credentials.credentials, current_time
    )
    await request.app.state.rate_limiter.count_request(login_session_id)
    request.state.principal = await get_batchers(request).load_principal(login_session_id)
    request.state.arrival_time = current_time


@dataclass(frozen=True)
class AccessPolicy:
    """Admits `roles`. A suspended institution can only read, unless `allows_suspended` is set."""

    roles: tuple[Role | None, ...]
    allows_suspended: bool = False

    async def __call__(self, request: Request) -> UserPrincipal:
        principal: UserPrincipal = request.state.principal
        if principal.role not in self.roles:
            raise ForbiddenError(f"role {principal.role} may not call this route")
        is_restricted_write = request.method != "GET" and not self.allows_suspended
        if is_restricted_write and isinstance(principal, Principal):
            require_unsuspended_institution(principal)
        return principal


MEMBER_ROLES = (Role.ADMIN, Role.GROUP_MANAGER, Role.MENTOR, Role.CANDIDATE)

AnyUser = Annotated[UserPrincipal, Depends(AccessPolicy((*Role, None), allows_suspended=True))]
Operator = Annotated[UserPrincipal, Depends(AccessPolicy((Role.OPERATOR,)))]
AnyMember = Annotated[Principal, Depends(AccessPolicy(MEMBER_ROLES))]
Admin = Annotated[Principal, Depends(AccessPolicy((Role.ADMIN,)))]
AdminOrManager = Annotated[Principal, Depends(AccessPolicy((Role.ADMIN, Role.GROUP_MANAGER)))]
Mentor = Annotated[Principal, Depends(AccessPolicy((Role.MENTOR,)))]
Candidate = Annotated[Principal, Depends(AccessPolicy((Role.CANDIDATE,)))]
CandidateOrMentor = Annotated[Principal, Depends(AccessPolicy((Role.CANDIDATE, Role.MENTOR)))]
# A started attempt can be finished while its institution is suspended.
AttemptOwner = Annotated[Principal, Depends(AccessPolicy((Role.CANDIDATE,), allows_suspended=True))]
