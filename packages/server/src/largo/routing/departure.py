"""Chooses where a route starts, and how it leaves a closed zone or a marginal road."""

from dataclasses import dataclass

import numpy as np

from largo.arrays import FloatArray
from largo.road_graph.projection import compute_bearing_changes_deg, compute_bearings_deg
from largo.road_graph.spatial_index import NearbyPoints
from largo.routing import costs
from largo.routing.exits import EXIT_COST_FACTOR, RESTRICTED, ExitFinder, Start
from largo.routing.router import Router
from largo.routing.schemas import MoveReason
from largo.routing.search import Seeds
from largo.routing.snapping import ON_ROAD_DISTANCE_M, SNAP_RADII_M, orient_fraction
from largo.routing.trip_ends import TripEnd, widen_end
from largo.routing.turn_table import NO_STATE

# A road's rank is its distance plus these penalties. The lowest rank is where the driver is.
HEADING_TOLERANCE_DEG = 30
HEADING_PENALTY_M = 30
TUNNEL_PENALTY_M = 50
# Roads whose ranks differ by less meet at the origin, and a route may start on any of them.
RANK_TOLERANCE_M = 1.0
# A position is no more accurate than this, so a shorter move of the start is not reported.
POSITION_TOLERANCE_M = 5.0
# A route starts against the heading only if driving on leads nowhere, or far into a restriction.
AGAINST_HEADING_COST_S = 3600.0
# A pinch may lie on either side of the driver, so no route starts on its road.
NO_START_FLAGS = costs.BLOCKED | costs.BARRIER | costs.PINCHED


@dataclass(frozen=True)
class Departure:
    starts: list[Start]
    # One per start, on its last state.
    seeds: Seeds
    distance_m: float
    move_reason: MoveReason | None


def choose_departure(
    router: Router, origin: TripEnd, heading_deg: float | None, component: int
) -> Departure | None:
    """Return the starts on the best-ranked road that the vehicle can drive away from."""
    end: TripEnd | None = origin
    exit_finder = ExitFinder(router, router.get_enclave_limit(component))
    while end is not None:
        if departure := _choose_within_radius(router, end, heading_deg, component, exit_finder):
            return departure
        end = widen_end(router.search_graph, end)
    return None


def _choose_within_radius(
    router: Router,
    end: TripEnd,
    heading_deg: float | None,
    component: int,
    exit_finder: ExitFinder,
) -> Departure | None:
    roads = end.roads
    mismatches_deg = _measure_heading_mismatches_deg(router, roads, heading_deg)
    ranks_m = _rank_roads_m(router, roads, mismatches_deg, heading_deg is not None)
    rows = ranks_m.argsort(kind="stable")
    # A road beyond the radius could beat a higher rank.
    max_rank_m = end.radius_m if end.radius_m < SNAP_RADII_M[-1] else np.inf
    starts: list[Start] = []
    for row in rows[router.search_graph.driving_components[roads.segment[rows]] == component]:
        if ranks_m[row] > max_rank_m:
            break
        on_road = _list_road_starts(router, roads, row, mismatches_deg[row])
        is_best_ranked = ranks_m[row] <= ranks_m[rows[0]] + RANK_TOLERANCE_M
        is_driver_on_road = is_best_ranked and not _is_start_moved(roads, rows[0], row)
        on_road = exit_finder.add_exits(on_road, may_pass_pinch=is_driver_on_road)
        if on_road and not starts:
            chosen_row, max_rank_m = row, ranks_m[row] + RANK_TOLERANCE_M
        starts += on_road
    if not starts:
        return None
    starts = exit_finder.select_least_restricted(starts)
    reason = _find_move_reason(router, roads, rows[0], chosen_row)
    return Departure(starts, _build_seeds(starts), roads.distance_m[chosen_row], reason)


def _measure_heading_mismatches_deg(
    router: Router, roads: NearbyPoints, heading_deg: float | None
) -> FloatArray:
    """Return, per road, the angle from the heading to its forward and to its backward edge."""
    if heading_deg is None:
        return np.zeros((len(roads.segment), 2))
    points = router.graph.points
    bearings_deg = compute_bearings_deg(points[roads.vertex + 1] - points[roads.vertex])
    forward_deg = np.abs(compute_bearing_changes_deg(heading_deg, bearings_deg))
    return np.column_stack([forward_deg, 180 - forward_deg])


def _rank_roads_m(
    router: Router, roads: NearbyPoints, mismatches_deg: FloatArray, has_heading: bool
) -> FloatArray:
    if has_heading:
        is_allowed = router.graph.is_edge_allowed.reshape(-1, 2)[roads.segment]
        mismatch_deg = np.where(is_allowed, mismatches_deg, 180).min(axis=1)
        penalties_m = np.interp(mismatch_deg, [HEADING_TOLERANCE_DEG, 90], [0, HEADING_PENALTY_M])
    else:
        penalties_m = router.graph.segments.is_tunnel[roads.segment] * float(TUNNEL_PENALTY_M)
    ranks_m: FloatArray = roads.distance_m + penalties_m
    return ranks_m


def _list_road_starts(
    router: Router, roads: NearbyPoints, row: int, mismatches_deg: FloatArray
) -> list[Start]:
    """Return a start for each passable direction. An avoided road is left backwards."""
    starts = []
    for side, state in enumerate(_get_segment_states(router, roads.segment[row])):
        if state == NO_STATE or router.profile.flags[state] & NO_START_FLAGS:
            continue
        flags = router.profile.flags[state]
        if flags & costs.AVOIDED and mismatches_deg[side] < mismatches_deg[1 - side]:
            continue
        fraction = orient_fraction(side, roads.fraction[row])
        cost = AGAINST_HEADING_COST_S if mismatches_deg[side] > 90 else 0.0
        if flags & RESTRICTED:
            cost += EXIT_COST_FACTOR * (1 - fraction) * float(router.profile.durations_s[state])
        starts.append(Start([state], fraction, cost))
    return starts


def _is_start_moved(roads: NearbyPoints, best_row: int, row: int) -> bool:
    return bool(roads.distance_m[row] > roads.distance_m[best_row] + POSITION_TOLERANCE_M)


def _find_move_reason(
    router: Router, roads: NearbyPoints, best_row: int, chosen_row: int
) -> MoveReason | None:
    if not _is_start_moved(roads, best_row, chosen_row):
        return "off_road" if roads.distance_m[chosen_row] > ON_ROAD_DISTANCE_M else None
    is_blocked = any(
        state != NO_STATE and router.profile.flags[state] & costs.IMPASSABLE
        for state in _get_segment_states(router, roads.segment[best_row])
    )
    return "blocked_road" if is_blocked else "disconnected_road"


def _get_segment_states(router: Router, segment: int) -> list[int]:
    states: list[int] = router.table.edge_first_states[2 * segment : 2 * segment + 2].tolist()
    return states


def _build_seeds(starts: list[Start]) -> Seeds:
    return Seeds(
        np.array([start.states[-1] for start in starts]),
        np.array([start.fraction if len(start.states) == 1 else 0.0 for start in starts]),
        np.array([start.cost for start in starts]),
    )
