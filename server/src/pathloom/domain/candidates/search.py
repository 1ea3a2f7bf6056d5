from sqlalchemy import ColumnElement

from pathloom.core.text_search import match_words
from pathloom.domain.memberships.models import Membership


def build_search_filter(search: str) -> ColumnElement[bool]:
    """Match memberships whose name or address holds each word, ignoring case and accents."""
    return match_words(Membership.full_name + " " + Membership.email, search)
