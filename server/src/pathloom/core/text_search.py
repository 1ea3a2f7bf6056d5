"""Searching that ignores case and accents."""

from sqlalchemy import ColumnElement, Computed, SQLColumnExpression, Text, and_, func, literal, true
from sqlalchemy.orm import MappedColumn, mapped_column

COMBINING_ACCENT_PATTERN = "[\u0300-\u036f]"
LIKE_ESCAPES = str.maketrans({character: f"\\{character}" for character in "\\%_"})


def match_words(text: SQLColumnExpression[str], search: str) -> ColumnElement[bool]:
    """Match where `text` holds each word of `search`. Folding `text` is slow on a large table."""
    return match_folded_words(fold_text(text), search)


def match_folded_words(folded_text: SQLColumnExpression[str], search: str) -> ColumnElement[bool]:
    """Like `match_words`, for a column from `create_folded_column`."""
    return and_(true(), *(folded_text.like(pattern) for pattern in build_word_patterns(search)))


def build_word_patterns(search: str) -> list[ColumnElement[str]]:
    """Return one LIKE pattern for each word of `search`, for comparing with folded text."""
    return [
        fold_text(literal(f"%{word.translate(LIKE_ESCAPES)}%")) for word in search.lower().split()
    ]


def create_folded_column(text: SQLColumnExpression[str]) -> MappedColumn[str]:
    """Declare a column in which PostgreSQL keeps `text` in lower case and without accents."""
    return mapped_column(Text, Computed(fold_text(text), persisted=True), deferred=True)


def fold_text(text: SQLColumnExpression[str]) -> ColumnElement[str]:
    decomposed_text = func.pg_catalog.normalize(func.lower(text), "NFD")
    return decomposed_text.regexp_replace(COMBINING_ACCENT_PATTERN, "", flags="g")
