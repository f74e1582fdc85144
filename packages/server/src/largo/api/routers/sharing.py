"""Endpoints that store or delete an install's data. Each commits before it answers."""

from collections.abc import Iterator
from contextlib import contextmanager
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, BackgroundTasks, Depends, Path, Response, status
from sqlalchemy.orm import Session

from largo.api.dependencies import AddressBucket, AppResources, limit_request_rate
from largo.api.errors import describe_errors
from largo.api.resources import Resources
from largo.db.engine import begin_session
from largo.jobs.queue import TaskName, enqueue_task
from largo.sharing.deletion import request_deletion
from largo.sharing.records import DeletedInstallError, store_report, store_trip
from largo.sharing.schemas import ReportRequest, TripRequest

router = APIRouter(
    tags=["sharing"],
    dependencies=[Depends(limit_request_rate)],
    default_response_class=Response,
    responses=describe_errors(400, 413, 429, 503),
)


@router.post("/reports", status_code=status.HTTP_204_NO_CONTENT, responses=describe_errors(410))
def submit_report(report: ReportRequest, resources: AppResources, bucket: AddressBucket) -> None:
    """Store a report. A repeated id changes nothing."""
    with _begin_record_session(resources, report.install_id, bucket) as session:
        store_report(session, report)


@router.post("/trips", status_code=status.HTTP_204_NO_CONTENT, responses=describe_errors(410))
def submit_trip(trip: TripRequest, resources: AppResources, bucket: AddressBucket) -> None:
    """Store a trip. A repeated id updates the trip until it has ended."""
    with _begin_record_session(resources, trip.install_id, bucket) as session:
        store_trip(session, trip)


@router.delete("/installs/{installId}", status_code=status.HTTP_202_ACCEPTED)
def delete_install(
    install_id: Annotated[UUID, Path(alias="installId")],
    resources: AppResources,
    background_tasks: BackgroundTasks,
) -> None:
    """Record a request to delete the install's reports and trips."""
    with begin_session(resources.engine) as session:
        request_deletion(session, install_id)
    background_tasks.add_task(resources.record_limiter.clear_install_counter, install_id)
    background_tasks.add_task(enqueue_task, resources.celery, TaskName.CLEAR_INSTALLS)


@contextmanager
def _begin_record_session(resources: Resources, install_id: UUID, bucket: str) -> Iterator[Session]:
    """Apply the hourly limits. The late record of a deleted install leaves no counter in Redis."""
    resources.record_limiter.count_record(install_id, bucket)
    try:
        with begin_session(resources.engine) as session:
            yield session
    except DeletedInstallError:
        resources.record_limiter.clear_install_counter(install_id)
        raise
