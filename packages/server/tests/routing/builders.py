"""Builders for the planner's tests. Points are metres from Mazzarino's centre."""

from itertools import groupby
from math import copysign

import pytest

from dev.osm_document import OsmDocument
from largo.road_graph.polyline import decode_polyline
from largo.routing.planner import RoutePlanner
from largo.routing.schemas import Origin, RoutesRequest
from largo.routing.search_graph import SearchGraph
from largo.schemas import Preferences
from tests.builders import SUV, add_building, add_road, build_position
from tests.scoring.builders import build_context

# The ends of a trip through build_bypass.
WEST, EAST = (-100, 0), (500, 0)


def build_planner(document):
    context = build_context(document)
    return RoutePlanner(SearchGraph(context.graph), context)


def build_request(
    origin=WEST, destination=EAST, vehicle=SUV, heading_deg=None, avoid=(), **preferences
):
    return RoutesRequest(
        origin=Origin(**dict(build_position(origin)), heading_deg=heading_deg),
        destination=build_position(destination),
        vehicle=vehicle,
        preferences=Preferences(**preferences),
        avoid_segment_ids=list(avoid),
    )


def plan_routes(document, *arguments, **options):
    """Takes the arguments of build_request."""
    return build_planner(document).plan_routes(build_request(*arguments, **options))


def add_detour(document, north_m, **tags):
    """Add a road from (0, 0) to (400, 0), with corners that are gentle for any vehicle."""
    corner_m = north_m - copysign(20, north_m)
    points = [(0, 0), (0, corner_m), (20, north_m), (380, north_m), (400, corner_m), (400, 0)]
    add_road(document, points, tags)


def add_pinch(document, east_m):
    """Narrow a road that runs east through (east_m, 0) to 2.5 m, for a length of 1.4 m."""
    add_building(document, east_m, 1.25, east_m + 1.4, 15)
    add_building(document, east_m, -15, east_m + 1.4, -1.25)
    return document


def build_bypass(tags=None, detour_m=300, **keyword_tags):
    """West, then either Short, which has the tags, or the wide Bypass, then East."""
    document = OsmDocument()
    add_road(document, [(-200, 0), (0, 0)], name="West", width="7")
    add_road(document, [(0, 0), (200, 0), (400, 0)], tags, name="Short", **keyword_tags)
    add_detour(document, detour_m, name="Bypass", width="7")
    add_road(document, [(400, 0), (600, 0)], name="East", width="7")
    return document


def build_chain(tags=None, length_m=400, **keyword_tags):
    """West, then Middle, which has the tags and no alternative, then 2 km of East."""
    document = OsmDocument()
    add_road(document, [(-200, 0), (0, 0)], name="West")
    add_road(
        document, [(0, 0), (length_m / 2, 0), (length_m, 0)], tags, name="Middle", **keyword_tags
    )
    add_road(document, [(length_m, 0), (length_m + 2000, 0)], name="East")
    return document


def build_town():
    """A grid of wide streets from (0, 0) to (1200, 1200), large enough to have enclaves."""
    document = OsmDocument()
    offsets = range(0, 1201, 100)
    for offset in offsets:
        add_road(document, [(east, offset) for east in offsets], name=f"Row {offset}", width="7")
        add_road(
            document, [(offset, north) for north in offsets], name=f"Column {offset}", width="7"
        )
    return document


def list_streets(route):
    return [name for name, _ in groupby(segment.street_name for segment in route.segments)]


def list_all_streets(response):
    return [list_streets(route) for route in response.candidates]


def list_points(geometry):
    projection = OsmDocument().projection
    return [projection(lng, lat) for lng, lat in decode_polyline(geometry) / 1e6]


def get_point(position):
    return OsmDocument().projection(position.lng, position.lat)


def approximate_m(expected):
    return pytest.approx(expected, abs=2.5)
