from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from pathloom.api.dependencies import CurrentTime, DbSession, PageQuery
from pathloom.api.policies import AdminOrManager
from pathloom.api.responses import CsvResponse
from pathloom.core.pagination import Page
from pathloom.domain.group_reports import export, listing, service
from pathloom.domain.group_reports.schemas import GroupReport, GroupReportSummary
from pathloom.domain.results.schemas import ResultSummary

router = APIRouter()

AssessmentId = Annotated[UUID, Query(alias="assessmentId")]
OptionalAssessmentId = Annotated[UUID | None, Query(alias="assessmentId")]


@router.get("/group-reports")
async def list_group_reports(
    db_session: DbSession,
    principal: AdminOrManager,
    page_request: PageQuery,
    assessment_id: OptionalAssessmentId = None,
) -> Page[GroupReportSummary]:
    return await listing.list_group_reports(db_session, principal, assessment_id, page_request)


@router.get("/groups/{group_id}/report")
async def get_group_report(
    db_session: DbSession,
    principal: AdminOrManager,
    group_id: UUID,
    assessment_id: OptionalAssessmentId = None,
) -> GroupReport:
    return await service.get_group_report(db_session, principal, group_id, assessment_id)


@router.get("/groups/{group_id}/results")
async def list_group_results(
    db_session: DbSession,
    principal: AdminOrManager,
    group_id: UUID,
    page_request: PageQuery,
    assessment_id: OptionalAssessmentId = None,
) -> Page[ResultSummary]:
    return await listing.list_group_results(
        db_session, principal, group_id, assessment_id, page_request
    )


@router.get("/groups/{group_id}/results/export", response_class=CsvResponse)
async def export_group_results(
    db_session: DbSession,
    principal: AdminOrManager,
    group_id: UUID,
    assessment_id: AssessmentId,
    current_time: CurrentTime,
) -> str:
    return await export.export_group_results(
        db_session, principal, group_id, assessment_id, current_time
    )
