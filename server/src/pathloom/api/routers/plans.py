from uuid import UUID

from fastapi import APIRouter

from pathloom.api.dependencies import CurrentTime, DbSession
from pathloom.api.policies import Candidate, CandidateOrMentor
from pathloom.domain.plans import listing, service
from pathloom.domain.plans.schemas import (
    ActionPlan,
    PlanStepCompletion,
    PlanStepCreation,
    PlanStepDetail,
    PlanStepInput,
)

router = APIRouter()


@router.get("/candidates/{candidate_id}/plan")
async def get_action_plan(
    db_session: DbSession,
    principal: CandidateOrMentor,
    candidate_id: UUID,
    current_time: CurrentTime,
) -> ActionPlan:
    return await listing.get_action_plan(db_session, principal, candidate_id, current_time)


@router.post("/candidates/{candidate_id}/plan-steps", status_code=201)
async def create_plan_step(
    db_session: DbSession,
    principal: CandidateOrMentor,
    candidate_id: UUID,
    body: PlanStepCreation,
    current_time: CurrentTime,
) -> PlanStepDetail:
    return await service.create_plan_step(db_session, principal, candidate_id, body, current_time)


@router.put("/plan-steps/{step_id}", status_code=204)
async def update_plan_step(
    db_session: DbSession, principal: CandidateOrMentor, step_id: UUID, body: PlanStepInput
) -> None:
    await service.update_plan_step(db_session, principal, step_id, body)


@router.put("/plan-steps/{step_id}/completion", status_code=204)
async def set_step_completion(
    db_session: DbSession,
    principal: Candidate,
    step_id: UUID,
    body: PlanStepCompletion,
    current_time: CurrentTime,
) -> None:
    await service.set_step_completion(
        db_session, principal, step_id, is_completed=body.is_completed, current_time=current_time
    )


@router.delete("/plan-steps/{step_id}", status_code=204)
async def delete_plan_step(
    db_session: DbSession, principal: CandidateOrMentor, step_id: UUID
) -> None:
    await service.delete_plan_step(db_session, principal, step_id)
