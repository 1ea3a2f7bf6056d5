from functools import partial

import pytest

from tests.support.money import build_seller, create_currency_settings


@pytest.fixture
async def currency_settings(factory):
    await create_currency_settings(factory)


@pytest.fixture
def create_seller(factory, sign_in, settings, currency_settings):
    return partial(build_seller, factory, sign_in, settings)


@pytest.fixture
async def seller(create_seller):
    return await create_seller()


@pytest.fixture
def fetch_returns(operator_client):
    async def fetch_open_returns():
        return (await operator_client.get("/operator/returns")).json()["items"]

    return fetch_open_returns
