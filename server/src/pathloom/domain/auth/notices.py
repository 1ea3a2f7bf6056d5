"""Tells a user, and the admins of a staff member, that a credential has changed."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession

from pathloom.domain.access.roles import Role
from pathloom.domain.audit.models import AuditAction
from pathloom.domain.audit.service import record_audit_entry
from pathloom.domain.memberships.models import Membership, MembershipStatus
from pathloom.domain.notifications.models import NotificationKind
from pathloom.domain.notifications.service import NotificationContent, notify_user

PASSWORD_CHANGED = NotificationContent(
    NotificationKind.ACCOUNT,
    "Your password was changed",
    "Your other devices were signed out. If this was not you, choose “Forgot password?” on the "
    "sign-in screen now.",
)
RECOVERY_CODE_USED = NotificationContent(
    NotificationKind.ACCOUNT,
    "A recovery code was used",
    "Your old authenticator and recovery codes no longer work, and your other devices were signed "
    "out. If this was not you, reset your password and tell your administrator.",
)
MFA_RESET = NotificationContent(
    NotificationKind.ACCOUNT,
    "Two-step verification was reset",
    "Support has reset two-step verification for your account. Sign in to set it up again. If you "
    "did not ask for this, reset your password first.",
)


async def find_brand_institution_id(db_session: AsyncSession, user_id: UUID) -> UUID | None:
    """Mail about an account has the brand of the user's oldest membership."""
    membership = await db_session.scalar(_select_active_memberships(user_id))
    return membership.institution_id if membership else None


async def send_security_notice(
    db_session: AsyncSession, user_id: UUID, content: NotificationContent, current_time: datetime
) -> None:
    brand_institution_id = await find_brand_institution_id(db_session, user_id)
    await notify_user(
        db_session, user_id, content, current_time, brand_institution_id=brand_institution_id
    )


async def audit_credential_reset(
    db_session: AsyncSession,
    action: AuditAction,
    user_id: UUID,
    actor_user_id: UUID,
    current_time: datetime,
) -> None:
    """Record `action` once in each institution where `user_id` is staff."""
    memberships = await db_session.scalars(
        _select_active_memberships(user_id).where(Membership.role != Role.CANDIDATE)
    )
    subject_ids = {membership.institution_id: membership.id for membership in memberships}
    for institution_id, subject_id in subject_ids.items():
        record_audit_entry(
            db_session,
            action,
            institution_id=institution_id,
            actor_user_id=actor_user_id,
            subject_id=subject_id,
            current_time=current_time,
        )


def _select_active_memberships(user_id: UUID) -> Select[Membership]:
    return (
        select(Membership)
        .where(Membership.user_id == user_id, Membership.status == MembershipStatus.ACTIVE)
        .order_by(Membership.created_at)
    )
