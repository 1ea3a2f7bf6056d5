"""Starts test servers for Jest and Playwright, all in this process. Prints its control port.

Each connection to that port is sent the URL of a new server, which runs until it closes.
The process exits when its standard input closes.
"""

import asyncio
import os
import sys
from contextlib import closing, nullcontext
from functools import partial

from tests.harness.server import run_test_server
from tests.harness.template import create_demo_template


async def serve_while_connected(template_name, reader, writer):
    with closing(writer):
        async with run_test_server(template_name) as url:
            writer.write(f"{url}\n".encode())
            await reader.read()


async def run_harness():
    existing_name = os.environ.get("TEMPLATE_DATABASE")
    template = nullcontext(existing_name) if existing_name else create_demo_template()
    async with template as template_name:
        handle_connection = partial(serve_while_connected, template_name)
        control_server = await asyncio.start_server(handle_connection, "127.0.0.1")
        print(control_server.sockets[0].getsockname()[1], flush=True)
        await asyncio.to_thread(sys.stdin.read)


asyncio.run(run_harness())
