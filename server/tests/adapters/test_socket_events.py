from uuid import uuid4

import pytest
from sqlalchemy import delete

from pathloom.adapters.socket_events import SocketEventPublisher
from pathloom.core.events import MemberEvent, ProgressEvent
from pathloom.domain.auth.models import LoginSession

ASSIGNMENT_ID = uuid4()


class RecordingEmitter:
    def __init__(self):
        self.event_names = []

    async def emit(self, name, _payload, *, namespace, room):
        self.event_names += [name] * len(room)


def create_progress_event(candidate):
    return ProgressEvent("progress.updated", candidate.institution_id, ASSIGNMENT_ID, candidate.id)


@pytest.fixture
def publish_events(engine, clock):
    """Return the event's name once for each login session that received it."""

    async def publish_and_drain(*events):
        emitter = RecordingEmitter()
        publisher = SocketEventPublisher(engine, clock, emitter)
        for event in events:
            publisher.publish_event(event)
        await publisher.wait_until_drained()
        return emitter.event_names

    return publish_and_drain


@pytest.mark.usefixtures("admin_client")
async def test_answers_of_500_candidates_coalesce_into_one_event(publish_events, institution):
    events = [
        ProgressEvent("progress.updated", institution.id, ASSIGNMENT_ID, uuid4())
        for _ in range(500)
    ]

    assert await publish_events(*events) == ["progress.updated"]


@pytest.mark.usefixtures("admin_client")
async def test_progress_does_not_reach_another_institution(publish_events, factory):
    other_candidate = await factory.create_member(await factory.create_institution(), "candidate")

    assert await publish_events(create_progress_event(other_candidate)) == []


@pytest.mark.usefixtures("candidate_client")
async def test_progress_does_not_reach_a_candidate(publish_events, candidate):
    assert await publish_events(create_progress_event(candidate)) == []


@pytest.mark.parametrize(("is_in_scope", "expected_count"), [(True, 1), (False, 0)])
async def test_progress_follows_the_scope_of_a_manager(
    publish_events, factory, institution, sign_in, is_in_scope, expected_count
):
    own_group, sibling_group = [await factory.create_group(institution) for _ in range(2)]
    await sign_in(await factory.create_member(institution, "group_manager", groups=[own_group]))
    candidate = await factory.create_member(
        institution, "candidate", groups=[own_group if is_in_scope else sibling_group]
    )

    assert len(await publish_events(create_progress_event(candidate))) == expected_count


@pytest.mark.usefixtures("admin_client")
async def test_ended_login_session_receives_nothing(publish_events, candidate, begin_transaction):
    async with begin_transaction() as db_session:
        await db_session.execute(delete(LoginSession))

    assert await publish_events(create_progress_event(candidate)) == []


@pytest.mark.usefixtures("admin_client", "candidate_client")
async def test_member_event_reaches_only_its_membership(publish_events, candidate):
    assert await publish_events(MemberEvent("message.created", (candidate.id,))) == [
        "message.created"
    ]


@pytest.mark.usefixtures("admin_client", "operator_client")
async def test_new_ticket_reaches_only_the_operator(publish_events, candidate_client, adapters):
    await candidate_client.post("/tickets", data={"subject": "Help", "body": "Please"})

    assert await publish_events(*adapters.event_publisher.events) == ["notification.created"]
