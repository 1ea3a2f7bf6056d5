"""Lists of scored attempts."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Select, SQLColumnExpression, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from pathloom.core.pagination import AnyRow, Page, PageRequest, fetch_page
from pathloom.core.text_search import match_folded_words
from pathloom.domain.access.principal import Principal
from pathloom.domain.attempts.models import Attempt, AttemptState
from pathloom.domain.careers.interests import is_flat_profile, parse_interest_profile
from pathloom.domain.catalog.models import Assessment, Scale
from pathloom.domain.groups.scope import (
    build_subtree_filter,
    get_visible_group,
)
from pathloom.domain.memberships.models import Membership
from pathloom.domain.results.scales import (
    find_top_scale_names,
    get_scores_by_key,
    load_scales_by_assessment,
)
from pathloom.domain.results.schemas import ReportedAssessment, ResultFilter, ResultSummary
from pathloom.domain.visibility.candidates import build_readable_filter, get_readable_candidate

ResultSelect = Select[Attempt, Membership, Assessment]


def select_results(principal: Principal) -> ResultSelect:
    """Select the scored attempts that `principal` may read."""
    return (
        select(Attempt, Membership, Assessment)
        .join_from(Attempt, Membership, Membership.id == Attempt.candidate_id)
        .join(Assessment, Assessment.id == Attempt.assessment_id)
        .where(
            Attempt.institution_id == principal.institution_id,
            Attempt.state == AttemptState.SCORED,
            build_readable_filter(principal),
        )
    )


async def list_results(
    db_session: AsyncSession,
    principal: Principal,
    result_filter: ResultFilter,
    page_request: PageRequest,
) -> Page[ResultSummary]:
    statement = select_results(principal).where(
        match_folded_words(Membership.folded_name, result_filter.search)
    )
    if result_filter.candidate_id:
        await get_readable_candidate(db_session, principal, result_filter.candidate_id)
        statement = statement.where(Attempt.candidate_id == result_filter.candidate_id)
    if result_filter.assessment_id:
        statement = statement.where(Attempt.assessment_id == result_filter.assessment_id)
    return await fetch_result_page(
        db_session,
        principal,
        statement,
        page_request,
        sort_columns=[Attempt.submitted_at, Attempt.id],
        is_descending=True,
    )


async def list_reported_assessments(
    db_session: AsyncSession, principal: Principal, group_id: UUID | None, page_request: PageRequest
) -> Page[ReportedAssessment]:
    """List the assessments that have a readable result, those with the most results first."""
    results = select_results(principal)
    if group_id:
        group = await get_visible_group(db_session, principal, group_id)
        results = results.where(await build_subtree_filter(db_session, group))
    counts = (
        results.with_only_columns(Attempt.assessment_id, func.count().label("result_count"))
        .group_by(Attempt.assessment_id)
        .subquery()
    )
    return await fetch_page(
        db_session,
        select(Assessment).join(counts, counts.c.assessment_id == Assessment.id),
        page_request,
        sort_columns=[counts.c.result_count, Assessment.id],
        is_descending=True,
        build_item=lambda row: ReportedAssessment.model_validate(row.Assessment),
    )


async def find_most_reported_id(
    db_session: AsyncSession, principal: Principal, group_id: UUID | None = None
) -> UUID | None:
    """Return the ID of the assessment that `list_reported_assessments` lists first."""
    page = await list_reported_assessments(db_session, principal, group_id, PageRequest(limit=1))
    return page.items[0].id if page.items else None


async def fetch_result_page(
    db_session: AsyncSession,
    principal: Principal,
    statement: ResultSelect,
    page_request: PageRequest,
    *,
    sort_columns: Sequence[SQLColumnExpression[object]],
    is_descending: bool = False,
) -> Page[ResultSummary]:
    row_page = await fetch_page(
        db_session,
        statement,
        page_request,
        sort_columns=sort_columns,
        is_descending=is_descending,
        build_item=lambda row: row,
    )
    rows = row_page.items
    scales = await load_scales_by_assessment(db_session, {row.Assessment.id for row in rows})
    summaries = [summarize_result(principal, row, scales[row.Assessment.id]) for row in rows]
    return Page(items=summaries, next_cursor=row_page.next_cursor)


def summarize_result(principal: Principal, row: AnyRow, scales: Sequence[Scale]) -> ResultSummary:
    scores = get_scores_by_key(row.Attempt, scales)
    profile = parse_interest_profile(scores)
    is_flat = profile is not None and is_flat_profile(profile)
    return ResultSummary(
        attempt_id=row.Attempt.id,
        candidate_id=row.Membership.id,
        candidate_name=row.Membership.full_name,
        assessment=ReportedAssessment.model_validate(row.Assessment),
        submitted_at=row.Attempt.submitted_at,
        top_scale_names=[] if is_flat else find_top_scale_names(scales, scores),
        is_interest_profile=profile is not None,
        has_identical_answers=principal.role.is_staff and row.Attempt.has_identical_answers,
        is_synced_late=principal.role.is_staff and row.Attempt.is_synced_late,
    )
