"""Form input that waits for a purchase. Only its author reads it, and no phone keeps it."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from pathloom.core.errors import NotFoundError
from pathloom.domain.access.principal import Principal
from pathloom.domain.assignments.models import AssignmentDraft
from pathloom.domain.catalog.models import Assessment
from pathloom.domain.enrollment.schemas import AssignmentCreation, DraftContent, DraftSummary
from pathloom.domain.enrollment.targets import resolve_creation_targets
from pathloom.domain.groups.scope import select_visible_group_ids
from pathloom.domain.subscriptions.seats import lock_subscription

MAX_LISTED_DRAFT_COUNT = 20


async def save_draft(
    db_session: AsyncSession,
    principal: Principal,
    creation: AssignmentCreation,
    current_time: datetime,
) -> None:
    """Store `creation`, replacing the caller's draft with the same `idempotency_key`."""
    await resolve_creation_targets(db_session, principal, creation)
    subscription = await lock_subscription(
        db_session, principal.institution_id, creation.subscription_id
    )
    await upsert_draft(
        db_session,
        principal,
        creation.idempotency_key,
        assessment_id=subscription.assessment_id,
        content=creation.model_dump(mode="json"),
        current_time=current_time,
    )


async def upsert_draft(
    db_session: AsyncSession,
    principal: Principal,
    idempotency_key: str,
    *,
    assessment_id: UUID,
    content: dict[str, object],
    current_time: datetime,
) -> None:
    values = {"assessment_id": assessment_id, "content": content, "saved_at": current_time}
    await db_session.execute(
        insert(AssignmentDraft)
        .values(
            institution_id=principal.institution_id,
            author_id=principal.membership_id,
            idempotency_key=idempotency_key,
            **values,
        )
        .on_conflict_do_update(
            index_elements=[AssignmentDraft.author_id, AssignmentDraft.idempotency_key], set_=values
        )
    )


async def list_drafts(db_session: AsyncSession, principal: Principal) -> list[DraftSummary]:
    rows = await db_session.execute(
        select(
            AssignmentDraft.idempotency_key,
            AssignmentDraft.content["assignment_id"].astext.label("assignment_id"),
            AssignmentDraft.saved_at,
            Assessment.title.label("assessment_title"),
        )
        .join_from(AssignmentDraft, Assessment)
        .where(AssignmentDraft.author_id == principal.membership_id)
        .order_by(AssignmentDraft.saved_at.desc())
        .limit(MAX_LISTED_DRAFT_COUNT)
    )
    return [DraftSummary.model_validate(row) for row in rows]


async def get_draft(
    db_session: AsyncSession, principal: Principal, idempotency_key: str
) -> DraftContent:
    """Return the draft without the groups that have been deleted since it was saved."""
    content = await find_draft_content(db_session, principal, idempotency_key)
    if content is None or "assignment_id" in content:
        raise NotFoundError("idempotency_key matches no draft of the caller")
    draft = DraftContent.model_validate(content)
    group_ids = set(await db_session.scalars(select_visible_group_ids(principal)))
    draft.group_ids = [group_id for group_id in draft.group_ids if group_id in group_ids]
    if draft.destination_group_id not in group_ids:
        draft.destination_group_id = None
    return draft


async def find_draft_content(
    db_session: AsyncSession, principal: Principal, idempotency_key: str
) -> dict[str, object] | None:
    return await db_session.scalar(
        select(AssignmentDraft.content).where(_build_draft_filter(principal, idempotency_key))
    )


async def delete_draft(
    db_session: AsyncSession, principal: Principal, idempotency_key: str
) -> None:
    await db_session.execute(
        delete(AssignmentDraft).where(_build_draft_filter(principal, idempotency_key))
    )


def _build_draft_filter(principal: Principal, idempotency_key: str) -> ColumnElement[bool]:
    return (AssignmentDraft.author_id == principal.membership_id) & (
        AssignmentDraft.idempotency_key == idempotency_key
    )
