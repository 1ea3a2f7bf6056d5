import pytest

from pathloom.domain.careers.interests import Interest
from tests.domain.mentoring.support import (
    list_items,
    post_action,
    post_assignment,
    post_request,
    put_availability,
    read_json,
    save_profile,
)


@pytest.fixture
def create_mentor(factory, institution, sign_in):
    async def create_bookable_mentor(full_name, **profile):
        mentor = await factory.create_member(institution, "mentor", full_name=full_name)
        client = await sign_in(mentor)
        await save_profile(client, **profile)
        (await put_availability(client)).raise_for_status()
        return mentor

    return create_bookable_mentor


@pytest.fixture
async def mentor(create_mentor):
    return await create_mentor("Kwame Darko")


@pytest.fixture
async def mentor_client(sign_in, mentor):
    return await sign_in(mentor)


@pytest.fixture
async def second_candidate(factory, institution):
    return await factory.create_member(institution, "candidate")


@pytest.fixture
async def second_client(sign_in, second_candidate):
    return await sign_in(second_candidate)


@pytest.fixture
def sign_in_to_other_tenant(factory, sign_in):
    async def create_other_tenant_client(role):
        return await sign_in(await factory.create_member(await factory.create_institution(), role))

    return create_other_tenant_client


@pytest.fixture
async def requested_session(candidate_client, mentor):
    return read_json(await post_request(candidate_client, mentor))


@pytest.fixture
async def accepted_session(mentor_client, requested_session):
    return read_json(await post_action(mentor_client, requested_session, "accept"))


@pytest.fixture
async def connection_id(admin_client, mentor, candidate):
    read_json(await post_assignment(admin_client, mentor, candidate))
    [connection] = await list_items(admin_client, "/connections")
    return connection["id"]


@pytest.fixture
def create_result(factory, institution, candidate, clock):
    async def create_scored_attempt(**scores):
        """Score an interest assessment. A scale that `scores` omits gets 1."""
        items = [{"scale_key": interest.value} for interest in Interest]
        assessment = await factory.create_assessment(items=items)
        subscription = await factory.create_subscription(institution, assessment)
        return await factory.create_attempt(
            await factory.create_assignment(subscription),
            candidate,
            state="scored",
            scale_scores=[scores.get(interest, 1) for interest in Interest],
            total_score=2,
            started_at=clock.current_time,
            submitted_at=clock.current_time,
        )

    return create_scored_attempt
