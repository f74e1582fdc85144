"""Endpoints that store or delete an install's data."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, HTTPException, Path, status

from largo.sharing.schemas import ReportRequest, TripRequest

router = APIRouter(tags=["sharing"])


@router.post("/reports", status_code=status.HTTP_204_NO_CONTENT)
def submit_report(report: ReportRequest) -> None:
    raise HTTPException(status.HTTP_503_SERVICE_UNAVAILABLE)


@router.post("/trips", status_code=status.HTTP_204_NO_CONTENT)
def submit_trip(trip: TripRequest) -> None:
    raise HTTPException(status.HTTP_503_SERVICE_UNAVAILABLE)


@router.delete("/installs/{installId}", status_code=status.HTTP_202_ACCEPTED)
def delete_install(install_id: Annotated[UUID, Path(alias="installId")]) -> None:
    raise HTTPException(status.HTTP_503_SERVICE_UNAVAILABLE)
