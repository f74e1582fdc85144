"""Tells every API process, through Redis, that a new release is active.

A notification carries no data and may be lost, because each process also polls PostgreSQL.
"""

import asyncio
import logging
from collections.abc import Callable
from contextlib import suppress

import redis
import redis.asyncio

from largo.settings import Settings

REDIS_TIMEOUT_S = 0.5

logger = logging.getLogger(__name__)


def publish_release(settings: Settings) -> None:
    try:
        with redis.Redis.from_url(
            settings.redis_url,
            socket_connect_timeout=REDIS_TIMEOUT_S,
            socket_timeout=REDIS_TIMEOUT_S,
        ) as client:
            client.publish(_get_channel_name(settings), "")
    except redis.RedisError:
        logger.warning("Cannot reach REDIS_URL; API processes will find the release by polling")


async def listen_for_releases(settings: Settings, on_release: Callable[[], None]) -> None:
    """Call on_release after each notification and each reconnection, until cancelled."""
    while True:
        client = redis.asyncio.Redis.from_url(settings.redis_url, socket_timeout=None)
        with suppress(redis.RedisError):
            async with client, client.pubsub() as subscription:
                await subscription.subscribe(_get_channel_name(settings))
                async for _ in subscription.listen():
                    on_release()
        await asyncio.sleep(settings.poll_interval_s)


def _get_channel_name(settings: Settings) -> str:
    return f"{settings.redis_prefix}releases"
