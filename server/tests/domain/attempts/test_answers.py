import asyncio

import pytest

from pathloom.core.events import ProgressEvent


async def test_higher_revision_replaces_the_answer(driver):
    await driver.save_answer(0, [1], revision=10)
    await driver.save_answer(0, [4], revision=11)

    assert await driver.fetch_selections() == [[4]]


async def test_overtaken_write_is_acknowledged_and_changes_nothing(driver):
    await driver.save_answer(0, [4], revision=11)

    response = await driver.save_answer(0, [1], revision=10)

    assert response.status_code == 204
    assert await driver.fetch_selections() == [[4]]


async def test_list_keeps_the_highest_revision_of_a_repeated_item(driver):
    answers = driver.build_answers([[4], [2]], revision=2) + driver.build_answers([[0]])

    await driver.client.put(f"{driver.url}/answers", json=answers)

    assert await driver.fetch_selections() == [[4], [2]]


async def test_list_with_one_invalid_answer_saves_nothing(driver):
    answers = driver.build_answers([[4], [5]])

    response = await driver.client.put(f"{driver.url}/answers", json=answers)

    assert response.json()["code"] == "invalid_answer"
    assert await driver.fetch_selections() == []


@pytest.mark.parametrize("option_indexes", [[5], [-1], [0, 1], [2**40]])
async def test_options_that_the_item_does_not_offer_are_refused(driver, option_indexes):
    assert (await driver.save_answer(0, option_indexes)).status_code == 422


async def test_item_of_another_assessment_is_refused(driver, create_driver):
    driver.item_ids = (await create_driver()).item_ids

    assert (await driver.save_answer(0, [1])).json()["code"] == "invalid_answer"


async def test_repeated_option_counts_once(create_started_driver, create_assignment):
    driver = await create_started_driver(await create_assignment(items=[{"type": "multi"}]))

    await driver.save_answer(0, [2, 0, 2])

    assert await driver.fetch_selections() == [[0, 2]]


async def test_replayed_write_does_not_restore_a_cleared_answer(driver):
    await driver.save_answer(0, [1], revision=1)
    await driver.save_answer(0, [], revision=2)
    await driver.save_answer(0, [1], revision=1)

    assert (await driver.get_summary())["answeredCount"] == 0


async def test_concurrent_saves_count_each_item_once(create_started_driver, create_assignment):
    driver = await create_started_driver(await create_assignment(items=[{}] * 5))

    await asyncio.gather(
        *(driver.save_answer(index % 5, [index % 3], revision=index) for index in range(20))
    )

    assert (await driver.get_summary())["answeredCount"] == 5


async def test_save_after_closing_is_refused_before_the_expiry_job_runs(driver, clock):
    clock.advance_time(days=7)

    assert (await driver.save_answer(0, [1])).json()["code"] == "attempt_expired"


async def test_save_before_the_start_is_refused(create_driver):
    driver = await create_driver()

    assert (await driver.save_answer(0, [1])).json()["code"] == "attempt_not_started"


async def test_save_after_submission_is_refused(driver):
    await driver.submit_attempt([4], [4])

    response = await driver.save_answer(0, [0], revision=2)

    assert response.json()["code"] == "attempt_submitted"
    assert await driver.fetch_selections() == [[4], [4]]


async def test_saves_racing_a_submission_leave_the_answers_that_were_scored(driver):
    submission = asyncio.create_task(driver.submit_attempt([4], [4]))
    revision = 2
    while (await driver.save_answer(0, [revision % 4], revision)).is_success:
        revision += 1

    [scale] = (await submission).json()["scales"]

    assert scale["score"] == sum(index + 1 for [index] in await driver.fetch_selections()) / 2


async def test_save_publishes_a_progress_event(driver, adapters, candidate):
    await driver.save_answer(0, [1])

    assert adapters.event_publisher.events[-1] == ProgressEvent(
        "progress.updated", candidate.institution_id, driver.attempt.assignment_id, candidate.id
    )


async def test_save_takes_one_statement_after_authentication(driver, executed_statements):
    executed_statements.clear()

    await driver.client.put(f"{driver.url}/answers", json=driver.build_answers([[1], [2]]))

    assert len(executed_statements) == 2
