import pytest
from sqlalchemy import update

from pathloom.domain.users.models import User
from pathloom.jobs.definitions.anonymize_users import anonymize_users


@pytest.fixture
def run_anonymization(settings, adapters):
    return lambda: anonymize_users(settings, adapters)


@pytest.fixture
def delete_account(begin_transaction, clock, run_anonymization):
    async def request_and_anonymize(email):
        async with begin_transaction() as db_session:
            await db_session.execute(
                update(User).filter_by(email=email).values(deletion_requested_at=clock.current_time)
            )
        clock.advance_time(days=14)
        await run_anonymization()

    return request_and_anonymize
