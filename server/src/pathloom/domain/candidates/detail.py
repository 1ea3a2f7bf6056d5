from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from pathloom.core.errors import NotFoundError
from pathloom.domain.access.principal import Principal
from pathloom.domain.assignments.models import Assignment
from pathloom.domain.attempts.models import Attempt
from pathloom.domain.attempts.rules import get_current_state
from pathloom.domain.candidates.listing import SELECT_LIST_ITEMS
from pathloom.domain.candidates.schemas import (
    CandidateDetail,
    CandidateDetailAttempt,
    CandidateDetailGroup,
    CandidateDetailMail,
)
from pathloom.domain.catalog.models import Assessment
from pathloom.domain.groups.listing import build_visible_candidate_filter
from pathloom.domain.groups.models import Group, GroupCandidate
from pathloom.domain.groups.scope import select_visible_group_ids
from pathloom.domain.memberships.models import Membership
from pathloom.domain.notifications.models import Notification
from pathloom.domain.notifications.staff_visibility import IS_STAFF_VISIBLE_MAIL

RECENT_ATTEMPT_COUNT = 100
RECENT_MAIL_COUNT = 5


async def get_candidate(
    db_session: AsyncSession, principal: Principal, candidate_id: UUID, current_time: datetime
) -> CandidateDetail:
    result = await db_session.execute(
        SELECT_LIST_ITEMS.params(current_time=current_time)
        .add_columns(Membership.phone, Membership.created_at)
        .where(Membership.id == candidate_id, build_visible_candidate_filter(principal))
    )
    columns = result.mappings().one_or_none()
    if columns is None:
        raise NotFoundError(f"candidate {candidate_id} does not exist")
    return CandidateDetail(
        **columns,
        groups=await _list_groups(db_session, principal, candidate_id),
        attempts=await _list_attempts(db_session, candidate_id, current_time),
        mails=await _list_mails(db_session, candidate_id),
    )


async def _list_groups(
    db_session: AsyncSession, principal: Principal, candidate_id: UUID
) -> list[CandidateDetailGroup]:
    groups = await db_session.scalars(
        select(Group)
        .join(GroupCandidate)
        .where(
            GroupCandidate.candidate_id == candidate_id,
            Group.id.in_(select_visible_group_ids(principal)),
        )
        .order_by(Group.name)
    )
    return [CandidateDetailGroup.model_validate(group) for group in groups]


async def _list_attempts(
    db_session: AsyncSession, candidate_id: UUID, current_time: datetime
) -> list[CandidateDetailAttempt]:
    rows = await db_session.execute(
        select(Attempt, Assignment, Assessment)
        .join(Assignment, Assignment.id == Attempt.assignment_id)
        .join(Assessment, Assessment.id == Attempt.assessment_id)
        .where(Attempt.candidate_id == candidate_id)
        .order_by(Assignment.opens_at.desc(), Attempt.id)
        .limit(RECENT_ATTEMPT_COUNT)
    )
    return [
        CandidateDetailAttempt(
            id=attempt.id,
            assignment_id=assignment.id,
            title=assessment.title,
            category=assessment.category,
            state=get_current_state(attempt, assignment, current_time),
            closes_at=assignment.closes_at,
            submitted_at=attempt.submitted_at,
            is_synced_late=attempt.is_synced_late,
        )
        for attempt, assignment, assessment in rows
    ]


async def _list_mails(db_session: AsyncSession, candidate_id: UUID) -> list[CandidateDetailMail]:
    notifications = await db_session.scalars(
        select(Notification)
        .where(Notification.membership_id == candidate_id, IS_STAFF_VISIBLE_MAIL)
        .order_by(Notification.created_at.desc(), Notification.id)
        .limit(RECENT_MAIL_COUNT)
    )
    return [CandidateDetailMail.model_validate(notification) for notification in notifications]
