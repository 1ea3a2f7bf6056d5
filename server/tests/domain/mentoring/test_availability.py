from datetime import UTC, datetime
from zoneinfo import ZoneInfo

import pytest

from tests.domain.mentoring.support import (
    PROFILE,
    TUESDAY_MORNINGS,
    list_items,
    put_availability,
    read_error,
    read_json,
)


def build_window(weekday, start_hour, end_hour):
    return {"weekday": weekday, "startMinute": start_hour * 60, "endMinute": end_hour * 60}


async def list_start_times(client, mentor, time_zone="UTC"):
    slots = await list_items(client, f"/mentors/{mentor.id}/slots")
    instants = [datetime.fromisoformat(slot["startsAt"]) for slot in slots]
    return [f"{instant.astimezone(ZoneInfo(time_zone)):%m-%d %H:%M}" for instant in instants]


async def test_new_mentor_has_no_profile(factory, institution, sign_in):
    client = await sign_in(await factory.create_member(institution, "mentor"))

    assert read_json(await client.get("/mentor-profile")) is None


async def test_editing_the_profile_keeps_the_availability(mentor_client):
    edited_profile = PROFILE | {"headline": "Chemist"}

    await mentor_client.put("/mentor-profile", json=edited_profile)

    assert (
        read_json(await mentor_client.get("/mentor-profile")) == edited_profile | TUESDAY_MORNINGS
    )


async def test_slots_follow_the_daylight_saving_of_the_mentor(
    mentor, mentor_client, candidate_client
):
    await put_availability(
        mentor_client, timeZone="America/New_York", windows=[build_window(6, 13, 13.5)]
    )

    start_times = await list_start_times(candidate_client, mentor, "Africa/Nairobi")

    assert start_times[:2] == ["03-07 21:00", "03-14 20:00"]


async def test_no_slot_repeats_when_the_clocks_go_forward(mentor, mentor_client, candidate_client):
    windows = [build_window(6, 1, 2.5), build_window(6, 3, 4)]
    await put_availability(mentor_client, timeZone="America/New_York", windows=windows)

    start_times = await list_start_times(candidate_client, mentor, "America/New_York")

    assert start_times[5:9] == ["03-14 01:00", "03-14 01:30", "03-14 03:00", "03-14 03:30"]


async def test_blocked_date_has_no_slots(mentor, mentor_client, candidate_client):
    await put_availability(mentor_client, blockedDates=["2027-03-02"])

    assert (await list_start_times(candidate_client, mentor))[0] == "03-09 10:00"


async def test_blocked_date_is_dropped_once_it_has_passed_for_the_mentor(mentor_client):
    await put_availability(
        mentor_client, timeZone="Pacific/Honolulu", blockedDates=["2027-02-27", "2027-02-28"]
    )

    assert read_json(await mentor_client.get("/mentor-profile"))["blockedDates"] == ["2027-02-28"]


async def test_slots_start_at_least_an_hour_ahead(mentor, candidate_client, clock):
    clock.current_time = datetime(2027, 3, 2, 9, 45, tzinfo=UTC)

    assert (await list_start_times(candidate_client, mentor))[0] == "03-02 11:00"


@pytest.mark.usefixtures("accepted_session")
async def test_accepted_time_is_not_offered(mentor, second_client):
    assert (await list_start_times(second_client, mentor))[0] == "03-02 10:30"


async def test_slot_pages_continue_without_a_gap(mentor, mentor_client, candidate_client):
    await put_availability(mentor_client, windows=[build_window(1, 0, 24)])
    path = f"/mentors/{mentor.id}/slots"

    first_page = read_json(await candidate_client.get(path))
    second_page = await list_items(candidate_client, path, cursor=first_page["nextCursor"])

    assert first_page["items"][-1]["endsAt"] == second_page[0]["startsAt"]
    assert len(first_page["items"]) + len(second_page) == 4 * 48


@pytest.mark.parametrize(
    "overrides",
    [
        {"timeZone": "Mars/Olympus"},
        {"windows": [build_window(1, 12, 10)]},
        {"windows": [build_window(7, 10, 12)]},
        {"windows": [build_window(1, 11, 13), build_window(1, 10, 12)]},
    ],
)
async def test_invalid_availability_is_refused(mentor_client, overrides):
    assert read_error(await put_availability(mentor_client, **overrides)) == (422, "invalid_input")
