import pytest

from tests.support.results import create_result_factory


@pytest.fixture
async def results(factory):
    return await create_result_factory(factory)


@pytest.fixture
async def group(factory, institution):
    return await factory.create_group(institution, name="Year 12")


@pytest.fixture
def create_candidate(factory, institution, group):
    async def create_group_member(*groups, **overrides):
        return await factory.create_member(
            institution, "candidate", groups=groups or [group], **overrides
        )

    return create_group_member


@pytest.fixture
def request_report(admin_client, group, results):
    """Request `/groups/{group}/<resource>` for the assessment of `results`."""

    async def send_request(resource="report", client=admin_client, **params):
        return await client.get(
            f"/groups/{group.id}/{resource}",
            params={"assessmentId": results.assessment.id} | params,
        )

    return send_request
