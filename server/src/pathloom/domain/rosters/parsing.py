"""Turns a roster file into candidates and row errors, without the database."""

import re
from dataclasses import dataclass

from pydantic import TypeAdapter, ValidationError

from pathloom.core.csv_files import has_legacy_encoding, read_csv_rows
from pathloom.core.phones import parse_phone
from pathloom.core.schemas import Name
from pathloom.domain.rosters.columns import RosterColumns, find_roster_columns, get_cell
from pathloom.domain.rosters.emails import parse_email
from pathloom.domain.rosters.errors import RosterTooLongError
from pathloom.domain.rosters.schemas import (
    PhoneWarning,
    RosterCandidate,
    RosterErrorCode,
    RosterRowError,
)

MAX_ROW_COUNT = 2000
MAX_ECHOED_LENGTH = 120
NON_CANDIDATE_ROLE_PATTERN = re.compile(
    "admin(istrator)?|aide|faculty|guardian|instructor|parent|proctor|relative|teacher",
    re.IGNORECASE,
)
SCIENTIFIC_NOTATION_PATTERN = re.compile(r"\d([.,]\d+)?E\+?\d+", re.IGNORECASE)

NAME_ADAPTER: TypeAdapter[str] = TypeAdapter(Name)

RosterRow = RosterCandidate | RosterRowError


@dataclass(frozen=True)
class ParsedRoster:
    column_names: list[str]
    has_legacy_encoding: bool
    rows: list[RosterRow]


def parse_roster(content: bytes, country: str) -> ParsedRoster:
    rows = read_csv_rows(content)
    columns = find_roster_columns(rows)
    cells_by_row_number = {
        row_number: cells
        for row_number, cells in enumerate(rows, start=1)
        if row_number > columns.header_row_number and any(cells)
    }
    if (row_count := len(cells_by_row_number)) > MAX_ROW_COUNT:
        raise RosterTooLongError(
            f"{row_count} rows exceed {MAX_ROW_COUNT}",
            row_count=row_count,
            max_row_count=MAX_ROW_COUNT,
        )
    return ParsedRoster(
        column_names=columns.get_column_names(),
        has_legacy_encoding=has_legacy_encoding(content),
        rows=[
            _parse_row(row_number, cells, columns, country)
            for row_number, cells in cells_by_row_number.items()
        ],
    )


def _parse_row(
    row_number: int, cells: list[str], columns: RosterColumns, country: str
) -> RosterRow:
    result = _parse_candidate(row_number, cells, columns, country)
    if isinstance(result, RosterCandidate):
        return result
    # In a row of another length, the email cell may hold a neighbor's value, such as a password.
    email_cell = get_cell(cells, columns.email_index)[:MAX_ECHOED_LENGTH]
    is_aligned = len(cells) == len(columns.header)
    email = email_cell if is_aligned else parse_email(email_cell)
    return RosterRowError(
        row_number=row_number, code=result, email=email or None, first_row_number=None
    )


def _parse_candidate(
    row_number: int, cells: list[str], columns: RosterColumns, country: str
) -> RosterCandidate | RosterErrorCode:
    if columns.has_extra_cells(cells):
        return RosterErrorCode.TOO_MANY_CELLS
    if NON_CANDIDATE_ROLE_PATTERN.fullmatch(get_cell(cells, columns.role_index)):
        return RosterErrorCode.NOT_A_CANDIDATE
    email_text = get_cell(cells, columns.email_index)
    email = parse_email(email_text)
    if email is None:
        return RosterErrorCode.INVALID_EMAIL if email_text else RosterErrorCode.MISSING_EMAIL
    name_text = _collapse_spaces(" ".join(get_cell(cells, index) for index in columns.name_indexes))
    full_name = _parse_name(name_text)
    if full_name is None:
        return RosterErrorCode.INVALID_NAME if name_text else RosterErrorCode.MISSING_NAME
    group_names = get_cell(cells, columns.group_index).split("/")
    group_path = [_collapse_spaces(name) for name in group_names if name.strip()]
    if not all(_parse_name(name) for name in group_path):
        return RosterErrorCode.INVALID_GROUP
    phone_text = next(filter(None, (get_cell(cells, index) for index in columns.phone_indexes)), "")
    phone = parse_phone(phone_text, country)
    return RosterCandidate(
        row_number=row_number,
        full_name=full_name,
        email=email,
        phone=phone,
        phone_warning=_get_phone_warning(phone_text) if phone_text and not phone else None,
        group_path=group_path,
    )


def _get_phone_warning(invalid_text: str) -> PhoneWarning:
    if SCIENTIFIC_NOTATION_PATTERN.fullmatch(invalid_text):
        return PhoneWarning.SCIENTIFIC_NOTATION
    return PhoneWarning.INVALID


def _collapse_spaces(text: str) -> str:
    return " ".join(text.split())


def _parse_name(text: str) -> str | None:
    try:
        return NAME_ADAPTER.validate_python(text)
    except ValidationError:
        return None
