"""PostgreSQL advisory locks, by name."""

import hashlib
from collections.abc import Iterator
from contextlib import contextmanager

from sqlalchemy import BigInteger, BindParameter, Engine, func, literal, select
from sqlalchemy.orm import Session


def lock_transaction(session: Session, name: bytes) -> None:
    """Wait for the lock, and hold it until the transaction ends."""
    session.execute(select(func.pg_advisory_xact_lock(_compute_key(name))))


@contextmanager
def try_lock(engine: Engine, name: bytes) -> Iterator[bool]:
    """Yield whether the lock was free. It is held until the block or the process ends."""
    with engine.begin() as connection:
        yield bool(connection.scalar(select(func.pg_try_advisory_xact_lock(_compute_key(name)))))


def _compute_key(name: bytes) -> BindParameter[int]:
    return literal(int.from_bytes(hashlib.sha256(name).digest()[:8], signed=True), BigInteger)
