"""What individual and group reports both say about scales and the benchmark."""

from collections import defaultdict
from collections.abc import Iterable, Mapping, Sequence
from decimal import Decimal
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, any_, bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from pathloom.domain.attempts.models import Attempt
from pathloom.domain.catalog.models import Scale
from pathloom.domain.interpretation.rules import classify_band, find_top_ranks, normalize_score
from pathloom.domain.results.schemas import BenchmarkStatus, ReportedScale
from pathloom.domain.scoring.benchmark import MIN_BENCHMARK_SIZE, MIN_ESTABLISHED_SIZE, Benchmark

SELECT_SCALES = (
    select(Scale)
    .where(Scale.assessment_id == any_(bindparam("assessment_ids", type_=ARRAY(Uuid))))
    .order_by(Scale.position)
)


async def load_scales_by_assessment(
    db_session: AsyncSession, assessment_ids: Iterable[UUID]
) -> dict[UUID, list[Scale]]:
    scales: dict[UUID, list[Scale]] = defaultdict(list)
    for scale in await db_session.scalars(SELECT_SCALES, {"assessment_ids": list(assessment_ids)}):
        scales[scale.assessment_id].append(scale)
    return scales


async def load_scales(db_session: AsyncSession, assessment_id: UUID) -> list[Scale]:
    return (await load_scales_by_assessment(db_session, [assessment_id]))[assessment_id]


def get_scores_by_key(attempt: Attempt, scales: Sequence[Scale]) -> dict[str, Decimal]:
    return {scale.key: attempt.scale_scores[scale.position] for scale in scales}


def find_top_scale_names(scales: Sequence[Scale], scores: Mapping[str, Decimal]) -> list[list[str]]:
    ratios = {scale: normalize_score(scale, scores[scale.key]) for scale in scales}
    return [[scale.name for scale in rank] for rank in find_top_ranks(ratios)]


def describe_scale(scale: Scale, score: float, benchmark: Benchmark) -> ReportedScale:
    band = classify_band(scale, score)
    return ReportedScale(
        key=scale.key,
        name=scale.name,
        description=scale.description,
        min_score=scale.min_score,
        max_score=scale.max_score,
        band=band,
        recommendation=scale.recommendations[band],
        benchmark_mean=get_benchmark_mean(benchmark, scale.key),
    )


def get_benchmark_mean(benchmark: Benchmark, scale_key: str) -> float | None:
    mean = benchmark.get_mean(scale_key)
    return None if mean is None else float(mean)


def describe_benchmark(benchmark: Benchmark) -> BenchmarkStatus:
    return BenchmarkStatus(
        attempt_count=benchmark.attempt_count,
        is_available=benchmark.is_available,
        is_provisional=benchmark.is_provisional,
        min_available_count=MIN_BENCHMARK_SIZE,
        min_established_count=MIN_ESTABLISHED_SIZE,
    )
