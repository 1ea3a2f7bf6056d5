import pytest
from sqlalchemy import select

from pathloom.domain.auth.models import LoginSession
from pathloom.domain.codes.models import MailedCode
from pathloom.domain.throttles.models import Throttle
from pathloom.domain.users.models import User
from pathloom.jobs.definitions.purge_credentials import JOB


@pytest.fixture(autouse=True)
async def create_credentials(accounts, candidate):
    await accounts.log_in(candidate.email)
    await accounts.post_json("/auth/password/forgot", email=candidate.email)
    await accounts.post_json("/auth/register", email="unconfirmed@example.org", fullName="Zoé")
    await accounts.deliver_mails()


async def count_rows(fetch_all):
    return {
        model: len(await fetch_all(select(model)))
        for model in (LoginSession, MailedCode, Throttle, User)
    }


async def test_purge_keeps_current_rows(settings, adapters, fetch_all):
    initial_counts = await count_rows(fetch_all)

    await JOB.function(settings, adapters)

    assert await count_rows(fetch_all) == initial_counts


async def test_purge_deletes_expired_rows_and_unconfirmed_users(
    settings, adapters, clock, fetch_all
):
    clock.advance_time(days=2)

    await JOB.function(settings, adapters)

    assert await count_rows(fetch_all) == {LoginSession: 0, MailedCode: 0, Throttle: 0, User: 1}
