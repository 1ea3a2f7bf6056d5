import pytest

from pathloom.core.phones import parse_phone


@pytest.mark.parametrize(
    "text",
    ["024 412 3456", "244123456", "233244123456", "00233244123456", "'+233 (24) 412-3456"],
)
def test_spellings_of_one_number_give_the_same_result(text):
    assert parse_phone(text, "GH") == "+233244123456"


@pytest.mark.parametrize(
    ("text", "country"),
    [
        ("2.33244E+11", "GH"),
        ("024 412", "GH"),
        ("024 412 ABCD", "GH"),
        ("30123456.0", "DE"),
        ("024 412 3456", None),
    ],
)
def test_no_digit_is_guessed(text, country):
    assert parse_phone(text, country) is None
