"""Reads items from a CSV file. One invalid cell refuses the whole file."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import TypeVar

from pydantic import TypeAdapter, ValidationError

from pathloom.core.csv_files import normalize_header, read_csv_rows
from pathloom.domain.catalog.errors import InvalidItemFileError, UnknownItemColumnError
from pathloom.domain.catalog.models import ItemType
from pathloom.domain.catalog.schemas import (
    MAX_OPTION_COUNT,
    ItemDefinition,
    ItemText,
    OptionDefinition,
    OptionLabel,
    ScaleDefinition,
    Score,
)

ValueT = TypeVar("ValueT")

REQUIRED_COLUMNS = {"text", "scale"}
OPTION_COLUMNS = [
    (f"option{number}", f"score{number}") for number in range(1, MAX_OPTION_COUNT + 1)
]
KNOWN_COLUMNS = REQUIRED_COLUMNS.union({"type", "reversed"}, *OPTION_COLUMNS)

TEXT_ADAPTER: TypeAdapter[str] = TypeAdapter(ItemText)
LABEL_ADAPTER: TypeAdapter[str] = TypeAdapter(OptionLabel)
SCORE_ADAPTER: TypeAdapter[int] = TypeAdapter(Score)
TYPE_ADAPTER = TypeAdapter(ItemType)
BOOLEAN_ADAPTER = TypeAdapter(bool)


@dataclass(frozen=True)
class ItemRow:
    row_number: int
    cells: dict[str, str]

    def parse_cell(self, column: str, adapter: TypeAdapter[ValueT], default: str = "") -> ValueT:
        try:
            return adapter.validate_python(self.cells.get(column) or default)
        except ValidationError as error:
            raise _build_cell_error(self.row_number, column) from error


def parse_item_file(content: bytes, scales: Sequence[ScaleDefinition]) -> list[ItemDefinition]:
    """Return the items of `content`. Its `scale` cells hold the key or name of one of `scales`."""
    scale_keys = {scale.name.casefold(): scale.key for scale in scales}
    scale_keys |= {scale.key.casefold(): scale.key for scale in scales}
    items = [_parse_item(row, scale_keys) for row in _read_item_rows(content)]
    if not items:
        raise InvalidItemFileError("file has no rows under a header with text and scale")
    return items


def _read_item_rows(content: bytes) -> list[ItemRow]:
    columns: list[str] = []
    item_rows = []
    for row_number, cells in enumerate(read_csv_rows(content), start=1):
        if not columns:
            columns = _parse_header(cells)
        elif any(cells[len(columns) :]):
            # A text with an unquoted delimiter has pushed the cells past the last column.
            raise _build_cell_error(row_number, "text")
        elif any(cells):
            item_rows.append(ItemRow(row_number, dict(zip(columns, cells, strict=False))))
    return item_rows


def _parse_header(cells: list[str]) -> list[str]:
    """Return the column names, or none if the row is not the header."""
    columns = [normalize_header(cell) for cell in cells]
    if not REQUIRED_COLUMNS.issubset(columns):
        return []
    for cell, column in zip(cells, columns, strict=True):
        # Ignoring a misspelled `reversed` would invert scores without notice.
        if column and (column not in KNOWN_COLUMNS or columns.count(column) > 1):
            raise UnknownItemColumnError(f"column {cell!r} is unknown or repeated", column=cell)
    return columns


def _parse_item(row: ItemRow, scale_keys: dict[str, str]) -> ItemDefinition:
    scale_key = scale_keys.get(row.cells.get("scale", "").casefold())
    if scale_key is None:
        raise _build_cell_error(row.row_number, "scale")
    options = [
        OptionDefinition(
            label=row.parse_cell(label_column, LABEL_ADAPTER),
            score=row.parse_cell(score_column, SCORE_ADAPTER),
        )
        for label_column, score_column in OPTION_COLUMNS
        if row.cells.get(label_column) or row.cells.get(score_column)
    ]
    return ItemDefinition(
        text=row.parse_cell("text", TEXT_ADAPTER),
        type=row.parse_cell("type", TYPE_ADAPTER, ItemType.SINGLE if options else ItemType.LIKERT5),
        scale_key=scale_key,
        is_reversed=row.parse_cell("reversed", BOOLEAN_ADAPTER, "no"),
        options=options,
    )


def _build_cell_error(row_number: int, column: str) -> InvalidItemFileError:
    return InvalidItemFileError(
        f"row {row_number}, column {column!r} is invalid", row_number=row_number, column=column
    )
