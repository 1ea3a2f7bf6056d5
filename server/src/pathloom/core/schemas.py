"""The base of request and response bodies, and the field types that they share."""

from datetime import UTC, datetime
from typing import Annotated

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    ConfigDict,
    EmailStr,
    Field,
    StringConstraints,
)
from pydantic.alias_generators import to_camel

# PostgreSQL cannot store NUL, and a mail header cannot hold a line break.
SINGLE_LINE_PATTERN = r"^[^\x00-\x1f\x7f-\x9f\u2028\u2029]*$"
MULTILINE_PATTERN = r"^[^\x00]*$"


class Schema(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel, validate_by_name=True, from_attributes=True)


def constrain_text(min_length: int, max_length: int, pattern: str) -> StringConstraints:
    return StringConstraints(
        strip_whitespace=True, min_length=min_length, max_length=max_length, pattern=pattern
    )


Name = Annotated[str, constrain_text(1, 120, SINGLE_LINE_PATTERN)]
OptionalLine = Annotated[str, constrain_text(0, 200, SINGLE_LINE_PATTERN)]
LongText = Annotated[str, constrain_text(1, 4000, MULTILINE_PATTERN)]
OptionalLongText = Annotated[str, constrain_text(0, 4000, MULTILINE_PATTERN)]
Email = Annotated[EmailStr, AfterValidator(lambda address: address.casefold())]
Timestamp = Annotated[
    AwareDatetime, Field(ge=datetime(2000, 1, 1, tzinfo=UTC), lt=datetime(2200, 1, 1, tzinfo=UTC))
]
