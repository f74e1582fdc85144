"""Matching of a line that runs within a few metres of the roads, with any vertex density."""

from itertools import pairwise

import numpy as np

from largo.arrays import FloatArray, IntArray
from largo.road_graph.graph import RoadGraph
from largo.road_graph.ranges import compute_offsets
from largo.scoring.matching.route_match import NO_EDGE, RouteMatch
from largo.scoring.matching.viterbi import Lattice, find_cheapest_states
from largo.scoring.route_line import RouteLine

SAMPLE_SPACING_M = 8.0
SEARCH_RADIUS_M = 10.0
# A sample costs its squared distance from the road, divided by this.
DISTANCE_SCALE_M = 4.0
OFF_ROAD_COST = SEARCH_RADIUS_M**2 / DISTANCE_SCALE_M
# Keeps a displaced line on its road rather than on the pavement or the opposite carriageway.
UNDRIVABLE_COST = 12.0


def match_tolerantly(graph: RoadGraph, line: RouteLine) -> RouteMatch:
    is_matchable = line.find_matchable_steps()
    run_bounds = [0, *(np.flatnonzero(np.diff(is_matchable)) + 1).tolist(), len(is_matchable)]
    runs = [
        _match_run(graph, line.vertices[start : end + 1], line.distances_m[start : end + 1])
        if is_matchable[start]
        else (np.array([NO_EDGE]), line.distances_m[[start]])
        for start, end in pairwise(run_bounds)
    ]
    edges, starts_m = map(np.concatenate, zip(*runs, strict=True))
    is_new_part = np.append(True, np.diff(edges) != 0)
    length_m = line.distances_m[-1]
    bounds_m = np.maximum.accumulate(np.append(starts_m[is_new_part], length_m)).clip(0, length_m)
    return RouteMatch(edges[is_new_part], _find_nearest_vertices(line, bounds_m), bounds_m)


def _match_run(
    graph: RoadGraph, vertices: IntArray, distances_m: FloatArray
) -> tuple[IntArray, FloatArray]:
    """Return edges, with repeats, and the distance along the line at which each starts."""
    sample_count = int((distances_m[-1] - distances_m[0]) / SAMPLE_SPACING_M) + 2
    samples_m, spacing_m = np.linspace(distances_m[0], distances_m[-1], sample_count, retstep=True)
    samples = np.column_stack([np.interp(samples_m, distances_m, axis) for axis in vertices.T])
    lattice = _build_lattice(graph, graph.projection.project_vertices(samples), float(spacing_m))

    states = find_cheapest_states(lattice)
    sample_indices = lattice.state_offsets.searchsorted(states, side="right") - 1
    starts_m = samples_m[sample_indices]
    # Two states of one sample meet at a junction, which lies a little before or after it.
    to_junction_m = lattice.remaining_m[states[:-1]] - lattice.driven_m[states[1:]]
    starts_m[1:] += np.where(np.diff(sample_indices) == 0, to_junction_m, 0)
    return lattice.edge[states], starts_m


def _build_lattice(graph: RoadGraph, points: FloatArray, spacing_m: float) -> Lattice:
    nearby = graph.spatial_index.find_nearby_points(points, SEARCH_RADIUS_M)
    edges = np.column_stack([2 * nearby.segment, 2 * nearby.segment + 1]).ravel()
    shares = np.column_stack([nearby.fraction, 1 - nearby.fraction]).clip(0, 1)
    driven_m = shares * graph.segments.length_m[nearby.segment, None]
    emission_costs = np.repeat(nearby.distance_m**2 / DISTANCE_SCALE_M, 2)
    emission_costs[~graph.is_edge_allowed[edges]] += UNDRIVABLE_COST

    road_offsets = 2 * compute_offsets(nearby.query_index, len(points))
    off_road = road_offsets[:-1]
    return Lattice(
        spacing_m=spacing_m,
        state_offsets=road_offsets + np.arange(len(road_offsets)),
        edge=np.insert(edges, off_road, NO_EDGE),
        start_junction=np.insert(graph.edge_start_junction[edges], off_road, 0),
        end_junction=np.insert(graph.edge_end_junction[edges], off_road, 0),
        driven_m=np.insert(driven_m.ravel(), off_road, 0),
        remaining_m=np.insert(driven_m[:, ::-1].ravel(), off_road, 0),
        emission_cost=np.insert(emission_costs, off_road, OFF_ROAD_COST),
    )


def _find_nearest_vertices(line: RouteLine, bounds_m: FloatArray) -> IntArray:
    last_index = len(line.vertices) - 1
    inner_indices = np.interp(bounds_m[1:-1], line.distances_m, np.arange(last_index + 1))
    return np.rint([0, *inner_indices, last_index]).astype(np.int64)
