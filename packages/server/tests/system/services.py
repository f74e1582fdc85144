"""PostgreSQL and Redis instances of the tests' own, which a test may stop."""

import os
import shutil
import signal
import subprocess
from pathlib import Path

from dev.processes import BackgroundProcess

# PostgreSQL refuses to run as root.
POSTGRES_USER = "nobody" if os.geteuid() == 0 else None


def find_postgres_program(name):
    return Path(subprocess.check_output(["pg_config", "--bindir"], text=True).strip()) / name


def run_probe(*command):
    return subprocess.run(command, capture_output=True, check=False).returncode == 0


def build_postgres_process(directory, port):
    data_directory = directory / "postgres"
    data_directory.mkdir()
    if POSTGRES_USER:
        directory.chmod(0o711)
        shutil.chown(data_directory, POSTGRES_USER)
    options = ["--username=largo", "--auth=trust", "--encoding=UTF8", "--no-locale", "--no-sync"]
    subprocess.check_output(
        [find_postgres_program("initdb"), *options, data_directory],
        cwd=directory,
        user=POSTGRES_USER,
    )
    address = ["-h", "127.0.0.1", "-p", str(port)]
    return BackgroundProcess(
        [find_postgres_program("postgres"), "-D", data_directory, *address, "-k", "", "-F"],
        directory / "postgres.log",
        is_ready=lambda: run_probe(find_postgres_program("pg_isready"), *address),
        environment={"LC_ALL": "C"},
        user=POSTGRES_USER,
        # An immediate shutdown, after which PostgreSQL recovers as from a crash.
        stop_signal=signal.SIGQUIT,
    )


def build_redis_process(directory, port):
    """Nothing is saved, so a restart loses every queued message."""
    return BackgroundProcess(
        ["redis-server", "--bind", "127.0.0.1", "--port", str(port), "--save", ""],
        directory / "redis.log",
        is_ready=lambda: run_probe("redis-cli", "-p", str(port), "ping"),
    )
