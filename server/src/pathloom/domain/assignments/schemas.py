from uuid import UUID

from pathloom.core.schemas import Schema


class AssignedAssessment(Schema):
    id: UUID
    title: str
    category: str
    duration_min: int
    item_count: int
    is_timed: bool
