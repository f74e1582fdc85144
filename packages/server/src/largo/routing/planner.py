"""Plans the candidate routes of a request."""

from collections.abc import Mapping
from typing import Self

import numpy as np

from largo.road_graph.projection import MICRODEGREES_PER_DEGREE
from largo.routing.alternatives import find_alternatives
from largo.routing.arrival import choose_arrival
from largo.routing.candidates import build_candidate
from largo.routing.departure import choose_departure
from largo.routing.end_points import describe_arrival, describe_departure
from largo.routing.obstacles import find_avoided_restrictions, find_blocking_restriction
from largo.routing.profiles import ProfileCache, avoid_segments
from largo.routing.router import Router
from largo.routing.schemas import NoRouteReason, Origin, RoutesRequest, RoutesResponse
from largo.routing.search import Seeds
from largo.routing.search_graph import SearchGraph
from largo.routing.snapping import list_edge_points, select_points
from largo.routing.stops import list_destination_stops
from largo.routing.trip_ends import TripEnd, choose_component, locate_end
from largo.routing.turn_table import list_turn_edges
from largo.routing.walking import build_walk_tree
from largo.schemas import VehicleDimensions
from largo.scoring.context import ScoringContext
from largo.scoring.corners import Corners, build_corners
from largo.scoring.schemas import Restriction

WARM_UP_VEHICLE = VehicleDimensions(
    width_mirrors_m=1.4, height_m=1.2, weight_t=0.5, turning_circle_m=8
)


class RoutePlanner:
    """Thread-safe. search_graph and context must be built on the same road graph."""

    def __init__(
        self, search_graph: SearchGraph, context: ScoringContext, corners: Corners | None = None
    ) -> None:
        self.search_graph = search_graph
        self.context = context
        self._corners = corners or build_corners(context, *list_turn_edges(search_graph.table))
        self._profiles = ProfileCache(search_graph, context, self._corners)

    def with_report_counts(self, report_counts: Mapping[str, int]) -> Self:
        """Return a planner whose context has report_counts. It repeats no preprocessing."""
        context = self.context.with_report_counts(report_counts)
        return type(self)(self.search_graph, context, self._corners)

    def warm_up(self) -> None:
        """Compile, or load from the cache, every Numba function that a request can call."""
        graph = self.search_graph.graph
        is_stop = self.search_graph.is_drivable & self.search_graph.allows_stop
        segment = np.where(is_stop, graph.segments.road_class, np.inf).argmin()
        vertex = graph.network.vertex_offsets[segment]
        lng, lat = (graph.network.vertices[vertex] / MICRODEGREES_PER_DEGREE).tolist()
        origin = Origin(lat=lat, lng=lng)
        self.plan_routes(RoutesRequest(origin=origin, destination=origin, vehicle=WARM_UP_VEHICLE))
        root = graph.spatial_index.find_nearby_points(graph.points[vertex], 1)
        build_walk_tree(self.search_graph, root, 0)

    def plan_routes(self, request: RoutesRequest) -> RoutesResponse:
        origin = locate_end(self.search_graph, request.origin.lng, request.origin.lat)
        if origin is None:
            return self._report_no_route("origin_outside_region")
        destination = locate_end(
            self.search_graph, request.destination.lng, request.destination.lat
        )
        if destination is None:
            return self._report_no_route("destination_outside_region")
        component = choose_component(self.search_graph, origin, destination)
        if component is None:
            return self._report_no_route("not_connected")
        return self._plan_in_component(request, origin, destination, component)

    def build_router(self, request: RoutesRequest) -> Router:
        profile = self._profiles.get_profile(request.vehicle, request.preferences)
        profile = avoid_segments(self.search_graph, profile, request.avoid_segment_ids)
        return Router(self.search_graph, self.context, request.vehicle, profile)

    def _plan_in_component(
        self, request: RoutesRequest, origin: TripEnd, destination: TripEnd, component: int
    ) -> RoutesResponse:
        router = self.build_router(request)
        stops = list_destination_stops(router, destination, component)
        if stops is None:
            return self._report_no_route("not_connected")
        departure = choose_departure(router, origin, request.origin.heading_deg, component)
        if departure is None:
            nearest = list_edge_points(select_points(origin.roads, slice(1)))
            sources, _ = router.build_seeds(nearest, np.zeros(1))
            return self._report_blocked(router, sources, stops.seeds)
        arrival = choose_arrival(router, departure.seeds, destination, stops, component)
        if arrival is None:
            return self._report_blocked(router, departure.seeds, stops.seeds)

        drives = find_alternatives(
            router, departure, arrival, request.preferences.max_extra_min * 60
        )
        routes = [build_candidate(router, kind, drive, request.language) for kind, drive in drives]
        _, fastest = drives[0]
        return RoutesResponse(
            candidates=routes,
            avoided_restrictions=find_avoided_restrictions(router, departure, arrival, fastest),
            departure_point=describe_departure(departure, routes[0]),
            arrival_point=describe_arrival(
                router, arrival, routes[0], request.destination, stops.seeds
            ),
            blocking_restriction=None,
            no_route_reason=None,
            model_version=self.context.model_version,
        )

    def _report_blocked(self, router: Router, sources: Seeds, targets: Seeds) -> RoutesResponse:
        restriction = find_blocking_restriction(router, sources, targets)
        return self._report_no_route("blocked" if restriction else "not_connected", restriction)

    def _report_no_route(
        self, reason: NoRouteReason, restriction: Restriction | None = None
    ) -> RoutesResponse:
        return RoutesResponse(
            candidates=[],
            avoided_restrictions=[],
            departure_point=None,
            arrival_point=None,
            blocking_restriction=restriction,
            no_route_reason=reason,
            model_version=self.context.model_version,
        )
