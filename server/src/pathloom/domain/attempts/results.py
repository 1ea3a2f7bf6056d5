from collections.abc import Mapping, Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from pathloom.domain.attempts.models import Attempt, AttemptState
from pathloom.domain.attempts.notifications import notify_of_results, queue_state_event
from pathloom.domain.attempts.schemas import SubmittedScale
from pathloom.domain.catalog.models import Assessment
from pathloom.domain.scoring.scores import Selections, calculate_scores, has_identical_answers
from pathloom.domain.scoring.service import (
    add_to_benchmark,
    load_benchmark,
    load_scale_keys,
    load_scoring_items,
)


async def score_attempts(
    db_session: AsyncSession,
    assessment: Assessment,
    attempts: Sequence[Attempt],
    selections: Mapping[UUID, Selections],
    current_time: datetime,
) -> None:
    """Score the locked `attempts` of `assessment`. `selections` has their answers by attempt ID."""
    items = await load_scoring_items(db_session, assessment.id)
    scores = {attempt.id: calculate_scores(items, selections[attempt.id]) for attempt in attempts}
    for attempt in attempts:
        attempt.state = AttemptState.SCORED
        attempt.scale_scores = list(scores[attempt.id].scale_scores.values())
        attempt.total_score = scores[attempt.id].total_score
        attempt.has_identical_answers = has_identical_answers(selections[attempt.id])
        queue_state_event(db_session, attempt)
    await notify_of_results(db_session, assessment, attempts, current_time)
    # Last, because other submissions wait for these rows until the commit.
    await add_to_benchmark(db_session, assessment.id, scores.values())


async def load_submitted_scales(db_session: AsyncSession, attempt: Attempt) -> list[SubmittedScale]:
    if attempt.state is not AttemptState.SCORED:
        return []
    scale_keys = await load_scale_keys(db_session, attempt.assessment_id)
    benchmark = await load_benchmark(db_session, attempt.assessment_id)
    return [
        SubmittedScale(key=key, score=float(score), percentile=benchmark.get_percentile(key, score))
        for key, score in zip(scale_keys, attempt.scale_scores, strict=True)
    ]
