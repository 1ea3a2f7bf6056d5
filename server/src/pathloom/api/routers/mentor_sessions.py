from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends

from pathloom.api.dependencies import CurrentTime, DbSession, PageQuery
from pathloom.api.policies import Candidate, CandidateOrMentor, Mentor
from pathloom.core.pagination import Page
from pathloom.domain.mentor_sessions import booking, queries, service
from pathloom.domain.mentor_sessions.schemas import (
    MentorNote,
    MentorSessionDetail,
    MentorSessionFilter,
    MentorSessionProposal,
    MentorSessionRequest,
)

router = APIRouter(prefix="/mentor-sessions")


@router.get("")
async def list_mentor_sessions(
    filters: Annotated[MentorSessionFilter, Depends()],
    db_session: DbSession,
    principal: CandidateOrMentor,
    page_request: PageQuery,
    current_time: CurrentTime,
) -> Page[MentorSessionDetail]:
    return await queries.list_sessions(db_session, principal, filters, page_request, current_time)


@router.post("", status_code=201)
async def request_mentor_session(
    body: MentorSessionRequest,
    db_session: DbSession,
    principal: Candidate,
    current_time: CurrentTime,
) -> MentorSessionDetail:
    return await booking.request_session(db_session, principal, body.mentor_id, body, current_time)


@router.get("/{session_id}")
async def get_mentor_session(
    session_id: UUID, db_session: DbSession, principal: CandidateOrMentor, current_time: CurrentTime
) -> MentorSessionDetail:
    return await queries.get_session_detail(db_session, principal, session_id, current_time)


@router.post("/{session_id}/accept")
async def accept_mentor_session(
    session_id: UUID, db_session: DbSession, principal: Mentor, current_time: CurrentTime
) -> MentorSessionDetail:
    return await service.accept_session(db_session, principal, session_id, current_time)


@router.post("/{session_id}/decline")
async def decline_mentor_session(
    session_id: UUID,
    body: MentorNote,
    db_session: DbSession,
    principal: Mentor,
    current_time: CurrentTime,
) -> MentorSessionDetail:
    return await service.decline_session(db_session, principal, session_id, body.note, current_time)


@router.post("/{session_id}/complete")
async def complete_mentor_session(
    session_id: UUID,
    body: MentorNote,
    db_session: DbSession,
    principal: Mentor,
    current_time: CurrentTime,
) -> MentorSessionDetail:
    return await service.complete_session(
        db_session, principal, session_id, body.note, current_time
    )


@router.post("/{session_id}/cancel")
async def cancel_mentor_session(
    session_id: UUID, db_session: DbSession, principal: CandidateOrMentor, current_time: CurrentTime
) -> MentorSessionDetail:
    return await service.cancel_session(db_session, principal, session_id, current_time)


@router.post("/{session_id}/reschedule", status_code=201)
async def reschedule_mentor_session(
    session_id: UUID,
    body: MentorSessionProposal,
    db_session: DbSession,
    principal: Candidate,
    current_time: CurrentTime,
) -> MentorSessionDetail:
    return await booking.reschedule_session(db_session, principal, session_id, body, current_time)
