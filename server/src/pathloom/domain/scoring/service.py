from collections import Counter, defaultdict
from collections.abc import Iterable
from decimal import Decimal
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from pathloom.core.database import execute_without_orm
from pathloom.domain.catalog.models import Item, Scale
from pathloom.domain.scoring.benchmark import TOTAL_KEY, Benchmark
from pathloom.domain.scoring.models import ScoreCount
from pathloom.domain.scoring.scores import AttemptScores, ScoringItem

INSERT_COUNT = insert(ScoreCount)
INCREMENT_COUNT = INSERT_COUNT.on_conflict_do_update(
    index_elements=[ScoreCount.assessment_id, ScoreCount.scale_key, ScoreCount.score],
    set_={"attempt_count": ScoreCount.attempt_count + INSERT_COUNT.excluded.attempt_count},
)
SELECT_SCORING_ITEMS = (
    select(
        Item.id,
        Item.type,
        Item.is_reversed,
        Item.options,
        Item.scale_key,
        Scale.min_score,
        Scale.max_score,
    )
    .join(Scale, (Scale.assessment_id == Item.assessment_id) & (Scale.key == Item.scale_key))
    .where(Item.assessment_id == bindparam("assessment_id"))
    .order_by(Scale.position)
)
SELECT_SCALE_KEYS = (
    select(Scale.key)
    .where(Scale.assessment_id == bindparam("assessment_id"))
    .order_by(Scale.position)
)
SELECT_COUNTS = select(ScoreCount.scale_key, ScoreCount.score, ScoreCount.attempt_count).where(
    ScoreCount.assessment_id == bindparam("assessment_id")
)


async def load_scoring_items(db_session: AsyncSession, assessment_id: UUID) -> list[ScoringItem]:
    """Return the items in the order of their scales, which `Attempt.scale_scores` relies on."""
    parameters = {"assessment_id": assessment_id}
    rows = await execute_without_orm(db_session, SELECT_SCORING_ITEMS, parameters)
    return [ScoringItem(*row) for row in rows.all()]


async def load_scale_keys(db_session: AsyncSession, assessment_id: UUID) -> list[str]:
    """Return the key of each element of `Attempt.scale_scores`."""
    parameters = {"assessment_id": assessment_id}
    rows = await execute_without_orm(db_session, SELECT_SCALE_KEYS, parameters)
    return list(rows.scalars())


async def load_benchmark(db_session: AsyncSession, assessment_id: UUID) -> Benchmark:
    """Read one row per distinct score, however many attempts there are."""
    rows = await execute_without_orm(db_session, SELECT_COUNTS, {"assessment_id": assessment_id})
    score_counts: dict[str, dict[Decimal, int]] = defaultdict(dict)
    for scale_key, score, attempt_count in rows.all():
        score_counts[scale_key][score] = attempt_count
    return Benchmark(score_counts)


async def add_to_benchmark(
    db_session: AsyncSession, assessment_id: UUID, attempt_scores: Iterable[AttemptScores]
) -> None:
    increments: Counter[tuple[str, Decimal]] = Counter()
    for scores in attempt_scores:
        increments.update([(TOTAL_KEY, scores.total_score), *scores.scale_scores.items()])
    # Every transaction locks the rows in this order, so concurrent submissions cannot deadlock.
    rows = [
        {"assessment_id": assessment_id, "scale_key": key, "score": score, "attempt_count": count}
        for (key, score), count in sorted(increments.items())
    ]
    await db_session.execute(INCREMENT_COUNT, rows)
