from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from pathloom.domain.access.roles import InstitutionStatus
from pathloom.domain.assignments.models import Assignment
from pathloom.domain.codes.service import generate_code
from pathloom.domain.institutions.models import Institution

JOIN_CODE_LENGTH = 8


def generate_join_code() -> str:
    return generate_code(JOIN_CODE_LENGTH)


async def find_assignment_by_join_code_across_tenants(
    db_session: AsyncSession, join_code: str
) -> Assignment | None:
    """`join_code` must be normalized. It matches only while its institution is active."""
    return await db_session.scalar(
        select(Assignment)
        .join(Institution, Institution.id == Assignment.institution_id)
        .where(Assignment.join_code == join_code, Institution.status == InstitutionStatus.ACTIVE)
    )
