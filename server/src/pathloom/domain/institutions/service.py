from hashlib import sha256
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from pathloom.core.errors import NotFoundError
from pathloom.domain.access.roles import InstitutionStatus
from pathloom.domain.images.encoding import encode_logo_png
from pathloom.domain.institutions.models import Institution

LOGO_DIGEST_LENGTH = 16


async def lock_institution(db_session: AsyncSession, institution_id: UUID) -> Institution:
    """Serialize changes to the status, currency and staff of one institution."""
    institution = await db_session.get(
        Institution, institution_id, with_for_update={"key_share": True}, populate_existing=True
    )
    if institution is None:
        raise NotFoundError(f"institution {institution_id} does not exist")
    return institution


async def find_active_institution_by_code(
    db_session: AsyncSession, code: str
) -> Institution | None:
    institutions = await db_session.scalars(
        select(Institution).where(
            Institution.code == code.strip().upper(),
            Institution.status == InstitutionStatus.ACTIVE,
        )
    )
    return institutions.one_or_none()


async def get_active_institution_by_code(db_session: AsyncSession, code: str) -> Institution:
    institution = await find_active_institution_by_code(db_session, code)
    if institution is None:
        raise NotFoundError(f"no active institution has the code {code!r}")
    return institution


async def get_logo_png(db_session: AsyncSession, institution_id: UUID, digest: str) -> bytes:
    logo_png = await db_session.scalar(
        select(Institution.logo_png).where(
            Institution.id == institution_id, Institution.logo_digest == digest
        )
    )
    if logo_png is None:
        raise NotFoundError(f"institution {institution_id} has no logo with digest {digest}")
    return logo_png


async def set_logo(institution: Institution, upload: bytes) -> None:
    logo_png = await encode_logo_png(upload)
    institution.logo_png = logo_png
    institution.logo_digest = sha256(logo_png).hexdigest()[:LOGO_DIGEST_LENGTH]
