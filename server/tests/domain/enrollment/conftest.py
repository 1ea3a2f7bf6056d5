from datetime import timedelta
from uuid import uuid4

import pytest
from sqlalchemy import select

from pathloom.domain.subscriptions.models import Subscription


@pytest.fixture
async def campus(factory, institution):
    return await factory.create_group(institution, name="Campus A")


@pytest.fixture
async def classroom(factory, institution, campus):
    return await factory.create_group(institution, name="Class 1", parent=campus)


@pytest.fixture
async def candidate(factory, institution, classroom):
    return await factory.create_member(institution, "candidate", groups=[classroom])


@pytest.fixture
async def campus_candidate(factory, institution, campus):
    """A candidate outside the scope of `manager_client`."""
    return await factory.create_member(institution, "candidate", groups=[campus])


@pytest.fixture
async def manager_client(factory, institution, classroom, sign_in):
    manager = await factory.create_member(institution, "group_manager", groups=[classroom])
    return await sign_in(manager)


@pytest.fixture
async def subscription(factory, institution):
    assessment = await factory.create_assessment(title="Reasoning", is_timed=True)
    return await factory.create_subscription(institution, assessment, seats_remaining=10)


@pytest.fixture
async def assignment(factory, subscription):
    return await factory.create_assignment(subscription)


@pytest.fixture
def build_body(subscription, classroom, clock):
    def build_assignment_body(**overrides):
        return {
            "subscriptionId": str(subscription.id),
            "groupIds": [str(classroom.id)],
            "candidateIds": [],
            "opensAt": clock.current_time.isoformat(),
            "closesAt": (clock.current_time + timedelta(days=7)).isoformat(),
            "payer": "institution",
            "mode": "manual",
            "idempotencyKey": str(uuid4()),
        } | overrides

    return build_assignment_body


@pytest.fixture
def fetch_seat_count(fetch_all, subscription):
    async def fetch_seats_remaining():
        statement = select(Subscription.seats_remaining).where(Subscription.id == subscription.id)
        [seats_remaining] = await fetch_all(statement)
        return seats_remaining

    return fetch_seats_remaining
