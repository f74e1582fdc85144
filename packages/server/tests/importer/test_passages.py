import pytest

from largo.road_graph.network import RestrictionBasis
from tests.builders import add_building
from tests.importer.builders import get_rules
from tests.scoring.builders import build_street

GATE_CORNERS = [(48, -6), (52, -6), (52, 6), (48, 6)]
GATE_TAGS = {"historic": "city_gate", "name": "Porta Nuova"}


def build_tunnel_through_building(length_m=10, **tags):
    document = build_street(tags, [(0, 0), (length_m, 0)], tunnel="yes")
    add_building(document, 0, -10, length_m, 10)
    return document


def test_short_tunnel_through_a_building_has_an_assumed_height():
    (rule,) = get_rules(build_tunnel_through_building())

    assert (rule.basis, rule.value) == (RestrictionBasis.ASSUMED, 2.5)


@pytest.mark.parametrize(
    "arguments", [{"length_m": 200}, {"highway": "tertiary"}, {"maxheight": "default"}], ids=str
)
def test_long_major_or_signed_tunnel_is_not_a_passage(arguments):
    assert get_rules(build_tunnel_through_building(**arguments)) == []


def test_underpass_with_no_building_is_not_a_passage():
    assert get_rules(build_street(points=[(0, 0), (10, 0)], tunnel="yes")) == []


def test_tunnel_marked_as_unsigned_has_an_assumed_height():
    rules = get_rules(build_tunnel_through_building(maxheight="no_sign"))

    assert [rule.value for rule in rules] == [2.5]


def test_building_over_one_end_of_a_tunnel_makes_it_a_passage():
    document = build_street(points=[(0, 0), (30, 0)], tunnel="yes")
    add_building(document, 0, -10, 8, 10)

    assert [rule.value for rule in get_rules(document)] == [2.5]


def build_street_through_gate(gate_tags=None, **road_tags):
    document = build_street(road_tags)
    document.add_area(GATE_CORNERS, GATE_TAGS | (gate_tags or {}))
    return document


def test_street_through_the_outline_of_a_city_gate_has_an_assumed_height():
    (rule,) = get_rules(build_street_through_gate())

    assert (rule.basis, rule.value, rule.name) == (RestrictionBasis.ASSUMED, 2.5, "Porta Nuova")


def test_signed_height_of_a_city_gate_binds_a_major_road():
    (rule,) = get_rules(build_street_through_gate({"maxheight": "2.9"}, highway="secondary"))

    assert (rule.basis, rule.value) == (RestrictionBasis.LEGAL, 2.9)


@pytest.mark.parametrize(
    "road_tags", [{"highway": "tertiary"}, {"maxheight": "default"}, {"bridge": "yes"}], ids=str
)
def test_city_gate_assumes_no_height_for_a_major_signed_or_raised_road(road_tags):
    assert get_rules(build_street_through_gate(**road_tags)) == []


def test_street_that_ends_at_a_city_gate_has_no_height():
    document = build_street(points=[(0, 0), (48.1, 0)])
    document.add_area(GATE_CORNERS, GATE_TAGS)

    assert get_rules(document) == []
