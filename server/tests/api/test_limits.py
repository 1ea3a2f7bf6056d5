from uuid import uuid4

import pytest

from pathloom.api.app import MAX_BODY_BYTES
from pathloom.api.rate_limit import SessionRateLimiter
from pathloom.core.errors import RateLimitedError


async def test_oversized_body_is_refused(anonymous_client):
    response = await anonymous_client.post("/auth/login", content=bytes(MAX_BODY_BYTES + 1))

    assert response.status_code == 413


async def test_rate_limit_counts_each_login_session_separately():
    limiter, login_session_id = SessionRateLimiter(requests_per_minute=1), uuid4()
    await limiter.count_request(uuid4())
    await limiter.count_request(login_session_id)

    with pytest.raises(RateLimitedError):
        await limiter.count_request(login_session_id)
