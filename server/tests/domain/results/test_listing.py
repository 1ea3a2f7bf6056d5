import pytest

from tests.support.results import create_result_factory


@pytest.fixture
async def results(factory):
    return await create_result_factory(factory)


async def list_attempt_ids(client, **params):
    response = await client.get("/results", params=params)
    return [item["attemptId"] for item in response.json()["items"]]


async def test_results_page_from_newest_to_oldest(results, candidate, candidate_client):
    attempts = [await results.create_result(candidate, 3) for _ in range(3)]

    first_page = (await candidate_client.get("/results", params={"limit": 2})).json()

    assert await list_attempt_ids(candidate_client, cursor=first_page["nextCursor"]) == [
        str(attempts[0].id)
    ]


async def test_results_omit_unscored_attempts(results, candidate, candidate_client):
    await results.create_attempt(candidate)

    assert await list_attempt_ids(candidate_client) == []


async def test_results_filter_by_candidate(results, factory, institution, candidate, admin_client):
    attempt = await results.create_result(candidate, 3)
    await results.create_result(await factory.create_member(institution, "candidate"), 3)

    assert await list_attempt_ids(admin_client, candidateId=candidate.id) == [str(attempt.id)]


async def test_results_filter_by_assessment(results, factory, candidate, admin_client):
    attempt = await results.create_result(candidate, 3)
    await (await create_result_factory(factory)).create_result(candidate, 3)

    assert await list_attempt_ids(admin_client, assessmentId=attempt.assessment_id) == [
        str(attempt.id)
    ]


@pytest.mark.parametrize("search", ["diallo", "ZOE", "diallo zoé"])
async def test_results_filter_by_name(
    results, factory, institution, candidate, admin_client, search
):
    namesake = await factory.create_member(institution, "candidate", full_name="Zoé Diallo")
    attempt = await results.create_result(namesake, 3)
    await results.create_result(candidate, 3)

    assert await list_attempt_ids(admin_client, search=search) == [str(attempt.id)]


async def test_query_count_does_not_grow_with_results(
    results, candidate, candidate_client, executed_statements
):
    query_counts = []
    for _ in range(2):
        await results.create_result(candidate, 3)
        executed_statements.clear()
        await list_attempt_ids(candidate_client)
        query_counts.append(len(executed_statements))

    assert query_counts[0] == query_counts[1]


async def test_reported_assessments_of_a_group_have_a_result_in_it(
    results, factory, institution, candidate, admin_client
):
    group = await factory.create_group(institution)
    await results.create_result(
        await factory.create_member(institution, "candidate", groups=[group]), 3
    )
    await (await create_result_factory(factory)).create_result(candidate, 3)

    response = await admin_client.get("/reported-assessments", params={"groupId": group.id})

    assert [item["title"] for item in response.json()["items"]] == [results.assessment.title]
