import pytest

from largo.road_graph.network import RestrictionKind
from tests.builders import CITY_CAR, MOTORHOME
from tests.importer.builders import (
    BLOCKED,
    DESTINATION,
    OPEN,
    build_street_with_node,
    classify_node,
    get_rules,
)


@pytest.mark.parametrize(
    "tags",
    [
        {"barrier": "bollard", "bicycle": "yes"},
        {"barrier": "bollard", "bollard": "removable"},
        {"barrier": "bollard", "motor_vehicle:conditional": "yes @ (07:00-09:00)"},
        {"barrier": "block"},
        {"barrier": "cycle_barrier"},
        {"barrier": "chain"},
        {"barrier": "kerb", "kerb": "raised"},
        {"barrier": "gate", "access": "private"},
        {"barrier": "gate", "locked": "yes"},
        {"motor_vehicle": "no"},
    ],
    ids=str,
)
def test_node_stops_every_vehicle(tags):
    assert classify_node(tags, CITY_CAR) == (BLOCKED, BLOCKED)


@pytest.mark.parametrize(
    "tags",
    [
        {"barrier": "cattle_grid"},
        {"barrier": "toll_booth"},
        {"barrier": "kerb", "kerb": "flush"},
        {"barrier": "gate", "motorcar": "yes"},
        {"barrier": "lift_gate", "access": "no", "motorcar": "yes"},
        {"highway": "crossing", "bicycle": "no"},
    ],
    ids=str,
)
def test_node_stops_no_vehicle(tags):
    assert classify_node(tags, MOTORHOME) == (OPEN, OPEN)


@pytest.mark.parametrize(
    "tags", [{"barrier": "gate"}, {"barrier": "gate", "access": "destination"}], ids=str
)
def test_gate_without_general_permission_admits_no_through_traffic(tags):
    assert classify_node(tags) == (DESTINATION, DESTINATION)


def test_untagged_gate_on_a_major_road_is_open():
    assert get_rules(build_street_with_node({"barrier": "lift_gate"}, highway="primary")) == []


@pytest.mark.parametrize(
    "tags",
    [
        {"maxheight": "1,90"},
        {"barrier": "height_restrictor"},
        {"barrier": "height_restrictor", "access": "yes", "maxheight": "2.2"},
        {"barrier": "toll_booth", "maxheight": "2"},
        {"barrier": "entrance", "maxwidth": "2"},
        {"barrier": "gate", "access": "yes", "width": "2.7"},
        {"barrier": "bollard", "motor_vehicle": "yes", "maxwidth:physical": "2.4"},
        {"barrier": "sally_port"},
        {"historic": "city_gate"},
        {"historic": "city_gate", "maxheight": "4", "width": "2.5"},
        {"maxheight:legal": "2.8"},
        {"amenity": "parking_entrance", "parking": "underground"},
    ],
    ids=str,
)
@pytest.mark.parametrize(("vehicle", "expected"), [(MOTORHOME, BLOCKED), (CITY_CAR, OPEN)])
def test_node_limit_stops_only_a_larger_vehicle(tags, vehicle, expected):
    assert classify_node(tags, vehicle) == (expected, expected)


def test_closed_gate_is_a_named_barrier():
    tags = {"barrier": "gate", "access": "no", "name": "Porta Nuova"}

    (rule,) = get_rules(build_street_with_node(tags))

    assert (rule.kind, rule.name) == (RestrictionKind.BARRIER, "Porta Nuova")
