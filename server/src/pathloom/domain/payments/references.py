"""The short reference that a payer types into a transfer."""

import re

from pathloom.domain.codes.service import generate_code

PREFIX = "PL"
# Without vowels, so that no word reads as a reference, and without look-alikes such as 0 and O.
ALPHABET = "23456789BCDFGHJKMNPQRTVWXY"
RANDOM_LENGTH = 8

REFERENCE_PATTERN = re.compile(rf"{PREFIX}(?:[\s-]?[{ALPHABET}]){{{RANDOM_LENGTH}}}")


def generate_reference() -> str:
    return PREFIX + generate_code(RANDOM_LENGTH, ALPHABET)


def find_references(text: str) -> set[str]:
    """Find references in free `text`, in any case and with spaces or hyphens inside."""
    return {re.sub(r"[\s-]", "", match) for match in REFERENCE_PATTERN.findall(text.upper())}
