"""Approval, suspension and reinstatement. Repeating a change has no further effect."""

from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from pathloom.core.errors import ConflictError
from pathloom.domain.access.principal import UserPrincipal
from pathloom.domain.access.roles import InstitutionStatus
from pathloom.domain.audit.models import AuditAction
from pathloom.domain.audit.service import record_audit_entry
from pathloom.domain.institutions.models import Institution
from pathloom.domain.institutions.service import lock_institution
from pathloom.domain.notifications.models import NotificationKind
from pathloom.domain.notifications.service import NotificationContent, notify_admins
from pathloom.domain.onboarding.settings import require_configured_currency

ACTIVATION_ACTIONS = {
    InstitutionStatus.PENDING: AuditAction.INSTITUTION_APPROVED,
    InstitutionStatus.SUSPENDED: AuditAction.INSTITUTION_REINSTATED,
}
ACTION_PHRASES = {
    AuditAction.INSTITUTION_APPROVED: "is approved",
    AuditAction.INSTITUTION_REINSTATED: "is active again",
    AuditAction.INSTITUTION_SUSPENDED: "is suspended",
}


async def activate_institution(
    db_session: AsyncSession,
    operator: UserPrincipal,
    institution_id: UUID,
    *,
    expected_status: InstitutionStatus,
    current_time: datetime,
) -> None:
    """Approve or reinstate. `expected_status` keeps a late approval from lifting a suspension."""
    institution = await lock_institution(db_session, institution_id)
    if institution.status is InstitutionStatus.ACTIVE:
        return
    if institution.status is not expected_status:
        raise ConflictError(
            f"institution {institution_id} is {institution.status}, expected {expected_status}"
        )
    await require_configured_currency(db_session, institution.currency)
    institution.status = InstitutionStatus.ACTIVE
    institution.suspension_reason = None
    action = ACTIVATION_ACTIONS[expected_status]
    await _announce_status(db_session, operator, institution, action, current_time)


async def suspend_institution(
    db_session: AsyncSession,
    operator: UserPrincipal,
    institution_id: UUID,
    reason: str,
    current_time: datetime,
) -> None:
    institution = await lock_institution(db_session, institution_id)
    if institution.status is InstitutionStatus.SUSPENDED:
        return
    institution.status = InstitutionStatus.SUSPENDED
    institution.suspension_reason = reason
    action = AuditAction.INSTITUTION_SUSPENDED
    await _announce_status(db_session, operator, institution, action, current_time)


async def _announce_status(
    db_session: AsyncSession,
    operator: UserPrincipal,
    institution: Institution,
    action: AuditAction,
    current_time: datetime,
) -> None:
    record_audit_entry(
        db_session,
        action,
        institution_id=institution.id,
        actor_user_id=operator.user_id,
        current_time=current_time,
    )
    body = (
        f"Reason: {institution.suspension_reason}\n\nContact support in the app to resolve this."
        if institution.suspension_reason
        else "You can assign tests and take payments. Any waiting invitations are on their way."
    )
    title = f"{institution.name} {ACTION_PHRASES[action]}"
    content = NotificationContent(NotificationKind.ACCOUNT, title, body, link_path="home")
    await notify_admins(db_session, institution.id, content, current_time)
