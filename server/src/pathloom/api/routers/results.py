from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query

from pathloom.api.dependencies import DbSession, PageQuery
from pathloom.api.policies import AdminOrManager, AnyMember
from pathloom.core.pagination import Page
from pathloom.domain.results import listing, service
from pathloom.domain.results.schemas import (
    AttemptResult,
    ReportedAssessment,
    ReportLogo,
    ResultFilter,
    ResultSummary,
)

router = APIRouter()


@router.get("/results")
async def list_results(
    db_session: DbSession,
    principal: AnyMember,
    result_filter: Annotated[ResultFilter, Depends()],
    page_request: PageQuery,
) -> Page[ResultSummary]:
    return await listing.list_results(db_session, principal, result_filter, page_request)


@router.get("/attempts/{attempt_id}/result")
async def get_result(
    db_session: DbSession, principal: AnyMember, attempt_id: UUID
) -> AttemptResult:
    return await service.get_result(db_session, principal, attempt_id)


@router.get("/reported-assessments")
async def list_reported_assessments(
    db_session: DbSession,
    principal: AdminOrManager,
    page_request: PageQuery,
    group_id: Annotated[UUID | None, Query(alias="groupId")] = None,
) -> Page[ReportedAssessment]:
    return await listing.list_reported_assessments(db_session, principal, group_id, page_request)


@router.get("/report-logo")
async def get_report_logo(db_session: DbSession, principal: AnyMember) -> ReportLogo:
    return await service.get_report_logo(db_session, principal)
