import asyncio

import pytest

from pathloom.domain.report_templates.service import MAX_TEMPLATE_COUNT
from tests.support.results import create_result_factory


def build_template(**overrides):
    return {"name": "Short", "sections": ["summary"], "isDefault": False} | overrides


async def create_template(client, **overrides):
    return await client.post("/report-templates", json=build_template(**overrides))


async def list_default_names(client):
    templates = (await client.get("/report-templates")).json()["items"]
    return [template["name"] for template in templates if template["isDefault"]]


async def test_standard_template_is_the_initial_default(admin_client):
    assert await list_default_names(admin_client) == ["Standard report"]


async def test_candidate_result_follows_the_default_template(
    factory, admin_client, candidate, candidate_client
):
    attempt = await (await create_result_factory(factory)).create_result(candidate, 3)
    await create_template(admin_client, sections=["recommendations", "chart"], isDefault=True)

    response = await candidate_client.get(f"/attempts/{attempt.id}/result")

    assert response.json()["sections"] == ["recommendations", "chart"]


async def test_new_default_replaces_the_previous_one(admin_client):
    await create_template(admin_client, name="First", isDefault=True)
    await create_template(admin_client, name="Second", isDefault=True)

    assert await list_default_names(admin_client) == ["Second"]


async def test_edited_default_stays_the_default(admin_client):
    template = (await create_template(admin_client, isDefault=True)).json()

    await admin_client.put(
        f"/report-templates/{template['id']}", json=build_template(name="SHORT", isDefault=True)
    )

    assert await list_default_names(admin_client) == ["SHORT"]


async def test_concurrent_defaults_leave_exactly_one(admin_client):
    responses = await asyncio.gather(
        *(create_template(admin_client, name=name, isDefault=True) for name in "ABCD")
    )

    assert {response.status_code for response in responses} == {201}
    assert len(await list_default_names(admin_client)) == 1


async def test_deleting_the_default_restores_the_standard(admin_client):
    template = (await create_template(admin_client, isDefault=True)).json()

    await admin_client.delete(f"/report-templates/{template['id']}")

    assert await list_default_names(admin_client) == ["Standard report"]


@pytest.mark.parametrize("sections", [[], ["chart", "chart"], ["appendix"]])
async def test_invalid_sections_are_refused(admin_client, sections):
    assert (await create_template(admin_client, sections=sections)).status_code == 422


@pytest.mark.parametrize("name", ["short", "Standard report"])
async def test_used_name_is_refused(admin_client, name):
    await create_template(admin_client, name="Short")

    assert (await create_template(admin_client, name=name)).json()["code"] == "template_name_taken"


async def test_template_count_is_limited(admin_client):
    for number in range(MAX_TEMPLATE_COUNT):
        await create_template(admin_client, name=f"Template {number}")

    assert (await create_template(admin_client)).json()["code"] == "template_limit_reached"


async def test_manager_cannot_create_a_template(factory, institution, sign_in):
    client = await sign_in(await factory.create_member(institution, "group_manager"))

    assert (await create_template(client)).status_code == 403


@pytest.mark.parametrize("method", ["PUT", "DELETE"])
async def test_another_institution_cannot_change_a_template(factory, sign_in, admin_client, method):
    template = (await create_template(admin_client)).json()
    client = await sign_in(await factory.create_member(await factory.create_institution(), "admin"))

    response = await client.request(
        method, f"/report-templates/{template['id']}", json=build_template()
    )

    assert response.status_code == 404
