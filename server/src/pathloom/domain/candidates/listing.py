from datetime import datetime

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from pathloom.core.pagination import Page, PageRequest, fetch_page
from pathloom.core.queries import match_selected
from pathloom.core.query_plans import force_custom_plans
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
from pathloom.domain.candidates.status import CANDIDATE_STATUS, HAS_FAILED_DELIVERY, SELECT_STATUSES
from pathloom.domain.candidates.status_filter import build_status_filter
from pathloom.domain.groups.listing import IS_UNGROUPED, build_visible_candidate_filter
from pathloom.domain.groups.scope import (
    build_subtree_filter,
    get_visible_group,
)
from pathloom.domain.memberships.models import CURRENT_STATUSES, Membership

SELECT_LIST_ITEMS = select(
    Membership.id,
    Membership.full_name,
    Membership.email,
    CANDIDATE_STATUS.label("status"),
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
        SELECT_LIST_ITEMS.where(*conditions).params(current_time=current_time),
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
    await force_custom_plans(db_session)
    candidate_ids = list(await db_session.scalars(statement, {"current_time": current_time}))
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
    statuses = SELECT_STATUSES.where(*conditions).subquery()
    statement = select(statuses.c.status, func.count()).group_by(statuses.c.status)
    await force_custom_plans(db_session)
    rows = await db_session.execute(statement, {"current_time": current_time})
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
        conditions.append(await build_subtree_filter(db_session, group))
    if candidate_filter.is_ungrouped:
        # Few are ungrouped, and one pass finds them faster than a lookup for each name in turn.
        ungrouped_ids = select(Membership.id).where(*conditions, IS_UNGROUPED).correlate(None)
        conditions = [match_selected(Membership.id, ungrouped_ids)]
    if candidate_filter.status:
        conditions.append(
            await build_status_filter(db_session, conditions, candidate_filter.status, current_time)
        )
    elif not candidate_filter.includes_deactivated:
        conditions.append(Membership.status.in_(CURRENT_STATUSES))
    return conditions
