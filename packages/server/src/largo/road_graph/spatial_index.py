"""A sparse grid over the bounding boxes of segments.

A Shapely STRtree needs one GEOS object per segment, which is several times the memory.
"""

from typing import NamedTuple

import numpy as np
from numba import njit

from largo.arrays import FloatArray, IntArray
from largo.road_graph.ranges import expand_ranges

CELL_SIZE_M = 128.0
# The grid spans the whole projected globe. A cell's key is row * GRID_SIZE + column.
GRID_SIZE = 1 << 18


class NearbyPoints(NamedTuple):
    """One row per pair of query point and nearby segment, in the order of the query points."""

    query_index: IntArray
    segment: IntArray
    distance_m: FloatArray
    # The position of the segment's nearest point, from 0 at its start to 1 at its end.
    fraction: FloatArray
    # The nearest point lies between this index of the network's vertices and the next.
    vertex: IntArray


class _Grid(NamedTuple):
    # One entry per pair of cell and segment, sorted by key.
    cell_keys: IntArray
    cell_segments: IntArray
    # Per segment: minimum x, minimum y, maximum x, maximum y.
    boxes: FloatArray


class SpatialIndex:
    """Finds segments by position. All coordinates are projected metres."""

    def __init__(self, points: FloatArray, vertex_offsets: IntArray) -> None:
        self._points = points
        self._vertex_offsets = vertex_offsets
        self._grid = _build_grid(points, vertex_offsets)

    def find_segments_in_box(
        self, min_x: float, min_y: float, max_x: float, max_y: float
    ) -> IntArray:
        """Return each segment whose bounding box intersects the box, once, in no set order."""
        return _query_box(self._grid, float(min_x), float(min_y), float(max_x), float(max_y))

    def find_nearby_points(self, queries: FloatArray, radius_m: float) -> NearbyPoints:
        """Return the nearest point of every segment within radius_m of each (x, y) in queries."""
        queries = np.ascontiguousarray(queries, dtype=np.float64).reshape(-1, 2)
        return _query_radius(
            self._grid, self._points, self._vertex_offsets, queries, float(radius_m)
        )


def _build_grid(points: FloatArray, vertex_offsets: IntArray) -> _Grid:
    starts = vertex_offsets[:-1]
    boxes = np.hstack([np.minimum.reduceat(points, starts), np.maximum.reduceat(points, starts)])
    min_column, min_row, max_column, max_row = _get_cells(boxes).T
    row_segments, rows = expand_ranges(min_row, max_row + 1)
    entries, columns = expand_ranges(min_column[row_segments], max_column[row_segments] + 1)
    keys = rows[entries] * GRID_SIZE + columns
    order = np.argsort(keys, kind="stable")
    return _Grid(keys[order], row_segments[entries[order]].astype(np.int32), boxes)


@njit(nogil=True, cache=True)
def _get_cell(coordinate_m: float) -> int:
    return int(min(max(coordinate_m / CELL_SIZE_M + GRID_SIZE / 2, 0.0), GRID_SIZE - 1.0))


@njit(nogil=True, cache=True)
def _get_cells(coordinates_m: FloatArray) -> IntArray:
    cells = np.array([_get_cell(float(coordinate_m)) for coordinate_m in coordinates_m.ravel()])
    return cells.reshape(coordinates_m.shape)


@njit(nogil=True, cache=True)
def _query_box(grid: _Grid, min_x: float, min_y: float, max_x: float, max_y: float) -> IntArray:
    keys, cell_segments, boxes = grid
    segments = []
    first_row = max(_get_cell(min_y), keys[0] // GRID_SIZE)
    last_row = min(_get_cell(max_y), keys[-1] // GRID_SIZE)
    for row in range(first_row, last_row + 1):
        start = np.searchsorted(keys, row * GRID_SIZE + _get_cell(min_x))
        last_key = row * GRID_SIZE + _get_cell(max_x)
        for entry in range(start, len(keys)):
            if keys[entry] > last_key:
                break
            segment = cell_segments[entry]
            overlap_x = max(min_x, boxes[segment, 0])
            overlap_y = max(min_y, boxes[segment, 1])
            if (
                overlap_x <= min(max_x, boxes[segment, 2])
                and overlap_y <= min(max_y, boxes[segment, 3])
                # Of a segment's cells, only the one at the corner of the overlap reports it.
                and keys[entry] == _get_cell(overlap_y) * GRID_SIZE + _get_cell(overlap_x)
            ):
                segments.append(segment)
    return np.array(segments, dtype=np.int64)


@njit(nogil=True, cache=True)
def _query_radius(
    grid: _Grid, points: FloatArray, vertex_offsets: IntArray, queries: FloatArray, radius_m: float
) -> NearbyPoints:
    rows = []
    for query_index in range(len(queries)):
        x, y = queries[query_index]
        for segment in _query_box(grid, x - radius_m, y - radius_m, x + radius_m, y + radius_m):
            start, end = vertex_offsets[segment], vertex_offsets[segment + 1]
            distance_m, fraction, vertex = _find_nearest_point(points, start, end, x, y)
            if distance_m <= radius_m:
                rows.append((query_index, segment, distance_m, fraction, vertex))
    return NearbyPoints(
        np.array([row[0] for row in rows]),
        np.array([row[1] for row in rows]),
        np.array([row[2] for row in rows]),
        np.array([row[3] for row in rows]),
        np.array([row[4] for row in rows]),
    )


@njit(nogil=True, cache=True)
def _find_nearest_point(
    points: FloatArray, start: int, end: int, x: float, y: float
) -> tuple[float, float, int]:
    """Return the distance, fraction and preceding vertex for the line points[start:end]."""
    best_squared, best_offset_m, best_vertex = np.inf, 0.0, start
    length_m = 0.0
    for vertex in range(start, end - 1):
        to_x, to_y = x - points[vertex, 0], y - points[vertex, 1]
        step_x = points[vertex + 1, 0] - points[vertex, 0]
        step_y = points[vertex + 1, 1] - points[vertex, 1]
        step_squared = max(step_x**2 + step_y**2, 1e-12)
        share = min(max((to_x * step_x + to_y * step_y) / step_squared, 0.0), 1.0)
        squared = (to_x - share * step_x) ** 2 + (to_y - share * step_y) ** 2
        step_m = np.sqrt(step_squared)
        if squared < best_squared:
            best_squared, best_offset_m, best_vertex = squared, length_m + share * step_m, vertex
        length_m += step_m
    return np.sqrt(best_squared), best_offset_m / length_m, best_vertex
