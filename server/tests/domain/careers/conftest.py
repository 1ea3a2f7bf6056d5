import pytest

from tests.support.results import INTEREST_KEYS, create_occupation, create_result_factory


@pytest.fixture
async def results(factory):
    return await create_result_factory(factory, INTEREST_KEYS)


@pytest.fixture
async def attempt(results, candidate):
    return await results.create_result(candidate, 3, 5, 2, 2, 1, 2)


@pytest.fixture
async def chemist(factory):
    return await create_occupation(factory, "Chemist", [3, 7, 2, 1, 1, 5])


@pytest.fixture
def list_matches(candidate_client, attempt):
    async def fetch_items(**params):
        response = await candidate_client.get(
            f"/attempts/{attempt.id}/career-matches", params=params
        )
        return response.json()["items"]

    return fetch_items


@pytest.fixture
def list_match_titles(list_matches):
    async def fetch_titles(**params):
        return [match["title"] for match in await list_matches(**params)]

    return fetch_titles


@pytest.fixture
def set_choice(candidate_client):
    async def send_choice(occupation_id, choice):
        return await candidate_client.put(
            f"/careers/{occupation_id}/choice", json={"choice": choice}
        )

    return send_choice


@pytest.fixture
def list_saved_titles(candidate_client, candidate):
    async def fetch_titles():
        response = await candidate_client.get(f"/candidates/{candidate.id}/saved-careers")
        return [career["title"] for career in response.json()["items"]]

    return fetch_titles
