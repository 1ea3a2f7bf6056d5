"""Export and anonymization of the demo's people, who have used every feature."""

import pytest
from sqlalchemy import Text, cast, select

from pathloom.domain.assignments.models import AssignmentDraft
from pathloom.domain.auth.models import RecoveryCode
from pathloom.domain.connections.models import Connection
from pathloom.domain.ledger.models import LedgerEntry
from pathloom.domain.privacy.export_sections import select_export_sections
from pathloom.domain.scoring.models import ScoreCount
from pathloom.domain.users.models import User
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
CREDENTIAL_TABLES = {"mailed_codes", "recovery_codes"}
PERSONAL_TABLES = {
    table.name
    for table in load_metadata().sorted_tables
    if any(key.column.table.name in ("users", "memberships") for key in table.foreign_keys)
}


@pytest.fixture
def engine(demo_engine):
    return demo_engine


@pytest.fixture(autouse=True)
async def use_remaining_features(
    system_time, find_member, sign_in, factory, fetch_all, deliver_mails
):
    """Adds the rows that the demo data lacks."""
    candidate = await find_member(CANDIDATE_EMAIL)
    client = await sign_in(candidate)
    connection_ids = await fetch_all(
        select(Connection.id).filter_by(candidate_id=candidate.id, status="active")
    )
    await client.post(
        f"/conversations/{connection_ids[0]}/report", json={"reason": f"By {candidate.full_name}"}
    )
    await client.post("/auth/password/forgot", json={"email": CANDIDATE_EMAIL})
    await deliver_mails()
    await factory.save_rows(RecoveryCode(user_id=candidate.user_id, code_hash="hash"))
    admin = await find_member("ama@northgate.example")
    draft = AssignmentDraft(
        institution_id=admin.institution_id,
        author_id=admin.id,
        idempotency_key="term-1",
        assessment_id=(await factory.create_assessment()).id,
        content={},
        saved_at=factory.clock.current_time,
    )
    await factory.save_rows(draft)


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


async def test_deleted_people_have_a_row_in_every_personal_table(find_member, find_tables):
    """A new feature fails here until the tests below cover it."""
    members = [await find_member(email) for email in EMAILS]

    table_names = await find_tables("|".join(f"{member.id}|{member.user_id}" for member in members))

    assert PERSONAL_TABLES - set(table_names) == set()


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
async def test_no_feature_keeps_a_row_of_the_person(
    find_member, delete_account, find_tables, email
):
    member = await find_member(email)

    await delete_account(email)

    table_names = await find_tables(f"{member.id}|{member.user_id}")
    assert set(table_names) <= {"users", "memberships", "institutions", "audit_entries"}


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


def test_export_reads_every_personal_table_but_the_credentials():
    sql = " ".join(map(str, select_export_sections(User()).values()))

    assert {name for name in PERSONAL_TABLES if f" {name}." not in sql} == CREDENTIAL_TABLES


async def test_every_export_section_has_rows_for_some_role(find_member, sign_in):
    clients = [await sign_in(await find_member(email)) for email in EMAILS]

    exports = [(await client.get("/me/data")).json()["sections"] for client in clients]

    assert [name for name in exports[0] if not any(export[name] for export in exports)] == []


async def test_export_of_a_new_user_holds_nothing_of_others(factory, sign_in):
    client = await sign_in(await factory.create_user())

    sections = (await client.get("/me/data")).json()["sections"]

    assert {name: len(rows) for name, rows in sections.items() if rows} == {
        "account": 1,
        "devices": 1,
    }
