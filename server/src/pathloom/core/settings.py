from pydantic import Field, SecretStr
from pydantic_settings import BaseSettings


class DatabaseSettings(BaseSettings):
    database_url: str


class Settings(DatabaseSettings):
    """Configuration of the API and the jobs. Each field is an environment variable."""

    secret_key: SecretStr = Field(min_length=32)
    """Signs tokens and keys the hashes of mailed codes."""

    encryption_key: SecretStr = Field(min_length=44, max_length=44)
    """Fernet key for TOTP secrets and payout destinations."""

    public_url: str
    """Origin at which phones and mail clients reach the API."""

    browser_origins: list[str] = []
    """Origins that CORS admits. Phones need none."""
