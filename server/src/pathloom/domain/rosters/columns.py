"""Finds the header of a roster, and the columns to read."""

import re
from collections.abc import Sequence
from dataclasses import dataclass

from pathloom.core.csv_files import HEADER_SEARCH_ROW_COUNT, normalize_header
from pathloom.domain.rosters import headers
from pathloom.domain.rosters.errors import (
    RosterEmailsMissingError,
    RosterHeaderMissingError,
    RosterNamesMissingError,
)

MAX_COLUMN_COUNT = 200


@dataclass(frozen=True)
class RosterColumns:
    header_row_number: int
    header: list[str]
    name_indexes: list[int]
    email_index: int
    phone_indexes: list[int]
    group_index: int | None
    role_index: int | None
    min_cell_count: int
    """The length of the shortest data row. It exceeds the header's if all end in a delimiter."""

    def has_extra_cells(self, cells: Sequence[str]) -> bool:
        """Return whether an unquoted delimiter may have shifted `cells` out of their columns."""
        if any(cells[len(self.header) :]):
            return True
        # A shift that pushes out only empty cells is caught where it reaches the email column.
        # Names and groups accept any text, so they are not trusted to the right of that column.
        last_text_index = max(*self.name_indexes, self.group_index or 0)
        is_longer = len(cells) > max(len(self.header), self.min_cell_count)
        return is_longer and last_text_index > self.email_index

    def get_column_names(self) -> list[str]:
        indexes = [*self.name_indexes, self.email_index, *self.phone_indexes, self.group_index]
        return [self.header[index] for index in indexes if index is not None]


def get_cell(cells: Sequence[str], index: int | None) -> str:
    return cells[index] if index is not None and index < len(cells) else ""


def find_roster_columns(rows: Sequence[list[str]]) -> RosterColumns:
    """The header is the first row that names an email column and a name column."""
    has_email_column = False
    for row_number, header in enumerate(rows[:HEADER_SEARCH_ROW_COUNT], start=1):
        names = [normalize_header(cell) for cell in header[:MAX_COLUMN_COUNT]]
        email_index = _find_email_index(names, rows[row_number:])
        if email_index is None:
            continue
        has_email_column = True
        if name_indexes := _find_name_indexes(names):
            return RosterColumns(
                header_row_number=row_number,
                header=header,
                name_indexes=name_indexes,
                email_index=email_index,
                phone_indexes=_find_indexes(names, headers.PHONE_PATTERNS),
                group_index=_find_index(names, headers.GROUP_PATTERNS),
                role_index=_find_index(names, headers.ROLE_PATTERNS),
                min_cell_count=min(len(cells) for cells in rows[row_number:] if any(cells)),
            )
    if has_email_column:
        raise RosterNamesMissingError("header has no name column")
    if any("@" in cell and "." in cell.partition("@")[2] for cells in rows for cell in cells):
        raise RosterHeaderMissingError("no row names the email column")
    raise RosterEmailsMissingError("file has no email column with addresses")


def _find_email_index(names: list[str], data_rows: Sequence[list[str]]) -> int | None:
    email_indexes = _find_indexes(names, headers.EMAIL_PATTERNS)
    for index in email_indexes + _find_indexes(names, headers.LOGIN_PATTERNS):
        if any("@" in get_cell(cells, index) for cells in data_rows):
            return index
    # A column with nothing but mistyped addresses gets an error for each row.
    return next(
        (index for index in email_indexes if any(get_cell(cells, index) for cells in data_rows)),
        None,
    )


def _find_name_indexes(names: list[str]) -> list[int]:
    full_name_index = _find_index(names, headers.FULL_NAME_PATTERNS)
    name_index = _find_index(names, headers.NAME_PATTERNS)
    first_name_index = _find_index(names, headers.FIRST_NAME_PATTERNS)
    last_name_index = _find_index(names, headers.LAST_NAME_PATTERNS)
    for indexes in (
        [full_name_index],
        [first_name_index, last_name_index],
        [first_name_index, name_index],
        [name_index, last_name_index],
        [name_index],
    ):
        if None not in indexes:
            return [index for index in indexes if index is not None]
    return []


def _find_indexes(names: list[str], patterns: Sequence[str]) -> list[int]:
    return [
        index
        for pattern in patterns
        for index, name in enumerate(names)
        if re.fullmatch(pattern, name)
    ]


def _find_index(names: list[str], patterns: Sequence[str]) -> int | None:
    return next(iter(_find_indexes(names, patterns)), None)
