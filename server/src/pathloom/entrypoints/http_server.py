import socket

import uvicorn

from pathloom.entrypoints.asgi import create_production_app
from pathloom.entrypoints.json_logging import LOGGING_CONFIG

SHUTDOWN_TIMEOUT_SECONDS = 20
# Longer than a proxy keeps an idle connection, so that the proxy never reuses a closed one.
KEEP_ALIVE_SECONDS = 150
# Otherwise a process that restarts would get none of the connections that are already open.
MAX_CONNECTION_AGE_SECONDS = 10


def run_api_server(host: str, port: int) -> None:
    config = uvicorn.Config(
        create_production_app(),
        access_log=False,
        log_config=LOGGING_CONFIG,
        limit_connection_max_age=MAX_CONNECTION_AGE_SECONDS,
        timeout_keep_alive=KEEP_ALIVE_SECONDS,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
    )
    family = socket.AF_INET6 if ":" in host else socket.AF_INET
    # With `reuse_port`, Linux spreads connections over the processes on `port`. The workers of
    # uvicorn share one socket instead, and one of them can end up with every connection.
    listener = socket.create_server((host, port), family=family, reuse_port=True)
    uvicorn.Server(config).run([listener])
