from datetime import datetime
from uuid import UUID

from pydantic import Field

from pathloom.core.schemas import OptionalLine, Schema
from pathloom.domain.connections.schemas import MentoringParticipant


class MentorAssignment(Schema):
    mentor_id: UUID
    candidate_ids: set[UUID] = Field(min_length=1, max_length=5000)


class MentorAssignmentResult(Schema):
    connected_count: int = Field(description="Excludes the candidates who were already connected.")


class ConnectionFilter(Schema):
    mentor_id: UUID | None = None
    search: OptionalLine = ""


class ActiveConnection(Schema):
    id: UUID
    mentor: MentoringParticipant
    candidate: MentoringParticipant
    connected_at: datetime
    held_session_count: int
    next_session_at: datetime | None


class MentorLoad(MentoringParticipant):
    headline: str | None
    mentee_limit: int | None = Field(description="Null until the mentor has a profile.")
    mentee_count: int
    held_session_count: int
    request_count: int
