"""Two invited candidates whose mail the SMTP server refused."""

from sqlalchemy import select, update

from dev.demo.context import DemoContext
from pathloom.domain.memberships.models import Membership, MembershipStatus
from pathloom.domain.notifications.models import DeliveryStatus, Notification, NotificationChannel

FAILURE_REASONS = ["SMTP 550: no such mailbox", "SMTP 552: mailbox is full"]


async def seed_data(demo: DemoContext) -> None:
    admin = await demo.get_principal("ama@northgate.example")
    invited_ids = await demo.db_session.scalars(
        select(Membership.id)
        .filter_by(institution_id=admin.institution_id, status=MembershipStatus.INVITED)
        .order_by(Membership.email)
    )
    for membership_id, reason in zip(invited_ids, FAILURE_REASONS, strict=False):
        await demo.db_session.execute(
            update(Notification)
            .filter_by(membership_id=membership_id, channel=NotificationChannel.EMAIL)
            .values(status=DeliveryStatus.FAILED, failure_count=1, failure_reason=reason)
        )
