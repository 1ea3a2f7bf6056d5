"""Which groups a candidate is in.

Writers lock the institution, as tree edits do, so a group cannot be deleted while it is filled.
"""

from collections.abc import Mapping
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from pathloom.core.bulk_insert import build_bulk_insert
from pathloom.core.errors import NotFoundError
from pathloom.core.queries import match_any
from pathloom.domain.access.principal import Principal
from pathloom.domain.candidates.schemas import CandidateMove
from pathloom.domain.groups.listing import build_visible_candidate_filter
from pathloom.domain.groups.models import GroupCandidate
from pathloom.domain.groups.scope import get_visible_group, select_subtree_ids
from pathloom.domain.institutions.service import lock_institution
from pathloom.domain.memberships.models import Membership


async def add_to_groups(
    db_session: AsyncSession, institution_id: UUID, group_ids_by_candidate_id: Mapping[UUID, UUID]
) -> None:
    rows = [
        {"candidate_id": candidate_id, "group_id": group_id}
        for candidate_id, group_id in group_ids_by_candidate_id.items()
    ]
    if rows:
        insertion = build_bulk_insert(GroupCandidate, rows, institution_id=institution_id)
        await db_session.execute(insertion.on_conflict_do_nothing())


async def move_candidates(
    db_session: AsyncSession, principal: Principal, move: CandidateMove
) -> None:
    await lock_institution(db_session, principal.institution_id)
    await _require_visible_candidates(db_session, principal, move.candidate_ids)
    target_group = await get_visible_group(db_session, principal, move.target_group_id)
    if move.source_group_id:
        await _remove_from_subtree(db_session, principal, move.source_group_id, move.candidate_ids)
    await add_to_groups(
        db_session, principal.institution_id, dict.fromkeys(move.candidate_ids, target_group.id)
    )


async def remove_candidates(
    db_session: AsyncSession, principal: Principal, group_id: UUID, candidate_ids: list[UUID]
) -> None:
    """Take `candidate_ids` out of the group and its descendants. Their memberships stay."""
    await lock_institution(db_session, principal.institution_id)
    await _require_visible_candidates(db_session, principal, candidate_ids)
    await _remove_from_subtree(db_session, principal, group_id, candidate_ids)


async def _require_visible_candidates(
    db_session: AsyncSession, principal: Principal, candidate_ids: list[UUID]
) -> None:
    visible_ids = await db_session.scalars(
        select(Membership.id).where(
            match_any(Membership.id, candidate_ids), build_visible_candidate_filter(principal)
        )
    )
    if missing_ids := set(candidate_ids).difference(visible_ids):
        raise NotFoundError(f"candidate {min(missing_ids)} does not exist")


async def _remove_from_subtree(
    db_session: AsyncSession, principal: Principal, group_id: UUID, candidate_ids: list[UUID]
) -> None:
    group = await get_visible_group(db_session, principal, group_id)
    await db_session.execute(
        delete(GroupCandidate).where(
            GroupCandidate.group_id.in_(select_subtree_ids([group.id])),
            match_any(GroupCandidate.candidate_id, candidate_ids),
        )
    )
