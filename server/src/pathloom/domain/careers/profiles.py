"""A candidate's interest profile, read from their scored attempts."""

from decimal import Decimal
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from pathloom.domain.attempts.models import Attempt, AttemptState, ScaleScore
from pathloom.domain.careers.interests import Interest, InterestProfile, parse_interest_profile


async def load_profile(db_session: AsyncSession, attempt: Attempt) -> InterestProfile | None:
    """Return None when `attempt` is not of an interest assessment."""
    result = await db_session.execute(
        select(ScaleScore.scale_key, ScaleScore.score).where(ScaleScore.attempt_id == attempt.id)
    )
    scores: dict[str, Decimal] = {row.scale_key: row.score for row in result}
    return parse_interest_profile(scores)


async def find_latest_interest_attempt(
    db_session: AsyncSession, candidate_id: UUID
) -> Attempt | None:
    return await db_session.scalar(
        select(Attempt)
        .join(ScaleScore)
        .where(Attempt.candidate_id == candidate_id, Attempt.state == AttemptState.SCORED)
        .group_by(Attempt.id)
        .having(func.count() == len(Interest), func.every(ScaleScore.scale_key.in_(Interest)))
        .order_by(Attempt.submitted_at.desc(), Attempt.id.desc())
        .limit(1)
    )


async def load_latest_profile(
    db_session: AsyncSession, candidate_id: UUID
) -> InterestProfile | None:
    attempt = await find_latest_interest_attempt(db_session, candidate_id)
    return await load_profile(db_session, attempt) if attempt else None
