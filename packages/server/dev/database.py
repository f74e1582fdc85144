"""Temporary databases for tests and benchmarks. The role needs CREATEDB."""

import secrets
from collections.abc import Iterator
from contextlib import contextmanager

from psycopg import sql

from largo.db.creation import connect_to_database, create_database, replace_database_name
from largo.db.migration import migrate_database


@contextmanager
def reserve_database_url(database_url: str) -> Iterator[str]:
    """Yield the URL of an absent database on the same server, and drop that database afterwards."""
    name = f"largo_test_{secrets.token_hex(6)}"
    try:
        yield replace_database_name(database_url, name)
    finally:
        statement = sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)")
        with connect_to_database(database_url, "postgres") as connection:
            connection.execute(statement.format(sql.Identifier(name)))


@contextmanager
def create_temporary_database(database_url: str) -> Iterator[str]:
    """Yield the URL of a new, migrated database on the server of database_url."""
    with reserve_database_url(database_url) as temporary_url:
        create_database(temporary_url)
        migrate_database(temporary_url)
        yield temporary_url
