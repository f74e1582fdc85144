"""Decides which maneuver, if any, a driver must be told about at each junction of a route."""

from enum import IntEnum, auto
from typing import NamedTuple

import numpy as np
from numba import njit

from largo.arrays import BoolArray, FloatArray, IntArray
from largo.road_graph.graph import RoadGraph
from largo.road_graph.network import RoadClass
from largo.road_graph.ranges import expand_ranges

SLIGHT_TURN_DEG = 20
TURN_DEG = 45
SHARP_TURN_DEG = 125
MAX_RAMP_DEG = 60
# An exit is obvious when every other exit turns at least this much more.
OBVIOUS_EXIT_MARGIN_DEG = 30
NO_ARM = -1


class Maneuver(IntEnum):
    """Except for NONE, the lower-case names are the API's maneuver types."""

    NONE = 0
    DEPART = auto()
    CONTINUE = auto()
    SLIGHT_LEFT = auto()
    SLIGHT_RIGHT = auto()
    TURN_LEFT = auto()
    TURN_RIGHT = auto()
    SHARP_LEFT = auto()
    SHARP_RIGHT = auto()
    U_TURN = auto()
    KEEP_LEFT = auto()
    KEEP_RIGHT = auto()
    RAMP_LEFT = auto()
    RAMP_RIGHT = auto()
    MERGE = auto()
    ROUNDABOUT = auto()
    ARRIVE = auto()


class JunctionArms(NamedTuple):
    """Every road at each junction of a route, whether or not the vehicle may use it.

    Junction `i` lies between route edges `i` and `i + 1`, and has the arms offsets[i] to
    offsets[i + 1].
    """

    # Per junction.
    offsets: IntArray
    entry_arm: IntArray
    exit_arm: IntArray
    # Per arm. An angle is relative to the direction of arrival; right is positive.
    angle_deg: FloatArray
    allows_exit: BoolArray
    road_class: IntArray
    street_id: IntArray
    is_link: BoolArray
    is_roundabout: BoolArray


def collect_junction_arms(graph: RoadGraph, route_edges: IntArray) -> JunctionArms:
    from_edges, to_edges = route_edges[:-1], route_edges[1:]
    junctions = graph.edge_end_junction[from_edges]
    junction_indices, rows = expand_ranges(
        graph.outgoing_offsets[junctions], graph.outgoing_offsets[junctions + 1]
    )
    edges = graph.outgoing_edges[rows]
    arrival_edges = from_edges[junction_indices]
    segment_indices = edges >> 1
    return JunctionArms(
        offsets=junction_indices.searchsorted(np.arange(len(route_edges))),
        entry_arm=np.flatnonzero(edges == arrival_edges ^ 1),
        exit_arm=np.flatnonzero(edges == to_edges[junction_indices]),
        angle_deg=graph.compute_turn_angles_deg(arrival_edges, edges),
        allows_exit=graph.is_edge_allowed[edges],
        road_class=graph.segments.road_class[segment_indices],
        street_id=graph.street_ids[segment_indices],
        is_link=graph.segments.is_link[segment_indices],
        is_roundabout=graph.segments.is_roundabout[segment_indices],
    )


@njit(cache=True, nogil=True)
def classify_junctions(arms: JunctionArms) -> IntArray:
    """Return the value of a Maneuver per junction."""
    maneuvers = np.zeros(len(arms.exit_arm), dtype=np.int8)
    # A roundabout is announced once, at its entry.
    is_roundabout_announced = False
    for junction, exit_arm in enumerate(arms.exit_arm):
        if not arms.is_roundabout[exit_arm]:
            if not is_roundabout_announced:
                maneuvers[junction] = _classify_junction(arms, junction).value
            is_roundabout_announced = False
        elif not arms.is_roundabout[arms.entry_arm[junction]]:
            maneuvers[junction] = Maneuver.ROUNDABOUT.value
            is_roundabout_announced = True
    return maneuvers


@njit(cache=True, nogil=True)
def _classify_junction(arms: JunctionArms, junction: int) -> Maneuver:
    entry_arm, exit_arm = arms.entry_arm[junction], arms.exit_arm[junction]
    if exit_arm == entry_arm:
        return Maneuver.U_TURN
    road_classes = arms.road_class[arms.offsets[junction] : arms.offsets[junction + 1]]
    if np.count_nonzero(road_classes != RoadClass.FOOTWAY.value) <= 2:
        return Maneuver.NONE

    angle_deg = arms.angle_deg[exit_arm]
    alternative_arm = _find_straightest_alternative(arms, junction)
    is_expressway = min(arms.road_class[entry_arm], arms.road_class[exit_arm]) <= RoadClass.TRUNK
    changes_link = arms.is_link[entry_arm] != arms.is_link[exit_arm]
    if is_expressway and changes_link and abs(angle_deg) < MAX_RAMP_DEG:
        is_fork = alternative_arm != NO_ARM and abs(arms.angle_deg[alternative_arm]) < MAX_RAMP_DEG
        if arms.is_link[exit_arm] and is_fork:
            return _classify_ramp(arms, exit_arm, alternative_arm)
        if arms.is_link[entry_arm] and arms.road_class[exit_arm] <= RoadClass.TRUNK:
            return Maneuver.MERGE

    if _is_obvious_exit(arms, entry_arm, exit_arm, alternative_arm):
        return Maneuver.NONE
    if abs(angle_deg) < TURN_DEG:
        return _classify_fork(angle_deg, arms.angle_deg[alternative_arm])
    return _classify_turn(angle_deg)


@njit(cache=True, nogil=True)
def _find_straightest_alternative(arms: JunctionArms, junction: int) -> int:
    """Return the exit that a driver would most easily take by mistake, or NO_ARM."""
    entry_arm, exit_arm = arms.entry_arm[junction], arms.exit_arm[junction]
    # Nobody mistakes a driveway or a track for a street.
    lowest_class = max(arms.road_class[exit_arm], RoadClass.LIVING_STREET.value)
    straightest_arm, smallest_angle_deg = NO_ARM, np.inf
    for arm in range(arms.offsets[junction], arms.offsets[junction + 1]):
        if arm in (entry_arm, exit_arm) or not arms.allows_exit[arm]:
            continue
        if arms.road_class[arm] <= lowest_class and abs(arms.angle_deg[arm]) < smallest_angle_deg:
            straightest_arm, smallest_angle_deg = arm, abs(arms.angle_deg[arm])
    return straightest_arm


@njit(cache=True, nogil=True)
def _is_obvious_exit(
    arms: JunctionArms, entry_arm: int, exit_arm: int, alternative_arm: int
) -> bool:
    """Return whether a driver who is told nothing would take exit_arm."""
    turn_deg = abs(arms.angle_deg[exit_arm])
    stays_on_street = arms.street_id[exit_arm] == arms.street_id[entry_arm]
    if turn_deg >= TURN_DEG and not stays_on_street:
        return False
    if alternative_arm == NO_ARM:
        return True
    margin_deg = abs(arms.angle_deg[alternative_arm]) - turn_deg
    if _is_more_important(arms, exit_arm, alternative_arm):
        return bool(margin_deg > (-OBVIOUS_EXIT_MARGIN_DEG if stays_on_street else 0))
    if stays_on_street and arms.street_id[alternative_arm] != arms.street_id[exit_arm]:
        return bool(margin_deg > OBVIOUS_EXIT_MARGIN_DEG / 2)
    return bool(margin_deg > OBVIOUS_EXIT_MARGIN_DEG)


@njit(cache=True, nogil=True)
def _is_more_important(arms: JunctionArms, arm: int, other_arm: int) -> bool:
    if arms.is_link[arm] or arms.is_link[other_arm]:
        return not arms.is_link[arm]
    is_major = arms.road_class[arm] <= RoadClass.TERTIARY
    return bool(is_major and arms.road_class[arm] < arms.road_class[other_arm])


@njit(cache=True, nogil=True)
def _classify_ramp(arms: JunctionArms, exit_arm: int, alternative_arm: int) -> Maneuver:
    is_right = arms.angle_deg[exit_arm] > arms.angle_deg[alternative_arm]
    # Where a road divides into two links, neither looks like a slip road.
    if arms.is_link[alternative_arm]:
        return Maneuver.KEEP_RIGHT if is_right else Maneuver.KEEP_LEFT
    return Maneuver.RAMP_RIGHT if is_right else Maneuver.RAMP_LEFT


@njit(cache=True, nogil=True)
def _classify_fork(angle_deg: float, alternative_angle_deg: float) -> Maneuver:
    is_right = angle_deg > alternative_angle_deg
    if abs(angle_deg) >= SLIGHT_TURN_DEG > abs(alternative_angle_deg):
        return Maneuver.SLIGHT_RIGHT if is_right else Maneuver.SLIGHT_LEFT
    return Maneuver.KEEP_RIGHT if is_right else Maneuver.KEEP_LEFT


@njit(cache=True, nogil=True)
def _classify_turn(angle_deg: float) -> Maneuver:
    if abs(angle_deg) >= SHARP_TURN_DEG:
        return Maneuver.SHARP_RIGHT if angle_deg > 0 else Maneuver.SHARP_LEFT
    return Maneuver.TURN_RIGHT if angle_deg > 0 else Maneuver.TURN_LEFT
