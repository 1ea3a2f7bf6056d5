import pytest
from hypothesis import given
from hypothesis import strategies as st

from pathloom.core.errors import DomainError
from pathloom.domain.rosters.parsing import parse_roster


def parse_rows(text, encoding="utf-8"):
    return parse_roster(text.encode(encoding), "GH").rows


def test_quoted_name_survives_byte_order_mark_and_crlf():
    [row] = parse_rows('name,email,phone\r\n"Diallo, Zoé",zoe@example.org,\r\n', "utf-8-sig")

    assert (row.full_name, row.email, row.phone) == ("Diallo, Zoé", "zoe@example.org", None)


@pytest.mark.parametrize(("delimiter", "encoding"), [(";", "cp1252"), ("\t", "utf-16")])
def test_excel_export_keeps_names_and_spreadsheet_row_numbers(delimiter, encoding):
    text = (
        "Class list, 2027||\r\nName|E-mail|Phone\r\nZoé Koné|zoe@example.org|\r\n"
        "||\r\n\r\nJosé Müller|jose@example.org|\r\n"
    )

    rows = parse_rows(text.replace("|", delimiter), encoding)

    assert [(row.row_number, row.full_name) for row in rows] == [
        (3, "Zoé Koné"),
        (6, "José Müller"),
    ]


@pytest.mark.parametrize(
    "text",
    [
        "Student's Full Name,Email Address\nAna Diallo,ana@example.org",
        "Surname,Other Names,Student Email\nDiallo,Ana,ana@example.org",
        "username,firstname,lastname,email\nx@example.com,Ana,Diallo,ana@example.org",
        "Nom,Prénom,Courriel\nDiallo,Ana,ana@example.org",
        "Nombre,Apellidos,Correo electrónico\nAna,Diallo,ana@example.org",
        "User Name,Display Name,Secondary Email\nana@example.org,Ana Diallo,",
        "Name,E-mail 1 - Label,E-mail 1 - Value\nAna Diallo,Home,ana@example.org",
        "Name,Parent Email,Email\nAna Diallo,parent@example.org,ana@example.org",
        'Name,Email\n"Ana\n Diallo",Ana <ANA@example.org>',
    ],
)
def test_header_spellings_give_the_same_candidate(text):
    [row] = parse_rows(text)

    assert (row.full_name, row.email) == ("Ana Diallo", "ana@example.org")


@pytest.mark.parametrize("full_name", ["ليلى مثال", "李小明", "Ọlá Ŵyn", "A <b>& Co", "=1+1"])
def test_name_stays_as_typed(full_name):
    [row] = parse_rows(f"name,email\n{full_name},ana@example.org")

    assert row.full_name == full_name


@pytest.mark.parametrize(
    ("phone_text", "expected"),
    [
        ("024 412 3456", ("+233244123456", None)),
        ("2.33244E+11", (None, "scientific_notation")),
        ("12345", (None, "invalid")),
        ("", (None, None)),
    ],
)
def test_phone_is_normalized_or_left_out_with_a_reason(phone_text, expected):
    [row] = parse_rows(f"name,email,phone\nAna,ana@example.org,{phone_text}")

    assert (row.phone, row.phone_warning) == expected


@pytest.mark.parametrize(
    ("line", "expected_code"),
    [
        ("Ana,ana.example.org,,", "invalid_email"),
        ("Ana,,,", "missing_email"),
        (",ana@example.org,,", "missing_name"),
        (f"{'A' * 121},ana@example.org,,", "invalid_name"),
        ("Ana,ana@example.org,Teacher,", "not_a_candidate"),
        (f"Ana,ana@example.org,,{'A' * 121}", "invalid_group"),
        ("Diallo, Ana,ana@example.org,student,Class 1", "too_many_cells"),
    ],
)
def test_invalid_row_is_reported(line, expected_code):
    rows = parse_rows(f"name,email,role,group\nBo,bo@example.org,student,\n{line}")

    assert (rows[1].row_number, rows[1].code) == (3, expected_code)


def test_password_that_shifts_into_the_email_column_is_not_echoed():
    rows = parse_rows("name,password,email,phone\nDiallo, Ana,Secret1,ana@example.org,")

    assert "Secret1" not in rows[0].model_dump_json()


def test_password_that_shifts_into_the_group_column_is_not_a_group():
    rows = parse_rows(
        "email,name,password,group\nbo@example.org,Bo,x,\nana@example.org,Diallo, Ana,Secret1,"
    )

    assert rows[1].code == "too_many_cells"


def test_delimiter_at_the_end_of_every_row_is_ignored():
    rows = parse_rows("email,name\nana@example.org,Ana,\nbo@example.org,Bo,")

    assert [row.full_name for row in rows] == ["Ana", "Bo"]


@pytest.mark.parametrize(
    ("text", "expected_code"),
    [
        ("", "roster_emails_missing"),
        ("name,phone\nAna,0244123456", "roster_emails_missing"),
        ("Name,Username,Password,Secondary Email\nAna,ana,P@ssword,", "roster_emails_missing"),
        ("Ana,ana@example.org", "roster_header_missing"),
        ("Name,Parent Email\nAna,parent@example.org", "roster_header_missing"),
        ("email\nana@example.org", "roster_names_missing"),
        ('name,email\n"Ana,ana@example.org\nBo,bo@example.org', "unreadable_file"),
        ("PK\x03\x04\x14\x00\x06\x00\x08\x00\x00\x00", "unreadable_file"),
        pytest.param(
            "name,email\n" + "A,a@example.org\n" * 2001, "roster_too_long", id="2001 rows"
        ),
    ],
)
def test_unusable_file_gets_one_error(text, expected_code):
    with pytest.raises(DomainError) as error_info:
        parse_rows(text)

    assert error_info.value.code == expected_code


@pytest.mark.parametrize(
    ("full_name", "encoding", "expected"),
    [("Zoé", "mac_roman", True), ("Zoé", "utf-8", False), ("Ana", "cp1252", False)],
)
def test_guessed_code_page_is_reported(full_name, encoding, expected):
    roster = parse_roster(f"name,email\n{full_name},a@example.org".encode(encoding), "GH")

    assert roster.has_legacy_encoding is expected


@given(st.lists(st.text("ab@.,/ +1", min_size=1).filter(lambda line: line.strip(", "))))
def test_every_nonempty_row_is_a_candidate_or_an_error(lines):
    rows = parse_rows("\n".join(["name,email,phone,group", "Bo,bo@example.org", *lines]))

    assert [row.row_number for row in rows] == list(range(2, len(lines) + 3))
