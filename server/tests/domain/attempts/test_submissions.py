import asyncio
from contextlib import asynccontextmanager
from datetime import timedelta
from decimal import Decimal

import pytest
from sqlalchemy import update

from pathloom.domain.catalog.models import Scale
from pathloom.domain.scoring.service import load_benchmark


async def test_reversed_item_scores_six_minus_the_answer(create_started_driver, create_assignment):
    driver = await create_started_driver(await create_assignment(items=[{}, {"is_reversed": True}]))

    response = await driver.submit_attempt([4], [0])

    assert response.json()["scales"] == [{"key": "social", "score": 5.0, "percentile": None}]


async def test_submission_without_a_body_scores_the_saved_answers(driver):
    await driver.save_answer(0, [1])
    await driver.save_answer(1, [2])

    assert (await driver.submit_attempt()).json()["scales"][0]["score"] == 2.5


async def test_total_is_the_mean_of_the_scales(create_started_driver, create_assignment):
    assignment = await create_assignment(items=[{}, {}, {"scale_key": "artistic"}])
    driver = await create_started_driver(assignment)

    await driver.submit_attempt([0], [1], [4])

    assert (await driver.fetch_row()).total_score == Decimal("3.25")


async def test_scores_follow_the_order_of_the_scales_and_not_of_the_items(
    create_started_driver, create_assignment, engine
):
    assignment = await create_assignment(items=[{"scale_key": "social"}, {"scale_key": "artistic"}])
    async with engine.begin() as connection:
        await connection.execute(update(Scale).values(position=1 - Scale.position))
    driver = await create_started_driver(assignment)

    scales = (await driver.submit_attempt([0], [4])).json()["scales"]

    assert [(scale["key"], scale["score"]) for scale in scales] == [("artistic", 5), ("social", 1)]


@pytest.mark.parametrize(("selections", "expected"), [([[2], [2]], True), ([[2], [3]], False)])
async def test_identical_answers_are_flagged(driver, selections, expected):
    await driver.submit_attempt(*selections)

    assert (await driver.fetch_row()).has_identical_answers is expected


async def test_repeated_submission_gives_one_score_and_one_mail(
    driver, begin_transaction, deliver_mails
):
    responses = await asyncio.gather(*(driver.submit_attempt([4], [3]) for _ in range(3)))

    async with begin_transaction() as db_session:
        benchmark = await load_benchmark(db_session, driver.attempt.assessment_id)
    assert [response.json() for response in responses] == [responses[0].json()] * 3
    assert benchmark.attempt_count == 1
    assert len(await deliver_mails()) == 1


async def test_result_mail_contains_no_score(driver, deliver_mails):
    await driver.submit_attempt([4], [3])

    [mail] = await deliver_mails()

    assert "result is ready" in mail["Subject"]
    assert "4.5" not in mail.get_body(["plain"]).get_content()


async def test_second_phone_learns_that_its_newer_answers_were_not_counted(driver):
    await driver.submit_attempt([4], [4])

    receipt = (await driver.submit_attempt([0], revision=2)).json()

    assert (receipt["ignoredAnswerCount"], receipt["scales"][0]["score"]) == (1, 5.0)


async def test_untimed_attempt_needs_every_answer(driver):
    error = (await driver.submit_attempt([4])).json()

    assert (error["code"], error["details"]) == ("attempt_incomplete", {"blankCount": 1})


async def test_blank_on_a_timed_attempt_scores_the_minimum(
    create_started_driver, create_assignment
):
    driver = await create_started_driver(await create_assignment(is_timed=True))

    assert (await driver.submit_attempt([4])).json()["scales"][0]["score"] == 3.0


async def test_attempt_with_no_answers_is_never_scored(create_started_driver, create_assignment):
    driver = await create_started_driver(await create_assignment(is_timed=True))

    response = await driver.submit_attempt()

    assert response.json()["code"] == "attempt_empty"
    assert (await driver.get_summary())["state"] == "started"


async def test_unpaid_attempt_cannot_skip_the_start_by_submitting(create_driver):
    driver = await create_driver(retail_price=2000)

    assert (await driver.submit_attempt([4], [4])).json()["code"] == "attempt_not_started"


@pytest.mark.parametrize(("delay_seconds", "expected"), [(2, False), (60, True)])
async def test_timed_attempt_past_its_deadline_is_scored_and_marked(
    create_started_driver, create_assignment, clock, delay_seconds, expected
):
    driver = await create_started_driver(await create_assignment(is_timed=True))
    clock.advance_time(minutes=20, seconds=delay_seconds)

    receipt = (await driver.submit_attempt([4], [4])).json()

    assert (receipt["state"], receipt["isSyncedLate"]) == ("scored", expected)


@pytest.mark.parametrize(("delay_seconds", "expected_state"), [(5, "scored"), (6, "submitted")])
async def test_transit_allowance_also_applies_to_a_deadline_at_the_closing_time(
    create_started_driver, create_assignment, clock, delay_seconds, expected_state
):
    closes_at = clock.current_time + timedelta(minutes=10)
    assignment = await create_assignment(is_timed=True, closes_at=closes_at)
    driver = await create_started_driver(assignment)
    clock.advance_time(minutes=10, seconds=delay_seconds)

    receipt = (await driver.submit_attempt([4], [4])).json()

    assert receipt["state"] == expected_state


async def test_time_in_the_request_queue_does_not_make_a_submission_late(
    create_started_driver, create_assignment, app, clock, monkeypatch
):
    closes_at = clock.current_time + timedelta(seconds=5)
    driver = await create_started_driver(await create_assignment(closes_at=closes_at))

    @asynccontextmanager
    async def acquire_slot_after_closing():
        clock.advance_time(seconds=15)
        yield

    monkeypatch.setattr(app.state.request_queue, "acquire_slot", acquire_slot_after_closing)

    receipt = (await driver.submit_attempt([4], [4])).json()

    assert receipt["state"] == "scored"


async def test_thirtieth_attempt_on_the_platform_gives_earlier_results_a_percentile(
    create_started_driver, factory, institution
):
    assessment = await factory.create_assessment()
    other_institution = await factory.create_institution()
    own_assignment, other_assignment = [
        await factory.create_assignment(await factory.create_subscription(tenant, assessment))
        for tenant in (institution, other_institution)
    ]
    driver = await create_started_driver(own_assignment)
    last_driver, *other_drivers = [
        await create_started_driver(
            other_assignment, owner=await factory.create_member(other_institution, "candidate")
        )
        for _ in range(29)
    ]
    await asyncio.gather(*(other.submit_attempt([0], [1]) for other in other_drivers))

    [scale_at_29] = (await driver.submit_attempt([4], [4])).json()["scales"]
    await last_driver.submit_attempt([4], [4])
    [scale_at_30] = (await driver.submit_attempt()).json()["scales"]

    assert (scale_at_29["percentile"], scale_at_30["percentile"]) == (None, 97)
