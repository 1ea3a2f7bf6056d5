from uuid import UUID

from sqlalchemy import exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from pathloom.core.errors import NotFoundError
from pathloom.core.pagination import AnyRow, Page, PageRequest, fetch_page
from pathloom.core.text_search import match_words
from pathloom.domain.access.roles import InstitutionStatus, Role
from pathloom.domain.currencies.models import CurrencySetting
from pathloom.domain.institutions.models import Institution
from pathloom.domain.institutions.regions import LOCALE
from pathloom.domain.memberships.models import CURRENT_STATUSES, Membership
from pathloom.domain.memberships.queries import IS_ACTIVE_ADMIN
from pathloom.domain.onboarding.schemas import InstitutionProfile
from pathloom.domain.operator_console.schemas import (
    InstitutionFilter,
    InstitutionListing,
    InstitutionReview,
)
from pathloom.domain.staff.schemas import StaffSummary

IS_CURRENT_CANDIDATE = (Membership.role == Role.CANDIDATE) & Membership.status.in_(CURRENT_STATUSES)
HAS_ACTIVE_ADMIN = exists().where(Membership.institution_id == Institution.id, IS_ACTIVE_ADMIN)
FILTER_CONDITIONS = {
    InstitutionFilter.PENDING: Institution.status == InstitutionStatus.PENDING,
    InstitutionFilter.ACTIVE: Institution.status == InstitutionStatus.ACTIVE,
    InstitutionFilter.SUSPENDED: Institution.status == InstitutionStatus.SUSPENDED,
    InstitutionFilter.WITHOUT_ADMIN: ~HAS_ACTIVE_ADMIN,
}
SELECT_LISTINGS = select(
    Institution,
    select(func.count())
    .where(Membership.institution_id == Institution.id, IS_CURRENT_CANDIDATE)
    .label("candidate_count"),
    HAS_ACTIVE_ADMIN.label("has_active_admin"),
    exists()
    .where(CurrencySetting.currency == Institution.currency)
    .label("is_currency_configured"),
)


async def list_institutions_across_tenants(
    db_session: AsyncSession,
    institution_filter: InstitutionFilter | None,
    search: str,
    page_request: PageRequest,
) -> Page[InstitutionListing]:
    """List pending institutions first, then the others, each by name."""
    statement = SELECT_LISTINGS.where(
        match_words(Institution.name, search) | (Institution.code == search.upper())
    )
    if institution_filter:
        statement = statement.where(FILTER_CONDITIONS[institution_filter])
    is_reviewed = Institution.status != InstitutionStatus.PENDING
    return await fetch_page(
        db_session,
        statement,
        page_request,
        sort_columns=[is_reviewed, Institution.name, Institution.id],
        build_item=_build_listing,
    )


async def get_institution_review(
    db_session: AsyncSession, institution_id: UUID
) -> InstitutionReview:
    result = await db_session.execute(SELECT_LISTINGS.where(Institution.id == institution_id))
    row = result.one_or_none()
    if row is None:
        raise NotFoundError(f"institution {institution_id} does not exist")
    admins = await db_session.scalars(
        select(Membership)
        .filter_by(institution_id=institution_id, role=Role.ADMIN)
        .where(Membership.status.in_(CURRENT_STATUSES))
        .order_by(Membership.full_name)
    )
    return InstitutionReview(
        **dict(_build_listing(row)), admins=[StaffSummary.model_validate(admin) for admin in admins]
    )


def _build_listing(row: AnyRow) -> InstitutionListing:
    institution: Institution = row.Institution
    return InstitutionListing(
        **dict(InstitutionProfile.model_validate(institution)),
        country_name=LOCALE.territories[institution.country],
        candidate_count=row.candidate_count,
        has_active_admin=row.has_active_admin,
        is_currency_configured=row.is_currency_configured,
        created_at=institution.created_at,
    )
