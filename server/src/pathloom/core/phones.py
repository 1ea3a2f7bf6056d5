import re
from typing import Annotated

import phonenumbers

from pathloom.core.errors import InvalidInputError
from pathloom.core.schemas import SINGLE_LINE_PATTERN, constrain_text

# phonenumbers would turn letters into keypad digits, and a spreadsheet's ".0" into a last digit.
AMBIGUOUS_PHONE_PATTERN = re.compile(r"[A-Za-z]|^\+?\d+[.,]0{1,2}$")

PhoneText = Annotated[str, constrain_text(0, 40, SINGLE_LINE_PATTERN)]


class InvalidPhoneError(InvalidInputError):
    code = "invalid_phone"


def parse_phone(text: str, country: str | None) -> str | None:
    """Return `text` in E.164, or None if it is invalid. A national number needs `country`."""
    if AMBIGUOUS_PHONE_PATTERN.search(text):
        return None
    try:
        number = phonenumbers.parse(text, country)
    except phonenumbers.NumberParseException:
        return None
    if not phonenumbers.is_valid_number(number):
        return None
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)


def normalize_optional_phone(text: str | None, country: str | None) -> str | None:
    """Return `text` in E.164, or None if it is empty. Raise if it is invalid."""
    if not text:
        return None
    phone = parse_phone(text, country)
    if phone is None:
        raise InvalidPhoneError(f"phone is not a valid number for country {country}")
    return phone
