import re
import unicodedata
from datetime import datetime
from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from pathloom.domain.access.roles import InstitutionStatus, Role
from pathloom.domain.codes.service import generate_code
from pathloom.domain.institutions.models import Institution, InstitutionType
from pathloom.domain.institutions.service import set_logo
from pathloom.domain.memberships.models import Membership, MembershipStatus
from pathloom.domain.notifications.models import NotificationKind
from pathloom.domain.notifications.service import NotificationContent, notify_operators
from pathloom.domain.onboarding.errors import AwaitingApprovalError
from pathloom.domain.onboarding.schemas import FoundedInstitution, InstitutionCreation
from pathloom.domain.onboarding.time_zones import require_database_time_zone
from pathloom.domain.users.models import User
from pathloom.domain.users.service import lock_user

CODE_PREFIX_LENGTH = 5
CODE_SUFFIX_LENGTH = 6


async def found_institution(
    db_session: AsyncSession,
    founder_user_id: UUID,
    creation: InstitutionCreation,
    *,
    logo_upload: bytes | None,
    current_time: datetime,
) -> FoundedInstitution:
    """Create a pending institution. A repeated `idempotency_key` returns the first one."""
    # The lock makes a concurrent retry wait, and then find this request's institution.
    founder = await lock_user(db_session, founder_user_id)
    admin = await _find_founding_membership(db_session, founder, creation.idempotency_key)
    if admin is None:
        await _refuse_second_pending_institution(db_session, founder)
        await require_database_time_zone(db_session, creation.time_zone)
        institution = Institution(
            **creation.model_dump(include=set(InstitutionCreation.model_fields)),
            code=generate_institution_code(creation.name),
            status=InstitutionStatus.PENDING,
            founder_user_id=founder.id,
            created_at=current_time,
        )
        if logo_upload is not None:
            await set_logo(institution, logo_upload)
        admin = await _save_with_founder(db_session, institution, founder)
        await notify_operators(db_session, _describe_registration(institution), current_time)
    return FoundedInstitution(institution_id=admin.institution_id, membership_id=admin.id)


def generate_institution_code(name: str) -> str:
    """Start with letters of `name` and end randomly, because the code can admit candidates."""
    letters = re.sub("[^A-Z]", "", unicodedata.normalize("NFKD", name).upper())
    return letters[:CODE_PREFIX_LENGTH] + generate_code(CODE_SUFFIX_LENGTH)


async def _find_founding_membership(
    db_session: AsyncSession, founder: User, idempotency_key: str
) -> Membership | None:
    memberships = await db_session.scalars(
        select(Membership)
        .join(Institution)
        .where(
            Institution.founder_user_id == founder.id,
            Institution.idempotency_key == idempotency_key,
            Membership.user_id == founder.id,
        )
        .order_by(Membership.role != Role.ADMIN)
    )
    return memberships.first()


async def _refuse_second_pending_institution(db_session: AsyncSession, founder: User) -> None:
    has_pending_institution = exists().where(
        Institution.founder_user_id == founder.id, Institution.status == InstitutionStatus.PENDING
    )
    if await db_session.scalar(select(has_pending_institution)):
        raise AwaitingApprovalError(f"user {founder.id} already founded a pending institution")


async def _save_with_founder(
    db_session: AsyncSession, institution: Institution, founder: User
) -> Membership:
    """Insert `institution` and the memberships of `founder`. Return the admin membership."""
    db_session.add(institution)
    await db_session.flush()
    is_individual = institution.type is InstitutionType.INDIVIDUAL
    memberships = {
        role: Membership(
            institution_id=institution.id,
            user_id=founder.id,
            role=role,
            status=MembershipStatus.ACTIVE,
            full_name=founder.full_name,
            email=founder.email,
            phone=founder.phone,
            created_at=institution.created_at,
        )
        for role in ([Role.ADMIN, Role.MENTOR] if is_individual else [Role.ADMIN])
    }
    db_session.add_all(memberships.values())
    await db_session.flush()
    return memberships[Role.ADMIN]


def _describe_registration(institution: Institution) -> NotificationContent:
    return NotificationContent(
        NotificationKind.ACCOUNT,
        title="An institution is waiting for approval",
        body=f"{institution.name} has registered. Its invitations are held until you approve it.",
        link_path=f"institution-reviews/{institution.id}",
    )
