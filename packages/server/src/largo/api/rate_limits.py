"""Rate limits. No counter is keyed by an IP address or an installId."""

import hashlib
import ipaddress
import itertools
from collections.abc import Iterator
from contextlib import suppress
from uuid import UUID

from cachetools import TTLCache
from fastapi import HTTPException, status
from limits import RateLimitItemPerHour
from limits.storage import RedisStorage
from limits.strategies import FixedWindowRateLimiter
from redis import RedisError

from largo.notifications import REDIS_TIMEOUT_S
from largo.settings import Settings
from largo.sharing.installs import hash_install_id

REQUEST_WINDOW_S = 60
MAX_TRACKED_BUCKET_COUNT = 100_000
# 20 bits: about 4,000 IPv4 addresses share each bucket, so a bucket identifies none of them.
BUCKET_DIGIT_COUNT = 5
IPV6_SUBSCRIBER_PREFIX_BYTE_COUNT = 8


def build_limit_error(detail: str, retry_after_s: int) -> HTTPException:
    headers = {"Retry-After": str(retry_after_s)}
    return HTTPException(status.HTTP_429_TOO_MANY_REQUESTS, detail, headers)


def compute_address_bucket(host: str) -> str:
    """The addresses of one IPv6 subscriber share a bucket."""
    key = host.encode()
    with suppress(ipaddress.AddressValueError):
        address = ipaddress.IPv6Address(host)
        if address.ipv4_mapped is None:
            key = address.packed[:IPV6_SUBSCRIBER_PREFIX_BYTE_COUNT]
    return hashlib.sha256(key).hexdigest()[:BUCKET_DIGIT_COUNT]


class RequestLimiter:
    """Counts in the memory of one process, so that routing does not depend on Redis."""

    def __init__(self, settings: Settings) -> None:
        self._max_count = settings.requests_per_address_per_minute
        self._counters: TTLCache[str, Iterator[int]] = TTLCache(
            MAX_TRACKED_BUCKET_COUNT, REQUEST_WINDOW_S
        )

    def count_request(self, address_bucket: str) -> None:
        if next(self._counters.setdefault(address_bucket, itertools.count(1))) > self._max_count:
            raise build_limit_error(
                f"The limit is {self._max_count} requests per minute.", REQUEST_WINDOW_S
            )


class RecordLimiter:
    """Counts reports and trips across processes, in Redis."""

    def __init__(self, settings: Settings) -> None:
        storage = RedisStorage(
            settings.redis_url,
            key_prefix=f"{settings.redis_prefix}limits",
            socket_connect_timeout=REDIS_TIMEOUT_S,
            socket_timeout=REDIS_TIMEOUT_S,
        )
        self._limiter = FixedWindowRateLimiter(storage)
        self._install_limit = RateLimitItemPerHour(settings.records_per_install_per_hour)
        self._address_limit = RateLimitItemPerHour(settings.records_per_address_per_hour)

    def count_record(self, install_id: UUID, address_bucket: str) -> None:
        """While Redis is down, records are accepted and only the RequestLimiter applies."""
        with suppress(RedisError):
            self._count_hit(self._install_limit, hash_install_id(install_id).hex())
            self._count_hit(self._address_limit, address_bucket)

    def clear_install_counter(self, install_id: UUID) -> None:
        """If Redis is down, the counter expires within the hour."""
        with suppress(RedisError):
            self._limiter.clear(self._install_limit, hash_install_id(install_id).hex())

    def _count_hit(self, limit: RateLimitItemPerHour, key: str) -> None:
        if not self._limiter.hit(limit, key):
            raise build_limit_error(
                f"The limit is {limit.amount} reports and trips per hour.", limit.get_expiry()
            )
