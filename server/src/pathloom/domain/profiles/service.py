from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from pathloom.core.phones import normalize_optional_phone
from pathloom.domain.access.principal import Principal, UserPrincipal
from pathloom.domain.institutions.models import Institution
from pathloom.domain.institutions.schemas import InstitutionSummary
from pathloom.domain.memberships.models import Membership
from pathloom.domain.profiles.schemas import Identity, ProfileUpdate, UserProfile
from pathloom.domain.users.models import User


async def get_identity(db_session: AsyncSession, principal: UserPrincipal) -> Identity:
    user = UserProfile.model_validate(await db_session.get_one(User, principal.user_id))
    if not isinstance(principal, Principal):
        return Identity(user=user, role=principal.role, membership_id=None, institution=None)
    institution = await db_session.get_one(Institution, principal.institution_id)
    # A phone from a roster stays on its membership, so that no other institution receives it.
    user.phone = (await db_session.get_one(Membership, principal.membership_id)).phone
    return Identity(
        user=user,
        role=principal.role,
        membership_id=principal.membership_id,
        institution=InstitutionSummary.model_validate(institution),
    )


async def update_profile(
    db_session: AsyncSession, principal: UserPrincipal, request: ProfileUpdate
) -> Identity:
    """Change the name and phone of the user and of their memberships in every institution."""
    identity = await get_identity(db_session, principal)
    country = identity.institution.country if identity.institution else None
    phone = normalize_optional_phone(request.phone, country)
    values: dict[str, str | None] = {"full_name": request.full_name}
    if phone != identity.user.phone:
        values["phone"] = phone
    await db_session.execute(update(User).where(User.id == principal.user_id).values(values))
    await db_session.execute(
        update(Membership).where(Membership.user_id == principal.user_id).values(values)
    )
    return await get_identity(db_session, principal)
