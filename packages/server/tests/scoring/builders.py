"""Builders for the scorer's tests. Points are metres from Mazzarino's centre."""

import polyline

from dev.osm_document import OsmDocument
from largo.road_graph.graph import RoadGraph
from largo.schemas import Preferences
from largo.scoring.context import build_scoring_context
from largo.scoring.coverage import build_default_coverage
from largo.scoring.model import ScoringModel
from largo.scoring.route_score import score_routes
from largo.scoring.schemas import RouteGeometry, ScoreRequest
from tests.builders import SUV, add_building, add_road, build_network

STREET = [(0, 0), (100, 0)]
UNCOVERED_STREET = [(5000, 0), (5100, 0)]


def build_context(document, **model_fields):
    graph = RoadGraph(build_network(document))
    model = ScoringModel(**model_fields)
    return build_scoring_context(graph, build_default_coverage(), model, {}, model_version="7")


def build_street(tags=None, points=STREET, **keyword_tags):
    document = OsmDocument()
    add_road(document, points, tags, **keyword_tags)
    return document


def add_walls(document, gap_m, west=0, east=100):
    """Add a building on each side of STREET."""
    add_building(document, west, gap_m / 2, east, 15)
    add_building(document, west, -15, east, -gap_m / 2)
    return document


def encode_points(points):
    document = OsmDocument()
    # OSM files store seven decimals, and the importer rounds those to six.
    positions = [
        [round(round(degrees * 1e7) / 10) / 1e6 for degrees in document.get_lng_lat(point)]
        for point in points
    ]
    return polyline.encode(positions, precision=6, geojson=True)


def score_geometry(context, geometry, vehicle=SUV, **preferences):
    request = ScoreRequest(
        routes=[RouteGeometry(id="route", geometry=geometry)],
        vehicle=vehicle,
        preferences=Preferences(**preferences),
    )
    return score_routes(context, request).scores[0]


def score_route(document, points=STREET, vehicle=SUV, **preferences):
    return score_geometry(build_context(document), encode_points(points), vehicle, **preferences)


def score_segment(document, points=STREET, vehicle=SUV, **preferences):
    [segment] = score_route(document, points, vehicle, **preferences).segments
    return segment


def list_street_names(route_score):
    return [segment.street_name for segment in route_score.segments]
