from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query, Request

from pathloom.api.dependencies import CurrentTime, DbSession, PageQuery, get_arrival_time
from pathloom.api.policies import AccessPolicy, AdminOrManager, AttemptOwner
from pathloom.core.pagination import Page
from pathloom.domain.access.principal import Principal
from pathloom.domain.access.roles import Role
from pathloom.domain.attempts import content, listing, schemas, service, submissions
from pathloom.domain.attempts.models import AttemptState

router = APIRouter()

AttemptReader = Annotated[
    Principal, Depends(AccessPolicy((Role.CANDIDATE, Role.ADMIN, Role.GROUP_MANAGER)))
]


@router.post("/attempts/{attempt_id}/start")
async def start_attempt(
    db_session: DbSession, principal: AttemptOwner, current_time: CurrentTime, attempt_id: UUID
) -> schemas.StartedAttempt:
    return await service.start_attempt(db_session, principal, attempt_id, current_time)


@router.get("/attempts/{attempt_id}/content")
async def get_attempt_content(
    db_session: DbSession, principal: AttemptOwner, current_time: CurrentTime, attempt_id: UUID
) -> schemas.StartedAttempt:
    return await content.get_content(db_session, principal, attempt_id, current_time)


@router.post("/attempts/{attempt_id}/submit")
async def submit_attempt(
    request: Request,
    db_session: DbSession,
    principal: AttemptOwner,
    attempt_id: UUID,
    body: schemas.Submission | None = None,
) -> schemas.SubmissionReceipt:
    queued_answers = body.answers if body else []
    return await submissions.submit_attempt(
        db_session, principal, attempt_id, queued_answers, get_arrival_time(request)
    )


@router.get("/attempts")
async def list_attempts(
    db_session: DbSession,
    principal: AttemptReader,
    current_time: CurrentTime,
    page_request: PageQuery,
    assignment_id: Annotated[UUID | None, Query(alias="assignmentId")] = None,
    states: Annotated[
        list[AttemptState] | None, Query(alias="state", max_length=len(AttemptState))
    ] = None,
    is_synced_late: Annotated[bool | None, Query(alias="isSyncedLate")] = None,
) -> Page[schemas.AttemptSummary]:
    return await listing.list_attempts(
        db_session,
        principal,
        page_request,
        assignment_id=assignment_id,
        states=states,
        is_synced_late=is_synced_late,
        current_time=current_time,
    )


@router.get("/attempts/{attempt_id}")
async def get_attempt(
    db_session: DbSession, principal: AttemptReader, current_time: CurrentTime, attempt_id: UUID
) -> schemas.AttemptSummary:
    return await listing.get_attempt(db_session, principal, attempt_id, current_time)


@router.post("/attempts/{attempt_id}/restart", status_code=204)
async def restart_attempt(
    db_session: DbSession, principal: AdminOrManager, current_time: CurrentTime, attempt_id: UUID
) -> None:
    await service.restart_attempt(db_session, principal, attempt_id, current_time)


@router.post("/attempts/{attempt_id}/accept", status_code=204)
async def accept_late_submission(
    db_session: DbSession, principal: AdminOrManager, current_time: CurrentTime, attempt_id: UUID
) -> None:
    await submissions.accept_late_submission(db_session, principal, attempt_id, current_time)


@router.post("/late-submissions/accept")
async def accept_all_late_submissions(
    db_session: DbSession,
    principal: AdminOrManager,
    current_time: CurrentTime,
    body: schemas.LateSubmissionFilter,
) -> schemas.AcceptedSubmissions:
    return await submissions.accept_all_late_submissions(
        db_session, principal, body.assignment_id, current_time
    )
