from typing import Annotated

from fastapi import APIRouter, Depends, File, UploadFile

from pathloom.api.dependencies import CurrentTime, DbSession
from pathloom.api.image_uploads import read_logo_upload
from pathloom.api.policies import MEMBER_ROLES, AccessPolicy, Admin, AnyUser
from pathloom.domain.access.principal import UserPrincipal
from pathloom.domain.institutions import regions
from pathloom.domain.onboarding import founding, settings
from pathloom.domain.onboarding.schemas import (
    BrandingChange,
    FoundedInstitution,
    InstitutionCreation,
    InstitutionSettings,
    InstitutionSettingsChange,
)

router = APIRouter()

Founder = Annotated[UserPrincipal, Depends(AccessPolicy((*MEMBER_ROLES, None)))]


class InstitutionForm(InstitutionCreation):
    logo: UploadFile | None = None


class BrandingForm(BrandingChange):
    logo: UploadFile | None = None


@router.get("/region-options")
async def get_region_options(_principal: AnyUser) -> regions.RegionOptions:
    return regions.get_region_options()


@router.post("/institutions", status_code=201)
async def found_institution(
    db_session: DbSession,
    principal: Founder,
    form: Annotated[InstitutionForm, File()],
    current_time: CurrentTime,
) -> FoundedInstitution:
    """Save the institution, its logo and its first admin in one transaction."""
    logo_upload = await read_logo_upload(form.logo)
    return await founding.found_institution(
        db_session, principal.user_id, form, logo_upload=logo_upload, current_time=current_time
    )


@router.get("/institution")
async def get_institution_settings(db_session: DbSession, principal: Admin) -> InstitutionSettings:
    return await settings.get_settings(db_session, principal)


@router.patch("/institution")
async def change_institution_settings(
    db_session: DbSession,
    principal: Admin,
    body: InstitutionSettingsChange,
    current_time: CurrentTime,
) -> InstitutionSettings:
    return await settings.change_settings(db_session, principal, body, current_time)


@router.put("/institution/branding")
async def change_branding(
    db_session: DbSession,
    principal: Admin,
    form: Annotated[BrandingForm, File()],
    current_time: CurrentTime,
) -> InstitutionSettings:
    """Without `logo` or `removesLogo`, the current logo stays."""
    logo_upload = await read_logo_upload(form.logo)
    return await settings.change_branding(
        db_session, principal, form, logo_upload=logo_upload, current_time=current_time
    )
