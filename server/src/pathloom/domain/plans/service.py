from datetime import datetime
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from pathloom.core.errors import ForbiddenError, NotFoundError
from pathloom.domain.access.principal import Principal
from pathloom.domain.access.roles import Role
from pathloom.domain.careers.occupations import require_occupation
from pathloom.domain.memberships.models import Membership
from pathloom.domain.notifications.models import NotificationChannel, NotificationKind
from pathloom.domain.notifications.service import NotificationContent, notify_members
from pathloom.domain.plans.errors import PlanFullError
from pathloom.domain.plans.listing import can_edit_step, get_step_detail
from pathloom.domain.plans.models import PlanStep
from pathloom.domain.plans.schemas import PlanStepCreation, PlanStepDetail, PlanStepInput
from pathloom.domain.visibility.candidates import build_readable_filter, get_readable_candidate

MAX_STEP_COUNT = 100

MENTOR_STEP_NOTIFICATION = NotificationContent(
    kind=NotificationKind.MENTORING,
    title="A new step in your action plan",
    body="Your mentor added a step to your plan.",
    link_path="plan",
    channel=NotificationChannel.PUSH,
)


async def create_plan_step(
    db_session: AsyncSession,
    principal: Principal,
    candidate_id: UUID,
    creation: PlanStepCreation,
    current_time: datetime,
) -> PlanStepDetail:
    """Add a step. A repeated `idempotency_key` updates the step that it created."""
    candidate = await get_readable_candidate(db_session, principal, candidate_id)
    # The candidate's row lock serializes additions, for the key's lookup and the step limit.
    await db_session.refresh(candidate, with_for_update={"key_share": True})
    step = await _find_step_by_key(db_session, principal, candidate_id, creation.idempotency_key)
    if step:
        await _apply_input(db_session, step, creation)
    else:
        step = await _insert_step(db_session, principal, candidate_id, creation, current_time)
    return await get_step_detail(db_session, principal, step.id, current_time)


async def update_plan_step(
    db_session: AsyncSession, principal: Principal, step_id: UUID, step_input: PlanStepInput
) -> None:
    step = await _lock_editable_step(db_session, principal, step_id)
    await _apply_input(db_session, step, step_input)


async def set_step_completion(
    db_session: AsyncSession,
    principal: Principal,
    step_id: UUID,
    *,
    is_completed: bool,
    current_time: datetime,
) -> None:
    step = await _lock_editable_step(db_session, principal, step_id)
    step.completed_at = current_time if is_completed else None


async def delete_plan_step(db_session: AsyncSession, principal: Principal, step_id: UUID) -> None:
    await db_session.delete(await _lock_editable_step(db_session, principal, step_id))


async def _find_step_by_key(
    db_session: AsyncSession, principal: Principal, candidate_id: UUID, idempotency_key: str | None
) -> PlanStep | None:
    if idempotency_key is None:
        return None
    return await db_session.scalar(
        select(PlanStep).filter_by(
            author_id=principal.membership_id,
            candidate_id=candidate_id,
            idempotency_key=idempotency_key,
        )
    )


async def _insert_step(
    db_session: AsyncSession,
    principal: Principal,
    candidate_id: UUID,
    creation: PlanStepCreation,
    current_time: datetime,
) -> PlanStep:
    counts = await db_session.scalars(
        select(func.count()).where(PlanStep.candidate_id == candidate_id)
    )
    if counts.one() >= MAX_STEP_COUNT:
        raise PlanFullError(f"plan already has {MAX_STEP_COUNT} steps", max_count=MAX_STEP_COUNT)
    step = PlanStep(
        institution_id=principal.institution_id,
        candidate_id=candidate_id,
        author_id=principal.membership_id,
        created_at=current_time,
        idempotency_key=creation.idempotency_key,
    )
    await _apply_input(db_session, step, creation)
    db_session.add(step)
    await db_session.flush()
    if principal.role is Role.MENTOR:
        await notify_members(db_session, [candidate_id], MENTOR_STEP_NOTIFICATION, current_time)
    return step


async def _apply_input(db_session: AsyncSession, step: PlanStep, step_input: PlanStepInput) -> None:
    if step_input.occupation_id:
        await require_occupation(db_session, step_input.occupation_id)
    step.title = step_input.title
    step.note = step_input.note
    step.due_on = step_input.due_on
    step.occupation_id = step_input.occupation_id


async def _lock_editable_step(
    db_session: AsyncSession, principal: Principal, step_id: UUID
) -> PlanStep:
    step = await db_session.scalar(
        select(PlanStep)
        .join(Membership, Membership.id == PlanStep.candidate_id)
        .where(PlanStep.id == step_id, build_readable_filter(principal))
        .with_for_update(of=PlanStep)
    )
    if step is None:
        raise NotFoundError(f"plan step {step_id} does not exist")
    if not can_edit_step(principal, step):
        raise ForbiddenError(f"plan step {step_id} was added by someone else")
    return step
