import pytest

from tests.builders import add_road
from tests.routing.builders import (
    add_detour,
    build_bypass,
    build_chain,
    build_planner,
    build_request,
    list_streets,
    plan_routes,
)


def get_middle_streets(response):
    return [(route.kind, list_streets(route)[1]) for route in response.candidates]


def test_comfort_candidate_avoids_a_road_too_narrow_for_oncoming_traffic():
    response = plan_routes(build_bypass(width="3.6"))

    assert get_middle_streets(response) == [("fastest", "Short"), ("comfort", "Bypass")]


def test_comfort_stays_on_a_secondary_road_when_an_untagged_lane_saves_a_minute():
    document = build_chain(highway="service")
    add_detour(document, 900, highway="secondary", name="Secondary")

    assert get_middle_streets(plan_routes(document)) == [
        ("fastest", "Middle"),
        ("comfort", "Secondary"),
    ]


def test_trunk_road_is_offered_beside_a_steep_single_track_pass():
    document = build_chain(highway="unclassified", lanes="1", incline="30%")
    add_detour(document, 1500, highway="trunk", name="Trunk")

    assert [street for _, street in get_middle_streets(plan_routes(document))] == [
        "Middle",
        "Trunk",
    ]


def test_fastest_route_stays_on_a_main_road_beside_an_untagged_link():
    document = build_chain(highway="primary", maxspeed="50")
    add_road(document, [(0, 0), (200, 10), (400, 0)], highway="primary_link", name="Link")

    assert get_middle_streets(plan_routes(document)) == [("fastest", "Middle")]


def test_main_road_candidate_has_the_largest_major_share():
    document = build_chain(width="7")
    add_detour(document, 800, highway="primary", name="Primary")

    fastest, main = plan_routes(document).candidates

    assert (fastest.major_road_share, main.kind) == (0, "main")
    assert main.major_road_share == pytest.approx(1 - 200 / main.distance_m, abs=0.001)


def test_identical_paths_give_one_candidate():
    assert get_middle_streets(plan_routes(build_chain())) == [("fastest", "Middle")]


def test_preference_makes_a_longer_detour_worthwhile():
    document = build_bypass(surface="gravel", width="7", detour_m=650)

    assert ("comfort", "Bypass") not in get_middle_streets(plan_routes(document))
    assert ("comfort", "Bypass") in get_middle_streets(plan_routes(document, avoid_unpaved=True))


def test_best_route_within_the_time_cap_is_a_candidate():
    document = build_bypass(surface="gravel", width="3.8", incline="20%", detour_m=1100)
    add_detour(document, -350, name="Compromise", width="7", incline="15%")
    preferences = {"avoid_steep": True, "avoid_narrow": True}

    uncapped = plan_routes(document, **preferences)
    capped = plan_routes(document, max_extra_min=2, **preferences)

    assert get_middle_streets(uncapped)[1] == ("comfort", "Bypass")
    assert get_middle_streets(capped)[1] == ("comfort", "Compromise")


def test_reports_move_the_comfort_candidate():
    planner = build_planner(build_bypass(width="7", detour_m=100))
    [route] = planner.plan_routes(build_request()).candidates
    counts = {segment.segment_id: 4 for segment in route.segments if segment.street_name == "Short"}

    response = planner.with_report_counts(counts).plan_routes(build_request())

    assert get_middle_streets(response) == [("fastest", "Short"), ("comfort", "Bypass")]
