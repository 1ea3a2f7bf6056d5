import pytest

from pathloom.domain.connections.models import ConnectionStatus
from pathloom.domain.memberships.models import MembershipStatus
from tests.support.results import (
    INTEREST_KEYS,
    create_mentor_of,
    create_occupation,
    create_result_factory,
)


@pytest.fixture
async def campus(factory, institution):
    return await factory.create_group(institution)


@pytest.fixture
async def candidate(factory, institution, campus):
    group = await factory.create_group(institution, parent=campus)
    return await factory.create_member(institution, "candidate", groups=[group])


@pytest.fixture
async def read_candidate(factory, candidate, sign_in):
    """Return the statuses that a member gets from their role's routes about `candidate`."""
    results = await create_result_factory(factory, INTEREST_KEYS)
    attempt = await results.create_result(candidate, 1, 5, 1, 1, 1, 1)
    occupation = await create_occupation(factory, "Chemist", [2, 7, 2, 1, 1, 3])
    shared_paths = [
        f"/results?candidateId={candidate.id}",
        f"/attempts/{attempt.id}/result",
        f"/attempts/{attempt.id}/career-matches",
        f"/candidates/{candidate.id}/careers/{occupation.id}",
    ]
    plan_paths = [f"/candidates/{candidate.id}/saved-careers", f"/candidates/{candidate.id}/plan"]

    async def collect_statuses(member):
        client = await sign_in(member)
        paths = shared_paths + (plan_paths if member.role in ("candidate", "mentor") else [])
        return {(await client.get(path)).status_code for path in paths}

    return collect_statuses


async def test_candidate_reads_their_own(read_candidate, candidate):
    assert await read_candidate(candidate) == {200}


async def test_classmate_reads_nothing(read_candidate, factory, institution, campus):
    classmate = await factory.create_member(institution, "candidate", groups=[campus])

    assert await read_candidate(classmate) == {404}


async def test_admin_reads_any_candidate(read_candidate, admin):
    assert await read_candidate(admin) == {200}


async def test_admin_of_another_institution_reads_nothing(read_candidate, factory):
    other_admin = await factory.create_member(await factory.create_institution(), "admin")

    assert await read_candidate(other_admin) == {404}


async def test_manager_reads_their_subtree(read_candidate, factory, institution, campus):
    manager = await factory.create_member(institution, "group_manager", groups=[campus])

    assert await read_candidate(manager) == {200}


async def test_manager_of_another_group_reads_nothing(read_candidate, factory, institution):
    other_group = await factory.create_group(institution)
    manager = await factory.create_member(institution, "group_manager", groups=[other_group])

    assert await read_candidate(manager) == {404}


async def test_connected_mentor_reads_the_candidate(read_candidate, factory, candidate):
    assert await read_candidate(await create_mentor_of(factory, candidate)) == {200}


@pytest.mark.parametrize("status", [ConnectionStatus.INACTIVE, ConnectionStatus.BLOCKED])
async def test_unconnected_mentor_reads_nothing(read_candidate, factory, candidate, status):
    assert await read_candidate(await create_mentor_of(factory, candidate, status)) == {404}


@pytest.mark.parametrize(
    ("status", "expected"),
    [(MembershipStatus.DEACTIVATED, {200}), (MembershipStatus.ANONYMIZED, {404})],
)
async def test_results_outlast_deactivation_but_not_anonymization(
    read_candidate, factory, candidate, admin, status, expected
):
    candidate.status = status
    await factory.save_rows(candidate)

    assert await read_candidate(admin) == expected


async def test_admin_cannot_read_a_plan(candidate, admin_client):
    response = await admin_client.get(f"/candidates/{candidate.id}/plan")

    assert response.status_code == 403
