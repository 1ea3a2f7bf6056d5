from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from pathloom.core.errors import NotFoundError
from pathloom.core.pagination import Page, PageRequest, fetch_page
from pathloom.domain.institutions.models import Institution
from pathloom.domain.memberships.models import Membership
from pathloom.domain.notifications.models import DeliveryStatus, Notification
from pathloom.domain.operator_console.schemas import FailedDelivery
from pathloom.domain.users.models import User

# A mistyped address never succeeds, so old failures must leave the list by themselves.
REPORTING_WINDOW = timedelta(days=7)

# Mail that is still being retried counts too: an SMTP outage must show at once, not after days.
IS_RETRYING = (Notification.status == DeliveryStatus.PENDING) & (Notification.failure_count > 0)
IS_UNDELIVERED = (Notification.status == DeliveryStatus.FAILED) | IS_RETRYING


def build_recent_failure_filter(current_time: datetime) -> ColumnElement[bool]:
    return IS_UNDELIVERED & (Notification.deliver_after > current_time - REPORTING_WINDOW)


async def list_failed_deliveries_across_tenants(
    db_session: AsyncSession, page_request: PageRequest, current_time: datetime
) -> Page[FailedDelivery]:
    statement = (
        select(
            Notification.id,
            Notification.kind,
            Notification.failure_count,
            Notification.failure_reason,
            Notification.created_at,
            IS_RETRYING.label("is_retrying"),
            func.coalesce(Membership.email, User.email).label("recipient_email"),
            Institution.name.label("institution_name"),
        )
        .select_from(Notification)
        .outerjoin(Membership, Membership.id == Notification.membership_id)
        .outerjoin(User, User.id == Notification.user_id)
        .outerjoin(Institution, Institution.id == Notification.institution_id)
        .where(build_recent_failure_filter(current_time))
    )
    return await fetch_page(
        db_session,
        statement,
        page_request,
        sort_columns=[Notification.created_at, Notification.id],
        is_descending=True,
        build_item=FailedDelivery.model_validate,
    )


async def retry_delivery(
    db_session: AsyncSession, notification_id: UUID, current_time: datetime
) -> None:
    retried_id = await db_session.scalar(
        update(Notification)
        .where(Notification.id == notification_id, IS_UNDELIVERED)
        .values(
            status=DeliveryStatus.PENDING,
            deliver_after=current_time,
            failure_count=0,
            failure_reason=None,
        )
        .returning(Notification.id)
    )
    if retried_id is None:
        raise NotFoundError(f"notification {notification_id} is not a failed delivery")
