import pytest

from largo.road_graph.network import RestrictionBasis
from tests.builders import add_building
from tests.importer.builders import get_rules
from tests.scoring.builders import build_street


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
