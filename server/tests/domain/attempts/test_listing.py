from datetime import timedelta

import pytest

from pathloom.domain.attempts.models import AttemptState


async def list_attempt_ids(client, **params):
    return [item["id"] for item in (await client.get("/attempts", params=params)).json()["items"]]


async def test_candidate_lists_only_their_own_attempts(driver, create_driver, factory, institution):
    await create_driver(owner=await factory.create_member(institution, "candidate"))

    assert await list_attempt_ids(driver.client) == [str(driver.attempt.id)]


async def test_staff_filter_attempts_by_assignment(driver, create_driver, admin_client):
    await create_driver()

    attempt_ids = await list_attempt_ids(
        admin_client, assignmentId=str(driver.attempt.assignment_id)
    )

    assert attempt_ids == [str(driver.attempt.id)]


async def test_staff_filter_attempts_that_synced_late(create_driver, admin_client):
    await create_driver()
    late_driver = await create_driver(state=AttemptState.SCORED, is_synced_late=True)

    assert await list_attempt_ids(admin_client, isSyncedLate=True) == [str(late_driver.attempt.id)]


async def test_closed_attempt_is_listed_as_expired_before_the_job_runs(driver, clock):
    clock.advance_time(days=7)

    assert await list_attempt_ids(driver.client, state="expired") == [str(driver.attempt.id)]
    assert await list_attempt_ids(driver.client, state="started") == []


@pytest.mark.parametrize(
    ("elapsed_days", "overrides", "expected_step"),
    [
        (-2, {}, "await_opening"),
        (0, {}, "start"),
        (0, {"retail_price": 2000}, "pay"),
        (0, {"retail_price": 2000, "state": AttemptState.PAID}, "start"),
        (0, {"state": AttemptState.STARTED}, "resume"),
        (7, {"state": AttemptState.STARTED}, "none"),
        (7, {"state": AttemptState.SUBMITTED}, "await_acceptance"),
        (7, {"state": AttemptState.SCORED}, "read_result"),
    ],
)
async def test_summary_names_the_next_step(
    create_driver, clock, elapsed_days, overrides, expected_step
):
    driver = await create_driver(**overrides)
    clock.advance_time(days=elapsed_days)

    assert (await driver.get_summary())["nextStep"] == expected_step


@pytest.mark.parametrize(("closes_in_min", "expected_min"), [(12, 12), (20, None)])
async def test_summary_warns_when_the_closing_time_cuts_the_duration(
    create_driver, create_assignment, clock, closes_in_min, expected_min
):
    closes_at = clock.current_time + timedelta(minutes=closes_in_min)
    driver = await create_driver(await create_assignment(is_timed=True, closes_at=closes_at))

    assert (await driver.get_summary())["shortenedDurationMin"] == expected_min


async def test_attempt_of_another_candidate_is_not_found(driver, factory, institution, sign_in):
    driver.client = await sign_in(await factory.create_member(institution, "candidate"))

    responses = [
        await driver.client.get(driver.url),
        await driver.start_attempt(),
        await driver.save_answer(0, [1]),
        await driver.submit_attempt([1], [1]),
    ]

    assert [response.status_code for response in responses] == [404] * 4


@pytest.mark.parametrize("role", ["admin", "group_manager"])
async def test_attempt_outside_the_tenant_or_scope_is_hidden_from_staff(
    driver, factory, institution, sign_in, role
):
    tenant = await factory.create_institution() if role == "admin" else institution
    client = await sign_in(await factory.create_member(tenant, role))

    responses = [
        await client.get(driver.url),
        await client.post(f"{driver.url}/restart"),
        await client.post(f"{driver.url}/accept"),
    ]

    assert [response.status_code for response in responses] == [404] * 3
    assert await list_attempt_ids(client) == []


async def test_assignment_of_another_institution_is_not_found(driver, factory, sign_in):
    client = await sign_in(await factory.create_member(await factory.create_institution(), "admin"))

    response = await client.get(f"/attempts?assignmentId={driver.attempt.assignment_id}")

    assert response.status_code == 404


async def test_manager_sees_no_price(create_driver, factory, institution, sign_in):
    group = await factory.create_group(institution)
    manager = await factory.create_member(institution, "group_manager", groups=[group])
    owner = await factory.create_member(institution, "candidate", groups=[group])
    driver = await create_driver(owner=owner, retail_price=2000)

    response = await (await sign_in(manager)).get(driver.url)

    assert response.json()["amountDue"] is None
