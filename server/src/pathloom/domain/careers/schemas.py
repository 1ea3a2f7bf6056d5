from uuid import UUID

from pathloom.core.pagination import Page
from pathloom.core.schemas import OptionalLine, Schema
from pathloom.domain.careers.interests import FitLevel, Interest
from pathloom.domain.careers.models import CareerChoiceKind, EducationLevel


class OccupationSummary(Schema):
    id: UUID
    title: str
    education_level: EducationLevel
    top_interests: list[Interest]
    credit: str | None


class CareerSummary(OccupationSummary):
    """An occupation as it relates to one candidate."""

    fit_level: FitLevel | None
    correlation: float | None
    """None whenever `fit_level` is, because a negative fit is never shown."""
    shared_interests: list[Interest]
    choice: CareerChoiceKind | None


class CareerMatch(CareerSummary):
    is_tied: bool


class CareerMatchFilter(Schema):
    search: OptionalLine = ""
    education_level: EducationLevel | None = None
    is_dismissed: bool = False


class CareerMatchPage(Page[CareerMatch]):
    is_flat_profile: bool


class InterestComparison(Schema):
    """Both sides on a range of 0 to 1, because scores and ratings have different ranges."""

    interest: Interest
    occupation_ratio: float
    candidate_ratio: float | None


class CareerDetail(CareerSummary):
    description: str
    comparisons: list[InterestComparison]


class CareerChoiceInput(Schema):
    choice: CareerChoiceKind | None
    """None clears an earlier choice."""


class PopularCareer(Schema):
    occupation: OccupationSummary
    save_count: int
