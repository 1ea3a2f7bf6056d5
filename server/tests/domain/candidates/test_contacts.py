import pytest
from sqlalchemy import select, update

from pathloom.domain.codes.models import MailedCode
from pathloom.domain.notifications.models import DeliveryStatus, Notification, NotificationKind
from pathloom.domain.notifications.service import NotificationContent, notify_members

CONTACT = {"fullName": "Ana Diallo", "email": "ana@exmaple.org"}


async def correct_email(client, candidate_id, email):
    return await client.put(f"/candidates/{candidate_id}/contact", json=CONTACT | {"email": email})


async def get_detail(client, candidate_id):
    return (await client.get(f"/candidates/{candidate_id}")).json()


@pytest.fixture
async def invitee_id(admin_client):
    return (await admin_client.post("/candidates", json=CONTACT)).json()["id"]


async def test_added_candidate_is_mailed_an_invitation(invitee_id, deliver_mails):
    [mail] = await deliver_mails()

    assert CONTACT["email"] in mail["To"]


async def test_national_phone_gets_the_institution_country_code(admin_client):
    response = await admin_client.post("/candidates", json=CONTACT | {"phone": "024 412 3456"})

    assert response.json()["phone"] == "+233244123456"


async def test_invalid_phone_is_refused(admin_client):
    response = await admin_client.post("/candidates", json=CONTACT | {"phone": "024 412"})

    assert response.json()["code"] == "invalid_phone"


async def test_existing_address_is_refused_in_any_case(admin_client, invitee_id):
    response = await admin_client.post("/candidates", json=CONTACT | {"email": "ANA@Exmaple.org"})

    assert response.json()["code"] == "duplicate_candidate"


async def test_manager_must_name_a_group(manager_client):
    assert (await manager_client.post("/candidates", json=CONTACT)).status_code == 403


async def test_correction_revokes_the_code_of_the_old_address(
    admin_client, invitee_id, deliver_mails, begin_transaction
):
    await deliver_mails()

    await correct_email(admin_client, invitee_id, "ana@example.org")

    async with begin_transaction() as db_session:
        assert await db_session.scalar(select(MailedCode)) is None


async def test_correction_sends_one_invitation_to_the_new_address(
    admin_client, invitee_id, deliver_mails
):
    await correct_email(admin_client, invitee_id, "ana@example.org")

    [mail] = await deliver_mails()

    assert "ana@example.org" in mail["To"]


async def test_correction_allows_another_reminder_on_the_same_day(
    admin_client, factory, institution
):
    invitee = await factory.create_member(institution, "candidate", status="invited")
    assignment = await factory.create_assignment(await factory.create_subscription(institution))
    await factory.create_attempt(assignment, invitee)
    reminder_body = {"candidateIds": [str(invitee.id)]}
    await admin_client.post("/reminders", json=reminder_body)

    await correct_email(admin_client, invitee.id, "ana@example.org")

    assert (await admin_client.post("/reminders", json=reminder_body)).json()["sentCount"] == 1


async def test_correction_to_an_address_in_use_is_refused(admin_client, invitee_id, candidate):
    response = await correct_email(admin_client, invitee_id, candidate.email)

    assert response.json()["code"] == "duplicate_candidate"


async def test_accepted_address_cannot_be_corrected(admin_client, candidate):
    response = await correct_email(admin_client, candidate.id, "other@example.org")

    assert response.json()["code"] == "invitation_not_open"


async def test_staff_invitation_cannot_be_redirected(admin_client, factory, institution):
    invited_admin = await factory.create_member(institution, "admin", status="invited")

    response = await correct_email(admin_client, invited_admin.id, "other@example.org")

    assert response.status_code == 404


async def test_detail_reports_a_failed_delivery(admin_client, invitee_id, begin_transaction):
    async with begin_transaction() as db_session:
        await db_session.execute(update(Notification).values(status=DeliveryStatus.FAILED))

    detail = await get_detail(admin_client, invitee_id)

    assert detail["hasFailedDelivery"]
    assert [mail["status"] for mail in detail["mails"]] == ["failed"]


async def test_detail_omits_private_mail(admin_client, candidate, begin_transaction, clock):
    content = NotificationContent(NotificationKind.SUPPORT, "Your ticket", "We answered.")
    async with begin_transaction() as db_session:
        await notify_members(db_session, [candidate.id], content, clock.current_time)

    assert (await get_detail(admin_client, candidate.id))["mails"] == []


async def test_detail_shows_an_open_attempt_as_expired_after_closing(
    admin_client, factory, institution, candidate, clock
):
    subscription = await factory.create_subscription(institution)
    assignment = await factory.create_assignment(subscription, closes_at=clock.current_time)
    await factory.create_attempt(assignment, candidate, state="started")

    [attempt] = (await get_detail(admin_client, candidate.id))["attempts"]

    assert attempt["state"] == "expired"


async def test_candidate_outside_scope_is_not_found(manager_client, candidate):
    assert (await manager_client.get(f"/candidates/{candidate.id}")).status_code == 404
