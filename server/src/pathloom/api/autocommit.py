"""Lets the busiest routes skip BEGIN and COMMIT, which are half of their round trips."""

from collections.abc import Callable
from functools import lru_cache
from typing import TypeVar

from fastapi import Request
from sqlalchemy.ext.asyncio import AsyncEngine

EndpointT = TypeVar("EndpointT", bound=Callable[..., object])

AUTOCOMMIT_ENDPOINTS: set[Callable[..., object]] = set()


def use_autocommit(endpoint: EndpointT) -> EndpointT:
    """Only for an `endpoint` with at most one writing statement: an error rolls nothing back."""
    AUTOCOMMIT_ENDPOINTS.add(endpoint)
    return endpoint


def get_request_engine(request: Request, engine: AsyncEngine) -> AsyncEngine:
    uses_autocommit = request.scope["endpoint"] in AUTOCOMMIT_ENDPOINTS
    return get_autocommit_engine(engine) if uses_autocommit else engine


@lru_cache(maxsize=1)
def get_autocommit_engine(engine: AsyncEngine) -> AsyncEngine:
    """The returned engine shares the connection pool of `engine`."""
    return engine.execution_options(isolation_level="AUTOCOMMIT")
