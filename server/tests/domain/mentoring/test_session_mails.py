import asyncio
from datetime import UTC, datetime

import pytest
from icalendar import Calendar

from dev.fakes.mail_sender import get_mail_text
from pathloom.jobs.definitions.decline_expired_requests import JOB
from tests.domain.mentoring.support import PROFILE, post_action, post_request, read_json


@pytest.fixture
def find_mails(deliver_mails):
    async def filter_delivered_mails(member, subject):
        return [
            mail
            for mail in await deliver_mails()
            if mail["Subject"] == subject and mail["To"].addresses[0].addr_spec == member.email
        ]

    return filter_delivered_mails


def read_event(mail):
    [attachment] = mail.iter_attachments()
    [event] = Calendar.from_ical(attachment.get_content()).events
    return event


@pytest.mark.usefixtures("accepted_session")
async def test_acceptance_mails_a_calendar_event_to_both(find_mails, mentor, candidate):
    for member in (mentor, candidate):
        [mail] = await find_mails(member, "Session confirmed")

        event = read_event(mail)
        assert (event.start, event.end, event.location) == (
            datetime(2027, 3, 2, 10, 0, tzinfo=UTC),
            datetime(2027, 3, 2, 10, 30, tzinfo=UTC),
            PROFILE["location"],
        )


async def test_cancellation_replaces_the_calendar_event_of_both(
    find_mails, mentor, candidate, candidate_client, accepted_session
):
    await post_action(candidate_client, accepted_session, "cancel")

    for member in (mentor, candidate):
        [mail] = await find_mails(member, "Session cancelled")
        event = read_event(mail)
        assert (event.uid, event.sequence, event.status) == (accepted_session["id"], 1, "CANCELLED")


@pytest.mark.usefixtures("accepted_session")
async def test_sender_is_the_organizer_of_the_calendar_event(find_mails, candidate):
    [mail] = await find_mails(candidate, "Session confirmed")

    assert read_event(mail).organizer.email == mail["From"].addresses[0].addr_spec


async def test_ending_a_connection_mails_nobody_about_a_past_session(
    find_mails, candidate, candidate_client, accepted_session, clock
):
    clock.advance_time(days=2)

    response = await candidate_client.post(f"/connections/{accepted_session['connectionId']}/end")

    assert response.is_success
    assert await find_mails(candidate, "Session cancelled") == []


async def test_repeated_acceptance_mails_once(
    find_mails, candidate, mentor_client, accepted_session
):
    read_json(await post_action(mentor_client, accepted_session, "accept"))

    assert len(await find_mails(candidate, "Session confirmed")) == 1


@pytest.mark.usefixtures("accepted_session")
async def test_mail_does_not_name_the_other_participant(find_mails, mentor, candidate):
    [mail] = await find_mails(candidate, "Session confirmed")

    assert mentor.full_name not in get_mail_text(mail) + read_event(mail).to_ical().decode()


async def test_mail_states_the_time_in_the_zone_of_its_reader(
    find_mails, mentor, candidate, mentor_client, candidate_client
):
    session = read_json(await post_request(candidate_client, mentor, timeZone="Asia/Tokyo"))
    await post_action(mentor_client, session, "accept")

    [candidate_mail] = await find_mails(candidate, "Session confirmed")
    [mentor_mail] = await find_mails(mentor, "Session confirmed")

    assert "19:00 (Tokyo time)" in get_mail_text(candidate_mail)
    assert "10:00 (Accra time)" in get_mail_text(mentor_mail)


@pytest.mark.usefixtures("requested_session")
@pytest.mark.parametrize(("elapsed_hours", "expected_mail_count"), [(24, 0), (25, 1)])
async def test_two_workers_decline_an_expired_request_once(
    find_mails, candidate, settings, adapters, elapsed_hours, expected_mail_count
):
    adapters.clock.advance_time(hours=elapsed_hours)

    await asyncio.gather(JOB.function(settings, adapters), JOB.function(settings, adapters))

    assert len(await find_mails(candidate, "Request not answered in time")) == expected_mail_count
