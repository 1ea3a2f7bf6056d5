import pytest
from hypothesis import given
from hypothesis import strategies as st

from pathloom.domain.payments.references import find_references
from pathloom.domain.statements.amounts import parse_statement_amount
from pathloom.domain.statements.errors import StatementColumnsMissingError, StatementTooLongError
from pathloom.domain.statements.parsing import parse_statement


def parse_text(text, encoding="utf-8"):
    return parse_statement(text.encode(encoding), "USD")


@pytest.mark.parametrize(
    ("text", "currency", "expected"),
    [
        ("20", "USD", 2000),
        ("12,5", "USD", 1250),
        ("+1,250.00", "USD", 125_000),
        ("1.250,00 €", "EUR", 125_000),
        ("1\u202f250,00", "EUR", 125_000),
        ("1'250.00 CR", "CHF", 125_000),
        ("1,25,000.00", "INR", 12_500_000),
        ("Ksh. 1,250", "KES", 125_000),
        ("2,505", "UGX", 2505),
        ("1.002.505", "UGX", 1_002_505),
        ("2505.00", "UGX", 2505),
        ("1.250", "KWD", 1250),
        ("1,250", "KWD", 1250),
        ("1,250.500", "KWD", 1_250_500),
        ("2505.50", "UGX", None),
        ("0.005", "USD", None),
        ("1.2.3", "USD", None),
        ("1,250,00", "USD", None),
        (".50", "USD", 50),
        ("$.50", "USD", 50),
        ("2.3E+11", "USD", None),
        ("twenty", "USD", None),
        ("#DIV/0!", "USD", None),
        ("—3.25", "USD", None),
        ("GH₵20.00", "GHS", 2000),
    ],
)
def test_amount_is_read_exactly_or_not_at_all(text, currency, expected):
    assert parse_statement_amount(text, currency) == expected


@given(st.integers(0, 10**12), st.sampled_from([",.", ".,", " ,", "'."]))
def test_printed_amount_is_read_back(amount_minor, separators):
    text = f"{amount_minor // 100:,}.{amount_minor % 100:02}"

    printed_text = text.translate(str.maketrans(",.", separators))

    assert parse_statement_amount(printed_text, "USD") == amount_minor


@pytest.mark.parametrize("text", ["PL7K2M9QXD", "fees pl-7k2m 9qxd thanks", "REF:PL7K2M9QXD/ACCRA"])
def test_reference_is_found_in_free_text(text):
    assert find_references(text) == {"PL7K2M9QXD"}


def test_ordinary_words_are_not_references():
    assert find_references("PLEASE PAY EMPLOYMENT PLACEMENT SUPPLIES") == set()


def test_european_export_with_a_title_is_read():
    text = (
        "Kontoauszug März\r\n\r\nBuchungstag;Verwendungszweck;Betrag;Währung\r\n"
        "01.03.2027;Gebühr PL7K2M9QXD;1.250,50;EUR\r\n"
    )

    [row] = parse_text(text, "cp1252")

    assert (row.row_number, row.references, row.amount, row.currency) == (
        4,
        ["PL7K2M9QXD"],
        125_050,
        "EUR",
    )


def test_currency_in_the_heading_overrides_the_accounts():
    assert parse_text("Details,Credit (GHS)\nPL7K2M9QXD,20.00")[0].currency == "GHS"


@pytest.mark.parametrize(
    "text",
    [
        "Details,Amount\nPL7K2M9QXD,-20.00",
        "Details,Amount\nPL7K2M9QXD,20.00-",
        "Details,Amount\nPL7K2M9QXD,(20.00)",
        "Details,Amount\nPL7K2M9QXD,20.00 DR",
        "Details,Debit,Credit\nPL7K2M9QXD,20.00,",
        "Details,Debit,Credit\nPL7K2M9QXD,20.00,0.00",
        "Details,Amount,Dr/Cr\nPL7K2M9QXD,20.00,DR",
        "Details,Amount,Dr/Cr\nPL7K2M9QXD,20.00,Dr.",
        "Details,Paid In,Transaction Status\nPL7K2M9QXD,20.00,Failed",
    ],
)
def test_money_that_did_not_come_in_is_left_out(text):
    assert parse_text(text) == []


@pytest.mark.parametrize("amount_text", ["20,50", "1,250.00"])
def test_amount_split_by_an_unquoted_comma_is_unreadable(amount_text):
    [row] = parse_text(f"Details,Amount\nPL7K2M9QXD,{amount_text}")

    assert row.amount is None


def test_identical_rows_without_an_id_are_two_transactions():
    first, second = parse_text("Details,Amount\nPL7K2M9QXD,20\nPL7K2M9QXD,20")

    assert first.external_ref != second.external_ref


def test_file_without_an_amount_column_is_refused():
    with pytest.raises(StatementColumnsMissingError):
        parse_text("name,email\nAna,ana@example.org")


def test_file_over_the_row_limit_is_refused():
    with pytest.raises(StatementTooLongError):
        parse_text("Details,Amount\n" + "Fees,20\n" * 5001)
