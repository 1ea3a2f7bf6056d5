from functools import partial

import pytest


@pytest.fixture
async def campus(factory, institution):
    return await factory.create_group(institution, name="Campus A")


@pytest.fixture
async def class_group(factory, institution, campus):
    return await factory.create_group(institution, name="Class 1", parent=campus)


@pytest.fixture
async def manager_client(sign_in, factory, institution, class_group):
    manager = await factory.create_member(institution, "group_manager", groups=[class_group])
    return await sign_in(manager)


@pytest.fixture
def create_candidate(factory, institution):
    return partial(factory.create_member, institution, "candidate")
