from typing import TypeVar

from sqlalchemy.ext.asyncio import AsyncSession

from pathloom.core.errors import DomainError

ValueT = TypeVar("ValueT")


async def unwrap_result(db_session: AsyncSession, result: ValueT | DomainError) -> ValueT:
    """Raise a failure that a credential check returned, after committing its counters."""
    if isinstance(result, DomainError):
        await db_session.commit()
        raise result
    return result
