from hypothesis import given, settings
from hypothesis import strategies as st
from pydantic import ValidationError

from pathloom.domain.rosters.emails import EMAIL_ADAPTER, parse_email

DOMAINS = [
    "Example.org",
    "münchen.de",
    "xn--mnchen-3ya.de",
    "example",
    "a..org",
    "a_b.org",
    "a.test",
]


@settings(deadline=None)
@given(st.text("aZ9_.+-é @", max_size=70), st.sampled_from(DOMAINS))
def test_address_is_parsed_as_the_api_parses_it(local_part, domain):
    address = f"{local_part}@{domain}"
    try:
        expected = EMAIL_ADAPTER.validate_python(address)
    except ValidationError:
        expected = None

    assert parse_email(address) == expected
