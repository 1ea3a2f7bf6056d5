from uuid import UUID

from pathloom.core.schemas import Schema


class MentoringParticipant(Schema):
    id: UUID
    full_name: str
