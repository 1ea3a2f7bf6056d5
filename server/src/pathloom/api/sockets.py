"""The socket.io endpoint. A socket joins one room, named by its login session ID."""

import socketio
from fastapi import FastAPI
from starlette.types import ASGIApp

from pathloom.core.adapters import Adapters
from pathloom.core.errors import DomainError
from pathloom.core.settings import Settings
from pathloom.domain.auth.tokens import TokenKind, decode_token


def create_socket_server(
    settings: Settings, client_manager: socketio.AsyncManager
) -> socketio.AsyncServer:
    # Android sends the API's own origin with a WebSocket handshake.
    origins = [settings.public_url, *settings.browser_origins]
    return socketio.AsyncServer(
        async_mode="asgi",
        client_manager=client_manager,
        transports=["websocket"],
        cors_allowed_origins="*" if "*" in origins else origins,
    )


def mount_socket_server(
    app: FastAPI, socket_server: socketio.AsyncServer, settings: Settings, adapters: Adapters
) -> ASGIApp:
    async def authenticate_socket(socket_id: str, _environ: object, auth: object) -> None:
        access_token = str(auth.get("accessToken")) if isinstance(auth, dict) else ""
        current_time = adapters.clock.get_current_time()
        try:
            login_session_id = decode_token(settings, TokenKind.ACCESS, access_token, current_time)
            await app.state.batchers.load_principal(login_session_id)
        except DomainError as error:
            raise socketio.exceptions.ConnectionRefusedError(error.code) from error
        await socket_server.enter_room(socket_id, str(login_session_id))

    socket_server.on("connect", authenticate_socket)
    combined_app: ASGIApp = socketio.ASGIApp(socket_server, app)
    return combined_app
