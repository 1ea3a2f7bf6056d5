from datetime import timedelta

import pytest


@pytest.fixture
async def subscription(factory, institution):
    return await factory.create_subscription(institution)


async def fetch_dashboard(client):
    return (await client.get("/dashboard")).json()


async def fetch_open_step_names(client):
    steps = (await fetch_dashboard(client))["setupSteps"]
    return [step["name"] for step in steps if not step["isDone"]]


async def test_completion_covers_only_active_assignments(
    admin_client, factory, subscription, candidate, clock
):
    closed = await factory.create_assignment(
        subscription, closes_at=clock.current_time - timedelta(hours=1)
    )
    await factory.create_attempt(closed, candidate, state="expired")
    await factory.create_attempt(
        await factory.create_assignment(subscription), candidate, state="scored"
    )

    dashboard = await fetch_dashboard(admin_client)

    assert dashboard["activeAssignmentCount"] == 1
    assert (dashboard["counts"]["completed"], dashboard["counts"]["total"]) == (1, 1)


async def test_manager_counts_only_their_scope(
    factory, institution, subscription, candidate, sign_in
):
    group = await factory.create_group(institution)
    manager = await factory.create_member(institution, "group_manager", groups=[group])
    assignment = await factory.create_assignment(subscription)
    for member in (
        candidate,
        await factory.create_member(institution, "candidate", groups=[group]),
    ):
        await factory.create_attempt(assignment, member, state="submitted")

    dashboard = await fetch_dashboard(await sign_in(manager))

    assert (dashboard["counts"]["total"], dashboard["lateSubmissionCount"]) == (1, 1)


async def test_deactivated_candidate_has_nothing_to_finish(
    admin_client, factory, institution, subscription, candidate
):
    assignment = await factory.create_assignment(subscription)
    await factory.create_attempt(assignment, candidate, state="started")
    await factory.create_attempt(
        assignment, await factory.create_member(institution, "candidate", status="deactivated")
    )

    assert (await fetch_dashboard(admin_client))["unfinishedCount"] == 1


async def test_another_institution_is_not_counted(factory, subscription, candidate, sign_in):
    await factory.create_attempt(
        await factory.create_assignment(subscription), candidate, state="submitted"
    )
    other_admin = await factory.create_member(await factory.create_institution(), "admin")

    dashboard = await fetch_dashboard(await sign_in(other_admin))

    assert (dashboard["activeAssignments"], dashboard["lateSubmissionCount"]) == ([], 0)


async def test_new_institution_has_every_step_but_registration_open(admin_client):
    assert await fetch_open_step_names(admin_client) == [
        "brand",
        "subscribe",
        "group",
        "launch",
        "monitor",
        "analyze",
        "withdraw",
    ]


@pytest.mark.parametrize(
    ("payer", "expected_names"),
    [("institution", ["brand", "group"]), ("candidate", ["brand", "group", "withdraw"])],
)
async def test_withdrawal_step_remains_only_when_candidates_pay(
    admin_client, factory, subscription, candidate, payer, expected_names
):
    assignment = await factory.create_assignment(subscription, payer=payer)
    await factory.create_attempt(assignment, candidate, state="scored")

    assert await fetch_open_step_names(admin_client) == expected_names
