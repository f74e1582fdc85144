"""Connections to PostgreSQL."""

from collections.abc import Iterator
from contextlib import contextmanager

import psycopg
import sqlalchemy
from sqlalchemy import Engine, exc
from sqlalchemy.orm import Session

# Errors that mean "not reachable now". COPY bypasses SQLAlchemy and raises psycopg's own.
CONNECTION_ERRORS = (exc.OperationalError, exc.TimeoutError, psycopg.OperationalError)

CONNECT_TIMEOUT_S = 2
TCP_TIMEOUT_MS = 30_000


@contextmanager
def open_engine(database_url: str) -> Iterator[Engine]:
    """Yield a connection pool, which connects on first use and is closed after the block."""
    engine = sqlalchemy.create_engine(
        sqlalchemy.make_url(database_url).set(drivername="postgresql+psycopg"),
        connect_args={"connect_timeout": CONNECT_TIMEOUT_S, "tcp_user_timeout": TCP_TIMEOUT_MS},
        hide_parameters=True,
        pool_pre_ping=True,
        pool_timeout=CONNECT_TIMEOUT_S,
    )
    try:
        yield engine
    finally:
        engine.dispose()


def describe_connection_error(error: Exception) -> str:
    """Return one line for the operator. libpq names the host and role, but never the password."""
    cause = error.orig if isinstance(error, exc.DBAPIError) else error
    reason, _, _ = str(cause).partition("\n")
    return f"Cannot reach PostgreSQL; check DATABASE_URL ({reason})"


@contextmanager
def begin_session(engine: Engine) -> Iterator[Session]:
    """Run one transaction: commit it at the end of the block, or roll it back on an exception."""
    with Session(engine, expire_on_commit=False) as session, session.begin():
        yield session
