from collections.abc import Iterable
from typing import TypeVar

from sqlalchemy import ARRAY, ColumnElement, any_, literal
from sqlalchemy.orm import InstrumentedAttribute

ValueT = TypeVar("ValueT")


def match_any(
    column: InstrumentedAttribute[ValueT], values: Iterable[ValueT]
) -> ColumnElement[bool]:
    """Build `column = ANY(values)`. Unlike `IN`, it binds all `values` as one parameter."""
    return column == any_(literal(list(values), ARRAY(column.type)))
