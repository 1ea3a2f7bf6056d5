import asyncio
import sys


async def announce_and_wait(value):
    """Print `value` for the parent process, then wait until the parent closes standard input."""
    print(value, flush=True)
    await asyncio.to_thread(sys.stdin.read)
