"""The six RIASEC interests, and the rules that turn a correlation into a fit level."""

from collections.abc import Mapping
from decimal import Decimal
from enum import StrEnum

from pathloom.domain.interpretation.rules import find_top_ranks


class Interest(StrEnum):
    REALISTIC = "realistic"
    INVESTIGATIVE = "investigative"
    ARTISTIC = "artistic"
    SOCIAL = "social"
    ENTERPRISING = "enterprising"
    CONVENTIONAL = "conventional"


class FitLevel(StrEnum):
    BEST = "best"
    GREAT = "great"
    GOOD = "good"


InterestProfile = dict[Interest, Decimal]

MIN_PROFILE_SPREAD = Decimal("0.3")
MIN_CORRELATIONS = {
    FitLevel.BEST: Decimal("0.729"),
    FitLevel.GREAT: Decimal("0.608"),
    FitLevel.GOOD: Decimal(0),
}


def parse_interest_profile(scores: Mapping[str, Decimal]) -> InterestProfile | None:
    """Return None unless the keys of `scores` are exactly the six interests."""
    if set(scores) != set(Interest):
        return None
    return {interest: scores[interest] for interest in Interest}


def is_flat_profile(profile: InterestProfile) -> bool:
    return max(profile.values()) - min(profile.values()) < MIN_PROFILE_SPREAD


def find_top_interests(profile: InterestProfile) -> list[Interest]:
    if is_flat_profile(profile):
        return []
    return [interest for rank in find_top_ranks(profile) for interest in rank]


def classify_fit(correlation: Decimal | None) -> FitLevel | None:
    """Return None for a negative or undefined `correlation`."""
    if correlation is None:
        return None
    levels = (level for level, minimum in MIN_CORRELATIONS.items() if correlation >= minimum)
    return next(levels, None)
