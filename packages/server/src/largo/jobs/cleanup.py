"""Frees the space of old releases, uploads, downloads and job records."""

import shutil
import time
from datetime import timedelta
from pathlib import Path

from sqlalchemy import Engine, delete, func, select
from sqlalchemy.orm import Session

from largo.db.engine import begin_session
from largo.db.models import Dataset, Job
from largo.settings import Settings
from largo.updates.pruning import prune_releases

JOB_LIFETIME = timedelta(days=90)
# A directory with no job belongs to an upload or a command that may still be running.
UNCLAIMED_DIRECTORY_LIFETIME = timedelta(days=1)
UUID_GLOB = "????????-????-????-????-????????????"


def clean_up_storage(settings: Settings, engine: Engine) -> None:
    with begin_session(engine) as session:
        prune_releases(session)
        unused_directories = _list_unused_directories(session, settings.sources_directory)
        session.execute(delete(Job).where(Job.finished_at < func.now() - JOB_LIFETIME))
        for directory in unused_directories:
            shutil.rmtree(directory)


def _list_unused_directories(session: Session, sources_directory: Path) -> list[Path]:
    """A directory stays while its job is unfinished or a retained dataset came from it."""
    jobs = {str(job.id): job for job in session.scalars(select(Job))}
    extract_paths = session.scalars(select(func.unnest(Dataset.extract_paths)))
    used_directories = {parent for path in extract_paths for parent in Path(path).parents}
    return [
        directory
        for directory in sources_directory.glob(UUID_GLOB)
        if directory not in used_directories and _is_finished(directory, jobs.get(directory.name))
    ]


def _is_finished(directory: Path, job: Job | None) -> bool:
    if job is not None:
        return job.finished_at is not None
    return time.time() - directory.stat().st_mtime > UNCLAIMED_DIRECTORY_LIFETIME.total_seconds()
