from datetime import timedelta
from uuid import uuid4

import pytest

from pathloom.domain.attempts.models import Attempt
from pathloom.domain.candidates.schemas import CandidateStatus
from pathloom.domain.candidates.status_filter import MAX_PRESELECTED_COUNT
from pathloom.domain.memberships.models import Membership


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


@pytest.mark.parametrize("character", ["%", "_", "\\"])
async def test_search_treats_wildcards_as_text(admin_client, create_candidate, character):
    await create_candidate(full_name="Ana")
    await create_candidate(full_name=f"Bo{character}")

    assert await list_names(admin_client, search=character) == [f"Bo{character}"]


async def test_search_with_a_control_character_is_refused(admin_client):
    response = await admin_client.get("/candidates", params={"search": "a\x00"})

    assert response.status_code == 422


async def test_deactivated_candidate_is_listed_only_on_request(admin_client, create_candidate):
    await create_candidate(full_name="Ana", status="deactivated")

    assert await list_names(admin_client) == []
    assert await list_names(admin_client, status="deactivated") == ["Ana"]


async def test_list_omits_anonymized_candidates(admin_client, create_candidate):
    await create_candidate(status="anonymized")

    assert await list_names(admin_client, includesDeactivated=True) == []


async def test_list_omits_other_institutions(admin_client, factory):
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


@pytest.fixture(
    params=[
        ([], "joined"),
        ([("cancelled", -1, 7)], "joined"),
        ([("invited", 1, 7)], "joined"),
        ([("paid", -1, 7), ("scored", -1, 9)], "not_started"),
        ([("started", -1, 7), ("invited", -1, 9)], "started"),
        ([("expired", -9, -5), ("scored", -1, 7)], "completed"),
        ([("scored", -9, -5), ("started", -9, -1)], "expired"),
    ],
)
async def expected_status(request, factory, institution, candidate, clock):
    """Give `candidate` the attempts of one case, and return the status that they imply."""
    attempts, status = request.param
    subscription = await factory.create_subscription(institution)
    for state, opening_day, closing_day in attempts:
        assignment = await factory.create_assignment(
            subscription,
            opens_at=clock.current_time + timedelta(days=opening_day),
            closes_at=clock.current_time + timedelta(days=closing_day),
        )
        await factory.create_attempt(assignment, candidate, state=state)
    return status


async def test_status_follows_the_most_relevant_attempt(admin_client, expected_status):
    [item] = await list_candidates(admin_client)

    assert item["status"] == expected_status


async def test_only_the_filter_for_their_status_lists_a_candidate(admin_client, expected_status):
    statuses = [
        status for status in CandidateStatus if await list_candidates(admin_client, status=status)
    ]

    assert statuses == [expected_status]


async def test_candidate_is_counted_under_their_status(admin_client, expected_status):
    counts = (await admin_client.get("/candidate-counts")).json()

    assert counts["statuses"] == [{"status": expected_status, "count": 1}]


async def test_counts_take_a_status_filter(admin_client, candidate):
    counts = (await admin_client.get("/candidate-counts?status=joined")).json()

    assert counts["statuses"] == [{"status": "joined", "count": 1}]


async def test_status_filter_finds_more_candidates_than_are_preselected(
    admin_client, factory, institution, clock
):
    assignment = await factory.create_assignment(await factory.create_subscription(institution))
    candidate_ids = [uuid4() for _ in range(MAX_PRESELECTED_COUNT + 2)]
    user = await factory.create_user()
    shared_values = {"institution_id": institution.id, "created_at": clock.current_time}
    member_values = {"user_id": user.id, "role": "candidate", "status": "active", "full_name": "A"}
    attempt_values = {"assignment_id": assignment.id, "assessment_id": assignment.assessment_id}
    await factory.save_rows(
        *(
            Membership(id=candidate_id, email=candidate_id.hex, **member_values, **shared_values)
            for candidate_id in candidate_ids
        )
    )
    await factory.save_rows(
        *(
            Attempt(candidate_id=candidate_id, state="started", **attempt_values, **shared_values)
            for candidate_id in candidate_ids
        )
    )

    response = await admin_client.get("/candidate-ids", params={"status": "started"})

    assert len(response.json()["candidateIds"]) == len(candidate_ids)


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
