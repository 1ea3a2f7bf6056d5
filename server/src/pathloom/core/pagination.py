"""Keyset pagination: the cost of a page does not depend on its position."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Callable, Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import Annotated, Any, Generic, TypeVar

from pydantic import Field, TypeAdapter
from pydantic_core import to_json
from sqlalchemy import (
    BigInteger,
    BindParameter,
    Label,
    Row,
    Select,
    SQLColumnExpression,
    literal,
    tuple_,
)
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.sql.expression import Tuple

from pathloom.core.errors import InvalidInputError
from pathloom.core.query_plans import force_custom_plans
from pathloom.core.schemas import MULTILINE_PATTERN, Schema, Timestamp

DEFAULT_PAGE_SIZE = 50
MAX_PAGE_SIZE = 100

# A client can edit a cursor, so its values are limited to those that PostgreSQL accepts.
CURSOR_VALUE_TYPES: dict[type, Any] = {
    datetime: Timestamp,
    int: Annotated[int, Field(ge=-(2**63), lt=2**63)],
    str: Annotated[str, Field(pattern=MULTILINE_PATTERN)],
}

ItemT = TypeVar("ItemT")
AnyRow = Row[*tuple[Any, ...]]
AnySelect = Select[*tuple[Any, ...]]


@dataclass(frozen=True)
class PageRequest:
    cursor: str | None = None
    limit: int = DEFAULT_PAGE_SIZE


class Page(Schema, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


async def fetch_page(
    db_session: AsyncSession,
    statement: AnySelect,
    page_request: PageRequest,
    *,
    sort_columns: Sequence[SQLColumnExpression[Any]],
    is_descending: bool = False,
    build_item: Callable[[AnyRow], ItemT],
) -> Page[ItemT]:
    """Return one page of `statement`. `sort_columns` must be non-null and unique together."""
    await force_custom_plans(db_session)
    result = await db_session.execute(
        select_page(statement, page_request, sort_columns=sort_columns, is_descending=is_descending)
    )
    rows = result.all()
    page_rows = rows[: page_request.limit]
    next_cursor = None
    if len(rows) > len(page_rows):
        next_cursor = urlsafe_b64encode(to_json(page_rows[-1][-len(sort_columns) :])).decode()
    return Page(items=[build_item(row) for row in page_rows], next_cursor=next_cursor)


def select_page(
    statement: AnySelect,
    page_request: PageRequest,
    *,
    sort_columns: Sequence[SQLColumnExpression[Any]],
    is_descending: bool = False,
) -> AnySelect:
    """Limit `statement` to one page and the row after it, and append its sort keys as columns."""
    sort_keys: list[Label[Any]] = [
        column.label(f"sort_key_{index}") for index, column in enumerate(sort_columns)
    ]
    if page_request.cursor:
        row_key, cursor_key = tuple_(*sort_columns), _decode_cursor(page_request.cursor, sort_keys)
        statement = statement.where(row_key < cursor_key if is_descending else row_key > cursor_key)
    return (
        statement.add_columns(*sort_keys)
        .order_by(*(key.desc() if is_descending else key.asc() for key in sort_keys))
        .limit(page_request.limit + 1)
    )


def _decode_cursor(cursor: str, sort_keys: Sequence[Label[Any]]) -> Tuple:
    try:
        values = TypeAdapter(list[object]).validate_json(urlsafe_b64decode(cursor))
        return tuple_(
            *(_bind_cursor_value(key, value) for key, value in zip(sort_keys, values, strict=True))
        )
    except ValueError as error:
        raise InvalidInputError("cursor is not a nextCursor of this list") from error


def _bind_cursor_value(sort_key: Label[Any], value: object) -> BindParameter[Any]:
    python_type = sort_key.type.python_type
    adapter: TypeAdapter[Any] = TypeAdapter(CURSOR_VALUE_TYPES.get(python_type, python_type))
    column_type = BigInteger() if python_type is int else sort_key.type
    return literal(adapter.validate_python(value), column_type)
