import pytest

from dev.osm_document import OsmDocument
from tests.builders import add_road, build_network

WEST, EAST, NORTH, EXIT = 1, 2, 3, 4


def build_junction():
    document = OsmDocument()
    add_road(document, [(-100, 0), (0, 0)])
    add_road(document, [(400, 0), (0, 0)])
    add_road(document, [(0, 0), (0, 100)])
    add_road(document, [(400, 0), (400, 100)])
    return document


def import_restrictions(tags, to_way_id=NORTH, via_way_id=None):
    """Return each restriction as its way ids, negative against node order, and is_mandatory."""
    document = build_junction()
    via = ("w", via_way_id, "via") if via_way_id else ("n", document.add_node((0, 0)), "via")
    members = [("w", WEST, "from"), via, ("w", to_way_id, "to")]
    document.add_relation(members, {"type": "restriction", **tags})
    network = build_network(document)
    edge_ways = [sign * way_id for way_id in network.segments.way_id for sign in (1, -1)]
    return [
        ([edge_ways[edge] for edge in restriction.edges], restriction.is_mandatory)
        for restriction in network.turn_restrictions
    ]


@pytest.mark.parametrize(
    "tags",
    [
        {"restriction": "no_left_turn"},
        {"restriction": "no_left_turn", "except": "bus;psv"},
        {"restriction:motorcar": "no_left_turn"},
        {"restriction:conditional": "no_left_turn @ (07:00-09:00)"},
    ],
    ids=str,
)
def test_ban_binds_a_car(tags):
    assert import_restrictions(tags) == [([WEST, NORTH], False)]


@pytest.mark.parametrize(
    "tags",
    [
        {"restriction": "no_left_turn", "except": "bus; motorcar"},
        {"restriction:bus": "no_left_turn"},
        {"type": "restriction:hgv", "restriction": "no_left_turn"},
        {"restriction": "no_right_turn_on_red"},
    ],
    ids=str,
)
def test_ban_does_not_bind_a_car(tags):
    assert import_restrictions(tags) == []


def test_only_restriction_is_mandatory():
    assert import_restrictions({"restriction": "only_straight_on"}, EAST) == [([WEST, -EAST], True)]


def test_u_turn_ban_returns_along_the_same_way():
    assert import_restrictions({"restriction": "no_u_turn"}, WEST) == [([WEST, -WEST], False)]


def test_via_way_contributes_each_of_its_segments():
    restrictions = import_restrictions({"restriction": "no_left_turn"}, EXIT, via_way_id=EAST)

    assert restrictions == [([WEST, -EAST, -EAST, EXIT], False)]


@pytest.mark.parametrize("to_way_id", [EXIT, 999], ids=["disconnected", "missing"])
def test_broken_relation_restricts_nothing(to_way_id):
    assert import_restrictions({"restriction": "only_left_turn"}, to_way_id) == []
