from datetime import datetime

from pathloom.core.schemas import Schema
from pathloom.domain.users.passwords import Password


class DeletionRequest(Schema):
    password: Password


class DeletionStatus(Schema):
    deletes_at: datetime | None
    """None unless a deletion has been requested."""
    grace_period_days: int


class PersonalData(Schema):
    exported_at: datetime
    sections: dict[str, list[dict[str, object]]]
