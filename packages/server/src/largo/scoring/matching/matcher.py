"""Finds the edges that a route's geometry follows."""

from largo.schemas import VehicleDimensions
from largo.scoring.context import ScoringContext
from largo.scoring.fit import compute_edge_fit
from largo.scoring.matching.exact import match_exactly
from largo.scoring.matching.route_match import RouteMatch
from largo.scoring.matching.tolerant import match_tolerantly
from largo.scoring.route_line import RouteLine


def match_route(context: ScoringContext, vehicle: VehicleDimensions, line: RouteLine) -> RouteMatch:
    """Where duplicate ways have the same vertices, prefer one that vehicle fits."""
    graph = context.graph
    is_edge_usable = graph.is_edge_allowed
    match = None
    while (alternative := match_exactly(graph, line, is_edge_usable)) is not None:
        match = alternative
        blocked_edges = match.edges[compute_edge_fit(context, vehicle, match.edges).is_blocked]
        if len(blocked_edges) == 0:
            break
        is_edge_usable = is_edge_usable.copy()
        is_edge_usable[blocked_edges] = False
    return match or match_tolerantly(graph, line)
