"""Lists the maneuvers of a route, from departure to arrival."""

from dataclasses import dataclass, replace
from itertools import pairwise

import numpy as np

from largo.road_graph.graph import RoadGraph
from largo.routing.path import RoutePath
from largo.routing.steps.junctions import Maneuver, classify_junctions, collect_junction_arms
from largo.routing.steps.roundabouts import find_roundabout_exits

TURNS = {Maneuver.TURN_LEFT, Maneuver.TURN_RIGHT, Maneuver.SHARP_LEFT, Maneuver.SHARP_RIGHT}
LEFT_FORKS = {Maneuver.KEEP_LEFT, Maneuver.SLIGHT_LEFT}
RIGHT_FORKS = {Maneuver.KEEP_RIGHT, Maneuver.SLIGHT_RIGHT}
FORKS = LEFT_FORKS | RIGHT_FORKS
# A fork this close to a roundabout, or to another fork, is a lane of the same junction.
MAX_LANE_LENGTH_M = 25
# Two turns that reverse the direction within this distance cross a central reservation.
MAX_U_TURN_LENGTH_M = 25
MIN_U_TURN_DEG = 155
# Two turns that cancel within this distance are one staggered crossroads.
MAX_STAGGER_LENGTH_M = 10
MAX_STAGGER_DEG = 25
# An unnamed link or crossing takes the name of the street that follows within this distance.
NAME_LOOKAHEAD_M = 60


@dataclass(slots=True)
class ManeuverPoint:
    maneuver: Maneuver
    # The maneuver is at the start of this edge of the route.
    edge_index: int
    along_m: float
    angle_deg: float = 0
    street_name: str | None = None
    previous_street_name: str | None = None
    exit_number: int | None = None
    # The number of vertices from the entry of a roundabout to its exit.
    exit_idx_offset: int = 0


def find_maneuver_points(graph: RoadGraph, path: RoutePath) -> list[ManeuverPoint]:
    arms = collect_junction_arms(graph, path.edges)
    maneuvers = classify_junctions(arms)
    roundabout_exits = find_roundabout_exits(arms)
    street_names = graph.segments.street_name[path.edges >> 1].tolist()
    distances_m = [0.0, *np.cumsum(path.lengths_m).tolist()]

    points = [ManeuverPoint(Maneuver.DEPART, 0, 0, street_name=street_names[0])]
    edge_indices = (np.flatnonzero(maneuvers) + 1).tolist()
    for edge_index, end_index in pairwise([*edge_indices, len(path.edges)]):
        junction = edge_index - 1
        point = ManeuverPoint(
            Maneuver(int(maneuvers[junction])),
            edge_index,
            distances_m[edge_index],
            angle_deg=float(arms.angle_deg[arms.exit_arm[junction]]),
            previous_street_name=street_names[edge_index - 1],
        )
        if point.maneuver is Maneuver.ROUNDABOUT:
            junction, point.exit_number = roundabout_exits.get(junction, (junction, None))
            entry_idx, exit_idx = path.vertex_indices[[edge_index, junction + 1]].tolist()
            point.exit_idx_offset = exit_idx - entry_idx
        point.street_name = _find_street_name(street_names, distances_m, junction + 1, end_index)
        merged_point = _merge_points(points[-1], point)
        if merged_point:
            points[-1] = merged_point
        else:
            points.append(point)
    return [*points, ManeuverPoint(Maneuver.ARRIVE, len(path.edges), distances_m[-1])]


def _find_street_name(
    street_names: list[str | None], distances_m: list[float], start_index: int, end_index: int
) -> str | None:
    for index in range(start_index, end_index):
        if distances_m[index] - distances_m[start_index] > NAME_LOOKAHEAD_M:
            break
        if street_names[index]:
            return street_names[index]
    return None


def _merge_points(first: ManeuverPoint, second: ManeuverPoint) -> ManeuverPoint | None:
    """Return the single maneuver that a driver sees in two adjacent ones, if there is one."""
    if first.maneuver in FORKS and second.along_m - first.along_m <= MAX_LANE_LENGTH_M:
        return _merge_fork(first, second)
    if first.maneuver in TURNS and second.maneuver in TURNS:
        return _merge_turns(first, second)
    return None


def _merge_fork(fork: ManeuverPoint, next_point: ManeuverPoint) -> ManeuverPoint | None:
    if next_point.maneuver is Maneuver.ROUNDABOUT:
        return replace(next_point, previous_street_name=fork.previous_street_name)
    maneuvers = {fork.maneuver, next_point.maneuver}
    if maneuvers <= LEFT_FORKS or maneuvers <= RIGHT_FORKS:
        return replace(fork, street_name=next_point.street_name)
    return None


def _merge_turns(first: ManeuverPoint, second: ManeuverPoint) -> ManeuverPoint | None:
    length_m = second.along_m - first.along_m
    total_turn_deg = abs(first.angle_deg + second.angle_deg)
    # Between two different streets, the shape of a U-turn goes round a narrow block.
    returns_to_street = second.street_name == first.previous_street_name
    if length_m <= MAX_U_TURN_LENGTH_M and total_turn_deg >= MIN_U_TURN_DEG and returns_to_street:
        return replace(first, maneuver=Maneuver.U_TURN, street_name=second.street_name)
    if length_m <= MAX_STAGGER_LENGTH_M and total_turn_deg <= MAX_STAGGER_DEG:
        return replace(first, maneuver=Maneuver.CONTINUE, street_name=second.street_name)
    return None
