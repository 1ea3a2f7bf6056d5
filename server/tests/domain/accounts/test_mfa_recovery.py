import pytest
from sqlalchemy import select

from pathloom.domain.audit.models import AuditEntry
from tests.support.accounts import WRONG_CODE, get_error


@pytest.fixture
async def first_login(accounts, institution):
    """The sign-in in which the only admin set up MFA."""
    admin = await accounts.create_member(institution, "admin")
    return await accounts.set_up_mfa(await accounts.start_challenge(admin.email))


async def use_recovery_code(accounts, login, code=None):
    mfa_token = await accounts.start_challenge(login["identity"]["user"]["email"])
    code = code or login["recoveryCodes"][0].lower()
    return await accounts.post_json("/auth/mfa/recover", mfaToken=mfa_token, code=code)


async def test_recovery_code_forces_a_new_setup(accounts, first_login):
    challenge = (await use_recovery_code(accounts, first_login)).json()

    assert challenge["status"] == "mfa_setup_required"
    assert (await accounts.set_up_mfa(challenge["mfaToken"]))["identity"]["role"] == "admin"


async def test_recovery_code_works_once(accounts, first_login):
    await accounts.set_up_mfa((await use_recovery_code(accounts, first_login)).json()["mfaToken"])

    assert get_error(await use_recovery_code(accounts, first_login)) == (422, "invalid_code")


async def test_recovery_ends_other_login_sessions(accounts, first_login):
    await use_recovery_code(accounts, first_login)

    assert (await accounts.create_signed_in_client(first_login).get("/me")).status_code == 401


async def test_wrong_recovery_codes_lead_to_the_lockout(accounts, first_login):
    responses = [await use_recovery_code(accounts, first_login, WRONG_CODE) for _ in range(5)]

    assert responses[-1].status_code == 423


async def test_operator_reset_forces_a_new_setup(accounts, admin, operator_client):
    await operator_client.post("/operator/mfa-resets", json={"email": admin.email})

    assert (await accounts.log_in(admin.email)).json()["status"] == "mfa_setup_required"


async def test_operator_reset_ends_login_sessions(admin, admin_client, operator_client):
    await operator_client.post("/operator/mfa-resets", json={"email": admin.email})

    assert (await admin_client.get("/me")).status_code == 401


async def test_operator_reset_is_audited(admin, operator_client, fetch_all):
    await operator_client.post("/operator/mfa-resets", json={"email": admin.email})

    [entry] = await fetch_all(select(AuditEntry))
    assert (entry.action, entry.subject_id) == ("mfa_reset", admin.id)


async def test_operator_reset_needs_an_account_with_mfa(candidate, operator_client):
    response = await operator_client.post("/operator/mfa-resets", json={"email": candidate.email})

    assert get_error(response) == (404, "mfa_account_not_found")
