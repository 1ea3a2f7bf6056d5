from sqlalchemy.ext.asyncio import AsyncSession

from pathloom.domain.access.principal import Principal, UserPrincipal
from pathloom.domain.institutions.models import Institution
from pathloom.domain.institutions.schemas import InstitutionSummary
from pathloom.domain.profiles.schemas import Identity, UserProfile
from pathloom.domain.users.models import User


async def get_identity(db_session: AsyncSession, principal: UserPrincipal) -> Identity:
    user = UserProfile.model_validate(await db_session.get_one(User, principal.user_id))
    if not isinstance(principal, Principal):
        return Identity(user=user, role=principal.role, membership_id=None, institution=None)
    institution = await db_session.get_one(Institution, principal.institution_id)
    return Identity(
        user=user,
        role=principal.role,
        membership_id=principal.membership_id,
        institution=InstitutionSummary.model_validate(institution),
    )
