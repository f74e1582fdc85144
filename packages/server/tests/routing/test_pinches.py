"""A pinch is narrower than the motorhome, but too short to block its road."""

from tests.builders import MOTORHOME, add_road, build_vehicle
from tests.routing.builders import (
    WEST,
    add_detour,
    add_pinch,
    build_chain,
    build_town,
    list_all_streets,
    plan_routes,
)

TOWN_CENTRE = (550, 0)


def build_courtyard():
    """East of the town, Gateway has a pinch and leads to Courtyard."""
    document = build_town()
    add_road(document, [(1200, 0), (1300, 0)], name="Gateway")
    add_road(document, [(1300, 0), (1400, 0)], name="Courtyard")
    return add_pinch(document, 1250)


def test_long_marginal_road_is_preferred_to_a_pinch():
    document = add_pinch(build_chain(), 100)
    add_detour(document, 3000, name="Narrow", width="2.9")

    response = plan_routes(document, WEST, (2000, 0), MOTORHOME)

    assert list_all_streets(response) == [["West", "Narrow", "East"]]


def test_long_walk_is_preferred_to_a_pinch():
    response = plan_routes(add_pinch(build_chain(), 100), WEST, (1400, 0), MOTORHOME)

    assert list_all_streets(response) == [["West"]]
    assert response.arrival_point.walk_distance_m == 1400


def test_pinch_beyond_a_marginal_road_is_the_blocking_restriction():
    document = add_pinch(build_chain(width="2.9"), 300)

    response = plan_routes(document, WEST, (2200, 0), MOTORHOME)

    assert response.no_route_reason == "blocked"
    assert response.blocking_restriction.value < MOTORHOME.width_mirrors_m


def test_pinch_that_leaves_a_margin_is_admitted_with_a_warning():
    vehicle = build_vehicle(width_mirrors_m=2.3)

    response = plan_routes(add_pinch(build_chain(), 100), WEST, (1400, 0), vehicle)

    assert [route.warnings for route in response.candidates] == [["marginal_road"]]


def test_driver_behind_a_pinch_is_led_out_with_a_warning():
    response = plan_routes(build_courtyard(), (1350, 0), TOWN_CENTRE, MOTORHOME)

    assert list_all_streets(response) == [["Courtyard", "Gateway", "Row 0"]]
    assert response.candidates[0].warnings == ["marginal_road"]


def test_way_out_takes_a_long_marginal_road_instead_of_a_pinch():
    document = build_courtyard()
    add_road(document, [(1400, 0), (3000, 0), (3000, 100), (1200, 100)], name="Narrow", width="2.9")

    response = plan_routes(document, (1350, 0), TOWN_CENTRE, MOTORHOME, heading_deg=270)

    assert {streets[1] for streets in list_all_streets(response)} == {"Narrow"}


def test_start_on_the_road_of_a_pinch_moves_to_the_open_side():
    response = plan_routes(build_courtyard(), (1280, 0), TOWN_CENTRE, MOTORHOME)

    assert list_all_streets(response) == [["Row 0"]]
    assert response.departure_point.reason == "blocked_road"


def test_heading_does_not_move_the_start_behind_a_pinch():
    document = build_courtyard()
    add_road(document, [(1350, 20), (1350, 100), (1200, 100)], width="2")

    response = plan_routes(document, (1350, 30.5), TOWN_CENTRE, MOTORHOME, heading_deg=90)

    assert {tuple(route.warnings) for route in response.candidates} == {()}
