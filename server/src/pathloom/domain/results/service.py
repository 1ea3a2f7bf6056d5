"""The individual report, which candidates, staff and mentors share."""

from base64 import b64encode
from collections.abc import Mapping, Sequence
from decimal import Decimal
from statistics import fmean
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from pathloom.core.errors import NotFoundError
from pathloom.core.pagination import PageRequest
from pathloom.domain.access.principal import Principal
from pathloom.domain.attempts.models import Attempt, AttemptState
from pathloom.domain.careers.interests import parse_interest_profile
from pathloom.domain.careers.matches import fetch_matches
from pathloom.domain.careers.schemas import CareerMatch, CareerMatchFilter
from pathloom.domain.catalog.models import Scale
from pathloom.domain.institutions.models import Institution
from pathloom.domain.report_templates.service import get_default_sections
from pathloom.domain.results.listing import select_results, summarize_result
from pathloom.domain.results.scales import (
    describe_benchmark,
    describe_scale,
    get_benchmark_mean,
    get_scores_by_key,
    load_scales,
)
from pathloom.domain.results.schemas import AttemptResult, ReportLogo, ScaleResult, TotalResult
from pathloom.domain.scoring.benchmark import TOTAL_KEY, Benchmark
from pathloom.domain.scoring.service import load_benchmark

TOP_CAREER_COUNT = 5


async def get_result(
    db_session: AsyncSession, principal: Principal, attempt_id: UUID
) -> AttemptResult:
    rows = await db_session.execute(select_results(principal).where(Attempt.id == attempt_id))
    row = rows.one_or_none()
    if row is None:
        raise NotFoundError(f"attempt {attempt_id} has no result")
    attempt, _, assessment = row

    scales = await load_scales(db_session, assessment.id)
    scores = get_scores_by_key(attempt, scales)
    previous_attempt = await _find_previous_attempt(db_session, attempt)
    previous_scores = get_scores_by_key(previous_attempt, scales) if previous_attempt else {}
    benchmark = await load_benchmark(db_session, assessment.id)
    total_score = attempt.total_score if assessment.has_total_score else None
    return AttemptResult(
        **dict(summarize_result(principal, row, scales)),
        scales=[
            _build_scale_result(scale, scores[scale.key], previous_scores.get(scale.key), benchmark)
            for scale in scales
        ],
        total=None if total_score is None else _build_total(scales, total_score, benchmark),
        benchmark=describe_benchmark(benchmark),
        previous_submitted_at=previous_attempt.submitted_at if previous_attempt else None,
        top_careers=await _list_top_careers(db_session, attempt, scores),
        sections=await get_default_sections(db_session, principal),
    )


async def get_report_logo(db_session: AsyncSession, principal: Principal) -> ReportLogo:
    """Return the logo as a data URI, so that a PDF loads nothing from the network."""
    logo_png = await db_session.scalar(
        select(Institution.logo_png).where(Institution.id == principal.institution_id)
    )
    data_uri = f"data:image/png;base64,{b64encode(logo_png).decode()}" if logo_png else None
    return ReportLogo(data_uri=data_uri)


async def _find_previous_attempt(db_session: AsyncSession, attempt: Attempt) -> Attempt | None:
    return await db_session.scalar(
        select(Attempt)
        .where(
            Attempt.candidate_id == attempt.candidate_id,
            Attempt.assessment_id == attempt.assessment_id,
            Attempt.state == AttemptState.SCORED,
            Attempt.submitted_at < attempt.submitted_at,
        )
        .order_by(Attempt.submitted_at.desc())
        .limit(1)
    )


async def _list_top_careers(
    db_session: AsyncSession, attempt: Attempt, scores: Mapping[str, Decimal]
) -> list[CareerMatch]:
    profile = parse_interest_profile(scores)
    if profile is None:
        return []
    page = await fetch_matches(
        db_session,
        attempt.candidate_id,
        profile,
        CareerMatchFilter(),
        PageRequest(limit=TOP_CAREER_COUNT),
    )
    return page.items


def _build_scale_result(
    scale: Scale, score: Decimal, previous_score: Decimal | None, benchmark: Benchmark
) -> ScaleResult:
    return ScaleResult(
        **dict(describe_scale(scale, float(score), benchmark)),
        score=float(score),
        percentile=benchmark.get_percentile(scale.key, score),
        previous_score=None if previous_score is None else float(previous_score),
    )


def _build_total(scales: Sequence[Scale], score: Decimal, benchmark: Benchmark) -> TotalResult:
    return TotalResult(
        score=float(score),
        min_score=fmean(scale.min_score for scale in scales),
        max_score=fmean(scale.max_score for scale in scales),
        percentile=benchmark.get_percentile(TOTAL_KEY, score),
        benchmark_mean=get_benchmark_mean(benchmark, TOTAL_KEY),
    )
