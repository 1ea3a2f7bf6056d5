import pytest


@pytest.fixture
def switch_role(accounts, factory, institution):
    """Sign in with one role, then ask for another role in another institution."""

    async def request_switch(current_role, target_role, **target_overrides):
        user = await accounts.create_user(has_mfa=current_role != "candidate")
        await factory.create_member(institution, current_role, user=user)
        client = await accounts.sign_in(user.email)
        target = await factory.create_member(
            await factory.create_institution(), target_role, user=user, **target_overrides
        )
        return await client.post("/auth/switch", json={"membershipId": str(target.id)})

    return request_switch


async def test_switch_from_candidate_to_staff_needs_mfa(switch_role):
    assert (await switch_role("candidate", "mentor")).json()["status"] == "mfa_setup_required"


async def test_staff_member_needs_mfa_for_their_candidate_role_too(accounts, factory, institution):
    user = await accounts.create_user(has_mfa=True)
    await factory.create_member(await factory.create_institution(), "admin", user=user)
    await factory.create_member(institution, "candidate", user=user)

    response = await accounts.log_in(user.email, institutionCode=institution.code)

    assert response.json()["status"] == "mfa_required"


async def test_switch_between_staff_roles_needs_no_second_code(switch_role):
    assert (await switch_role("admin", "mentor")).json()["identity"]["role"] == "mentor"


async def test_switch_applies_the_idle_timeout_of_the_new_role(switch_role):
    assert (await switch_role("admin", "candidate")).json()["idleTimeoutSeconds"] == 3600


async def test_switch_to_a_deactivated_membership_is_not_found(switch_role):
    assert (await switch_role("admin", "mentor", status="deactivated")).status_code == 404


async def test_switch_to_the_membership_of_another_user_is_not_found(candidate_client, admin):
    response = await candidate_client.post("/auth/switch", json={"membershipId": str(admin.id)})

    assert response.status_code == 404


@pytest.mark.parametrize(("is_operator", "expected_status"), [(True, 200), (False, 404)])
async def test_only_an_operator_can_switch_to_that_role(
    factory, institution, sign_in, is_operator, expected_status
):
    user = await factory.create_user(is_operator=is_operator)
    client = await sign_in(await factory.create_member(institution, "admin", user=user))

    response = await client.post("/auth/switch", json={"membershipId": None})

    assert response.status_code == expected_status
