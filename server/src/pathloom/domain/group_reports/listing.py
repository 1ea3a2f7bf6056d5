"""The groups that have a report, and the people in one."""

from uuid import UUID

from sqlalchemy import Uuid, func, literal, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from pathloom.core.pagination import Page, PageRequest, fetch_page
from pathloom.core.queries import match_selected
from pathloom.domain.access.principal import Principal
from pathloom.domain.attempts.models import Attempt
from pathloom.domain.group_reports.population import (
    ReportSubject,
    get_report_subject,
    select_attempt_totals,
    select_counted_attempts,
    select_member_ids,
)
from pathloom.domain.group_reports.schemas import GroupReportSummary
from pathloom.domain.groups.models import NATURAL_NAME_ORDER, Group, GroupCandidate
from pathloom.domain.groups.scope import select_subtrees, select_visible_group_ids
from pathloom.domain.memberships.models import Membership
from pathloom.domain.results.listing import (
    ResultSelect,
    fetch_result_page,
    find_most_reported_id,
    select_results,
)
from pathloom.domain.results.schemas import ResultSummary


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
    return await fetch_result_page(
        db_session,
        principal,
        select_group_results(principal, subject),
        page_request,
        sort_columns=[
            Attempt.has_identical_answers.is_(False),
            Membership.full_name,
            Membership.id,
        ],
    )


def select_group_results(principal: Principal, subject: ReportSubject) -> ResultSelect:
    counted_attempts = (
        select_counted_attempts(subject.assessment.id)
        .where(Attempt.candidate_id.in_(select_member_ids(subject.group)))
        .subquery()
    )
    counted_ids = select(counted_attempts.c.id)
    return select_results(principal).where(match_selected(Attempt.id, counted_ids))
