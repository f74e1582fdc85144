from collections import Counter
from itertools import product

import numpy as np
import pytest

from dev.osm_document import OsmDocument
from largo.road_graph.polyline import decode_polyline
from largo.scoring import overlay
from largo.scoring.overlay import MAX_POLYLINE_COUNT, build_overlay
from largo.scoring.schemas import Bounds, RoadsRequest
from largo.scoring.strokes import merge_segments
from tests.builders import CITY_CAR, MOTORHOME, SUV, add_road, build_position
from tests.scoring.builders import (
    STREET,
    UNCOVERED_STREET,
    build_context,
    build_street,
    encode_points,
)


def list_roads(document, vehicle=SUV, radius_m=1000):
    low, high = build_position((-radius_m, -radius_m)), build_position((radius_m, radius_m))
    bounds = Bounds(west=low.lng, south=low.lat, east=high.lng, north=high.lat)
    request = RoadsRequest(bounds=bounds, vehicle=vehicle)
    return build_overlay(build_context(document), request).roads


def build_grid():
    document = OsmDocument()
    positions = range(0, 250, 50)
    for position in positions:
        add_road(document, [(x, position) for x in positions], width="7")
        add_road(document, [(position, y) for y in positions], width="7")
    return document


@pytest.mark.parametrize(
    ("tags", "expected_bands"),
    [
        ({"width": "7"}, ["good"]),
        ({"width": "3.5", "surface": "gravel"}, ["fair"]),
        ({"width": "2.4"}, ["tight"]),
        ({"width": "2"}, ["blocked"]),
        ({"maxheight": "1.5", "oneway": "yes"}, ["blocked"]),
        ({}, ["unknown"]),
        ({"width": "7", "access": "private"}, []),
    ],
)
def test_road_takes_the_band_of_its_score_and_fit(tags, expected_bands):
    assert [road.band for road in list_roads(build_street(tags))] == expected_bands


def test_band_depends_on_the_vehicle():
    document = build_street(width="2.6")

    assert list_roads(document, CITY_CAR)[0].band == "good"
    assert list_roads(document, MOTORHOME)[0].band == "blocked"


def test_footway_is_left_out():
    document = build_street(width="7")
    add_road(document, [(0, 0), (0, 100)], highway="footway", width="1")

    assert [road.band for road in list_roads(document)] == ["good"]


def test_road_outside_coverage_is_left_out():
    assert list_roads(build_street(points=UNCOVERED_STREET, width="7"), radius_m=8000) == []


def test_road_outside_the_bounds_is_left_out():
    assert list_roads(build_street(points=[(2000, 0), (2100, 0)], width="7")) == []


def test_ways_of_opposite_directions_join_into_one_line():
    document = build_street(width="7")
    add_road(document, [(200, 50), (150, 0), (100, 0)], width="7")

    [road] = list_roads(document)

    assert road.geometry == encode_points([*STREET, (150, 0), (200, 50)])


def test_connected_good_roads_form_one_polyline():
    assert len(list_roads(build_grid())) == 1


@pytest.mark.parametrize("may_retrace", [True, False])
def test_strokes_are_connected_and_cover_every_segment(may_retrace):
    graph = build_context(build_grid()).graph

    strokes = merge_segments(graph, np.arange(graph.segment_count), may_retrace)

    assert len({edge >> 1 for edges, _ in strokes for edge in edges}) == graph.segment_count
    for edges, _ in strokes:
        assert (graph.edge_end_junction[edges[:-1]] == graph.edge_start_junction[edges[1:]]).all()


def test_strokes_without_retracing_use_each_segment_once():
    graph = build_context(build_grid()).graph

    strokes = merge_segments(graph, np.arange(graph.segment_count), may_retrace=False)

    assert set(Counter(edge >> 1 for edges, _ in strokes for edge in edges).values()) == {1}


def test_wider_viewport_gets_fewer_vertices():
    document = build_street(points=[(x, 0) for x in range(0, 200, 2)], width="7")

    [near], [far] = list_roads(document, radius_m=300), list_roads(document, radius_m=8000)

    assert len(decode_polyline(far.geometry)) < len(decode_polyline(near.geometry)) / 5


def test_polyline_cap_keeps_a_short_blocked_road_over_unknown_ones():
    document = build_street(points=[(-50, 0), (-40, 0)], width="2")
    for x, y in product(range(0, 850, 50), repeat=2):
        add_road(document, [(x, y), (x + 30, y)])

    roads = list_roads(document)

    assert (len(roads), roads[0].band) == (MAX_POLYLINE_COUNT, "blocked")


def test_segment_cap_keeps_major_roads(monkeypatch):
    monkeypatch.setattr(overlay, "MAX_SEGMENT_COUNT", 1)
    document = build_street(width="2.4")
    add_road(document, [(500, 0), (600, 0)], highway="primary")

    assert [road.band for road in list_roads(document)] == ["good"]
