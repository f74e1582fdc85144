import pytest

from dev.osm_document import OsmDocument
from tests.builders import MOTORHOME, add_road
from tests.routing.builders import (
    EAST,
    WEST,
    approximate_m,
    build_bypass,
    build_chain,
    build_town,
    get_point,
    list_all_streets,
    list_points,
    plan_routes,
)


def find_segment_ids(document, street_name):
    route = plan_routes(document).candidates[0]
    return [segment.segment_id for segment in route.segments if segment.street_name == street_name]


def test_route_starts_at_the_nearest_point_of_the_road():
    response = plan_routes(build_chain(), (-70, 20))

    assert list_points(response.candidates[0].geometry)[0] == approximate_m((-70, 0))
    assert response.departure_point is None


def test_route_starts_along_the_heading():
    response = plan_routes(build_town(), (500, 550), (500, 450), heading_deg=0)

    assert list_points(response.candidates[0].geometry)[1] == approximate_m((500, 600))


def test_route_starts_against_the_heading_when_the_road_ahead_does_not_fit():
    document = build_chain(maxheight="2.5")

    response = plan_routes(document, (-50, 0), (-150, 0), MOTORHOME, heading_deg=90)

    assert [route.distance_m for route in response.candidates] == [100]


def test_heading_selects_the_carriageway():
    document = OsmDocument()
    add_road(document, [(0, 0), (500, 0), (600, 5)], name="Eastbound", oneway="yes")
    add_road(document, [(600, 5), (500, 10), (0, 10)], name="Westbound", oneway="yes")
    add_road(document, [(600, 5), (900, 5)], name="Single")

    response = plan_routes(document, (100, 8), (800, 5), heading_deg=90)

    assert list_all_streets(response) == [["Eastbound", "Single"]]
    assert response.departure_point is None


def test_start_above_a_tunnel_uses_the_surface_road():
    response = plan_routes(build_bypass(tunnel="yes", detour_m=30), (200, 0))

    assert list_all_streets(response) == [["Bypass", "East"]]


def test_start_at_a_junction_may_take_any_of_its_roads():
    assert list_all_streets(plan_routes(build_bypass(oneway="yes"), (0, 0), WEST)) == [["West"]]


def test_start_far_from_a_road_states_the_distance():
    departure = plan_routes(build_chain(), (-100, 300)).departure_point

    assert (departure.reason, departure.distance_m) == ("off_road", 300)


def test_start_on_a_blocked_road_moves_to_the_nearest_road_that_fits():
    departure = plan_routes(build_chain(width="2.4"), (80, 0), WEST, MOTORHOME).departure_point

    assert (departure.reason, departure.distance_m) == ("blocked_road", 80)
    assert get_point(departure) == approximate_m((0, 0))


def test_start_on_an_isolated_way_states_the_gap():
    document = build_chain()
    add_road(document, [(-150, 120), (-50, 120)], name="Isolated")

    departure = plan_routes(document, (-100, 120)).departure_point

    assert (departure.reason, departure.distance_m) == ("disconnected_road", 120)


def test_start_behind_a_gap_that_does_not_fit_moves_outside():
    document = build_town()
    add_road(document, [(500, 0), (500, -50)], width="2.4")
    add_road(document, [(500, -50), (500, -150)], name="Courtyard")

    departure = plan_routes(document, (500, -100), (900, 900), MOTORHOME).departure_point

    assert (departure.reason, departure.distance_m) == ("disconnected_road", 100)


@pytest.mark.parametrize(
    ("tags", "warning"),
    [({"motor_vehicle": "permit"}, "leaves_closed_zone"), ({"width": "2.9"}, "marginal_road")],
)
def test_driver_on_a_restricted_road_is_led_out_by_the_shortest_way(tags, warning):
    document = build_town()
    add_road(document, [(100, 0), (100, -300), (1100, -300), (1100, 0)], tags)

    response = plan_routes(document, (400, -300), (1100, 150), MOTORHOME)

    assert approximate_m((100, 0)) in list_points(response.candidates[0].geometry)
    assert response.candidates[0].warnings == [warning]


@pytest.mark.parametrize("heading_deg", [None, 90])
@pytest.mark.parametrize("tags", [{"motor_vehicle": "permit"}, {"width": "2.9"}])
def test_start_at_the_entrance_of_a_restricted_road_does_not_enter_it(tags, heading_deg):
    document = build_bypass(tags, detour_m=20_000)
    add_road(document, [(-200, 0), (-300, 30), (-330, 0), (-300, -30), (-200, 0)], width="12")

    response = plan_routes(document, (0, 0), EAST, MOTORHOME, heading_deg)

    assert [route.warnings for route in response.candidates] == [[]]


def test_driver_just_inside_a_closed_zone_does_not_cross_it():
    document = build_bypass(motor_vehicle="permit", detour_m=5000)

    assert list_all_streets(plan_routes(document, (5, 0))) == [["Short", "Bypass", "East"]]


def test_way_out_of_a_marginal_road_does_not_enter_a_closed_zone():
    document = build_town()
    add_road(document, [(500, 0), (500, -100), (500, -200)], name="Narrow", width="2.9")
    add_road(document, [(500, -100), (600, 0)], motor_vehicle="permit", width="9")

    response = plan_routes(document, (500, -150), (500, 250), MOTORHOME)

    assert list_all_streets(response) == [["Narrow", "Column 500"]]


def test_driver_on_an_open_street_inside_a_closed_zone_is_led_out():
    document = build_town()
    add_road(document, [(500, 0), (500, -100)], name="Closed", motor_vehicle="permit")
    add_road(document, [(500, -100), (500, -200)], name="Untagged")

    response = plan_routes(document, (500, -150), (500, 250))

    assert list_all_streets(response) == [["Untagged", "Closed", "Column 500"]]


def test_way_out_of_a_closed_zone_passes_no_barrier():
    document = build_town()
    add_road(document, [(100, 0), (100, -100), (500, -100), (500, 0)], motor_vehicle="permit")
    document.add_node((100, -100), {"barrier": "bollard"})

    response = plan_routes(document, (150, -100), (100, 50))

    assert approximate_m((500, -100)) in list_points(response.candidates[0].geometry)


def test_avoided_segments_are_absent_from_every_candidate():
    document = build_bypass()

    response = plan_routes(document, avoid=find_segment_ids(document, "Short")[:1])

    assert list_all_streets(response) == [["West", "Bypass", "East"]]


def test_avoided_road_under_the_driver_is_left_backwards():
    document = build_bypass()
    avoided_ids = find_segment_ids(document, "Short")[:1]

    response = plan_routes(document, (120, 0), EAST, heading_deg=90, avoid=avoided_ids)

    assert list_all_streets(response) == [["Short", "Bypass", "East"]]


def test_avoided_street_of_several_segments_is_left_backwards():
    document = build_bypass()
    avoided_ids = find_segment_ids(document, "Short")

    response = plan_routes(document, (380, 0), EAST, heading_deg=90, avoid=avoided_ids)

    assert list_all_streets(response) == [["Short", "Bypass", "East"]]


def test_start_at_the_entrance_of_an_avoided_road_does_not_enter_it():
    document = build_bypass(detour_m=20_000)

    response = plan_routes(document, (0, 0), avoid=find_segment_ids(document, "Short"))

    assert list_all_streets(response) == [["Bypass", "East"]]


def test_unknown_avoided_ids_are_ignored():
    response = plan_routes(build_chain(), avoid=["1-2-3", "not an id", ""])

    assert list_all_streets(response) == [["West", "Middle", "East"]]
