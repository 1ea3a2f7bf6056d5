import pytest


@pytest.fixture
def url(assignment):
    return f"/assignments/{assignment.id}/participants"


async def fetch_names(client, url, **params):
    return [item["fullName"] for item in (await client.get(url, params=params)).json()["items"]]


async def test_stage_and_group_filters_combine(admin_client, url, groups, create_participant):
    await create_participant("Ana", groups[:1], state="paid")
    await create_participant("Bo", groups[:1], state="scored")
    await create_participant("Cy", groups[1:])

    assert await fetch_names(admin_client, url, stage="invited", groupId=str(groups[0].id)) == [
        "Ana"
    ]


async def test_search_treats_wildcards_as_text(admin_client, url, create_participant):
    await create_participant("Ana 100%")
    await create_participant("Bo")

    assert await fetch_names(admin_client, url, search="%") == ["Ana 100%"]


async def test_search_refuses_control_characters(admin_client, url):
    assert (await admin_client.get(url, params={"search": "a\x00"})).status_code == 422


async def test_anonymized_people_are_not_listed(admin_client, url, create_participant):
    await create_participant("Deleted", status="anonymized", state="scored")

    assert await fetch_names(admin_client, url) == []


async def test_manager_lists_only_their_scope(manager_client, url, groups, create_participant):
    await create_participant("Ana", groups[:1])
    await create_participant("Bo", groups[1:])

    assert await fetch_names(manager_client, url) == ["Ana"]


async def test_group_filter_outside_scope_is_not_found(
    manager_client, url, groups, create_participant
):
    await create_participant("Ana", groups)

    assert (await manager_client.get(url, params={"groupId": str(groups[1].id)})).status_code == 404


async def test_expired_filter_does_not_wait_for_the_expiry_job(
    admin_client, url, assignment, create_participant, clock
):
    await create_participant("Ana")
    clock.current_time = assignment.closes_at

    assert await fetch_names(admin_client, url, stage="expired") == ["Ana"]
