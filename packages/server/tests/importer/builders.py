"""Builders for the importer's tests. Points are metres from Mazzarino's centre."""

import math

import numpy as np

from largo.scoring.fit import compute_edge_fit
from tests.builders import SUV, add_road, build_network
from tests.scoring.builders import build_context, build_street

OPEN, DESTINATION, BLOCKED = "open", "destination", "blocked"


def build_segments(points, tags=None, **keyword_tags):
    return build_network(build_street(tags, points, **keyword_tags)).segments


def build_street_with_node(node_tags, **road_tags):
    document = build_street(road_tags, [(0, 0), (50, 0), (100, 0)])
    document.add_node((50, 0), node_tags)
    return document


def build_arc(radius_m, turn_deg, vertex_count=13):
    """Return a left bend that starts at the origin, heading east."""
    angles = np.radians(np.linspace(0, turn_deg, vertex_count))
    return [(radius_m * math.sin(angle), radius_m * (1 - math.cos(angle))) for angle in angles]


def get_rules(document):
    return build_network(document).restrictions.rules


def get_restricted_segments(network):
    return np.unique(network.restrictions.edge >> 1)


def classify_way(tags, vehicle=SUV):
    """Return the forward and backward state of a road with tags, by the scorer's fit rules."""
    document = build_street(tags)
    add_road(document, [(0, 500), (100, 500)])
    return _classify_first_way(document, vehicle)


def classify_node(tags, vehicle=SUV):
    return _classify_first_way(build_street_with_node(tags), vehicle)


def _classify_first_way(document, vehicle):
    context = build_context(document)
    fit = compute_edge_fit(context, vehicle)
    is_blocked = fit.is_blocked | fit.has_barrier | fit.is_closed | ~context.graph.is_edge_allowed
    forward_edges = 2 * np.flatnonzero(context.graph.segments.way_id == 1)

    def classify_edges(edges):
        if len(edges) == 0 or is_blocked[edges].any():
            return BLOCKED
        return DESTINATION if fit.is_destination_only[edges].any() else OPEN

    return classify_edges(forward_edges), classify_edges(forward_edges + 1)
