from datetime import datetime

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from pathloom.domain.access.principal import Principal
from pathloom.domain.access.roles import InstitutionStatus
from pathloom.domain.audit.models import AuditAction
from pathloom.domain.audit.service import record_member_action
from pathloom.domain.currencies.errors import CurrencyNotConfiguredError
from pathloom.domain.currencies.models import CurrencySetting
from pathloom.domain.institutions.models import Institution
from pathloom.domain.institutions.service import lock_institution, set_logo
from pathloom.domain.onboarding.errors import CurrencyLockedError
from pathloom.domain.onboarding.schemas import (
    BrandingChange,
    InstitutionProfile,
    InstitutionSettings,
    InstitutionSettingsChange,
)
from pathloom.domain.onboarding.time_zones import require_database_time_zone
from pathloom.domain.subscriptions.models import Subscription


async def get_settings(db_session: AsyncSession, principal: Principal) -> InstitutionSettings:
    institution = await db_session.get_one(Institution, principal.institution_id)
    return InstitutionSettings(
        **dict(InstitutionProfile.model_validate(institution)),
        is_currency_locked=await _has_subscription(db_session, institution),
    )


async def change_settings(
    db_session: AsyncSession,
    principal: Principal,
    change: InstitutionSettingsChange,
    current_time: datetime,
) -> InstitutionSettings:
    institution = await lock_institution(db_session, principal.institution_id)
    if change.currency and change.currency != institution.currency:
        await _check_currency_change(db_session, institution, change.currency)
    if change.time_zone and change.time_zone != institution.time_zone:
        await require_database_time_zone(db_session, change.time_zone)
    for field_name, value in change.model_dump(exclude_none=True).items():
        setattr(institution, field_name, value)
    if db_session.is_modified(institution):
        record_member_action(db_session, principal, AuditAction.SETTINGS_CHANGED, current_time)
    return await get_settings(db_session, principal)


async def change_branding(
    db_session: AsyncSession,
    principal: Principal,
    change: BrandingChange,
    *,
    logo_upload: bytes | None,
    current_time: datetime,
) -> InstitutionSettings:
    institution = await db_session.get_one(Institution, principal.institution_id)
    institution.primary_color = change.primary_color
    institution.secondary_color = change.secondary_color
    if logo_upload is not None:
        await set_logo(institution, logo_upload)
    elif change.removes_logo:
        institution.logo_png = None
        institution.logo_digest = None
    record_member_action(db_session, principal, AuditAction.BRANDING_CHANGED, current_time)
    return await get_settings(db_session, principal)


async def require_configured_currency(db_session: AsyncSession, currency: str) -> None:
    if await db_session.get(CurrencySetting, currency) is None:
        raise CurrencyNotConfiguredError(
            f"currency {currency} has no exchange rate and payment instructions", currency=currency
        )


async def _check_currency_change(
    db_session: AsyncSession, institution: Institution, currency: str
) -> None:
    if await _has_subscription(db_session, institution):
        raise CurrencyLockedError(f"institution {institution.id} has a subscription")
    if institution.status is not InstitutionStatus.PENDING:
        await require_configured_currency(db_session, currency)


async def _has_subscription(db_session: AsyncSession, institution: Institution) -> bool:
    statement = select(exists().where(Subscription.institution_id == institution.id))
    return (await db_session.scalars(statement)).one()
