"""Keeps the snapshot of one API process current."""

import asyncio
import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress

import anyio
from sqlalchemy import Engine

from largo.db.active_release import NO_DATASET_MESSAGE
from largo.db.engine import CONNECTION_ERRORS, describe_connection_error
from largo.notifications import listen_for_releases
from largo.settings import Settings
from largo.snapshot.loading import Snapshot, load_snapshot
from largo.snapshot.memory import release_free_memory

# By then, the requests that began on the previous snapshot have ended.
REQUEST_DRAIN_DURATION_S = 10

logger = logging.getLogger(__name__)


class SnapshotWatcher:
    """Loads each new snapshot in a thread, while requests continue on the previous one."""

    def __init__(self, settings: Settings, engine: Engine) -> None:
        self.snapshot: Snapshot | None = None
        self._settings = settings
        self._engine = engine
        self._is_refresh_due = asyncio.Event()
        self._has_new_version = asyncio.Event()

    @asynccontextmanager
    async def watch_database(self) -> AsyncIterator[None]:
        """Load the first snapshot, then refresh it in the background until the block ends."""
        # A process that restarts during a database outage loads its snapshot afterwards.
        with suppress(*CONNECTION_ERRORS):
            await self._refresh_snapshot()
            if self.snapshot is None:
                logger.warning(NO_DATASET_MESSAGE)
        async with anyio.create_task_group() as tasks:
            tasks.start_soon(self._poll_database)
            tasks.start_soon(self._release_memory_after_switches)
            tasks.start_soon(listen_for_releases, self._settings, self._is_refresh_due.set)
            yield
            tasks.cancel_scope.cancel()

    async def iterate_versions(self) -> AsyncIterator[str]:
        """Yield the current model version, if there is one, and then each new one."""
        sent_version = None
        while True:
            if self.snapshot is not None and self.snapshot.model_version != sent_version:
                sent_version = self.snapshot.model_version
                yield sent_version
            else:
                await self._has_new_version.wait()

    async def _release_memory_after_switches(self) -> None:
        async for _ in self.iterate_versions():
            await asyncio.sleep(REQUEST_DRAIN_DURATION_S)
            await asyncio.to_thread(release_free_memory)

    async def _poll_database(self) -> None:
        is_failing = False
        while True:
            with anyio.move_on_after(self._settings.poll_interval_s):
                await self._is_refresh_due.wait()
            self._is_refresh_due.clear()
            try:
                await self._refresh_snapshot()
                is_failing = False
            except Exception as error:
                # Whatever the cause, the previous snapshot keeps serving and the next poll retries.
                if not is_failing:
                    _log_failure(error)
                is_failing = True

    async def _refresh_snapshot(self) -> None:
        previous_version = self.snapshot.version if self.snapshot else None
        self.snapshot = await asyncio.to_thread(load_snapshot, self._engine, self.snapshot)
        if self.snapshot and self.snapshot.version != previous_version:
            logger.info("Serving model version %s", self.snapshot.model_version)
            self._has_new_version.set()
            self._has_new_version = asyncio.Event()


def _log_failure(error: Exception) -> None:
    if isinstance(error, CONNECTION_ERRORS):
        logger.warning(describe_connection_error(error))
    else:
        logger.error("Cannot load the active release", exc_info=error)
