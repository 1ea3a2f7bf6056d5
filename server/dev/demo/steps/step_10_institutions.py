"""Two differently branded institutions and the test logins."""

from dev.demo.accounts import load_accounts
from dev.demo.context import DemoContext
from pathloom.core.encryption import encrypt_text
from pathloom.domain.access.roles import InstitutionStatus, Role
from pathloom.domain.institutions.models import Institution, InstitutionType
from pathloom.domain.memberships.models import Membership, MembershipStatus
from pathloom.domain.users.models import User
from pathloom.domain.users.passwords import hash_password


async def seed_data(demo: DemoContext) -> None:
    created_at = demo.get_time(days=-150)
    northgate = Institution(
        name="Northgate College",
        type=InstitutionType.SCHOOL,
        country="GH",
        currency="USD",
        time_zone="Africa/Accra",
        primary_color="#1A5E9A",
        secondary_color="#0F766E",
        code="NORTHGATE",
        status=InstitutionStatus.ACTIVE,
        created_at=created_at,
    )
    akoma = Institution(
        name="Akoma Training",
        type=InstitutionType.TRAINING,
        country="GH",
        currency="GHS",
        time_zone="Africa/Accra",
        primary_color="#86198F",
        secondary_color="#BE185D",
        code="AKOMA",
        status=InstitutionStatus.ACTIVE,
        created_at=created_at,
    )
    institutions = {institution.code: institution for institution in (northgate, akoma)}
    demo.db_session.add_all(institutions.values())
    for account in load_accounts():
        user = User(
            email=account.email,
            full_name=account.full_name,
            password_hash=await hash_password(account.password),
            is_operator=account.role is Role.OPERATOR,
            email_confirmed_at=created_at,
            encrypted_totp_secret=account.totp_secret
            and encrypt_text(demo.settings, account.totp_secret),
            mfa_enabled=account.totp_secret is not None,
            created_at=created_at,
        )
        demo.db_session.add(user)
        await demo.db_session.flush()
        if account.institution_code:
            demo.db_session.add(
                Membership(
                    institution_id=institutions[account.institution_code].id,
                    user_id=user.id,
                    role=account.role,
                    status=MembershipStatus.ACTIVE,
                    full_name=user.full_name,
                    email=user.email,
                    created_at=created_at,
                )
            )
