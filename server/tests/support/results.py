from decimal import Decimal
from statistics import mean

from sqlalchemy.ext.asyncio import AsyncSession

from pathloom.domain.attempts.models import AttemptState
from pathloom.domain.careers.interests import Interest, find_top_interests
from pathloom.domain.careers.models import EducationLevel, Occupation, OccupationRating
from pathloom.domain.connections.models import Connection, ConnectionStatus
from pathloom.domain.institutions.models import Institution
from pathloom.domain.scoring.scores import SCORE_PRECISION, AttemptScores
from pathloom.domain.scoring.service import add_to_benchmark

INTEREST_KEYS = [interest.value for interest in Interest]


class ResultFactory:
    """Commits attempts of one assessment. Each gets its own assignment, as a retake does."""

    def __init__(self, factory, assessment, scale_keys):
        self.factory = factory
        self.assessment = assessment
        self.scale_keys = scale_keys
        self.subscriptions = {}

    async def create_attempt(self, candidate, **overrides):
        institution_id = candidate.institution_id
        if institution_id not in self.subscriptions:
            self.subscriptions[institution_id] = await self.factory.create_subscription(
                Institution(id=institution_id), self.assessment
            )
        assignment = await self.factory.create_assignment(self.subscriptions[institution_id])
        return await self.factory.create_attempt(assignment, candidate, **overrides)

    async def create_result(self, candidate, *scores, **overrides):
        """Create a scored attempt, later than every earlier one. `scores` are in scale order."""
        self.factory.clock.advance_time(minutes=1)
        attempt_scores = self.build_scores(scores)
        attempt = await self.create_attempt(
            candidate,
            state=AttemptState.SCORED,
            submitted_at=self.factory.clock.current_time,
            scale_scores=list(attempt_scores.scale_scores.values()),
            total_score=attempt_scores.total_score,
            **overrides,
        )
        await self.extend_benchmark(1, *scores)
        return attempt

    async def extend_benchmark(self, attempt_count, *scores):
        async with AsyncSession(self.factory.engine) as db_session, db_session.begin():
            await add_to_benchmark(
                db_session, self.assessment.id, [self.build_scores(scores)] * attempt_count
            )

    def build_scores(self, scores):
        values = [Decimal(str(score)) for score in scores]
        return AttemptScores(
            dict(zip(self.scale_keys, values, strict=True)), mean(values).quantize(SCORE_PRECISION)
        )


async def create_result_factory(factory, scale_keys=("social",), **overrides):
    items = [{"scale_key": key} for key in scale_keys]
    return ResultFactory(
        factory, await factory.create_assessment(items=items, **overrides), scale_keys
    )


async def create_occupation(factory, title, ratings, **overrides):
    """`ratings` are in RIASEC order."""
    profile = dict(zip(Interest, map(Decimal, ratings), strict=True))
    defaults = {
        "code": title,
        "title": title,
        "description": f"Description of {title}",
        "education_level": EducationLevel.BACHELOR,
        "top_interests": find_top_interests(profile),
        "is_listed": True,
    }
    occupation = await factory.create_row(Occupation, defaults | overrides)
    await factory.save_rows(
        *(
            OccupationRating(occupation_id=occupation.id, interest=interest, rating=float(rating))
            for interest, rating in profile.items()
        )
    )
    return occupation


async def create_mentor_of(factory, candidate, status=ConnectionStatus.ACTIVE):
    mentor = await factory.create_member(Institution(id=candidate.institution_id), "mentor")
    await factory.create_row(
        Connection,
        {
            "institution_id": candidate.institution_id,
            "mentor_id": mentor.id,
            "candidate_id": candidate.id,
            "status": status,
            "status_changed_at": factory.clock.current_time,
        },
    )
    return mentor
