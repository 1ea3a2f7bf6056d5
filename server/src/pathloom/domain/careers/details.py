"""The career page: one occupation's profile beside a candidate's."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from pathloom.core.errors import NotFoundError
from pathloom.domain.access.principal import Principal
from pathloom.domain.attempts.models import Attempt
from pathloom.domain.careers.interests import Interest, InterestProfile
from pathloom.domain.careers.matches import (
    build_career_summary,
    select_careers,
    select_correlations,
)
from pathloom.domain.careers.models import MAX_RATING, MIN_RATING, Occupation, OccupationRating
from pathloom.domain.careers.profiles import find_latest_interest_attempt, load_profile
from pathloom.domain.careers.schemas import CareerDetail, InterestComparison
from pathloom.domain.catalog.models import Scale
from pathloom.domain.interpretation.rules import normalize_score
from pathloom.domain.visibility.candidates import get_readable_candidate, get_scored_attempt


async def get_career(
    db_session: AsyncSession,
    principal: Principal,
    *,
    candidate_id: UUID,
    occupation_id: UUID,
    attempt_id: UUID | None,
) -> CareerDetail:
    """Compare with `attempt_id`, or without it, with the candidate's latest interest result."""
    attempt = await _find_compared_attempt(db_session, principal, candidate_id, attempt_id)
    profile = await load_profile(db_session, attempt) if attempt else None
    result = await db_session.execute(
        select_careers(candidate_id, select_correlations(profile)).where(
            Occupation.id == occupation_id
        )
    )
    row = result.one_or_none()
    if row is None:
        raise NotFoundError(f"occupation {occupation_id} does not exist")

    occupation_ratios = await _load_occupation_ratios(db_session, occupation_id)
    candidate_ratios = (
        await _load_candidate_ratios(db_session, attempt, profile) if attempt and profile else {}
    )
    return CareerDetail(
        **dict(build_career_summary(row, profile)),
        description=row.Occupation.description,
        comparisons=[
            InterestComparison(
                interest=interest,
                occupation_ratio=occupation_ratios[interest],
                candidate_ratio=candidate_ratios.get(interest),
            )
            for interest in Interest
        ],
    )


async def _find_compared_attempt(
    db_session: AsyncSession, principal: Principal, candidate_id: UUID, attempt_id: UUID | None
) -> Attempt | None:
    await get_readable_candidate(db_session, principal, candidate_id)
    if attempt_id is None:
        return await find_latest_interest_attempt(db_session, candidate_id)
    attempt = await get_scored_attempt(db_session, principal, attempt_id)
    if attempt.candidate_id != candidate_id:
        raise NotFoundError(f"candidate {candidate_id} has no attempt {attempt_id}")
    return attempt


async def _load_occupation_ratios(
    db_session: AsyncSession, occupation_id: UUID
) -> dict[str, float]:
    ratings = await db_session.scalars(
        select(OccupationRating).where(OccupationRating.occupation_id == occupation_id)
    )
    return {row.interest: (row.rating - MIN_RATING) / (MAX_RATING - MIN_RATING) for row in ratings}


async def _load_candidate_ratios(
    db_session: AsyncSession, attempt: Attempt, profile: InterestProfile
) -> dict[str, float]:
    scales = await db_session.scalars(
        select(Scale).where(Scale.assessment_id == attempt.assessment_id)
    )
    return {
        scale.key: float(normalize_score(scale, profile[Interest(scale.key)])) for scale in scales
    }
