import asyncio

import pytest

ANA_ROSTER = "name,email\nAna,ana@example.org"


@pytest.fixture
async def group(factory, institution):
    return await factory.create_group(institution, name="Campus A")


async def import_roster(client, group, text, *, is_dry_run=False):
    response = await client.post(
        f"/groups/{group.id}/roster-imports",
        params={"dryRun": is_dry_run},
        files={"file": ("roster.csv", text.encode())},
    )
    return response.json()


async def count_candidates_by_group(client):
    groups = (await client.get("/groups")).json()["items"]
    return {group["name"]: group["candidateCount"] for group in groups}


def build_group_roster(*group_paths):
    lines = [f"Person,p{index}@example.org,{path}" for index, path in enumerate(group_paths)]
    return "\n".join(["name,email,group", *lines])


async def test_import_creates_invited_candidates_in_the_group(admin_client, group):
    await import_roster(admin_client, group, ANA_ROSTER)

    [item] = (await admin_client.get("/candidates", params={"groupId": group.id})).json()["items"]

    assert (item["fullName"], item["status"]) == ("Ana", "invited")


async def test_import_mails_each_candidate(admin_client, group, deliver_mails):
    await import_roster(admin_client, group, ANA_ROSTER)

    [mail] = await deliver_mails()

    assert "ana@example.org" in mail["To"]


async def test_pending_institution_imports_without_sending_mail(factory, sign_in, deliver_mails):
    institution = await factory.create_institution(status="pending")
    client = await sign_in(await factory.create_member(institution, "admin"))

    result = await import_roster(client, await factory.create_group(institution), ANA_ROSTER)

    assert (len(result["candidates"]), await deliver_mails()) == (1, [])


async def test_preview_changes_nothing(admin_client, group):
    await import_roster(admin_client, group, build_group_roster("Class 1"), is_dry_run=True)

    assert await count_candidates_by_group(admin_client) == {"Campus A": 0}


async def test_preview_equals_the_import(admin_client, group):
    text = build_group_roster("Class 1", "") + "\nBo,bo.example.org,"

    preview = await import_roster(admin_client, group, text, is_dry_run=True)

    assert preview == await import_roster(admin_client, group, text)


async def test_duplicates_are_listed_and_skipped(admin_client, factory, institution, group):
    await factory.create_member(institution, "candidate", email="bo@example.org")

    result = await import_roster(
        admin_client, group, f"{ANA_ROSTER}\nAna, ANA@Example.org \nBo,BO@example.org"
    )

    assert [candidate["email"] for candidate in result["candidates"]] == ["ana@example.org"]
    assert [(error["code"], error["firstRowNumber"]) for error in result["errors"]] == [
        ("duplicate_in_file", 2),
        ("duplicate_in_institution", None),
    ]


async def test_candidate_of_another_institution_is_no_duplicate(admin_client, factory, group):
    other_institution = await factory.create_institution()
    await factory.create_member(other_institution, "candidate", email="ana@example.org")

    assert (await import_roster(admin_client, group, ANA_ROSTER))["errors"] == []


async def test_same_file_twice_at_once_adds_each_candidate_once(admin_client, group):
    text = build_group_roster("Class 1", "Class 1")

    results = await asyncio.gather(*(import_roster(admin_client, group, text) for _ in range(2)))

    assert sorted(len(result["candidates"]) for result in results) == [0, 2]


async def test_group_path_reuses_and_creates_groups(admin_client, factory, institution, group):
    await factory.create_group(institution, name="Year 12", parent=group)

    await import_roster(
        admin_client, group, build_group_roster("year 12/Class 1", "Year 12 / class 1", "")
    )

    counts = await count_candidates_by_group(admin_client)
    assert counts == {"Campus A": 3, "Year 12": 2, "Class 1": 2}


async def test_group_path_may_start_with_the_target(admin_client, group):
    await import_roster(admin_client, group, build_group_roster("Campus A", "Campus A/B/C"))

    assert await count_candidates_by_group(admin_client) == {"Campus A": 2, "B": 1, "C": 1}


async def test_group_path_below_level_five_creates_no_group(admin_client, group):
    result = await import_roster(admin_client, group, build_group_roster("B/C/D/E/F"))

    assert (result["errors"][0]["code"], result["newGroupNames"]) == ("group_too_deep", [])


async def test_manager_import_creates_no_group(sign_in, factory, institution, group):
    manager = await factory.create_member(institution, "group_manager", groups=[group])

    result = await import_roster(await sign_in(manager), group, build_group_roster("Class 9"))

    assert result["errors"][0]["code"] == "unknown_group"


async def test_group_outside_scope_is_not_found(sign_in, factory, institution, group):
    manager = await factory.create_member(institution, "group_manager")

    assert (await import_roster(await sign_in(manager), group, ANA_ROSTER))["code"] == "not_found"


async def test_query_count_does_not_grow_with_rows(admin_client, group, executed_statements):
    query_counts = []
    for row_count in (2, 2000):
        lines = [
            f"Person,p{row_count}-{index}@example.org,Year {row_count}/Class {index % 50}"
            for index in range(row_count)
        ]
        executed_statements.clear()
        result = await import_roster(admin_client, group, "\n".join(["name,email,group", *lines]))
        assert len(result["candidates"]) == row_count
        query_counts.append(len(executed_statements))

    assert query_counts[0] == query_counts[1]
