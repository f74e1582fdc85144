"""Endpoints that tell which version is being served."""

from contextlib import suppress

import anyio
from fastapi import APIRouter, Depends, WebSocket, WebSocketDisconnect

from largo.api.dependencies import AppResources, CurrentSnapshot, limit_request_rate
from largo.api.errors import describe_errors
from largo.api.rate_limits import build_limit_error
from largo.api.schemas import VersionMessage
from largo.snapshot.watcher import SnapshotWatcher

SOCKET_RETRY_AFTER_S = 60

router = APIRouter(tags=["status"])


@router.get("/health", responses=describe_errors(503))
async def get_health(snapshot: CurrentSnapshot) -> VersionMessage:
    """Succeed once the road graph is loaded and the search is compiled."""
    return VersionMessage(model_version=snapshot.model_version)


@router.websocket("/updates", dependencies=[Depends(limit_request_rate)])
async def push_updates(websocket: WebSocket, resources: AppResources) -> None:
    if resources.socket_slots.locked():
        raise build_limit_error("Too many sockets are open.", SOCKET_RETRY_AFTER_S)
    async with resources.socket_slots, anyio.create_task_group() as tasks:
        await websocket.accept()
        tasks.start_soon(_send_versions, websocket, resources.watcher)
        await _wait_for_disconnect(websocket)
        tasks.cancel_scope.cancel()


async def _send_versions(websocket: WebSocket, watcher: SnapshotWatcher) -> None:
    with suppress(WebSocketDisconnect):
        async for version in watcher.iterate_versions():
            message = VersionMessage(model_version=version)
            await websocket.send_text(message.model_dump_json(by_alias=True))


async def _wait_for_disconnect(websocket: WebSocket) -> None:
    while (await websocket.receive())["type"] != "websocket.disconnect":
        pass
