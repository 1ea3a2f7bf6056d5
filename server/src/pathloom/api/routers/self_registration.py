from uuid import UUID

from fastapi import APIRouter

from pathloom.api.dependencies import CurrentTime, DbSession, PageQuery
from pathloom.api.policies import Candidate
from pathloom.core.pagination import Page
from pathloom.domain.enrollment import availability, self_registration
from pathloom.domain.enrollment.schemas import AvailableAssignment, JoinedAssignment

router = APIRouter()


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
