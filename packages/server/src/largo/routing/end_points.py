"""Describes, for the driver, where the routes start and end."""

import numpy as np

from largo.arrays import IntArray
from largo.road_graph.polyline import encode_polyline
from largo.road_graph.projection import MICRODEGREES_PER_DEGREE
from largo.routing.arrival import Arrival
from largo.routing.departure import Departure
from largo.routing.obstacles import find_blocking_restriction
from largo.routing.router import Router
from largo.routing.schemas import ArrivalPoint, CandidateRoute, DeparturePoint
from largo.routing.search import Seeds
from largo.routing.walking import WalkTree, trace_walk
from largo.schemas import Position

WALKING_SPEED_M_PER_S = 1.25


def describe_departure(departure: Departure, route: CandidateRoute) -> DeparturePoint | None:
    """Return None if route starts where the driver is."""
    if departure.move_reason is None:
        return None
    lng, lat = route.steps[0].location
    return DeparturePoint(
        lat=lat,
        lng=lng,
        distance_m=round(departure.distance_m),
        reason=departure.move_reason,
        street_name=route.segments[0].street_name,
    )


def describe_arrival(
    router: Router,
    arrival: Arrival,
    route: CandidateRoute,
    destination: Position,
    destination_seeds: Seeds,
) -> ArrivalPoint:
    walk_geometry = restriction = None
    if arrival.walk_tree is not None:
        walk = _trace_walk(router, arrival.walk_tree, arrival.seeds, destination)
        walk_geometry = encode_polyline(walk)
        # The obstacle is on the way to the destination, or else on the way back from it.
        restriction = find_blocking_restriction(
            router, arrival.seeds, destination_seeds
        ) or find_blocking_restriction(router, destination_seeds, arrival.seeds)
    lng, lat = route.steps[-1].location
    return ArrivalPoint(
        lat=lat,
        lng=lng,
        kind="car_park" if arrival.car_park else "roadside" if arrival.walk_tree else "destination",
        name=arrival.car_park.name if arrival.car_park else route.segments[-1].street_name,
        walk_distance_m=round(arrival.walk_m),
        walk_duration_s=round(arrival.walk_m / WALKING_SPEED_M_PER_S),
        walk_geometry=walk_geometry,
        restriction=restriction,
    )


def _trace_walk(router: Router, tree: WalkTree, stop: Seeds, destination: Position) -> IntArray:
    edge = int(router.table.state_edges[stop.states[0]])
    vertices = trace_walk(router.graph, tree, edge, float(stop.fractions[0]))
    end = np.rint(np.array([destination.lng, destination.lat]) * MICRODEGREES_PER_DEGREE)
    return np.vstack([vertices, end.astype(np.int64)])
