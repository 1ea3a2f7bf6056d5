import asyncio

import pytest

from pathloom.api.request_queue import RequestQueue
from pathloom.core.errors import RateLimitedError


async def test_new_request_does_not_overtake_a_waiting_one():
    queue, admitted_names = RequestQueue(slot_count=1), []

    async def run_request(name):
        async with queue.acquire_slot():
            admitted_names.append(name)

    async with queue.acquire_slot():
        waiting_request = asyncio.create_task(run_request("waiting"))
        await asyncio.sleep(0)
    await run_request("new")
    await waiting_request

    assert admitted_names == ["waiting", "new"]


async def test_request_that_gets_no_slot_in_time_is_refused():
    queue = RequestQueue(slot_count=0, max_wait_seconds=0)

    with pytest.raises(RateLimitedError):
        async with queue.acquire_slot():
            pass
