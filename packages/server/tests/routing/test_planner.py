from concurrent.futures import ThreadPoolExecutor

import pytest

from dev.osm_document import OsmDocument
from largo.road_graph.polyline import decode_polyline
from tests.builders import add_road, build_vehicle
from tests.routing.builders import (
    EAST,
    WEST,
    build_bypass,
    build_chain,
    build_planner,
    build_request,
    build_town,
    plan_routes,
)
from tests.scoring.builders import build_street, score_geometry

AT_SEA = (0, 50_000)
LOOP = [(0, 0), (40, 0), (40, 40), (0, 40), (0, 0)]


def build_two_islands():
    document = OsmDocument()
    add_road(document, [(0, 0), (500, 0)])
    document.add_way([(500, 0), (5000, 0)], {"route": "ferry", "motor_vehicle": "yes"})
    add_road(document, [(5000, 0), (5500, 0)])
    return document


def list_distances_m(response):
    return [route.distance_m for route in response.candidates]


@pytest.mark.parametrize("point", [WEST, (0, 0)])
def test_origin_equal_to_destination_gives_an_empty_route(point):
    [route] = plan_routes(build_bypass(), point, point).candidates

    assert (route.distance_m, route.duration_s) == (0, 0)
    assert [step.maneuver_type for step in route.steps] == ["depart", "arrive"]


@pytest.mark.parametrize(("origin", "destination"), [((20, 0), (70, 0)), ((70, 0), (20, 0))])
def test_trip_within_one_segment_drives_only_that_part(origin, destination):
    assert list_distances_m(plan_routes(build_street(), origin, destination)) == [50]


def test_destination_behind_on_a_one_way_loop_goes_round():
    document = build_street(points=LOOP, oneway="yes")

    assert list_distances_m(plan_routes(document, (30, 0), (10, 0))) == [140]


@pytest.mark.parametrize(
    ("origin", "destination", "reason"),
    [(AT_SEA, EAST, "origin_outside_region"), (WEST, AT_SEA, "destination_outside_region")],
)
def test_point_at_sea_is_outside_the_region(origin, destination, reason):
    response = plan_routes(build_chain(), origin, destination)

    assert (response.candidates, response.no_route_reason) == ([], reason)


def test_trip_that_needs_a_ferry_is_not_connected():
    response = plan_routes(build_two_islands(), (100, 0), (5100, 0))

    assert (response.candidates, response.no_route_reason) == ([], "not_connected")


@pytest.mark.parametrize("west_m", [0, 5000])
def test_each_island_routes_within_itself(west_m):
    response = plan_routes(build_two_islands(), (west_m + 50, 0), (west_m + 450, 0))

    assert list_distances_m(response) == [400]


def test_geometry_between_its_ends_consists_of_network_vertices():
    planner = build_planner(build_bypass())

    route = planner.plan_routes(build_request()).candidates[0]

    network_vertices = set(map(tuple, planner.context.graph.network.vertices))
    assert set(map(tuple, decode_polyline(route.geometry)[1:-1])) < network_vertices


def test_segments_cover_the_geometry_without_gap_or_overlap():
    route = plan_routes(build_town(), (0, 50), (750, 900)).candidates[0]

    starts = [segment.from_idx for segment in route.segments]
    ends = [segment.to_idx for segment in route.segments]
    assert [*starts, len(decode_polyline(route.geometry)) - 1] == [0, *ends]


def test_concurrent_requests_give_the_results_of_sequential_ones():
    planner = build_planner(build_town())
    requests = [
        build_request(
            (20 * index, 0), (1200 - 15 * index, 1200), build_vehicle(weight_t=1 + index / 10)
        )
        for index in range(60)
    ]

    with ThreadPoolExecutor(8) as executor:
        responses = list(executor.map(planner.plan_routes, requests))

    assert responses == [planner.plan_routes(request) for request in requests]


def test_avoided_segments_do_not_affect_the_next_request():
    planner = build_planner(build_bypass())
    expected = planner.plan_routes(build_request())

    planner.plan_routes(build_request(avoid=[expected.candidates[0].segments[1].segment_id]))

    assert planner.plan_routes(build_request()) == expected


def test_empty_route_at_the_mouth_of_a_blocked_alley_is_not_excluded():
    document = build_street(width="2")
    add_road(document, [(0, -100), (0, 0), (0, 100)])
    planner = build_planner(document)

    [route] = planner.plan_routes(build_request((20, 0), (80, 0))).candidates

    assert not score_geometry(planner.context, route.geometry).excluded
