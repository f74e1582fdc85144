"""Merges segments into few polylines, for a map that draws each polyline as its own view."""

from itertools import pairwise
from typing import NamedTuple

import numpy as np
from numba import njit

from largo.arrays import IntArray
from largo.road_graph.graph import RoadGraph
from largo.road_graph.ranges import compute_offsets, expand_ranges


class Stroke(NamedTuple):
    # Consecutive edges.
    edges: IntArray
    length_m: float


class _Subgraph(NamedTuple):
    """Edges and junctions are numbered locally. Edge `e ^ 1` is the reverse of `e`."""

    start_junction: IntArray
    outgoing_offsets: IntArray
    outgoing_edges: IntArray


def merge_segments(graph: RoadGraph, segments: IntArray, may_retrace: bool) -> list[Stroke]:
    """Return strokes that together cover segments.

    With may_retrace, a stroke returns from each dead end, so connected segments form one stroke.
    Without it, each segment appears once.
    """
    if len(segments) == 0:
        return []
    edges = np.column_stack([2 * segments, 2 * segments + 1]).ravel()
    junctions = np.unique_inverse(graph.edge_start_junction[edges]).inverse_indices
    degrees = np.bincount(junctions)
    subgraph = _Subgraph(
        junctions, compute_offsets(junctions, len(degrees)), np.argsort(junctions, kind="stable")
    )
    # Some stroke must end at each junction of odd degree, so starting there wastes none.
    roots = np.argsort(degrees % 2 == 0, kind="stable")
    walk, stroke_starts = _walk_depth_first(subgraph, roots, may_retrace)
    walked_edges = edges[walk]
    lengths_m = np.add.reduceat(graph.segments.length_m[walked_edges >> 1], stroke_starts)
    ranges = pairwise([*stroke_starts.tolist(), len(walk)])
    return [
        Stroke(walked_edges[start:end], length_m)
        for (start, end), length_m in zip(ranges, lengths_m.tolist(), strict=True)
    ]


def build_stroke_vertices(
    graph: RoadGraph, strokes: list[IntArray], cell_microdegrees: int
) -> list[IntArray]:
    """Return the vertices of each stroke, less those in the same grid cell as the one before."""
    if not strokes:
        return []
    edges, offsets = np.concatenate(strokes), graph.network.vertex_offsets
    firsts, lasts = offsets[edges >> 1], offsets[(edges >> 1) + 1] - 1
    # A reversed edge is a range of negated indices, which ascends while the indices descend.
    edge_numbers, signed_indices = expand_ranges(
        np.where(edges & 1, -lasts, firsts), np.where(edges & 1, -firsts, lasts) + 1
    )
    vertices = graph.network.vertices.take(np.abs(signed_indices), axis=0)
    stroke_ends = edge_numbers.searchsorted(np.cumsum([len(stroke) for stroke in strokes]))

    cell_changes = np.diff(vertices // cell_microdegrees, axis=0)
    is_kept = np.append(True, (cell_changes[:, 0] | cell_changes[:, 1]) != 0)
    is_kept[stroke_ends - 1] = is_kept[stroke_ends[:-1]] = True
    kept = np.flatnonzero(is_kept)
    return np.split(vertices.take(kept, axis=0), kept.searchsorted(stroke_ends[:-1]))


@njit(nogil=True, cache=True)
def _walk_depth_first(
    subgraph: _Subgraph, roots: IntArray, may_retrace: bool
) -> tuple[IntArray, IntArray]:
    """Return the edges of all strokes in order, and the index at which each stroke starts."""
    is_drawn = np.zeros(len(subgraph.start_junction) // 2, dtype=np.bool_)
    next_rows = subgraph.outgoing_offsets[:-1].copy()
    walk = [0 for _ in range(0)]
    stroke_starts, stack, return_edges = walk.copy(), walk.copy(), walk.copy()
    for junction in roots:
        is_stroke_open = False
        while stack or next_rows[junction] < subgraph.outgoing_offsets[junction + 1]:
            if next_rows[junction] == subgraph.outgoing_offsets[junction + 1]:
                edge = stack.pop() ^ 1
                return_edges.append(edge)
                is_stroke_open = may_retrace
            else:
                edge = subgraph.outgoing_edges[next_rows[junction]]
                next_rows[junction] += 1
                if is_drawn[edge >> 1]:
                    continue
                is_drawn[edge >> 1] = True
                if is_stroke_open:
                    walk.extend(return_edges)
                else:
                    stroke_starts.append(len(walk))
                is_stroke_open = True
                return_edges.clear()
                walk.append(edge)
                stack.append(edge)
            junction = subgraph.start_junction[edge ^ 1]
    return np.array(walk), np.array(stroke_starts)
