"""Logging that holds no position, search text, IP address or installId."""

import logging
import time
import traceback
from typing import Any

from starlette.types import ASGIApp, Message, Receive, Scope, Send

LOG_FORMAT = "%(asctime)s %(levelname)s %(message)s"

logger = logging.getLogger(__name__)


class RequestLogMiddleware:
    """Replaces uvicorn's access log. It names the route's template, never the requested URL."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        start_s = time.perf_counter()

        async def send_and_log(message: Message) -> None:
            if message["type"] == "http.response.start":
                template = scope["route"].path if "route" in scope else "(no route)"
                duration_ms = 1000 * (time.perf_counter() - start_s)
                status_code = message["status"]
                logger.info("%s %s %d %.0f ms", scope["method"], template, status_code, duration_ms)
            await send(message)

        await self._app(scope, receive, send_and_log)


class RedactingFormatter(logging.Formatter):
    """Writes the stack and type of an exception. Its message may quote the request."""

    def formatException(self, exc_info: tuple[Any, ...]) -> str:  # noqa: N802
        error_class, _, stack = exc_info
        return f"{''.join(traceback.format_tb(stack))}{error_class.__qualname__}"


LOG_CONFIG: dict[str, Any] = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {
        "plain": {"format": LOG_FORMAT},
        "redacting": {"()": RedactingFormatter, "fmt": LOG_FORMAT},
    },
    "handlers": {
        "plain": {"class": "logging.StreamHandler", "formatter": "plain"},
        "redacting": {"class": "logging.StreamHandler", "formatter": "redacting"},
    },
    # At INFO, uvicorn logs the address of each WebSocket client.
    "root": {"handlers": ["redacting"], "level": "WARNING"},
    "loggers": {"largo": {"handlers": ["plain"], "level": "INFO", "propagate": False}},
}
