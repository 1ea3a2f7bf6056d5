import pytest


@pytest.fixture
def request_career(admin_client, candidate, chemist):
    async def send_request(**params):
        return await admin_client.get(
            f"/candidates/{candidate.id}/careers/{chemist.id}", params=params
        )

    return send_request


async def test_career_compares_both_profiles_on_one_range(attempt, request_career):
    career = (await request_career()).json()

    assert career["comparisons"][0] == {
        "interest": "realistic",
        "occupationRatio": pytest.approx(1 / 3),
        "candidateRatio": 0.5,
    }


async def test_career_compares_with_the_requested_attempt(
    attempt, results, candidate, request_career
):
    await results.create_result(candidate, 1, 1, 5, 5, 5, 1)

    assert (await request_career(attemptId=attempt.id)).json()["fitLevel"] == "best"


async def test_negative_fit_of_the_latest_result_is_withheld(
    attempt, results, candidate, request_career
):
    await results.create_result(candidate, 1, 1, 5, 5, 5, 1)

    career = (await request_career()).json()

    assert (career["fitLevel"], career["correlation"]) == (None, None)


async def test_career_opens_without_an_interest_result(request_career):
    career = (await request_career()).json()

    assert {comparison["candidateRatio"] for comparison in career["comparisons"]} == {None}


async def test_attempt_of_another_candidate_is_refused(
    factory, institution, results, request_career
):
    other_candidate = await factory.create_member(institution, "candidate")
    other_attempt = await results.create_result(other_candidate, 1, 5, 1, 1, 1, 1)

    assert (await request_career(attemptId=other_attempt.id)).status_code == 404
