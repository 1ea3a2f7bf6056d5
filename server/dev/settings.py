import os

from pydantic import SecretStr

from pathloom.core.settings import Settings

DEFAULT_DATABASE_URL = "postgresql:///pathloom_dev"
DEFAULT_PORT = 8000


def get_database_url() -> str:
    return os.environ.get("DATABASE_URL", DEFAULT_DATABASE_URL)


def create_dev_settings(database_url: str, port: int = DEFAULT_PORT) -> Settings:
    return Settings(
        database_url=database_url,
        secret_key=SecretStr("development-only-secret-key-0123456789"),
        encryption_key=SecretStr("ZGV2ZWxvcG1lbnQtb25seS1lbmNyeXB0aW9uLWtleSE="),
        public_url=f"http://localhost:{port}",
        browser_origins=["*"],
    )
