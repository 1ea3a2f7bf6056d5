from dataclasses import dataclass
from datetime import datetime, timedelta
from random import Random
from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from pathloom.core.settings import Settings
from pathloom.domain.access.principal import Principal, UserPrincipal
from pathloom.domain.access.roles import Role
from pathloom.domain.institutions.models import Institution
from pathloom.domain.memberships.models import Membership
from pathloom.domain.users.models import User


@dataclass(frozen=True)
class DemoContext:
    """What a seeding step needs to call the domain services as one of the demo's people."""

    db_session: AsyncSession
    settings: Settings
    current_time: datetime
    random: Random

    def get_time(self, *, days: float) -> datetime:
        """Return the instant `days` after `current_time`. Negative values are in the past."""
        return self.current_time + timedelta(days=days)

    async def get_operator(self) -> UserPrincipal:
        user_ids = await self.db_session.scalars(select(User.id).where(User.is_operator))
        return UserPrincipal(user_ids.one(), login_session_id=uuid4(), role=Role.OPERATOR)

    async def get_principal(self, email: str) -> Principal:
        statement = select(Membership.id).where(Membership.email == email)
        return await self.get_member_principal((await self.db_session.scalars(statement)).one())

    async def get_member_principal(self, membership_id: UUID) -> Principal:
        result = await self.db_session.execute(
            select(Membership, Institution).join(Institution).where(Membership.id == membership_id)
        )
        membership, institution = result.one()
        if membership.user_id is None:
            raise ValueError(f"membership {membership_id} has not been accepted")
        return Principal(
            user_id=membership.user_id,
            login_session_id=uuid4(),
            role=membership.role,
            membership_id=membership.id,
            institution_id=institution.id,
            institution_status=institution.status,
            currency=institution.currency,
            time_zone=institution.time_zone,
        )
