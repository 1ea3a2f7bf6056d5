from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query

from pathloom.api.dependencies import CurrentTime, DbSession, PageQuery
from pathloom.api.policies import AnyMember, Candidate, CandidateOrMentor
from pathloom.core.pagination import Page
from pathloom.domain.careers import choices, details, matches
from pathloom.domain.careers.schemas import (
    CareerChoiceInput,
    CareerDetail,
    CareerMatchFilter,
    CareerMatchPage,
    CareerSummary,
)

router = APIRouter()


@router.get("/attempts/{attempt_id}/career-matches")
async def list_career_matches(
    db_session: DbSession,
    principal: AnyMember,
    attempt_id: UUID,
    match_filter: Annotated[CareerMatchFilter, Depends()],
    page_request: PageQuery,
) -> CareerMatchPage:
    return await matches.list_career_matches(
        db_session, principal, attempt_id, match_filter, page_request
    )


@router.get("/candidates/{candidate_id}/careers/{occupation_id}")
async def get_career(
    db_session: DbSession,
    principal: AnyMember,
    candidate_id: UUID,
    occupation_id: UUID,
    attempt_id: Annotated[UUID | None, Query(alias="attemptId")] = None,
) -> CareerDetail:
    return await details.get_career(
        db_session,
        principal,
        candidate_id=candidate_id,
        occupation_id=occupation_id,
        attempt_id=attempt_id,
    )


@router.get("/candidates/{candidate_id}/saved-careers")
async def list_saved_careers(
    db_session: DbSession, principal: CandidateOrMentor, candidate_id: UUID, page_request: PageQuery
) -> Page[CareerSummary]:
    return await choices.list_saved_careers(db_session, principal, candidate_id, page_request)


@router.put("/careers/{occupation_id}/choice", status_code=204)
async def set_career_choice(
    db_session: DbSession,
    principal: Candidate,
    occupation_id: UUID,
    body: CareerChoiceInput,
    current_time: CurrentTime,
) -> None:
    await choices.set_career_choice(db_session, principal, occupation_id, body.choice, current_time)
