import asyncio

import pytest
from sqlalchemy import select

from pathloom.domain.users.models import User
from tests.support.accounts import WRONG_CODE, get_error


@pytest.fixture
async def new_admin(accounts, institution):
    return await accounts.create_member(institution, "admin")


@pytest.fixture
async def locked_mfa_token(accounts, admin, clock):
    """The token of a second sign-in, after three wrong codes in the first and two in this one."""
    for failure_count in (3, 2):
        mfa_token = await accounts.start_challenge(admin.email)
        clock.advance_time(minutes=2)
        for _ in range(failure_count):
            await accounts.verify_code(mfa_token, WRONG_CODE)
    return mfa_token


async def test_mfa_token_is_not_an_access_token(accounts, admin):
    mfa_token = await accounts.start_challenge(admin.email)

    client = accounts.create_signed_in_client({"accessToken": mfa_token})

    assert (await client.get("/me")).status_code == 401


async def test_wrong_code_reports_the_remaining_tries(accounts, admin):
    response = await accounts.verify_code(await accounts.start_challenge(admin.email), WRONG_CODE)

    assert (response.status_code, response.json()["details"]) == (422, {"remainingTryCount": 4})


async def test_lockout_refuses_a_right_code_in_its_last_second(accounts, locked_mfa_token, clock):
    clock.advance_time(minutes=14, seconds=59)

    response = await accounts.verify_code(locked_mfa_token)

    assert (response.status_code, response.json()["details"]) == (423, {"retryAfterSeconds": 1})


async def test_password_is_needed_again_after_a_lockout(accounts, locked_mfa_token, clock):
    clock.advance_time(minutes=15)

    assert (await accounts.verify_code(locked_mfa_token)).status_code == 401


@pytest.mark.usefixtures("locked_mfa_token")
async def test_lockout_refuses_a_new_sign_in(accounts, admin):
    assert get_error(await accounts.log_in(admin.email)) == (423, "account_locked")


@pytest.mark.usefixtures("locked_mfa_token")
async def test_sign_in_works_after_a_lockout(accounts, admin, clock):
    clock.advance_time(minutes=15)

    assert (await accounts.complete_login(admin.email))["status"] == "authenticated"


async def test_parallel_wrong_codes_get_five_tries(accounts, admin):
    mfa_token = await accounts.start_challenge(admin.email)

    responses = await asyncio.gather(
        *(accounts.verify_code(mfa_token, WRONG_CODE) for _ in range(8))
    )

    assert sorted(response.status_code for response in responses) == [422] * 4 + [423] * 4


async def test_totp_code_is_accepted_once(accounts, admin):
    mfa_tokens = [await accounts.start_challenge(admin.email) for _ in range(2)]

    responses = await asyncio.gather(*map(accounts.verify_code, mfa_tokens))

    assert sorted(response.status_code for response in responses) == [200, 422]


async def test_mfa_token_is_accepted_once(accounts, admin, clock):
    mfa_token = await accounts.start_challenge(admin.email)
    await accounts.verify_code(mfa_token)
    clock.advance_time(seconds=30)

    assert (await accounts.verify_code(mfa_token)).status_code == 401


async def test_abandoned_setup_starts_again_at_the_next_sign_in(accounts, new_admin):
    await accounts.post_json(
        "/auth/mfa/setup", mfaToken=await accounts.start_challenge(new_admin.email)
    )

    assert (await accounts.log_in(new_admin.email)).json()["status"] == "mfa_setup_required"


async def test_setup_returns_ten_recovery_codes(accounts, new_admin):
    login = await accounts.set_up_mfa(await accounts.start_challenge(new_admin.email))

    assert len(set(login["recoveryCodes"])) == 10


async def test_password_alone_cannot_replace_the_authenticator(accounts, admin):
    response = await accounts.post_json(
        "/auth/mfa/setup", mfaToken=await accounts.start_challenge(admin.email)
    )

    assert response.status_code == 409


async def test_completed_setup_voids_the_secret_of_another_sign_in(accounts, new_admin, clock):
    other_token = await accounts.start_challenge(new_admin.email)
    other_setup = (await accounts.post_json("/auth/mfa/setup", mfaToken=other_token)).json()
    await accounts.set_up_mfa(await accounts.start_challenge(new_admin.email))
    clock.advance_time(seconds=30)

    response = await accounts.verify_code(
        other_token, accounts.generate_totp_code(other_setup["secret"])
    )

    assert get_error(response) == (422, "invalid_code")


async def test_totp_secret_is_stored_encrypted(accounts, new_admin, fetch_all):
    mfa_token = await accounts.start_challenge(new_admin.email)
    secret = (await accounts.post_json("/auth/mfa/setup", mfaToken=mfa_token)).json()["secret"]

    await accounts.verify_code(mfa_token, accounts.generate_totp_code(secret))

    [stored_secret] = await fetch_all(select(User.encrypted_totp_secret))
    assert secret not in stored_secret
