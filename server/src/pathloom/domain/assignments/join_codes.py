from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from pathloom.domain.assignments.models import Assignment
from pathloom.domain.codes.service import generate_code

JOIN_CODE_LENGTH = 8


def generate_join_code() -> str:
    return generate_code(JOIN_CODE_LENGTH)


async def find_assignment_by_join_code_across_tenants(
    db_session: AsyncSession, join_code: str
) -> Assignment | None:
    """`join_code` must be normalized. A revoked code matches nothing."""
    return await db_session.scalar(select(Assignment).where(Assignment.join_code == join_code))
