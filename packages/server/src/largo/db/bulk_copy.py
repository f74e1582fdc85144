"""Moves the rows of one dataset in and out of a table with binary COPY.

A row holds the table's columns in their declared order, without `dataset_id` and `row_index`.
"""

from collections.abc import Iterable, Iterator, Sequence
from typing import Any, NamedTuple, cast

import numpy as np
import psycopg
from psycopg import sql
from sqlalchemy import Column, inspect
from sqlalchemy.orm import Session

from largo.db.models import DatasetRow


class BinaryFormat(NamedTuple):
    """The SQL function that encodes a fixed-width value, and the NumPy dtype of its output."""

    function_name: str
    dtype: str


BINARY_FORMATS = {
    "boolean": BinaryFormat("boolsend", "?"),
    "smallint": BinaryFormat("int2send", ">i2"),
    "integer": BinaryFormat("int4send", ">i4"),
    "bigint": BinaryFormat("int8send", ">i8"),
    "double precision": BinaryFormat("float8send", ">f8"),
}


def get_value_columns(model: type[DatasetRow]) -> list[Column[Any]]:
    return [column for column in inspect(model).columns if not column.primary_key]


def write_rows(
    session: Session, model: type[DatasetRow], dataset_id: int, rows: Iterable[Sequence[Any]]
) -> None:
    columns = get_value_columns(model)
    statement = sql.SQL("COPY {} (dataset_id, row_index, {}) FROM STDIN (FORMAT binary)").format(
        sql.Identifier(model.__tablename__), _join_names(columns)
    )
    with _create_cursor(session) as cursor, cursor.copy(statement) as copy:
        copy.set_types(["integer", "integer", *_get_type_names(session, columns)])
        for row_index, row in enumerate(rows):
            copy.write_row((dataset_id, row_index, *row))


def read_rows(
    session: Session, model: type[DatasetRow], dataset_id: int
) -> Iterator[tuple[Any, ...]]:
    """Yield the rows in the order written. The session is busy until the iterator is exhausted."""
    columns = get_value_columns(model)
    statement = sql.SQL(
        "COPY (SELECT {} FROM {} WHERE dataset_id = %s ORDER BY row_index)"
        " TO STDOUT (FORMAT binary)"
    ).format(_join_names(columns), sql.Identifier(model.__tablename__))
    with _create_cursor(session) as cursor, cursor.copy(statement, [dataset_id]) as copy:
        copy.set_types(_get_type_names(session, columns))
        yield from copy.rows()


def read_columns(
    session: Session, model: type[DatasetRow], dataset_id: int, rows: slice
) -> dict[str, Any]:
    """Read a non-empty range of rows: an array per fixed-width column, and a list per other one.

    PostgreSQL concatenates each column, so that no Python object is created per number.
    """
    columns = get_value_columns(model)
    type_names = _get_type_names(session, columns)
    statement = sql.SQL(
        "COPY (SELECT {} FROM (SELECT * FROM {} WHERE dataset_id = %s"
        " AND row_index >= %s AND row_index < %s ORDER BY row_index) AS ordered_rows)"
        " TO STDOUT (FORMAT binary)"
    ).format(
        sql.SQL(", ").join(map(_build_aggregate, columns, type_names)),
        sql.Identifier(model.__tablename__),
    )
    parameters = [dataset_id, rows.start, rows.stop]
    with _create_cursor(session) as cursor, cursor.copy(statement, parameters) as copy:
        copy.set_types(["bytea" if name in BINARY_FORMATS else f"{name}[]" for name in type_names])
        [aggregates] = copy.rows()
    return {
        column.name: np.frombuffer(value, BINARY_FORMATS[name].dtype)
        if name in BINARY_FORMATS
        else value
        for column, name, value in zip(columns, type_names, aggregates, strict=True)
    }


def _build_aggregate(column: Column[Any], type_name: str) -> sql.Composed:
    name = sql.Identifier(column.name)
    if type_name not in BINARY_FORMATS:
        return sql.SQL("array_agg({})").format(name)
    function_name = BINARY_FORMATS[type_name].function_name
    return sql.SQL("string_agg({}({}), '')").format(sql.Identifier(function_name), name)


def _create_cursor(session: Session) -> psycopg.Cursor[Any]:
    return cast(psycopg.Connection[Any], session.connection().connection.driver_connection).cursor()


def _join_names(columns: Iterable[Column[Any]]) -> sql.Composed:
    return sql.SQL(", ").join(sql.Identifier(column.name) for column in columns)


def _get_type_names(session: Session, columns: Iterable[Column[Any]]) -> list[str]:
    return [column.type.compile(session.get_bind().dialect).lower() for column in columns]
