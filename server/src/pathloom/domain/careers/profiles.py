"""A candidate's interest profile, read from their scored attempts."""

from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from pathloom.domain.attempts.models import Attempt, AttemptState
from pathloom.domain.careers.interests import Interest, InterestProfile, parse_interest_profile
from pathloom.domain.catalog.models import Scale
from pathloom.domain.scoring.service import load_scale_keys


async def load_profile(db_session: AsyncSession, attempt: Attempt) -> InterestProfile | None:
    """Return None when the scored `attempt` is not of an interest assessment."""
    scale_keys = await load_scale_keys(db_session, attempt.assessment_id)
    return parse_interest_profile(dict(zip(scale_keys, attempt.scale_scores, strict=True)))


async def find_latest_interest_attempt(
    db_session: AsyncSession, candidate_id: UUID
) -> Attempt | None:
    return await db_session.scalar(
        select(Attempt)
        .join(Scale, Scale.assessment_id == Attempt.assessment_id)
        .where(Attempt.candidate_id == candidate_id, Attempt.state == AttemptState.SCORED)
        .group_by(Attempt.id)
        .having(func.count() == len(Interest), func.every(Scale.key.in_(Interest)))
        .order_by(Attempt.submitted_at.desc(), Attempt.id.desc())
        .limit(1)
    )


async def load_latest_profile(
    db_session: AsyncSession, candidate_id: UUID
) -> InterestProfile | None:
    attempt = await find_latest_interest_attempt(db_session, candidate_id)
    return await load_profile(db_session, attempt) if attempt else None
