import asyncio

from sqlalchemy import update

from pathloom.domain.auth.models import LoginSession
from pathloom.domain.memberships.models import MembershipStatus


async def test_identity_names_the_membership_of_the_login_session(admin_client, admin):
    identity = (await admin_client.get("/me")).json()

    assert (identity["membershipId"], identity["role"]) == (str(admin.id), "admin")


async def test_operator_has_a_role_without_an_institution(operator_client):
    identity = (await operator_client.get("/me")).json()

    assert (identity["role"], identity["institution"]) == ("operator", None)


async def test_request_without_token_is_unauthenticated(anonymous_client):
    response = await anonymous_client.get("/me")

    assert (response.status_code, response.json()["code"]) == (401, "unauthenticated")


async def test_deactivation_takes_effect_on_the_next_request(admin_client, admin, factory):
    admin.status = MembershipStatus.DEACTIVATED
    await factory.save_rows(admin)

    assert (await admin_client.get("/me")).status_code == 401


async def test_staff_login_session_without_mfa_is_refused(admin_client, begin_transaction):
    async with begin_transaction() as db_session:
        await db_session.execute(update(LoginSession).values(is_mfa_verified=False))

    assert (await admin_client.get("/me")).json()["code"] == "mfa_required"


async def test_personal_data_stays_out_of_http_caches(candidate_client):
    assert (await candidate_client.get("/me")).headers["Cache-Control"] == "no-store"


async def test_concurrent_requests_each_get_their_own_principal(factory, sign_in):
    first_member, ended_member, second_member = [
        await factory.create_member(await factory.create_institution(), "candidate", status=status)
        for status in ("active", "deactivated", "active")
    ]
    clients = [await sign_in(member) for member in (first_member, ended_member, second_member)]

    responses = await asyncio.gather(*(client.get("/me") for client in clients * 2))

    membership_ids = [response.json().get("membershipId") for response in responses]
    assert membership_ids == [str(first_member.id), None, str(second_member.id)] * 2
