"""What a draft must satisfy before its items and scores are frozen."""

from pathloom.domain.catalog.models import ItemType
from pathloom.domain.catalog.schemas import (
    AssessmentDefinition,
    ItemDefinition,
    PublishProblem,
    PublishProblemCode,
    ScaleDefinition,
)

LIKERT_SCORES = [1, 2, 3, 4, 5]


def find_publish_problems(definition: AssessmentDefinition) -> list[PublishProblem]:
    """Return the first problem of each scale and of each item."""
    if not definition.items:
        return [PublishProblem(code=PublishProblemCode.NO_ITEMS, item_number=None, scale_key=None)]
    scales_by_key = {scale.key: scale for scale in definition.scales}
    used_keys = {item.scale_key for item in definition.items}
    scale_problems = [
        PublishProblem(code=code, item_number=None, scale_key=scale.key)
        for scale in definition.scales
        if (code := _find_scale_problem(scale, used_keys))
    ]
    item_problems = [
        PublishProblem(code=code, item_number=item_number, scale_key=item.scale_key)
        for item_number, item in enumerate(definition.items, start=1)
        if (code := _find_option_problem(item) or _find_score_problem(item, scales_by_key))
    ]
    return scale_problems + item_problems


def _find_scale_problem(scale: ScaleDefinition, used_keys: set[str]) -> PublishProblemCode | None:
    if scale.key not in used_keys:
        return PublishProblemCode.SCALE_UNUSED
    if not all([scale.description, *scale.recommendations.model_dump().values()]):
        return PublishProblemCode.SCALE_TEXT_MISSING
    return None


def _find_option_problem(item: ItemDefinition) -> PublishProblemCode | None:
    if item.type is ItemType.LIKERT5:
        if _get_scores(item) != LIKERT_SCORES:
            return PublishProblemCode.INVALID_LIKERT_OPTIONS
    elif len(item.options) < 2:
        return PublishProblemCode.TOO_FEW_OPTIONS
    elif item.is_reversed:
        return PublishProblemCode.REVERSED_CHOICE_ITEM
    if len({option.label for option in item.options}) < len(item.options):
        return PublishProblemCode.DUPLICATE_OPTIONS
    return None


def _find_score_problem(
    item: ItemDefinition, scales_by_key: dict[str, ScaleDefinition]
) -> PublishProblemCode | None:
    scale = scales_by_key.get(item.scale_key)
    if scale is None:
        return PublishProblemCode.UNKNOWN_SCALE
    scores = _get_scores(item)
    if item.type is ItemType.MULTI:
        # The sum is clamped to the scale's range, so a single option may lie outside it.
        highest_sum = sum(score for score in scores if score > 0)
        return PublishProblemCode.CONSTANT_SCORE if highest_sum <= scale.min_score else None
    if min(scores) < scale.min_score or max(scores) > scale.max_score:
        return PublishProblemCode.SCORE_OUT_OF_RANGE
    return PublishProblemCode.CONSTANT_SCORE if len(set(scores)) == 1 else None


def _get_scores(item: ItemDefinition) -> list[int]:
    return [option.score for option in item.options] or LIKERT_SCORES
