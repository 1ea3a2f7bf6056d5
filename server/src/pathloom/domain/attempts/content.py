"""What the player needs to run a started attempt without a network."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from pathloom.core.errors import NotFoundError
from pathloom.domain.access.principal import Principal
from pathloom.domain.assignments.models import Assignment
from pathloom.domain.attempts import rules
from pathloom.domain.attempts.access import select_visible_attempts
from pathloom.domain.attempts.answers import load_answers
from pathloom.domain.attempts.models import Attempt, AttemptState
from pathloom.domain.attempts.schemas import PlayerItem, StartedAttempt
from pathloom.domain.catalog.models import Assessment, Item


async def get_content(
    db_session: AsyncSession, principal: Principal, attempt_id: UUID, current_time: datetime
) -> StartedAttempt:
    statement = select_visible_attempts(principal).where(Attempt.id == attempt_id)
    row = (await db_session.execute(statement)).one_or_none()
    if row is None:
        raise NotFoundError(f"attempt {attempt_id} does not exist")
    attempt, assignment, assessment = row
    return await load_content(db_session, attempt, assignment, assessment, current_time)


async def load_content(
    db_session: AsyncSession,
    attempt: Attempt,
    assignment: Assignment,
    assessment: Assessment,
    current_time: datetime,
) -> StartedAttempt:
    state = rules.get_current_state(attempt, assignment, current_time)
    if state is not AttemptState.STARTED or attempt.started_at is None:
        raise rules.create_state_error(attempt, state)
    return StartedAttempt(
        id=attempt.id,
        state=state,
        title=assessment.title,
        category=assessment.category,
        item_prompt=assessment.item_prompt,
        started_at=attempt.started_at,
        closes_at=assignment.closes_at,
        deadline=rules.get_deadline(attempt, assignment, assessment),
        server_time=current_time,
        items=await _load_player_items(db_session, assessment.id),
        answers=await load_answers(db_session, attempt.id),
    )


async def _load_player_items(db_session: AsyncSession, assessment_id: UUID) -> list[PlayerItem]:
    rows = await db_session.execute(
        select(Item.id, Item.text, Item.type, Item.options)
        .where(Item.assessment_id == assessment_id)
        .order_by(Item.position)
    )
    return [PlayerItem.model_validate(row._asdict()) for row in rows]
