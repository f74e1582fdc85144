"""Queues jobs without the API."""

import asyncio
from io import BytesIO
from uuid import uuid4

from fastapi import UploadFile

from largo.db.engine import begin_session
from largo.db.models import Job
from largo.jobs.schemas import JobKind, JobState
from largo.jobs.uploads import FileRole, JobFiles

ROLES_BY_KIND = {
    JobKind.ROADS: FileRole.EXTRACT,
    JobKind.COVERAGE: FileRole.COVERAGE,
    JobKind.SCORING_MODEL: FileRole.SCORING_MODEL,
}


def save_upload(files, role, content, name="upload"):
    asyncio.run(files.save_uploads(role, [UploadFile(BytesIO(content), filename=name)]))


def add_job(settings, engine, kind=JobKind.SCORING_MODEL, content=b"{}", state=JobState.QUEUED):
    job_id = uuid4()
    save_upload(JobFiles(settings, job_id), ROLES_BY_KIND[kind], content)
    with begin_session(engine) as session:
        session.add(Job(id=job_id, kind=kind, state=state))
    return job_id


def read_job(engine, job_id):
    with begin_session(engine) as session:
        return session.get_one(Job, job_id)
