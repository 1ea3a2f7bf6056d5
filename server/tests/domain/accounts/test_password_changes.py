from sqlalchemy import select

from pathloom.domain.audit.models import AuditEntry
from tests.support.accounts import NEW_PASSWORD, PASSWORD, get_error


async def reset_password(accounts, email, *, code_recipient=None):
    await accounts.post_json("/auth/password/forgot", email=code_recipient or email)
    code = await accounts.read_mailed_code()
    return await accounts.post_json(
        "/auth/password/reset", email=email, code=code, newPassword=NEW_PASSWORD
    )


async def change_password(client, current_password=PASSWORD):
    body = {"currentPassword": current_password, "newPassword": NEW_PASSWORD}
    return await client.put("/me/password", json=body)


async def list_valid_passwords(accounts, email):
    return [
        password
        for password in (PASSWORD, NEW_PASSWORD)
        if (await accounts.log_in(email, password)).is_success
    ]


async def test_reset_replaces_the_password(accounts, candidate):
    await reset_password(accounts, candidate.email)

    assert await list_valid_passwords(accounts, candidate.email) == [NEW_PASSWORD]


async def test_reset_mail_has_the_brand_of_the_membership(
    accounts, candidate, institution, deliver_mails
):
    await accounts.post_json("/auth/password/forgot", email=candidate.email)

    [mail] = await deliver_mails()

    assert institution.name in mail["From"]


async def test_reset_ends_every_login_session(accounts, candidate, candidate_client):
    await reset_password(accounts, candidate.email)

    assert (await candidate_client.get("/me")).status_code == 401


async def test_reset_keeps_mfa(accounts, admin):
    await reset_password(accounts, admin.email)

    assert (await accounts.log_in(admin.email, NEW_PASSWORD)).json()["status"] == "mfa_required"


async def test_reset_lifts_the_password_throttle(accounts, candidate):
    for _ in range(10):
        await accounts.log_in(candidate.email, "wrong")

    await reset_password(accounts, candidate.email)

    assert (await accounts.log_in(candidate.email, NEW_PASSWORD)).status_code == 200


async def test_reset_of_a_staff_password_is_audited(accounts, admin, fetch_all):
    await reset_password(accounts, admin.email)

    assert await fetch_all(select(AuditEntry.action)) == ["password_reset"]


async def test_reset_refuses_the_code_of_another_account(accounts, admin, candidate):
    response = await reset_password(accounts, admin.email, code_recipient=candidate.email)

    assert get_error(response) == (422, "invalid_mailed_code")


async def test_reset_request_for_an_unknown_email_succeeds_without_a_mail(accounts):
    response = await accounts.post_json("/auth/password/forgot", email="nobody@example.org")

    assert (response.status_code, await accounts.deliver_mails()) == (204, [])


async def test_change_replaces_the_password(accounts, candidate, candidate_client):
    await change_password(candidate_client)

    assert await list_valid_passwords(accounts, candidate.email) == [NEW_PASSWORD]


async def test_change_ends_only_the_other_login_sessions(candidate, candidate_client, sign_in):
    clients = [candidate_client, await sign_in(candidate)]

    await change_password(candidate_client)

    assert [(await client.get("/me")).status_code for client in clients] == [200, 401]


async def test_change_needs_the_current_password(candidate_client):
    assert get_error(await change_password(candidate_client, "wrong")) == (
        422,
        "invalid_credentials",
    )
