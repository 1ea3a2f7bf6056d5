"""Export and anonymization of the demo's people, who have used every feature."""

import pytest
from sqlalchemy import Text, cast, select

from pathloom.domain.ledger.models import LedgerEntry
from pathloom.domain.scoring.models import ScoreCount
from pathloom.migrations.metadata import load_metadata

pytestmark = pytest.mark.usefixtures("system_time")

CANDIDATE_EMAIL = "elodie@northgate.example"
EMAILS = [
    CANDIDATE_EMAIL,
    "kwame@northgate.example",
    "daniel@northgate.example",
    "ama@northgate.example",
]
PHONE = "+233209876543"


@pytest.fixture
def engine(demo_engine):
    return demo_engine


@pytest.fixture
def find_tables(fetch_all):
    async def find_tables_matching(pattern):
        return [
            table.name
            for table in load_metadata().sorted_tables
            if await fetch_all(
                select(table).where(cast(table.table_valued(), Text).regexp_match(pattern)).limit(1)
            )
        ]

    return find_tables_matching


@pytest.mark.parametrize("email", EMAILS)
async def test_name_email_and_phone_remain_in_no_table(
    find_member, sign_in, delete_account, find_tables, email
):
    member = await find_member(email)
    await (await sign_in(member)).put("/me", json={"fullName": member.full_name, "phone": PHONE})
    assert await find_tables(PHONE[1:]) == ["users", "memberships"]

    await delete_account(email)

    assert await find_tables(rf"\m({member.full_name}|{email}|{PHONE[1:]})") == []


@pytest.mark.parametrize("email", EMAILS)
async def test_no_feature_keeps_a_row_of_the_membership(
    find_member, delete_account, find_tables, email
):
    member = await find_member(email)

    await delete_account(email)

    assert set(await find_tables(str(member.id))) <= {"memberships", "audit_entries"}


@pytest.mark.parametrize("model", [ScoreCount, LedgerEntry])
async def test_benchmarks_and_balances_are_unchanged(delete_account, fetch_all, model):
    rows = select(cast(model.__table__.table_valued(), Text))
    expected_rows = set(await fetch_all(rows))

    await delete_account(CANDIDATE_EMAIL)

    assert set(await fetch_all(rows)) == expected_rows != set()


async def test_ledger_export_keeps_the_sales_of_a_deleted_payer(
    find_member, sign_in, delete_account
):
    admin_client = await sign_in(await find_member("ama@northgate.example"))
    expected_line_count = (await admin_client.get("/ledger-entries/export")).text.count("\n")

    await delete_account(CANDIDATE_EMAIL)

    assert (
        (await admin_client.get("/ledger-entries/export")).text.count("\n")
        == expected_line_count
        > 1
    )


async def test_export_covers_every_feature_that_a_candidate_used(find_member, sign_in):
    client = await sign_in(await find_member(CANDIDATE_EMAIL))

    sections = (await client.get("/me/data")).json()["sections"]

    assert {name for name, rows in sections.items() if not rows} == {
        "mentorProfiles",
        "sessionsAsMentor",
    }


async def test_export_of_a_new_user_holds_nothing_of_others(factory, sign_in):
    client = await sign_in(await factory.create_user())

    sections = (await client.get("/me/data")).json()["sections"]

    assert {name: len(rows) for name, rows in sections.items() if rows} == {
        "account": 1,
        "devices": 1,
    }
