"""Stores and loads segments with their vertices, in batches that bound the memory peak."""

from collections.abc import Iterator
from dataclasses import fields
from itertools import pairwise
from typing import Any

import numpy as np
from sqlalchemy.orm import Session

from largo.arrays import IntArray
from largo.db.bulk_copy import get_value_columns, read_columns, write_rows
from largo.db.models import Dataset, SegmentRow
from largo.road_graph.network import RoadNetwork, Segments

BATCH_ROW_COUNT = 5000
COORDINATE_DTYPE = np.dtype("<i4")
VERTEX_BYTE_COUNT = 2 * COORDINATE_DTYPE.itemsize


def save_segments(session: Session, dataset: Dataset, network: RoadNetwork) -> None:
    write_rows(session, SegmentRow, dataset.id, _encode_rows(network, dataset.segment_count))


def load_segments(session: Session, dataset: Dataset) -> tuple[Segments, IntArray, IntArray]:
    """Return the segments, the vertices and the vertex offsets."""
    count, dtypes = dataset.segment_count, dataset.array_dtypes
    columns = {field.name: np.empty(count, dtypes[field.name]) for field in fields(Segments)}
    vertex_counts = np.empty(count, np.int64)
    vertex_bytes = bytearray()
    # The segments of a street share one string object.
    names: dict[str | None, str | None] = {}

    for rows in _split_rows(count):
        batch = read_columns(session, SegmentRow, dataset.id, rows)
        batch["street_name"] = [names.setdefault(name, name) for name in batch["street_name"]]
        for column_name, column in columns.items():
            column[rows] = batch[column_name]
        vertex_counts[rows] = [len(value) // VERTEX_BYTE_COUNT for value in batch["vertices"]]
        vertex_bytes += b"".join(batch["vertices"])

    vertices = np.frombuffer(vertex_bytes, COORDINATE_DTYPE).reshape(-1, 2)
    return (
        Segments(**columns),
        vertices.astype(dtypes["vertices"], copy=False),
        np.append(0, np.cumsum(vertex_counts)).astype(dtypes["vertex_offsets"], copy=False),
    )


def _split_rows(row_count: int) -> list[slice]:
    return [slice(start, start + BATCH_ROW_COUNT) for start in range(0, row_count, BATCH_ROW_COUNT)]


def _encode_rows(network: RoadNetwork, row_count: int) -> Iterator[tuple[Any, ...]]:
    vertices = network.vertices.astype(COORDINATE_DTYPE, copy=False)
    table_columns = get_value_columns(SegmentRow)
    for rows in _split_rows(row_count):
        batch = {name: column[rows].tolist() for name, column in vars(network.segments).items()}
        offsets = network.vertex_offsets[rows.start : rows.stop + 1].tolist()
        batch["vertices"] = [vertices[start:stop].tobytes() for start, stop in pairwise(offsets)]
        yield from zip(*(batch[column.name] for column in table_columns), strict=True)
