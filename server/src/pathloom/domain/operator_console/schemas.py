from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pathloom.core.schemas import MULTILINE_PATTERN, Schema, constrain_text
from pathloom.domain.notifications.models import NotificationKind
from pathloom.domain.onboarding.schemas import InstitutionProfile
from pathloom.domain.staff.schemas import StaffSummary


class InstitutionFilter(StrEnum):
    PENDING = "pending"
    ACTIVE = "active"
    SUSPENDED = "suspended"
    WITHOUT_ADMIN = "without_admin"


class InstitutionListing(InstitutionProfile):
    country_name: str
    candidate_count: int
    has_active_admin: bool
    is_currency_configured: bool
    created_at: datetime


class InstitutionReview(InstitutionListing):
    admins: list[StaffSummary]


class InstitutionSuspension(Schema):
    reason: Annotated[str, constrain_text(1, 500, MULTILINE_PATTERN)]


class FailedDelivery(Schema):
    id: UUID
    kind: NotificationKind
    recipient_email: str
    institution_name: str | None
    failure_count: int
    failure_reason: str | None
    is_retrying: bool
    """True while the delivery job still retries it without being asked."""
    created_at: datetime


class JobHealth(StrEnum):
    HEALTHY = "healthy"
    FAILED = "failed"
    OVERDUE = "overdue"
    NEVER_RUN = "never_run"


class JobStatus(Schema):
    job_name: str
    interval_seconds: int
    finished_at: datetime | None
    health: JobHealth


class PlatformOverview(Schema):
    active_institution_count: int
    candidate_count: int
    pending_institution_count: int
    without_admin_count: int
    open_ticket_count: int
    failed_delivery_count: int
    currency_count: int
    published_assessment_count: int
