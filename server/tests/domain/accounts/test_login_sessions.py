import pytest


@pytest.mark.parametrize(
    ("role", "idle_minutes", "expected_status"),
    [("admin", 15, 200), ("admin", 16, 401), ("candidate", 60, 200), ("candidate", 61, 401)],
)
async def test_login_session_ends_one_minute_after_its_idle_timeout(
    accounts, institution, clock, role, idle_minutes, expected_status
):
    member = await accounts.create_member(institution, role, has_mfa=role != "candidate")
    login = await accounts.complete_login(member.email)

    clock.advance_time(minutes=idle_minutes)

    assert (await accounts.refresh_tokens(login)).status_code == expected_status


async def test_reported_activity_postpones_the_idle_timeout(accounts, admin, clock):
    login = await accounts.complete_login(admin.email)
    clock.advance_time(minutes=10)

    await accounts.create_signed_in_client(login).post("/auth/activity")
    clock.advance_time(minutes=10)

    assert (await accounts.refresh_tokens(login)).status_code == 200


async def test_polling_and_refreshing_are_not_activity(accounts, admin, clock):
    login = await accounts.complete_login(admin.email)
    clock.advance_time(minutes=10)

    client = accounts.create_signed_in_client((await accounts.refresh_tokens(login)).json())
    await client.get("/me")
    clock.advance_time(minutes=6)

    assert (await client.get("/me")).status_code == 401


async def test_lost_refresh_responses_keep_the_login_session(accounts, candidate):
    login = await accounts.complete_login(candidate.email)

    responses = [await accounts.refresh_tokens(login) for _ in range(3)]

    assert (await accounts.refresh_tokens(responses[-1].json())).status_code == 200


async def test_replayed_refresh_token_ends_the_login_session(accounts, candidate):
    first_tokens = await accounts.complete_login(candidate.email)
    second_tokens = (await accounts.refresh_tokens(first_tokens)).json()
    third_tokens = (await accounts.refresh_tokens(second_tokens)).json()

    await accounts.refresh_tokens(first_tokens)

    assert (await accounts.refresh_tokens(third_tokens)).status_code == 401


async def test_logout_takes_effect_on_the_next_request(accounts, candidate):
    login = await accounts.complete_login(candidate.email)

    await accounts.post_json("/auth/logout", refreshToken=login["refreshToken"])

    assert (await accounts.create_signed_in_client(login).get("/me")).status_code == 401


async def test_device_list_holds_the_completed_sign_ins_of_the_user(
    accounts, admin, candidate, clock
):
    await accounts.sign_in(candidate.email, deviceName="Another user")
    await accounts.log_in(admin.email, deviceName="Awaiting MFA")
    await accounts.sign_in(admin.email, deviceName="Tablet")
    clock.advance_time(minutes=1)
    client = await accounts.sign_in(admin.email, deviceName="Phone")

    devices = (await client.get("/me/devices")).json()["items"]

    assert [(device["deviceName"], device["isCurrent"]) for device in devices] == [
        ("Phone", True),
        ("Tablet", False),
    ]


async def test_signed_out_device_is_refused(candidate, candidate_client, sign_in):
    [device] = (await candidate_client.get("/me/devices")).json()["items"]

    await (await sign_in(candidate)).delete(f"/me/devices/{device['id']}")

    assert (await candidate_client.get("/me")).status_code == 401


async def test_device_of_another_user_is_not_found(candidate_client, admin_client):
    [device] = (await candidate_client.get("/me/devices")).json()["items"]

    assert (await admin_client.delete(f"/me/devices/{device['id']}")).status_code == 404


async def test_signing_out_other_devices_keeps_this_one_and_other_users(
    candidate, candidate_client, admin_client, sign_in
):
    clients = [candidate_client, await sign_in(candidate), admin_client]

    await candidate_client.delete("/me/devices")

    assert [(await client.get("/me")).status_code for client in clients] == [200, 401, 200]
