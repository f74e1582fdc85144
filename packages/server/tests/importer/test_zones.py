import pytest

from largo.road_graph.network import RestrictionKind, RestrictionRule
from tests.builders import build_network
from tests.importer.builders import get_restricted_segments, get_rules
from tests.scoring.builders import build_street

CORNERS = [(100, -50), (200, -50), (200, 50), (100, 50)]
THROUGH_ROAD = [(0, 0), (280, 0)]
ZONE_TAGS = {"boundary": "limited_traffic_zone", "name": "ZTL Centro"}


def build_zone(points=THROUGH_ROAD, zone_tags=None, **road_tags):
    document = build_street(road_tags, points)
    document.add_area(CORNERS, ZONE_TAGS | (zone_tags or {}))
    return document


def test_street_inherits_the_name_and_hours_of_the_zone():
    tags = {"vehicle": "yes", "vehicle:conditional": "permit @ (Mo-Fr 08:00-20:00; Sa)"}

    assert get_rules(build_zone(zone_tags=tags)) == [
        RestrictionRule(RestrictionKind.ZONE, condition="Mo-Fr 08:00-20:00; Sa", name="ZTL Centro")
    ]


def test_only_the_part_inside_the_zone_is_closed():
    network = build_network(build_zone())

    lengths_m = network.segments.length_m[get_restricted_segments(network)]

    assert lengths_m == pytest.approx([90], abs=3)


def test_road_along_the_outline_stays_open():
    assert get_rules(build_zone([(0, 49), (280, 49)])) == []


def test_zone_drawn_closely_around_one_street_closes_it():
    document = build_street(points=THROUGH_ROAD)
    document.add_area([(100, -3), (200, -3), (200, 3), (100, 3)], ZONE_TAGS)

    assert [rule.name for rule in get_rules(document)] == ["ZTL Centro"]


def test_main_road_tunnel_below_the_zone_stays_open():
    assert get_rules(build_zone(highway="primary", tunnel="yes")) == []


def test_zone_for_other_vehicles_is_ignored():
    assert get_rules(build_zone(zone_tags={"motor_vehicle": "yes", "hgv": "no"})) == []


@pytest.mark.parametrize("member_count", [2, 1], ids=["complete", "cut by the extract"])
def test_zone_relation_is_assembled_from_its_ways(member_count):
    document = build_street(points=THROUGH_ROAD)
    way_ids = [document.add_way(CORNERS, {}), document.add_way([CORNERS[0], CORNERS[3]], {})]
    members = [("w", way_id, "outer") for way_id in way_ids[:member_count]]
    document.add_relation(members, {"type": "boundary", **ZONE_TAGS})

    assert [rule.name for rule in get_rules(document)] == ["ZTL Centro"]
