from sqlalchemy import ColumnElement, and_, true

from pathloom.core.text_search import build_word_patterns
from pathloom.domain.memberships.models import Membership


def build_search_filter(search: str) -> ColumnElement[bool]:
    """Match memberships whose name or address holds each word, ignoring case and accents."""
    word_filters = [
        Membership.folded_name.like(pattern) | Membership.folded_email.like(pattern)
        for pattern in build_word_patterns(search)
    ]
    return and_(true(), *word_filters)
