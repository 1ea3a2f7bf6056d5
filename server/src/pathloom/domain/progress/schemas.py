from datetime import datetime
from enum import StrEnum
from uuid import UUID

from pathloom.core.schemas import OptionalLine, Schema
from pathloom.domain.assignments.models import EnrollmentMode, Payer
from pathloom.domain.assignments.schemas import AssignedAssessment
from pathloom.domain.attempts.models import AttemptState


class AssignmentStatus(StrEnum):
    SCHEDULED = "scheduled"
    ACTIVE = "active"
    CLOSED = "closed"


class ProgressStage(StrEnum):
    """Attempt states, grouped as staff count them."""

    INVITED = "invited"
    STARTED = "started"
    COMPLETED = "completed"
    EXPIRED = "expired"
    CANCELLED = "cancelled"


class ProgressCounts(Schema):
    invited: int
    started: int
    completed: int
    expired: int
    cancelled: int
    total: int
    """The attempts that are not cancelled."""
    answered_items: int


class AssignmentSummary(Schema):
    id: UUID
    assessment: AssignedAssessment
    status: AssignmentStatus
    opens_at: datetime
    closes_at: datetime
    payer: Payer
    mode: EnrollmentMode
    group_names: list[str]
    counts: ProgressCounts


class SelfRegistrationSettings(Schema):
    join_code: str | None
    destination_group_name: str | None
    seat_limit: int | None


class AssignmentDetail(AssignmentSummary):
    is_editable: bool
    """False for a group manager when the assignment reaches outside their scope."""
    self_registration: SelfRegistrationSettings | None
    cancellable_count: int
    late_submission_count: int


class ParticipantFilter(Schema):
    stage: ProgressStage | None = None
    group_id: UUID | None = None
    """Matches the candidates directly in the group, as the counts by group do."""
    search: OptionalLine = ""


class Participant(Schema):
    attempt_id: UUID
    candidate_id: UUID
    full_name: str
    group_name: str | None
    is_deactivated: bool
    state: AttemptState
    stage: ProgressStage
    answered_count: int
    extra_time_min: int
    is_payment_due: bool
    is_synced_late: bool
    is_cancellable: bool
    submitted_at: datetime | None


class GroupProgress(Schema):
    id: UUID
    name: str
    parent_name: str | None
    counts: ProgressCounts


class LiveProgress(Schema):
    assignment: AssignmentSummary
    groups: list[GroupProgress]
    answering_now: list[Participant]
    remindable_count: int
    """The candidates with an open attempt, except the deactivated."""
