import pytest

from tests.builders import MOTORHOME, add_road, build_vehicle
from tests.scoring.builders import STREET, add_walls, build_street, score_route

LOCAL_WEIGHT_LIMIT = {"maxweight": "3.5", "maxweight:conditional": "none @ destination"}
TRUCK = build_vehicle(weight_t=5)


def list_limits(route):
    return [(limit.kind, limit.basis, limit.status) for limit in route.limits]


def build_restricted_middle(tags):
    document = build_street()
    add_road(document, [(100, 0), (200, 0)], tags)
    add_road(document, [(200, 0), (300, 0)])
    return document


@pytest.mark.parametrize(
    ("tags", "expected_block", "expected_basis"),
    [
        ({"maxwidth": "2"}, "width", "legal"),
        ({"maxheight": "3"}, "height", "legal"),
        ({"maxweight": "3"}, "weight", "legal"),
        ({"maxwidth:physical": "2.4"}, "width", "mapped"),
        ({"tunnel": "building_passage"}, "height", "assumed"),
    ],
)
def test_exceeded_limit_excludes_the_route(tags, expected_block, expected_basis):
    route = score_route(build_street(tags), vehicle=MOTORHOME)

    assert (route.excluded, route.segments[0].legal_block) == (True, expected_block)
    assert list_limits(route) == [(expected_block, expected_basis, "exceeded")]


def test_measured_gap_is_reported_with_its_width_and_street():
    document = add_walls(build_street(name="Via Stretta"), gap_m=2.4)

    [limit] = score_route(document, vehicle=MOTORHOME).limits

    assert (limit.basis, limit.status, limit.street_name) == ("measured", "exceeded", "Via Stretta")
    assert limit.value == pytest.approx(2.4, abs=0.05)


def test_limit_that_the_vehicle_meets_is_passed():
    route = score_route(build_street(maxheight="3.4"), vehicle=MOTORHOME)

    assert (route.excluded, list_limits(route)) == (False, [("height", "legal", "passed")])


@pytest.mark.parametrize(
    ("tags", "expected_kind", "expected_basis"),
    [
        ({"maxheight": "basso"}, "height", "unreadable"),
        ({"maxaxleload": "1"}, "weight", "unreadable"),
        ({"maxlength": "6"}, "length", "legal"),
        ({"tunnel": "building_passage"}, "height", "assumed"),
        ({"width": "2.4"}, "width", "mapped"),
        ({"access": "private"}, "access", "legal"),
    ],
)
def test_limit_to_check_does_not_exclude_the_route(tags, expected_kind, expected_basis):
    route = score_route(build_street(tags))

    assert not route.excluded
    assert list_limits(route) == [(expected_kind, expected_basis, "check")]


def test_unreadable_limit_keeps_its_text():
    assert score_route(build_street(maxheight="basso")).limits[0].raw_value == "basso"


def test_motorhome_ban_is_not_listed_for_a_car():
    assert score_route(build_street(motorhome="no")).limits == []


def test_limit_along_one_street_is_listed_once():
    document = build_street(name="Via Lunga", maxweight="7.5")
    add_road(document, [(100, 0), (200, 0)], name="Via Lunga", maxweight="7.5")

    assert len(score_route(document, [*STREET, (200, 0)]).limits) == 1


@pytest.mark.parametrize("points", [[(0, 0), (100, 0), (150, 0)], [(150, 0), (200, 0), (300, 0)]])
def test_local_limit_at_an_end_does_not_exclude_the_route(points):
    route = score_route(build_restricted_middle(LOCAL_WEIGHT_LIMIT), points, TRUCK)

    assert (route.excluded, list_limits(route)) == (False, [("weight", "legal", "check")])


def test_local_limit_in_transit_excludes_the_route():
    points = [(0, 0), (100, 0), (200, 0), (300, 0)]

    assert score_route(build_restricted_middle(LOCAL_WEIGHT_LIMIT), points, TRUCK).excluded
