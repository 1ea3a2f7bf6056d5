from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends

from pathloom.api.dependencies import CurrentTime, DbSession, PageQuery
from pathloom.api.policies import AccessPolicy, Admin
from pathloom.core.pagination import Page
from pathloom.domain.access.principal import Principal
from pathloom.domain.access.roles import Role
from pathloom.domain.mentorships import assignment, queries, termination
from pathloom.domain.mentorships.schemas import (
    ActiveConnection,
    ConnectionFilter,
    MentorAssignment,
    MentorAssignmentResult,
)

ParticipantOrAdmin = Annotated[
    Principal, Depends(AccessPolicy((Role.CANDIDATE, Role.MENTOR, Role.ADMIN)))
]

router = APIRouter(prefix="/connections")


@router.get("")
async def list_connections(
    filters: Annotated[ConnectionFilter, Depends()],
    db_session: DbSession,
    principal: ParticipantOrAdmin,
    page_request: PageQuery,
    current_time: CurrentTime,
) -> Page[ActiveConnection]:
    return await queries.list_active_connections(
        db_session, principal, filters, page_request, current_time
    )


@router.post("")
async def assign_mentor(
    body: MentorAssignment, db_session: DbSession, principal: Admin, current_time: CurrentTime
) -> MentorAssignmentResult:
    return await assignment.assign_mentor(db_session, principal, body, current_time)


@router.get("/{connection_id}")
async def get_connection(
    connection_id: UUID,
    db_session: DbSession,
    principal: ParticipantOrAdmin,
    current_time: CurrentTime,
) -> ActiveConnection:
    return await queries.get_active_connection(db_session, principal, connection_id, current_time)


@router.post("/{connection_id}/end", status_code=204)
async def end_connection(
    connection_id: UUID,
    db_session: DbSession,
    principal: ParticipantOrAdmin,
    current_time: CurrentTime,
) -> None:
    await termination.end_connection(db_session, principal, connection_id, current_time)
