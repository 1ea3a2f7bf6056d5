import asyncio
from collections.abc import Awaitable, Callable, Sequence
from typing import Generic, TypeVar

ItemT = TypeVar("ItemT")
ResultT = TypeVar("ResultT")


class Batcher(Generic[ItemT, ResultT]):
    """Processes one batch at a time. The items that arrive meanwhile form the next batch.

    `process_batch` returns one result per item, in order. Its exception reaches every caller.
    """

    _next_batch_task: asyncio.Task[Sequence[ResultT]]

    def __init__(
        self, process_batch: Callable[[Sequence[ItemT]], Awaitable[Sequence[ResultT]]]
    ) -> None:
        self._process_batch = process_batch
        self._lock = asyncio.Lock()
        self._next_items: list[ItemT] = []

    async def process_item(self, item: ItemT) -> ResultT:
        item_index = len(self._next_items)
        self._next_items.append(item)
        if item_index == 0:
            self._next_batch_task = asyncio.create_task(self._process_next_batch())
        # Cancelling one caller must not cancel the batch of the others.
        results = await asyncio.shield(self._next_batch_task)
        return results[item_index]

    async def _process_next_batch(self) -> Sequence[ResultT]:
        async with self._lock:
            items, self._next_items = self._next_items, []
            return await self._process_batch(items)
