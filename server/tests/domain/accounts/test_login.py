import asyncio

import pytest
from sqlalchemy import event

from pathloom.core.database import POOL_SIZE
from pathloom.core.errors import ConflictError
from pathloom.domain.throttles.limits import WRONG_GUESSES_PER_IP_ADDRESS
from pathloom.domain.throttles.service import record_hit
from pathloom.domain.users.operators import create_operator
from tests.support.accounts import PASSWORD, get_error


async def fail_logins(accounts, email, count):
    return await asyncio.gather(*(accounts.log_in(email, "wrong") for _ in range(count)))


async def test_candidate_signs_in_without_mfa(accounts, candidate):
    login = (await accounts.log_in(candidate.email.upper())).json()

    assert login["identity"]["membershipId"] == str(candidate.id)


async def test_unknown_email_gets_the_answer_of_a_wrong_password(accounts, candidate):
    wrong_password = await accounts.log_in(candidate.email, "wrong")
    unknown_email = await accounts.log_in("nobody@example.org")

    assert get_error(wrong_password) == (422, "invalid_credentials")
    assert unknown_email.json() == wrong_password.json()


async def test_institution_code_selects_the_membership(accounts, factory, institution):
    user, other_institution = await accounts.create_user(), await factory.create_institution()
    await factory.create_member(institution, "admin", user=user)
    membership = await factory.create_member(other_institution, "candidate", user=user)

    login = await accounts.complete_login(
        user.email, institutionCode=other_institution.code.lower()
    )

    assert login["identity"]["membershipId"] == str(membership.id)


async def test_ten_wrong_passwords_block_the_right_one(accounts, candidate):
    await fail_logins(accounts, candidate.email, 10)

    response = await accounts.log_in(candidate.email)

    assert (response.status_code, response.json()["details"]) == (429, {"retryAfterSeconds": 900})


async def test_password_throttle_ends_after_its_window(accounts, candidate, clock):
    await fail_logins(accounts, candidate.email, 10)
    clock.advance_time(minutes=15)

    assert (await accounts.log_in(candidate.email)).status_code == 200


async def test_parallel_guesses_at_an_unknown_email_are_throttled_too(accounts):
    responses = await fail_logins(accounts, "nobody@example.org", 14)

    assert sorted(response.status_code for response in responses) == [422] * 10 + [429] * 4


async def test_throttled_account_does_not_block_others_at_its_ip_address(accounts, candidate):
    await fail_logins(accounts, "classmate@example.org", 11)

    assert (await accounts.log_in(candidate.email)).status_code == 200


async def test_ip_address_is_throttled_at_its_own_limit(
    accounts, candidate, begin_transaction, settings, clock
):
    limit = WRONG_GUESSES_PER_IP_ADDRESS
    async with begin_transaction() as db_session:
        for _ in range(limit.max_hit_count - 1):
            await record_hit(db_session, settings, limit, "127.0.0.1", clock.current_time)

    await fail_logins(accounts, "nobody@example.org", 1)

    assert get_error(await accounts.log_in(candidate.email)) == (429, "rate_limited")


async def test_new_operator_gets_the_role_after_mfa_setup(accounts, begin_transaction, clock):
    async with begin_transaction() as db_session:
        await create_operator(
            db_session,
            email="Noor@example.org",
            full_name="Noor",
            password=PASSWORD,
            current_time=clock.current_time,
        )

    login = await accounts.set_up_mfa(await accounts.start_challenge("noor@example.org"))

    assert login["identity"]["role"] == "operator"


async def test_create_operator_refuses_an_existing_account(candidate, begin_transaction, clock):
    async with begin_transaction() as db_session:
        with pytest.raises(ConflictError):
            await create_operator(
                db_session,
                email=candidate.email,
                full_name="Noor",
                password=PASSWORD,
                current_time=clock.current_time,
            )


async def test_burst_of_sign_ins_leaves_half_of_the_pool_free(accounts, engine):
    checked_out_counts = []

    def record_checkout(*_arguments):
        checked_out_counts.append(engine.pool.checkedout())

    event.listen(engine.sync_engine, "checkout", record_checkout)
    await fail_logins(accounts, "nobody@example.org", 2 * POOL_SIZE)
    event.remove(engine.sync_engine, "checkout", record_checkout)

    assert max(checked_out_counts) <= POOL_SIZE / 2
