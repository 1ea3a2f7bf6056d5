from datetime import datetime
from uuid import UUID

from pydantic import Field

from pathloom.domain.careers.interests import Interest
from pathloom.domain.connections.schemas import MentoringParticipant


class MentorListing(MentoringParticipant):
    """A mentor as the requesting candidate sees them."""

    headline: str
    about: str
    languages: list[str]
    interest_areas: list[Interest]
    shared_interests: list[Interest] = Field(description="The candidate's strongest first.")
    session_length_min: int
    free_capacity: int
    next_free_at: datetime | None
    connection_id: UUID | None
    is_connected: bool
    accepts_requests: bool
