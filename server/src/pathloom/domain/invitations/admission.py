"""The ways in which a user with a confirmed email becomes an active member."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from pathloom.core.errors import NotFoundError
from pathloom.domain.access.roles import Role
from pathloom.domain.codes.service import revoke_invitation_codes
from pathloom.domain.institutions.service import find_active_institution_by_code
from pathloom.domain.invitations.errors import (
    MembershipDeactivatedError,
    SelfRegistrationClosedError,
)
from pathloom.domain.invitations.queries import select_own_memberships
from pathloom.domain.memberships.models import Membership, MembershipStatus
from pathloom.domain.users.models import User


def activate_membership(membership: Membership, user: User) -> None:
    membership.status = MembershipStatus.ACTIVE
    membership.user_id = user.id
    membership.full_name = user.full_name
    membership.phone = user.phone or membership.phone


async def accept_invitation(
    db_session: AsyncSession, user_id: UUID, membership_id: UUID
) -> Membership:
    """Accept an invitation to the user's email. Accepting it again changes nothing."""
    user = await db_session.get_one(User, user_id)
    membership = await db_session.scalar(
        select_own_memberships(user)
        .where(Membership.id == membership_id)
        .with_for_update(of=Membership, key_share=True),
        execution_options={"populate_existing": True},
    )
    if membership is None:
        raise NotFoundError(f"invitation {membership_id} does not exist")
    await _accept_if_invited(db_session, membership, user)
    return membership


async def admit_candidate(
    db_session: AsyncSession, *, user_id: UUID, institution_id: UUID, current_time: datetime
) -> Membership:
    """Return the user's active candidate membership, locked, accepting or creating it if needed.

    The caller has checked that the institution admits this user.
    """
    user = await db_session.get_one(User, user_id)
    unique_key = {"institution_id": institution_id, "email": user.email, "role": Role.CANDIDATE}
    await db_session.execute(
        insert(Membership)
        .values(
            **unique_key,
            status=MembershipStatus.INVITED,
            full_name=user.full_name,
            created_at=current_time,
        )
        .on_conflict_do_nothing()
    )
    memberships = await db_session.scalars(
        select(Membership).filter_by(**unique_key).with_for_update(key_share=True),
        execution_options={"populate_existing": True},
    )
    membership = memberships.one()
    if membership.status is MembershipStatus.DEACTIVATED:
        raise MembershipDeactivatedError(f"membership {membership.id} is deactivated")
    await _accept_if_invited(db_session, membership, user)
    return membership


async def join_by_institution_code(
    db_session: AsyncSession, user_id: UUID, institution_code: str, current_time: datetime
) -> Membership:
    institution = await find_active_institution_by_code(db_session, institution_code)
    if institution is None or not institution.allows_self_registration:
        raise SelfRegistrationClosedError("institution_code does not admit new candidates")
    return await admit_candidate(
        db_session, user_id=user_id, institution_id=institution.id, current_time=current_time
    )


async def _accept_if_invited(db_session: AsyncSession, membership: Membership, user: User) -> None:
    if membership.status is MembershipStatus.INVITED:
        activate_membership(membership, user)
        await revoke_invitation_codes(db_session, membership.id)
