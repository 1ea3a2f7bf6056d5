from pathlib import Path

from pydantic import TypeAdapter

from pathloom.core.schemas import Schema
from pathloom.domain.access.roles import Role

ACCOUNTS_PATH = Path(__file__).parents[3] / "dev" / "accounts.json"


class DemoAccount(Schema):
    role: Role
    full_name: str
    email: str
    password: str
    totp_secret: str | None
    institution_code: str | None


def load_accounts() -> list[DemoAccount]:
    return TypeAdapter(list[DemoAccount]).validate_json(ACCOUNTS_PATH.read_bytes())
