"""Requests without `assessmentId`, which the app sends before it knows the assessments."""

import pytest

from tests.support.results import create_result_factory


@pytest.fixture
async def most_reported_id(factory, results, create_candidate):
    other_results = await create_result_factory(factory)
    for result_factory in (other_results, results, results):
        await result_factory.create_result(await create_candidate(), 3)
    return str(results.assessment.id)


async def test_group_list_defaults_to_the_most_reported_assessment(most_reported_id, admin_client):
    [item] = (await admin_client.get("/group-reports")).json()["items"]

    assert item["assessmentId"] == most_reported_id


async def test_report_defaults_to_the_most_reported_assessment(
    most_reported_id, group, admin_client
):
    report = (await admin_client.get(f"/groups/{group.id}/report")).json()

    assert report["assessment"]["id"] == most_reported_id


async def test_group_list_is_empty_without_results(admin_client):
    assert (await admin_client.get("/group-reports")).json()["items"] == []


async def test_group_without_results_has_no_default_report(group, admin_client):
    assert (await admin_client.get(f"/groups/{group.id}/report")).status_code == 404
