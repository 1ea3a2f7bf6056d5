"""The test logins, two approved institutions with different brands, and one that is pending."""

from collections.abc import Callable

from dev.demo.accounts import DemoAccount, load_accounts
from dev.demo.context import DemoContext
from dev.demo.images import draw_gate_logo, draw_heart_logo, draw_sunrise_logo
from pathloom.core.encryption import encrypt_text
from pathloom.domain.access.roles import InstitutionStatus, Role
from pathloom.domain.institutions.models import Institution, InstitutionType
from pathloom.domain.invitations.admission import activate_membership
from pathloom.domain.onboarding.founding import found_institution
from pathloom.domain.onboarding.schemas import InstitutionCreation
from pathloom.domain.operator_console.institution_status import activate_institution
from pathloom.domain.staff.schemas import StaffContact
from pathloom.domain.staff.service import create_invited_membership
from pathloom.domain.users.models import User
from pathloom.domain.users.passwords import hash_password

FOUNDING_DAY = -150

CREATIONS = {
    "NORTHGATE": InstitutionCreation(
        name="Northgate College",
        type=InstitutionType.SCHOOL,
        country="GH",
        currency="USD",
        time_zone="Africa/Accra",
        primary_color="#1A5E9A",
        secondary_color="#0F766E",
        idempotency_key="demo",
    ),
    "AKOMA": InstitutionCreation(
        name="Akoma Training",
        type=InstitutionType.TRAINING,
        country="GH",
        currency="GHS",
        time_zone="Africa/Accra",
        primary_color="#86198F",
        secondary_color="#BE185D",
        idempotency_key="demo",
    ),
    "SAVANNA": InstitutionCreation(
        name="Savanna Careers",
        type=InstitutionType.CONSULTING,
        country="KE",
        currency="KES",
        time_zone="Africa/Nairobi",
        primary_color="#C2410C",
        secondary_color="#92400E",
        idempotency_key="demo",
    ),
}
LOGO_RENDERERS: dict[str, Callable[[str, str], bytes]] = {
    "NORTHGATE": draw_gate_logo,
    "AKOMA": draw_heart_logo,
    "SAVANNA": draw_sunrise_logo,
}


async def seed_data(demo: DemoContext) -> None:
    accounts = load_accounts()
    users = {account.email: await create_user(demo, account) for account in accounts}
    for code in ("NORTHGATE", "AKOMA"):
        admin, *members = (account for account in accounts if account.institution_code == code)
        institution = await register_institution(demo, users[admin.email], code, FOUNDING_DAY)
        await activate_institution(
            demo.db_session,
            await demo.get_operator(),
            institution.id,
            expected_status=InstitutionStatus.PENDING,
            current_time=demo.get_time(days=FOUNDING_DAY + 1),
        )
        for account in members:
            await add_member(demo, institution, users[account.email], account.role)

    registered_at = demo.get_time(days=-2)
    applicant = User(
        email="wanjiru@savanna.example",
        full_name="Wanjiru Kamau",
        email_confirmed_at=registered_at,
        created_at=registered_at,
    )
    demo.db_session.add(applicant)
    await demo.db_session.flush()
    await register_institution(demo, applicant, "SAVANNA", day=-2)


async def create_user(demo: DemoContext, account: DemoAccount) -> User:
    created_at = demo.get_time(days=FOUNDING_DAY)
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
    return user


async def register_institution(
    demo: DemoContext, founder: User, code: str, day: int
) -> Institution:
    creation = CREATIONS[code]
    founded = await found_institution(
        demo.db_session,
        founder.id,
        creation,
        logo_upload=LOGO_RENDERERS[code](creation.primary_color, creation.secondary_color),
        current_time=demo.get_time(days=day),
    )
    institution = await demo.db_session.get_one(Institution, founded.institution_id)
    # The test logins name fixed codes, and a generated one is random.
    institution.code = code
    await demo.db_session.flush()
    return institution


async def add_member(demo: DemoContext, institution: Institution, user: User, role: Role) -> None:
    contact = StaffContact.model_validate(user)
    membership = await create_invited_membership(
        demo.db_session, institution.id, contact, role, demo.get_time(days=FOUNDING_DAY + 2)
    )
    activate_membership(membership, user)
