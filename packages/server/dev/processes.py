"""Runs servers on the loopback interface for tests and benchmarks."""

import os
import signal
import socket
import subprocess
import sys
import time
from collections.abc import Callable, Mapping, Sequence
from contextlib import suppress
from dataclasses import dataclass, field, replace
from pathlib import Path
from typing import Self, TypeVar

import httpx
from pydantic import SecretStr

from largo.settings import Settings

POLL_INTERVAL_S = 0.05
STOP_TIMEOUT_S = 30
# Includes Numba's first compilation on a busy machine.
START_TIMEOUT_S = 300
DEFAULT_TIMEOUT_S = 60

Result = TypeVar("Result")


@dataclass
class BackgroundProcess:
    """A command in its own process group. It can be started again after it has been stopped."""

    command: Sequence[str | Path]
    log_path: Path
    is_ready: Callable[[], bool] = lambda: True
    environment: Mapping[str, str] = field(default_factory=dict)
    user: str | None = None
    stop_signal: signal.Signals = signal.SIGKILL
    popen: subprocess.Popen[bytes] = field(init=False)

    def start(self) -> None:
        """Return once the process is ready."""
        with self.log_path.open("ab") as log_file:
            self.popen = subprocess.Popen(
                self.command,
                cwd=self.log_path.parent,
                env={**os.environ, **self.environment},
                stdout=log_file,
                stderr=log_file,
                user=self.user,
                start_new_session=True,
            )
        try:
            wait_until(self._check_ready, START_TIMEOUT_S)
        except BaseException:
            self.stop()
            raise

    def stop(self) -> None:
        if self.popen.poll() is None:
            os.killpg(self.popen.pid, self.stop_signal)
            self.popen.wait(STOP_TIMEOUT_S)

    def _check_ready(self) -> bool:
        if self.popen.poll() is not None:
            raise RuntimeError(f"{self.command[0]} exited:\n{self.log_path.read_text()}")
        return self.is_ready()

    def __enter__(self) -> Self:
        self.start()
        return self

    def __exit__(self, *exception_details: object) -> None:
        self.stop()


def build_largo_process(settings: Settings, log_path: Path, *arguments: str) -> BackgroundProcess:
    """The process receives every setting, so that nothing in `.env` affects it."""
    environment = {
        name.upper(): value.get_secret_value() if isinstance(value, SecretStr) else str(value)
        for name, value in settings
    }
    return BackgroundProcess(
        [Path(sys.executable).with_name("largo"), *arguments], log_path, environment=environment
    )


def build_api_process(
    settings: Settings, log_path: Path, client: httpx.Client, worker_count: int = 1
) -> BackgroundProcess:
    """The API listens at the base URL of client."""

    def is_healthy() -> bool:
        with suppress(httpx.TransportError):
            return client.get("/health").is_success
        return False

    arguments = ("serve", f"--port={client.base_url.port}", f"--workers={worker_count}")
    return replace(build_largo_process(settings, log_path, *arguments), is_ready=is_healthy)


def create_loopback_client(port: int) -> httpx.Client:
    base_url = f"http://127.0.0.1:{port}"
    return httpx.Client(base_url=base_url, timeout=DEFAULT_TIMEOUT_S, trust_env=False)


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as server:
        return int(server.getsockname()[1])


def wait_until(
    get_result: Callable[[], Result | None], timeout_s: float = DEFAULT_TIMEOUT_S
) -> Result:
    """Return the first truthy result."""
    deadline_s = time.monotonic() + timeout_s
    while not (result := get_result()):
        if time.monotonic() > deadline_s:
            raise TimeoutError(f"{get_result} returned no truthy result within {timeout_s} s")
        time.sleep(POLL_INTERVAL_S)
    return result
