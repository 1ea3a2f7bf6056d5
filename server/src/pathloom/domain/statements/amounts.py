"""Amounts as banks print them."""

import re
from decimal import Decimal

from babel.numbers import list_currencies

from pathloom.core.money import MAX_AMOUNT_MINOR, get_currency_exponent

CURRENCY_CODES = list_currencies()
# A plus sign, a currency code or symbol, or "CR". Any other character makes an amount unreadable.
AFFIX_PATTERN = re.compile(r"^[+A-Za-z$¢£¥₠-₿]{1,8}|[+A-Za-z$¢£¥₠-₿]{1,8}$")
AMOUNT_PATTERN = re.compile(
    r"""
    (?P<whole>\d{0,13} | [1-9]\d{0,2}(?P<separator>[.,])(?:\d{2,3}(?P=separator)){0,4}\d{3})
    (?:(?!(?P=separator))[.,](?P<fraction>\d{1,4}))?
    """,
    re.VERBOSE,
)
DEBIT_PATTERN = re.compile(r"^\D*[-−–(]|\d\s*[-−–]$|(?<![a-z])DR\b", re.IGNORECASE)
THOUSANDS_PATTERN = re.compile(r"(?<![\d.,])([1-9]\d{0,2})[.,](\d{3})(?![\d.,])")


def is_debit(text: str) -> bool:
    return DEBIT_PATTERN.search(text) is not None


def find_currency_code(text: str) -> str | None:
    words: list[str] = re.findall(r"[A-Z]+", text.upper())
    return next((word for word in words if word in CURRENCY_CODES), None)


def parse_statement_amount(text: str, currency: str) -> int | None:
    """Return minor units, or None if `text` is not an exact amount of `currency`.

    The one separator of "1,250" or "1.250" is a decimal mark only in a three-decimal currency.
    """
    exponent = get_currency_exponent(currency)
    # The period of an abbreviation such as "Ksh." is not a decimal mark.
    compact_text = re.sub(r"[\s'’]|(?<=[A-Za-z])\.", "", text)
    if exponent < 3:
        compact_text = THOUSANDS_PATTERN.sub(r"\1\2", compact_text)
    match = AMOUNT_PATTERN.fullmatch(AFFIX_PATTERN.sub("", compact_text))
    if match is None or not (match["whole"] or match["fraction"]):
        return None
    whole = re.sub(r"\D", "", match["whole"])
    amount_minor = Decimal(f"{whole}.{match['fraction'] or 0}").scaleb(exponent)
    is_valid = amount_minor == int(amount_minor) and amount_minor <= MAX_AMOUNT_MINOR
    return int(amount_minor) if is_valid else None
