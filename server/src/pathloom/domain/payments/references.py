"""The short reference that a payer types into a transfer."""

import re
import secrets

PREFIX = "PL"
# Without vowels, so that no word reads as a reference, and without look-alikes such as 0 and O.
ALPHABET = "23456789BCDFGHJKMNPQRTVWXY"
RANDOM_LENGTH = 8

REFERENCE_PATTERN = re.compile(rf"{PREFIX}(?:[\s-]?[{ALPHABET}]){{{RANDOM_LENGTH}}}")


def generate_reference() -> str:
    return PREFIX + "".join(secrets.choice(ALPHABET) for _ in range(RANDOM_LENGTH))


def find_references(text: str) -> set[str]:
    """Find references in free `text`, in any case and with spaces or hyphens inside."""
    return {re.sub(r"[\s-]", "", match) for match in REFERENCE_PATTERN.findall(text.upper())}
