"""The Celery queue. A message names a task and nothing else: the work itself is in PostgreSQL."""

import logging
from enum import StrEnum, auto
from typing import Literal, TypeAlias

from celery import Celery
from kombu.exceptions import OperationalError

from largo.notifications import REDIS_TIMEOUT_S
from largo.settings import Settings

WorkerPool: TypeAlias = Literal["prefork", "solo"]

BROKER_READ_TIMEOUT_S = 5

logger = logging.getLogger(__name__)


class TaskName(StrEnum):
    CLEAR_INSTALLS = auto()
    APPLY_UPLOADS = auto()


def create_celery(settings: Settings) -> Celery:
    celery = Celery("largo", broker=settings.redis_url, set_as_current=False)
    celery.conf.update(
        broker_transport_options={
            "global_keyprefix": settings.redis_prefix,
            "socket_connect_timeout": REDIS_TIMEOUT_S,
            "socket_timeout": BROKER_READ_TIMEOUT_S,
            # Applies to senders. A worker reconnects without limit.
            "max_retries": 0,
        },
        broker_connection_max_retries=None,
        task_ignore_result=True,
        worker_enable_remote_control=False,
        worker_prefetch_multiplier=1,
    )
    return celery


def enqueue_task(celery: Celery, name: TaskName) -> None:
    try:
        celery.send_task(name.value)
    except OperationalError:
        logger.warning("Cannot reach REDIS_URL; task %s is left to the periodic sweep", name)
