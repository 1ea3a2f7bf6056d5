from datetime import date
from typing import Annotated
from uuid import UUID

from pydantic import Field

from pathloom.core.schemas import Name, OptionalLongText, Schema
from pathloom.domain.careers.schemas import OccupationSummary

DueDate = Annotated[date, Field(ge=date(2000, 1, 1), lt=date(2200, 1, 1))]


class PlanStepInput(Schema):
    title: Name
    note: OptionalLongText = ""
    due_on: DueDate | None = None
    occupation_id: UUID | None = None


class PlanStepCreation(PlanStepInput):
    idempotency_key: Name | None = None


class PlanStepCompletion(Schema):
    is_completed: bool


class PlanStepDetail(Schema):
    id: UUID
    title: str
    note: str
    due_on: date | None
    occupation: OccupationSummary | None
    is_completed: bool
    is_overdue: bool
    mentor_name: str | None
    """Who added the step, unless the candidate did."""
    can_edit: bool


class ActionPlan(Schema):
    candidate_name: str
    steps: list[PlanStepDetail]
    """Open steps first, by due date."""
