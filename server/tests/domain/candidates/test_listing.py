from datetime import timedelta

import pytest


async def list_candidates(client, **query):
    return (await client.get("/candidates", params=query)).json()["items"]


async def list_names(client, **query):
    return [item["fullName"] for item in await list_candidates(client, **query)]


async def test_group_lists_candidates_of_descendants_once(
    admin_client, create_candidate, campus, class_group
):
    await create_candidate(full_name="Ana", groups=[campus, class_group])
    await create_candidate(full_name="Bo", groups=[class_group])
    await create_candidate(full_name="Cy")

    assert await list_names(admin_client, groupId=campus.id) == ["Ana", "Bo"]


async def test_admin_finds_candidates_without_a_group(admin_client, create_candidate, campus):
    await create_candidate(full_name="Ana", groups=[campus])
    await create_candidate(full_name="Bo")

    assert await list_names(admin_client, isUngrouped=True) == ["Bo"]


async def test_next_page_continues_in_alphabetical_order(admin_client, create_candidate):
    for full_name in ["Zoé", "Élodie", "Femi"]:
        await create_candidate(full_name=full_name)
    first_page = (await admin_client.get("/candidates", params={"limit": 1})).json()

    assert await list_names(admin_client, cursor=first_page["nextCursor"]) == ["Femi", "Zoé"]


@pytest.mark.parametrize("search", ["elodie", "ÉLO", "mensah élodie", "em42@"])
async def test_search_ignores_case_accents_and_word_order(admin_client, create_candidate, search):
    await create_candidate(full_name="Élodie Mensah", email="em42@example.org")
    await create_candidate(full_name="Yaw Mensah")

    assert await list_names(admin_client, search=search) == ["Élodie Mensah"]


async def test_search_treats_wildcards_as_text(admin_client, candidate):
    assert await list_names(admin_client, search="%") == []


async def test_search_with_a_control_character_is_refused(admin_client):
    response = await admin_client.get("/candidates", params={"search": "a\x00"})

    assert response.status_code == 422


async def test_deactivated_candidate_is_listed_only_on_request(admin_client, create_candidate):
    await create_candidate(full_name="Ana", status="deactivated")

    assert await list_names(admin_client) == []
    assert await list_names(admin_client, status="deactivated") == ["Ana"]


async def test_list_omits_anonymized_and_other_institutions(
    admin_client, factory, create_candidate
):
    await create_candidate(status="anonymized")
    await factory.create_member(await factory.create_institution(), "candidate")

    assert await list_names(admin_client, includesDeactivated=True) == []


async def test_manager_lists_only_own_scope(manager_client, create_candidate, campus, class_group):
    await create_candidate(full_name="Ana", groups=[campus])
    await create_candidate(full_name="Bo", groups=[class_group])
    await create_candidate(full_name="Cy")

    assert await list_names(manager_client) == ["Bo"]


@pytest.mark.parametrize("path", ["/candidates", "/candidate-ids", "/candidate-counts"])
async def test_group_outside_scope_is_not_found(manager_client, campus, path):
    response = await manager_client.get(path, params={"groupId": campus.id})

    assert response.status_code == 404


@pytest.mark.parametrize(
    ("attempts", "expected_status"),
    [
        ([], "joined"),
        ([("cancelled", -1, 7)], "joined"),
        ([("invited", 1, 7)], "joined"),
        ([("paid", -1, 7), ("scored", -1, 9)], "not_started"),
        ([("started", -1, 7), ("invited", -1, 9)], "started"),
        ([("expired", -9, -5), ("scored", -1, 7)], "completed"),
        ([("scored", -9, -5), ("started", -9, -1)], "expired"),
    ],
)
async def test_status_follows_the_most_relevant_attempt(
    admin_client, factory, institution, candidate, clock, attempts, expected_status
):
    subscription = await factory.create_subscription(institution)
    for state, opening_day, closing_day in attempts:
        assignment = await factory.create_assignment(
            subscription,
            opens_at=clock.current_time + timedelta(days=opening_day),
            closes_at=clock.current_time + timedelta(days=closing_day),
        )
        await factory.create_attempt(assignment, candidate, state=state)

    [item] = await list_candidates(admin_client)

    assert item["status"] == expected_status


async def test_counts_group_candidates_by_status(admin_client, create_candidate):
    for status in ["invited", "invited", "active", "deactivated"]:
        await create_candidate(status=status)

    assert (await admin_client.get("/candidate-counts")).json() == {
        "totalCount": 3,
        "statuses": [
            {"status": "invited", "count": 2},
            {"status": "joined", "count": 1},
            {"status": "deactivated", "count": 1},
        ],
    }


async def test_id_list_applies_the_filter(admin_client, create_candidate):
    invited_candidate = await create_candidate(status="invited")
    await create_candidate()

    response = await admin_client.get("/candidate-ids", params={"status": "invited"})

    assert response.json() == {"candidateIds": [str(invited_candidate.id)]}
