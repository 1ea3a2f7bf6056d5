from enum import StrEnum
from typing import Annotated, Self
from uuid import UUID

from pydantic import ConfigDict, Field, field_validator, model_validator

from pathloom.core.money import AmountMinor, Currency, CurrencyCode
from pathloom.core.schemas import (
    MULTILINE_PATTERN,
    SINGLE_LINE_PATTERN,
    Name,
    OptionalLine,
    OptionalLongText,
    Schema,
    constrain_text,
)
from pathloom.domain.catalog.models import DEFAULT_LIKERT_LABELS, AssessmentStatus, ItemType

MAX_SCALE_COUNT = 30
MAX_ITEM_COUNT = 300
MAX_OPTION_COUNT = 10
MAX_DURATION_MIN = 600
MAX_SCORE = 1000

Score = Annotated[int, Field(ge=-MAX_SCORE, le=MAX_SCORE)]
ScaleKey = Annotated[str, constrain_text(1, 40, r"^[A-Za-z0-9_-]+$")]
ItemText = Annotated[str, constrain_text(1, 1000, MULTILINE_PATTERN)]
OptionLabel = Annotated[str, constrain_text(1, 200, SINGLE_LINE_PATTERN)]


class Definition(Schema):
    """Part of both requests and responses: a request may omit defaults, a response never does."""

    model_config = ConfigDict(json_schema_serialization_defaults_required=True)


class OptionDefinition(Definition):
    label: OptionLabel
    score: Score


class RecommendationsDefinition(Definition):
    low: OptionalLongText
    middle: OptionalLongText
    high: OptionalLongText


class ScaleDefinition(Definition):
    key: ScaleKey
    name: Name
    description: OptionalLongText
    min_score: Score
    max_score: Score
    recommendations: RecommendationsDefinition

    @model_validator(mode="after")
    def validate_range(self) -> Self:
        if self.min_score >= self.max_score:
            raise ValueError("minScore must be less than maxScore")
        return self


class ItemDefinition(Definition):
    text: ItemText
    type: ItemType
    scale_key: ScaleKey
    is_reversed: bool = False
    options: list[OptionDefinition] = Field(default=[], max_length=MAX_OPTION_COUNT)
    """Empty on a `likert5` item that uses the assessment's `likert_labels`."""


class AssessmentPrices(Definition):
    wholesale_cost: AmountMinor
    yearly_price: AmountMinor | None = None


class AssessmentDetails(AssessmentPrices):
    """The part of a definition that is stored in the `assessments` row."""

    currency: CurrencyCode
    title: Name
    description: OptionalLongText
    category: Name
    item_prompt: OptionalLine = ""
    likert_labels: list[OptionLabel] = Field(
        default=list(DEFAULT_LIKERT_LABELS), min_length=5, max_length=5
    )
    duration_min: int = Field(ge=1, le=MAX_DURATION_MIN)
    is_timed: bool
    has_total_score: bool


class AssessmentDefinition(AssessmentDetails):
    """A whole assessment: the body that creates one, and the format of its JSON file."""

    scales: list[ScaleDefinition] = Field(max_length=MAX_SCALE_COUNT)
    items: list[ItemDefinition] = Field(max_length=MAX_ITEM_COUNT)

    @field_validator("scales")
    @classmethod
    def validate_scale_keys(cls, scales: list[ScaleDefinition]) -> list[ScaleDefinition]:
        keys = [scale.key for scale in scales]
        for key in keys:
            if keys.count(key) > 1:
                raise ValueError(f"scale key {key!r} occurs more than once")
        return scales


class DraftUpdate(Schema):
    revision: int
    definition: AssessmentDefinition


class PublishProblemCode(StrEnum):
    NO_ITEMS = "no_items"
    SCALE_UNUSED = "scale_unused"
    SCALE_TEXT_MISSING = "scale_text_missing"
    UNKNOWN_SCALE = "unknown_scale"
    INVALID_LIKERT_OPTIONS = "invalid_likert_options"
    TOO_FEW_OPTIONS = "too_few_options"
    DUPLICATE_OPTIONS = "duplicate_options"
    SCORE_OUT_OF_RANGE = "score_out_of_range"
    CONSTANT_SCORE = "constant_score"
    REVERSED_CHOICE_ITEM = "reversed_choice_item"


class PublishProblem(Schema):
    code: PublishProblemCode
    item_number: int | None
    """The 1-based position of the item at fault."""
    scale_key: str | None


class OperatorAssessmentSummary(Schema):
    id: UUID
    title: str
    category: str
    status: AssessmentStatus
    duration_min: int
    item_count: int
    wholesale_cost: int
    currency: Currency


class OperatorAssessment(Schema):
    id: UUID
    status: AssessmentStatus
    revision: int
    currency: Currency
    definition: AssessmentDefinition
    publish_problems: list[PublishProblem]
