from sqlalchemy import ColumnElement, SQLColumnExpression, and_, func, literal, true

COMBINING_ACCENT_PATTERN = "[\u0300-\u036f]"


def match_words(text: SQLColumnExpression[str], search: str) -> ColumnElement[bool]:
    """Match where `text` holds each word of `search`, ignoring case and accents."""
    words = [_fold_text(literal(word)) for word in search.lower().split()]
    return and_(true(), *(func.strpos(_fold_text(text), word) > 0 for word in words))


def _fold_text(text: SQLColumnExpression[str]) -> ColumnElement[str]:
    decomposed_text = func.pg_catalog.normalize(func.lower(text), "NFD")
    return decomposed_text.regexp_replace(COMBINING_ACCENT_PATTERN, "", flags="g")
