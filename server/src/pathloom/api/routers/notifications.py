from uuid import UUID

from fastapi import APIRouter

from pathloom.api.dependencies import CurrentTime, DbSession, PageQuery
from pathloom.api.policies import AnyUser
from pathloom.core.pagination import Page
from pathloom.domain.notifications import inbox
from pathloom.domain.notifications.schemas import NotificationEntry, UnreadNotifications

router = APIRouter(prefix="/notifications")


@router.get("")
async def list_notifications(
    db_session: DbSession, principal: AnyUser, page_request: PageQuery
) -> Page[NotificationEntry]:
    return await inbox.list_notifications(db_session, principal, page_request)


@router.get("/unread")
async def summarize_unread_notifications(
    db_session: DbSession, principal: AnyUser
) -> UnreadNotifications:
    return await inbox.summarize_unread(db_session, principal)


@router.post("/read", status_code=204)
async def mark_all_notifications_read(
    db_session: DbSession, principal: AnyUser, current_time: CurrentTime
) -> None:
    await inbox.mark_all_read(db_session, principal, current_time)


@router.post("/{notification_id}/read", status_code=204)
async def mark_notification_read(
    db_session: DbSession, principal: AnyUser, notification_id: UUID, current_time: CurrentTime
) -> None:
    await inbox.mark_notification_read(db_session, principal, notification_id, current_time)
