import pytest

from largo.road_graph.network import RestrictionBasis, RestrictionKind, RestrictionRule
from tests.builders import CITY_CAR, MOTORHOME
from tests.importer.builders import BLOCKED, DESTINATION, OPEN, classify_way, get_rules
from tests.scoring.builders import build_street


@pytest.mark.parametrize(
    "tags",
    [
        {"maxheight": "3.09"},
        {"maxheight": "2,50 m"},
        {"maxheight": "9'", "tunnel": "yes"},
        {"maxheight": "4", "maxheight:physical": "2.9"},
        {"maxheight": "2.9", "maxheight:physical": "4"},
        {"maxheight": "2.9", "motor_vehicle": "destination"},
        {"maxheight:conditional": "2.1 @ (21:00-07:00)"},
        {"maxwidth": "2,20"},
        {"maxwidth": "250"},
        {"maxweight": "3000"},
        {"maxwidth": "2.2", "maxwidth:physical": "4"},
        {"maxweight": "7500 lbs"},
        {"maxweight": "10", "maxweightrating": "3"},
        {"maxweight": "3", "maxweight:conditional": "none @ (21:00-07:00)"},
        {"maxwidth": "4", "maxheight": "4", "maxweight": "2.5"},
        {"motor_vehicle:conditional": "no @ (height > 2.4)"},
        {"vehicle:conditional": "no @ (width>2.1 AND Mo-Fr)"},
        {"access:conditional": "no @ (weight>=3.5)"},
    ],
    ids=str,
)
def test_exceeded_limit_blocks(tags):
    assert classify_way(tags, MOTORHOME) == (BLOCKED, BLOCKED)


@pytest.mark.parametrize(
    "tags",
    [
        {"maxwidth": "2.7", "maxheight": "3.1", "maxweight": "3.5"},
        {"maxheight": "310 cm"},
        {"maxweight": "3500 kg"},
        {"access:conditional": "no @ (weight>3.5)"},
    ],
    ids=str,
)
def test_vehicle_at_a_legal_limit_passes(tags):
    assert classify_way(tags, MOTORHOME) == (OPEN, OPEN)


@pytest.mark.parametrize(
    "tags",
    [
        {"width": "2.7"},
        {"width": "2,4", "maxwidth": "4"},
        {"width": "2.4", "highway": "primary"},
        {"width": "6", "width:carriageway": "2.4"},
        {"est_width": "2"},
        {"est_width": "2", "width": "narrow"},
        {"maxwidth:physical": "150"},
        {"maxwidth:physical": "2.4"},
    ],
    ids=str,
)
def test_mapped_width_at_or_under_the_vehicle_width_blocks(tags):
    assert classify_way(tags, MOTORHOME) == (BLOCKED, BLOCKED)


@pytest.mark.parametrize("tags", [{"lanes": "1"}, {"narrow": "yes"}, {"width": "narrow"}], ids=str)
def test_estimated_width_never_blocks(tags):
    assert classify_way(tags, MOTORHOME) == (OPEN, OPEN)


@pytest.mark.parametrize(
    "tags",
    [
        {"maxweight": "none"},
        {"maxheight": "default", "tunnel": "building_passage"},
        {"maxweight:hgv": "3"},
        {"maxheight:signed": "no"},
        {"highway": "tertiary", "tunnel": "building_passage"},
    ],
    ids=str,
)
def test_tags_that_set_no_limit_for_a_car(tags):
    assert get_rules(build_street(tags)) == []


@pytest.mark.parametrize(
    ("tags", "expected"),
    [
        ({"maxheight:forward": "2.9"}, (BLOCKED, OPEN)),
        ({"maxheight": "4", "maxheight:physical:backward": "2.9"}, (OPEN, BLOCKED)),
        ({"maxwidth": "4", "maxwidth:forward": "2.2"}, (BLOCKED, OPEN)),
        ({"maxweightrating:backward": "3"}, (OPEN, BLOCKED)),
        ({"oneway": "-1", "maxheight:forward": "2.9"}, (BLOCKED, OPEN)),
    ],
    ids=str,
)
def test_directional_limit_follows_node_order(tags, expected):
    assert classify_way(tags, MOTORHOME) == expected


@pytest.mark.parametrize(
    "tags",
    [
        {"maxweight": "3", "maxweight:conditional": "none @ destination"},
        {"maxweight": "3", "maxweight:conditional": "no @ (destination)"},
        {"motor_vehicle:conditional": "destination @ (weight>3)"},
    ],
    ids=str,
)
@pytest.mark.parametrize(("vehicle", "expected"), [(MOTORHOME, DESTINATION), (CITY_CAR, OPEN)])
def test_limit_may_exempt_destination_traffic(tags, vehicle, expected):
    assert classify_way(tags, vehicle) == (expected, expected)


@pytest.mark.parametrize(
    ("tags", "expected_m"),
    [
        ({"maxheight": "below_default"}, 2.5),
        ({"tunnel": "building_passage"}, 2.5),
        ({"tunnel": "passage"}, 2.5),
        ({"covered": "yes"}, 2.5),
        ({"covered": "building_passage"}, 2.5),
        ({"highway": "service", "service": "parking_aisle", "tunnel": "yes"}, 2.0),
    ],
    ids=str,
)
def test_unsigned_overhead_obstacle_has_an_assumed_height(tags, expected_m):
    expected = RestrictionRule(RestrictionKind.HEIGHT, RestrictionBasis.ASSUMED, expected_m)

    assert get_rules(build_street(tags)) == [expected]


def test_signed_height_replaces_the_assumed_height():
    rules = get_rules(build_street(tunnel="building_passage", maxheight="3.4"))

    assert [rule.value for rule in rules] == [3.4]


@pytest.mark.parametrize(
    "tags",
    [
        {"maxheight": "basso"},
        {"maxheight": "25"},
        {"maxheight": "below_default", "highway": "secondary"},
    ],
    ids=str,
)
def test_unreadable_limit_is_kept_with_its_text(tags):
    (rule,) = get_rules(build_street(tags))

    assert (rule.basis, rule.raw_value) == (RestrictionBasis.UNREADABLE, tags["maxheight"])


def test_length_limit_is_kept():
    (rule,) = get_rules(build_street(maxlength="7,5"))

    assert (rule.kind, rule.value) == (RestrictionKind.LENGTH, 7.5)


def test_timed_limit_keeps_its_hours():
    (rule,) = get_rules(build_street({"maxweight:conditional": "3 @ (07:00-21:00)"}))

    assert rule.condition == "07:00-21:00"


@pytest.mark.parametrize(
    "tags",
    [{"motorhome": "no"}, {"motorhome": "permit"}, {"motorhome:conditional": "no @ (Jul-Aug)"}],
    ids=str,
)
def test_motorhome_ban_is_its_own_kind(tags):
    assert get_rules(build_street(tags)) == [RestrictionRule(RestrictionKind.MOTORHOME)]
