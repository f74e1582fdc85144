"""Merges segments into few polylines, for a map that draws each polyline as its own view."""

import math
from typing import NamedTuple

import numpy as np
from numba import njit

from largo.arrays import IntArray
from largo.road_graph.graph import RoadGraph

# Beyond every coordinate in microdegrees.
_NO_CELL = (2**31, 2**31)


class Stroke(NamedTuple):
    # Consecutive edges.
    edges: IntArray
    length_m: float


class _Subgraph(NamedTuple):
    """Edges and junctions are numbered locally. Edge `e ^ 1` is the reverse of `e`."""

    start_junction: IntArray
    outgoing_offsets: IntArray
    outgoing_edges: IntArray


def merge_segments(
    graph: RoadGraph, segments: IntArray, may_retrace: bool, max_count: int | None = None
) -> list[Stroke]:
    """Return strokes that together cover segments, or the max_count longest of them.

    With may_retrace, a stroke returns from each dead end, so connected segments form one stroke.
    Without it, each segment appears once.
    """
    if len(segments) == 0:
        return []
    edges = np.column_stack([2 * segments, 2 * segments + 1]).ravel()
    subgraph = _build_subgraph(graph.edge_start_junction[edges])
    # Some stroke must end at each junction of odd degree, so starting there wastes none.
    roots = np.argsort(np.diff(subgraph.outgoing_offsets) % 2 == 0, kind="stable")
    walk, offsets = _walk_depth_first(subgraph, roots, may_retrace)
    walked_edges = edges[walk]
    lengths_m = np.add.reduceat(graph.segments.length_m[walked_edges >> 1], offsets[:-1])
    return [
        Stroke(walked_edges[offsets[index] : offsets[index + 1]], float(lengths_m[index]))
        for index in np.argsort(-lengths_m, kind="stable")[:max_count].tolist()
    ]


def build_stroke_vertices(
    graph: RoadGraph, strokes: list[IntArray], cell_microdegrees: int
) -> list[IntArray]:
    """Return the vertices of each stroke, less those in the same grid cell as the one before."""
    if not strokes:
        return []
    edge_offsets = np.cumsum([0, *map(len, strokes)])
    vertices, vertex_offsets = graph.network.vertices, graph.network.vertex_offsets
    kept, ends = _select_vertices(
        vertices, vertex_offsets, np.concatenate(strokes), edge_offsets, cell_microdegrees
    )
    return np.split(vertices.take(kept, axis=0), ends[:-1])


def _build_subgraph(start_junctions: IntArray) -> _Subgraph:
    edge_count = len(start_junctions)
    # Sorting combined keys is several times faster than a stable argsort.
    keys = np.sort(start_junctions.astype(np.int64) << 32 | np.arange(edge_count))
    sorted_junctions, outgoing_edges = keys >> 32, keys & 0xFFFFFFFF
    is_first = np.diff(sorted_junctions, prepend=-1) != 0
    local_junctions = np.empty(edge_count, dtype=np.int64)
    local_junctions[outgoing_edges] = is_first.cumsum() - 1
    outgoing_offsets = np.append(np.flatnonzero(is_first), edge_count)
    return _Subgraph(local_junctions, outgoing_offsets, outgoing_edges)


@njit(nogil=True, cache=True)
def _select_vertices(
    vertices: IntArray,
    vertex_offsets: IntArray,
    edges: IntArray,
    edge_offsets: IntArray,
    cell_size: int,
) -> tuple[IntArray, IntArray]:
    """Return the indices of the vertices to keep, and where each stroke ends among them."""
    kept, ends = [], []
    for stroke in range(len(edge_offsets) - 1):
        last_row, previous_cell = edge_offsets[stroke + 1] - 1, _NO_CELL
        for row in range(edge_offsets[stroke], last_row + 1):
            segment = edges[row] >> 1
            first, last, step = vertex_offsets[segment], vertex_offsets[segment + 1] - 1, 1
            if edges[row] & 1:
                first, last, step = last, first, -1
            for vertex in range(first, last + step, step):
                lng, lat = vertices[vertex, 0], vertices[vertex, 1]
                # Faster than integer division, with the same result.
                cell = (math.floor(lng / cell_size), math.floor(lat / cell_size))
                if cell != previous_cell or (row == last_row and vertex == last):
                    kept.append(vertex)
                previous_cell = cell
        ends.append(len(kept))
    return np.array(kept), np.array(ends)


@njit(nogil=True, cache=True)
def _walk_depth_first(
    subgraph: _Subgraph, roots: IntArray, may_retrace: bool
) -> tuple[IntArray, IntArray]:
    """Return the edges of all strokes in order, and the offsets of the strokes."""
    start_junction, outgoing_offsets, outgoing_edges = subgraph
    is_drawn = np.zeros(len(start_junction) // 2, dtype=np.bool_)
    next_rows = outgoing_offsets[:-1].copy()
    walk, stack = np.empty_like(start_junction), np.empty_like(start_junction)
    # The edges that return from a dead end follow walk[:edge_count] until a new edge keeps them.
    edge_count = return_count = depth = 0
    offsets = []
    for junction in roots:
        is_stroke_open = False
        while depth or next_rows[junction] < outgoing_offsets[junction + 1]:
            if next_rows[junction] == outgoing_offsets[junction + 1]:
                depth -= 1
                edge = walk[edge_count + return_count] = stack[depth] ^ 1
                return_count += 1
                is_stroke_open = may_retrace
            else:
                edge = outgoing_edges[next_rows[junction]]
                next_rows[junction] += 1
                if is_drawn[edge >> 1]:
                    continue
                is_drawn[edge >> 1] = True
                if is_stroke_open:
                    edge_count += return_count
                else:
                    offsets.append(edge_count)
                is_stroke_open = True
                walk[edge_count] = stack[depth] = edge
                edge_count, return_count, depth = edge_count + 1, 0, depth + 1
            junction = start_junction[edge ^ 1]
    return walk[:edge_count], np.append(np.array(offsets), edge_count)
