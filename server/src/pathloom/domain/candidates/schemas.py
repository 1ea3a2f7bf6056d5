from datetime import datetime
from enum import StrEnum
from uuid import UUID

from pydantic import Field

from pathloom.core.phones import PhoneText
from pathloom.core.schemas import Email, Name, OptionalLine, Schema
from pathloom.domain.attempts.models import AttemptState
from pathloom.domain.groups.models import GroupKind
from pathloom.domain.notifications.models import DeliveryStatus, NotificationKind

MAX_SELECTION_SIZE = 5000


class CandidateStatus(StrEnum):
    INVITED = "invited"
    """Has not accepted the invitation."""
    JOINED = "joined"
    """Has accepted, and has no attempt that has opened."""
    NOT_STARTED = "not_started"
    STARTED = "started"
    COMPLETED = "completed"
    EXPIRED = "expired"
    DEACTIVATED = "deactivated"


class CandidateFilter(Schema):
    group_id: UUID | None = None
    """Includes the candidates of descendant groups."""
    is_ungrouped: bool = False
    search: OptionalLine = ""
    status: CandidateStatus | None = None
    includes_deactivated: bool = False


class CandidateContact(Schema):
    full_name: Name
    email: Email
    phone: PhoneText | None = None


class CandidateCreation(CandidateContact):
    group_id: UUID | None = None


class CandidateSelection(Schema):
    candidate_ids: list[UUID] = Field(max_length=MAX_SELECTION_SIZE)


class CandidateMove(CandidateSelection):
    source_group_id: UUID | None = None
    """The candidates leave this group and its descendants. Without it they leave no group."""
    target_group_id: UUID


class CandidateListItem(Schema):
    id: UUID
    full_name: str
    email: str
    status: CandidateStatus
    has_failed_delivery: bool


class CandidateStatusCount(Schema):
    status: CandidateStatus
    count: int


class CandidateCounts(Schema):
    total_count: int
    """Excludes deactivated candidates."""
    statuses: list[CandidateStatusCount]


class CandidateDetailGroup(Schema):
    id: UUID
    name: str
    kind: GroupKind


class CandidateDetailAttempt(Schema):
    id: UUID
    assignment_id: UUID
    title: str
    category: str
    state: AttemptState
    closes_at: datetime
    submitted_at: datetime | None
    is_synced_late: bool


class CandidateDetailMail(Schema):
    id: UUID
    kind: NotificationKind
    status: DeliveryStatus
    failure_count: int
    created_at: datetime
    sent_at: datetime | None


class CandidateDetail(CandidateListItem):
    phone: str | None
    created_at: datetime
    groups: list[CandidateDetailGroup]
    attempts: list[CandidateDetailAttempt]
    mails: list[CandidateDetailMail]
