"""Runs the application under uvicorn."""

import uvicorn

from largo.api.request_log import LOG_CONFIG

# Clients send nothing on /updates.
MAX_SOCKET_MESSAGE_BYTES = 1024
# Loading a dataset can keep a process from answering uvicorn's supervisor for several seconds.
WORKER_HEALTH_TIMEOUT_S = 60
SHUTDOWN_TIMEOUT_S = 10
# Longer than the 60 s for which common proxies reuse an idle connection.
KEEP_ALIVE_TIMEOUT_S = 75


def run_server(
    host: str, port: int, worker_count: int = 1, app_factory: str = "largo.api.app:create_app"
) -> None:
    uvicorn.run(
        app_factory,
        factory=True,
        host=host,
        port=port,
        workers=worker_count,
        log_config=LOG_CONFIG,
        access_log=False,
        server_header=False,
        ws_max_size=MAX_SOCKET_MESSAGE_BYTES,
        ws_per_message_deflate=False,
        timeout_keep_alive=KEEP_ALIVE_TIMEOUT_S,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_S,
        timeout_worker_healthcheck=WORKER_HEALTH_TIMEOUT_S,
    )
