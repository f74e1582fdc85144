import pytest

from dev.osm_document import OsmDocument
from tests.builders import CITY_CAR, MOTORHOME, add_road
from tests.routing.builders import (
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


def build_old_town(car_park_tags):
    """A car park lies 100 m before the closed street Middle."""
    document = build_chain(motor_vehicle="no")
    document.add_node((-100, 15), {"amenity": "parking", "name": "Porta", **car_park_tags})
    return document


def test_reachable_destination_has_no_walk():
    arrival = plan_routes(build_chain(), WEST, (500, 10)).arrival_point

    assert (arrival.kind, arrival.walk_geometry, arrival.restriction) == ("destination", None, None)


@pytest.mark.parametrize("tags", [{"highway": "motorway"}, {"tunnel": "yes"}])
def test_destination_does_not_snap_to_a_motorway_or_tunnel(tags):
    response = plan_routes(build_bypass(tags, detour_m=55), WEST, (150, 15))

    assert list_all_streets(response)[0] == ["West", "Bypass"]


def test_destination_behind_a_closed_gate_ends_at_the_gate():
    document = build_chain()
    document.add_node((200, 0), {"barrier": "gate", "access": "no"})

    arrival = plan_routes(document).arrival_point

    assert get_point(arrival) == approximate_m((200, 0))
    assert (arrival.kind, arrival.restriction.kind) == ("roadside", "barrier")


def test_walk_into_a_pedestrian_zone_follows_its_streets():
    document = build_chain()
    add_road(document, [(0, 0), (0, 150), (100, 150)], highway="pedestrian")

    arrival = plan_routes(document, WEST, (80, 160), MOTORHOME).arrival_point

    assert (arrival.walk_distance_m, arrival.walk_duration_s) == (240, 192)
    corners = [point for point in list_points(arrival.walk_geometry) if not 1 < point[1] < 149]
    assert corners == [approximate_m(point) for point in [(0, 0), (0, 150), (80, 150), (80, 160)]]


def test_road_below_a_cliff_is_not_the_nearest_stop():
    document = build_chain()
    add_road(document, [(0, 0), (0, 30), (300, 30)], name="Upper", width="2.2")

    arrival = plan_routes(document, WEST, (280, 30), MOTORHOME).arrival_point

    assert get_point(arrival) == approximate_m((0, 0))
    assert arrival.walk_distance_m == 310


def test_footway_above_a_cliff_is_reached_on_foot():
    document = build_chain()
    add_road(document, [(0, 0), (0, 40), (300, 40)], highway="pedestrian")

    assert get_point(plan_routes(document, WEST, (280, 40)).arrival_point) == approximate_m((0, 0))


def test_isolated_footway_does_not_hide_the_road():
    document = build_chain()
    add_road(document, [(450, 100), (550, 100)], highway="footway")

    assert plan_routes(document, WEST, (500, 100)).arrival_point.walk_distance_m == 100


def test_unreachable_destination_ends_at_a_nearby_car_park():
    arrival = plan_routes(build_old_town({}), (-190, 0), (150, 0), MOTORHOME).arrival_point

    assert (arrival.kind, arrival.name, arrival.walk_distance_m) == ("car_park", "Porta", 250)


@pytest.mark.parametrize(("vehicle", "kind"), [(CITY_CAR, "car_park"), (MOTORHOME, "roadside")])
def test_car_park_must_admit_the_vehicle(vehicle, kind):
    document = build_old_town({"maxheight": "2.1"})

    assert plan_routes(document, (-190, 0), (150, 0), vehicle).arrival_point.kind == kind


def test_car_park_is_not_preferred_to_a_stop_at_the_door():
    assert plan_routes(build_old_town({}), (-190, 0), (10, 0)).arrival_point.kind == "roadside"


def test_one_way_street_that_leads_only_to_a_blocked_road_is_not_entered():
    document = OsmDocument()
    add_road(document, [(-200, 0), (0, 0)], name="West")
    add_road(document, [(0, 0), (150, 0)], name="Trap", oneway="yes")
    add_road(document, [(150, 0), (150, 100), (0, 0)], oneway="yes", maxheight="2.5")

    response = plan_routes(document, WEST, (100, 0), MOTORHOME)

    assert list_all_streets(response) == [["West"]]
    assert response.arrival_point.restriction.kind == "height"


@pytest.mark.parametrize(("vehicle", "walk_m"), [(CITY_CAR, 0), (MOTORHOME, 120)])
def test_dead_end_is_entered_only_with_room_to_reverse(vehicle, walk_m):
    document = build_town()
    add_road(document, [(500, 0), (500, -150)], width="3.3")

    arrival = plan_routes(document, (500, 500), (500, -120), vehicle).arrival_point

    assert arrival.walk_distance_m == walk_m


def test_every_candidate_ends_at_the_arrival_point():
    document = build_bypass(width="3.6")
    add_road(document, [(400, 0), (400, -200)], highway="footway")

    response = plan_routes(document, WEST, (400, -150))

    ends = [list_points(route.geometry)[-1] for route in response.candidates]
    assert ends == [get_point(response.arrival_point)] * 2


@pytest.mark.parametrize(("east_m", "candidate_count"), [(1450, 1), (1550, 0)])
def test_walk_is_at_most_1500_m(east_m, candidate_count):
    response = plan_routes(build_chain(maxheight="2.5"), WEST, (east_m, 0), MOTORHOME)

    assert len(response.candidates) == candidate_count


def test_destination_on_an_isolated_way_is_walked_to():
    document = build_chain()
    add_road(document, [(-100, 30), (-100, 200)], name="Isolated")

    response = plan_routes(document, (-120, 0), (-100, 200))

    assert (response.departure_point, response.arrival_point.walk_distance_m) == (None, 200)
