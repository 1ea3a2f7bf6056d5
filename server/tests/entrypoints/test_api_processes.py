import asyncio
import json
import os
import signal

import httpx
import socketio
from redis.asyncio import Redis

from dev.stack.processes import find_free_port, wait_until


def connect_client(api_process, auth=None):
    return httpx.AsyncClient(base_url=f"http://127.0.0.1:{api_process.port}", auth=auth, timeout=60)


async def test_event_from_one_process_reaches_a_client_of_another(
    stack, factory, institution, candidate, admin_client, candidate_client
):
    assignment = await factory.create_assignment(await factory.create_subscription(institution))
    attempt = await factory.create_attempt(assignment, candidate)
    first_api, second_api = await asyncio.gather(stack.start_api(), stack.start_api())
    authorization = (await admin_client.get("/me")).request.headers["Authorization"]

    async with (
        socketio.AsyncSimpleClient() as admin_socket,
        connect_client(first_api, candidate_client.auth) as client,
        Redis(host="127.0.0.1", port=stack.redis.port) as redis,
    ):
        await admin_socket.connect(
            f"http://127.0.0.1:{second_api.port}",
            auth={"accessToken": authorization.removeprefix("Bearer ")},
            transports=["websocket"],
            wait_timeout=60,
        )
        # A process subscribes to Redis in the background, when its first socket connects.
        await wait_until(lambda: redis.pubsub_channels("socketio"))
        await client.post(f"/attempts/{attempt.id}/start")
        _event_name, payload = await admin_socket.receive(timeout=60)

    assert payload == {"assignmentId": str(assignment.id)}


async def test_processes_on_one_port_share_its_connections(stack):
    port = find_free_port()
    processes = await asyncio.gather(stack.start_api(port), stack.start_api(port))

    async with connect_client(processes[0]) as client:
        await asyncio.gather(*(client.get("/health/live") for _ in range(50)))

    assert all("check_liveness" in process.log_path.read_text() for process in processes)


async def test_request_is_logged_as_json_without_its_url(stack):
    api = await stack.start_api()

    async with connect_client(api) as client:
        response = await client.get("/health/ready?search=Ama")
        await client.get("/health/live")

    entry = json.loads(api.log_path.read_text().splitlines()[0])
    assert entry["requestId"] == response.headers["X-Request-ID"]
    assert "Ama" not in str(entry)


async def test_shutdown_lets_a_request_in_progress_finish(stack):
    api = await stack.start_api()
    reader, writer = await asyncio.open_connection("127.0.0.1", api.port)
    writer.write(b"POST /auth/login HTTP/1.1\r\nHost: api\r\nContent-Length: 2\r\n")
    writer.write(b"Content-Type: application/json\r\nExpect: 100-continue\r\n\r\n")
    await reader.readuntil(b"\r\n\r\n")

    os.kill(api.pid, signal.SIGTERM)
    writer.write(b"{}")

    assert (await reader.read()).startswith(b"HTTP/1.1 422")
