from collections import Counter
from statistics import stdev

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from pathloom.domain.attempts.models import AttemptState
from pathloom.domain.group_reports.scale_statistics import calculate_standard_deviation
from tests.support.results import INTEREST_KEYS, create_occupation, create_result_factory

RESOURCES = ["report", "results", "results/export"]


async def test_report_has_mean_median_and_standard_deviation(
    results, create_candidate, request_report
):
    for score in (1, 2, 2, 5):
        await results.create_result(await create_candidate(), score)

    [scale] = (await request_report()).json()["scales"]

    assert (scale["mean"], scale["median"], scale["standardDeviation"]) == (
        2.5,
        2,
        pytest.approx(3**0.5),
    )


@settings(deadline=None)
@given(st.lists(st.floats(1, 5), min_size=2))
def test_standard_deviation_equals_the_standard_library(scores):
    assert calculate_standard_deviation(Counter(scores)) == pytest.approx(stdev(scores))


def test_single_score_has_no_standard_deviation():
    assert calculate_standard_deviation(Counter([3])) is None


async def test_distribution_bins_include_their_lower_boundary(
    results, create_candidate, request_report
):
    for score in (1, 1.4, 1.5, 3, 5):
        await results.create_result(await create_candidate(), score)

    [scale] = (await request_report()).json()["scales"]

    assert scale["distribution"] == [2, 1, 0, 0, 1, 0, 0, 1]


async def test_candidate_in_several_descendants_counts_once(
    factory, institution, group, results, create_candidate, request_report
):
    child = await factory.create_group(institution, parent=group)
    grandchild = await factory.create_group(institution, parent=child)
    await results.create_result(await create_candidate(group, child, grandchild), 4)

    report = (await request_report()).json()

    assert (report["resultCount"], report["childGroups"][0]["resultCount"]) == (1, 1)


async def test_only_the_latest_scored_attempt_counts(results, create_candidate, request_report):
    candidate = await create_candidate()
    await results.create_result(candidate, 1)
    await results.create_result(candidate, 4)
    await results.create_attempt(candidate)

    report = (await request_report()).json()

    assert (report["assignedCount"], report["scales"][0]["mean"]) == (1, 4)


async def test_completion_counts_submitted_and_skips_cancelled(
    results, create_candidate, request_report
):
    await results.create_result(await create_candidate(), 4)
    for state in (AttemptState.SUBMITTED, AttemptState.EXPIRED, AttemptState.CANCELLED):
        await results.create_attempt(await create_candidate(), state=state)

    report = (await request_report()).json()

    assert (report["resultCount"], report["completedCount"], report["assignedCount"]) == (1, 2, 3)


async def test_child_groups_have_their_own_means(
    factory, institution, group, results, create_candidate, request_report
):
    first_class = await factory.create_group(institution, parent=group, name="Class 1")
    second_class = await factory.create_group(institution, parent=group, name="Class 2")
    await results.create_result(await create_candidate(first_class), 2)
    await results.create_result(await create_candidate(first_class, second_class), 4)

    children = (await request_report()).json()["childGroups"]

    assert [(child["groupName"], child["means"]) for child in children] == [
        ("Class 1", {"social": 3}),
        ("Class 2", {"social": 4}),
    ]


async def test_child_groups_are_in_numeric_order(
    factory, institution, group, results, create_candidate, request_report
):
    for name in ("Class 10", "Class 2"):
        child = await factory.create_group(institution, parent=group, name=name)
        await results.create_result(await create_candidate(child), 3)

    children = (await request_report()).json()["childGroups"]

    assert [child["groupName"] for child in children] == ["Class 2", "Class 10"]


async def test_group_without_results_has_no_statistics(results, create_candidate, request_report):
    await results.create_attempt(await create_candidate())

    report = (await request_report()).json()

    assert (report["resultCount"], report["scales"]) == (0, [])


async def test_flagged_result_counts_once_however_many_scales(
    factory, create_candidate, request_report
):
    results = await create_result_factory(factory, ["social", "artistic"])
    await results.create_result(await create_candidate(), 3, 3, has_identical_answers=True)

    report = (await request_report(assessmentId=results.assessment.id)).json()

    assert (report["resultCount"], report["flaggedCount"]) == (1, 1)


async def test_most_saved_careers_count_only_saves_in_the_group(
    factory, sign_in, candidate, create_candidate, request_report
):
    results = await create_result_factory(factory, INTEREST_KEYS)
    occupation = await create_occupation(factory, "Chemist", [2, 7, 2, 1, 1, 3])
    members = [await create_candidate() for _ in range(3)]
    await results.create_result(members[0], 1, 5, 1, 1, 1, 1)
    for member, choice in zip(
        [*members, candidate], ["saved", "saved", "dismissed", "saved"], strict=True
    ):
        client = await sign_in(member)
        await client.put(f"/careers/{occupation.id}/choice", json={"choice": choice})

    report = (await request_report(assessmentId=results.assessment.id)).json()

    assert [career["saveCount"] for career in report["mostSavedCareers"]] == [2]


async def test_report_holds_own_results_while_the_benchmark_counts_all(
    factory, results, create_candidate, request_report, admin_client
):
    other_institution = await factory.create_institution()
    for _ in range(30):
        await results.create_result(await factory.create_member(other_institution, "candidate"), 1)
    for _ in range(2):
        await results.create_result(await create_candidate(), 5)

    report = (await request_report()).json()

    assert (report["resultCount"], report["benchmark"]["attemptCount"]) == (2, 32)
    assert len((await admin_client.get("/results")).json()["items"]) == 2
    assert len((await request_report("results/export")).text.splitlines()[1:]) == 2


@pytest.mark.parametrize("resource", RESOURCES)
async def test_manager_cannot_read_the_parent_of_their_group(
    factory, institution, group, sign_in, request_report, resource
):
    child = await factory.create_group(institution, parent=group)
    manager = await factory.create_member(institution, "group_manager", groups=[child])

    assert (await request_report(resource, await sign_in(manager))).status_code == 404


@pytest.mark.parametrize("resource", RESOURCES)
async def test_another_institution_cannot_read_the_group(
    factory, sign_in, request_report, resource
):
    other_admin = await factory.create_member(await factory.create_institution(), "admin")

    assert (await request_report(resource, await sign_in(other_admin))).status_code == 404
