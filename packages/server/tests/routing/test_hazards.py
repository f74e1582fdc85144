import pytest

from tests.builders import MOTORHOME
from tests.routing.builders import WEST, approximate_m, build_chain, list_points, plan_routes
from tests.scoring.builders import UNCOVERED_STREET, build_street


def plan_route(document):
    [route] = plan_routes(document, WEST, (1000, 0), MOTORHOME).candidates
    return route


@pytest.mark.parametrize(("width_m", "is_marginal"), [(3.4, False), (2.96, True)])
def test_narrow_road_is_one_hazard_with_its_width(width_m, is_marginal):
    [hazard] = plan_route(build_chain(width=str(width_m))).hazards

    assert (hazard.kind, hazard.width_m, hazard.is_marginal) == ("narrow", width_m, is_marginal)


def test_marginal_gateway_is_a_hazard_with_its_width():
    document = build_chain()
    document.add_node((200, 0), {"barrier": "entrance", "maxwidth:physical": "2.9"})

    [hazard] = plan_route(document).hazards

    assert (hazard.kind, hazard.width_m, hazard.is_marginal) == ("narrow", 2.9, True)


def test_hazard_spans_its_road_in_the_geometry():
    route = plan_route(build_chain(width="3.4"))

    [hazard], points = route.hazards, list_points(route.geometry)
    assert (points[hazard.from_idx][0], points[hazard.to_idx][0]) == approximate_m((0, 400))


def test_steep_road_names_its_gradient():
    [hazard] = plan_route(build_chain(incline="18%")).hazards

    assert (hazard.kind, hazard.gradient_percent) == ("steep", 18)


def test_hairpin_between_junctions_is_a_hazard():
    document = build_street(
        points=[(0, 0), (100, 0), (107, 3), (110, 10), (107, 17), (100, 20), (0, 20)]
    )

    [route] = plan_routes(document, (10, 0), (10, 20)).candidates

    assert [hazard.kind for hazard in route.hazards] == ["hairpin"]


def test_estimated_width_is_not_a_hazard():
    assert plan_route(build_chain(highway="service", service="alley")).hazards == []


def test_unknown_road_is_not_a_hazard():
    [route] = plan_routes(build_street(points=UNCOVERED_STREET), *UNCOVERED_STREET).candidates

    assert route.hazards == []
