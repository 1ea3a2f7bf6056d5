"""Reading CSV files as spreadsheets save them, and writing ones that they open safely."""

import csv
import io
import unicodedata
from collections.abc import Iterable, Sequence
from contextlib import suppress

import charset_normalizer

from pathloom.core.errors import UnreadableFileError

DELIMITERS = (",", ";", "\t")
FORMULA_PREFIXES = ("=", "+", "-", "@", "\t", "\r")
HEADER_SEARCH_ROW_COUNT = 20


def decode_text_file(content: bytes) -> str:
    encoding = _detect_encoding(content)
    if encoding is None or "\x00" in (text := content.decode(encoding)):
        raise UnreadableFileError("file is not UTF-8, UTF-16 or Windows-1252 text")
    return text


def has_legacy_encoding(content: bytes) -> bool:
    """Return whether `content` is read as Windows-1252, which other code pages can pass for."""
    return _detect_encoding(content) == "cp1252"


def read_csv_rows(content: bytes) -> list[list[str]]:
    """Return every row with trimmed cells. Empty rows stay, so index + 1 is the row number."""
    text = decode_text_file(content)
    first_lines = text.splitlines()[:HEADER_SEARCH_ROW_COUNT]
    # csv.Sniffer fails on a title above the header, so take the delimiter of the most lines.
    delimiter = max(
        DELIMITERS,
        key=lambda option: (sum(option in line for line in first_lines), text.count(option)),
    )
    reader = csv.reader(io.StringIO(text, newline=""), delimiter=delimiter, strict=True)
    try:
        return [[_normalize_cell(cell) for cell in row] for row in reader]
    except csv.Error as error:
        raise UnreadableFileError(
            f"line {reader.line_num} is not valid CSV: {error}", line_number=reader.line_num
        ) from error


def normalize_header(header: str) -> str:
    """Keep the lowercase letters and digits of `header`, without accents: "E-mail" is "email"."""
    return "".join(filter(str.isalnum, unicodedata.normalize("NFKD", header).casefold()))


def write_csv_rows(rows: Iterable[Sequence[object]]) -> str:
    """Return CSV text with the byte-order mark that Excel needs. Pass numbers as numbers."""
    output = io.StringIO()
    csv.writer(output).writerows([_escape_formula(cell) for cell in row] for row in rows)
    return "\ufeff" + output.getvalue()


def _detect_encoding(content: bytes) -> str | None:
    # Valid UTF-8 is never a guess: charset_normalizer takes some Chinese text for Windows-1252.
    with suppress(UnicodeDecodeError):
        content.decode("utf_8")
        return "utf_8_sig"
    match = charset_normalizer.from_bytes(content, cp_isolation=["utf_16", "cp1252"]).best()
    return match.encoding if match else None


def _normalize_cell(cell: str) -> str:
    """Compose accents, so that a cell equals the same text typed in the app."""
    return unicodedata.normalize("NFC", cell.strip())


def _escape_formula(cell: object) -> object:
    return f"'{cell}" if isinstance(cell, str) and cell.startswith(FORMULA_PREFIXES) else cell
