from uuid import UUID

from sqlalchemy import bindparam, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from pathloom.core.database import execute_without_orm
from pathloom.core.errors import NotFoundError
from pathloom.core.pagination import Page
from pathloom.domain.access.principal import Principal
from pathloom.domain.institutions.service import lock_institution
from pathloom.domain.report_templates.errors import (
    TemplateLimitReachedError,
    TemplateNameTakenError,
)
from pathloom.domain.report_templates.models import ReportSection, ReportTemplate
from pathloom.domain.report_templates.schemas import ReportTemplateDetail, ReportTemplateInput

MAX_TEMPLATE_COUNT = 20
STANDARD_TEMPLATE_NAME = "Standard report"

SELECT_DEFAULT_SECTIONS = select(ReportTemplate.sections).where(
    ReportTemplate.institution_id == bindparam("institution_id"), ReportTemplate.is_default
)


async def list_templates(
    db_session: AsyncSession, principal: Principal
) -> Page[ReportTemplateDetail]:
    """List the standard template, which is the default unless another is, then the saved ones."""
    templates = await _load_templates(db_session, principal)
    standard_template = ReportTemplateDetail(
        id=None,
        name=STANDARD_TEMPLATE_NAME,
        sections=list(ReportSection),
        is_default=not any(template.is_default for template in templates),
    )
    saved_templates = map(ReportTemplateDetail.model_validate, templates)
    return Page(items=[standard_template, *saved_templates], next_cursor=None)


async def get_default_sections(
    db_session: AsyncSession, principal: Principal
) -> list[ReportSection]:
    parameters = {"institution_id": principal.institution_id}
    result = await execute_without_orm(db_session, SELECT_DEFAULT_SECTIONS, parameters)
    return result.scalar() or list(ReportSection)


async def create_template(
    db_session: AsyncSession, principal: Principal, template_input: ReportTemplateInput
) -> ReportTemplateDetail:
    templates = await _lock_templates(db_session, principal)
    if len(templates) >= MAX_TEMPLATE_COUNT:
        raise TemplateLimitReachedError(
            f"institution already has {MAX_TEMPLATE_COUNT} templates", max_count=MAX_TEMPLATE_COUNT
        )
    _require_unused_name(templates, template_input.name)
    template = ReportTemplate(institution_id=principal.institution_id)
    return await _save_template(db_session, template, template_input)


async def update_template(
    db_session: AsyncSession,
    principal: Principal,
    template_id: UUID,
    template_input: ReportTemplateInput,
) -> ReportTemplateDetail:
    templates = await _lock_templates(db_session, principal)
    template = _get_template(templates, template_id)
    _require_unused_name(
        [other for other in templates if other is not template], template_input.name
    )
    return await _save_template(db_session, template, template_input)


async def delete_template(
    db_session: AsyncSession, principal: Principal, template_id: UUID
) -> None:
    templates = await _lock_templates(db_session, principal)
    await db_session.delete(_get_template(templates, template_id))


async def _load_templates(db_session: AsyncSession, principal: Principal) -> list[ReportTemplate]:
    templates = await db_session.scalars(
        select(ReportTemplate)
        .where(ReportTemplate.institution_id == principal.institution_id)
        .order_by(ReportTemplate.name)
    )
    return list(templates)


async def _lock_templates(db_session: AsyncSession, principal: Principal) -> list[ReportTemplate]:
    """Load the templates under the institution's row lock, which serializes their changes."""
    await lock_institution(db_session, principal.institution_id)
    return await _load_templates(db_session, principal)


def _get_template(templates: list[ReportTemplate], template_id: UUID) -> ReportTemplate:
    for template in templates:
        if template.id == template_id:
            return template
    raise NotFoundError(f"report template {template_id} does not exist")


def _require_unused_name(templates: list[ReportTemplate], name: str) -> None:
    used_names = [STANDARD_TEMPLATE_NAME, *(template.name for template in templates)]
    if name.casefold() in map(str.casefold, used_names):
        raise TemplateNameTakenError(f"a template named {name!r} exists")


async def _save_template(
    db_session: AsyncSession, template: ReportTemplate, template_input: ReportTemplateInput
) -> ReportTemplateDetail:
    if template_input.is_default:
        await db_session.execute(
            update(ReportTemplate)
            .where(ReportTemplate.institution_id == template.institution_id)
            .values(is_default=False)
        )
    template.name = template_input.name
    template.sections = template_input.sections
    template.is_default = template_input.is_default
    db_session.add(template)
    await db_session.flush()
    return ReportTemplateDetail.model_validate(template)
