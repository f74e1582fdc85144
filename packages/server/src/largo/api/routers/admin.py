"""The operator's endpoints. They exist only when ADMIN_TOKEN is set."""

from typing import Annotated
from uuid import UUID, uuid4

from fastapi import APIRouter, File, HTTPException, UploadFile, status
from fastapi.concurrency import run_in_threadpool
from sqlalchemy import select

from largo.api.dependencies import AppResources
from largo.api.operator_route import OperatorRoute
from largo.api.resources import Resources
from largo.api.schemas import VersionMessage
from largo.db.engine import begin_session
from largo.db.models import Job
from largo.jobs.queue import TaskName, enqueue_task
from largo.jobs.schemas import JobKind, JobState, JobStatus
from largo.jobs.uploads import FileRole, JobFiles
from largo.notifications import publish_release
from largo.scoring.coverage import Coverage
from largo.scoring.model import ScoringModel
from largo.updates.releases import require_active_release, roll_back_release

MAX_LISTED_JOB_COUNT = 50
MAX_JSON_FILE_BYTES = 32 * 2**20

router = APIRouter(prefix="/admin", tags=["admin"], route_class=OperatorRoute)


@router.post("/roads", status_code=status.HTTP_202_ACCEPTED)
async def upload_roads(
    resources: AppResources,
    extract: list[UploadFile],
    elevation: Annotated[list[UploadFile], File(default_factory=list)],
    coverage: UploadFile | None = None,
) -> JobStatus:
    uploads = {
        FileRole.EXTRACT: extract,
        FileRole.ELEVATION: elevation,
        FileRole.COVERAGE: [coverage] if coverage else [],
    }
    return await _submit_job(resources, JobKind.ROADS, uploads)


@router.post("/coverage", status_code=status.HTTP_202_ACCEPTED, max_body_size=MAX_JSON_FILE_BYTES)
async def upload_coverage(resources: AppResources, file: UploadFile) -> JobStatus:
    return await _submit_job(resources, JobKind.COVERAGE, {FileRole.COVERAGE: [file]})


@router.post("/scoring", status_code=status.HTTP_202_ACCEPTED, max_body_size=MAX_JSON_FILE_BYTES)
async def upload_scoring_model(resources: AppResources, file: UploadFile) -> JobStatus:
    return await _submit_job(resources, JobKind.SCORING_MODEL, {FileRole.SCORING_MODEL: [file]})


@router.get("/coverage")
def export_coverage(resources: AppResources) -> Coverage:
    with begin_session(resources.engine) as session:
        return Coverage.model_validate(require_active_release(session).coverage)


@router.get("/scoring")
def export_scoring_model(resources: AppResources) -> ScoringModel:
    with begin_session(resources.engine) as session:
        return ScoringModel.model_validate(require_active_release(session).scoring_model)


@router.get("/jobs")
def list_jobs(resources: AppResources) -> list[JobStatus]:
    newest_jobs = select(Job).order_by(Job.created_at.desc()).limit(MAX_LISTED_JOB_COUNT)
    with begin_session(resources.engine) as session:
        return [JobStatus.model_validate(job) for job in session.scalars(newest_jobs)]


@router.get("/jobs/{job_id}")
def get_job(resources: AppResources, job_id: UUID) -> JobStatus:
    with begin_session(resources.engine) as session:
        job = session.get(Job, job_id)
    if job is None:
        raise HTTPException(status.HTTP_404_NOT_FOUND, f"There is no job {job_id}.")
    return JobStatus.model_validate(job)


@router.post("/rollback")
def restore_previous_release(resources: AppResources) -> VersionMessage:
    with begin_session(resources.engine) as session:
        release = roll_back_release(session)
    publish_release(resources.settings)
    return VersionMessage(model_version=str(release.version))


async def _submit_job(
    resources: Resources, kind: JobKind, uploads_by_role: dict[FileRole, list[UploadFile]]
) -> JobStatus:
    job = Job(id=uuid4(), kind=kind, state=JobState.QUEUED)
    files = JobFiles(resources.settings, job.id)
    for role, uploads in uploads_by_role.items():
        await files.save_uploads(role, uploads)
    return await run_in_threadpool(_enqueue_job, resources, job)


def _enqueue_job(resources: Resources, job: Job) -> JobStatus:
    with begin_session(resources.engine) as session:
        session.add(job)
    enqueue_task(resources.celery, TaskName.APPLY_UPLOADS)
    return JobStatus.model_validate(job)
