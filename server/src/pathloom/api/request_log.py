import logging
import time
from uuid import uuid4

from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

logger = logging.getLogger(__name__)


class RequestLogMiddleware:
    """Gives each request an ID and logs its outcome.

    It logs the route's name and not the URL, which can hold a search term or a code.
    """

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return
        request_id = uuid4().hex
        started_at = time.perf_counter()
        status_code = 500

        async def send_with_request_id(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
                MutableHeaders(scope=message)["X-Request-ID"] = request_id
            await send(message)

        try:
            await self._app(scope, receive, send_with_request_id)
        finally:
            fields = {
                "requestId": request_id,
                "method": scope["method"],
                "route": getattr(scope.get("route"), "name", None),
                "status": status_code,
                "durationMs": round((time.perf_counter() - started_at) * 1000, 1),
            }
            logger.info("request", extra={"fields": fields}, exc_info=status_code == 500)
