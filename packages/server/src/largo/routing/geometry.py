"""The line of a sequence of edges."""

import numpy as np
from numba import njit

from largo.arrays import FloatArray, IntArray
from largo.road_graph.graph import RoadGraph

# A cut this close to a vertex moves to it, since a shorter piece would have no reliable bearing.
VERTEX_TOLERANCE_M = 1.0


def trace_edges(
    graph: RoadGraph, edges: IntArray, start_fraction: float, end_fraction: float
) -> tuple[IntArray, IntArray]:
    """Return the microdegree vertices, none repeated, and the index of each edge's boundaries.

    The line starts at start_fraction of the first edge and ends at end_fraction of the last.
    """
    network = graph.network
    return _trace_edges(
        network.vertices,
        graph.points,
        network.vertex_offsets,
        edges.astype(np.int64),
        float(start_fraction),
        float(end_fraction),
    )


@njit(nogil=True, cache=True)
def _trace_edges(
    vertices: IntArray,
    points: FloatArray,
    vertex_offsets: IntArray,
    edges: IntArray,
    start_fraction: float,
    end_fraction: float,
) -> tuple[IntArray, IntArray]:
    starts, ends = vertex_offsets[edges >> 1], vertex_offsets[(edges >> 1) + 1]
    line = np.empty(((ends - starts).sum(), 2), dtype=np.int64)
    boundaries = np.zeros(len(edges) + 1, dtype=np.int64)
    count = 0
    for index, edge in enumerate(edges):
        first, step = (ends[index] - 1, -1) if edge & 1 else (starts[index] + 0, 1)
        piece_count = ends[index] - starts[index] - 1
        start, end = 0.0, float(piece_count)
        if index == 0:
            start = _locate_cut(points, first, step, piece_count, start_fraction)
        if index == len(edges) - 1:
            end = _locate_cut(points, first, step, piece_count, end_fraction)
        for number in range(int(start), int(np.ceil(end)) + 1):
            position = min(max(number, start), end)
            before, after = first + step * int(position), first + step * int(np.ceil(position))
            for axis in range(2):
                span = vertices[after, axis] - vertices[before, axis]
                line[count, axis] = vertices[before, axis] + round(span * (position % 1))
            previous = count - 1
            if (
                not count
                or line[count, 0] != line[previous, 0]
                or line[count, 1] != line[previous, 1]
            ):
                count += 1
        boundaries[index + 1] = count - 1
    return line[:count], boundaries


@njit(nogil=True, cache=True)
def _locate_cut(
    points: FloatArray, first: int, step: int, piece_count: int, fraction: float
) -> float:
    """Return the position of fraction as a vertex number: 2.5 is midway from vertex 2 to 3."""
    distances_m = np.zeros(piece_count + 1)
    for piece in range(piece_count):
        before, after = points[first + step * piece], points[first + step * (piece + 1)]
        piece_m = np.hypot(after[0] - before[0], after[1] - before[1])
        distances_m[piece + 1] = distances_m[piece] + piece_m
    cut_m = fraction * distances_m[-1]
    piece = 0
    while distances_m[piece + 1] < cut_m:
        piece += 1
    behind_m, ahead_m = cut_m - distances_m[piece], distances_m[piece + 1] - cut_m
    if min(behind_m, ahead_m) < VERTEX_TOLERANCE_M:
        return float(piece if behind_m <= ahead_m else piece + 1)
    return float(piece + behind_m / (behind_m + ahead_m))
