"""The scoring rules. Means are exact fractions until the end, so equal attempts always tie."""

from collections import defaultdict
from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from decimal import ROUND_HALF_UP, Context, Decimal
from fractions import Fraction
from statistics import mean
from uuid import UUID

from pathloom.domain.catalog.models import ItemOption, ItemType

SCORE_PRECISION = Decimal("0.0001")
# Four significant digits bound the number of distinct totals, and so the rows of a benchmark.
TOTAL_ROUNDING = Context(prec=4, rounding=ROUND_HALF_UP)

Selections = Mapping[UUID, Sequence[int]]
"""The chosen option indexes by item ID. A blank item has no entry."""


@dataclass(frozen=True)
class ScoringItem:
    """An item with the range of its scale."""

    id: UUID
    type: ItemType
    is_reversed: bool
    options: Sequence[ItemOption]
    scale_key: str
    min_score: int
    max_score: int


@dataclass(frozen=True)
class AttemptScores:
    scale_scores: dict[str, Decimal]
    """By scale key, in the order of the scales' first items."""
    total_score: Decimal


def calculate_item_score(item: ScoringItem, option_indexes: Sequence[int]) -> int:
    if not option_indexes:
        return item.min_score
    match item.type:
        case ItemType.LIKERT5:
            rating = option_indexes[0] + 1
            return 6 - rating if item.is_reversed else rating
        case ItemType.SINGLE:
            return item.options[option_indexes[0]]["score"]
        case ItemType.MULTI:
            score_sum = sum(item.options[index]["score"] for index in option_indexes)
            return min(max(score_sum, item.min_score), item.max_score)


def calculate_scores(items: Sequence[ScoringItem], selections: Selections) -> AttemptScores:
    item_scores: dict[str, list[int]] = defaultdict(list)
    for item in items:
        item_scores[item.scale_key].append(calculate_item_score(item, selections.get(item.id, ())))
    scale_means = {key: Fraction(sum(scores), len(scores)) for key, scores in item_scores.items()}
    return AttemptScores(
        scale_scores={key: _round_score(scale_mean) for key, scale_mean in scale_means.items()},
        total_score=TOTAL_ROUNDING.create_decimal(_round_score(mean(scale_means.values()))),
    )


def has_identical_answers(selections: Selections) -> bool:
    return len(selections) > 1 and len({tuple(indexes) for indexes in selections.values()}) == 1


def _round_score(score: Fraction) -> Decimal:
    return (Decimal(score.numerator) / score.denominator).quantize(SCORE_PRECISION, ROUND_HALF_UP)
