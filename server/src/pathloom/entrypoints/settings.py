import sys
from typing import Annotated, TypeVar

from pydantic import AnyUrl, EmailStr, RedisDsn, UrlConstraints, ValidationError
from pydantic_settings import BaseSettings

from pathloom.core.settings import Settings

SettingsT = TypeVar("SettingsT", bound=BaseSettings)


class ProductionSettings(Settings):
    redis_url: RedisDsn
    smtp_url: Annotated[
        AnyUrl, UrlConstraints(allowed_schemes=["smtp", "smtps"], host_required=True)
    ]
    mail_from: EmailStr


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Read the environment, or exit with the name of each missing or invalid variable."""
    try:
        return settings_class()
    except ValidationError as error:
        problems = [f"  {str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors()]
        sys.exit("\n".join(["Missing or invalid environment variables:", *problems]))
