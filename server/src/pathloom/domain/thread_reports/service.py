"""A participant reports a thread to the admins."""

from datetime import datetime
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from pathloom.domain.access.principal import Principal
from pathloom.domain.connections.models import ConnectionStatus
from pathloom.domain.connections.service import lock_connection
from pathloom.domain.mentorships.termination import end_locked_connections
from pathloom.domain.notifications.models import NotificationKind
from pathloom.domain.notifications.service import NotificationContent, notify_admins
from pathloom.domain.thread_reports.models import ThreadReport, ThreadReportStatus


async def report_thread(
    db_session: AsyncSession,
    principal: Principal,
    connection_id: UUID,
    reason: str,
    current_time: datetime,
) -> None:
    """Block the pair. Each participant can file one report until the pair is restored."""
    connection = await lock_connection(db_session, principal, connection_id)
    report_id = await db_session.scalar(
        insert(ThreadReport)
        .values(
            institution_id=principal.institution_id,
            connection_id=connection_id,
            reporter_id=principal.membership_id,
            reason=reason,
            was_connected=connection.status is ConnectionStatus.ACTIVE,
            status=ThreadReportStatus.OPEN,
            created_at=current_time,
        )
        .on_conflict_do_nothing()
        .returning(ThreadReport.id)
    )
    if report_id is None:
        return
    await end_locked_connections(db_session, [connection], current_time)
    connection.set_status(ConnectionStatus.BLOCKED, current_time)
    content = NotificationContent(
        NotificationKind.MENTORING,
        "A conversation was reported",
        "A mentor and a candidate cannot contact each other until you review their conversation.",
        link_path=f"thread-reports/{report_id}",
    )
    await notify_admins(db_session, principal.institution_id, content, current_time)
