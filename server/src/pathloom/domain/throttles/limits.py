"""The limits per IP address are loose, because a whole school shares one address."""

from dataclasses import dataclass
from datetime import timedelta


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_hit_count: int
    window: timedelta


WRONG_PASSWORDS_PER_EMAIL = RateLimit("wrong-passwords", 10, timedelta(minutes=15))
WRONG_GUESSES_PER_IP_ADDRESS = RateLimit("wrong-guesses", 1000, timedelta(minutes=15))
HOURLY_CODE_MAILS_PER_EMAIL = RateLimit("hourly-code-mails", 5, timedelta(hours=1))
DAILY_CODE_MAILS_PER_EMAIL = RateLimit("daily-code-mails", 10, timedelta(days=1))
CODE_MAILS_PER_IP_ADDRESS = RateLimit("code-mails", 2000, timedelta(hours=1))
