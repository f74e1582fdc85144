"""Builds the steps of a given path, with no search."""

import numpy as np
import shapely

from largo.road_graph.graph import RoadGraph
from largo.routing.path import RoutePath
from largo.routing.steps.builder import build_steps
from tests.builders import build_network, build_position

SPEED_MPS = 10


def build_steps_along(document, points, language="en"):
    """Drive through points, which start and end at junctions and omit no vertex of a way."""
    graph = RoadGraph(build_network(document))
    positions = [build_position(point) for point in points]
    line = shapely.LineString(
        [graph.projection.project_position(position.lng, position.lat) for position in positions]
    )
    edges = find_edges_along(graph, line)
    edge_vertices = [graph.get_edge_vertices(edge) for edge in edges]
    lengths_m = graph.segments.length_m[edges >> 1]
    path = RoutePath(
        edges=edges,
        lengths_m=lengths_m,
        durations_s=lengths_m / SPEED_MPS,
        vertices=np.concatenate([edge_vertices[0][:1], *(part[1:] for part in edge_vertices)]),
        vertex_indices=np.cumsum([0, *(len(part) - 1 for part in edge_vertices)]),
    )
    return build_steps(graph, path, language)


def find_edges_along(graph, line):
    edges_by_distance = {}
    for edge in range(graph.edge_count):
        edge_points = graph.projection.project_vertices(graph.get_edge_vertices(edge))
        start_m, end_m = shapely.line_locate_point(line, shapely.points(edge_points[[0, -1]]))
        if start_m < end_m and line.buffer(0.5).contains(shapely.LineString(edge_points)):
            edges_by_distance[start_m] = edge
    return np.array([edge for _, edge in sorted(edges_by_distance.items())], dtype=np.int32)


def list_instructions(document, points, language="en"):
    """Return the instructions between the departure and the arrival."""
    return [step.instruction for step in build_steps_along(document, points, language)[1:-1]]
