from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints

from pathloom.core.money import CurrencyCode
from pathloom.core.schemas import Name, Schema
from pathloom.domain.institutions.models import InstitutionType
from pathloom.domain.institutions.regions import CountryCode, TimeZoneId
from pathloom.domain.institutions.schemas import InstitutionSummary

HexColor = Annotated[str, StringConstraints(pattern=r"^#[0-9A-Fa-f]{6}$", to_upper=True)]


class BrandColors(Schema):
    primary_color: HexColor
    secondary_color: HexColor


class InstitutionCreation(BrandColors):
    name: Name
    type: InstitutionType
    country: CountryCode
    currency: CurrencyCode
    time_zone: TimeZoneId
    idempotency_key: Name


class FoundedInstitution(Schema):
    institution_id: UUID
    membership_id: UUID
    """The founder's admin membership."""


class BrandingChange(BrandColors):
    removes_logo: bool = False


class InstitutionSettingsChange(Schema):
    """A field that is absent or null stays as it is."""

    name: Name | None = None
    time_zone: TimeZoneId | None = None
    currency: CurrencyCode | None = None
    allows_self_registration: bool | None = None


class InstitutionProfile(InstitutionSummary):
    """What its admins and the operator may know of an institution."""

    type: InstitutionType
    allows_self_registration: bool
    suspension_reason: str | None


class InstitutionSettings(InstitutionProfile):
    is_currency_locked: bool
