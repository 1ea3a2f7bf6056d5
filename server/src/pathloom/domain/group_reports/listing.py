"""The groups that have a report, and the people in one."""

from uuid import UUID

from sqlalchemy import ColumnElement, Select, Uuid, func, literal, select, union_all
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from pathloom.core.pagination import Page, PageRequest, fetch_page, select_page
from pathloom.core.queries import match_selected
from pathloom.domain.access.principal import Principal
from pathloom.domain.attempts.models import Attempt
from pathloom.domain.group_reports.population import (
    ReportSubject,
    get_report_subject,
    select_attempt_totals,
    select_counted_attempts,
)
from pathloom.domain.group_reports.schemas import GroupReportSummary
from pathloom.domain.groups.models import NATURAL_NAME_ORDER, Group, GroupCandidate
from pathloom.domain.groups.scope import (
    build_subtree_filter,
    select_subtrees,
    select_visible_group_ids,
)
from pathloom.domain.memberships.models import Membership
from pathloom.domain.results.listing import (
    fetch_result_page,
    find_most_reported_id,
    select_results,
)
from pathloom.domain.results.schemas import ResultSummary
from pathloom.domain.visibility.candidates import build_readable_filter

NAME_ORDER = (Membership.full_name, Membership.id)


async def list_group_reports(
    db_session: AsyncSession,
    principal: Principal,
    assessment_id: UUID | None,
    page_request: PageRequest,
) -> Page[GroupReportSummary]:
    """List the visible groups with a result of `assessment_id`, parents before children.

    Without `assessment_id`, take the assessment with the most results.
    """
    assessment_id = assessment_id or await find_most_reported_id(db_session, principal)
    if assessment_id is None:
        return Page(items=[], next_cursor=None)
    visible_ids = select_visible_group_ids(principal)
    subtrees = select_subtrees(Group.id.in_(visible_ids))
    cohorts = (
        select(
            subtrees.c.root_id, func.array_agg(GroupCandidate.candidate_id).label("candidate_ids")
        )
        .join(GroupCandidate, GroupCandidate.group_id == subtrees.c.group_id)
        # Implied by the join, and stated so that other groups' rows are not read.
        .where(match_selected(GroupCandidate.group_id, visible_ids))
        .group_by(subtrees.c.root_id)
        .subquery()
    )
    totals = select_attempt_totals(cohorts, assessment_id)
    parent = aliased(Group)
    statement = (
        select(
            literal(assessment_id, Uuid).label("assessment_id"),
            Group.id.label("group_id"),
            Group.name.label("group_name"),
            parent.name.label("parent_name"),
            *totals.c["assigned_count", "completed_count", "result_count"],
        )
        .join_from(Group, cohorts, cohorts.c.root_id == Group.id)
        .join(totals, totals.c.result_count > 0)
        .outerjoin(parent, (parent.id == Group.parent_id) & parent.id.in_(visible_ids))
    )
    return await fetch_page(
        db_session,
        statement,
        page_request,
        sort_columns=[Group.depth, NATURAL_NAME_ORDER, Group.id],
        build_item=GroupReportSummary.model_validate,
    )


async def list_group_results(
    db_session: AsyncSession,
    principal: Principal,
    group_id: UUID,
    assessment_id: UUID | None,
    page_request: PageRequest,
) -> Page[ResultSummary]:
    """List each candidate's counted result by name, flagged ones first."""
    subject = await get_report_subject(db_session, principal, group_id, assessment_id)
    is_member = build_readable_filter(principal) & await build_subtree_filter(
        db_session, subject.group
    )
    page_ids = _select_page_ids(subject, is_member, page_request)
    return await fetch_result_page(
        db_session,
        principal,
        select_results(principal).where(match_selected(Attempt.id, page_ids)),
        page_request,
        sort_columns=[Attempt.has_identical_answers.is_(False), *NAME_ORDER],
    )


def _select_page_ids(
    subject: ReportSubject, is_member: ColumnElement[bool], page_request: PageRequest
) -> Select[UUID]:
    """Select a page of flagged results and a page of others. Together they hold the page.

    Each has an index, whereas one list in the combined order would read the whole group.
    """
    attempt = (
        select_counted_attempts(subject.assessment.id)
        .where(Attempt.candidate_id == Membership.id)
        .correlate(Membership)
        .lateral()
    )
    results = (
        select(attempt.c.id).join_from(Membership, attempt, attempt.c.is_scored).where(is_member)
    )
    ever_flagged_ids = select(Attempt.candidate_id).where(
        Attempt.institution_id == subject.group.institution_id, Attempt.has_identical_answers
    )
    flagged = results.where(attempt.c.has_identical_answers, Membership.id.in_(ever_flagged_ids))
    unflagged = results.where(~attempt.c.has_identical_answers)
    pages = union_all(
        select_page(flagged, page_request, sort_columns=[literal(False), *NAME_ORDER]),
        select_page(unflagged, page_request, sort_columns=[literal(True), *NAME_ORDER]),
    ).subquery()
    return select(pages.c.id)
