import pytest
from sqlalchemy import select

from pathloom.domain.memberships.models import Membership
from pathloom.domain.subscriptions.models import Subscription
from pathloom.domain.users.passwords import hash_password

PASSWORD = "correct horse battery"


@pytest.fixture
async def client(factory, institution, sign_in):
    user = await factory.create_user(password_hash=await hash_password(PASSWORD))
    return await sign_in(await factory.create_member(institution, "candidate", user=user))


async def test_wrong_password_requests_nothing(client):
    await client.put("/me/deletion", json={"password": "wrong"})

    assert (await client.get("/me/deletion")).json()["deletesAt"] is None


async def test_request_works_in_a_suspended_institution(client, institution, factory):
    institution.status = "suspended"
    await factory.save_rows(institution)

    assert (await client.put("/me/deletion", json={"password": PASSWORD})).status_code == 204


@pytest.mark.parametrize(("day_count", "expected_status"), [(13, 200), (14, 401)])
async def test_account_ends_after_the_grace_period(
    client, clock, run_anonymization, day_count, expected_status
):
    await client.put("/me/deletion", json={"password": PASSWORD})
    clock.advance_time(days=day_count)

    await run_anonymization()

    assert (await client.get("/me")).status_code == expected_status


async def test_cancelled_request_keeps_the_account(client, clock, run_anonymization):
    await client.put("/me/deletion", json={"password": PASSWORD})
    await client.delete("/me/deletion")
    clock.advance_time(days=30)

    await run_anonymization()

    assert (await client.get("/me")).status_code == 200


async def test_operator_is_told_when_the_last_admin_leaves(delete_account, admin, operator_client):
    await delete_account(admin.email)

    [notification] = (await operator_client.get("/notifications")).json()["items"]

    assert notification["title"] == "An institution has no administrator"


async def test_unaccepted_invitation_elsewhere_is_erased(
    delete_account, candidate, factory, fetch_all
):
    await factory.create_member(
        await factory.create_institution(), "mentor", status="invited", email=candidate.email
    )

    await delete_account(candidate.email)

    assert await fetch_all(select(Membership).filter_by(email=candidate.email)) == []


async def test_unused_seat_returns_to_the_institution(
    delete_account, candidate, institution, factory, fetch_all
):
    assignment = await factory.create_assignment(await factory.create_subscription(institution))
    await factory.create_attempt(assignment, candidate, holds_seat=True)

    await delete_account(candidate.email)

    assert await fetch_all(select(Subscription.seats_remaining)) == [1]
