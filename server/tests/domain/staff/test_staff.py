import asyncio

import pytest

from dev.fakes.mail_sender import get_mail_text

INVITATION = {"fullName": "Esi Badu", "email": "esi@example.org", "role": "mentor"}


def put_access(client, member, role, groups=()):
    body = {"role": role, "groupIds": [str(group.id) for group in groups]}
    return client.put(f"/staff/{member.id}/access", json=body)


async def list_staff_names(client, **params):
    page = (await client.get("/staff", params=params)).json()
    names = [member["fullName"] for member in page["items"]]
    if page["nextCursor"]:
        names += await list_staff_names(client, **params | {"cursor": page["nextCursor"]})
    return names


async def test_invitation_mail_names_the_role(admin_client, deliver_mails):
    await admin_client.post("/staff", json=INVITATION)

    [message] = await deliver_mails()
    assert "as a mentor" in get_mail_text(message)


async def test_manager_is_invited_with_their_groups(admin_client, factory, institution):
    group = await factory.create_group(institution)
    access = {"role": "group_manager", "groupIds": [str(group.id)] * 2}

    response = await admin_client.post("/staff", json=INVITATION | access)

    assert response.json()["groups"] == [{"id": str(group.id), "name": group.name}]


async def test_concurrent_invitations_to_one_address_create_one(admin_client):
    responses = await asyncio.gather(
        admin_client.post("/staff", json=INVITATION),
        admin_client.post("/staff", json=INVITATION | {"email": "ESI@example.org"}),
    )

    assert sorted(response.status_code for response in responses) == [201, 409]


@pytest.mark.parametrize("role", ["operator", "candidate"])
async def test_only_staff_roles_can_be_invited(admin_client, role):
    response = await admin_client.post("/staff", json=INVITATION | {"role": role})

    assert response.status_code == 422


async def test_list_pages_by_role_and_name_with_the_deactivated_last(
    admin_client, admin, factory, institution
):
    await factory.create_member(institution, "admin", full_name="Abena", status="deactivated")
    await factory.create_member(institution, "mentor", full_name="Zainab")
    await factory.create_member(institution, "mentor", full_name="Élodie")

    names = await list_staff_names(admin_client, limit=1)

    assert names == [admin.full_name, "Élodie", "Zainab", "Abena"]


async def test_list_holds_only_this_institutions_staff(admin_client, admin, factory, institution):
    await factory.create_member(institution, "candidate")
    await factory.create_member(institution, "mentor", status="anonymized")
    await factory.create_member(await factory.create_institution(), "mentor")

    assert await list_staff_names(admin_client) == [admin.full_name]


async def test_search_treats_wildcards_as_text(admin_client, factory, institution):
    await factory.create_member(institution, "mentor", full_name="100% Coach")

    assert await list_staff_names(admin_client, search="%") == ["100% Coach"]


async def test_role_change_applies_to_the_next_request(admin_client, factory, institution, sign_in):
    colleague = await factory.create_member(institution, "admin")
    colleague_client = await sign_in(colleague)

    await put_access(admin_client, colleague, "mentor")

    assert (await colleague_client.get("/staff")).status_code == 403


async def test_last_admin_keeps_the_role(admin_client, admin):
    assert (await put_access(admin_client, admin, "mentor")).json()["code"] == "last_admin"


async def test_role_that_the_person_already_holds_is_refused(admin_client, factory, institution):
    user = await factory.create_user()
    await factory.create_member(institution, "admin", user=user)
    mentor = await factory.create_member(institution, "mentor", user=user)

    response = await put_access(admin_client, mentor, "admin")

    assert response.json()["code"] == "staff_already_exists"


async def test_candidate_cannot_be_promoted(admin_client, candidate):
    assert (await put_access(admin_client, candidate, "admin")).status_code == 404


async def test_new_scope_replaces_the_old(admin_client, factory, institution):
    old_group, new_group = [await factory.create_group(institution) for _ in range(2)]
    manager = await factory.create_member(institution, "group_manager", groups=[old_group])

    response = await put_access(admin_client, manager, "group_manager", [new_group])

    assert [group["name"] for group in response.json()["groups"]] == [new_group.name]


async def test_former_manager_keeps_no_scope(admin_client, factory, institution):
    group = await factory.create_group(institution)
    manager = await factory.create_member(institution, "group_manager", groups=[group])

    assert (await put_access(admin_client, manager, "mentor")).json()["groups"] == []


async def test_scope_cannot_hold_another_institutions_group(admin_client, factory, institution):
    foreign_group = await factory.create_group(await factory.create_institution())
    manager = await factory.create_member(institution, "group_manager")

    response = await put_access(admin_client, manager, "group_manager", [foreign_group])

    assert response.status_code == 404


async def test_staff_of_another_institution_cannot_be_changed(admin_client, factory):
    mentor = await factory.create_member(await factory.create_institution(), "mentor")

    assert (await put_access(admin_client, mentor, "admin")).status_code == 404
