import asyncio

import pytest
from sqlalchemy import select

from pathloom.domain.users.models import User
from tests.support.accounts import NEW_PASSWORD, PASSWORD, get_error

EMAIL = "zoe@example.org"


@pytest.fixture
def mail_invitation(accounts, admin_client, factory, institution):
    async def invite_member(role="candidate", **overrides):
        membership = await factory.create_member(
            institution, role, status="invited", email=EMAIL, **overrides
        )
        await admin_client.post(f"/memberships/{membership.id}/resend-invitation")
        return await accounts.read_mailed_code()

    return invite_member


async def redeem_code(accounts, code, password=PASSWORD):
    return await accounts.post_json("/invitations/redeem", code=code, password=password)


async def test_lookup_describes_an_invitation_however_its_code_is_typed(accounts, mail_invitation):
    code = await mail_invitation()

    match = (
        await accounts.post_json("/codes/lookup", code=f"{code[:5]} {code[5:]}".lower())
    ).json()

    assert (match["kind"], match["email"], match["hasAccount"]) == ("invitation", EMAIL, False)


async def test_code_signs_a_new_candidate_in(accounts, mail_invitation, institution):
    login = (await redeem_code(accounts, await mail_invitation())).json()

    assert login["identity"]["institution"]["id"] == str(institution.id)


async def test_roster_phone_is_not_copied_to_the_account(accounts, mail_invitation, fetch_all):
    await redeem_code(accounts, await mail_invitation(phone="+233244123456"))

    assert await fetch_all(select(User.phone).where(User.email == EMAIL)) == [None]


async def test_code_leads_new_staff_to_mfa_setup(accounts, mail_invitation):
    response = await redeem_code(accounts, await mail_invitation("mentor"))

    assert response.json()["status"] == "mfa_setup_required"


async def test_code_works_once(accounts, mail_invitation):
    code = await mail_invitation()
    await redeem_code(accounts, code)

    assert get_error(await redeem_code(accounts, code)) == (422, "unknown_code")


async def test_parallel_redemptions_create_one_account(accounts, mail_invitation):
    code = await mail_invitation()

    responses = await asyncio.gather(
        redeem_code(accounts, code), redeem_code(accounts, code, NEW_PASSWORD)
    )

    assert sum(response.is_success for response in responses) == 1


async def test_code_expires_after_14_days(accounts, mail_invitation, clock):
    code = await mail_invitation()

    clock.advance_time(days=14)

    assert get_error(await redeem_code(accounts, code)) == (422, "unknown_code")


async def test_new_account_needs_a_long_password(accounts, mail_invitation):
    assert get_error(await redeem_code(accounts, await mail_invitation(), "short")) == (
        422,
        "invalid_input",
    )


@pytest.mark.parametrize(("password", "expected_status"), [(PASSWORD, 200), (NEW_PASSWORD, 422)])
async def test_existing_account_joins_only_with_its_password(
    accounts, mail_invitation, password, expected_status
):
    await accounts.create_user(email=EMAIL)

    response = await redeem_code(accounts, await mail_invitation(), password)

    assert response.status_code == expected_status


async def test_unconfirmed_registration_does_not_block_the_invitee(accounts, mail_invitation):
    await accounts.post_json("/auth/register", email=EMAIL, fullName="Someone else")

    assert (await redeem_code(accounts, await mail_invitation())).json()[
        "status"
    ] == "authenticated"


async def test_confirmed_address_accepts_without_the_code(accounts, mail_invitation, sign_in):
    await mail_invitation()
    client = await sign_in(await accounts.create_user(email=EMAIL))
    [invitation] = (await client.get("/me/memberships")).json()["items"]

    await client.post(f"/me/memberships/{invitation['id']}/accept")

    assert (await client.get("/me/memberships")).json()["items"] == [
        invitation | {"isInvitation": False}
    ]


async def test_invitation_of_another_address_is_not_found(candidate_client, factory, institution):
    invitation = await factory.create_member(institution, "admin", status="invited")

    assert (
        await candidate_client.post(f"/me/memberships/{invitation.id}/accept")
    ).status_code == 404


@pytest.mark.parametrize("status", ["pending", "suspended"])
async def test_invitation_of_an_inactive_institution_is_held(
    candidate, candidate_client, factory, status
):
    institution = await factory.create_institution(status=status)
    invitation = await factory.create_member(
        institution, "candidate", status="invited", email=candidate.email
    )

    assert (
        await candidate_client.post(f"/me/memberships/{invitation.id}/accept")
    ).status_code == 404
