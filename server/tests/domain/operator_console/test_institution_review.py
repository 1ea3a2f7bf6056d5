import asyncio

import pytest

from dev.fakes.mail_sender import get_mail_text
from tests.support.money import create_currency_settings

CONTACT = {"fullName": "Esi Badu", "email": "esi@example.org"}
SUSPENSION = {"reason": "Unpaid invoices"}


@pytest.fixture
def post_action(operator_client):
    def send_request(institution, action, body=None):
        return operator_client.post(f"/operator/institutions/{institution.id}/{action}", json=body)

    return send_request


@pytest.fixture
async def pending_institution(factory):
    await create_currency_settings(factory)
    return await factory.create_institution(name="Zebra", status="pending", currency="GHS")


async def list_institution_names(operator_client, **params):
    response = await operator_client.get("/operator/institutions", params=params)
    return [institution["name"] for institution in response.json()["items"]]


async def test_approval_needs_a_configured_currency(post_action, factory):
    institution = await factory.create_institution(status="pending", currency="KES")

    response = await post_action(institution, "approve")

    assert response.json()["code"] == "currency_not_configured"


async def test_approval_releases_held_invitations(
    post_action, pending_institution, factory, sign_in, deliver_mails
):
    client = await sign_in(await factory.create_member(pending_institution, "admin"))
    await client.post("/staff", json=CONTACT | {"role": "mentor"})
    assert await deliver_mails() == []

    await post_action(pending_institution, "approve")

    assert any(CONTACT["email"] in message["To"] for message in await deliver_mails())


async def test_concurrent_approvals_tell_the_admin_once(
    post_action, pending_institution, factory, deliver_mails
):
    await factory.create_member(pending_institution, "admin")

    await asyncio.gather(*(post_action(pending_institution, "approve") for _ in range(2)))

    assert [message["Subject"] for message in await deliver_mails()] == ["Zebra is approved"]


async def test_late_approval_does_not_lift_a_suspension(post_action, pending_institution):
    await post_action(pending_institution, "suspend", SUSPENSION)

    assert (await post_action(pending_institution, "approve")).status_code == 409


async def test_suspension_needs_a_reason(post_action, institution):
    assert (await post_action(institution, "suspend", {"reason": " "})).status_code == 422


async def test_admins_are_told_the_reason(post_action, institution, admin, deliver_mails):
    await post_action(institution, "suspend", SUSPENSION)

    [message] = await deliver_mails()
    assert SUSPENSION["reason"] in get_mail_text(message)


async def test_suspension_stops_the_next_write(post_action, institution, admin_client):
    await post_action(institution, "suspend", SUSPENSION)

    response = await admin_client.patch("/institution", json={"name": "Renamed"})

    assert response.json()["code"] == "institution_suspended"


async def test_reinstatement_clears_the_suspension(post_action, institution, admin_client, factory):
    await create_currency_settings(factory)
    await post_action(institution, "suspend", SUSPENSION)

    await post_action(institution, "reinstate")

    settings = (await admin_client.get("/institution")).json()
    assert (settings["status"], settings["suspensionReason"]) == ("active", None)


async def test_admin_is_appointed_when_none_is_left(post_action, institution, deliver_mails):
    await post_action(institution, "admins", CONTACT)

    [message] = await deliver_mails()
    assert "as an administrator" in get_mail_text(message)


@pytest.mark.parametrize("first_email", ["mistyped@example.org", CONTACT["email"]])
async def test_only_the_latest_appointment_stays_open(
    post_action, institution, operator_client, first_email
):
    await post_action(institution, "admins", CONTACT | {"email": first_email})

    await post_action(institution, "admins", CONTACT)

    review = (await operator_client.get(f"/operator/institutions/{institution.id}")).json()
    assert [admin["email"] for admin in review["admins"]] == [CONTACT["email"]]


async def test_appointment_restores_a_former_admin(post_action, institution, factory, sign_in):
    former_admin = await factory.create_member(
        institution, "admin", email=CONTACT["email"], status="deactivated"
    )

    await post_action(institution, "admins", CONTACT)

    client = await sign_in(former_admin)
    assert (await client.get("/staff")).status_code == 200


async def test_appointment_is_refused_while_an_admin_is_active(post_action, institution, admin):
    response = await post_action(institution, "admins", CONTACT)

    assert response.json()["code"] == "admin_still_active"


async def test_list_starts_with_pending_institutions(
    operator_client, institution, pending_institution
):
    assert await list_institution_names(operator_client) == ["Zebra", institution.name]


async def test_list_finds_institutions_without_an_admin(
    operator_client, admin, pending_institution
):
    assert await list_institution_names(operator_client, filter="without_admin") == ["Zebra"]


async def test_review_counts_only_the_institutions_own_candidates(
    operator_client, institution, candidate, pending_institution, factory
):
    await factory.create_member(pending_institution, "candidate")

    response = await operator_client.get(f"/operator/institutions/{institution.id}")

    assert response.json()["candidateCount"] == 1
