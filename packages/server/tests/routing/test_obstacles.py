import pytest

from tests.builders import CITY_CAR, MOTORHOME, add_road
from tests.routing.builders import WEST, build_bypass, build_chain, plan_routes
from tests.scoring.builders import add_walls, build_street


@pytest.mark.parametrize(
    ("tags", "vehicle", "expected"),
    [
        ({"maxwidth": "6'0\""}, CITY_CAR, ("width", "legal", 1.83)),
        ({"maxwidth:physical": "2.4"}, MOTORHOME, ("width", "mapped", 2.4)),
        ({"maxheight": "2,50"}, MOTORHOME, ("height", "legal", 2.5)),
    ],
)
def test_limit_behind_a_detour_is_listed_once(tags, vehicle, expected):
    [avoided] = plan_routes(build_bypass(tags), vehicle=vehicle).avoided_restrictions

    assert (avoided.kind, avoided.basis, avoided.value) == expected


def test_measured_gap_behind_a_detour_is_listed():
    document = add_walls(build_bypass(), gap_m=2.5, west=180, east=220)

    [avoided] = plan_routes(document, vehicle=MOTORHOME).avoided_restrictions

    assert (avoided.basis, avoided.street_name) == ("measured", "Short")


def test_timed_closure_is_listed_with_its_hours():
    document = build_bypass({"motor_vehicle:conditional": "no @ (Su 07:00-14:00)"})

    [avoided] = plan_routes(document).avoided_restrictions

    assert (avoided.street_name, avoided.condition) == ("Short", "Su 07:00-14:00")


def test_avoided_restriction_states_the_extra_minutes():
    open_route = plan_routes(build_bypass(detour_m=2000), vehicle=MOTORHOME).candidates[0]

    response = plan_routes(build_bypass(maxheight="2.5", detour_m=2000), vehicle=MOTORHOME)

    extra_s = response.candidates[0].duration_s - open_route.duration_s
    assert response.avoided_restrictions[0].extra_min == round(extra_s / 60) > 5


def test_restriction_off_the_fastest_route_is_not_listed():
    document = build_chain()
    add_road(document, [(0, 0), (200, 300), (400, 0)], maxheight="2.5")

    assert plan_routes(document, vehicle=MOTORHOME).avoided_restrictions == []


def test_blocking_restriction_is_the_one_with_no_way_round():
    document = build_bypass(maxweight="2")
    add_road(document, [(600, 0), (650, 0)], name="Arch", maxheight="2.5")
    add_road(document, [(650, 0), (3000, 0)])

    restriction = plan_routes(document, WEST, (2900, 0), MOTORHOME).blocking_restriction

    assert (restriction.street_name, restriction.kind, restriction.value) == ("Arch", "height", 2.5)


def test_blocking_restriction_is_named_when_no_road_near_the_origin_fits():
    response = plan_routes(build_street(maxheight="2.5"), (10, 0), (90, 0), MOTORHOME)

    assert (response.no_route_reason, response.blocking_restriction.kind) == ("blocked", "height")


def test_private_driveway_is_not_listed():
    assert (
        plan_routes(
            build_bypass(highway="service", access="private", detour_m=900)
        ).avoided_restrictions
        == []
    )
