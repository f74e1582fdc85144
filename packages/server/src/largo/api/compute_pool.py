"""Runs CPU-bound requests outside the event loop."""

import asyncio
from collections.abc import Callable
from typing import TypeVarTuple

import anyio
from fastapi import Response

from largo.api.rate_limits import build_limit_error
from largo.schemas import ApiModel

# Threads share the GIL, so more of them would only delay the event loop and with it /health.
# They are separate from the threads that wait for PostgreSQL, which an outage can exhaust.
THREAD_COUNT = 2

Arguments = TypeVarTuple("Arguments")


class ComputePool:
    def __init__(self, max_queued_requests: int) -> None:
        self._limiter = anyio.CapacityLimiter(THREAD_COUNT)
        self._slots = asyncio.Semaphore(THREAD_COUNT + max_queued_requests)

    async def compute_response(
        self, compute: Callable[[*Arguments], ApiModel], *arguments: *Arguments
    ) -> Response:
        """Serialise the result in the same thread. FastAPI does not validate a Response again."""
        if self._slots.locked():
            raise build_limit_error("Too many requests are waiting.", retry_after_s=1)
        async with self._slots:
            body = await anyio.to_thread.run_sync(
                lambda: compute(*arguments).model_dump_json(by_alias=True), limiter=self._limiter
            )
        return Response(body, media_type="application/json")
