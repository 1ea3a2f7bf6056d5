import asyncio

import pytest

from tests.support.accounts import get_error


@pytest.fixture
async def open_institution(factory):
    return await factory.create_institution(allows_self_registration=True)


async def join_institution(client, institution):
    return await client.post("/me/memberships", json={"institutionCode": institution.code.lower()})


async def test_institution_code_admits_a_candidate(candidate_client, open_institution):
    admission = (await join_institution(candidate_client, open_institution)).json()

    identity = (await candidate_client.post("/auth/switch", json=admission)).json()["identity"]

    assert (identity["role"], identity["institution"]["code"]) == (
        "candidate",
        open_institution.code,
    )


@pytest.mark.parametrize(
    "overrides", [{}, {"allows_self_registration": True, "status": "suspended"}]
)
async def test_institution_code_needs_self_registration_and_an_active_institution(
    candidate_client, factory, overrides
):
    response = await join_institution(
        candidate_client, await factory.create_institution(**overrides)
    )

    assert get_error(response) == (409, "self_registration_closed")


async def test_parallel_joins_create_one_membership(candidate_client, open_institution):
    responses = await asyncio.gather(
        *(join_institution(candidate_client, open_institution) for _ in range(3))
    )

    assert len({response.json()["membershipId"] for response in responses}) == 1


async def test_joining_accepts_a_pending_invitation(
    candidate, candidate_client, factory, open_institution
):
    invitation = await factory.create_member(
        open_institution, "candidate", status="invited", email=candidate.email
    )

    response = await join_institution(candidate_client, open_institution)

    assert response.json() == {"membershipId": str(invitation.id)}


async def test_deactivated_candidate_cannot_rejoin(factory, open_institution, sign_in):
    user = await factory.create_user()
    await factory.create_member(open_institution, "candidate", user=user, status="deactivated")

    response = await join_institution(await sign_in(user), open_institution)

    assert get_error(response) == (409, "membership_deactivated")


async def test_lookup_identifies_an_institution_code(accounts, open_institution):
    match = (await accounts.post_json("/codes/lookup", code=open_institution.code)).json()

    assert (match["kind"], match["allowsSelfRegistration"]) == ("institution", True)


async def test_lookup_hides_a_pending_institution(accounts, factory):
    institution = await factory.create_institution(status="pending")

    assert get_error(await accounts.post_json("/codes/lookup", code=institution.code)) == (
        422,
        "unknown_code",
    )


@pytest.fixture
async def join_code(factory, institution):
    await factory.create_assignment(
        await factory.create_subscription(institution), mode="self_register", join_code="ABCD2345"
    )
    return "abcd-2345"


async def test_lookup_identifies_a_join_code(accounts, join_code):
    response = await accounts.post_json("/codes/lookup", code=join_code)

    assert response.json()["kind"] == "assignment"


async def test_lookup_says_that_the_assignment_has_closed(accounts, join_code, clock):
    clock.advance_time(days=8)

    response = await accounts.post_json("/codes/lookup", code=join_code)

    assert get_error(response) == (409, "enrollment_closed")
