import pytest
from hypothesis import example, given
from hypothesis import strategies as st

from pathloom.core.csv_files import decode_text_file, read_csv_rows
from pathloom.core.errors import UnreadableFileError


@given(st.text(st.characters(codec="utf-8", exclude_characters="\x00\ufeff")))
@example("text,scale\n" + "毕冲措淮" * 5 + ",Curiosity\nAt a café,Calmness")
def test_utf8_text_is_never_read_as_another_encoding(text):
    assert decode_text_file(text.encode()) == text


def test_semicolons_win_over_commas_inside_cells():
    content = b"Name;Email\nDiallo, Ana, Jr;ana@example.org"

    assert read_csv_rows(content)[1] == ["Diallo, Ana, Jr", "ana@example.org"]


def test_decomposed_accents_are_composed():
    assert read_csv_rows("Cre\u0301ativite\u0301".encode()) == [["Créativité"]]


def test_unclosed_quotation_mark_is_refused():
    with pytest.raises(UnreadableFileError):
        read_csv_rows(b'name\n"Ana\nBo')
