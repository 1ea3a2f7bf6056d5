from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends

from pathloom.api.dependencies import AppSettings, CurrentTime, DbSession, PageQuery
from pathloom.api.ip_address import IpAddress
from pathloom.api.policies import AdminOrManager, AnyUser, Candidate
from pathloom.api.results import unwrap_result
from pathloom.core.pagination import Page
from pathloom.domain.assignments.models import Assignment
from pathloom.domain.enrollment import availability, code_registration, self_registration
from pathloom.domain.enrollment.schemas import (
    AvailableAssignment,
    JoinCodePreview,
    JoinCodeRequest,
    JoinedAssignment,
)

router = APIRouter()


async def resolve_join_code(
    db_session: DbSession,
    settings: AppSettings,
    body: JoinCodeRequest,
    ip_address: IpAddress,
    current_time: CurrentTime,
) -> Assignment:
    result = await code_registration.check_join_code_across_tenants(
        db_session, settings, body.join_code, ip_address, current_time
    )
    return await unwrap_result(db_session, result)


JoinCodeAssignment = Annotated[Assignment, Depends(resolve_join_code)]


@router.get("/available-assignments")
async def list_available_assignments(
    db_session: DbSession, principal: Candidate, page: PageQuery, current_time: CurrentTime
) -> Page[AvailableAssignment]:
    return await availability.list_available_assignments(db_session, principal, page, current_time)


@router.post("/available-assignments/{assignment_id}/join")
async def join_available_assignment(
    db_session: DbSession, principal: Candidate, assignment_id: UUID, current_time: CurrentTime
) -> JoinedAssignment:
    return await self_registration.join_available_assignment(
        db_session, principal, assignment_id, current_time
    )


@router.post("/join-codes/preview")
async def preview_join_code(
    db_session: DbSession,
    principal: AnyUser,
    assignment: JoinCodeAssignment,
    current_time: CurrentTime,
) -> JoinCodePreview:
    return await code_registration.preview_join(db_session, principal, assignment, current_time)


@router.post("/join-codes/join")
async def join_by_code(
    db_session: DbSession,
    principal: AnyUser,
    assignment: JoinCodeAssignment,
    current_time: CurrentTime,
) -> JoinedAssignment:
    return await code_registration.join_by_code(db_session, principal, assignment, current_time)


@router.post("/assignments/{assignment_id}/join-code", status_code=204)
async def issue_join_code(
    db_session: DbSession, principal: AdminOrManager, assignment_id: UUID
) -> None:
    await code_registration.issue_join_code(db_session, principal, assignment_id)


@router.delete("/assignments/{assignment_id}/join-code", status_code=204)
async def revoke_join_code(
    db_session: DbSession, principal: AdminOrManager, assignment_id: UUID
) -> None:
    await code_registration.revoke_join_code(db_session, principal, assignment_id)
