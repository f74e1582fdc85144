"""Values that FastAPI injects. The functions are async so that none needs a thread."""

from typing import Annotated

from fastapi import Depends, HTTPException, status
from fastapi.requests import HTTPConnection

from largo.api.compute_pool import ComputePool
from largo.api.rate_limits import compute_address_bucket
from largo.api.resources import Resources
from largo.db.active_release import NO_DATASET_MESSAGE
from largo.snapshot.loading import Snapshot


async def get_resources(connection: HTTPConnection) -> Resources:
    resources: Resources = connection.app.state.resources
    return resources


async def get_address_bucket(connection: HTTPConnection) -> str:
    return compute_address_bucket(connection.client.host if connection.client else "")


AppResources = Annotated[Resources, Depends(get_resources)]
AddressBucket = Annotated[str, Depends(get_address_bucket)]


async def get_snapshot(resources: AppResources) -> Snapshot:
    if resources.watcher.snapshot is None:
        raise HTTPException(status.HTTP_503_SERVICE_UNAVAILABLE, NO_DATASET_MESSAGE)
    return resources.watcher.snapshot


async def get_compute_pool(resources: AppResources) -> ComputePool:
    return resources.compute_pool


async def limit_request_rate(resources: AppResources, address_bucket: AddressBucket) -> None:
    resources.request_limiter.count_request(address_bucket)


CurrentSnapshot = Annotated[Snapshot, Depends(get_snapshot)]
Pool = Annotated[ComputePool, Depends(get_compute_pool)]
