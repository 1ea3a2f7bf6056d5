import pytest
from sqlalchemy import select

from pathloom.domain.attempts.models import Attempt
from pathloom.domain.groups.models import GroupCandidate
from pathloom.domain.memberships.models import Membership


@pytest.fixture
async def destination(factory, institution):
    return await factory.create_group(institution, name="Open day")


@pytest.fixture
async def offer(admin_client, build_body, destination):
    body = build_body(mode="self_register", destinationGroupId=str(destination.id), seatLimit=1)
    return (await admin_client.post("/assignments", json=body)).json()


@pytest.fixture
def code_body(offer):
    return {"joinCode": offer["selfRegistration"]["joinCode"]}


@pytest.fixture
async def non_member(factory):
    return await factory.create_user()


@pytest.fixture
async def non_member_client(sign_in, non_member):
    return await sign_in(non_member)


async def test_non_member_joins_the_destination_group_with_an_attempt(
    non_member_client, code_body, destination, fetch_all
):
    joined = (await non_member_client.post("/join-codes/join", json=code_body)).json()

    [candidate_id] = await fetch_all(
        select(GroupCandidate.candidate_id).filter_by(group_id=destination.id)
    )
    assert str(candidate_id) == joined["membershipId"]
    assert await fetch_all(select(Attempt.candidate_id)) == [candidate_id]


async def test_member_of_a_target_group_keeps_their_groups(
    candidate_client, code_body, classroom, fetch_all
):
    (await candidate_client.post("/join-codes/join", json=code_body)).raise_for_status()

    assert await fetch_all(select(GroupCandidate.group_id)) == [classroom.id]


async def test_preview_ignores_case_and_spaces(non_member_client, code_body, institution):
    typed_code = " ".join(code_body["joinCode"].lower())

    response = await non_member_client.post("/join-codes/preview", json={"joinCode": typed_code})

    assert response.json()["branding"]["name"] == institution.name


async def test_preview_recognizes_an_earlier_join(non_member_client, code_body):
    await non_member_client.post("/join-codes/join", json=code_body)

    assert (await non_member_client.post("/join-codes/preview", json=code_body)).json()["hasJoined"]


async def test_refused_join_creates_no_membership(
    candidate_client, non_member_client, non_member, code_body, fetch_all
):
    await candidate_client.post("/join-codes/join", json=code_body)

    response = await non_member_client.post("/join-codes/join", json=code_body)

    assert response.json()["code"] == "assignment_full"
    assert await fetch_all(select(Membership).filter_by(user_id=non_member.id)) == []


async def test_revoked_code_stays_invalid_after_a_new_one_is_issued(
    admin_client, non_member_client, offer, code_body
):
    await admin_client.delete(f"/assignments/{offer['id']}/join-code")
    await admin_client.post(f"/assignments/{offer['id']}/join-code")
    settings = (await admin_client.get(f"/assignments/{offer['id']}")).json()["selfRegistration"]

    old_code_response = await non_member_client.post("/join-codes/join", json=code_body)
    new_code_response = await non_member_client.post(
        "/join-codes/join", json={"joinCode": settings["joinCode"]}
    )

    assert (old_code_response.status_code, new_code_response.status_code) == (404, 200)


async def test_code_of_a_suspended_institution_is_not_found(
    non_member_client, factory, institution, code_body
):
    institution.status = "suspended"
    await factory.save_rows(institution)

    response = await non_member_client.post("/join-codes/join", json=code_body)

    assert response.json()["code"] == "join_code_not_found"


async def test_code_works_after_its_destination_is_deleted(
    admin_client, non_member_client, code_body, destination
):
    (await admin_client.delete(f"/groups/{destination.id}")).raise_for_status()

    assert (await non_member_client.post("/join-codes/join", json=code_body)).status_code == 200
