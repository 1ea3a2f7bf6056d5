"""What a set of scale scores says: which scales stand out, and the band of each."""

from collections.abc import Mapping
from decimal import Decimal
from typing import Literal, TypeVar

from pathloom.domain.catalog.models import Scale

TOP_RANK_COUNT = 3
# A score is stored to four decimals, so a mean that is exactly on a boundary can fall short of it.
SCORE_TOLERANCE = 0.00005

Band = Literal["low", "middle", "high"]
BANDS: tuple[Band, ...] = ("low", "middle", "high")

KeyT = TypeVar("KeyT")


def find_top_ranks(values: Mapping[KeyT, Decimal]) -> list[list[KeyT]]:
    """Group the keys of the three highest above-average values by value, highest first.

    Keys with equal values share a group, so a tie for third keeps all of its keys.
    """
    total = sum(values.values())
    ranks: list[list[KeyT]] = []
    for rank_value in sorted(set(values.values()), reverse=True):
        if rank_value * len(values) <= total or sum(map(len, ranks)) >= TOP_RANK_COUNT:
            break
        ranks.append([key for key, value in values.items() if value == rank_value])
    return ranks


def normalize_score(scale: Scale, score: Decimal) -> Decimal:
    """Map `score` to 0..1, so that scales with different ranges can be compared."""
    return (score - scale.min_score) / (scale.max_score - scale.min_score)


def find_bin_index(scale: Scale, score: float, bin_count: int) -> int:
    """Return which of `bin_count` equal parts of the scale's range holds `score`.

    A part includes its lower boundary, and the last part includes the maximum too.
    """
    bin_width = (scale.max_score - scale.min_score) / bin_count
    return min(int((score - scale.min_score + SCORE_TOLERANCE) / bin_width), bin_count - 1)


def classify_band(scale: Scale, score: float) -> Band:
    return BANDS[find_bin_index(scale, score, len(BANDS))]
