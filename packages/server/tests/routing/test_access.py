import pytest

from tests.builders import add_road, build_vehicle
from tests.routing.builders import WEST, build_bypass, build_chain, list_all_streets, plan_routes

BYPASS = ["West", "Bypass", "East"]
ZONE_CORNERS = [(50, -50), (350, -50), (350, 50), (50, 50)]
ZONE_TAGS = {"boundary": "limited_traffic_zone", "name": "ZTL Centro"}
LOCAL_WEIGHT_LIMIT = {"maxweight": "3.5", "maxweight:conditional": "none @ destination"}
DESTINATION_ONLY_TAGS = [{"motor_vehicle": "destination"}, LOCAL_WEIGHT_LIMIT]
TRUCK = build_vehicle(weight_t=5)


@pytest.mark.parametrize(
    "tags",
    [
        {"motor_vehicle": "permit"},
        {"access": "private"},
        {"access:conditional": "no @ (Mo-Su 00:00-23:00)"},
        {"vehicle": "agricultural;forestry"},
        {"oneway": "-1"},
    ],
)
def test_no_candidate_uses_a_closed_road(tags):
    assert list_all_streets(plan_routes(build_bypass(tags, highway="primary"))) == [BYPASS]


def test_bollard_blocks_under_every_cost_function():
    document = build_bypass(highway="primary", width="9")
    document.add_node((200, 0), {"barrier": "bollard"})

    assert list_all_streets(plan_routes(document)) == [BYPASS]


def test_no_candidate_crosses_a_limited_traffic_zone():
    document = build_bypass()
    document.add_area(ZONE_CORNERS, ZONE_TAGS)

    assert list_all_streets(plan_routes(document)) == [BYPASS]


def test_destination_in_a_zone_ends_outside_and_names_the_zone():
    document = build_bypass()
    document.add_area(ZONE_CORNERS, ZONE_TAGS)

    arrival = plan_routes(document, WEST, (150, 0)).arrival_point

    assert arrival.walk_distance_m == pytest.approx(100, abs=10)
    assert (arrival.restriction.kind, arrival.restriction.name) == ("zone", "ZTL Centro")


@pytest.mark.parametrize("tags", DESTINATION_ONLY_TAGS)
def test_destination_only_road_is_not_a_shortcut(tags):
    document = build_bypass(tags, detour_m=20_000)

    assert list_all_streets(plan_routes(document, vehicle=TRUCK)) == [BYPASS]


@pytest.mark.parametrize("tags", DESTINATION_ONLY_TAGS)
def test_destination_only_road_serves_the_end_of_a_route(tags):
    response = plan_routes(build_chain(tags, length_m=1000), WEST, (900, 0), TRUCK)

    assert list_all_streets(response) == [["West", "Middle"]]
    assert response.arrival_point.kind == "destination"


@pytest.mark.parametrize("tags", DESTINATION_ONLY_TAGS)
def test_destination_only_road_serves_the_start_of_a_route(tags):
    response = plan_routes(build_chain(tags, length_m=1000), (900, 0), WEST, TRUCK)

    assert list_all_streets(response) == [["Middle", "West"]]
    assert response.candidates[0].warnings == []


@pytest.mark.parametrize("tags", DESTINATION_ONLY_TAGS)
def test_destination_on_one_restricted_road_does_not_open_another(tags):
    document = build_bypass(tags)
    add_road(document, [(600, 0), (800, 0)], tags, name="Yard")

    assert list_all_streets(plan_routes(document, WEST, (700, 0), TRUCK)) == [[*BYPASS, "Yard"]]


def test_destination_behind_an_untagged_gate_is_reached():
    document = build_chain()
    document.add_node((200, 0), {"barrier": "gate"})

    assert list_all_streets(plan_routes(document)) == [["West", "Middle", "East"]]


def test_local_exception_to_a_weight_limit_does_not_reach_the_roads_behind_it():
    response = plan_routes(build_chain(LOCAL_WEIGHT_LIMIT), WEST, (2300, 0), TRUCK)

    assert (response.candidates, response.blocking_restriction.kind) == ([], "weight")
