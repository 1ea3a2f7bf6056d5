from uuid import UUID

from fastapi import APIRouter

from pathloom.api.dependencies import CurrentTime, DbSession, PageQuery
from pathloom.api.policies import Admin
from pathloom.core.pagination import Page
from pathloom.domain.messages.schemas import ThreadMessage
from pathloom.domain.thread_reports import review
from pathloom.domain.thread_reports.schemas import ThreadReportDetail

router = APIRouter(prefix="/thread-reports")


@router.get("")
async def list_thread_reports(
    db_session: DbSession, principal: Admin, page_request: PageQuery
) -> Page[ThreadReportDetail]:
    return await review.list_reports(db_session, principal, page_request)


@router.get("/{report_id}")
async def get_thread_report(
    report_id: UUID, db_session: DbSession, principal: Admin
) -> ThreadReportDetail:
    return await review.get_report(db_session, principal, report_id)


@router.get("/{report_id}/messages")
async def list_reported_messages(
    report_id: UUID, db_session: DbSession, principal: Admin, page_request: PageQuery
) -> Page[ThreadMessage]:
    return await review.list_reported_messages(db_session, principal, report_id, page_request)


@router.post("/{report_id}/uphold", status_code=204)
async def uphold_thread_report(report_id: UUID, db_session: DbSession, principal: Admin) -> None:
    await review.uphold_report(db_session, principal, report_id)


@router.post("/{report_id}/restore", status_code=204)
async def restore_reported_connection(
    report_id: UUID, db_session: DbSession, principal: Admin, current_time: CurrentTime
) -> None:
    await review.restore_connection(db_session, principal, report_id, current_time)
