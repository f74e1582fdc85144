"""Applies queued uploads, one at a time and in the order of their arrival."""

import logging
from uuid import UUID

from sqlalchemy import Engine, func, select, update
from sqlalchemy.orm import Session

from largo.db.engine import begin_session
from largo.db.locks import try_lock
from largo.db.models import Job, Release
from largo.jobs.mail import send_job_mail
from largo.jobs.schemas import JobKind, JobState, JobStatus
from largo.jobs.uploads import FileRole, JobFiles
from largo.notifications import publish_release
from largo.scoring.coverage import build_areas, parse_coverage
from largo.scoring.model import parse_scoring_model
from largo.settings import Settings
from largo.updates.errors import REFUSAL_ERRORS, UpdateError
from largo.updates.releases import activate_coverage, activate_scoring_model
from largo.updates.roads import RoadSources, import_roads
from largo.updates.summary_text import format_summary

LOCK_NAME = b"jobs"
INTERRUPTED_MESSAGE = "An outage interrupted the job. Nothing changed; upload the files again."
UNEXPECTED_ERROR_MESSAGE = "An unexpected error occurred; see the worker's log. Nothing changed."

logger = logging.getLogger(__name__)


def run_queued_jobs(settings: Settings, engine: Engine) -> None:
    """Return at once if another worker is running jobs."""
    with try_lock(engine, LOCK_NAME) as has_lock:
        if not has_lock:
            return
        # A running job whose worker no longer holds the lock has lost that worker.
        while job := _find_oldest_job(engine, JobState.RUNNING):
            send_job_mail(settings, _fail_job(engine, job.id, INTERRUPTED_MESSAGE))
        while job := _find_oldest_job(engine, JobState.QUEUED):
            status = _run_job(settings, engine, job)
            logger.info("Job %s (%s) %s", status.id, status.kind, status.state)
            send_job_mail(settings, status)


def _find_oldest_job(engine: Engine, state: JobState) -> Job | None:
    with begin_session(engine) as session:
        return session.scalar(select(Job).where(Job.state == state).order_by(Job.created_at))


def _run_job(settings: Settings, engine: Engine, job: Job) -> JobStatus:
    with begin_session(engine) as session:
        session.execute(update(Job).where(Job.id == job.id).values(state=JobState.RUNNING))
    try:
        # The release and the job's result commit together.
        with begin_session(engine) as session:
            release, message = _apply_files(session, JobKind(job.kind), JobFiles(settings, job.id))
            _check_still_running(session, job.id)
            status = _finish_job(session, job.id, message, str(release.version))
    except REFUSAL_ERRORS as error:
        return _fail_job(engine, job.id, str(error))
    except Exception:
        logger.exception("Job %s raised an unexpected error", job.id)
        return _fail_job(engine, job.id, UNEXPECTED_ERROR_MESSAGE)
    publish_release(settings)
    return status


def _apply_files(session: Session, kind: JobKind, files: JobFiles) -> tuple[Release, str]:
    if not files.directory.is_dir():
        raise UpdateError(
            "The upload is missing. The API and the worker must share DATA_DIRECTORY."
        )
    match kind:
        case JobKind.ROADS:
            sources = RoadSources(
                extract_paths=files.list_paths(FileRole.EXTRACT),
                elevation_paths=files.list_paths(FileRole.ELEVATION),
                coverage_path=next(iter(files.list_paths(FileRole.COVERAGE)), None),
            )
            release, summary = import_roads(session, sources)
            return release, format_summary(summary)
        case JobKind.COVERAGE:
            [path] = files.list_paths(FileRole.COVERAGE)
            coverage = parse_coverage(path.read_bytes())
            area_count = len(build_areas(coverage))
            return activate_coverage(session, coverage), f"Coverage areas: {area_count}"
        case JobKind.SCORING_MODEL:
            [path] = files.list_paths(FileRole.SCORING_MODEL)
            model = parse_scoring_model(path.read_bytes())
            return activate_scoring_model(session, model), "The scoring model is active."


def _check_still_running(session: Session, job_id: UUID) -> None:
    """A restart of PostgreSQL releases the lock, after which another process fails the job."""
    if session.get_one(Job, job_id, with_for_update=True).state != JobState.RUNNING:
        raise UpdateError(INTERRUPTED_MESSAGE)


def _fail_job(engine: Engine, job_id: UUID, message: str) -> JobStatus:
    with begin_session(engine) as session:
        return _finish_job(session, job_id, message, model_version=None)


def _finish_job(
    session: Session, job_id: UUID, message: str, model_version: str | None
) -> JobStatus:
    job = session.get_one(Job, job_id)
    job.state = JobState.FAILED if model_version is None else JobState.SUCCEEDED
    # A message may quote the file, and PostgreSQL stores neither NUL nor a lone surrogate.
    job.message = message.replace("\0", "?").encode(errors="replace").decode()
    job.model_version = model_version
    job.finished_at = session.execute(select(func.clock_timestamp())).scalar_one()
    return JobStatus.model_validate(job)
