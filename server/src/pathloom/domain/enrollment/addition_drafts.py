"""Candidates to add to an assignment after a purchase. The draft's key is the assignment's ID."""

from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from pathloom.domain.access.principal import Principal
from pathloom.domain.attempts.assignment_scope import get_visible_assignment
from pathloom.domain.enrollment.drafts import delete_draft, find_draft_content, upsert_draft
from pathloom.domain.enrollment.schemas import AssignmentTargets, DraftTargets
from pathloom.domain.enrollment.targets import resolve_targets
from pathloom.domain.groups.scope import select_visible_group_ids


async def save_addition_draft(
    db_session: AsyncSession,
    principal: Principal,
    assignment_id: UUID,
    targets: AssignmentTargets,
    current_time: datetime,
) -> None:
    assignment = await get_visible_assignment(db_session, principal, assignment_id)
    await resolve_targets(db_session, principal, targets)
    await upsert_draft(
        db_session,
        principal,
        str(assignment.id),
        assessment_id=assignment.assessment_id,
        content=targets.model_dump(mode="json") | {"assignment_id": str(assignment.id)},
        current_time=current_time,
    )


async def get_addition_draft(
    db_session: AsyncSession, principal: Principal, assignment_id: UUID
) -> DraftTargets:
    """Return the saved targets without deleted groups. Without a draft, both lists are empty."""
    assignment = await get_visible_assignment(db_session, principal, assignment_id)
    content = await find_draft_content(db_session, principal, str(assignment.id))
    if content is None:
        return DraftTargets(group_ids=[], candidate_ids=[])
    draft = DraftTargets.model_validate(content)
    group_ids = set(await db_session.scalars(select_visible_group_ids(principal)))
    draft.group_ids = list(group_ids.intersection(draft.group_ids))
    return draft


async def delete_addition_draft(
    db_session: AsyncSession, principal: Principal, assignment_id: UUID
) -> None:
    assignment = await get_visible_assignment(db_session, principal, assignment_id)
    await delete_draft(db_session, principal, str(assignment.id))
