"""The long-lived objects of one API process."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass

from celery import Celery
from sqlalchemy import Engine

from largo.api.compute_pool import ComputePool
from largo.api.rate_limits import RecordLimiter, RequestLimiter
from largo.db.engine import open_engine
from largo.jobs.queue import create_celery
from largo.settings import Settings
from largo.snapshot.watcher import SnapshotWatcher


@dataclass(frozen=True)
class Resources:
    settings: Settings
    engine: Engine
    celery: Celery
    watcher: SnapshotWatcher
    compute_pool: ComputePool
    request_limiter: RequestLimiter
    record_limiter: RecordLimiter
    socket_slots: asyncio.Semaphore


@asynccontextmanager
async def open_resources(settings: Settings) -> AsyncIterator[Resources]:
    with open_engine(settings.database_url) as engine, create_celery(settings) as celery:
        watcher = SnapshotWatcher(settings, engine)
        async with watcher.watch_database():
            yield Resources(
                settings=settings,
                engine=engine,
                celery=celery,
                watcher=watcher,
                compute_pool=ComputePool(settings.max_queued_requests),
                request_limiter=RequestLimiter(settings),
                record_limiter=RecordLimiter(settings),
                socket_slots=asyncio.Semaphore(settings.max_sockets),
            )
