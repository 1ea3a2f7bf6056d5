"""The operator's catalog. An assessment is editable as a draft, and frozen once published."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from pathloom.core.errors import NotFoundError
from pathloom.core.money import Currency
from pathloom.core.pagination import Page, PageRequest, fetch_page
from pathloom.domain.catalog.definitions import load_definition, save_definition
from pathloom.domain.catalog.errors import (
    AssessmentFrozenError,
    AssessmentIncompleteError,
    AssessmentUnpublishedError,
    StaleDraftError,
)
from pathloom.domain.catalog.models import Assessment, AssessmentStatus
from pathloom.domain.catalog.publish_rules import find_publish_problems
from pathloom.domain.catalog.schemas import (
    AssessmentDefinition,
    AssessmentPrices,
    DraftUpdate,
    OperatorAssessment,
    OperatorAssessmentSummary,
    PublishProblem,
)
from pathloom.domain.currencies.exchange_rates import load_exchange_rates

COPY_SUFFIX = " (copy)"
MAX_COPIED_TITLE_LENGTH = 120 - len(COPY_SUFFIX)


async def list_assessments(
    db_session: AsyncSession, page_request: PageRequest, *, status: AssessmentStatus | None
) -> Page[OperatorAssessmentSummary]:
    statement = select(Assessment)
    if status:
        statement = statement.where(Assessment.status == status)
    return await fetch_page(
        db_session,
        statement,
        page_request,
        sort_columns=[Assessment.title, Assessment.id],
        build_item=lambda row: OperatorAssessmentSummary.model_validate(row.Assessment),
    )


async def get_assessment(db_session: AsyncSession, assessment_id: UUID) -> OperatorAssessment:
    assessment = await _load_assessment(db_session, assessment_id, for_update=False)
    return await _build_response(db_session, assessment)


async def create_draft(
    db_session: AsyncSession,
    definition: AssessmentDefinition,
    current_time: datetime,
    *,
    starter_key: str | None = None,
) -> OperatorAssessment:
    assessment = Assessment(
        status=AssessmentStatus.DRAFT, starter_key=starter_key, created_at=current_time
    )
    await save_definition(db_session, assessment, definition)
    return await _build_response(db_session, assessment)


async def update_draft(
    db_session: AsyncSession, assessment_id: UUID, update: DraftUpdate
) -> OperatorAssessment:
    assessment = await _lock_draft(db_session, assessment_id)
    if update.revision != assessment.revision:
        raise StaleDraftError(f"revision is {assessment.revision}, not {update.revision}")
    assessment.revision += 1
    await save_definition(db_session, assessment, update.definition)
    return await _build_response(db_session, assessment)


async def delete_draft(db_session: AsyncSession, assessment_id: UUID) -> None:
    await db_session.delete(await _lock_draft(db_session, assessment_id))


async def duplicate_assessment(
    db_session: AsyncSession, assessment_id: UUID, current_time: datetime
) -> OperatorAssessment:
    definition = (await get_assessment(db_session, assessment_id)).definition
    definition.title = definition.title[:MAX_COPIED_TITLE_LENGTH] + COPY_SUFFIX
    return await create_draft(db_session, definition, current_time)


async def publish_assessment(db_session: AsyncSession, assessment_id: UUID) -> OperatorAssessment:
    """Make a draft or a deactivated assessment available to institutions."""
    assessment = await _load_assessment(db_session, assessment_id, for_update=True)
    if problems := find_publish_problems(await load_definition(db_session, assessment)):
        raise AssessmentIncompleteError(
            "; ".join(_describe_problem(problem) for problem in problems),
            problems=[problem.model_dump(by_alias=True) for problem in problems],
        )
    # Raises for a currency without a rate, whose prices no institution's catalog could convert.
    (await load_exchange_rates(db_session)).get_rate(assessment.currency)
    assessment.status = AssessmentStatus.ACTIVE
    return await _build_response(db_session, assessment)


async def deactivate_assessment(
    db_session: AsyncSession, assessment_id: UUID
) -> OperatorAssessment:
    assessment = await _load_assessment(db_session, assessment_id, for_update=True)
    if assessment.status is AssessmentStatus.DRAFT:
        raise AssessmentUnpublishedError(f"assessment {assessment_id} is a draft")
    assessment.status = AssessmentStatus.INACTIVE
    return await _build_response(db_session, assessment)


async def update_prices(
    db_session: AsyncSession, assessment_id: UUID, prices: AssessmentPrices
) -> OperatorAssessment:
    assessment = await _load_assessment(db_session, assessment_id, for_update=True)
    assessment.wholesale_cost = prices.wholesale_cost
    assessment.yearly_price = prices.yearly_price
    assessment.revision += 1
    return await _build_response(db_session, assessment)


async def _load_assessment(
    db_session: AsyncSession, assessment_id: UUID, *, for_update: bool
) -> Assessment:
    assessment = await db_session.get(Assessment, assessment_id, with_for_update=for_update)
    if assessment is None:
        raise NotFoundError(f"assessment {assessment_id} does not exist")
    return assessment


async def _lock_draft(db_session: AsyncSession, assessment_id: UUID) -> Assessment:
    assessment = await _load_assessment(db_session, assessment_id, for_update=True)
    if assessment.status is not AssessmentStatus.DRAFT:
        raise AssessmentFrozenError(f"assessment {assessment_id} has been published")
    return assessment


async def _build_response(db_session: AsyncSession, assessment: Assessment) -> OperatorAssessment:
    definition = await load_definition(db_session, assessment)
    return OperatorAssessment(
        id=assessment.id,
        status=assessment.status,
        revision=assessment.revision,
        currency=Currency.model_validate(assessment.currency),
        definition=definition,
        publish_problems=find_publish_problems(definition),
    )


def _describe_problem(problem: PublishProblem) -> str:
    if problem.item_number:
        return f"item {problem.item_number}: {problem.code}"
    return f"scale {problem.scale_key}: {problem.code}" if problem.scale_key else problem.code
