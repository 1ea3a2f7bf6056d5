from datetime import datetime
from enum import StrEnum
from uuid import UUID

from pydantic import Field, field_validator

from pathloom.core.schemas import OptionalLine, OptionalLongText, Schema, Timestamp
from pathloom.domain.connections.schemas import MentoringParticipant
from pathloom.domain.institutions.regions import validate_time_zone
from pathloom.domain.mentor_sessions.actions import MentorSessionAction
from pathloom.domain.mentor_sessions.models import MentorSessionState


class MentorSessionView(StrEnum):
    REQUESTED = "requested"
    CONFIRMED = "confirmed"
    """Accepted, and not over yet."""
    OVERDUE = "overdue"
    """Accepted and over, but not marked done."""
    UPCOMING = "upcoming"
    """Requested or confirmed."""
    PAST = "past"


class MentorSessionFilter(Schema):
    view: MentorSessionView | None = None
    connection_id: UUID | None = None


class MentorSessionProposal(Schema):
    starts_at: Timestamp
    note: OptionalLongText = ""
    time_zone: OptionalLine = Field(
        default="", description="The zone of the candidate's mails. Defaults to the institution's."
    )

    @field_validator("time_zone")
    @classmethod
    def discard_unknown_zone(cls, time_zone: str) -> str:
        """Some phones report a zone such as "GMT+01:00", which must not prevent a request."""
        try:
            return validate_time_zone(time_zone)
        except ValueError:
            return ""


class MentorSessionRequest(MentorSessionProposal):
    mentor_id: UUID


class MentorNote(Schema):
    note: OptionalLongText = ""


class MentorSlot(Schema):
    starts_at: datetime
    ends_at: datetime


class MentorSessionDetail(MentorSlot):
    id: UUID
    connection_id: UUID
    is_connected: bool
    mentor: MentoringParticipant
    candidate: MentoringParticipant
    state: MentorSessionState
    note: str
    mentor_note: str
    location: str | None
    has_conflict: bool = Field(description="This request overlaps an accepted session.")
    actions: list[MentorSessionAction]
