from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from pathloom.domain.access.principal import Principal
from pathloom.domain.access.roles import Role
from pathloom.domain.audit.models import AuditAction
from pathloom.domain.audit.service import record_member_action
from pathloom.domain.groups.models import GroupManager
from pathloom.domain.groups.scope import require_visible_groups
from pathloom.domain.institutions.service import lock_institution
from pathloom.domain.member_access.guards import lock_managed_membership, refuse_last_admin_removal
from pathloom.domain.member_access.invitations import ROLE_PHRASES, send_invitations
from pathloom.domain.memberships.models import Membership, MembershipStatus
from pathloom.domain.mentorships.termination import end_member_connections
from pathloom.domain.notifications.models import NotificationKind
from pathloom.domain.notifications.service import NotificationContent, notify_members
from pathloom.domain.staff.errors import StaffAlreadyExistsError
from pathloom.domain.staff.queries import get_staff_member
from pathloom.domain.staff.schemas import StaffAccess, StaffContact, StaffInvitation, StaffMember


async def invite_staff_member(
    db_session: AsyncSession,
    principal: Principal,
    invitation: StaffInvitation,
    current_time: datetime,
) -> StaffMember:
    await lock_institution(db_session, principal.institution_id)
    await require_visible_groups(db_session, principal, invitation.group_ids)
    await _refuse_duplicate(db_session, principal, invitation.email, invitation.role)
    membership = await create_invited_membership(
        db_session, principal.institution_id, invitation, invitation.role, current_time
    )
    await _replace_scope(db_session, membership, invitation.group_ids)
    await send_invitations(db_session, principal, [membership.id], current_time)
    record_member_action(
        db_session,
        principal,
        AuditAction.STAFF_INVITED,
        current_time,
        subject_id=membership.id,
        details={"role": membership.role},
    )
    return await get_staff_member(db_session, principal, membership.id)


async def change_staff_access(
    db_session: AsyncSession,
    principal: Principal,
    membership_id: UUID,
    access: StaffAccess,
    current_time: datetime,
) -> StaffMember:
    membership = await lock_managed_membership(db_session, principal, membership_id)
    previous = await get_staff_member(db_session, principal, membership_id)
    await require_visible_groups(db_session, principal, access.group_ids)
    if access.role is not previous.role:
        await _change_role(db_session, principal, membership, access.role, current_time)
    elif set(access.group_ids) != {group.id for group in previous.groups}:
        record_member_action(
            db_session, principal, AuditAction.SCOPE_CHANGED, current_time, subject_id=membership_id
        )
    await _replace_scope(db_session, membership, access.group_ids)
    return await get_staff_member(db_session, principal, membership_id)


async def find_membership(
    db_session: AsyncSession, institution_id: UUID, email: str, role: Role
) -> Membership | None:
    memberships = await db_session.scalars(
        select(Membership).filter_by(institution_id=institution_id, email=email, role=role)
    )
    return memberships.one_or_none()


async def create_invited_membership(
    db_session: AsyncSession,
    institution_id: UUID,
    contact: StaffContact,
    role: Role,
    current_time: datetime,
) -> Membership:
    membership = Membership(
        institution_id=institution_id,
        role=role,
        status=MembershipStatus.INVITED,
        full_name=contact.full_name,
        email=contact.email,
        created_at=current_time,
    )
    db_session.add(membership)
    await db_session.flush()
    return membership


async def _change_role(
    db_session: AsyncSession,
    principal: Principal,
    membership: Membership,
    role: Role,
    current_time: datetime,
) -> None:
    await refuse_last_admin_removal(db_session, membership)
    await _refuse_duplicate(db_session, principal, membership.email, role)
    record_member_action(
        db_session,
        principal,
        AuditAction.ROLE_CHANGED,
        current_time,
        subject_id=membership.id,
        details={"old_role": membership.role, "role": role},
    )
    await end_member_connections(db_session, membership.id, current_time)
    membership.role = role
    content = NotificationContent(
        NotificationKind.ACCOUNT, "Your role has changed", f"You are now {ROLE_PHRASES[role]}."
    )
    await notify_members(db_session, [membership.id], content, current_time)


async def _refuse_duplicate(
    db_session: AsyncSession, principal: Principal, email: str, role: Role
) -> None:
    duplicate = await find_membership(db_session, principal.institution_id, email, role)
    if duplicate:
        raise StaffAlreadyExistsError(
            f"membership {duplicate.id} has this email and role", status=duplicate.status
        )


async def _replace_scope(
    db_session: AsyncSession, membership: Membership, group_ids: list[UUID]
) -> None:
    await db_session.execute(delete(GroupManager).where(GroupManager.manager_id == membership.id))
    db_session.add_all(
        GroupManager(
            institution_id=membership.institution_id, manager_id=membership.id, group_id=group_id
        )
        for group_id in set(group_ids)
    )
