"""Generates plausible answers: a person has a level per scale, and answers near it."""

from collections.abc import Mapping, Sequence
from datetime import datetime
from random import Random

from pathloom.domain.attempts.schemas import ItemAnswer
from pathloom.domain.catalog.models import Item, ItemType

Levels = Mapping[str, float]
"""From 0 to 1, by scale key."""


def draw_levels(random: Random, items: Sequence[Item], *, cohort: str) -> Levels:
    """Draw one person's levels around means that differ by scale and by `cohort`."""
    return {
        scale_key: random.gauss(
            Random(scale_key).uniform(0.45, 0.68) + Random(cohort + scale_key).uniform(-0.1, 0.1),
            0.18,
        )
        for scale_key in sorted({item.scale_key for item in items})
    }


def draw_answers(
    random: Random, items: Sequence[Item], levels: Levels, answered_at: datetime
) -> list[ItemAnswer]:
    return [
        ItemAnswer(
            item_id=item.id,
            option_indexes=_draw_option_indexes(random, item, levels[item.scale_key]),
            revision=int(answered_at.timestamp() * 1000),
        )
        for item in items
    ]


def _draw_option_indexes(random: Random, item: Item, level: float) -> list[int]:
    if item.type is ItemType.LIKERT5:
        index = min(max(round(random.gauss(4 * level, 0.7)), 0), 4)
        return [4 - index if item.is_reversed else index]
    indexes = range(len(item.options))
    best_index = max(indexes, key=lambda index: item.options[index]["score"])
    return [best_index if random.random() < level else random.choice(indexes)]
