import asyncio

import pytest
from sqlalchemy import select

from dev.fakes.mail_sender import get_mail_text
from pathloom.domain.codes.models import MailedCode
from pathloom.domain.connections.models import Connection
from pathloom.domain.memberships.models import Membership

ACTIONS = ["resend-invitation", "deactivate", "reactivate"]


def post_action(client, member, action):
    return client.post(f"/memberships/{member.id}/{action}")


@pytest.fixture
async def invitee(factory, institution):
    return await factory.create_member(institution, "candidate", status="invited")


@pytest.fixture
async def group(factory, institution):
    return await factory.create_group(institution)


@pytest.fixture
async def manager_client(factory, sign_in, institution, group):
    return await sign_in(await factory.create_member(institution, "group_manager", groups=[group]))


@pytest.fixture
async def connected_mentor(factory, institution, candidate, clock):
    mentor = await factory.create_member(institution, "mentor")
    await factory.save_rows(
        Connection(
            institution_id=institution.id,
            mentor_id=mentor.id,
            candidate_id=candidate.id,
            status="active",
            status_changed_at=clock.current_time,
        )
    )
    return mentor


async def test_resent_invitation_carries_a_code(admin_client, invitee, deliver_mails):
    await post_action(admin_client, invitee, "resend-invitation")

    [message] = await deliver_mails()
    assert "Your code: " in get_mail_text(message)


async def test_accepted_invitation_cannot_be_resent(admin_client, candidate):
    response = await post_action(admin_client, candidate, "resend-invitation")

    assert response.json()["code"] == "invitation_not_open"


async def test_resending_is_limited(admin_client, invitee):
    responses = [await post_action(admin_client, invitee, "resend-invitation") for _ in range(4)]

    assert [response.status_code for response in responses] == [204, 204, 204, 429]


async def test_assignment_invitations_do_not_count_toward_the_resend_limit(
    admin_client, invitee, factory, institution
):
    subscription = await factory.create_subscription(institution, seats_remaining=3)
    for _ in range(3):
        assignment = await factory.create_assignment(subscription)
        addition = await admin_client.post(
            f"/assignments/{assignment.id}/candidates", json={"candidateIds": [str(invitee.id)]}
        )
        addition.raise_for_status()

    response = await post_action(admin_client, invitee, "resend-invitation")

    assert response.status_code == 204


async def test_deactivation_applies_to_the_next_request(admin_client, candidate, candidate_client):
    await post_action(admin_client, candidate, "deactivate")

    assert (await candidate_client.get("/me")).status_code == 401


async def test_reactivated_member_can_sign_in(admin_client, candidate, sign_in):
    await post_action(admin_client, candidate, "deactivate")

    await post_action(admin_client, candidate, "reactivate")

    client = await sign_in(candidate)
    assert (await client.get("/me")).status_code == 200


async def test_reactivated_member_is_told(admin_client, factory, institution, deliver_mails):
    member = await factory.create_member(institution, "candidate", status="deactivated")

    await post_action(admin_client, member, "reactivate")

    [mail] = await deliver_mails()
    assert mail["Subject"] == "Your access is back"


async def test_reactivation_revives_no_login_session(admin_client, candidate, candidate_client):
    await post_action(admin_client, candidate, "deactivate")

    await post_action(admin_client, candidate, "reactivate")

    assert (await candidate_client.get("/me")).status_code == 401


async def test_revoking_an_invitation_deletes_its_codes(
    admin_client, invitee, deliver_mails, fetch_all
):
    await post_action(admin_client, invitee, "resend-invitation")
    await deliver_mails()

    await post_action(admin_client, invitee, "deactivate")

    assert await fetch_all(select(MailedCode)) == []


async def test_reactivating_a_revoked_invitation_sends_it_again(
    admin_client, invitee, deliver_mails
):
    await post_action(admin_client, invitee, "deactivate")

    await post_action(admin_client, invitee, "reactivate")

    [message] = await deliver_mails()
    assert invitee.email in message["To"]


async def test_last_active_admin_cannot_be_deactivated(admin_client, admin, factory, institution):
    await factory.create_member(institution, "admin", status="invited")

    response = await post_action(admin_client, admin, "deactivate")

    assert response.json()["code"] == "last_admin"


async def test_two_admins_removing_each_other_leave_one(
    admin_client, admin, factory, institution, sign_in, fetch_all
):
    other_admin = await factory.create_member(institution, "admin")
    other_client = await sign_in(other_admin)

    await asyncio.gather(
        post_action(admin_client, other_admin, "deactivate"),
        other_client.put(f"/staff/{admin.id}/access", json={"role": "mentor"}),
    )

    assert len(await fetch_all(select(Membership).filter_by(role="admin", status="active"))) == 1


async def test_manager_deactivates_a_candidate_in_a_subgroup(
    manager_client, factory, institution, group, fetch_all
):
    subgroup = await factory.create_group(institution, parent=group)
    member = await factory.create_member(institution, "candidate", groups=[subgroup])

    await post_action(manager_client, member, "deactivate")

    assert await fetch_all(select(Membership.status).filter_by(id=member.id)) == ["deactivated"]


@pytest.mark.parametrize("action", ACTIONS)
@pytest.mark.parametrize("role", ["candidate", "mentor", "admin"])
async def test_manager_finds_nobody_outside_their_scope(
    manager_client, factory, institution, role, action
):
    member = await factory.create_member(institution, role)

    assert (await post_action(manager_client, member, action)).status_code == 404


@pytest.mark.parametrize("action", ACTIONS)
async def test_member_of_another_institution_is_not_found(admin_client, factory, action):
    member = await factory.create_member(await factory.create_institution(), "candidate")

    assert (await post_action(admin_client, member, action)).status_code == 404


async def test_anonymized_member_cannot_be_reactivated(admin_client, factory, institution):
    member = await factory.create_member(institution, "candidate", status="anonymized")

    assert (await post_action(admin_client, member, "reactivate")).status_code == 404


async def test_deactivation_ends_mentoring(admin_client, connected_mentor, fetch_all):
    await post_action(admin_client, connected_mentor, "deactivate")

    assert await fetch_all(select(Connection.status)) == ["inactive"]


async def test_role_change_ends_mentoring(admin_client, connected_mentor, fetch_all):
    await admin_client.put(f"/staff/{connected_mentor.id}/access", json={"role": "group_manager"})

    assert await fetch_all(select(Connection.status)) == ["inactive"]


async def test_deactivated_member_is_told_by_mail(admin_client, candidate, deliver_mails):
    await post_action(admin_client, candidate, "deactivate")

    assert [mail["Subject"] for mail in await deliver_mails()] == ["Your access has ended"]
