"""The page that a web link opens. It hands the link's fragment to the app."""

import secrets
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from pathloom.core.settings import Settings
from pathloom.domain.access.roles import InstitutionStatus
from pathloom.domain.delivery.mail import TEMPLATES, build_mail_brand
from pathloom.domain.institutions.models import Institution


async def render_link_page(
    db_session: AsyncSession, settings: Settings, institution_id: UUID | None
) -> str:
    """Use the brand of `institution_id` if that institution is active, else the platform's."""
    institution = await db_session.scalar(
        select(Institution).filter_by(id=institution_id, status=InstitutionStatus.ACTIVE)
    )
    return TEMPLATES.get_template("link_page.html").render(
        brand=build_mail_brand(settings, institution),
        android_app_url=settings.android_app_url,
        ios_app_url=settings.ios_app_url,
        nonce=secrets.token_urlsafe(),
    )
