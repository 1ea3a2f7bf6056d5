"""What staff see of failed deliveries: the members whose latest mail did not arrive."""

from sqlalchemy import case, exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from pathloom.core.pagination import AnySelect, Page, PageRequest, fetch_page
from pathloom.domain.access.principal import Principal
from pathloom.domain.delivery.schemas import UnreachableMember
from pathloom.domain.groups.scope import build_scope_filter
from pathloom.domain.memberships.models import CURRENT_STATUSES, Membership
from pathloom.domain.notifications.models import DeliveryStatus, Notification, NotificationChannel
from pathloom.domain.notifications.staff_visibility import IS_STAFF_VISIBLE_MAIL


async def list_failed_deliveries(
    db_session: AsyncSession, principal: Principal, page_request: PageRequest
) -> Page[UnreachableMember]:
    return await fetch_page(
        db_session,
        _select_failed_deliveries(principal),
        page_request,
        sort_columns=[Notification.created_at, Notification.id],
        is_descending=True,
        build_item=UnreachableMember.model_validate,
    )


async def count_failed_deliveries(db_session: AsyncSession, principal: Principal) -> int:
    failures = _select_failed_deliveries(principal).subquery()
    return (await db_session.scalars(select(func.count()).select_from(failures))).one()


def _select_failed_deliveries(principal: Principal) -> AnySelect:
    later_mail = aliased(Notification)
    has_later_mail = exists().where(
        later_mail.membership_id == Notification.membership_id,
        later_mail.channel == NotificationChannel.EMAIL,
        later_mail.created_at > Notification.created_at,
    )
    return (
        select(
            Notification.membership_id,
            case((IS_STAFF_VISIBLE_MAIL, Notification.title)).label("title"),
            Notification.created_at,
            Membership.role,
            Membership.full_name,
            Membership.email,
        )
        .join(Membership, Membership.id == Notification.membership_id)
        .where(
            Notification.status == DeliveryStatus.FAILED,
            Membership.institution_id == principal.institution_id,
            Membership.status.in_(CURRENT_STATUSES),
            build_scope_filter(principal, Membership.id),
            ~has_later_mail,
        )
    )
