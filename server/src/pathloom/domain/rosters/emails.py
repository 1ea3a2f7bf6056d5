import re
from functools import lru_cache

from pydantic import TypeAdapter, ValidationError

from pathloom.core.schemas import Email

EMAIL_ADAPTER: TypeAdapter[str] = TypeAdapter(Email)
# A short ASCII address whose part before the @ is valid on any domain.
PLAIN_ADDRESS_PATTERN = re.compile(r"(?=.{,64}$)(\w+(?:[.+-]\w+)*)(@[\w.-]+)", re.ASCII)


def parse_email(text: str) -> str | None:
    """Return `text` as `Email` would, or None. A roster's few domains are validated once each."""
    match = PLAIN_ADDRESS_PATTERN.fullmatch(text)
    if match is None:
        return _validate_address(text)
    local_part, domain_part = match.groups()
    valid_domain_part = _validate_domain_part(domain_part)
    return valid_domain_part and local_part.casefold() + valid_domain_part


@lru_cache
def _validate_domain_part(domain_part: str) -> str | None:
    address = _validate_address("name" + domain_part)
    return address and address.removeprefix("name")


def _validate_address(text: str) -> str | None:
    try:
        return EMAIL_ADAPTER.validate_python(text)
    except ValidationError:
        return None
