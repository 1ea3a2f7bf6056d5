import pytest

from tests.support.accounts import AccountDriver


@pytest.fixture
def accounts(create_client, factory, settings, deliver_mails):
    return AccountDriver(create_client, factory, settings, deliver_mails)


@pytest.fixture
async def admin(accounts, institution):
    return await accounts.create_member(institution, "admin", has_mfa=True)


@pytest.fixture
async def candidate(accounts, institution):
    return await accounts.create_member(institution, "candidate")
