from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from pathloom.core.clock import get_local_date
from pathloom.core.errors import ForbiddenError, NotFoundError
from pathloom.domain.access.principal import Principal
from pathloom.domain.access.roles import Role
from pathloom.domain.careers.models import Occupation
from pathloom.domain.careers.occupations import require_occupation
from pathloom.domain.careers.schemas import OccupationSummary
from pathloom.domain.memberships.models import Membership
from pathloom.domain.notifications.models import NotificationChannel, NotificationKind
from pathloom.domain.notifications.service import NotificationContent, notify_members
from pathloom.domain.plans.errors import PlanFullError
from pathloom.domain.plans.models import PlanStep
from pathloom.domain.plans.schemas import ActionPlan, PlanStepDetail, PlanStepInput
from pathloom.domain.visibility.candidates import build_readable_filter, get_readable_candidate

MAX_STEP_COUNT = 100

MENTOR_STEP_NOTIFICATION = NotificationContent(
    kind=NotificationKind.MENTORING,
    title="A new step in your action plan",
    body="Your mentor added a step to your plan.",
    link_path="plan",
    channel=NotificationChannel.PUSH,
)


async def get_action_plan(
    db_session: AsyncSession, principal: Principal, candidate_id: UUID, current_time: datetime
) -> ActionPlan:
    candidate = await get_readable_candidate(db_session, principal, candidate_id)
    steps = await _list_steps(
        db_session, principal, PlanStep.candidate_id == candidate_id, current_time
    )
    return ActionPlan(candidate_name=candidate.full_name, steps=steps)


async def create_plan_step(
    db_session: AsyncSession,
    principal: Principal,
    candidate_id: UUID,
    step_input: PlanStepInput,
    current_time: datetime,
) -> PlanStepDetail:
    candidate = await get_readable_candidate(db_session, principal, candidate_id)
    await _require_capacity(db_session, candidate)
    step = PlanStep(
        institution_id=principal.institution_id,
        candidate_id=candidate_id,
        author_id=principal.membership_id,
        created_at=current_time,
    )
    await _apply_input(db_session, step, step_input)
    db_session.add(step)
    await db_session.flush()
    if principal.role is Role.MENTOR:
        await notify_members(db_session, [candidate_id], MENTOR_STEP_NOTIFICATION, current_time)
    [detail] = await _list_steps(db_session, principal, PlanStep.id == step.id, current_time)
    return detail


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


async def _list_steps(
    db_session: AsyncSession,
    principal: Principal,
    step_filter: ColumnElement[bool],
    current_time: datetime,
) -> list[PlanStepDetail]:
    current_date = get_local_date(current_time, principal.time_zone)
    result = await db_session.execute(
        select(PlanStep, Occupation, Membership.full_name)
        .join(Membership, Membership.id == PlanStep.author_id)
        .outerjoin(Occupation, Occupation.id == PlanStep.occupation_id)
        .where(step_filter)
        .order_by(
            PlanStep.completed_at.desc().nulls_first(),
            PlanStep.due_on.nulls_last(),
            PlanStep.created_at,
        )
    )
    return [
        PlanStepDetail(
            id=step.id,
            title=step.title,
            note=step.note,
            due_on=step.due_on,
            occupation=OccupationSummary.model_validate(occupation) if occupation else None,
            is_completed=step.completed_at is not None,
            is_overdue=bool(step.due_on and step.due_on < current_date and not step.completed_at),
            mentor_name=None if step.author_id == step.candidate_id else author_name,
            can_edit=_can_edit(principal, step),
        )
        for step, occupation, author_name in result
    ]


async def _require_capacity(db_session: AsyncSession, candidate: Membership) -> None:
    # The candidate's row lock makes concurrent additions count one after the other.
    await db_session.refresh(candidate, with_for_update={"key_share": True})
    counts = await db_session.scalars(
        select(func.count()).where(PlanStep.candidate_id == candidate.id)
    )
    if counts.one() >= MAX_STEP_COUNT:
        raise PlanFullError(f"plan already has {MAX_STEP_COUNT} steps", max_count=MAX_STEP_COUNT)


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
    if not _can_edit(principal, step):
        raise ForbiddenError(f"plan step {step_id} was added by someone else")
    return step


def _can_edit(principal: Principal, step: PlanStep) -> bool:
    return principal.membership_id in (step.candidate_id, step.author_id)
