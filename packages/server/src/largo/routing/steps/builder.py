"""Builds the turn-by-turn steps of a route."""

import numpy as np

from largo.arrays import FloatArray
from largo.road_graph.graph import RoadGraph
from largo.road_graph.projection import MICRODEGREES_PER_DEGREE, compute_bearings_deg
from largo.routing.path import RoutePath
from largo.routing.schemas import Step
from largo.routing.steps.instructions import (
    PHRASES,
    combine_instructions,
    format_departure,
    format_instruction,
)
from largo.routing.steps.maneuver_points import find_maneuver_points
from largo.schemas import Language

# A maneuver that follows within either limit leaves no time for a prompt of its own.
CLOSE_MANEUVER_DISTANCE_M = 50
CLOSE_MANEUVER_DURATION_S = 8


def build_steps(graph: RoadGraph, path: RoutePath, language: Language) -> list[Step]:
    phrases = PHRASES[language]
    points = find_maneuver_points(graph, path)
    instructions = [
        format_departure(points[0], _compute_departure_bearing_deg(graph, path), phrases),
        *(format_instruction(point, phrases) for point in points[1:]),
    ]

    # The arrival is listed twice, which gives its step a length and a duration of 0.
    edge_indices = [*(point.edge_index for point in points), len(path.edges)]
    distances_m = _sum_per_step(path.lengths_m, edge_indices)
    durations_s = _sum_per_step(path.durations_s, edge_indices)
    geometry_indices = path.vertex_indices[edge_indices].tolist()
    locations = (path.vertices[geometry_indices] / MICRODEGREES_PER_DEGREE).tolist()

    steps = []
    for index, point in enumerate(points):
        is_next_close = index + 1 < len(points) and (
            distances_m[index] <= CLOSE_MANEUVER_DISTANCE_M
            or durations_s[index] <= CLOSE_MANEUVER_DURATION_S
        )
        steps.append(
            Step(
                instruction=instructions[index],
                combined_instruction=(
                    combine_instructions(instructions[index], instructions[index + 1], phrases)
                    if is_next_close
                    else None
                ),
                distance_m=distances_m[index],
                duration_s=durations_s[index],
                maneuver_type=point.maneuver.name.lower(),
                location=locations[index],
                geometry_idx=geometry_indices[index],
                street_name=point.street_name,
                exit_number=point.exit_number,
                exit_idx_offset=point.exit_idx_offset,
            )
        )
    return steps


def _sum_per_step(edge_values: FloatArray, edge_indices: list[int]) -> list[int]:
    """Round the running total, not each step, so that the steps add up to the route."""
    totals = np.concatenate([[0], np.cumsum(edge_values)])[edge_indices].round().astype(int)
    sums: list[int] = (totals[1:] - totals[:-1]).tolist()
    return sums


def _compute_departure_bearing_deg(graph: RoadGraph, path: RoutePath) -> float:
    start_point, next_point = graph.projection.project_vertices(path.vertices[:2])
    return float(compute_bearings_deg(next_point - start_point))
