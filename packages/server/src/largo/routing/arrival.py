"""Chooses where the routes end, and whether they need marginal roads."""

from collections.abc import Iterator
from dataclasses import dataclass

import numpy as np

from largo.arrays import IntArray
from largo.road_graph.network import CarPark
from largo.routing.costs import RELAXED, STRICT, CostFunction
from largo.routing.router import Router
from largo.routing.search import Path, Seeds, select_seeds
from largo.routing.snapping import ON_ROAD_DISTANCE_M
from largo.routing.stops import Stops, list_walking_stops
from largo.routing.trip_ends import TripEnd
from largo.routing.walking import WalkTree, find_walk_root

# A walk up to this length is preferred to any marginal road.
SHORT_WALK_M = 500
MAX_WALK_M = 1500
# A road serves a destination directly unless a footway is this much nearer, as above a cliff.
FRONTAGE_DISTANCE_M = 20


@dataclass(frozen=True)
class Arrival:
    # The cost function of the pass that found a route. Every candidate builds on it.
    cost_function: CostFunction
    # The usable approaches to the one point where every candidate ends.
    seeds: Seeds
    fastest_path: Path
    walk_m: float
    car_park: CarPark | None
    # None if the routes end at the destination.
    walk_tree: WalkTree | None


def choose_arrival(
    router: Router, sources: Seeds, destination: TripEnd, destination_stops: Stops, component: int
) -> Arrival | None:
    """Return the best stop that the vehicle can both reach and leave, or None if there is none."""
    passes = _list_passes(router, sources, destination, destination_stops)
    for cost_function, stops, max_walk_m in passes:
        is_usable = router.profile.flags[stops.seeds.states] & cost_function.forbidden_flags == 0
        indices = np.flatnonzero(is_usable & (stops.walks_m[stops.rows] <= max_walk_m))
        states = stops.seeds.states[indices]
        indices = indices[router.find_leavable_states(cost_function, states, sources, component)]
        path = router.find_path(cost_function, sources, select_seeds(stops.seeds, indices))
        if path is not None:
            return _build_arrival(router, cost_function, stops, indices, path)
    return None


def _list_passes(
    router: Router, sources: Seeds, destination: TripEnd, destination_stops: Stops
) -> Iterator[tuple[CostFunction, Stops, float]]:
    """Yield the cost function, the stops and the longest walk of each attempt, lazily."""
    yield STRICT, destination_stops, FRONTAGE_DISTANCE_M
    origin_segment = router.table.state_edges[sources.states[0]] >> 1
    root = find_walk_root(router.search_graph, destination.point, origin_segment)
    direct_m = min(root.distance_m[0] + FRONTAGE_DISTANCE_M, ON_ROAD_DISTANCE_M)
    if destination_stops.walks_m.max() > FRONTAGE_DISTANCE_M:
        yield STRICT, destination_stops, direct_m
    yield STRICT, list_walking_stops(router, root, SHORT_WALK_M), SHORT_WALK_M
    yield RELAXED, destination_stops, direct_m
    yield RELAXED, list_walking_stops(router, root, MAX_WALK_M), MAX_WALK_M


def _build_arrival(
    router: Router, cost_function: CostFunction, stops: Stops, indices: IntArray, path: Path
) -> Arrival:
    """indices are those of the stops' seeds that were the targets of path."""
    targets = select_seeds(stops.seeds, indices)
    approaches = _find_approaches(router, targets, path.target_index)
    row = stops.rows[indices[path.target_index]]
    return Arrival(
        cost_function=cost_function,
        seeds=select_seeds(targets, approaches),
        fastest_path=path._replace(target_index=int(approaches.searchsorted(path.target_index))),
        walk_m=stops.walks_m[row],
        car_park=stops.car_parks[row] if row < len(stops.car_parks) else None,
        walk_tree=stops.walk_tree,
    )


def _find_approaches(router: Router, targets: Seeds, index: int) -> IntArray:
    """Return the indices of the targets that lie at the same point as targets[index]."""
    edges, fractions = router.table.state_edges[targets.states], targets.fractions
    is_at_junction = (fractions == 0) | (fractions == 1)
    if is_at_junction[index]:
        junctions = router.graph.edge_end_junction[np.where(fractions == 0, edges ^ 1, edges)]
        return np.flatnonzero(is_at_junction & (junctions == junctions[index]))
    segment_fractions = np.where(edges & 1, 1 - fractions, fractions).round(9)
    is_on_segment = edges >> 1 == edges[index] >> 1
    return np.flatnonzero(is_on_segment & (segment_fractions == segment_fractions[index]))
