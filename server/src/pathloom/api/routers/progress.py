from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends

from pathloom.api.autocommit import use_autocommit
from pathloom.api.dependencies import CurrentTime, DbSession, PageQuery
from pathloom.api.policies import AdminOrManager
from pathloom.core.pagination import Page
from pathloom.domain.progress import live_progress, participants
from pathloom.domain.progress.schemas import LiveProgress, Participant, ParticipantFilter

router = APIRouter()


@router.get("/assignments/{assignment_id}/progress")
@use_autocommit
async def get_live_progress(
    db_session: DbSession, principal: AdminOrManager, assignment_id: UUID, current_time: CurrentTime
) -> LiveProgress:
    return await live_progress.get_live_progress(db_session, principal, assignment_id, current_time)


@router.get("/assignments/{assignment_id}/participants")
async def list_participants(
    db_session: DbSession,
    principal: AdminOrManager,
    assignment_id: UUID,
    participant_filter: Annotated[ParticipantFilter, Depends()],
    page: PageQuery,
    current_time: CurrentTime,
) -> Page[Participant]:
    return await participants.list_participants(
        db_session, principal, assignment_id, participant_filter, page, current_time
    )
