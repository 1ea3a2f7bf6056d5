from collections import Counter

import pytest

from pathloom.core.errors import InvalidInputError
from pathloom.domain.careers.interests import Interest, find_top_interests
from pathloom.domain.careers.models import EducationLevel
from pathloom.domain.careers.occupation_files import read_onet_occupations, read_starter_occupations
from pathloom.domain.careers.occupations import import_occupations, load_starter_occupations

INTEREST_FILE_NAME = "Career Interest Types.txt"


def write_table(path, *rows):
    path.write_bytes("".join("\t".join(row) + "\r\n" for row in rows).encode())


def replace_text(path, old_text, new_text):
    path.write_bytes(path.read_bytes().replace(old_text.encode(), new_text.encode()))


@pytest.fixture
def onet_directory(tmp_path):
    ratings = zip(Interest, ["4.10", "6.90", "2.00", "1.50", "1.20", "3.00"], strict=True)
    write_table(
        tmp_path / "Occupation Data.txt",
        ["Title", "O*NET-SOC Code", "Description"],
        ["Cloud Counters", "00-0001.00", '"Cumulus" first, then the rest.'],
        ["Unrated Workers", "00-0002.00", "Have no ratings."],
    )
    write_table(tmp_path / "Job Zones.txt", ["O*NET-SOC Code", "Job Zone"], ["00-0001.00", "3"])
    write_table(
        tmp_path / INTEREST_FILE_NAME,
        ["O*NET-SOC Code", "Element Name", "Scale ID", "Data Value"],
        *(["00-0001.00", interest.title(), "OI", rating] for interest, rating in ratings),
        ["00-0001.00", "First Interest High-Point", "IH", "2.00"],
    )
    (tmp_path / "Read Me.txt").write_text("O*NET 99.1 Database\n")
    return tmp_path


@pytest.fixture
def run_import(begin_transaction, onet_directory):
    async def import_directory():
        async with begin_transaction() as db_session:
            return await import_occupations(db_session, onet_directory)

    return import_directory


def test_starter_list_covers_every_interest():
    counts = Counter(find_top_interests(record.ratings)[0] for record in read_starter_occupations())

    assert min(counts[interest] for interest in Interest) >= 12


def test_starter_list_covers_every_education_level():
    counts = Counter(record.education_level for record in read_starter_occupations())

    assert min(counts[level] for level in EducationLevel) >= 15


async def test_starter_list_loads_once(begin_transaction):
    async with begin_transaction() as db_session:
        counts = [await load_starter_occupations(db_session) for _ in range(2)]

    assert counts == [len(read_starter_occupations()), 0]


def test_reader_skips_unrated_occupations(onet_directory):
    assert [record.title for record in read_onet_occupations(onet_directory)] == ["Cloud Counters"]


def test_reader_keeps_quotation_marks(onet_directory):
    assert read_onet_occupations(onet_directory)[0].description == '"Cumulus" first, then the rest.'


def test_reader_accepts_the_older_interest_file_name(onet_directory):
    (onet_directory / INTEREST_FILE_NAME).rename(onet_directory / "Interests.txt")

    assert len(read_onet_occupations(onet_directory)) == 1


def test_reader_names_a_missing_file(onet_directory):
    (onet_directory / "Job Zones.txt").unlink()

    with pytest.raises(InvalidInputError, match="Job Zones"):
        read_onet_occupations(onet_directory)


@pytest.mark.parametrize(
    ("old_text", "new_text", "expected_message"),
    [
        ("Data Value", "Value", "lacks the columns"),
        ("6.90", "7.10", "00-0001.00 has invalid ratings.investigative"),
        ("Social\tOI", "Social\tIH", "00-0001.00 has invalid ratings"),
        ("\tOI", "\tIH", "no occupation with OI ratings"),
    ],
)
def test_reader_explains_malformed_ratings(onet_directory, old_text, new_text, expected_message):
    replace_text(onet_directory / INTEREST_FILE_NAME, old_text, new_text)

    with pytest.raises(InvalidInputError, match=expected_message):
        read_onet_occupations(onet_directory)


async def test_import_replaces_the_listed_occupations(chemist, run_import, list_match_titles):
    await run_import()

    assert await list_match_titles() == ["Cloud Counters"]


async def test_imported_occupation_carries_the_credit(run_import, list_matches):
    await run_import()

    [match] = await list_matches()
    assert "O*NET 99.1 Database by the U.S. Department of Labor" in match["credit"]


async def test_import_keeps_a_saved_career_that_it_replaces(
    chemist, set_choice, run_import, list_saved_titles
):
    await set_choice(chemist.id, "saved")

    await run_import()

    assert await list_saved_titles() == ["Chemist"]


async def test_second_import_updates_a_saved_career(
    onet_directory, run_import, list_matches, set_choice, list_saved_titles
):
    await run_import()
    await set_choice((await list_matches())[0]["id"], "saved")
    replace_text(onet_directory / "Occupation Data.txt", "Cloud Counters", "Sky Watchers")

    await run_import()

    assert await list_saved_titles() == ["Sky Watchers"]
