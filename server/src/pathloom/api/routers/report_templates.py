from uuid import UUID

from fastapi import APIRouter

from pathloom.api.dependencies import DbSession
from pathloom.api.policies import Admin, AdminOrManager
from pathloom.core.pagination import Page
from pathloom.domain.report_templates import service
from pathloom.domain.report_templates.schemas import ReportTemplateDetail, ReportTemplateInput

router = APIRouter(prefix="/report-templates")


@router.get("")
async def list_report_templates(
    db_session: DbSession, principal: AdminOrManager
) -> Page[ReportTemplateDetail]:
    return await service.list_templates(db_session, principal)


@router.post("", status_code=201)
async def create_report_template(
    db_session: DbSession, principal: Admin, body: ReportTemplateInput
) -> ReportTemplateDetail:
    return await service.create_template(db_session, principal, body)


@router.put("/{template_id}")
async def update_report_template(
    db_session: DbSession, principal: Admin, template_id: UUID, body: ReportTemplateInput
) -> ReportTemplateDetail:
    return await service.update_template(db_session, principal, template_id, body)


@router.delete("/{template_id}", status_code=204)
async def delete_report_template(
    db_session: DbSession, principal: Admin, template_id: UUID
) -> None:
    await service.delete_template(db_session, principal, template_id)
