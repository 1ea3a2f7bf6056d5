from pathloom.domain.attempts.models import AttemptState


async def test_manual_reminder_skips_candidates_reminded_today(
    admin_client,
    candidate,
    factory,
    institution,
    create_open_attempt,
    set_june_time,
    run_reminder_job,
):
    set_june_time(8, 9)
    await run_reminder_job()
    second_candidate = await factory.create_member(institution, "candidate")
    await create_open_attempt(second_candidate)

    response = await admin_client.post(
        "/reminders", json={"candidateIds": [str(candidate.id), str(second_candidate.id)]}
    )

    assert response.json() == {"sentCount": 1, "alreadyRemindedCount": 1}


async def test_manual_reminder_is_mailed_at_once(
    admin_client, attempt, set_june_time, deliver_mails
):
    set_june_time(2, 6)

    await admin_client.post("/reminders", json={"assignmentId": str(attempt.assignment_id)})

    assert len(await deliver_mails()) == 1


async def test_manual_reminder_also_lists_another_assessment_that_is_due(
    admin_client, attempt, candidate, create_open_attempt, set_june_time, deliver_mails
):
    await create_open_attempt(candidate, "Work Styles")
    set_june_time(8, 0)

    await admin_client.post("/reminders", json={"assignmentId": str(attempt.assignment_id)})

    [message] = await deliver_mails()
    assert message["Subject"] == "Reminder: finish 2 assessments"


async def test_manual_reminder_skips_an_assignment_that_has_not_opened(
    admin_client, candidate, set_june_opening_time, set_june_time
):
    await set_june_opening_time(9, 8)
    set_june_time(8, 9)

    response = await admin_client.post("/reminders", json={"candidateIds": [str(candidate.id)]})

    assert response.json() == {"sentCount": 0, "alreadyRemindedCount": 0}


async def test_dropped_reminder_does_not_count_for_its_day(
    admin_client,
    attempt,
    candidate,
    factory,
    create_open_attempt,
    set_june_time,
    run_reminder_job,
    deliver_mails,
):
    set_june_time(8, 9)
    await run_reminder_job()
    attempt.state = AttemptState.SCORED
    await factory.save_rows(attempt)
    await deliver_mails()
    await create_open_attempt(candidate, "Work Styles")

    response = await admin_client.post("/reminders", json={"candidateIds": [str(candidate.id)]})

    assert response.json()["sentCount"] == 1


async def test_manager_cannot_remind_outside_their_scope(
    sign_in, factory, institution, attempt, deliver_mails
):
    manager_client = await sign_in(await factory.create_member(institution, "group_manager"))

    await manager_client.post("/reminders", json={"assignmentId": str(attempt.assignment_id)})

    assert await deliver_mails() == []


async def test_reminder_without_a_selection_is_refused(admin_client):
    assert (await admin_client.post("/reminders", json={})).status_code == 422


async def test_local_schedule_holds_only_future_times(candidate_client, set_june_time):
    set_june_time(9, 9)

    reminders = (await candidate_client.get("/reminders")).json()

    assert [reminder["displayAt"] for reminder in reminders] == ["2027-06-10T08:00:00-07:00"]


async def test_local_schedule_omits_a_submitted_attempt(candidate_client, attempt, factory):
    attempt.state = AttemptState.SCORED
    await factory.save_rows(attempt)

    assert (await candidate_client.get("/reminders")).json() == []


async def test_local_schedule_omits_times_before_the_opening(
    candidate_client, set_june_opening_time
):
    await set_june_opening_time(9, 8)

    reminders = (await candidate_client.get("/reminders")).json()

    assert [reminder["displayAt"] for reminder in reminders] == ["2027-06-10T08:00:00-07:00"]
