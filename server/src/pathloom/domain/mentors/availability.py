"""Turns weekly windows in the mentor's time zone into bookable intervals in UTC."""

from collections.abc import Collection, Iterator
from datetime import UTC, date, datetime, timedelta
from typing import NamedTuple

from pathloom.core.clock import get_day_start, get_local_date
from pathloom.domain.mentors.models import MentorProfile

BOOKING_HORIZON_DAYS = 28
MIN_NOTICE = timedelta(hours=1)


class Interval(NamedTuple):
    starts_at: datetime
    ends_at: datetime

    def overlaps(self, other: "Interval") -> bool:
        return self.starts_at < other.ends_at and other.starts_at < self.ends_at


def generate_slots(
    profile: MentorProfile, busy_intervals: Collection[Interval], current_time: datetime
) -> Iterator[Interval]:
    """Yield the free slots in order. Each window is divided by the session length."""
    session_length = timedelta(minutes=profile.session_length_min)
    earliest_start = current_time + MIN_NOTICE
    for window in _generate_windows(profile, current_time):
        for index in range((window.ends_at - window.starts_at) // session_length):
            starts_at = window.starts_at + index * session_length
            slot = Interval(starts_at, starts_at + session_length)
            if starts_at >= earliest_start and not any(map(slot.overlaps, busy_intervals)):
                # Two windows can overlap in UTC on the day that the clocks go forward.
                earliest_start = slot.ends_at
                yield slot


def is_bookable(profile: MentorProfile, interval: Interval, current_time: datetime) -> bool:
    return interval.starts_at >= current_time + MIN_NOTICE and any(
        window.starts_at <= interval.starts_at and interval.ends_at <= window.ends_at
        for window in _generate_windows(profile, current_time)
    )


def _generate_windows(profile: MentorProfile, current_time: datetime) -> Iterator[Interval]:
    today = get_local_date(current_time, profile.time_zone)
    for day_offset in range(BOOKING_HORIZON_DAYS):
        local_date = today + timedelta(days=day_offset)
        for window in profile.windows:
            if (
                window["weekday"] == local_date.weekday()
                and local_date not in profile.blocked_dates
            ):
                yield Interval(
                    _convert_to_utc(local_date, window["start_minute"], profile.time_zone),
                    _convert_to_utc(local_date, window["end_minute"], profile.time_zone),
                )


def _convert_to_utc(local_date: date, minute: int, time_zone: str) -> datetime:
    # Adding to a zoned datetime moves its wall clock, so 13:00 stays 13:00 when the offset changes.
    return (get_day_start(local_date, time_zone) + timedelta(minutes=minute)).astimezone(UTC)
