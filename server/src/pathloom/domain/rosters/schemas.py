from enum import StrEnum

from pathloom.core.schemas import Schema


class RosterErrorCode(StrEnum):
    TOO_MANY_CELLS = "too_many_cells"
    NOT_A_CANDIDATE = "not_a_candidate"
    MISSING_EMAIL = "missing_email"
    INVALID_EMAIL = "invalid_email"
    MISSING_NAME = "missing_name"
    INVALID_NAME = "invalid_name"
    DUPLICATE_IN_FILE = "duplicate_in_file"
    DUPLICATE_IN_INSTITUTION = "duplicate_in_institution"
    INVALID_GROUP = "invalid_group"
    UNKNOWN_GROUP = "unknown_group"
    GROUP_TOO_DEEP = "group_too_deep"


class PhoneWarning(StrEnum):
    INVALID = "invalid"
    SCIENTIFIC_NOTATION = "scientific_notation"


class RosterCandidate(Schema):
    row_number: int
    full_name: str
    email: str
    phone: str | None
    phone_warning: PhoneWarning | None
    """Why the row's phone number was left out."""
    group_path: list[str]
    """Group names below the target group."""


class RosterRowError(Schema):
    row_number: int
    code: RosterErrorCode
    email: str | None
    """The email cell as written. None when the row's cells may have shifted."""
    first_row_number: int | None
    """For DUPLICATE_IN_FILE, the row that holds the address first."""


class RosterImport(Schema):
    column_names: list[str]
    """The headers of the columns that were read."""
    has_legacy_encoding: bool
    candidates: list[RosterCandidate]
    errors: list[RosterRowError]
    new_group_names: list[str]
