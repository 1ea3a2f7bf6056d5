import pytest
from sqlalchemy import select

from pathloom.domain.attempts.models import Attempt

EXTENSION = {"closesAt": "2027-04-01T17:00:00Z"}

REQUESTS = [
    ("GET", "/assignments/{assignment_id}", None),
    ("GET", "/assignments/{assignment_id}/progress", None),
    ("GET", "/assignments/{assignment_id}/participants", None),
    ("PATCH", "/assignments/{assignment_id}", EXTENSION),
    ("POST", "/assignments/{assignment_id}/candidates", {}),
    ("POST", "/assignments/{assignment_id}/cancel-unused", None),
    ("POST", "/assignments/{assignment_id}/join-code", None),
    ("DELETE", "/assignments/{assignment_id}/join-code", None),
    ("POST", "/attempts/{attempt_id}/cancel", None),
    ("PUT", "/attempts/{attempt_id}/extra-time", {"extraTimeMin": 5}),
]


@pytest.fixture(params=["other_institution", "other_scope"])
async def out_of_scope_client(request, factory, sign_in, manager_client):
    if request.param == "other_scope":
        return manager_client
    return await sign_in(await factory.create_member(await factory.create_institution(), "admin"))


@pytest.mark.parametrize(("method", "path", "body"), REQUESTS)
async def test_assignment_is_not_found_out_of_scope(
    out_of_scope_client, factory, assignment, campus_candidate, method, path, body
):
    attempt = await factory.create_attempt(assignment, campus_candidate)
    url = path.format(assignment_id=assignment.id, attempt_id=attempt.id)

    response = await out_of_scope_client.request(method, url, json=body)

    assert response.status_code == 404


@pytest.mark.parametrize(
    "field", ["subscriptionId", "groupIds", "candidateIds", "destinationGroupId"]
)
async def test_creation_refuses_an_id_of_another_institution(
    admin_client, factory, candidate, build_body, field
):
    other_institution = await factory.create_institution()
    other_group = await factory.create_group(other_institution)
    foreign_values = {
        "subscriptionId": str((await factory.create_subscription(other_institution)).id),
        "groupIds": [str(other_group.id)],
        "candidateIds": [str((await factory.create_member(other_institution, "candidate")).id)],
        "destinationGroupId": str(other_group.id),
    }

    response = await admin_client.post(
        "/assignments", json=build_body(mode="self_register", **{field: foreign_values[field]})
    )

    assert response.status_code == 404


async def test_manager_assigns_within_scope(manager_client, candidate, build_body):
    response = await manager_client.post("/assignments", json=build_body())

    assert (response.json()["counts"]["total"], response.json()["isEditable"]) == (1, True)


async def test_manager_cannot_assign_a_parent_group(manager_client, campus, candidate, build_body):
    response = await manager_client.post("/assignments", json=build_body(groupIds=[str(campus.id)]))

    assert response.status_code == 404


async def test_manager_cannot_name_a_candidate_outside_scope(
    manager_client, campus_candidate, build_body
):
    response = await manager_client.post(
        "/assignments", json=build_body(candidateIds=[str(campus_candidate.id)])
    )

    assert response.status_code == 404


async def test_manager_cannot_extend_an_assignment_shared_with_other_groups(
    manager_client, factory, assignment, candidate, campus_candidate
):
    for member in (candidate, campus_candidate):
        await factory.create_attempt(assignment, member)

    response = await manager_client.patch(f"/assignments/{assignment.id}", json=EXTENSION)

    assert response.json()["code"] == "assignment_exceeds_scope"


async def test_manager_bulk_cancellation_stays_within_scope(
    manager_client, factory, assignment, candidate, campus_candidate, fetch_all
):
    for member in (candidate, campus_candidate):
        await factory.create_attempt(assignment, member)

    await manager_client.post(f"/assignments/{assignment.id}/cancel-unused")

    cancelled_ids = await fetch_all(select(Attempt.candidate_id).filter_by(state="cancelled"))
    assert cancelled_ids == [candidate.id]
