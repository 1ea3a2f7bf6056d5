from datetime import datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, model_validator

from pathloom.core.schemas import Schema
from pathloom.domain.enrollment.schemas import MAX_TARGET_CANDIDATE_COUNT


class ReminderRequest(Schema):
    """Selects the open attempts that match every given field."""

    assignment_id: UUID | None = None
    candidate_ids: (
        Annotated[list[UUID], Field(min_length=1, max_length=MAX_TARGET_CANDIDATE_COUNT)] | None
    ) = None

    @model_validator(mode="after")
    def require_selection(self) -> Self:
        if not (self.assignment_id or self.candidate_ids):
            raise ValueError("one of assignmentId and candidateIds is required")
        return self


class ReminderOutcome(Schema):
    sent_count: int
    already_reminded_count: int


class LocalReminder(Schema):
    title: str
    body: str
    link_path: str | None
    display_at: datetime
