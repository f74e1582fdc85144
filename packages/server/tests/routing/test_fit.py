import pytest

from tests.builders import CITY_CAR, MOTORHOME, build_vehicle
from tests.routing.builders import WEST, build_bypass, build_chain, list_all_streets, plan_routes
from tests.scoring.builders import add_walls

SHORT = ["West", "Short", "East"]
BYPASS = ["West", "Bypass", "East"]


@pytest.mark.parametrize(
    ("tags", "vehicle"),
    [
        ({"width": "2.2"}, build_vehicle(width_mirrors_m=2.5)),
        ({"width": "1.8"}, CITY_CAR),
        ({"maxwidth:physical": "2.4"}, MOTORHOME),
        ({"maxheight": "3", "tunnel": "yes"}, build_vehicle(height_m=3.5)),
        ({"maxheight": "11'6\"", "tunnel": "yes"}, build_vehicle(height_m=4)),
        ({"maxweight": "3.5"}, build_vehicle(weight_t=5)),
        ({"maxweight": "8 st"}, build_vehicle(weight_t=7.5)),
    ],
)
def test_no_candidate_uses_a_road_that_does_not_fit(tags, vehicle):
    assert list_all_streets(plan_routes(build_bypass(tags), vehicle=vehicle)) == [BYPASS]


@pytest.mark.parametrize("tags", [{"maxheight": "1.90"}, {"barrier": "entrance", "maxwidth": "2"}])
def test_no_candidate_passes_a_node_that_does_not_fit(tags):
    document = build_bypass()
    document.add_node((200, 0), tags)

    assert list_all_streets(plan_routes(document, vehicle=MOTORHOME)) == [BYPASS]


def test_no_candidate_passes_an_untagged_gap_between_buildings():
    document = add_walls(build_bypass(), gap_m=2.5, west=180, east=220)

    assert list_all_streets(plan_routes(document, vehicle=MOTORHOME)) == [BYPASS]


@pytest.mark.parametrize("tags", [{"maxweight": "3.5"}, {"hgv": "no"}, {"maxheight": "3.4"}])
def test_fastest_route_uses_a_road_whose_rule_does_not_bind(tags):
    assert list_all_streets(plan_routes(build_bypass(tags), vehicle=MOTORHOME))[0] == SHORT


def test_directional_limit_leaves_the_other_direction_open():
    document = build_bypass({"maxheight:backward": "2.8"})

    assert list_all_streets(plan_routes(document, vehicle=MOTORHOME))[0] == SHORT


@pytest.mark.parametrize("tags", [{"width": "2.9"}, {"motorhome": "no"}])
def test_marginal_road_is_avoided_however_long_the_detour(tags):
    document = build_bypass(tags, detour_m=20_000)

    assert list_all_streets(plan_routes(document, vehicle=MOTORHOME)) == [BYPASS]


def test_short_walk_is_preferred_to_a_marginal_road():
    response = plan_routes(build_chain(width="2.9"), WEST, (450, 0), MOTORHOME)

    assert list_all_streets(response) == [["West"]]
    assert response.arrival_point.walk_distance_m == 450


def test_marginal_road_is_admitted_with_a_warning_when_the_walk_is_long():
    response = plan_routes(build_chain(width="2.9"), WEST, (550, 0), MOTORHOME)

    assert list_all_streets(response) == [["West", "Middle", "East"]]
    assert response.candidates[0].warnings == ["marginal_road"]


@pytest.mark.parametrize("tags", [{"maxheight": "2.5"}, {"maxweight": "3"}, {"width": "2.7"}])
def test_no_pass_relaxes_a_dimension(tags):
    response = plan_routes(build_chain(tags), WEST, (2000, 0), MOTORHOME)

    assert (response.candidates, response.no_route_reason) == ([], "blocked")


def test_wider_vehicle_is_slower_on_a_narrow_road():
    document = build_chain(width="3.4")

    [car_route] = plan_routes(document, vehicle=CITY_CAR).candidates
    [motorhome_route] = plan_routes(document, vehicle=MOTORHOME).candidates

    assert motorhome_route.duration_s > 1.15 * car_route.duration_s


def test_large_vehicle_is_slower_on_a_motorway():
    document = build_chain(highway="motorway", maxspeed="130", length_m=20_000)

    [car_route] = plan_routes(document, WEST, (20_100, 0), CITY_CAR).candidates
    [motorhome_route] = plan_routes(document, WEST, (20_100, 0), MOTORHOME).candidates

    assert motorhome_route.duration_s > car_route.duration_s + 30
