from datetime import datetime

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from pathloom.domain.access.roles import Role
from pathloom.domain.auth.models import LoginSession, RecoveryCode
from pathloom.domain.codes.models import MailedCode
from pathloom.domain.memberships.models import Membership, MembershipStatus
from pathloom.domain.memberships.queries import list_active_admin_ids
from pathloom.domain.notifications.models import Notification, NotificationKind
from pathloom.domain.notifications.service import NotificationContent, notify_operators
from pathloom.domain.privacy.deletion_requests import GRACE_PERIOD
from pathloom.domain.privacy.member_erasure import erase_member_data
from pathloom.domain.support.models import SupportTicket
from pathloom.domain.users.models import User

ANONYMOUS_NAME = "Deleted user"


async def anonymize_next_user_across_tenants(
    db_session: AsyncSession, current_time: datetime
) -> bool:
    """Anonymize one user whose grace period is over. Return False if there is none."""
    user = await db_session.scalar(
        select(User)
        .where(
            User.deletion_requested_at <= current_time - GRACE_PERIOD, User.anonymized_at.is_(None)
        )
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    if user is None:
        return False
    # The address also matches invitations that were never accepted. The lock waits for requests
    # that are adding a row to one of the memberships, so that the row is erased too.
    memberships = await db_session.scalars(
        select(Membership)
        .where((Membership.user_id == user.id) | (Membership.email == user.email))
        .with_for_update()
    )
    for membership in memberships.all():
        await _anonymize_membership(db_session, membership, current_time)
    for model in (LoginSession, RecoveryCode, MailedCode, Notification, SupportTicket):
        await db_session.execute(delete(model).filter_by(user_id=user.id))
    _erase_contact_details(user)
    user.password_hash = None
    user.encrypted_totp_secret = None
    user.mfa_enabled = False
    user.is_operator = False
    user.anonymized_at = current_time
    return True


async def _anonymize_membership(
    db_session: AsyncSession, membership: Membership, current_time: datetime
) -> None:
    was_active_admin = (
        membership.role is Role.ADMIN and membership.status is MembershipStatus.ACTIVE
    )
    await erase_member_data(db_session, membership.id, current_time)
    _erase_contact_details(membership)
    membership.status = MembershipStatus.ANONYMIZED
    membership.user_id = None
    if was_active_admin:
        await _report_missing_admin(db_session, membership, current_time)


def _erase_contact_details(person: User | Membership) -> None:
    person.full_name = ANONYMOUS_NAME
    # Unique, and in a reserved domain that can neither receive mail nor be typed into a form.
    person.email = f"{person.id}@deleted.invalid"
    person.phone = None


async def _report_missing_admin(
    db_session: AsyncSession, former_admin: Membership, current_time: datetime
) -> None:
    if not await list_active_admin_ids(db_session, former_admin.institution_id):
        content = NotificationContent(
            NotificationKind.ACCOUNT,
            "An institution has no administrator",
            "Its last administrator deleted their account. You can appoint another.",
            link_path=f"institution-reviews/{former_admin.institution_id}",
        )
        await notify_operators(db_session, content, current_time)
