from uuid import UUID

from pathloom.core.schemas import Schema


class Participant(Schema):
    id: UUID
    full_name: str
