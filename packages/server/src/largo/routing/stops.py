"""Lists the points where a route may end, with what each costs the driver on foot."""

from dataclasses import dataclass

import numpy as np

from largo.arrays import FloatArray, IntArray
from largo.road_graph.network import CarPark
from largo.road_graph.ranges import expand_ranges
from largo.road_graph.spatial_index import NearbyPoints
from largo.routing.router import Router
from largo.routing.search import Seeds
from largo.routing.snapping import EdgePoints, list_edge_points, select_points
from largo.routing.trip_ends import TripEnd, widen_end
from largo.routing.walking import WalkTree, build_walk_tree, measure_walks_m
from largo.scoring.fit import Fit, classify_rule

# The driver gives five minutes of driving for 100 m less to walk.
WALK_COST_S_PER_M = 3.0
# A road that is this much further than the nearest one serves the destination equally.
FRONTAGE_TOLERANCE_M = 3.0
# The walk from a car park counts in part, since a vehicle can be left there.
CAR_PARK_WALK_SHARE = 0.25
MAX_CAR_PARK_DISCOUNT_M = 300


@dataclass(frozen=True)
class Stops:
    seeds: Seeds
    # Per seed: an index of walks_m, and of car_parks if it is within that list.
    rows: IntArray
    walks_m: FloatArray
    car_parks: list[CarPark]
    # None for stops at the destination itself.
    walk_tree: WalkTree | None


def list_destination_stops(router: Router, destination: TripEnd, component: int) -> Stops | None:
    """Return the stops on the nearest surface road, whether the vehicle may use it or not."""
    search_graph = router.search_graph
    end: TripEnd | None = destination
    while end is not None:
        segments, distances_m = end.roads.segment, end.roads.distance_m
        is_eligible = search_graph.driving_components[segments] == component
        is_eligible &= search_graph.allows_stop[segments]
        if is_eligible.any():
            is_eligible &= distances_m <= distances_m[is_eligible.argmax()] + FRONTAGE_TOLERANCE_M
            roads = select_points(end.roads, is_eligible)
            costs_s = roads.distance_m * WALK_COST_S_PER_M
            seeds, rows = router.build_seeds(list_edge_points(roads), costs_s)
            return Stops(seeds, rows, roads.distance_m, [], None)
        end = widen_end(search_graph, end)
    return None


def list_walking_stops(router: Router, root: NearbyPoints, max_walk_m: float) -> Stops:
    """Return the car parks that fit, root itself, and the junctions within a walk of root."""
    tree = build_walk_tree(router.search_graph, root, max_walk_m)
    car_parks, car_park_points, car_park_walks_m = _list_car_parks(router, tree)
    root_row = len(car_parks)
    root_points = list_edge_points(root)
    junction_points = _list_junction_points(router, tree.junctions)
    groups = (
        list_edge_points(car_park_points),
        root_points._replace(rows=root_points.rows + root_row),
        junction_points._replace(rows=junction_points.rows + root_row + 1),
    )
    points = EdgePoints._make(map(np.concatenate, zip(*groups, strict=True)))

    walks_m = np.concatenate([car_park_walks_m, root.distance_m, tree.distances_m])
    counted_m = walks_m.copy()
    discounts_m = car_park_walks_m * (1 - CAR_PARK_WALK_SHARE)
    counted_m[:root_row] -= np.minimum(discounts_m, MAX_CAR_PARK_DISCOUNT_M)
    seeds, rows = router.build_seeds(points, counted_m * WALK_COST_S_PER_M)
    return Stops(seeds, rows, walks_m, car_parks, tree)


def _list_junction_points(router: Router, junctions: IntArray) -> EdgePoints:
    """Return the end of every edge that leads to one of junctions and allows a stop."""
    graph = router.graph
    offsets = graph.outgoing_offsets
    rows, slots = expand_ranges(offsets[junctions], offsets[junctions + 1])
    edges = graph.outgoing_edges[slots] ^ 1
    is_stop = (
        router.search_graph.allows_stop[edges >> 1] & ~graph.segments.is_roundabout[edges >> 1]
    )
    return EdgePoints(rows[is_stop], edges[is_stop], np.ones(is_stop.sum()))


def _list_car_parks(
    router: Router, tree: WalkTree
) -> tuple[list[CarPark], NearbyPoints, FloatArray]:
    """Return the car parks of tree that admit the vehicle, their road points and their walks."""
    graph, points = router.graph, router.search_graph.car_park_points
    ends = graph.edge_end_junction.reshape(-1, 2)[points.segment]
    points = select_points(points, np.flatnonzero(np.isin(ends, tree.junctions).any(axis=1)))
    car_parks = [graph.network.car_parks[index] for index in points.query_index.tolist()]
    rows = [row for row, car_park in enumerate(car_parks) if _admits_vehicle(router, car_park)]
    points = select_points(points, np.array(rows, dtype=np.int64))
    walks_m = measure_walks_m(graph, tree, points.segment, points.fraction).min(axis=1)
    return [car_parks[row] for row in rows], points, walks_m


def _admits_vehicle(router: Router, car_park: CarPark) -> bool:
    return all(
        classify_rule(rule, router.vehicle, router.context.model) <= Fit.DESTINATION_ONLY
        for rule in car_park.rules
    )
