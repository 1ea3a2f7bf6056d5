from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession

from pathloom.core.clock import get_local_date
from pathloom.domain.access.principal import Principal
from pathloom.domain.careers.models import Occupation
from pathloom.domain.careers.schemas import OccupationSummary
from pathloom.domain.memberships.models import Membership
from pathloom.domain.plans.models import PlanStep
from pathloom.domain.plans.schemas import ActionPlan, PlanStepDetail
from pathloom.domain.visibility.candidates import get_readable_candidate


async def get_action_plan(
    db_session: AsyncSession, principal: Principal, candidate_id: UUID, current_time: datetime
) -> ActionPlan:
    candidate = await get_readable_candidate(db_session, principal, candidate_id)
    steps = await _list_steps(
        db_session, principal, PlanStep.candidate_id == candidate_id, current_time
    )
    return ActionPlan(candidate_name=candidate.full_name, steps=steps)


async def get_step_detail(
    db_session: AsyncSession, principal: Principal, step_id: UUID, current_time: datetime
) -> PlanStepDetail:
    [detail] = await _list_steps(db_session, principal, PlanStep.id == step_id, current_time)
    return detail


def can_edit_step(principal: Principal, step: PlanStep) -> bool:
    return principal.membership_id in (step.candidate_id, step.author_id)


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
            can_edit=can_edit_step(principal, step),
        )
        for step, occupation, author_name in result
    ]
