from datetime import datetime
from uuid import UUID

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from pathloom.domain.access.principal import UserPrincipal
from pathloom.domain.access.roles import Role
from pathloom.domain.audit.models import AuditAction
from pathloom.domain.audit.service import record_audit_entry
from pathloom.domain.codes.service import revoke_invitation_codes
from pathloom.domain.institutions.service import lock_institution
from pathloom.domain.member_access.invitations import send_institution_invitations
from pathloom.domain.member_access.service import restore_membership
from pathloom.domain.memberships.models import Membership, MembershipStatus
from pathloom.domain.memberships.queries import list_active_admin_ids
from pathloom.domain.operator_console.errors import AdminStillActiveError
from pathloom.domain.staff.schemas import StaffContact
from pathloom.domain.staff.service import create_invited_membership, find_membership


async def appoint_admin(
    db_session: AsyncSession,
    operator: UserPrincipal,
    institution_id: UUID,
    contact: StaffContact,
    current_time: datetime,
) -> None:
    """Invite an admin, or restore a former one, in an institution that has no active admin."""
    institution = await lock_institution(db_session, institution_id)
    if await list_active_admin_ids(db_session, institution_id):
        raise AdminStillActiveError(f"institution {institution_id} has an active admin")
    await _revoke_admin_invitations(db_session, operator, institution_id, current_time)
    membership = await find_membership(db_session, institution_id, contact.email, Role.ADMIN)
    if membership:
        await restore_membership(db_session, membership, current_time)
    else:
        membership = await create_invited_membership(
            db_session, institution_id, contact, Role.ADMIN, current_time
        )
        await send_institution_invitations(db_session, institution, [membership.id], current_time)
    record_audit_entry(
        db_session,
        AuditAction.STAFF_INVITED,
        institution_id=institution_id,
        actor_user_id=operator.user_id,
        subject_id=membership.id,
        details={"role": Role.ADMIN},
        current_time=current_time,
    )


async def _revoke_admin_invitations(
    db_session: AsyncSession, operator: UserPrincipal, institution_id: UUID, current_time: datetime
) -> None:
    """No admin is left who could revoke an appointment that went to a mistyped address."""
    revoked_ids = await db_session.scalars(
        update(Membership)
        .filter_by(institution_id=institution_id, role=Role.ADMIN, status=MembershipStatus.INVITED)
        .values(status=MembershipStatus.DEACTIVATED)
        .returning(Membership.id)
    )
    for membership_id in revoked_ids:
        await revoke_invitation_codes(db_session, membership_id)
        record_audit_entry(
            db_session,
            AuditAction.INVITATION_REVOKED,
            institution_id=institution_id,
            actor_user_id=operator.user_id,
            subject_id=membership_id,
            current_time=current_time,
        )
