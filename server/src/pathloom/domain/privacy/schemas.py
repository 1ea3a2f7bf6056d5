from datetime import datetime
from typing import Annotated

from pydantic import Field

from pathloom.core.schemas import Schema


class DeletionRequest(Schema):
    password: Annotated[str, Field(max_length=200)]


class DeletionStatus(Schema):
    deletes_at: datetime | None
    """None unless a deletion has been requested."""
    grace_period_days: int


class PersonalData(Schema):
    exported_at: datetime
    sections: dict[str, list[dict[str, object]]]
