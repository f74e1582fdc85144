"""Runs the application under uvicorn."""

from contextlib import suppress
from types import FrameType

import uvicorn
from uvicorn.supervisors import Multiprocess

from largo.api.request_log import LOG_CONFIG

# Clients send nothing on /updates.
MAX_SOCKET_MESSAGE_BYTES = 1024
# Loading a dataset can keep a process from answering uvicorn's supervisor for several seconds.
WORKER_HEALTH_TIMEOUT_S = 60
SHUTDOWN_TIMEOUT_S = 10
# Longer than the 60 s for which common proxies reuse an idle connection.
KEEP_ALIVE_TIMEOUT_S = 75


class GracefulServer(uvicorn.Server):
    """Ignores a repeated signal. npm repeats Ctrl-C, on which uvicorn would abort its requests."""

    def handle_exit(self, sig: int, frame: FrameType | None) -> None:
        if not self.should_exit:
            super().handle_exit(sig, frame)


def run_server(
    host: str, port: int, worker_count: int = 1, app_factory: str = "largo.api.app:create_app"
) -> None:
    config = uvicorn.Config(
        app_factory,
        factory=True,
        host=host,
        port=port,
        workers=worker_count,
        log_config=LOG_CONFIG,
        access_log=False,
        server_header=False,
        # iOS would keep replies in a disk cache that "Delete all my data" does not clear.
        headers=[("Cache-Control", "no-store")],
        ws_max_size=MAX_SOCKET_MESSAGE_BYTES,
        ws_per_message_deflate=False,
        timeout_keep_alive=KEEP_ALIVE_TIMEOUT_S,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_S,
        timeout_worker_healthcheck=WORKER_HEALTH_TIMEOUT_S,
    )
    if worker_count > 1:
        Multiprocess(config, sockets=[config.bind_socket()]).run()
    else:
        with suppress(KeyboardInterrupt):
            GracefulServer(config).run()
