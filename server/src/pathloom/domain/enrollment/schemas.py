from datetime import date, datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, model_validator

from pathloom.core.money import Currency
from pathloom.core.schemas import Name, Schema, Timestamp
from pathloom.domain.assignments.models import EnrollmentMode, Payer
from pathloom.domain.assignments.schemas import AssignedAssessment
from pathloom.domain.institutions.schemas import Branding
from pathloom.domain.subscriptions.models import PricingModel

MAX_TARGET_GROUP_COUNT = 500
MAX_TARGET_CANDIDATE_COUNT = 10_000
MAX_SEAT_LIMIT = 100_000
MAX_EXTRA_TIME_MIN = 600


class AssignmentTargets(Schema):
    group_ids: list[UUID] = Field(default_factory=list, max_length=MAX_TARGET_GROUP_COUNT)
    candidate_ids: list[UUID] = Field(default_factory=list, max_length=MAX_TARGET_CANDIDATE_COUNT)


class AssignmentTerms(AssignmentTargets):
    subscription_id: UUID
    payer: Payer
    mode: EnrollmentMode


class AssignmentCreation(AssignmentTerms):
    opens_at: Timestamp
    closes_at: Timestamp
    idempotency_key: Name
    destination_group_id: UUID | None = None
    """Defaults to the first of `group_ids`."""
    seat_limit: Annotated[int, Field(ge=1, le=MAX_SEAT_LIMIT)] | None = None

    @model_validator(mode="after")
    def validate_self_registration(self) -> Self:
        if self.mode is EnrollmentMode.MANUAL:
            if self.destination_group_id or self.seat_limit:
                raise ValueError("destinationGroupId and seatLimit need mode self_register")
        elif self.destination_group_id is None:
            if not self.group_ids:
                raise ValueError("mode self_register needs destinationGroupId or groupIds")
            self.destination_group_id = self.group_ids[0]
        return self


class DraftSummary(Schema):
    idempotency_key: str
    assignment_id: UUID | None
    """Set if the draft adds candidates to an existing assignment."""
    assessment_title: str
    saved_at: datetime


class DraftTargets(Schema):
    group_ids: list[UUID]
    candidate_ids: list[UUID]


class DraftContent(DraftTargets):
    subscription_id: UUID
    payer: Payer
    mode: EnrollmentMode
    opens_at: datetime
    closes_at: datetime
    destination_group_id: UUID | None
    seat_limit: int | None


class AssignmentPreview(Schema):
    candidate_count: int
    """Everyone who would be notified."""
    needs_seats: bool
    seat_count: int
    """The seats that creation would take. Self-registration takes more as people join."""
    seats_remaining: int
    missing_seat_count: int
    is_subscription_expired: bool
    retail_price: int | None
    """None when the institution pays, and for a group manager."""
    seat_cost: int | None
    """The wholesale cost of `seat_count` seats. None for a group manager."""


class AssignableSubscription(Schema):
    id: UUID
    assessment: AssignedAssessment
    pricing_model: PricingModel
    seats_remaining: int
    subscription_end: date | None
    is_expired: bool


class ClosingTimeChange(Schema):
    closes_at: Timestamp


class ExtraTimeChange(Schema):
    extra_time_min: int = Field(ge=0, le=MAX_EXTRA_TIME_MIN)


class EnrollmentChange(Schema):
    attempt_count: int


class AvailableAssignment(Schema):
    id: UUID
    assessment: AssignedAssessment
    opens_at: datetime
    closes_at: datetime
    price: int | None
    """None when the candidate pays nothing."""
    currency: Currency
    is_full: bool
    """True whenever the seats or the subscription's terms would refuse another attempt."""


class JoinCodeRequest(Schema):
    join_code: Name


class JoinCodePreview(Schema):
    assignment: AvailableAssignment
    branding: Branding
    has_joined: bool


class JoinedAssignment(Schema):
    membership_id: UUID
    attempt_id: UUID
