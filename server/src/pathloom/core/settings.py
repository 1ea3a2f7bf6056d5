from cryptography.fernet import Fernet
from pydantic import Field, PositiveInt, SecretStr, field_validator
from pydantic_settings import BaseSettings

OPTIONAL_HTTPS_URL_PATTERN = r"^(https://\S+)?$"


class DatabaseSettings(BaseSettings):
    database_url: str


class Settings(DatabaseSettings):
    """Configuration of the API and the jobs. Each field is an environment variable."""

    secret_key: SecretStr = Field(min_length=32)
    """Signs tokens and keys the hashes of mailed codes."""

    encryption_key: SecretStr
    """Fernet key for TOTP secrets and payout destinations."""

    public_url: str = Field(pattern=r"^https?://[^/]+$")
    """Origin at which phones and mail clients reach the API."""

    android_app_url: str = Field(default="", pattern=OPTIONAL_HTTPS_URL_PATTERN)
    ios_app_url: str = Field(default="", pattern=OPTIONAL_HTTPS_URL_PATTERN)
    """The app's store pages, offered to someone who opens a link without the app."""

    browser_origins: list[str] = []
    """Origins that CORS admits. Phones need none."""

    requests_per_minute: PositiveInt = 1200
    """The limit of one login session, in each API process."""

    @field_validator("encryption_key")
    @classmethod
    def check_fernet_key(cls, key: SecretStr) -> SecretStr:
        Fernet(key.get_secret_value())
        return key
