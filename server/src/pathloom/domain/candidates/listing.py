from datetime import datetime

from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession

from pathloom.core.pagination import AnySelect, Page, PageRequest, fetch_page
from pathloom.domain.access.principal import Principal
from pathloom.domain.candidates.errors import SelectionTooLargeError
from pathloom.domain.candidates.schemas import (
    MAX_SELECTION_SIZE,
    CandidateCounts,
    CandidateFilter,
    CandidateListItem,
    CandidateSelection,
    CandidateStatus,
    CandidateStatusCount,
)
from pathloom.domain.candidates.search import build_search_filter
from pathloom.domain.candidates.status import (
    HAS_FAILED_DELIVERY,
    build_status_expression,
    build_status_filter,
    select_status_counts,
)
from pathloom.domain.groups.listing import IS_UNGROUPED, build_visible_candidate_filter
from pathloom.domain.groups.scope import get_visible_group, select_candidate_ids, select_subtree_ids
from pathloom.domain.memberships.models import CURRENT_STATUSES, Membership


def select_list_items(current_time: datetime) -> AnySelect:
    return select(
        Membership.id,
        Membership.full_name,
        Membership.email,
        build_status_expression(current_time).label("status"),
        HAS_FAILED_DELIVERY.label("has_failed_delivery"),
    )


async def list_candidates(
    db_session: AsyncSession,
    principal: Principal,
    candidate_filter: CandidateFilter,
    page_request: PageRequest,
    current_time: datetime,
) -> Page[CandidateListItem]:
    conditions = await _build_conditions(db_session, principal, candidate_filter, current_time)
    return await fetch_page(
        db_session,
        select_list_items(current_time).where(*conditions),
        page_request,
        sort_columns=[Membership.full_name, Membership.id],
        build_item=CandidateListItem.model_validate,
    )


async def list_candidate_ids(
    db_session: AsyncSession,
    principal: Principal,
    candidate_filter: CandidateFilter,
    current_time: datetime,
) -> CandidateSelection:
    conditions = await _build_conditions(db_session, principal, candidate_filter, current_time)
    statement = select(Membership.id).where(*conditions).limit(MAX_SELECTION_SIZE + 1)
    candidate_ids = list(await db_session.scalars(statement))
    if len(candidate_ids) > MAX_SELECTION_SIZE:
        raise SelectionTooLargeError(
            f"more than {MAX_SELECTION_SIZE} candidates match", max_count=MAX_SELECTION_SIZE
        )
    return CandidateSelection(candidate_ids=candidate_ids)


async def count_candidates(
    db_session: AsyncSession,
    principal: Principal,
    candidate_filter: CandidateFilter,
    current_time: datetime,
) -> CandidateCounts:
    """Count the matches of `candidate_filter` per status, omitting statuses without any."""
    count_filter = candidate_filter.model_copy(update={"includes_deactivated": True})
    conditions = await _build_conditions(db_session, principal, count_filter, current_time)
    rows = await db_session.execute(select_status_counts(conditions, current_time))
    counts = dict(rows.all())
    return CandidateCounts(
        total_count=sum(counts.values()) - counts.get(CandidateStatus.DEACTIVATED, 0),
        statuses=[
            CandidateStatusCount(status=status, count=counts[status])
            for status in CandidateStatus
            if status in counts
        ],
    )


async def _build_conditions(
    db_session: AsyncSession,
    principal: Principal,
    candidate_filter: CandidateFilter,
    current_time: datetime,
) -> list[ColumnElement[bool]]:
    conditions = [
        build_visible_candidate_filter(principal),
        build_search_filter(candidate_filter.search),
    ]
    if candidate_filter.group_id:
        group = await get_visible_group(db_session, principal, candidate_filter.group_id)
        # With the IDs in the query, PostgreSQL plans one class and a whole campus differently.
        group_ids = list(await db_session.scalars(select_subtree_ids([group.id])))
        conditions.append(Membership.id.in_(select_candidate_ids(group_ids)))
    if candidate_filter.is_ungrouped:
        conditions.append(IS_UNGROUPED)
    if candidate_filter.status:
        conditions.append(build_status_filter(candidate_filter.status, current_time))
    elif not candidate_filter.includes_deactivated:
        conditions.append(Membership.status.in_(CURRENT_STATUSES))
    return conditions
