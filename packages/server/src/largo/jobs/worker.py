"""Starts a Celery worker with the scheduler of the periodic sweep."""

import os
import sys
from typing import Literal, NoReturn, TypeAlias

WorkerPool: TypeAlias = Literal["prefork", "solo"]

# A process that has grown beyond this, as after a large import, is replaced.
MAX_PROCESS_MEMORY_KB = 500_000


def run_worker(pool: WorkerPool) -> NoReturn:
    """Replace this process with the worker, which reads its settings from the environment."""
    arguments = [
        *(sys.executable, "-m", "celery", "--app=largo.jobs.tasks", "--quiet", "worker"),
        f"--pool={pool}",
        # One process clears deleted installs while the other runs an import.
        "--concurrency=2",
        f"--max-memory-per-child={MAX_PROCESS_MEMORY_KB}",
        "--beat",
        "--scheduler=celery.beat:Scheduler",
        "--without-gossip",
        "--without-mingle",
        "--without-heartbeat",
    ]
    os.execv(sys.executable, arguments)
