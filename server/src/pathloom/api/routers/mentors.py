from uuid import UUID

from fastapi import APIRouter

from pathloom.api.dependencies import CurrentTime, DbSession, PageQuery
from pathloom.api.policies import Admin, Candidate, Mentor
from pathloom.core.pagination import Page
from pathloom.core.schemas import OptionalLine, Timestamp
from pathloom.domain.mentor_directory import service as directory
from pathloom.domain.mentor_directory.schemas import MentorListing
from pathloom.domain.mentor_sessions import slots
from pathloom.domain.mentor_sessions.schemas import MentorSlot
from pathloom.domain.mentors import service
from pathloom.domain.mentors.schemas import (
    MentorAvailability,
    MentorProfileFields,
    OwnMentorProfile,
)
from pathloom.domain.mentorships import loads
from pathloom.domain.mentorships.schemas import MentorLoad

router = APIRouter()


@router.get("/mentors")
async def list_mentors(
    db_session: DbSession,
    principal: Candidate,
    page_request: PageQuery,
    current_time: CurrentTime,
    search: OptionalLine = "",
) -> Page[MentorListing]:
    return await directory.list_mentors(db_session, principal, search, page_request, current_time)


@router.get("/mentors/{mentor_id}")
async def get_mentor(
    mentor_id: UUID, db_session: DbSession, principal: Candidate, current_time: CurrentTime
) -> MentorListing:
    return await directory.get_mentor(db_session, principal, mentor_id, current_time)


@router.get("/mentors/{mentor_id}/slots")
async def list_mentor_slots(
    mentor_id: UUID,
    db_session: DbSession,
    principal: Candidate,
    current_time: CurrentTime,
    cursor: Timestamp | None = None,
) -> Page[MentorSlot]:
    return await slots.list_slots(
        db_session, principal, mentor_id, cursor=cursor, current_time=current_time
    )


@router.get("/mentor-suggestions")
async def list_mentor_suggestions(
    db_session: DbSession, principal: Candidate, current_time: CurrentTime
) -> list[MentorListing]:
    return await directory.suggest_mentors(db_session, principal, current_time)


@router.get("/mentor-profile")
async def get_mentor_profile(
    db_session: DbSession, principal: Mentor, current_time: CurrentTime
) -> OwnMentorProfile | None:
    return await service.find_own_profile(db_session, principal, current_time)


@router.put("/mentor-profile", status_code=204)
async def save_mentor_profile(
    body: MentorProfileFields, db_session: DbSession, principal: Mentor
) -> None:
    await service.save_profile(db_session, principal, body)


@router.put("/mentor-profile/availability", status_code=204)
async def save_mentor_availability(
    body: MentorAvailability, db_session: DbSession, principal: Mentor
) -> None:
    await service.save_availability(db_session, principal, body)


@router.get("/mentor-dashboard")
async def get_mentor_dashboard(
    db_session: DbSession, principal: Mentor, current_time: CurrentTime
) -> MentorLoad:
    return await loads.get_mentor_load(db_session, principal, principal.membership_id, current_time)


@router.get("/mentor-loads")
async def list_mentor_loads(
    db_session: DbSession,
    principal: Admin,
    page_request: PageQuery,
    current_time: CurrentTime,
    search: OptionalLine = "",
) -> Page[MentorLoad]:
    return await loads.list_mentor_loads(db_session, principal, search, page_request, current_time)


@router.get("/mentor-loads/{mentor_id}")
async def get_mentor_load(
    mentor_id: UUID, db_session: DbSession, principal: Admin, current_time: CurrentTime
) -> MentorLoad:
    return await loads.get_mentor_load(db_session, principal, mentor_id, current_time)
