from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from pathloom.core.schemas import Schema
from pathloom.domain.attempts.models import AttemptState
from pathloom.domain.attempts.rules import AttemptStep
from pathloom.domain.catalog.models import ItemType
from pathloom.domain.catalog.schemas import MAX_OPTION_COUNT

MAX_ANSWER_COUNT = 1000
MAX_SAFE_JSON_INTEGER = 2**53 - 1

OptionIndexes = Annotated[
    list[Annotated[int, Field(ge=0, lt=MAX_OPTION_COUNT)]],
    Field(max_length=MAX_OPTION_COUNT),
    AfterValidator(lambda indexes: sorted(set(indexes))),
]


class AnswerContent(Schema):
    option_indexes: OptionIndexes
    """An empty list makes the item blank again."""
    revision: int = Field(ge=0, le=MAX_SAFE_JSON_INTEGER)


class ItemAnswer(AnswerContent):
    item_id: UUID


ItemAnswers = Annotated[list[ItemAnswer], Field(max_length=MAX_ANSWER_COUNT)]


class Submission(Schema):
    answers: ItemAnswers = Field(default_factory=list)


class PlayerOption(Schema):
    label: str


class PlayerItem(Schema):
    """An item without its scale, direction and option scores."""

    id: UUID
    text: str
    type: ItemType
    options: list[PlayerOption]


class StartedAttempt(Schema):
    id: UUID
    state: AttemptState
    title: str
    category: str
    item_prompt: str
    started_at: datetime
    closes_at: datetime
    deadline: datetime | None
    server_time: datetime
    items: list[PlayerItem]
    answers: list[ItemAnswer]


class SubmittedScale(Schema):
    key: str
    score: float
    percentile: int | None


class SubmissionReceipt(Schema):
    id: UUID
    state: AttemptState
    is_synced_late: bool
    ignored_answer_count: int
    """Newer answers that came too late, because the attempt was submitted from another phone."""
    scales: list[SubmittedScale]


class AttemptSummary(Schema):
    id: UUID
    assignment_id: UUID
    assessment_id: UUID
    candidate_id: UUID
    candidate_name: str
    state: AttemptState
    next_step: AttemptStep
    can_submit_late: bool
    title: str
    description: str
    category: str
    is_timed: bool
    duration_min: int
    extra_time_min: int
    shortened_duration_min: int | None
    item_count: int
    answered_count: int
    amount_due: int | None
    opens_at: datetime
    closes_at: datetime
    deadline: datetime | None
    restarted_at: datetime | None
    submitted_at: datetime | None
    is_synced_late: bool


class LateSubmissionFilter(Schema):
    assignment_id: UUID | None = None


class AcceptedSubmissions(Schema):
    accepted_count: int
