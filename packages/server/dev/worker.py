"""Runs the Celery worker if Redis is reachable."""

import redis

from largo.jobs.worker import run_worker
from largo.settings import Settings

if __name__ == "__main__":
    try:
        redis.Redis.from_url(Settings().redis_url, socket_connect_timeout=1).ping()
    except redis.RedisError:
        print(
            "Cannot reach Redis at REDIS_URL. Route planning works without it; "
            "the clearing of deleted data and operator uploads need it."
        )
    else:
        run_worker(pool="solo")
