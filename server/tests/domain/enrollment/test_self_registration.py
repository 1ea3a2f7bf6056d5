import asyncio
from collections import Counter

import pytest
from sqlalchemy import select

from pathloom.domain.attempts.models import Attempt


@pytest.fixture
def create_offer(admin_client, campus, build_body):
    """Create a self-registration assignment for the campus, and return the URL that joins it."""

    async def post_assignment(**overrides):
        body = build_body(mode="self_register", groupIds=[str(campus.id)], **overrides)
        response = await admin_client.post("/assignments", json=body)
        return f"/available-assignments/{response.json()['id']}/join"

    return post_assignment


async def list_offers(client):
    return (await client.get("/available-assignments")).json()["items"]


async def test_creation_takes_no_seat(create_offer, candidate, fetch_all, fetch_seat_count):
    await create_offer()

    assert await fetch_all(select(Attempt)) == []
    assert await fetch_seat_count() == 10


async def test_candidate_in_a_descendant_group_sees_the_price(create_offer, candidate_client):
    await create_offer(payer="candidate")

    [offer] = await list_offers(candidate_client)

    assert (offer["price"], offer["isFull"]) == (2000, False)


async def test_candidate_outside_the_target_groups_cannot_join(
    create_offer, factory, institution, sign_in
):
    join_url = await create_offer()
    client = await sign_in(await factory.create_member(institution, "candidate"))

    assert await list_offers(client) == []
    assert (await client.post(join_url)).status_code == 404


async def test_joined_assignment_is_no_longer_offered(create_offer, candidate_client):
    await candidate_client.post(await create_offer())

    assert await list_offers(candidate_client) == []


async def test_concurrent_joins_of_one_candidate_take_one_seat(
    create_offer, candidate_client, fetch_seat_count
):
    join_url = await create_offer()

    responses = await asyncio.gather(*(candidate_client.post(join_url) for _ in range(4)))

    assert len({response.json()["attemptId"] for response in responses}) == 1
    assert await fetch_seat_count() == 9


@pytest.mark.parametrize(("seats_remaining", "seat_limit"), [(1, None), (50, 1)])
async def test_twenty_joins_for_one_seat_admit_one(
    create_offer, factory, institution, campus, sign_in, fetch_all, seats_remaining, seat_limit
):
    subscription = await factory.create_subscription(institution, seats_remaining=seats_remaining)
    join_url = await create_offer(subscriptionId=str(subscription.id), seatLimit=seat_limit)
    clients = [
        await sign_in(await factory.create_member(institution, "candidate", groups=[campus]))
        for _ in range(20)
    ]

    responses = await asyncio.gather(*(client.post(join_url) for client in clients))

    codes = Counter(response.json().get("code") for response in responses)
    assert codes == {None: 1, "assignment_full": 19}
    assert len(await fetch_all(select(Attempt))) == 1


async def test_offer_is_full_at_its_seat_limit(create_offer, candidate_client, campus_candidate):
    await create_offer(seatLimit=1, candidateIds=[str(campus_candidate.id)])

    [offer] = await list_offers(candidate_client)

    assert offer["isFull"]


async def test_closed_assignment_cannot_be_joined(create_offer, candidate_client, clock):
    join_url = await create_offer()
    clock.advance_time(days=7)

    assert (await candidate_client.post(join_url)).json()["code"] == "enrollment_closed"


async def test_cancelled_candidate_cannot_join_again(create_offer, admin_client, candidate_client):
    join_url = await create_offer()
    attempt_id = (await candidate_client.post(join_url)).json()["attemptId"]
    await admin_client.post(f"/attempts/{attempt_id}/cancel")

    assert (await candidate_client.post(join_url)).json()["code"] == "enrollment_cancelled"


async def test_offer_with_an_outdated_price_is_full(
    create_offer, candidate_client, factory, subscription
):
    await create_offer(payer="candidate")
    subscription.retail_price = 499
    await factory.save_rows(subscription)

    [offer] = await list_offers(candidate_client)

    assert offer["isFull"] is True
