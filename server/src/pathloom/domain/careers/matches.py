"""Ranks occupations by the Pearson correlation of their ratings with an interest profile."""

from decimal import Decimal
from uuid import UUID

from sqlalchemy import Numeric, Subquery, case, func, null, select
from sqlalchemy.ext.asyncio import AsyncSession

from pathloom.core.errors import NotFoundError
from pathloom.core.pagination import AnyRow, AnySelect, PageRequest, fetch_page
from pathloom.core.text_search import match_words
from pathloom.domain.access.principal import Principal
from pathloom.domain.careers.interests import (
    MIN_CORRELATIONS,
    FitLevel,
    InterestProfile,
    classify_fit,
    find_top_interests,
    is_flat_profile,
)
from pathloom.domain.careers.models import (
    CareerChoice,
    CareerChoiceKind,
    Occupation,
    OccupationRating,
)
from pathloom.domain.careers.profiles import load_profile
from pathloom.domain.careers.schemas import (
    CareerMatch,
    CareerMatchFilter,
    CareerMatchPage,
    CareerSummary,
    OccupationSummary,
)
from pathloom.domain.visibility.candidates import get_scored_attempt

# Nine decimals drop the floating-point noise that would split a tie or miss a threshold.
CORRELATION_TYPE: Numeric[Decimal] = Numeric(10, 9)


async def list_career_matches(
    db_session: AsyncSession,
    principal: Principal,
    attempt_id: UUID,
    match_filter: CareerMatchFilter,
    page_request: PageRequest,
) -> CareerMatchPage:
    attempt = await get_scored_attempt(db_session, principal, attempt_id)
    profile = await load_profile(db_session, attempt)
    if profile is None:
        raise NotFoundError(f"attempt {attempt_id} is not of an interest assessment")
    return await fetch_matches(
        db_session, attempt.candidate_id, profile, match_filter, page_request
    )


async def fetch_matches(
    db_session: AsyncSession,
    candidate_id: UUID,
    profile: InterestProfile,
    match_filter: CareerMatchFilter,
    page_request: PageRequest,
) -> CareerMatchPage:
    fits = _select_listed_fits(profile)
    statement = select_careers(candidate_id, fits).add_columns(fits.c.is_tied)
    page = await fetch_page(
        db_session,
        _apply_filter(statement, match_filter),
        page_request,
        sort_columns=[-fits.c.correlation, Occupation.title, Occupation.id],
        build_item=lambda row: CareerMatch(
            **dict(build_career_summary(row, profile)), is_tied=row.is_tied
        ),
    )
    return CareerMatchPage(
        items=page.items, next_cursor=page.next_cursor, is_flat_profile=is_flat_profile(profile)
    )


def select_correlations(profile: InterestProfile | None) -> Subquery:
    """Select each occupation's correlation with `profile`, or NULL where either is flat."""
    correlation = null().cast(CORRELATION_TYPE)
    if profile and not is_flat_profile(profile):
        scores = {interest: float(score) for interest, score in profile.items()}
        score = case(scores, value=OccupationRating.interest)
        rating = OccupationRating.rating
        has_variance = func.max(rating) > func.min(rating)
        correlation = case((has_variance, func.corr(rating, score))).cast(CORRELATION_TYPE)
    return (
        select(OccupationRating.occupation_id, correlation.label("correlation"))
        .group_by(OccupationRating.occupation_id)
        .subquery()
    )


def select_careers(candidate_id: UUID, correlations: Subquery) -> AnySelect:
    """Select the rows that `build_career_summary` takes."""
    return (
        select(Occupation, correlations.c.correlation, CareerChoice.kind)
        .join(correlations, correlations.c.occupation_id == Occupation.id)
        .outerjoin(
            CareerChoice,
            (CareerChoice.occupation_id == Occupation.id)
            & (CareerChoice.candidate_id == candidate_id),
        )
    )


def build_career_summary(row: AnyRow, profile: InterestProfile | None) -> CareerSummary:
    occupation = OccupationSummary.model_validate(row.Occupation)
    fit_level = classify_fit(row.correlation)
    candidate_interests = find_top_interests(profile) if profile else []
    return CareerSummary(
        **dict(occupation),
        fit_level=fit_level,
        correlation=row.correlation if fit_level else None,
        shared_interests=[
            interest for interest in candidate_interests if interest in occupation.top_interests
        ],
        choice=row.kind,
    )


def _select_listed_fits(profile: InterestProfile) -> Subquery:
    """Ties are counted in a subquery, so that a page's cursor cannot cut off a tied row."""
    correlations = select_correlations(profile)
    correlation = correlations.c.correlation
    return (
        select(correlations, (func.count().over(partition_by=correlation) > 1).label("is_tied"))
        .join(Occupation, Occupation.id == correlations.c.occupation_id)
        .where(Occupation.is_listed, correlation >= MIN_CORRELATIONS[FitLevel.GOOD])
        .subquery()
    )


def _apply_filter(statement: AnySelect, match_filter: CareerMatchFilter) -> AnySelect:
    # PostgreSQL misjudges IS DISTINCT FROM here, and then joins every occupation with every other.
    is_dismissed = CareerChoice.kind == CareerChoiceKind.DISMISSED
    statement = statement.where(
        is_dismissed if match_filter.is_dismissed else is_dismissed.is_not(True)
    )
    if match_filter.education_level:
        statement = statement.where(Occupation.education_level == match_filter.education_level)
    return statement.where(match_words(Occupation.title, match_filter.search))
