"""The Celery application of a worker process. Each task is idempotent."""

from largo.db.engine import begin_session, open_engine
from largo.jobs.cleanup import clean_up_storage
from largo.jobs.queue import TaskName, create_celery
from largo.jobs.runner import run_queued_jobs
from largo.settings import Settings
from largo.sharing.deletion import clear_deleted_installs

settings = Settings()
celery = create_celery(settings)
# The sweep: every task also runs periodically, which finishes what an outage left.
celery.conf.beat_schedule = {
    name.value: {"task": name.value, "schedule": settings.sweep_interval_s} for name in TaskName
}


@celery.task(name=TaskName.CLEAR_INSTALLS.value)
def clear_installs() -> None:
    with open_engine(settings.database_url) as engine, begin_session(engine) as session:
        clear_deleted_installs(session)


@celery.task(name=TaskName.APPLY_UPLOADS.value)
def apply_uploads() -> None:
    with open_engine(settings.database_url) as engine:
        run_queued_jobs(settings, engine)
        clean_up_storage(settings, engine)
