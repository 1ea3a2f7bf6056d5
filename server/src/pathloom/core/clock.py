from datetime import UTC, date, datetime, time
from typing import Protocol
from zoneinfo import ZoneInfo

from babel.dates import format_datetime


class Clock(Protocol):
    def get_current_time(self) -> datetime: ...


class SystemClock:
    def get_current_time(self) -> datetime:
        return datetime.now(UTC)


def get_local_date(instant: datetime, time_zone: str) -> date:
    return instant.astimezone(ZoneInfo(time_zone)).date()


def get_day_start(local_date: date, time_zone: str) -> datetime:
    return datetime.combine(local_date, time.min, ZoneInfo(time_zone))


def format_local_time(instant: datetime, time_zone: str) -> str:
    """Format `instant` for notifications, as in "11 June 2027 at 17:00 (Los Angeles time)"."""
    return format_datetime(instant, "d MMMM y 'at' HH:mm (VVV 'time')", ZoneInfo(time_zone), "en")
