from uuid import UUID

from sqlalchemy import ColumnElement, exists, select, true
from sqlalchemy.ext.asyncio import AsyncSession

from pathloom.core.models import TenantMixin
from pathloom.domain.assignments.models import Assignment, Payer
from pathloom.domain.attempts.models import COMPLETED_STATES, Attempt, AttemptState
from pathloom.domain.dashboard.schemas import SetupStep, SetupStepName
from pathloom.domain.groups.models import GroupCandidate
from pathloom.domain.institutions.models import Institution
from pathloom.domain.subscriptions.models import Subscription
from pathloom.domain.withdrawals.models import Withdrawal


async def list_setup_steps(db_session: AsyncSession, institution_id: UUID) -> list[SetupStep]:
    """Derive the onboarding checklist from what the institution has done."""

    def has_row(model: type[TenantMixin], *conditions: ColumnElement[bool]) -> ColumnElement[bool]:
        return exists().where(model.institution_id == institution_id, *conditions)

    conditions = {
        SetupStepName.REGISTER: true(),
        SetupStepName.BRAND: Institution.logo_digest.is_not(None),
        SetupStepName.SUBSCRIBE: has_row(Subscription),
        SetupStepName.GROUP: has_row(GroupCandidate),
        SetupStepName.LAUNCH: has_row(Assignment),
        SetupStepName.MONITOR: has_row(
            Attempt, Attempt.state.in_([AttemptState.STARTED, *COMPLETED_STATES])
        ),
        SetupStepName.ANALYZE: has_row(Attempt, Attempt.state == AttemptState.SCORED),
        SetupStepName.WITHDRAW: has_row(Withdrawal),
    }
    # An institution that pays for all of its assignments has nothing to withdraw.
    can_earn = ~has_row(Assignment) | has_row(Assignment, Assignment.payer == Payer.CANDIDATE)
    result = await db_session.execute(
        select(can_earn, *conditions.values()).where(Institution.id == institution_id)
    )
    has_withdrawal_step, *outcomes = result.one()
    return [
        SetupStep(name=name, is_done=is_done)
        for name, is_done in zip(conditions, outcomes, strict=True)
        if has_withdrawal_step or name is not SetupStepName.WITHDRAW
    ]
