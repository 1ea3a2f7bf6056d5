"""Most candidates accept their invitation. They get no password, so nobody can sign in as them."""

from sqlalchemy import select

from dev.demo.context import DemoContext
from pathloom.domain.access.roles import Role
from pathloom.domain.institutions.models import Institution
from pathloom.domain.invitations.admission import activate_membership
from pathloom.domain.invitations.queries import IS_OPEN_INVITATION
from pathloom.domain.memberships.models import Membership
from pathloom.domain.users.models import User

ACCEPTANCE_RATE = 0.88


async def seed_data(demo: DemoContext) -> None:
    invitations = await demo.db_session.scalars(
        select(Membership)
        .join(Institution)
        .where(IS_OPEN_INVITATION, Membership.role == Role.CANDIDATE)
        .order_by(Membership.email)
    )
    users_by_invitation = {
        invitation: User(
            email=invitation.email,
            full_name=invitation.full_name,
            phone=invitation.phone,
            email_confirmed_at=invitation.created_at,
            created_at=invitation.created_at,
        )
        for invitation in invitations
        if demo.random.random() < ACCEPTANCE_RATE
    }
    demo.db_session.add_all(users_by_invitation.values())
    await demo.db_session.flush()
    for invitation, user in users_by_invitation.items():
        activate_membership(invitation, user)
