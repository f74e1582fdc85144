"""Locates both ends of a request in one connected part of the road network."""

from dataclasses import dataclass

import numpy as np

from largo.arrays import FloatArray
from largo.road_graph.spatial_index import NearbyPoints
from largo.routing.search_graph import SearchGraph
from largo.routing.snapping import SNAP_RADII_M, find_road_points

# An end moves at most this far from its nearest road to reach another part of the network.
MAX_COMPONENT_GAP_M = 500


@dataclass(frozen=True)
class TripEnd:
    # In projected metres.
    point: FloatArray
    radius_m: float
    # Every drivable road within radius_m, nearest first. There is at least one.
    roads: NearbyPoints


def locate_end(search_graph: SearchGraph, lng: float, lat: float) -> TripEnd | None:
    """Return None if the position is outside the region."""
    point = search_graph.graph.projection.project_position(lng, lat)
    return _find_roads(search_graph, point, 0)


def widen_end(search_graph: SearchGraph, end: TripEnd) -> TripEnd | None:
    """Return end with the roads of the next radius, or None if there is no larger radius."""
    return _find_roads(search_graph, end.point, end.radius_m)


def choose_component(
    search_graph: SearchGraph, origin: TripEnd, destination: TripEnd
) -> int | None:
    """Return the driving component that is nearest to both ends, or None if they share none.

    The origin never moves to a smaller component: there, the destination is what is isolated.
    """
    sizes = search_graph.component_state_counts
    min_size = sizes[search_graph.driving_components[origin.roads.segment[0]]]
    while True:
        origin_gaps_m = _measure_component_gaps_m(search_graph, origin)
        destination_gaps_m = _measure_component_gaps_m(search_graph, destination)
        shared = [
            key for key in origin_gaps_m.keys() & destination_gaps_m if sizes[key] >= min_size
        ]
        if shared:
            return min(shared, key=lambda key: origin_gaps_m[key] + destination_gaps_m[key])
        wider_origin = widen_end(search_graph, origin)
        wider_destination = widen_end(search_graph, destination)
        if wider_origin is None and wider_destination is None:
            return None
        origin, destination = wider_origin or origin, wider_destination or destination


def _find_roads(search_graph: SearchGraph, point: FloatArray, beyond_m: float) -> TripEnd | None:
    for radius_m in SNAP_RADII_M:
        if radius_m > beyond_m:
            roads = find_road_points(search_graph.graph, point, radius_m, search_graph.is_drivable)
            if len(roads.segment):
                return TripEnd(point, radius_m, roads)
    return None


def _measure_component_gaps_m(search_graph: SearchGraph, end: TripEnd) -> dict[int, float]:
    """Return how much further than the nearest road each nearby component is."""
    gaps_m = end.roads.distance_m - end.roads.distance_m[0]
    farthest_first = np.flatnonzero(gaps_m <= MAX_COMPONENT_GAP_M)[::-1]
    components = search_graph.driving_components[end.roads.segment[farthest_first]]
    return dict(zip(components.tolist(), gaps_m[farthest_first].tolist(), strict=True))
