from uuid import UUID

from fastapi import APIRouter

from pathloom.api.dependencies import AppSettings, CurrentTime, DbSession, PageQuery
from pathloom.api.ip_address import IpAddress
from pathloom.api.password_queue import PASSWORD_QUEUE
from pathloom.api.policies import AnyUser
from pathloom.api.results import unwrap_result
from pathloom.core.pagination import Page
from pathloom.domain.auth.schemas import LoginResult
from pathloom.domain.code_lookup.schemas import CodeLookupRequest, CodeMatch
from pathloom.domain.code_lookup.service import look_up_code_across_tenants
from pathloom.domain.invitations import admission, queries, redemption
from pathloom.domain.invitations.schemas import (
    Admission,
    InvitationRedemption,
    OwnMembership,
    SelfRegistration,
)

router = APIRouter(prefix="/me/memberships")
public_router = APIRouter()


@public_router.post("/codes/lookup")
async def look_up_code(
    db_session: DbSession,
    settings: AppSettings,
    body: CodeLookupRequest,
    ip_address: IpAddress,
    current_time: CurrentTime,
) -> CodeMatch:
    """Identify a code of any kind. It is a POST so that no access log holds the code."""
    result = await look_up_code_across_tenants(
        db_session, settings, body.code, ip_address, current_time
    )
    return await unwrap_result(db_session, result)


@public_router.post("/invitations/redeem", dependencies=[PASSWORD_QUEUE])
async def redeem_invitation(
    db_session: DbSession,
    settings: AppSettings,
    body: InvitationRedemption,
    ip_address: IpAddress,
    current_time: CurrentTime,
) -> LoginResult:
    result = await redemption.redeem_invitation(
        db_session, settings, body, ip_address, current_time
    )
    return await unwrap_result(db_session, result)


@router.get("")
async def list_own_memberships(
    db_session: DbSession, principal: AnyUser, page_request: PageQuery
) -> Page[OwnMembership]:
    return await queries.list_own_memberships_across_tenants(
        db_session, principal.user_id, page_request
    )


@router.post("")
async def join_by_institution_code(
    db_session: DbSession, principal: AnyUser, body: SelfRegistration, current_time: CurrentTime
) -> Admission:
    membership = await admission.join_by_institution_code(
        db_session, principal.user_id, body.institution_code, current_time
    )
    return Admission(membership_id=membership.id)


@router.post("/{membership_id}/accept")
async def accept_invitation(
    db_session: DbSession, principal: AnyUser, membership_id: UUID
) -> Admission:
    membership = await admission.accept_invitation(db_session, principal.user_id, membership_id)
    return Admission(membership_id=membership.id)
