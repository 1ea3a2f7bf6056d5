from decimal import Decimal
from statistics import correlation

import pytest

from pathloom.domain.careers.interests import classify_fit
from pathloom.domain.careers.models import EducationLevel
from tests.support.results import create_occupation, create_result_factory


@pytest.mark.parametrize(
    ("value", "expected"),
    [
        ("0.729", "best"),
        ("0.7289", "great"),
        ("0.608", "great"),
        ("0.6079", "good"),
        ("0", "good"),
        ("-0.0001", None),
    ],
)
def test_fit_levels_start_at_their_thresholds(value, expected):
    assert classify_fit(Decimal(value)) == expected


async def test_match_has_the_pearson_correlation(chemist, list_matches):
    [match] = await list_matches()

    assert match["correlation"] == pytest.approx(
        correlation([3, 5, 2, 2, 1, 2], [3, 7, 2, 1, 1, 5])
    )


async def test_match_names_the_shared_top_interests(chemist, list_matches):
    [match] = await list_matches()

    assert match["sharedInterests"] == ["investigative"]


async def test_matches_page_best_first(
    factory, chemist, attempt, candidate_client, list_match_titles
):
    await create_occupation(factory, "Physicist", [4, 7, 3, 2, 1, 2])
    await create_occupation(factory, "Builder", [7, 3, 2, 2, 2, 4])

    response = await candidate_client.get(f"/attempts/{attempt.id}/career-matches?limit=1")

    assert await list_match_titles(cursor=response.json()["nextCursor"]) == ["Chemist", "Builder"]


async def test_negative_match_is_never_listed(factory, list_match_titles):
    await create_occupation(factory, "Seller", [1, 1, 3, 4, 7, 4])

    assert await list_match_titles(search="Seller") == []


async def test_occupation_with_equal_ratings_is_not_listed(factory, list_match_titles):
    await create_occupation(factory, "Generalist", [3.3] * 6)

    assert await list_match_titles() == []


async def test_equal_correlations_are_marked_as_tied(factory, chemist, list_matches):
    await create_occupation(factory, "Narrow", [2, 3, 1, 1, 1, 1])
    await create_occupation(factory, "Wide", [4, 7, 1, 1, 1, 1])

    ties = {match["title"]: match["isTied"] for match in await list_matches()}

    assert ties == {"Narrow": True, "Wide": True, "Chemist": False}


async def test_tie_is_marked_across_a_page_boundary(
    factory, attempt, candidate_client, list_matches
):
    await create_occupation(factory, "Narrow", [2, 3, 1, 1, 1, 1])
    await create_occupation(factory, "Wide", [4, 7, 1, 1, 1, 1])
    response = await candidate_client.get(f"/attempts/{attempt.id}/career-matches?limit=1")

    [match] = await list_matches(cursor=response.json()["nextCursor"])

    assert match["isTied"]


@pytest.mark.parametrize(("highest_score", "is_flat"), [(3.29, True), (3.3, False)])
async def test_flat_profile_has_no_matches(
    results, chemist, candidate, candidate_client, highest_score, is_flat
):
    attempt = await results.create_result(candidate, 3, highest_score, 3, 3, 3, 3)

    page = (await candidate_client.get(f"/attempts/{attempt.id}/career-matches")).json()

    assert (page["isFlatProfile"], page["items"] == []) == (is_flat, is_flat)


async def test_matches_filter_by_education_level(factory, chemist, list_match_titles):
    await create_occupation(
        factory, "Mechanic", [7, 5, 1, 1, 1, 3], education_level=EducationLevel.VOCATIONAL
    )

    assert await list_match_titles(educationLevel="vocational") == ["Mechanic"]


@pytest.mark.parametrize(("search", "expected"), [("CHEM", ["Chemist"]), ("%", [])])
async def test_matches_filter_by_title(chemist, list_match_titles, search, expected):
    assert await list_match_titles(search=search) == expected


@pytest.mark.parametrize("search", ["\x00", "a" * 201])
async def test_invalid_search_is_refused(attempt, candidate_client, search):
    response = await candidate_client.get(
        f"/attempts/{attempt.id}/career-matches", params={"search": search}
    )

    assert response.status_code == 422


async def test_other_assessments_have_no_matches(factory, candidate, candidate_client):
    attempt = await (await create_result_factory(factory)).create_result(candidate, 4)

    response = await candidate_client.get(f"/attempts/{attempt.id}/career-matches")

    assert response.status_code == 404
