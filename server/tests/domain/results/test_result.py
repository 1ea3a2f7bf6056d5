from base64 import b64encode

import pytest

from pathloom.domain.attempts.models import AttemptState
from tests.support.results import INTEREST_KEYS, create_occupation, create_result_factory


@pytest.fixture
async def results(factory):
    return await create_result_factory(factory, ["social", "artistic"])


async def get_result(client, attempt):
    response = await client.get(f"/attempts/{attempt.id}/result")
    return response.raise_for_status().json()


def pick_scale_field(result, field_name):
    return {scale["key"]: scale[field_name] for scale in result["scales"]}


async def test_result_lists_scores_in_scale_order(results, candidate, candidate_client):
    attempt = await results.create_result(candidate, 4.5, 2)

    result = await get_result(candidate_client, attempt)

    assert list(pick_scale_field(result, "score").items()) == [("social", 4.5), ("artistic", 2)]


async def test_recommendation_follows_the_band(results, candidate, candidate_client):
    attempt = await results.create_result(candidate, 4.5, 2)

    result = await get_result(candidate_client, attempt)

    assert pick_scale_field(result, "recommendation") == {
        "social": "high social advice",
        "artistic": "low artistic advice",
    }


async def test_29_attempts_give_a_count_but_no_comparison(results, candidate, candidate_client):
    attempt = await results.create_result(candidate, 4, 2)
    await results.extend_benchmark(28, 3, 3)

    result = await get_result(candidate_client, attempt)

    assert result["benchmark"]["attemptCount"] == 29
    assert {(scale["percentile"], scale["benchmarkMean"]) for scale in result["scales"]} == {
        (None, None)
    }


async def test_early_result_gains_percentiles_at_30_attempts(results, candidate, candidate_client):
    attempt = await results.create_result(candidate, 4, 2)
    await results.extend_benchmark(29, 3, 3)

    result = await get_result(candidate_client, attempt)

    assert pick_scale_field(result, "percentile") == {"social": 98, "artistic": 2}


@pytest.mark.parametrize(("attempt_count", "expected"), [(199, True), (200, False)])
async def test_benchmark_is_provisional_below_200(
    results, candidate, candidate_client, attempt_count, expected
):
    attempt = await results.create_result(candidate, 4, 2)
    await results.extend_benchmark(attempt_count - 1, 3, 3)

    result = await get_result(candidate_client, attempt)

    assert result["benchmark"]["isProvisional"] is expected


async def test_benchmark_means_pair_by_key_when_stored_in_another_order(
    results, candidate, candidate_client
):
    attempt = await results.create_result(candidate, 5, 1)
    await results.extend_benchmark(29, 5, 1)

    result = await get_result(candidate_client, attempt)

    assert pick_scale_field(result, "benchmarkMean") == {"social": 5, "artistic": 1}


async def test_total_is_omitted_where_it_means_nothing(results, candidate, candidate_client):
    attempt = await results.create_result(candidate, 4, 2)

    assert (await get_result(candidate_client, attempt))["total"] is None


async def test_total_has_its_own_percentile(factory, candidate, candidate_client):
    results = await create_result_factory(factory, ["logic", "numbers"], has_total_score=True)
    attempt = await results.create_result(candidate, 4, 2)
    await results.extend_benchmark(29, 3, 3)

    total = (await get_result(candidate_client, attempt))["total"]

    assert (total["score"], total["percentile"]) == (3, 50)


async def test_retake_carries_the_scores_just_before_it(results, candidate, candidate_client):
    await results.create_result(candidate, 1, 1)
    await results.create_result(candidate, 2, 3)
    retake = await results.create_result(candidate, 4, 4)
    await results.create_result(candidate, 5, 5)

    result = await get_result(candidate_client, retake)

    assert pick_scale_field(result, "previousScore") == {"social": 2, "artistic": 3}


async def test_only_staff_see_the_identical_answers_flag(
    results, candidate, candidate_client, admin_client
):
    attempt = await results.create_result(candidate, 3, 3, has_identical_answers=True)

    assert (await get_result(admin_client, attempt))["hasIdenticalAnswers"] is True
    assert (await get_result(candidate_client, attempt))["hasIdenticalAnswers"] is False


async def test_unscored_attempt_has_no_result(results, candidate, candidate_client):
    attempt = await results.create_attempt(candidate, state=AttemptState.SUBMITTED)

    response = await candidate_client.get(f"/attempts/{attempt.id}/result")

    assert response.status_code == 404


async def test_interest_result_includes_top_careers(factory, candidate, candidate_client):
    results = await create_result_factory(factory, INTEREST_KEYS)
    attempt = await results.create_result(candidate, 1, 5, 1, 1, 1, 1)
    await create_occupation(factory, "Chemist", [2, 7, 2, 1, 1, 3])

    result = await get_result(candidate_client, attempt)

    assert [career["title"] for career in result["topCareers"]] == ["Chemist"]


async def test_flat_interest_result_has_no_top_scale(factory, candidate, candidate_client):
    results = await create_result_factory(factory, INTEREST_KEYS)
    attempt = await results.create_result(candidate, 3, 3.2, 3, 3, 3, 3)

    assert (await get_result(candidate_client, attempt))["topScaleNames"] == []


async def test_report_logo_is_a_data_uri(factory, sign_in):
    institution = await factory.create_institution(logo_png=b"image")
    client = await sign_in(await factory.create_member(institution, "candidate"))

    response = await client.get("/report-logo")

    assert response.json() == {"dataUri": f"data:image/png;base64,{b64encode(b'image').decode()}"}
