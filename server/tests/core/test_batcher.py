import asyncio

from pathloom.core.batcher import Batcher


class BlockingDoubler:
    """Records each batch, and doubles its items once `is_released` is set."""

    def __init__(self):
        self.batches = []
        self.has_started = asyncio.Event()
        self.is_released = asyncio.Event()
        self.batcher = Batcher(self.process_batch)

    async def process_batch(self, items):
        self.batches.append(list(items))
        self.has_started.set()
        await self.is_released.wait()
        return [2 * item for item in items]

    def start_items(self, *items):
        return [asyncio.create_task(self.batcher.process_item(item)) for item in items]

    async def finish_tasks(self, tasks):
        self.is_released.set()
        return await asyncio.gather(*tasks, return_exceptions=True)


async def test_each_caller_gets_the_result_of_its_item():
    doubler = BlockingDoubler()

    assert await doubler.finish_tasks(doubler.start_items(1, 2, 3)) == [2, 4, 6]


async def test_items_that_arrive_during_a_batch_form_the_next_one():
    doubler = BlockingDoubler()
    tasks = doubler.start_items(1)
    await doubler.has_started.wait()

    await doubler.finish_tasks(tasks + doubler.start_items(2, 3))

    assert doubler.batches == [[1], [2, 3]]


async def test_failure_reaches_every_caller_of_its_batch():
    doubler = BlockingDoubler()

    results = await doubler.finish_tasks(doubler.start_items(1, None))

    assert [type(result) for result in results] == [TypeError, TypeError]


async def test_failure_does_not_affect_the_next_batch():
    doubler = BlockingDoubler()
    await doubler.finish_tasks(doubler.start_items(None))

    assert await doubler.batcher.process_item(1) == 2


async def test_cancelled_caller_does_not_cancel_its_batch():
    doubler = BlockingDoubler()
    cancelled_task, other_task = doubler.start_items(1, 2)
    await doubler.has_started.wait()

    cancelled_task.cancel()

    assert await doubler.finish_tasks([other_task]) == [4]
