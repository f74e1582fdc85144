"""Creates the database that DATABASE_URL names. The role needs CREATEDB."""

from typing import Any

import psycopg
from psycopg import sql
from sqlalchemy import make_url

from largo.db.engine import CONNECT_TIMEOUT_S


def create_database(database_url: str) -> bool:
    """Return False if the database exists, which needs no access to any other database."""
    name = str(make_url(database_url).database)
    try:
        connect_to_database(database_url, name).close()
    except psycopg.OperationalError:
        # A failed connection has no SQLSTATE, so only the catalogue tells why it failed.
        with connect_to_database(database_url, "postgres") as connection:
            if connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).rowcount:
                raise
            # A cluster that was initialised with no locale defaults to SQL_ASCII.
            statement = sql.SQL("CREATE DATABASE {} TEMPLATE template0 ENCODING 'UTF8'")
            connection.execute(statement.format(sql.Identifier(name)))
        return True
    return False


def connect_to_database(database_url: str, name: str) -> psycopg.Connection[Any]:
    """Connect, with autocommit, to the database called name on the server of database_url."""
    url = replace_database_name(database_url, name)
    return psycopg.connect(url, autocommit=True, connect_timeout=CONNECT_TIMEOUT_S)


def replace_database_name(database_url: str, name: str) -> str:
    url = make_url(database_url).set(drivername="postgresql", database=name)
    return url.render_as_string(hide_password=False)
