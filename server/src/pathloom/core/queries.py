from collections.abc import Iterable
from datetime import datetime
from typing import TypeVar
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    BindParameter,
    ColumnElement,
    DateTime,
    Select,
    SQLColumnExpression,
    any_,
    bindparam,
    func,
    literal,
)
from sqlalchemy.orm import InstrumentedAttribute

ValueT = TypeVar("ValueT")
# A statement that is built once takes the time as a parameter.
CURRENT_TIME = bindparam("current_time", type_=DateTime(timezone=True))
TimeValue = datetime | BindParameter[datetime]
IdValue = UUID | BindParameter[UUID]


def match_any(
    column: InstrumentedAttribute[ValueT], values: Iterable[ValueT]
) -> ColumnElement[bool]:
    """Build `column = ANY(values)`. Unlike `IN`, it binds all `values` as one parameter."""
    return column == any_(literal(list(values), ARRAY(column.type)))


def match_selected(
    column: SQLColumnExpression[ValueT | None], statement: Select[ValueT]
) -> ColumnElement[bool]:
    """Build `column = ANY(ARRAY(statement))`, for a `statement` whose size PostgreSQL misjudges.

    Unlike `IN`, it runs `statement` once and then uses the index of `column`.
    """
    return column == any_(func.array(statement.scalar_subquery()))
