"""The groups that have a report, and the people in one."""

from uuid import UUID

from sqlalchemy import func, select, true
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from pathloom.core.pagination import Page, PageRequest, fetch_page
from pathloom.domain.access.principal import Principal
from pathloom.domain.attempts.models import Attempt
from pathloom.domain.group_reports.population import (
    ReportSubject,
    get_report_subject,
    select_counted_attempt,
    select_member_ids,
    select_subtrees,
)
from pathloom.domain.group_reports.schemas import GroupReportSummary
from pathloom.domain.groups.models import Group, GroupCandidate
from pathloom.domain.groups.scope import select_visible_group_ids
from pathloom.domain.memberships.models import Membership
from pathloom.domain.results.listing import ResultSelect, fetch_result_page, select_results
from pathloom.domain.results.schemas import ResultSummary


async def list_group_reports(
    db_session: AsyncSession, principal: Principal, assessment_id: UUID, page_request: PageRequest
) -> Page[GroupReportSummary]:
    """List the visible groups with a result of `assessment_id`, parents before children."""
    visible_ids = select_visible_group_ids(principal)
    subtrees = select_subtrees(Group.id.in_(visible_ids))
    members = (
        select(subtrees.c.root_id, GroupCandidate.candidate_id)
        .join(GroupCandidate, GroupCandidate.group_id == subtrees.c.group_id)
        .distinct()
        .subquery()
    )
    attempt = select_counted_attempt(members.c.candidate_id, assessment_id)
    result_count = func.count().filter(attempt.c.is_scored)
    parent = aliased(Group)
    statement = (
        select(
            Group.id.label("group_id"),
            Group.name.label("group_name"),
            parent.name.label("parent_name"),
            func.count().label("assigned_count"),
            func.count().filter(attempt.c.is_completed).label("completed_count"),
            result_count.label("result_count"),
        )
        .join_from(Group, members, members.c.root_id == Group.id)
        .join(attempt, true())
        .outerjoin(parent, (parent.id == Group.parent_id) & parent.id.in_(visible_ids))
        .group_by(Group.id, parent.id)
        .having(result_count > 0)
    )
    return await fetch_page(
        db_session,
        statement,
        page_request,
        sort_columns=[Group.depth, Group.name, Group.id],
        build_item=GroupReportSummary.model_validate,
    )


async def list_group_results(
    db_session: AsyncSession,
    principal: Principal,
    group_id: UUID,
    assessment_id: UUID,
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
    counted_attempt = select_counted_attempt(Membership.id, subject.assessment.id)
    return (
        select_results(principal)
        .join(counted_attempt, counted_attempt.c.id == Attempt.id)
        .where(Membership.id.in_(select_member_ids(subject.group)))
    )
