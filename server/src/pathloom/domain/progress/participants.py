from datetime import datetime
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from pathloom.core.pagination import AnySelect, Page, PageRequest, fetch_page
from pathloom.core.queries import TimeValue
from pathloom.domain.access.principal import Principal
from pathloom.domain.access.roles import Role
from pathloom.domain.assignments.models import Assignment
from pathloom.domain.attempts.assignment_scope import get_visible_assignment
from pathloom.domain.attempts.current_state import build_current_state_column
from pathloom.domain.attempts.models import Attempt, AttemptState
from pathloom.domain.candidates.search import build_search_filter
from pathloom.domain.enrollment.cancellation import IS_CANCELLABLE
from pathloom.domain.enrollment.scope import build_visible_attempt_filter
from pathloom.domain.groups.models import Group, GroupCandidate
from pathloom.domain.groups.scope import (
    get_visible_group,
    select_candidate_ids,
    select_visible_group_ids,
)
from pathloom.domain.memberships.models import Membership, MembershipStatus
from pathloom.domain.progress.counts import STATES_BY_STAGE, build_stage_column
from pathloom.domain.progress.schemas import Participant, ParticipantFilter


async def list_participants(
    db_session: AsyncSession,
    principal: Principal,
    assignment_id: UUID,
    participant_filter: ParticipantFilter,
    page_request: PageRequest,
    current_time: datetime,
) -> Page[Participant]:
    await get_visible_assignment(db_session, principal, assignment_id)
    statement = select_participants(principal, assignment_id, current_time).where(
        build_search_filter(participant_filter.search),
        # Implied by the join, and stated so that the index on names provides the order.
        Membership.institution_id == principal.institution_id,
        Membership.role == Role.CANDIDATE,
    )
    if participant_filter.stage:
        state = build_current_state_column(current_time)
        statement = statement.where(state.in_(STATES_BY_STAGE[participant_filter.stage]))
    if participant_filter.group_id:
        group = await get_visible_group(db_session, principal, participant_filter.group_id)
        statement = statement.where(Attempt.candidate_id.in_(select_candidate_ids([group.id])))
    return await fetch_page(
        db_session,
        statement,
        page_request,
        sort_columns=[Membership.full_name, Membership.id],
        build_item=Participant.model_validate,
    )


def select_participants(
    principal: Principal, assignment_id: UUID, current_time: TimeValue
) -> AnySelect:
    """Select the fields of Participant for the people in the caller's scope."""
    state = build_current_state_column(current_time)
    is_payment_due = (state == AttemptState.INVITED.value) & Attempt.retail_price.is_not(None)
    group_name = (
        select(func.min(Group.name))
        .join(GroupCandidate, GroupCandidate.group_id == Group.id)
        .where(
            GroupCandidate.candidate_id == Attempt.candidate_id,
            Group.id.in_(select_visible_group_ids(principal)),
        )
        .scalar_subquery()
    )
    return (
        select(
            Attempt.id.label("attempt_id"),
            Attempt.candidate_id,
            Membership.full_name,
            group_name.label("group_name"),
            (Membership.status == MembershipStatus.DEACTIVATED).label("is_deactivated"),
            state.label("state"),
            build_stage_column(state).label("stage"),
            Attempt.answered_count,
            Attempt.extra_time_min,
            is_payment_due.label("is_payment_due"),
            Attempt.is_synced_late,
            IS_CANCELLABLE.label("is_cancellable"),
            Attempt.submitted_at,
        )
        .select_from(Attempt)
        .join(Assignment, Assignment.id == Attempt.assignment_id)
        .join(Membership, Membership.id == Attempt.candidate_id)
        .where(
            Attempt.assignment_id == assignment_id,
            Membership.status != MembershipStatus.ANONYMIZED,
            build_visible_attempt_filter(principal),
        )
    )
