from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from pathloom.domain.access.principal import Principal
from pathloom.domain.audit.models import AuditAction
from pathloom.domain.audit.service import record_member_action
from pathloom.domain.auth.revocation import end_login_sessions
from pathloom.domain.codes.service import revoke_invitation_codes
from pathloom.domain.institutions.models import Institution
from pathloom.domain.member_access.guards import lock_managed_membership, refuse_last_admin_removal
from pathloom.domain.member_access.invitations import ROLE_PHRASES, build_invitation_content
from pathloom.domain.memberships.models import Membership, MembershipStatus
from pathloom.domain.mentorships.termination import end_member_connections
from pathloom.domain.notifications.models import NotificationKind
from pathloom.domain.notifications.service import NotificationContent, notify_members, notify_user


async def deactivate_membership(
    db_session: AsyncSession, principal: Principal, membership_id: UUID, current_time: datetime
) -> None:
    """End a membership or revoke its invitation. Its results stay."""
    membership = await lock_managed_membership(db_session, principal, membership_id)
    if membership.status is MembershipStatus.DEACTIVATED:
        return
    await refuse_last_admin_removal(db_session, membership)
    await end_member_connections(db_session, membership_id, current_time)
    is_invited = membership.status is MembershipStatus.INVITED
    membership.status = MembershipStatus.DEACTIVATED
    await revoke_invitation_codes(db_session, membership_id)
    # A later reactivation must not sign these devices back in.
    await end_login_sessions(db_session, membership_ids=[membership_id])
    action = AuditAction.INVITATION_REVOKED if is_invited else AuditAction.MEMBER_DEACTIVATED
    record_member_action(db_session, principal, action, current_time, subject_id=membership_id)
    await _notify_of_deactivation(db_session, membership, current_time)


async def reactivate_membership(
    db_session: AsyncSession, principal: Principal, membership_id: UUID, current_time: datetime
) -> None:
    membership = await lock_managed_membership(db_session, principal, membership_id)
    if membership.status is not MembershipStatus.DEACTIVATED:
        return
    await restore_membership(db_session, membership, current_time)
    record_member_action(
        db_session,
        principal,
        AuditAction.MEMBER_REACTIVATED,
        current_time,
        subject_id=membership_id,
    )


async def restore_membership(
    db_session: AsyncSession, membership: Membership, current_time: datetime
) -> None:
    """Activate `membership` and tell its user. One that was never accepted is invited again."""
    institution = await db_session.get_one(Institution, membership.institution_id)
    if membership.user_id is None:
        membership.status = MembershipStatus.INVITED
        content = build_invitation_content(institution, membership.role)
    else:
        membership.status = MembershipStatus.ACTIVE
        content = NotificationContent(
            NotificationKind.ACCOUNT,
            title="Your access is back",
            body=f"You are {ROLE_PHRASES[membership.role]} at {institution.name} again.",
        )
    await notify_members(db_session, [membership.id], content, current_time)


async def _notify_of_deactivation(
    db_session: AsyncSession, membership: Membership, current_time: datetime
) -> None:
    """Address the user, because mail to a deactivated membership is dropped."""
    if membership.user_id is None:
        return
    institution = await db_session.get_one(Institution, membership.institution_id)
    content = NotificationContent(
        NotificationKind.ACCOUNT,
        title="Your access has ended",
        body=f"You are no longer {ROLE_PHRASES[membership.role]} at {institution.name}. "
        "If this is a mistake, ask its staff to reactivate you.",
    )
    await notify_user(
        db_session, membership.user_id, content, current_time, brand_institution_id=institution.id
    )
