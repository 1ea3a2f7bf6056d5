from uuid import UUID

from pathloom.core.money import Currency
from pathloom.core.schemas import Schema
from pathloom.domain.access.roles import InstitutionStatus


class Branding(Schema):
    name: str
    code: str
    logo_url: str | None
    primary_color: str
    secondary_color: str


class InstitutionSummary(Branding):
    """What every member may know of their institution."""

    id: UUID
    status: InstitutionStatus
    country: str
    currency: Currency
    time_zone: str


class PublicBranding(Branding):
    allows_self_registration: bool
