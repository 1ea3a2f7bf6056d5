"""Converts between an AssessmentDefinition and the rows that store it."""

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from pathloom.domain.catalog.models import Assessment, Item, ItemOption, ItemType, Scale
from pathloom.domain.catalog.schemas import (
    AssessmentDefinition,
    AssessmentDetails,
    ItemDefinition,
    ScaleDefinition,
)


async def load_definition(db_session: AsyncSession, assessment: Assessment) -> AssessmentDefinition:
    scales = await db_session.scalars(
        select(Scale).where(Scale.assessment_id == assessment.id).order_by(Scale.position)
    )
    items = await db_session.scalars(
        select(Item).where(Item.assessment_id == assessment.id).order_by(Item.position)
    )
    return AssessmentDefinition(
        **AssessmentDetails.model_validate(assessment).model_dump(),
        scales=[ScaleDefinition.model_validate(scale) for scale in scales],
        items=[_build_item_definition(assessment, item) for item in items],
    )


async def save_definition(
    db_session: AsyncSession, assessment: Assessment, definition: AssessmentDefinition
) -> None:
    """Replace the details, scales and items of `assessment`, which may be a new row."""
    for field_name in AssessmentDetails.model_fields:
        setattr(assessment, field_name, getattr(definition, field_name))
    assessment.item_count = len(definition.items)
    db_session.add(assessment)
    await db_session.flush()
    await db_session.execute(delete(Item).where(Item.assessment_id == assessment.id))
    await db_session.execute(delete(Scale).where(Scale.assessment_id == assessment.id))
    db_session.add_all(
        Scale(assessment_id=assessment.id, position=position, **scale.model_dump())
        for position, scale in enumerate(definition.scales)
    )
    db_session.add_all(
        _build_item(assessment, position, item) for position, item in enumerate(definition.items)
    )
    await db_session.flush()


def _build_item(assessment: Assessment, position: int, definition: ItemDefinition) -> Item:
    item = Item(assessment_id=assessment.id, position=position, **definition.model_dump())
    if item.type is ItemType.LIKERT5 and not item.options:
        item.options = _build_likert_options(assessment)
    return item


def _build_item_definition(assessment: Assessment, item: Item) -> ItemDefinition:
    definition = ItemDefinition.model_validate(item)
    if item.type is ItemType.LIKERT5 and item.options == _build_likert_options(assessment):
        definition.options = []
    return definition


def _build_likert_options(assessment: Assessment) -> list[ItemOption]:
    return [
        ItemOption(label=label, score=score)
        for score, label in enumerate(assessment.likert_labels, start=1)
    ]
