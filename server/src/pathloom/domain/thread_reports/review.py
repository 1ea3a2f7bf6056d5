"""An admin's review. A thread is readable only through a report that is not restored."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from pathloom.core.errors import NotFoundError
from pathloom.core.pagination import AnyRow, AnySelect, Page, PageRequest, fetch_page
from pathloom.domain.access.principal import Principal
from pathloom.domain.access.roles import Role
from pathloom.domain.connections.models import Connection, ConnectionStatus
from pathloom.domain.connections.scope import select_visible_connections
from pathloom.domain.connections.service import lock_connection
from pathloom.domain.memberships.models import CURRENT_STATUSES
from pathloom.domain.messages.schemas import ThreadMessage
from pathloom.domain.messages.service import list_messages
from pathloom.domain.notifications.models import NotificationKind
from pathloom.domain.notifications.service import NotificationContent, notify_members
from pathloom.domain.thread_reports.errors import SelfReviewError
from pathloom.domain.thread_reports.models import ThreadReport, ThreadReportStatus
from pathloom.domain.thread_reports.schemas import ThreadReportDetail

IS_UNRESOLVED = ThreadReport.status != ThreadReportStatus.RESTORED


async def list_reports(
    db_session: AsyncSession, principal: Principal, page_request: PageRequest
) -> Page[ThreadReportDetail]:
    """List the open reports, then the upheld ones, each oldest first."""
    return await fetch_page(
        db_session,
        _select_reports(principal),
        page_request,
        sort_columns=[
            ThreadReport.status == ThreadReportStatus.UPHELD,
            ThreadReport.created_at,
            ThreadReport.id,
        ],
        build_item=ThreadReportDetail.model_validate,
    )


async def get_report(
    db_session: AsyncSession, principal: Principal, report_id: UUID
) -> ThreadReportDetail:
    return ThreadReportDetail.model_validate(
        await _get_report_row(db_session, principal, report_id)
    )


async def list_reported_messages(
    db_session: AsyncSession, principal: Principal, report_id: UUID, page_request: PageRequest
) -> Page[ThreadMessage]:
    row = await _get_report_row(db_session, principal, report_id)
    return await list_messages(db_session, row.Connection, page_request)


async def uphold_report(db_session: AsyncSession, principal: Principal, report_id: UUID) -> None:
    await _get_report_row(db_session, principal, report_id)
    await db_session.execute(
        update(ThreadReport)
        .where(ThreadReport.id == report_id, IS_UNRESOLVED)
        .values(status=ThreadReportStatus.UPHELD)
    )


async def restore_connection(
    db_session: AsyncSession, principal: Principal, report_id: UUID, current_time: datetime
) -> None:
    """Resolve both participants' reports, and return the pair to its status before them."""
    row = await _get_report_row(db_session, principal, report_id)
    connection = await lock_connection(db_session, principal, row.Connection.id)
    result = await db_session.execute(
        update(ThreadReport)
        .where(ThreadReport.connection_id == connection.id, IS_UNRESOLVED)
        .values(status=ThreadReportStatus.RESTORED)
        .returning(ThreadReport.reporter_id, ThreadReport.was_connected)
    )
    reports = result.all()
    if not reports:
        # Another admin restored the pair while this request waited for the lock.
        return
    is_mentor_reported = any(report.reporter_id == connection.candidate_id for report in reports)
    if is_mentor_reported and row.mentor.user_id == principal.user_id:
        raise SelfReviewError(f"the caller is the reported mentor of connection {connection.id}")
    is_reconnected = (
        any(report.was_connected for report in reports)
        and row.mentor.role is Role.MENTOR
        and all(member.status in CURRENT_STATUSES for member in (row.mentor, row.candidate))
    )
    connection.set_status(
        ConnectionStatus.ACTIVE if is_reconnected else ConnectionStatus.INACTIVE, current_time
    )
    content = NotificationContent(
        NotificationKind.MENTORING,
        "Your conversation was reviewed",
        "An administrator reviewed the report and restored contact. You can end it at any time.",
        link_path=f"conversations/{connection.id}",
    )
    await notify_members(db_session, connection.participant_ids, content, current_time)


def _select_reports(principal: Principal) -> AnySelect:
    return (
        select_visible_connections(principal)
        .join(ThreadReport, ThreadReport.connection_id == Connection.id)
        .where(IS_UNRESOLVED)
        .add_columns(
            ThreadReport.id,
            ThreadReport.reporter_id,
            ThreadReport.reason,
            ThreadReport.status,
            ThreadReport.created_at,
        )
    )


async def _get_report_row(
    db_session: AsyncSession, principal: Principal, report_id: UUID
) -> AnyRow:
    result = await db_session.execute(
        _select_reports(principal).where(ThreadReport.id == report_id)
    )
    row = result.one_or_none()
    if row is None:
        raise NotFoundError(f"thread report {report_id} does not exist")
    return row
