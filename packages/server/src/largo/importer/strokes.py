"""Strokes: chains of segments that form one continuous road across way ends and junctions."""

import numpy as np

from largo.arrays import BoolArray, FloatArray, IntArray
from largo.importer.polylines import Polylines, Samples
from largo.importer.segment_graph import SegmentGraph
from largo.road_graph.network import RoadClass
from largo.road_graph.projection import compute_bearing_changes_deg, compute_bearings_deg
from largo.road_graph.ranges import expand_ranges

# A sharper change of direction at a junction is a turn, and not a bend.
MAX_DEFLECTION_DEG = 50
_BEARING_DISTANCE_M = 5.0
_NO_EDGE = -1


class Strokes:
    """Every segment belongs to one stroke, and each stroke is one line of `lines`."""

    def __init__(self, graph: SegmentGraph) -> None:
        edges, stroke_offsets = _chain_edges(_find_successors(graph))
        segments, is_reversed = edges >> 1, (edges & 1).astype(bool)
        starts, ends = graph.offsets[segments], graph.offsets[segments + 1]
        rows, vertices = expand_ranges(starts, ends)
        vertices = np.where(is_reversed[rows], (starts + ends - 1)[rows] - vertices, vertices)
        vertex_offsets = np.concatenate([[0], np.cumsum(ends - starts)])
        self.lines = Polylines(graph.lines.points[vertices], vertex_offsets[stroke_offsets])

        segment_rows = np.argsort(segments)
        first_vertices = np.where(is_reversed, vertex_offsets[1:] - 1, vertex_offsets[:-1])
        self._stroke = np.searchsorted(stroke_offsets, segment_rows, side="right") - 1
        self._sign = np.where(is_reversed[segment_rows], -1.0, 1.0)
        self._start_m = (
            self.lines.chainages_m[first_vertices[segment_rows]]
            - self.lines.start_chainages_m[self._stroke]
        )

    def locate_samples(self, samples: Samples) -> tuple[IntArray, FloatArray]:
        """Return the stroke, and the distance along it, of samples on segments."""
        segment = samples.line
        distance_m = self._start_m[segment] + self._sign[segment] * samples.distance_m
        return self._stroke[segment], distance_m


def _find_successors(graph: SegmentGraph) -> IntArray:
    """Return the edge that continues each edge, where each is the other's best continuation."""
    from_edges, to_edges = graph.edge_pairs
    is_allowed = graph.is_edge_allowed
    is_traversable = (is_allowed[from_edges] & is_allowed[to_edges]) | (
        is_allowed[to_edges ^ 1] & is_allowed[from_edges ^ 1]
    )
    edge_class = np.repeat(graph.get_column("road_class", int), 2)
    is_roundabout = np.repeat(graph.get_column("is_roundabout", bool), 2)
    class_steps = edge_class[to_edges] - edge_class[from_edges]
    deflections_deg = _compute_deflections_deg(graph)
    is_continuous = _find_through_roads(graph, edge_class) | (deflections_deg <= MAX_DEFLECTION_DEG)
    is_continuous &= is_traversable & (is_roundabout[from_edges] == is_roundabout[to_edges])

    pairs = np.lexsort([deflections_deg, np.abs(class_steps)])
    pairs = pairs[is_continuous[pairs]]
    edges, best_rows = np.unique(from_edges[pairs], return_index=True)
    successors = np.full(len(edge_class), _NO_EDGE)
    successors[edges] = to_edges[pairs[best_rows]]
    is_mutual = successors[successors[edges] ^ 1] == edges ^ 1
    successors[edges[~is_mutual]] = _NO_EDGE
    return successors


def _find_through_roads(graph: SegmentGraph, edge_class: IntArray) -> BoolArray:
    """Return the edge pairs that are one road at any angle.

    Either no other road meets them, or only driveways and tracks join a two-way road.
    """
    from_edges, to_edges = graph.edge_pairs
    is_street = edge_class < RoadClass.SERVICE
    is_two_way_street = is_street & graph.is_edge_allowed.reshape(-1, 2).all(axis=1).repeat(2)
    exit_counts = np.bincount(from_edges)[from_edges]
    street_exit_counts = np.bincount(from_edges, weights=is_street[to_edges])[from_edges]
    is_through_road: BoolArray = (exit_counts == 1) | (
        (street_exit_counts == 1) & is_two_way_street[from_edges] & is_two_way_street[to_edges]
    )
    return is_through_road


def _compute_deflections_deg(graph: SegmentGraph) -> FloatArray:
    lines = graph.lines
    edges = np.arange(2 * len(lines.lengths_m))
    start_m = (edges & 1) * lines.lengths_m[edges >> 1]
    inner_m = start_m + np.where(edges & 1, -_BEARING_DISTANCE_M, _BEARING_DISTANCE_M)
    bearings_deg = compute_bearings_deg(lines.compute_chords(edges >> 1, start_m, inner_m))
    from_edges, to_edges = graph.edge_pairs
    arrivals_deg = bearings_deg[from_edges ^ 1] + 180
    return np.abs(compute_bearing_changes_deg(arrivals_deg, bearings_deg[to_edges]))


def _chain_edges(successors: IntArray) -> tuple[IntArray, IntArray]:
    """Return one edge of each segment in stroke order, and the offsets of the strokes."""
    next_edges = successors.tolist()
    is_visited = [False] * (len(next_edges) // 2)
    open_starts = (np.flatnonzero(successors == _NO_EDGE) ^ 1).tolist()
    chained_edges: list[int] = []
    offsets = [0]
    # Whatever the open strokes leave unvisited lies on a ring, which may start anywhere.
    for edge in (*open_starts, *range(0, len(next_edges), 2)):
        while edge != _NO_EDGE and not is_visited[edge >> 1]:
            is_visited[edge >> 1] = True
            chained_edges.append(edge)
            edge = next_edges[edge]
        if len(chained_edges) > offsets[-1]:
            offsets.append(len(chained_edges))
    return np.array(chained_edges), np.array(offsets)
