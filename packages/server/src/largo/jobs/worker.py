"""The Celery worker. Each task is idempotent, so any number of workers may run."""

from celery import Celery

from largo.db.engine import begin_session, open_engine
from largo.jobs.cleanup import clean_up_storage
from largo.jobs.queue import TaskName, WorkerPool, create_celery
from largo.jobs.runner import run_queued_jobs
from largo.settings import Settings
from largo.sharing.deletion import clear_deleted_installs

# One process clears deleted installs while the other runs an import.
PROCESS_COUNT = 2
# A process that has grown beyond this, as after a large import, is replaced.
MAX_PROCESS_MEMORY_KB = 500_000


def run_worker(pool: WorkerPool) -> None:
    settings = Settings()
    celery = create_celery(settings)
    _register_tasks(celery, settings)
    # The sweep: every task also runs periodically, which finishes what an outage left.
    celery.conf.beat_schedule = {
        name.value: {"task": name.value, "schedule": settings.sweep_interval_s} for name in TaskName
    }
    celery.worker_main(
        [
            "--quiet",
            "worker",
            f"--pool={pool}",
            f"--concurrency={PROCESS_COUNT}",
            f"--max-memory-per-child={MAX_PROCESS_MEMORY_KB}",
            "--beat",
            "--scheduler=celery.beat:Scheduler",
            "--without-gossip",
            "--without-mingle",
            "--without-heartbeat",
        ]
    )


def _register_tasks(celery: Celery, settings: Settings) -> None:
    """Each run opens its own connections, because a forked process cannot share them."""

    @celery.task(name=TaskName.CLEAR_INSTALLS.value)
    def clear_installs() -> None:
        with open_engine(settings.database_url) as engine, begin_session(engine) as session:
            clear_deleted_installs(session)

    @celery.task(name=TaskName.APPLY_UPLOADS.value)
    def apply_uploads() -> None:
        with open_engine(settings.database_url) as engine:
            run_queued_jobs(settings, engine)
            clean_up_storage(settings, engine)
