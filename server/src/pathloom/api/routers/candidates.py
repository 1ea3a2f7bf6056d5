from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query

from pathloom.api.dependencies import CurrentTime, DbSession, PageQuery
from pathloom.api.policies import AdminOrManager
from pathloom.core.pagination import Page
from pathloom.core.schemas import OptionalLine
from pathloom.domain.candidates import detail, grouping, listing, service
from pathloom.domain.candidates.schemas import (
    CandidateContact,
    CandidateCounts,
    CandidateCreation,
    CandidateDetail,
    CandidateFilter,
    CandidateListItem,
    CandidateMove,
    CandidateSelection,
    CandidateStatus,
)

router = APIRouter()


async def parse_candidate_filter(
    group_id: Annotated[UUID | None, Query(alias="groupId")] = None,
    is_ungrouped: Annotated[bool, Query(alias="isUngrouped")] = False,
    search: OptionalLine = "",
    status: CandidateStatus | None = None,
    includes_deactivated: Annotated[bool, Query(alias="includesDeactivated")] = False,
) -> CandidateFilter:
    return CandidateFilter(
        group_id=group_id,
        is_ungrouped=is_ungrouped,
        search=search,
        status=status,
        includes_deactivated=includes_deactivated,
    )


FilterQuery = Annotated[CandidateFilter, Depends(parse_candidate_filter)]


@router.get("/candidates")
async def list_candidates(
    db_session: DbSession,
    principal: AdminOrManager,
    query: FilterQuery,
    page_request: PageQuery,
    current_time: CurrentTime,
) -> Page[CandidateListItem]:
    return await listing.list_candidates(db_session, principal, query, page_request, current_time)


@router.get("/candidate-ids")
async def list_candidate_ids(
    db_session: DbSession, principal: AdminOrManager, query: FilterQuery, current_time: CurrentTime
) -> CandidateSelection:
    return await listing.list_candidate_ids(db_session, principal, query, current_time)


@router.get("/candidate-counts")
async def count_candidates(
    db_session: DbSession, principal: AdminOrManager, query: FilterQuery, current_time: CurrentTime
) -> CandidateCounts:
    return await listing.count_candidates(db_session, principal, query, current_time)


@router.post("/candidates", status_code=201)
async def add_candidate(
    db_session: DbSession,
    principal: AdminOrManager,
    body: CandidateCreation,
    current_time: CurrentTime,
) -> CandidateDetail:
    candidate_id = await service.add_candidate(db_session, principal, body, current_time)
    return await detail.get_candidate(db_session, principal, candidate_id, current_time)


@router.get("/candidates/{candidate_id}")
async def get_candidate(
    db_session: DbSession, principal: AdminOrManager, candidate_id: UUID, current_time: CurrentTime
) -> CandidateDetail:
    return await detail.get_candidate(db_session, principal, candidate_id, current_time)


@router.put("/candidates/{candidate_id}/contact", status_code=204)
async def correct_candidate_contact(
    db_session: DbSession,
    principal: AdminOrManager,
    candidate_id: UUID,
    body: CandidateContact,
    current_time: CurrentTime,
) -> None:
    await service.correct_contact(db_session, principal, candidate_id, body, current_time)


@router.post("/candidate-moves", status_code=204)
async def move_candidates(
    db_session: DbSession, principal: AdminOrManager, body: CandidateMove
) -> None:
    await grouping.move_candidates(db_session, principal, body)


@router.post("/groups/{group_id}/candidate-removals", status_code=204)
async def remove_group_candidates(
    db_session: DbSession, principal: AdminOrManager, group_id: UUID, body: CandidateSelection
) -> None:
    await grouping.remove_candidates(db_session, principal, group_id, body.candidate_ids)
