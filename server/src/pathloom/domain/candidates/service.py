from collections.abc import Sequence
from datetime import datetime
from typing import Protocol
from uuid import UUID

from sqlalchemy import update
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession

from pathloom.core.bulk_insert import build_bulk_insert
from pathloom.core.errors import ForbiddenError, NotFoundError
from pathloom.core.phones import normalize_optional_phone
from pathloom.domain.access.principal import Principal
from pathloom.domain.access.roles import Role
from pathloom.domain.candidates.errors import DuplicateCandidateError
from pathloom.domain.candidates.grouping import add_to_groups
from pathloom.domain.candidates.schemas import CandidateContact, CandidateCreation
from pathloom.domain.codes.service import revoke_invitation_codes
from pathloom.domain.groups.scope import get_visible_group
from pathloom.domain.institutions.models import Institution
from pathloom.domain.institutions.service import lock_institution
from pathloom.domain.member_access.errors import InvitationNotOpenError
from pathloom.domain.member_access.guards import lock_managed_membership
from pathloom.domain.member_access.invitations import build_invitation_content, send_invitations
from pathloom.domain.memberships.models import Membership, MembershipStatus
from pathloom.domain.notifications.models import DeliveryStatus, Notification
from pathloom.domain.notifications.service import notify_members


class Contact(Protocol):
    full_name: str
    email: str
    phone: str | None


async def invite_candidates(
    db_session: AsyncSession,
    principal: Principal,
    contacts: Sequence[Contact],
    current_time: datetime,
) -> dict[str, UUID]:
    """Invite the `contacts` that are not candidates yet. Return their membership IDs by email."""
    if not contacts:
        return {}
    insertion = build_bulk_insert(
        Membership,
        [
            {"full_name": contact.full_name, "email": contact.email, "phone": contact.phone}
            for contact in contacts
        ],
        institution_id=principal.institution_id,
        role=Role.CANDIDATE,
        status=MembershipStatus.INVITED,
        created_at=current_time,
    )
    result = await db_session.execute(
        insertion.on_conflict_do_nothing().returning(Membership.email, Membership.id)
    )
    ids_by_email = dict(result.all())
    institution = await db_session.get_one(Institution, principal.institution_id)
    content = build_invitation_content(institution, Role.CANDIDATE)
    await notify_members(db_session, list(ids_by_email.values()), content, current_time)
    return ids_by_email


async def add_candidate(
    db_session: AsyncSession,
    principal: Principal,
    creation: CandidateCreation,
    current_time: datetime,
) -> UUID:
    institution = await lock_institution(db_session, principal.institution_id)
    if creation.group_id:
        await get_visible_group(db_session, principal, creation.group_id)
    elif principal.role is not Role.ADMIN:
        raise ForbiddenError("only an admin may omit group_id")
    phone = normalize_optional_phone(creation.phone, institution.country)
    contact = creation.model_copy(update={"phone": phone})
    ids_by_email = await invite_candidates(db_session, principal, [contact], current_time)
    if not ids_by_email:
        raise DuplicateCandidateError("email belongs to a candidate of this institution")
    candidate_id = ids_by_email[contact.email]
    if creation.group_id:
        await add_to_groups(db_session, institution.id, {candidate_id: creation.group_id})
    return candidate_id


async def correct_contact(
    db_session: AsyncSession,
    principal: Principal,
    candidate_id: UUID,
    contact: CandidateContact,
    current_time: datetime,
) -> None:
    """Change an invited candidate's details. A new address gets a new invitation."""
    membership = await lock_managed_membership(db_session, principal, candidate_id)
    if membership.role is not Role.CANDIDATE:
        raise NotFoundError(f"candidate {candidate_id} does not exist")
    if membership.status is not MembershipStatus.INVITED:
        raise InvitationNotOpenError(f"candidate {candidate_id} is {membership.status}")
    institution = await db_session.get_one(Institution, principal.institution_id)
    membership.full_name = contact.full_name
    membership.phone = normalize_optional_phone(contact.phone, institution.country)
    if contact.email == membership.email:
        return
    await _revoke_invitations(db_session, candidate_id)
    membership.email = contact.email
    try:
        await db_session.flush()
    except IntegrityError as error:
        raise DuplicateCandidateError("email belongs to another candidate") from error
    await send_invitations(db_session, principal, [candidate_id], current_time)


async def _revoke_invitations(db_session: AsyncSession, candidate_id: UUID) -> None:
    # This update waits for a mail that is being sent, so the code in that mail is revoked too.
    await db_session.execute(
        update(Notification)
        .where(
            Notification.membership_id == candidate_id,
            Notification.status.in_([DeliveryStatus.PENDING, DeliveryStatus.FAILED]),
        )
        # A reminder that did not arrive does not count as the one of its day.
        .values(status=DeliveryStatus.DROPPED, reminder_date=None)
    )
    await revoke_invitation_codes(db_session, candidate_id)
