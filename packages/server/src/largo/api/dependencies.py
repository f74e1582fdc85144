"""Values that FastAPI injects into the routers."""

from typing import Annotated

from fastapi import Depends, HTTPException, Request, status

from largo.snapshot import Snapshot


async def get_snapshot(request: Request) -> Snapshot:
    snapshot: Snapshot | None = request.app.state.snapshot
    if snapshot is None:
        raise HTTPException(status.HTTP_503_SERVICE_UNAVAILABLE, "No road dataset is loaded.")
    return snapshot


CurrentSnapshot = Annotated[Snapshot, Depends(get_snapshot)]
