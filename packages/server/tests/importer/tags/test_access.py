import pytest

from largo.road_graph.network import RestrictionBasis
from tests.importer.builders import BLOCKED, DESTINATION, OPEN, classify_way, get_rules
from tests.scoring.builders import build_street


@pytest.mark.parametrize(
    "tags",
    [
        {"access": "private"},
        {"access": "delivery"},
        {"access": "military"},
        {"motor_vehicle": "permit"},
        {"motor_vehicle": "no", "psv": "yes"},
        {"vehicle": "agricultural;forestry"},
        {"access": "yes", "motorcar": "no"},
        {"access": "no", "motorcar": "unknown"},
        {"highway": "service", "service": "emergency_access"},
        {"smoothness": "impassable"},
        {"access": "yes", "access:motor_vehicle": "no"},
        {"vehicle:lanes": "no|psv"},
    ],
    ids=str,
)
def test_road_is_closed_to_a_visitor(tags):
    assert classify_way(tags) == (BLOCKED, BLOCKED)


@pytest.mark.parametrize(
    "tags",
    [
        {"highway": "living_street"},
        {"access": "no", "motorcar": "yes"},
        {"access": "permissive"},
        {"hgv": "no"},
        {"motor_vehicle:lanes": "no|yes"},
        {"access:lanes": "|no"},
        {"hgv:conditional": "no @ (21:00-07:00)"},
        {"maxspeed:conditional": "30 @ (21:00-07:00)"},
        {"highway": "primary", "construction": "minor"},
    ],
    ids=str,
)
def test_road_is_open_to_a_visitor(tags):
    assert classify_way(tags) == (OPEN, OPEN)


@pytest.mark.parametrize(
    "tags",
    [
        {"access": "destination"},
        {"access": "customers"},
        {"motor_vehicle": "forestry; destination"},
        {"motor_vehicle:conditional": "destination @ (07:00-21:00)"},
        {"motor_vehicle": "no", "motor_vehicle:conditional": "yes @ destination"},
    ],
    ids=str,
)
def test_road_serves_destinations_only(tags):
    assert classify_way(tags) == (DESTINATION, DESTINATION)


@pytest.mark.parametrize(
    "tags",
    [
        {"access:conditional": "no @ (Mo-Su 00:00-23:00)"},
        {"motor_vehicle": "yes", "motor_vehicle:conditional": "no @ (Su 07:00-14:00)"},
        {"motor_vehicle": "no", "motor_vehicle:conditional": "yes @ (07:00-09:00)"},
        {"motor_vehicle:conditional": "destination @ (Sa); no @ (Su)"},
        {"access:motor_vehicle:conditional": "no @ Mo 06:00-13:00"},
        {"vehicle": "no", "bicycle:conditional": "yes @ (Jul-Aug)"},
    ],
    ids=str,
)
def test_timed_closure_is_always_in_force(tags):
    assert classify_way(tags) == (BLOCKED, BLOCKED)


def test_timed_closure_keeps_its_season():
    (rule,) = get_rules(build_street({"access:conditional": "no @ (Nov-Jun)"}))

    assert rule.condition == "Nov-Jun"


def test_unknown_access_value_is_kept_as_unreadable():
    (rule,) = get_rules(build_street(access="autorizzati"))

    assert (rule.basis, rule.raw_value) == (RestrictionBasis.UNREADABLE, "autorizzati")


@pytest.mark.parametrize(
    ("tags", "expected"),
    [
        ({"vehicle:forward": "no"}, (BLOCKED, OPEN)),
        ({"access": "no", "access:forward": "yes"}, (OPEN, BLOCKED)),
        ({"motorcar:backward": "destination"}, (OPEN, DESTINATION)),
        ({"access:lanes:backward": "no"}, (OPEN, BLOCKED)),
        ({"oneway": "yes"}, (OPEN, BLOCKED)),
        ({"oneway": "1"}, (OPEN, BLOCKED)),
        ({"oneway": "-1"}, (BLOCKED, OPEN)),
        ({"oneway": "yes", "oneway:bicycle": "no"}, (OPEN, BLOCKED)),
        ({"oneway": "yes", "access": "destination"}, (DESTINATION, BLOCKED)),
        ({"oneway:motor_vehicle": "yes"}, (OPEN, BLOCKED)),
        ({"oneway:conditional": "yes @ (Su)"}, (OPEN, BLOCKED)),
        ({"oneway": "alternating"}, (OPEN, OPEN)),
        ({"oneway": "reversible"}, (BLOCKED, BLOCKED)),
        ({"junction": "roundabout"}, (OPEN, BLOCKED)),
        ({"highway": "motorway"}, (OPEN, BLOCKED)),
        ({"highway": "motorway", "oneway": "no"}, (OPEN, OPEN)),
    ],
    ids=str,
)
def test_each_direction_has_its_own_state(tags, expected):
    assert classify_way(tags) == expected


@pytest.mark.parametrize(
    "highway", ["pedestrian", "footway", "path", "cycleway", "steps", "construction", "proposed"]
)
def test_class_is_never_drivable(highway):
    assert classify_way({"highway": highway, "access": "yes", "width": "5"}) == (BLOCKED, BLOCKED)
