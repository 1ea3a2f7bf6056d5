from datetime import date
from itertools import pairwise
from typing import Annotated, Self

from pydantic import AfterValidator, Field, model_validator

from pathloom.core.schemas import (
    SINGLE_LINE_PATTERN,
    Name,
    OptionalLongText,
    Schema,
    constrain_text,
)
from pathloom.domain.careers.interests import Interest
from pathloom.domain.institutions.regions import TimeZoneId

MINUTES_PER_DAY = 24 * 60

WithoutDuplicates = AfterValidator(lambda values: list(dict.fromkeys(values)))


class MentorProfileFields(Schema):
    headline: Name
    about: OptionalLongText
    languages: Annotated[list[Name], Field(min_length=1, max_length=8), WithoutDuplicates]
    interest_areas: Annotated[list[Interest], Field(min_length=1, max_length=3), WithoutDuplicates]
    mentee_limit: int = Field(ge=1, le=500)
    session_length_min: int = Field(ge=15, le=120)
    location: Annotated[str, constrain_text(1, 500, SINGLE_LINE_PATTERN)]


class AvailabilityWindow(Schema):
    weekday: int = Field(ge=0, le=6, description="Monday is 0.")
    start_minute: int = Field(ge=0)
    end_minute: int = Field(le=MINUTES_PER_DAY)

    @model_validator(mode="after")
    def check_order(self) -> Self:
        if self.end_minute <= self.start_minute:
            raise ValueError("endMinute must be greater than startMinute")
        return self


def sort_disjoint_windows(windows: list[AvailabilityWindow]) -> list[AvailabilityWindow]:
    sorted_windows = sorted(windows, key=lambda window: (window.weekday, window.start_minute))
    for earlier, later in pairwise(sorted_windows):
        if earlier.weekday == later.weekday and later.start_minute < earlier.end_minute:
            raise ValueError(f"two windows of weekday {later.weekday} overlap")
    return sorted_windows


class MentorAvailability(Schema):
    time_zone: TimeZoneId
    windows: Annotated[
        list[AvailabilityWindow], Field(max_length=70), AfterValidator(sort_disjoint_windows)
    ]
    blocked_dates: Annotated[list[date], Field(max_length=366), WithoutDuplicates]


class OwnMentorProfile(MentorProfileFields, MentorAvailability):
    pass
