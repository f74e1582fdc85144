"""Compiles the scorer's Numba functions, so that no request waits for the compiler."""

import numpy as np

from largo.road_graph.graph import RoadGraph
from largo.road_graph.polyline import decode_polyline, encode_polyline
from largo.scoring.matching.exact import match_exactly
from largo.scoring.matching.tolerant import match_tolerantly
from largo.scoring.route_line import measure_line
from largo.scoring.strokes import build_stroke_vertices, merge_segments


def compile_scorer(graph: RoadGraph) -> None:
    line = measure_line(decode_polyline(encode_polyline(graph.get_edge_vertices(0))))
    match_exactly(graph, line, graph.is_edge_allowed)
    match_tolerantly(graph, line)
    (stroke,) = merge_segments(graph, np.array([0]), may_retrace=True)
    build_stroke_vertices(graph, [stroke.edges], cell_microdegrees=1)
