from sqlalchemy import ColumnElement, and_, func, literal, true

from pathloom.domain.memberships.models import Membership

COMBINING_ACCENT_PATTERN = "[\u0300-\u036f]"


def build_search_filter(search: str) -> ColumnElement[bool]:
    """Match memberships whose name or address holds each word, ignoring case and accents."""
    searched_text = _fold_text(Membership.full_name + " " + Membership.email)
    words = [_fold_text(literal(word)) for word in search.lower().split()]
    return and_(true(), *(func.strpos(searched_text, word) > 0 for word in words))


def _fold_text(text: ColumnElement[str]) -> ColumnElement[str]:
    decomposed_text = func.pg_catalog.normalize(func.lower(text), "NFD")
    return decomposed_text.regexp_replace(COMBINING_ACCENT_PATTERN, "", flags="g")
