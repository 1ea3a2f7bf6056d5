from datetime import datetime

from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession

from pathloom.domain.access.roles import InstitutionStatus
from pathloom.domain.assignments.models import Assignment
from pathloom.domain.attempts.models import OPEN_STATES, Attempt
from pathloom.domain.catalog.models import Assessment
from pathloom.domain.institutions.models import Institution
from pathloom.domain.memberships.models import CURRENT_STATUSES, Membership
from pathloom.domain.reminders.rules import OpenAttempt


async def find_open_attempts_across_tenants(
    db_session: AsyncSession, current_time: datetime, *filters: ColumnElement[bool]
) -> list[OpenAttempt]:
    """Return the attempts in `filters` that can still be finished, the earliest deadline first."""
    rows = await db_session.execute(
        select(
            Attempt.id,
            Attempt.institution_id,
            Attempt.candidate_id,
            Assessment.title,
            Assignment.opens_at,
            Assignment.closes_at,
            Institution.time_zone,
        )
        .join(Assignment, Assignment.id == Attempt.assignment_id)
        .join(Assessment, Assessment.id == Attempt.assessment_id)
        .join(Institution, Institution.id == Attempt.institution_id)
        .join(Membership, Membership.id == Attempt.candidate_id)
        .where(
            Attempt.state.in_(OPEN_STATES),
            Assignment.closes_at > current_time,
            Institution.status == InstitutionStatus.ACTIVE,
            Membership.status.in_(CURRENT_STATUSES),
            *filters,
        )
        .order_by(Assignment.closes_at, Assessment.title)
    )
    return [OpenAttempt(*row) for row in rows]
