"""Matching of a route that consists of the network's own vertices, apart from its two ends."""

from typing import NamedTuple

import numpy as np
from numba import njit

from largo.arrays import BoolArray, IntArray
from largo.road_graph.graph import RoadGraph
from largo.scoring.matching.route_match import RouteMatch
from largo.scoring.route_line import RouteLine

# An end of a route is a point on a road, rounded to microdegrees.
END_TOLERANCE_MICRODEGREES = 1.5
START_SEARCH_RADIUS_M = 0.5
MISMATCH = -1
NO_PARENT = -1


class _Topology(NamedTuple):
    vertices: IntArray
    vertex_offsets: IntArray
    edge_end_junction: IntArray
    outgoing_offsets: IntArray
    outgoing_edges: IntArray
    is_edge_usable: BoolArray


def match_exactly(
    graph: RoadGraph, line: RouteLine, is_edge_usable: BoolArray
) -> RouteMatch | None:
    """Return connected usable edges whose vertices are those of line, or None if there are none."""
    topology = _Topology(
        graph.network.vertices,
        graph.network.vertex_offsets,
        graph.edge_end_junction,
        graph.outgoing_offsets,
        graph.outgoing_edges,
        is_edge_usable,
    )
    start_point = graph.projection.project_vertices(line.vertices[:1])
    nearby = graph.spatial_index.find_nearby_points(start_point, START_SEARCH_RADIUS_M)
    edges, end_indices = _walk_route(topology, line.vertices, nearby.segment)
    if len(edges) == 0:
        return None
    vertex_indices = np.append(0, end_indices)
    return RouteMatch(edges, vertex_indices, line.distances_m[vertex_indices])


@njit(nogil=True, cache=True)
def _walk_route(
    topology: _Topology, route: IntArray, start_segments: IntArray
) -> tuple[IntArray, IntArray]:
    """Return the edges, and the index in route at which each ends.

    The walk is breadth-first because roads that overlap, such as two decks, both match at first.
    """
    queue = _list_first_edges(topology, route, start_segments)
    visited = set()
    position = 0
    while position < len(queue):
        edge, index, _ = queue[position]
        if index == len(route) - 1:
            return _trace_parents(queue, position)
        junction = int(topology.edge_end_junction[edge])
        if (junction, index) not in visited:
            visited.add((junction, index))
            start, end = topology.outgoing_offsets[junction : junction + 2]
            for next_edge in topology.outgoing_edges[start:end].astype(np.int64):
                end_index = _follow_edge(topology, next_edge, 0, route, index)
                if end_index != MISMATCH:
                    queue.append((next_edge, end_index, position))
        position += 1
    return _trace_parents(queue, NO_PARENT)


@njit(nogil=True, cache=True)
def _list_first_edges(
    topology: _Topology, route: IntArray, start_segments: IntArray
) -> list[tuple[int, int, int]]:
    """Return a queue entry (edge, end index, parent) for each edge on which route can start."""
    entries = []
    for segment in start_segments:
        for edge in (2 * segment, 2 * segment + 1):
            vertices = _get_edge_vertices(topology, edge)
            for step in range(len(vertices) - 1):
                if _lies_between(route[0], vertices[step], vertices[step + 1]):
                    end_index = _follow_edge(topology, edge, step, route, 0)
                    if end_index != MISMATCH:
                        entries.append((edge, end_index, NO_PARENT))
    return entries


@njit(nogil=True, cache=True)
def _follow_edge(topology: _Topology, edge: int, step: int, route: IntArray, index: int) -> int:
    """Return the index at which route, on that step of edge at index, leaves edge or ends."""
    if not topology.is_edge_usable[edge]:
        return MISMATCH
    for vertex in _get_edge_vertices(topology, edge)[step + 1 :]:
        index += 1
        if index == len(route) - 1:
            return index if _lies_between(route[index], route[index - 1], vertex) else MISMATCH
        if route[index, 0] != vertex[0] or route[index, 1] != vertex[1]:
            return MISMATCH
    return index


@njit(nogil=True, cache=True)
def _get_edge_vertices(topology: _Topology, edge: int) -> IntArray:
    start, end = topology.vertex_offsets[edge >> 1], topology.vertex_offsets[(edge >> 1) + 1]
    return topology.vertices[start:end][:: -1 if edge & 1 else 1]


@njit(nogil=True, cache=True)
def _lies_between(vertex: IntArray, start: IntArray, end: IntArray) -> bool:
    step_x, step_y = float(end[0] - start[0]), float(end[1] - start[1])
    to_x, to_y = float(vertex[0] - start[0]), float(vertex[1] - start[1])
    share = min(max((to_x * step_x + to_y * step_y) / max(step_x**2 + step_y**2, 1.0), 0.0), 1.0)
    return bool(
        np.hypot(to_x - share * step_x, to_y - share * step_y) <= END_TOLERANCE_MICRODEGREES
    )


@njit(nogil=True, cache=True)
def _trace_parents(queue: list[tuple[int, int, int]], position: int) -> tuple[IntArray, IntArray]:
    edges, end_indices = [], []
    while position != NO_PARENT:
        edge, end_index, position = queue[position]
        edges.append(edge)
        end_indices.append(end_index)
    return np.array(edges[::-1]), np.array(end_indices[::-1])
