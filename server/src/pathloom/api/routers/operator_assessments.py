from uuid import UUID

from fastapi import APIRouter, UploadFile

from pathloom.api.dependencies import CurrentTime, DbSession, PageQuery
from pathloom.api.policies import Operator
from pathloom.api.uploads import read_upload
from pathloom.core.pagination import Page
from pathloom.domain.catalog import file_imports, service
from pathloom.domain.catalog.models import AssessmentStatus
from pathloom.domain.catalog.schemas import (
    AssessmentDefinition,
    AssessmentPrices,
    DraftUpdate,
    OperatorAssessment,
    OperatorAssessmentSummary,
)
from pathloom.domain.subscriptions.wholesale_changes import change_assessment_prices

router = APIRouter(prefix="/operator/assessments")


@router.get("")
async def list_operator_assessments(
    db_session: DbSession,
    _operator: Operator,
    page_request: PageQuery,
    status: AssessmentStatus | None = None,
) -> Page[OperatorAssessmentSummary]:
    return await service.list_assessments(db_session, page_request, status=status)


@router.post("", status_code=201)
async def create_assessment_draft(
    db_session: DbSession,
    _operator: Operator,
    body: AssessmentDefinition,
    current_time: CurrentTime,
) -> OperatorAssessment:
    return await service.create_draft(db_session, body, current_time)


@router.post("/imports", status_code=201)
async def import_assessment(
    db_session: DbSession, _operator: Operator, file: UploadFile, current_time: CurrentTime
) -> OperatorAssessment:
    content = await read_upload(file, file_imports.MAX_CATALOG_FILE_BYTES)
    return await file_imports.import_assessment(db_session, content, current_time)


@router.get("/{assessment_id}")
async def get_operator_assessment(
    db_session: DbSession, _operator: Operator, assessment_id: UUID
) -> OperatorAssessment:
    return await service.get_assessment(db_session, assessment_id)


@router.put("/{assessment_id}")
async def update_assessment_draft(
    db_session: DbSession, _operator: Operator, assessment_id: UUID, body: DraftUpdate
) -> OperatorAssessment:
    return await service.update_draft(db_session, assessment_id, body)


@router.delete("/{assessment_id}", status_code=204)
async def delete_assessment_draft(
    db_session: DbSession, _operator: Operator, assessment_id: UUID
) -> None:
    await service.delete_draft(db_session, assessment_id)


@router.put("/{assessment_id}/prices")
async def update_assessment_prices(
    db_session: DbSession,
    _operator: Operator,
    assessment_id: UUID,
    body: AssessmentPrices,
    current_time: CurrentTime,
) -> OperatorAssessment:
    return await change_assessment_prices(db_session, assessment_id, body, current_time)


@router.post("/{assessment_id}/publish")
async def publish_assessment(
    db_session: DbSession, _operator: Operator, assessment_id: UUID
) -> OperatorAssessment:
    return await service.publish_assessment(db_session, assessment_id)


@router.post("/{assessment_id}/deactivate")
async def deactivate_assessment(
    db_session: DbSession, _operator: Operator, assessment_id: UUID
) -> OperatorAssessment:
    return await service.deactivate_assessment(db_session, assessment_id)


@router.post("/{assessment_id}/duplicate", status_code=201)
async def duplicate_assessment(
    db_session: DbSession, _operator: Operator, assessment_id: UUID, current_time: CurrentTime
) -> OperatorAssessment:
    return await service.duplicate_assessment(db_session, assessment_id, current_time)


@router.post("/{assessment_id}/item-imports")
async def import_assessment_items(
    db_session: DbSession, _operator: Operator, assessment_id: UUID, file: UploadFile
) -> OperatorAssessment:
    content = await read_upload(file, file_imports.MAX_CATALOG_FILE_BYTES)
    return await file_imports.import_items(db_session, assessment_id, content)
