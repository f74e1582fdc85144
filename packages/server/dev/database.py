"""Creates and drops databases for development, tests and benchmarks. The role needs CREATEDB."""

import secrets
from collections.abc import Iterator
from contextlib import contextmanager
from typing import Any

import psycopg
from psycopg import sql
from sqlalchemy import make_url

from largo.db.engine import CONNECT_TIMEOUT_S
from largo.db.migration import migrate_database


def replace_database_name(database_url: str, name: str) -> str:
    url = make_url(database_url).set(drivername="postgresql", database=name)
    return url.render_as_string(hide_password=False)


def create_database(database_url: str) -> None:
    """Create the database if it is absent, and migrate it."""
    name = _get_database_name(database_url)
    with _connect_to_server(database_url) as connection:
        if not connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).rowcount:
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))
    migrate_database(database_url)


def drop_database(database_url: str) -> None:
    name = sql.Identifier(_get_database_name(database_url))
    with _connect_to_server(database_url) as connection:
        connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(name))


@contextmanager
def create_temporary_database(database_url: str) -> Iterator[str]:
    """Yield the URL of a new, migrated database on the server of database_url."""
    temporary_url = replace_database_name(database_url, f"largo_test_{secrets.token_hex(6)}")
    create_database(temporary_url)
    try:
        yield temporary_url
    finally:
        drop_database(temporary_url)


def _get_database_name(database_url: str) -> str:
    return str(make_url(database_url).database)


def _connect_to_server(database_url: str) -> psycopg.Connection[Any]:
    maintenance_url = replace_database_name(database_url, "postgres")
    return psycopg.connect(maintenance_url, autocommit=True, connect_timeout=CONNECT_TIMEOUT_S)
